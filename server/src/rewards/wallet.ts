import type { Balances } from '@campus-market/core/wallet';
import { emit } from '../notices/emit';
import type { Tx } from '../platform/database';
import type { CreditEntry, PointsEntry } from '../platform/generated/client';
import type { Services } from '../platform/services';
import { sql } from '../platform/sql';
import { walletChanged } from './events';

/** A student's balances, held under the lock of the user row until the transaction ends. */
export interface LockedWallet extends Balances {
  userId: string;
}

interface Movement {
  points?: Pick<PointsEntry, 'delta' | 'reason'> & { orderId?: string; requestKey?: string };
  credit?: Pick<CreditEntry, 'deltaCents' | 'reason'> & {
    orderId?: string;
    checkoutId?: string;
    lineId?: string;
  };
}

export async function lockWallet({ rows }: Services, tx: Tx, userId: string): Promise<LockedWallet> {
  // NO KEY: a plain FOR UPDATE would deadlock with transactions that only reference the user.
  const [wallet] = await rows<LockedWallet>(
    sql`
    SELECT id AS "userId", points_balance AS "pointsBalance", credit_cents AS "creditCents"
    FROM users WHERE id = ${userId}::uuid FOR NO KEY UPDATE`,
    tx,
  );
  if (!wallet) throw new Error(`No user ${userId} to hold a wallet`);
  return wallet;
}

async function nextPosition({ rows }: Services, tx: Tx, userId: string): Promise<number> {
  const [last] = await rows<{ position: number | null }>(
    sql`
    SELECT greatest(
      (SELECT max(position) FROM points_entries WHERE user_id = ${userId}::uuid),
      (SELECT max(position) FROM credit_entries WHERE user_id = ${userId}::uuid)
    ) AS position`,
    tx,
  );
  return (last?.position ?? 0) + 1;
}

/** The only writer of the two ledgers and of the balances, which therefore always move together. */
export async function record(
  services: Services,
  tx: Tx,
  wallet: LockedWallet,
  { points, credit }: Movement,
): Promise<Balances> {
  const { userId } = wallet;
  const line = {
    userId,
    position: await nextPosition(services, tx, userId),
    createdAt: services.clock.now(),
  };
  const after: Balances = {
    pointsBalance: wallet.pointsBalance + (points?.delta ?? 0),
    creditCents: wallet.creditCents + (credit?.deltaCents ?? 0),
  };
  if (points) {
    await tx.pointsEntry.create({ data: { ...line, ...points, balanceAfter: after.pointsBalance } });
  }
  if (credit) {
    await tx.creditEntry.create({
      data: { ...line, ...credit, balanceAfterCents: after.creditCents },
    });
  }
  await tx.user.update({ where: { id: userId }, data: after, select: { id: true } });
  await emit(services, tx, walletChanged(userId));
  return after;
}
