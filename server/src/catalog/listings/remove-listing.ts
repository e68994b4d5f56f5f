import { emit } from '../../notices/emit';
import type { Tx } from '../../platform/database';
import type { Services } from '../../platform/services';
import { sql } from '../../platform/sql';
import { releasePhotos } from '../photos/photo-use';
import { listingChanged, type ListingRef } from './events';

/** Removes some listings or all of a seller's, if active, and gives how many. One with an order under way stays. */
export async function removeListings(
  services: Services,
  tx: Tx,
  which: { id: string | string[] } | { sellerId: string },
): Promise<number> {
  const chosen =
    'id' in which ? sql`id = ANY (${[which.id].flat()}::uuid[])` : sql`seller_id = ${which.sellerId}::uuid`;
  // Rows are locked in the order of their ids, as a checkout locks them.
  const removed = await services.rows<ListingRef & { photos: string[] }>(
    sql`UPDATE listings SET status = 'removed', revision = revision + 1, updated_at = ${services.clock.now()}
        WHERE id IN (SELECT id FROM listings WHERE ${chosen} AND status = 'active' ORDER BY id FOR NO KEY UPDATE)
        RETURNING id, seller_id AS "sellerId", campus_id AS "campusId", photos::text[]`,
    tx,
  );
  await releasePhotos(
    services,
    tx,
    removed.flatMap((listing) => listing.photos),
  );
  await emit(services, tx, ...removed.map(listingChanged));
  return removed.length;
}
