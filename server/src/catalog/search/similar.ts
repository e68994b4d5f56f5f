import type { ListingCard, SimilarListings } from '@campus-market/core/listings';
import { notFound } from '../../platform/http/errors';
import type { Services } from '../../platform/services';
import { sql } from '../../platform/sql';
import { cardFor, cardOf, type CardRow, type Viewer } from '../feed/cards';
import { browse } from '../feed/feed';
import { type Shopper, visibleTo } from '../feed/visibility';
import { findMatches } from './find-matches';
import { lookUp } from './look-up';
import { questionOf } from './question';
import { looseRanking } from './ranking';
import { mainTitle, wordsOf } from './words';

const SHOWN = 8;

/** Other students' copies of a book, cheapest first; then their listings in its category, those with the nearest titles first. */
export async function similarListings(
  services: Services,
  viewer: Viewer & Shopper,
  id: string,
): Promise<SimilarListings> {
  const { campusId } = viewer;
  const listing = await services.db.listing.findUnique({
    where: { id, campusId },
    select: { title: true, category: true, isbn13: true, courseCode: true },
  });
  if (!listing) throw notFound('listing');
  const { title, category, isbn13, courseCode } = listing;

  const copyRows =
    (isbn13 ?? courseCode)
      ? await services.rows<CardRow>(sql`
          SELECT ${cardFor(viewer)} FROM (
            SELECT * FROM listings l WHERE ${visibleTo(viewer)} AND (isbn13 = ${isbn13} OR course_code = ${courseCode}) OFFSET 0
          ) l WHERE l.id <> ${id} AND l.seller_id <> ${viewer.id}::uuid
          ORDER BY (l.isbn13 = ${isbn13}) IS TRUE DESC, l.price_cents, l.id LIMIT ${SHOWN}`)
      : [];
  const copies = copyRows.map(cardOf);
  const seen = new Set([id, ...copies.map((copy) => copy.id)]);
  const isFresh = (card: ListingCard): boolean =>
    !card.mine && !seen.has(card.id) && Boolean(seen.add(card.id));

  const question = await lookUp(services, campusId, questionOf(wordsOf(mainTitle(title))));
  const search = { services, shopper: viewer, filters: { category }, sort: 'relevance' } as const;
  const nearest = await findMatches(search, looseRanking(question), seen.size + SHOWN);
  const similar = nearest.map(cardOf).filter(isFresh);
  if (similar.length < SHOWN)
    similar.push(...(await browse(services, viewer, { category })).parse().items.filter(isFresh));
  return { copies, similar: similar.slice(0, SHOWN) };
}
