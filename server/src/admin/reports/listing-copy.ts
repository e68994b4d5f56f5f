import { itemDetailsSchema } from '@campus-market/core/orders';
import { holdPhotos } from '../../catalog/photos/photo-use';
import type { Tx } from '../../platform/database';
import type { Services } from '../../platform/services';

/** Copies a listing into its report, photos included, since its seller can edit or delete it afterwards. */
export async function keepListingWith(
  services: Services,
  tx: Tx,
  reportId: string,
  listingId: string,
): Promise<void> {
  const listing = await tx.listing.findUniqueOrThrow({ where: { id: listingId } });
  const { title, priceCents, mode, photos, sellerId } = listing;
  const listingCopy = { ...itemDetailsSchema.parse(listing), title, priceCents, mode, photos };
  await tx.report.update({ where: { id: reportId }, data: { listingCopy } });
  await holdPhotos(services, tx, {
    recordId: reportId,
    ownerId: sellerId,
    ids: listing.status === 'removed' ? [] : photos,
  });
}
