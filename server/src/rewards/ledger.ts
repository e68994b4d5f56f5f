import { POINTS_PER_REWARD, POINTS_PER_TRADE, rewardsIn } from '@campus-market/core/points';
import { emit } from '../notices/emit';
import type { Tx } from '../platform/database';
import type { Order } from '../platform/generated/client';
import type { Services } from '../platform/services';
import { sql } from '../platform/sql';
import { rewardReady } from './events';
import { lockWallet, lockWallets, record, recordEach } from './wallet';

type Trade = Pick<Order, 'id' | 'buyerId' | 'sellerId'>;

async function announceReward(
  services: Services,
  tx: Tx,
  userId: string,
  pointsBalance: number,
): Promise<void> {
  const redeemed = await tx.pointsEntry.aggregate({
    where: { userId, reason: 'redeem' },
    _sum: { delta: true },
  });
  const ready = rewardsIn(pointsBalance) * POINTS_PER_REWARD;
  await emit(services, tx, rewardReady(userId, ready, rewardsIn(pointsBalance - (redeemed._sum.delta ?? 0))));
}

/** Gives both sides of a completed order their points, once. */
export async function awardTradePoints(services: Services, tx: Tx, order: Trade): Promise<void> {
  const wallets = await lockWallets(services, tx, [order.buyerId, order.sellerId]);
  const awarded = await services.rows(
    sql`SELECT id FROM points_entries WHERE order_id = ${order.id}::uuid`,
    tx,
  );
  if (awarded.length > 0) return;
  await recordEach(services, tx, wallets, ({ userId }) => ({
    points: { orderId: order.id, delta: POINTS_PER_TRADE, reason: userId === order.buyerId ? 'buy' : 'sell' },
  }));
  for (const { userId, pointsBalance: before } of wallets) {
    const after = before + POINTS_PER_TRADE;
    if (rewardsIn(after) > rewardsIn(before)) await announceReward(services, tx, userId, after);
  }
}

/** Takes back what an order earned, once. A balance may go below zero. */
export async function reverseTradePoints(services: Services, tx: Tx, order: Trade): Promise<void> {
  for (const wallet of await lockWallets(services, tx, [order.buyerId, order.sellerId])) {
    const { _sum: earned } = await tx.pointsEntry.aggregate({
      where: { orderId: order.id, userId: wallet.userId },
      _sum: { delta: true },
    });
    if (!earned.delta) continue;
    await record(services, tx, wallet, {
      points: { orderId: order.id, delta: -earned.delta, reason: 'reversal' },
    });
  }
}

/** Spends credit on a checkout, once. False, with nothing changed, when the credit is not there. */
export async function takeCredit(
  services: Services,
  tx: Tx,
  { userId, checkoutId, cents }: { userId: string; checkoutId: string; cents: number },
): Promise<boolean> {
  if (cents === 0) return true;
  const wallet = await lockWallet(services, tx, userId);
  const earlier = await tx.creditEntry.findMany({ where: { checkoutId } });
  if (earlier.length > 0) return earlier.every((entry) => entry.reason === 'spend');
  if (wallet.creditCents < cents) return false;
  await record(services, tx, wallet, {
    credit: { checkoutId, deltaCents: -cents, reason: 'spend' },
  });
  return true;
}

/** Gives back, once, what a checkout took: for one line or its order, or else for all of them. */
export async function returnCredit(
  services: Services,
  tx: Tx,
  { checkoutId, orderId, lineId = orderId }: { checkoutId: string; orderId?: string; lineId?: string },
): Promise<void> {
  const spent = await tx.creditEntry.findFirst({ where: { checkoutId, reason: 'spend' } });
  if (!spent) return;
  const line = lineId ? await tx.checkoutLine.findUniqueOrThrow({ where: { id: lineId } }) : undefined;
  const deltaCents = line?.creditAppliedCents ?? -spent.deltaCents;
  if (deltaCents === 0) return;

  const wallet = await lockWallet(services, tx, spent.userId);
  const returned = await tx.creditEntry.findMany({ where: { checkoutId, reason: 'refund' } });
  if (returned.some((entry) => !lineId || !entry.lineId || entry.lineId === lineId)) return;
  await record(services, tx, wallet, {
    credit: { checkoutId, orderId, lineId, deltaCents, reason: 'refund' },
  });
}
