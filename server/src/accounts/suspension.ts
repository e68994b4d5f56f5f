import { removeListings } from '../catalog/listings/remove-listing';
import { accountNews } from '../notices/account-news';
import { emit } from '../notices/emit';
import type { Tx } from '../platform/database';
import type { User } from '../platform/generated/client';
import { ApiError } from '../platform/http/errors';
import type { Services } from '../platform/services';
import { answeringAccount } from './kept-standing';

/** Acts on the account that answers for this one today. A null reason reinstates. */
async function setStanding(services: Services, tx: Tx, userId: string, reason: string | null): Promise<User> {
  const account = await answeringAccount(tx, userId);
  if (!account) throw new ApiError(422, 'not_allowed', 'This account has been deleted.');
  const suspended = reason !== null;
  // Listings are locked before their seller, as in a purchase, and again for one published meanwhile.
  if (suspended) await removeListings(services, tx, { sellerId: account.id });
  const [student] = await tx.user.updateManyAndReturn({
    where: { id: account.id, suspended: !suspended },
    data: { suspended, suspendedReason: reason },
  });
  if (!student) {
    throw new ApiError(422, 'not_allowed', `This account is already ${suspended ? 'suspended' : 'active'}.`);
  }
  if (suspended) await removeListings(services, tx, { sellerId: account.id });
  return student;
}

/** Gives the student's username. */
export async function suspend(services: Services, tx: Tx, userId: string, reason: string): Promise<string> {
  const { id, username } = await setStanding(services, tx, userId, reason);
  const body = `${suspensionWords(reason, services.settings.supportEmail)} Your listings were taken down.`;
  await emit(services, tx, accountNews(id, { kind: 'suspended', title: 'Your account is suspended', body }));
  return username;
}

/** Gives the student's username. */
export async function reinstate(services: Services, tx: Tx, userId: string): Promise<string> {
  const { id, username } = await setStanding(services, tx, userId, null);
  const body = 'You can list and buy as before.';
  await emit(
    services,
    tx,
    accountNews(id, { kind: 'reinstated', title: 'Your account is active again', body }),
  );
  return username;
}

/** Why a student is suspended, what that means and whom to ask. */
export function suspensionWords(reason: string | null, contact: string): string {
  const why = reason ? `The admin's reason: “${reason}”. ` : '';
  return `${why}You can finish open orders, but not list or buy, and payouts wait. To appeal, write to ${contact}.`;
}
