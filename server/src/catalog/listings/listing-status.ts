import { emit } from '../../notices/emit';
import type { Tx } from '../../platform/database';
import type { ListingStatus } from '../../platform/generated/client';
import type { Services } from '../../platform/services';
import { empty, sql } from '../../platform/sql';
import { releasePhotos } from '../photos/photo-use';
import { listingSavedJob } from '../saved/jobs';
import { recallWords } from '../search/listing-terms';
import { listingChanged, listingOffered, type ListingRef } from './events';

type Moved = ListingRef & { photos: string[] };

/** Moves a listing along with its order. `afresh` puts it at the top of the feed, as if newly listed. */
export async function setListingStatus(
  services: Services,
  tx: Tx,
  id: string,
  status: ListingStatus,
  { afresh = false }: { afresh?: boolean } = {},
): Promise<void> {
  const now = sql`${services.clock.now().toISOString()}::timestamptz`;
  const [listing] = (await services.rows<Moved>(
    sql`UPDATE listings SET status = ${status}::listing_status, updated_at = ${now}
          ${afresh ? sql`, created_at = ${now}, revision = revision + 1` : empty}
        WHERE id = ${id}::uuid RETURNING id, photos::text[], seller_id AS "sellerId", campus_id AS "campusId"`,
    tx,
  )) as [Moved];
  if (status === 'removed') await releasePhotos(services, tx, listing.photos);
  if (status !== 'active') return emit(services, tx, listingChanged(listing));
  await recallWords(services, tx, listing);
  await services.queue.send(tx, listingSavedJob, { listingId: id });
  await emit(services, tx, listingOffered(listing));
}
