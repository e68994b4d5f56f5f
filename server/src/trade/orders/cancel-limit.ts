import type { Tx } from '../../platform/database';
import { daysAfter } from '../../platform/dates';
import type { Prisma } from '../../platform/generated/client';

export const CANCEL_LIMIT = { cancels: 5, days: 7 };

export function recentCancelsBy(buyerIds: string[], now: Date): Prisma.OrderWhereInput {
  return {
    buyerId: { in: buyerIds },
    status: 'cancelled',
    cancelledById: { in: buyerIds },
    cancelledAt: { gt: daysAfter(now, -CANCEL_LIMIT.days) },
  };
}

/** PayPal keeps its fee on a refund, so a buyer who keeps cancelling must wait before paying by card again. */
export async function cardPausedUntil(db: Tx, buyerId: string, now: Date): Promise<Date | null> {
  const { earlierIds } = await db.user.findUniqueOrThrow({
    where: { id: buyerId },
    select: { earlierIds: true },
  });
  const oldestCounted = await db.order.findFirst({
    where: recentCancelsBy([buyerId, ...earlierIds], now),
    orderBy: { cancelledAt: 'desc' },
    skip: CANCEL_LIMIT.cancels - 1,
    select: { cancelledAt: true },
  });
  return oldestCounted?.cancelledAt ? daysAfter(oldestCounted.cancelledAt, CANCEL_LIMIT.days) : null;
}
