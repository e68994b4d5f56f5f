import type { SimilarListings } from '@campus-market/core/listings';
import { notFound } from '../../platform/http/errors';
import type { Services } from '../../platform/services';
import { CARD_COLUMNS, cardOf, type CardRow, type Viewer } from '../feed/cards';
import { browse } from '../feed/feed';
import { searchListings } from './search-listings';
import { lookUpWords } from './vocabulary';
import { readingsOf } from './word-forms';
import { keyWords, wordsOf } from './words';

const SHOWN = 8;
const WORDS_COMPARED = 4;

const COPIES = `
  SELECT ${CARD_COLUMNS} FROM (
    SELECT * FROM listings WHERE campus_id = $1 AND status = 'active' AND (isbn13 = $2 OR course_code = $3) OFFSET 0
  ) l WHERE l.id <> $4 ORDER BY (l.isbn13 = $2) IS TRUE DESC, l.price_cents, l.id LIMIT ${SHOWN}`;

/** The title's words that another title has too. The last come first, as "oak desk" is a desk. */
async function sharedWords(services: Services, campusId: string, title: string): Promise<string[]> {
  const name = title.split(/[,(:]| - | with /)[0] ?? title;
  const words = keyWords(wordsOf(name)).filter((word) => /^\p{L}{3,}$/u.test(word));
  const vocabulary = await lookUpWords(services, campusId, readingsOf(words), null);
  return vocabulary.words
    .filter(({ whole }) => whole.titles > 1)
    .map(({ word }) => word)
    .reverse()
    .slice(0, WORDS_COMPARED);
}

/** Other copies of a book, cheapest first; then the category's listings, those that share a word first. */
export async function similarListings(
  services: Services,
  viewer: Viewer,
  id: string,
): Promise<SimilarListings> {
  const { campusId } = viewer;
  const listing = await services.db.listing.findUnique({
    where: { id, campusId },
    select: { title: true, category: true, isbn13: true, courseCode: true },
  });
  if (!listing) throw notFound('listing');
  const { title, category, isbn13, courseCode } = listing;

  const copies =
    (isbn13 ?? courseCode) ? await services.query<CardRow>(COPIES, [campusId, isbn13, courseCode, id]) : [];
  const seen = new Set([id, ...copies.map((copy) => copy.id)]);
  const similar: SimilarListings['similar'] = [];
  for (const word of [...(await sharedWords(services, campusId, title)), null]) {
    if (similar.length >= SHOWN) break;
    const { items } = await (word
      ? searchListings(services, viewer, word, { category })
      : browse(services, viewer, { category }));
    similar.push(...items.filter((card) => !seen.has(card.id)));
    for (const card of items) seen.add(card.id);
  }
  return { copies: copies.map((copy) => cardOf(copy, viewer)), similar: similar.slice(0, SHOWN) };
}
