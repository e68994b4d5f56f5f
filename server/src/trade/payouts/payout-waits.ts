import { formatCents } from '@campus-market/core/money';
import { alertAdmins } from '../../notices/alert-admins';
import { emit } from '../../notices/emit';
import { lockNames, type Tx } from '../../platform/database';
import type { PayoutWait, Prisma } from '../../platform/generated/client';
import type { Services } from '../../platform/services';
import { amendOrder } from '../orders/amend-order';
import type { OrderRecord } from '../orders/order-record';
import { payoutWaits } from './events';

export const WAITING_PAYOUTS = {
  payoutWait: { not: null },
  status: { in: ['handed_off', 'payout_failed'] },
} satisfies Prisma.OrderWhereInput;

export interface Wait {
  reason: PayoutWait;
  /** When it is next tried, once its reason allows. */
  dueAt: Date;
  /** For the admin, if they have to act. */
  cause?: string;
}

const SUBJECTS: Record<PayoutWait, string> = {
  checking: 'Payouts wait for a check that cannot be made',
  platform: "PayPal refuses payouts from the platform's account",
  suspended: "A suspended seller's payout is waiting",
  limit: 'A payout is over the weekly limit',
};

/** One cause makes one mail, however many payouts it stops. */
async function isFirstToWait(tx: Tx, { id, sellerId }: OrderRecord, reason: PayoutWait): Promise<boolean> {
  await lockNames(tx, `payout wait ${reason}`);
  const sameCause = {
    checking: { payoutStuckAt: { not: null } },
    platform: {},
    suspended: { sellerId },
    limit: { sellerId },
  };
  const where = { id: { not: id }, ...WAITING_PAYOUTS, payoutWait: reason, ...sameCause[reason] };
  return (await tx.order.findFirst({ where, select: { id: true } })) === null;
}

/** Leaves a payout that is due unsent, and tells the seller why, once. The caller holds the order's lock. */
export async function makeWait(services: Services, tx: Tx, order: OrderRecord, wait: Wait): Promise<void> {
  const { reason, dueAt, cause } = wait;
  const isNew = order.payoutWait !== reason;
  // A check needs the admin only once PayPal has refused it, or has been silent for long.
  const becomesStuck = reason === 'checking' && cause !== undefined && !order.payoutStuckAt;
  await amendOrder(tx, order.id, {
    payoutWait: reason,
    payoutDueAt: dueAt,
    payoutStuckAt: becomesStuck ? services.clock.now() : undefined,
  });
  if (isNew) await emit(services, tx, payoutWaits(order, reason));
  if ((reason === 'checking' ? becomesStuck : isNew) && (await isFirstToWait(tx, order, reason))) {
    const text = `${formatCents(order.payoutCents)} to ${order.seller.username} for order ${order.id} (${order.title}) is waiting. ${cause}. Others that wait for the same reason are listed with it, and not mailed.`;
    await alertAdmins(services, tx, SUBJECTS[reason], text, '/waiting-payouts');
  }
}
