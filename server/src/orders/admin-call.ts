import { emailSchema } from '@campus-market/core/accounts';
import type { Tx } from '../platform/database';
import { ApiError } from '../platform/http/errors';

export interface AdminCall {
  adminEmail: string;
  /** Runs in the operation's own transaction, so that no action goes unlogged. */
  record?(tx: Tx): Promise<unknown>;
}

export async function assertImpartial(db: Tx, adminEmail: string, partyIds: string[]): Promise<void> {
  const isParty = await db.user.count({
    where: { id: { in: partyIds }, email: emailSchema.parse(adminEmail) },
  });
  if (isParty)
    throw new ApiError(422, 'own_order', 'This is your own order, so another admin must decide it.');
}
