import { accountAddress } from '@campus-market/core/accounts';
import { passOnBlocks } from '../access/blocks';
import { fingerprint } from '../access/fingerprint';
import { removeListings } from '../catalog/listings/remove-listing';
import type { Tx } from '../platform/database';
import type { User } from '../platform/generated/client';
import type { Services } from '../platform/services';
import { partyTo } from '../trade/orders/order-record';
import { forgetReceivers } from '../trade/payouts/forget-receivers';

// Deleting an account and signing up again must not shed a suspension, a report, a block or what the limits count.

const markOf = (services: Services, address: string): string =>
  fingerprint(services, 'standing', accountAddress(address));

async function hasRecord(tx: Tx, { id, suspended, earlierIds }: User): Promise<boolean> {
  return (
    suspended ||
    earlierIds.length > 0 ||
    (await tx.order.count({ where: partyTo(id) })) > 0 ||
    (await tx.checkout.count({ where: { buyerId: id, captureId: { not: null } } })) > 0 ||
    (await tx.report.count({ where: { reportedId: id, status: 'open' } })) > 0 ||
    (await tx.block.count({ where: { blockedId: id } })) > 0
  );
}

/** Keyed hashes of every address that an account with a record has used. Any other account is forgotten whole. */
export async function marksLeftBy(services: Services, tx: Tx, user: User): Promise<string[]> {
  if (!(await hasRecord(tx, user))) return [];
  const paid = await tx.payout.groupBy({ by: ['receiver'], where: { order: { sellerId: user.id } } });
  const addresses = [user.email, user.paypalEmail, ...paid.map(({ receiver }) => receiver)];
  return [...new Set(addresses.flatMap((address) => (address ? [markOf(services, address)] : [])))];
}

/** Makes an account answer for the deleted ones that used an address which it has just proved its own. */
export async function takeOverStanding(
  services: Services,
  tx: Tx,
  user: User,
  address: string,
): Promise<void> {
  const found = await tx.user.findMany({
    where: { addressMarks: { has: markOf(services, address) }, id: { notIn: user.earlierIds } },
  });
  if (found.length === 0) return;

  const older = found.flatMap(({ earlierIds }) => earlierIds);
  // Only the last of a line counts, since it may have been reinstated or unblocked.
  const last = found.filter(({ id }) => !older.includes(id));
  const suspended = last.find((account) => account.suspended);
  if (suspended) await removeListings(services, tx, { sellerId: user.id });
  await tx.user.update({
    where: { id: user.id },
    data: {
      earlierIds: [...new Set([...user.earlierIds, ...older, ...found.map(({ id }) => id)])],
      ...(suspended && { suspended: true, suspendedReason: suspended.suspendedReason }),
    },
  });
  await passOnBlocks(
    tx,
    last.map(({ id }) => id),
    user,
  );
}

/** The account that answers for this one today: itself, its successor, or none once it is forgotten. */
export async function answeringAccount(db: Tx, userId: string): Promise<User | null> {
  return db.user.findFirst({
    where: {
      AND: [
        { OR: [{ id: userId }, { earlierIds: { has: userId } }] },
        { OR: [{ deleted: false }, { addressMarks: { isEmpty: false } }] },
      ],
    },
    orderBy: [{ deleted: 'asc' }, { createdAt: 'desc' }],
  });
}

/** Once PayPal's dispute window has closed, nothing ties a deleted account to an address. */
export function forgetAddresses({ db, clock }: Services): Promise<void> {
  return db.$transaction(async (tx) => {
    const forgotten = await tx.user.updateManyAndReturn({
      where: { forgetAt: { lte: clock.now() } },
      data: { addressMarks: [], forgetAt: null },
      select: { id: true },
    });
    await forgetReceivers(
      tx,
      forgotten.map(({ id }) => id),
    );
  });
}
