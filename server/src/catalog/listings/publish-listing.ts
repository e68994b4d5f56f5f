import { hash } from 'node:crypto';
import type { ValidListing } from '@campus-market/core/listings';
import { formatCents } from '@campus-market/core/money';
import { v7 as uuid } from 'uuid';
import { emit } from '../../notices/emit';
import { lockRow, type Tx } from '../../platform/database';
import type { Listing, Prisma } from '../../platform/generated/client';
import { ApiError } from '../../platform/http/errors';
import { inserting, type JsonRow, jsonRows } from '../../platform/json-rows';
import type { Services } from '../../platform/services';
import { sql } from '../../platform/sql';
import type { Viewer } from '../feed/cards';
import { derivedColumns } from '../feed/derived-columns';
import { claimPhotos } from '../photos/photo-use';
import { listingSavedJob } from '../saved/jobs';
import { indexListing } from '../search/listing-terms';
import { absencesOf, WHEREABOUTS } from './absences';
import { applyChanges, lockListing } from './change-listing';
import { listingChanged, listingOffered } from './events';
import { assertRoomToList, countEdit } from './listing-limits';
import { flagOffensiveText } from './offensive-text';

/** Gives the listing that the draft became, now or at an earlier try. */
async function createOnce(
  services: Services,
  tx: Tx,
  { id: sellerId, campusId }: Viewer,
  input: ValidListing & { draftDigest: string },
): Promise<Listing> {
  // The lock makes a retry wait for the first try, and an account deletion for both.
  await lockRow(tx, 'users', sellerId);
  const seller = await tx.user.findUnique({
    where: { id: sellerId, deleted: false, paypalEmail: { not: null } },
    select: { ...WHEREABOUTS, earlierIds: true },
  });
  if (!seller) {
    const message = 'Link a PayPal account before you publish, so that you can be paid.';
    throw new ApiError(422, 'paypal_required', message);
  }
  const { draftId } = input;
  const published =
    draftId && (await tx.listing.findUnique({ where: { draftId_sellerId: { draftId, sellerId } } }));
  if (published) return published;

  await assertRoomToList(services, tx, seller);
  const now = services.clock.now();
  const row = {
    id: uuid(),
    ...input,
    ...derivedColumns(input),
    coverThumbhash: await claimPhotos(tx, sellerId, input.photos),
    pausedFor: absencesOf(seller, now),
    sellerId,
    campusId,
    createdAt: now,
    updatedAt: now,
  } satisfies Prisma.ListingUncheckedCreateInput;
  // Prisma would compile and keep a new plan for each list of photos.
  const [listing] = (await jsonRows(
    tx,
    sql`${inserting('listings', row)} RETURNING to_json(listings)::text AS json`,
  )) as [JsonRow<Listing>];
  await services.queue.send(tx, listingSavedJob, { listingId: listing.id });
  await emit(services, tx, listing.pausedFor.length > 0 ? listingChanged(listing) : listingOffered(listing));
  await flagOffensiveText(services, tx, listing);
  await indexListing(services, tx, listing);
  return listing;
}

/** Gives the listing's id. A draft that comes again with changes, as after a lost reply, edits its listing. */
export async function publishListing(
  services: Services,
  seller: Viewer,
  input: ValidListing,
): Promise<string> {
  const draftDigest = hash('sha256', JSON.stringify(input), 'base64url').slice(0, 16);
  const { id, ...published } = await services.db.$transaction((tx) =>
    createOnce(services, tx, seller, { ...input, draftDigest }),
  );
  if (published.draftDigest === draftDigest) return id;

  await countEdit(services, seller.id, id);
  await services.db.$transaction(async (tx) => {
    const before = await lockListing(tx, seller, id);
    const { status, priceCents } = before;
    if (status !== 'active') {
      const message = `This was already published at ${formatCents(priceCents)}, and is now ${status}.`;
      throw new ApiError(409, 'already_published', message, { listing: { id, status, priceCents } });
    }
    await tx.listing.update({ where: { id }, data: { draftDigest } });
    await applyChanges(services, tx, before, input);
  });
  return id;
}
