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
import { indexListing } from '../search/listing-terms';
import { countEdit } from './listing-limits';
import { flagOffensiveText } from './offensive-text';
import { removeListings } from './remove-listing';
import { announceEdit, priceHistory } from './repricing';

/** Takes the lock that a purchase takes, so a change and a sale never cross. */
export async function lockListing(tx: Tx, seller: Viewer, id: string): Promise<Listing> {
  await lockRow(tx, 'listings', id);
  const listing = await tx.listing.findUnique({ where: { id, campusId: seller.campusId } });
  if (!listing) throw notFound('listing');
  if (listing.sellerId !== seller.id) {
    throw new ApiError(403, 'not_your_listing', 'Only its seller can change a listing.');
  }
  return listing;
}

async function lockOwnListing(tx: Tx, seller: Viewer, id: string): Promise<Listing> {
  const listing = await lockListing(tx, seller, id);
  if (listing.status === 'active') return listing;
  throw new ApiError(
    422,
    'listing_not_active',
    `This listing is ${listing.status}, so it cannot be changed.`,
  );
}

/** Lays changes over a locked listing, and checks the result as a whole. */
export async function applyChanges(
  services: Services,
  tx: Tx,
  before: Listing,
  changes: ListingChanges,
): Promise<void> {
  const input = parseInput(listingInputSchema, { ...before, ...changes, draftId: undefined });
  // A new revision makes every buyer at the card page start again, so saving nothing must not make one.
  if (isDeepStrictEqual({ ...before, ...input, draftId: before.draftId }, { ...before })) return;

  const listing = await tx.listing.update({
    where: { id: before.id },
    data: {
      ...input,
      ...derivedColumns(input),
      ...priceHistory(before, input),
      coverThumbhash: await claimPhotos(tx, before.sellerId, input.photos),
      revision: { increment: 1 },
      updatedAt: services.clock.now(),
    },
  });
  await releasePhotos(
    services,
    tx,
    before.photos.filter((photo) => !input.photos.includes(photo)),
  );
  await announceEdit(services, tx, listing);
  await flagOffensiveText(services, tx, listing);
  await indexListing(services, tx, listing);
}

export async function editListing(
  services: Services,
  seller: Viewer,
  id: string,
  changes: ListingChanges,
): Promise<void> {
  await countEdit(services, seller.id, id);
  await services.db.$transaction(async (tx) =>
    applyChanges(services, tx, await lockOwnListing(tx, seller, id), changes),
  );
}

export function deleteListing(services: Services, seller: Viewer, id: string): Promise<void> {
  return services.db.$transaction(async (tx) => {
    await lockOwnListing(tx, seller, id);
    await removeListings(services, tx, { id });
  });
}
