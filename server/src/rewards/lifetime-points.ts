import type { Tx } from '../platform/database';

/** All that a student has earned and kept from reversal, redeemed or not. */
export async function lifetimePoints(db: Tx, userId: string): Promise<number> {
  const { _sum: earned } = await db.pointsEntry.aggregate({
    where: { userId, reason: { not: 'redeem' } },
    _sum: { delta: true },
  });
  return earned.delta ?? 0;
}
