import type { Tx } from '../platform/database';
import { daysAfter } from './order-record';

export const CANCEL_LIMIT = { cancels: 5, days: 7 };

/** PayPal keeps its fee on a refund, so a buyer who keeps cancelling must wait before paying by card again. */
export async function cardPausedUntil(db: Tx, buyerId: string, now: Date): Promise<Date | null> {
  const oldestCounted = await db.order.findFirst({
    where: {
      buyerId,
      status: 'cancelled',
      cancelledById: buyerId,
      cancelledAt: { gt: daysAfter(now, -CANCEL_LIMIT.days) },
    },
    orderBy: { cancelledAt: 'desc' },
    skip: CANCEL_LIMIT.cancels - 1,
    select: { cancelledAt: true },
  });
  return oldestCounted?.cancelledAt ? daysAfter(oldestCounted.cancelledAt, CANCEL_LIMIT.days) : null;
}
