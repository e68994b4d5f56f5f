import { type AdminCall, assertImpartial } from '../../access/admin-call';
import type { Tx } from '../../platform/database';
import { ApiError } from '../../platform/http/errors';
import type { Services } from '../../platform/services';
import { amendOrder } from '../orders/amend-order';
import { lockOrder, type OrderRecord } from '../orders/order-record';
import { payoutJob } from './payout-job';
import { recordResult, UNREADABLE, unsettledPayout } from './payout-results';

type PayoutCall = AdminCall & { orderId: string };

async function lockUnpaidOrder(tx: Tx, { orderId, adminEmail }: PayoutCall): Promise<OrderRecord> {
  const order = await lockOrder(tx, orderId);
  await assertImpartial(tx, adminEmail, [order.buyerId, order.sellerId]);
  if (order.completedAt) throw new ApiError(422, 'already_resolved', 'The seller has already been paid.');
  return order;
}

/** Tries a payout now, with a fresh round of hourly retries. An attempt that may yet pay is only read again. */
export function retryPayout(services: Services, call: PayoutCall): Promise<void> {
  return services.db.$transaction(async (tx) => {
    const order = await lockUnpaidOrder(tx, call);
    const unsettled = unsettledPayout(order);
    if (order.status !== 'handed_off' && order.status !== 'payout_failed') {
      throw new ApiError(422, 'not_allowed', 'This order has no payout due.');
    }
    if (unsettled?.status === 'review') {
      const message = 'The last payout may have paid. Look it up in PayPal, then mark it paid or not paid.';
      throw new ApiError(422, 'payout_in_flight', message);
    }
    if (!unsettled) {
      await amendOrder(tx, order.id, {
        payoutFailures: 0,
        payoutStuckAt: null,
        payoutDueAt: services.clock.now(),
      });
    }
    await services.queue.send(tx, payoutJob, { orderId: order.id });
    await call.record?.(tx);
  });
}

/** Whether only a look in PayPal's own pages can say what became of the latest attempt. */
export function needsLookUp(order: OrderRecord): boolean {
  const payout = unsettledPayout(order);
  if (!payout || !order.payoutStuckAt) return false;
  return payout.status === 'review' || payout.status === 'sending' || payout.detail === UNREADABLE;
}

/** Records what the admin found in PayPal about an attempt that the API could not settle. */
export function settlePayout(
  services: Services,
  call: PayoutCall & { outcome: 'paid' | 'not_paid' },
): Promise<void> {
  return services.db.$transaction(async (tx) => {
    const order = await lockUnpaidOrder(tx, call);
    const payout = unsettledPayout(order);
    if (!payout || !needsLookUp(order))
      throw new ApiError(422, 'not_allowed', 'This order has no payout under review.');
    // `refused` keeps the batch id, so PayPal itself stops a second payment if the admin overlooked the first.
    const unpaid = payout.status === 'sending' ? 'refused' : 'failed';
    const status = call.outcome === 'paid' ? 'succeeded' : unpaid;
    await recordResult(services, tx, { order, payout }, { status, detail: 'settled by an admin' });
    await call.record?.(tx);
  });
}
