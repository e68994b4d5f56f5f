import type { Listing } from '@campus-market/core/listings';
import { PICKUP_JSON } from '../../access/pickup';
import { notFound } from '../../platform/http/errors';
import type { Services } from '../../platform/services';
import { raw, sql } from '../../platform/sql';
import { isoText, type Viewer } from '../feed/cards';
import { knownTo, type Shopper, visibleTo } from '../feed/visibility';
import { photoOf } from '../photos/photo-urls';

type DetailRow = Omit<Listing, 'mine' | 'photos' | 'previousPriceCents'> & {
  photos: string[] | null;
  previousPriceCents: number | null;
};

const COLUMNS = sql`l.id, l.title, l.price_cents AS "priceCents", l.category, l.mode, l.condition, l.status,
  ${raw(isoText('l.created_at'))} AS "createdAt", l.card_detail AS detail, l.cover_thumbhash AS thumbhash,
  l.seller_id AS "sellerId", l.previous_price_cents AS "previousPriceCents", l.campus_id AS "campusId",
  l.description, l.isbn, l.author, l.edition, l.course_code AS "courseCode", l.brand, l.size, l.dimensions,
  l.floor, l.lift, l.helps_carry AS "helpsCarry", l.revision, l.paused_for::text[] AS "pausedFor",
  ${raw(isoText('l.updated_at'))} AS "updatedAt",
  CASE WHEN l.status <> 'removed' AND NOT u.deleted THEN l.photos END AS photos,
  u.username AS "sellerUsername", ${PICKUP_JSON} AS pickup,
  (SELECT count(*)::int FROM orders WHERE seller_id = l.seller_id AND status = 'completed')
    + (SELECT count(*)::int FROM orders WHERE buyer_id = l.seller_id AND status = 'completed') AS "sellerTrades"`;

/** Answers whatever the status, so that the app can say that an item was sold, paused or removed. */
export async function listingDetail(
  services: Services,
  viewer: Viewer & Shopper,
  id: string,
): Promise<Listing> {
  const detail = sql`
    SELECT ${COLUMNS}, ${visibleTo(viewer)} AS available,
      EXISTS (SELECT FROM favourites WHERE user_id = ${viewer.id} AND listing_id = l.id) AS favourite
    FROM listings l JOIN users u ON u.id = l.seller_id WHERE l.id = ${id} AND ${knownTo(viewer)}`;
  // The driver's work grows with the number of columns, so they come as one.
  const [found] = await services.rows<{ row: DetailRow }>(sql`SELECT to_json(d) AS row FROM (${detail}) d`);
  if (!found) throw notFound('listing');
  const { row } = found;
  const mine = row.sellerId === viewer.id;
  return {
    ...row,
    mine,
    previousPriceCents: row.previousPriceCents ?? undefined,
    pausedFor: mine ? row.pausedFor : [],
    photos: row.photos?.map(photoOf) ?? [],
  };
}
