import type { ValidListing } from '@campus-market/core/listings';
import { lockRow } from '../../platform/database';
import { ApiError } from '../../platform/http/errors';
import type { Services } from '../../platform/services';
import type { Viewer } from '../feed/cards';
import { derivedColumns } from '../feed/derived-columns';
import { claimPhotos } from '../photos/photo-use';
import { listingSavedJob } from '../saved/jobs';
import { indexListing } from '../search/listing-terms';

/** Gives the listing's id. */
export function publishListing(services: Services, seller: Viewer, input: ValidListing): Promise<string> {
  return services.db.$transaction(async (tx) => {
    // The lock makes a retry wait for the first try, and an account deletion for both.
    await lockRow(tx, 'users', seller.id);
    const payable = await tx.user.count({
      where: { id: seller.id, deleted: false, paypalEmail: { not: null } },
    });
    if (!payable)
      throw new ApiError(
        422,
        'paypal_required',
        'Link a PayPal account before you publish, so that you can be paid.',
      );

    const published =
      input.draftId &&
      (await tx.listing.findUnique({
        where: { draftId_sellerId: { draftId: input.draftId, sellerId: seller.id } },
        select: { id: true },
      }));
    if (published) return published.id;

    const now = services.clock.now();
    const listing = await tx.listing.create({
      data: {
        ...input,
        ...derivedColumns(input),
        coverThumbhash: await claimPhotos(tx, seller.id, input.photos),
        sellerId: seller.id,
        campusId: seller.campusId,
        createdAt: now,
        updatedAt: now,
      },
    });
    await services.queue.send(tx, listingSavedJob, { listingId: listing.id });
    await indexListing(services, tx, listing);
    return listing.id;
  });
}
