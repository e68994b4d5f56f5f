import { isDeepStrictEqual } from 'node:util';
import { type ListingChanges, listingInputSchema } from '@campus-market/core/listings';
import { lockRow, type Tx } from '../../platform/database';
import type { Listing } from '../../platform/generated/client';
import { ApiError, notFound } from '../../platform/http/errors';
import { parseInput } from '../../platform/http/input';
import type { Services } from '../../platform/services';
import type { Viewer } from '../feed/cards';
import { derivedColumns } from '../feed/derived-columns';
import { claimPhotos, releasePhotos } from '../photos/photo-use';
import { listingSavedJob } from '../saved/jobs';
import { indexListing } from '../search/listing-terms';
import { removeListings } from './remove-listing';

/** Takes the lock that a purchase takes, so a change and a sale never cross. */
async function lockOwnListing(tx: Tx, seller: Viewer, id: string): Promise<Listing> {
  await lockRow(tx, 'listings', id);
  const listing = await tx.listing.findUnique({ where: { id, campusId: seller.campusId } });
  if (!listing) throw notFound('listing');
  if (listing.sellerId !== seller.id) {
    throw new ApiError(403, 'not_your_listing', 'Only its seller can change a listing.');
  }
  if (listing.status !== 'active') {
    throw new ApiError(
      422,
      'listing_not_active',
      `This listing is ${listing.status}, so it cannot be changed.`,
    );
  }
  return listing;
}

export function editListing(
  services: Services,
  seller: Viewer,
  id: string,
  changes: ListingChanges,
): Promise<void> {
  return services.db.$transaction(async (tx) => {
    const before = await lockOwnListing(tx, seller, id);
    const input = parseInput(listingInputSchema, { ...before, ...changes, draftId: undefined });
    // A new revision makes every buyer at the card page start again, so saving nothing must not make one.
    if (isDeepStrictEqual({ ...before, ...input, draftId: before.draftId }, { ...before })) return;

    const listing = await tx.listing.update({
      where: { id },
      data: {
        ...input,
        ...derivedColumns(input),
        coverThumbhash: await claimPhotos(tx, seller.id, input.photos),
        revision: { increment: 1 },
        updatedAt: services.clock.now(),
      },
    });
    await releasePhotos(
      services,
      tx,
      before.photos.filter((photo) => !input.photos.includes(photo)),
    );
    await services.queue.send(tx, listingSavedJob, { listingId: id });
    await indexListing(services, tx, listing);
  });
}

export function deleteListing(services: Services, seller: Viewer, id: string): Promise<void> {
  return services.db.$transaction(async (tx) => {
    await lockOwnListing(tx, seller, id);
    await removeListings(services, tx, { id });
  });
}
