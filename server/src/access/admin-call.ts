import { accountAddress } from '@campus-market/core/accounts';
import type { Tx } from '../platform/database';
import { ApiError } from '../platform/http/errors';

export interface AdminCall {
  adminEmail: string;
  /** Runs in the operation's own transaction, so that no action goes unlogged. */
  record?(tx: Tx): Promise<unknown>;
}

export async function isParty(db: Tx, adminEmail: string, partyIds: string[]): Promise<boolean> {
  const nowOrEarlier = [{ id: { in: partyIds } }, { earlierIds: { hasSome: partyIds } }];
  return (await db.user.count({ where: { email: accountAddress(adminEmail), OR: nowOrEarlier } })) > 0;
}

export async function assertImpartial(db: Tx, adminEmail: string, partyIds: string[]): Promise<void> {
  if (await isParty(db, adminEmail, partyIds)) {
    throw new ApiError(422, 'own_order', 'This is your own order, so another admin must decide it.');
  }
}
