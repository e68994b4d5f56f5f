import { emit } from '../../notices/emit';
import type { Tx } from '../../platform/database';
import type { ListingStatus } from '../../platform/generated/client';
import { ApiError } from '../../platform/http/errors';
import type { Services } from '../../platform/services';
import { empty, fewIds, sql } from '../../platform/sql';
import { releasePhotos } from '../photos/photo-use';
import { listingSavedJob } from '../saved/jobs';
import { recallWords } from '../search/listing-terms';
import { listingChanged, listingOffered, type ListingRef } from './events';

type Moved = ListingRef & { photos: string[]; status: ListingStatus };

/**
 * Moves a listing along with its order, unless an admin has taken it down.
 * `afresh` puts it at the top of the feed, as if newly listed.
 */
export async function setListingStatus(
  services: Services,
  tx: Tx,
  id: string,
  wanted: ListingStatus,
  { afresh = false }: { afresh?: boolean } = {},
): Promise<void> {
  const now = sql`${services.clock.now().toISOString()}::timestamptz`;
  const [listing] = (await services.rows<Moved>(
    sql`UPDATE listings SET updated_at = ${now},
          status = CASE WHEN taken_down_at IS NULL THEN ${wanted}::listing_status ELSE 'removed' END
          ${afresh ? sql`, created_at = ${now}, revision = revision + 1` : empty}
        WHERE id = ${id}::uuid
        RETURNING id, status::text, photos::text[], seller_id AS "sellerId", campus_id AS "campusId"`,
    tx,
  )) as [Moved];
  const { status } = listing;
  if (afresh && status !== wanted) {
    throw new ApiError(422, 'not_allowed', 'An admin removed this listing, so it cannot be listed again.');
  }
  if (status === 'removed') await releasePhotos(services, tx, listing.photos);
  if (status !== 'active') return emit(services, tx, listingChanged(listing));
  await recallWords(services, tx, listing);
  await services.queue.send(tx, listingSavedJob, { listingId: id });
  await emit(services, tx, listingOffered(listing));
}

/** Takes listings that have been paid for off the market. The caller holds their locks, and has seen them on offer. */
export async function reserveListings(services: Services, tx: Tx, ids: string[]): Promise<void> {
  const reserved = await services.rows<ListingRef>(
    sql`UPDATE listings SET status = 'reserved', updated_at = ${services.clock.now()}
        WHERE id = ANY (${fewIds(ids)}) RETURNING id, seller_id AS "sellerId", campus_id AS "campusId"`,
    tx,
  );
  await emit(services, tx, ...reserved.map((listing) => listingChanged(listing)));
}

/** Removes a listing for good, whatever its status. False if that was done already. An order for it carries on. */
export async function takeDownListing(services: Services, tx: Tx, id: string): Promise<boolean> {
  const { count } = await tx.listing.updateMany({
    where: { id, takenDownAt: null },
    data: { takenDownAt: services.clock.now(), revision: { increment: 1 } },
  });
  if (count > 0) await setListingStatus(services, tx, id, 'removed');
  return count > 0;
}
