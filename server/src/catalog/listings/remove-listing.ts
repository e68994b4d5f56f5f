import { emit } from '../../notices/emit';
import type { Tx } from '../../platform/database';
import type { Services } from '../../platform/services';
import { releasePhotos } from '../photos/photo-use';
import { listingChanged } from './events';

/** Removes one listing or all of a seller's, if active, and gives how many. One with an order under way stays. */
export async function removeListings(
  services: Services,
  tx: Tx,
  which: { id: string } | { sellerId: string },
): Promise<number> {
  const removed = await tx.listing.updateManyAndReturn({
    where: { ...which, status: 'active' },
    data: { status: 'removed', revision: { increment: 1 }, updatedAt: services.clock.now() },
    select: { id: true, sellerId: true, campusId: true, photos: true },
  });
  await releasePhotos(
    services,
    tx,
    removed.flatMap((listing) => listing.photos),
  );
  await emit(services, tx, ...removed.map(listingChanged));
  return removed.length;
}
