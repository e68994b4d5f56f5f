import { type Page, PAGE_SIZE } from '@campus-market/core/common';
import { MAX_SELECTED } from '@campus-market/core/listing-labels';
import type { ListingCard } from '@campus-market/core/listings';
import type { OwnListing, OwnListingsQuery } from '@campus-market/core/selling';
import type { Services } from '../../platform/services';
import { sql } from '../../platform/sql';
import { cardFor, cardOf, type CardRow, type Viewer } from '../feed/cards';
import { allOf } from '../feed/filters';
import { beyond, cursorAfter, orderBy, readPosition } from '../feed/ordering';
import { ON_OFFER } from '../feed/visibility';
import { ASKED } from './quiet-listings';

const GROUPS = {
  all: sql`l.status <> 'removed'`,
  active: sql`l.status = 'active'`,
  sold: sql`l.status IN ('reserved', 'sold', 'rented')`,
};

/** Active listings come all at once, so that "Select all" means all. */
export async function ownListings(
  services: Services,
  seller: Viewer,
  { group, cursor }: OwnListingsQuery,
): Promise<Page<OwnListing>> {
  const size = group === 'active' ? MAX_SELECTED : PAGE_SIZE;
  const where = allOf(
    [sql`l.seller_id = ${seller.id}`, GROUPS[group ?? 'all']],
    beyond('newest', readPosition('newest', cursor)),
  );
  const rows = await services.rows<CardRow & Omit<OwnListing, keyof ListingCard>>(sql`
    SELECT ${cardFor(seller)}, l.paused_for::text[] AS "pausedFor", ${ON_OFFER} AND ${ASKED} AS asked,
      (SELECT count(*)::int FROM favourites WHERE listing_id = l.id AND user_id <> l.seller_id) AS saves,
      (SELECT count(*)::int FROM offers WHERE listing_id = l.id AND l.status = 'active'
        AND status IN ('open', 'agreed') AND expires_at > ${services.clock.now()}) AS offers
    FROM listings l WHERE ${where} ORDER BY ${orderBy('newest')} LIMIT ${size + 1}`);
  const last = rows.length > size ? rows[size - 1] : undefined;
  return {
    items: rows.slice(0, size).map((row) => {
      const { saves, offers, pausedFor, asked } = row;
      return { ...cardOf(row), saves, offers, pausedFor, asked };
    }),
    nextCursor: last ? cursorAfter(last, 'newest') : null,
  };
}
