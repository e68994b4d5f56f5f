import type { Balances } from '@campus-market/core/wallet';
import { v7 as uuid } from 'uuid';
import { emit } from '../notices/emit';
import type { Tx } from '../platform/database';
import type { CreditEntry, PointsEntry } from '../platform/generated/client';
import type { Services } from '../platform/services';
import { fewIds, join, raw, type Sql, sql } from '../platform/sql';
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

/** In the order of their ids, so that two transactions cannot wait for each other. */
export function lockWallets({ rows }: Services, tx: Tx, userIds: string[]): Promise<LockedWallet[]> {
  // NO KEY: a plain FOR UPDATE would deadlock with transactions that only reference the user.
  return rows<LockedWallet>(
    sql`
    SELECT id AS "userId", points_balance AS "pointsBalance", credit_cents AS "creditCents"
    FROM users WHERE id = ANY (${fewIds(userIds)}) ORDER BY id FOR NO KEY UPDATE`,
    tx,
  );
}

export async function lockWallet(services: Services, tx: Tx, userId: string): Promise<LockedWallet> {
  const [wallet] = await lockWallets(services, tx, [userId]);
  if (!wallet) throw new Error(`No user ${userId} to hold a wallet`);
  return wallet;
}

function balancesAfter(wallet: Balances, { points, credit }: Movement): Balances {
  return {
    pointsBalance: wallet.pointsBalance + (points?.delta ?? 0),
    creditCents: wallet.creditCents + (credit?.deltaCents ?? 0),
  };
}

function statementsFor(wallet: LockedWallet, movement: Movement, now: Date): Sql[] {
  const { points, credit } = movement;
  const user = sql`${wallet.userId}::uuid`;
  const after = balancesAfter(wallet, movement);
  const line = sql`${user}, ${now}, 1 + greatest(0,
    (SELECT max(position) FROM points_entries WHERE user_id = ${user}),
    (SELECT max(position) FROM credit_entries WHERE user_id = ${user}))`;
  return [
    points &&
      sql`INSERT INTO points_entries (id, user_id, created_at, position, order_id, delta, balance_after, reason, request_key)
        VALUES (${uuid()}::uuid, ${line}, ${points.orderId ?? null}::uuid, ${points.delta}, ${after.pointsBalance},
                ${points.reason}::points_reason, ${points.requestKey ?? null})`,
    credit &&
      sql`INSERT INTO credit_entries (id, user_id, created_at, position, order_id, checkout_id, line_id, delta_cents,
                                    balance_after_cents, reason)
        VALUES (${uuid()}::uuid, ${line}, ${credit.orderId ?? null}::uuid, ${credit.checkoutId ?? null}::uuid,
                ${credit.lineId ?? null}::uuid, ${credit.deltaCents}, ${after.creditCents}, ${credit.reason}::credit_reason)`,
    sql`UPDATE users SET points_balance = ${after.pointsBalance}, credit_cents = ${after.creditCents} WHERE id = ${user}`,
  ].flatMap((entry) => entry ?? []);
}

/** The only writer of the two ledgers and of the balances, which therefore always move together. */
export async function recordEach(
  services: Services,
  tx: Tx,
  wallets: LockedWallet[],
  movementOf: (wallet: LockedWallet) => Movement,
): Promise<void> {
  const writes = wallets
    .flatMap((wallet) => statementsFor(wallet, movementOf(wallet), services.clock.now()))
    .map((statement, at) => sql`${raw(`write_${at}`)} AS (${statement})`);
  await services.rows(sql`WITH ${join(writes)} SELECT`, tx);
  await emit(services, tx, ...wallets.map(({ userId }) => walletChanged(userId)));
}

export async function record(
  services: Services,
  tx: Tx,
  wallet: LockedWallet,
  movement: Movement,
): Promise<Balances> {
  await recordEach(services, tx, [wallet], () => movement);
  return balancesAfter(wallet, movement);
}
