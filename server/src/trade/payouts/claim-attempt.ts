import { formatCents } from '@campus-market/core/money';
import { v7 as uuid } from 'uuid';
import type { Tx } from '../../platform/database';
import { daysAfter } from '../../platform/dates';
import { nextCheck, SLOW_AFTER_DAYS } from '../../platform/due-work';
import type { Payout } from '../../platform/generated/client';
import { inserting } from '../../platform/json-rows';
import type { Services } from '../../platform/services';
import { dropDiscrepancies } from '../chargebacks/discrepancies';
import { holdForPayment } from '../chargebacks/hold-orders';
import { amendOrder } from '../orders/amend-order';
import { lockOrder, type OrderRecord } from '../orders/order-record';
import type { Clearance } from './clearance';
import type { PayoutRun } from './payout-job';
import { passesLimit } from './payout-limit';
import { type Attempt, flagStuck, isPlatformFault, recordResult, unsettledPayout } from './payout-results';
import { makeWait, type Wait } from './payout-waits';

/** PayPal remembers a batch id for 30 days. After that, sending it again could pay twice. */
const SAFE_RESEND_DAYS = 29;

/** No number is skipped, so a restored backup that counts from 1 again meets the batch that paid. */
function nextBatchId({ id, payouts }: OrderRecord): string {
  if (payouts[0]?.status === 'refused') return payouts[0].senderBatchId;
  let number = 1;
  while (payouts.some(({ senderBatchId }) => senderBatchId === `${id}-${number}`)) number++;
  return `${id}-${number}`;
}

async function newAttempt({ clock, rows }: Services, tx: Tx, order: OrderRecord): Promise<Payout> {
  const { id: orderId, sellerId, payoutCents: cents, payouts } = order;
  const receiver = order.seller.paypalEmail;
  if (!receiver) throw new Error(`The seller of order ${orderId} has no PayPal address.`);
  const sending = {
    receiver,
    status: 'sending',
    unansweredSends: 1,
    detail: null,
    createdAt: clock.now(),
  } as const;
  // An empty balance is tried every minute, which must not add a row each time.
  if (payouts[0]?.status === 'refused' && isPlatformFault(payouts[0].detail)) {
    return tx.payout.update({ where: { id: payouts[0].id }, data: sending });
  }
  const payout: Payout = {
    ...sending,
    id: uuid(),
    orderId,
    sellerId,
    cents,
    attempt: payouts.length + 1,
    senderBatchId: nextBatchId(order),
    batchId: null,
    feeCents: null,
  };
  await rows(inserting('payouts', payout), tx);
  return payout;
}

async function reasonToWait(
  services: Services,
  tx: Tx,
  order: OrderRecord,
  { limitLifted, unchecked }: Clearance,
): Promise<Wait | null> {
  const now = services.clock.now();
  const applies = (reason: Wait['reason']): boolean => !order.payoutOverrides.includes(reason);
  const limited = !limitLifted && applies('limit') && !unsettledPayout(order);
  const overLimit: Wait = {
    reason: 'limit',
    dueAt: now,
    cause: `It would take this seller or their PayPal address past ${formatCents(services.settings.limits.payoutCents)} in a week`,
  };

  if (order.seller.suspended && applies('suspended')) {
    return {
      reason: 'suspended',
      dueAt: now,
      cause: 'Reinstate the seller, send it anyway, or refund the buyer',
    };
  }
  // Time alone does not end this wait.
  if (limited && order.payoutWait === 'limit') return overLimit;
  if (unchecked && applies('checking')) {
    const since = order.payouts[0]?.createdAt ?? order.handedOffAt ?? now;
    const needsAdmin = unchecked.isRefusal || now > daysAfter(since, SLOW_AFTER_DAYS);
    return {
      reason: 'checking',
      dueAt: nextCheck(since, now),
      cause: needsAdmin ? unchecked.message : undefined,
    };
  }
  return limited && (await passesLimit(services, tx, order)) ? overLimit : null;
}

/** Whether money may leave now. If not, the order is left waiting, held or completed, as the reason calls for. */
async function maySend(
  services: Services,
  tx: Tx,
  order: OrderRecord,
  clearance: Clearance,
): Promise<boolean> {
  if (clearance.alreadyPaid) {
    const payout = unsettledPayout(order) ?? (await newAttempt(services, tx, order));
    await recordResult(
      services,
      tx,
      { order, payout },
      { status: 'succeeded', detail: "found in PayPal's statement" },
    );
    await dropDiscrepancies(tx, { kind: 'paid_unrecorded', orderId: order.id });
    return false;
  }
  const claim = clearance.claims.find(({ key }) => !order.payoutOverrides.includes(key));
  if (claim) {
    await holdForPayment(services, tx, { id: order.id }, claim.text);
    return false;
  }
  const wait = await reasonToWait(services, tx, order, clearance);
  if (wait) await makeWait(services, tx, order, wait);
  // Only PayPal's answer can end a wait for the platform's account.
  else if (order.payoutWait && order.payoutWait !== 'platform') {
    await amendOrder(tx, order.id, { payoutWait: null, payoutStuckAt: null });
  }
  return wait === null;
}

/** Picks the attempt to work on, and writes down that PayPal is about to be called. */
export async function claimAttempt(
  services: Services,
  tx: Tx,
  { orderId, retryNow, recall }: PayoutRun,
  clearance: Clearance | null,
): Promise<Attempt | null> {
  const order = await lockOrder(tx, orderId);
  const now = services.clock.now();
  const payout = unsettledPayout(order);
  if (!payout) {
    const owed = order.status === 'handed_off' || order.status === 'payout_failed';
    const due = retryNow || (order.payoutDueAt !== null && order.payoutDueAt <= now);
    const sends = owed && due && clearance && (await maySend(services, tx, order, clearance));
    return sends ? { order, payout: await newAttempt(services, tx, order) } : null;
  }
  if (payout.status === 'review') return null;
  if (payout.status !== 'sending') return { order, payout };
  if (order.status === 'disputed') {
    // Only sending it again can show whether PayPal ever got it, and that could pay the seller.
    if (recall)
      await flagStuck(services, tx, order, 'may not have reached PayPal, and a refund is waiting for it');
    return null;
  }
  if (now > daysAfter(payout.createdAt, SAFE_RESEND_DAYS)) {
    await recordResult(
      services,
      tx,
      { order, payout },
      { status: 'review', detail: 'it is too old to send again' },
    );
    return null;
  }
  if (!clearance || !(await maySend(services, tx, order, clearance))) return null;
  await tx.payout.updateMany({ where: { id: payout.id }, data: { unansweredSends: { increment: 1 } } });
  return { order, payout };
}
