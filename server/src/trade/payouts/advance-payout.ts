import type { Tx } from '../../platform/database';
import { daysAfter } from '../../platform/dates';
import { workThrough } from '../../platform/due-work';
import type { Payout, PayoutStatus } from '../../platform/generated/client';
import type { PayoutState } from '../../platform/paypal/payouts';
import type { Services } from '../../platform/services';
import { holdIfPaymentUndone } from '../chargebacks/chargeback';
import { lockOrder, type OrderRecord, UNSETTLED_PAYOUT } from '../orders/order-record';
import type { PayoutRun } from './payout-job';
import { type Attempt, type PayoutResult, flagStuck, recordResult, UNREADABLE } from './payout-results';

/** PayPal remembers a batch id for 30 days. After that, sending it again could pay twice. */
const SAFE_RESEND_DAYS = 29;

const STATUS_OF_ITEM: Partial<Record<PayoutState['status'], PayoutStatus>> = {
  SUCCESS: 'succeeded',
  PENDING: 'pending',
  ONHOLD: 'pending',
  UNCLAIMED: 'unclaimed',
  FAILED: 'failed',
  RETURNED: 'failed',
};

export function unsettledPayout({ payouts: [latest] }: OrderRecord): Payout | undefined {
  return latest && UNSETTLED_PAYOUT.includes(latest.status) ? latest : undefined;
}

function newAttempt(tx: Tx, order: OrderRecord, now: Date): Promise<Payout> {
  const [previous] = order.payouts;
  const attempt = order.payouts.length + 1;
  const receiver = order.seller.paypalEmail;
  if (!receiver) throw new Error(`The seller of order ${order.id} has no PayPal address.`);
  return tx.payout.create({
    data: {
      orderId: order.id,
      sellerId: order.sellerId,
      attempt,
      senderBatchId: previous?.status === 'refused' ? previous.senderBatchId : `${order.id}-${attempt}`,
      receiver,
      cents: order.payoutCents,
      status: 'sending',
      unansweredSends: 1,
      createdAt: now,
    },
  });
}

/** Picks the attempt to work on, and writes down that PayPal is about to be called. */
async function claimAttempt(
  services: Services,
  tx: Tx,
  { orderId, retryNow, recall }: PayoutRun,
): Promise<Attempt | null> {
  const order = await lockOrder(tx, orderId);
  const now = services.clock.now();
  const payout = unsettledPayout(order);
  if (!payout) {
    const owed = order.status === 'handed_off' || order.status === 'payout_failed';
    const due = retryNow || (order.payoutDueAt !== null && order.payoutDueAt <= now);
    return owed && due ? { order, payout: await newAttempt(tx, order, now) } : null;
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
  await tx.payout.update({ where: { id: payout.id }, data: { unansweredSends: { increment: 1 } } });
  return { order, payout };
}

/** Reads a batch. An unclaimed item that is no longer wanted is cancelled, which only a fresh read confirms. */
async function readBatch({ paypal }: Services, batchId: string, unwanted: boolean): Promise<PayoutResult> {
  let item = await paypal.getPayout(batchId);
  if (unwanted && item.kind === 'ok' && item.value.status === 'UNCLAIMED' && item.value.itemId) {
    await paypal.cancelPayoutItem(item.value.itemId);
    item = await paypal.getPayout(batchId);
  }
  if (item.kind !== 'ok') return { status: 'pending', batchId, detail: UNREADABLE };
  const { status, feeCents, issue } = item.value;
  const settled = unwanted && status === 'RETURNED' ? 'cancelled' : (STATUS_OF_ITEM[status] ?? 'review');
  return { status: settled, batchId, feeCents, detail: issue ?? status };
}

async function askPayPal(
  services: Services,
  { order, payout }: Attempt,
  recall: boolean,
): Promise<PayoutResult> {
  const unwanted = recall || payout.receiver !== order.seller.paypalEmail;
  if (payout.batchId) return readBatch(services, payout.batchId, unwanted);

  const { senderBatchId, orderId, receiver, cents } = payout;
  const sent = await services.paypal.createPayout({ senderBatchId, orderId, receiver, cents });
  if (sent.kind === 'ok') return readBatch(services, sent.value.batchId, unwanted);
  services.log.warn({ orderId, outcome: sent }, 'PayPal did not queue a payout');
  if (sent.kind === 'duplicate')
    return { status: 'review', detail: `batch ${senderBatchId} exists but cannot be found` };
  return sent.kind === 'refused'
    ? { status: 'refused', detail: sent.issue }
    : { status: 'sending', detail: sent.reason };
}

/** Weighs an answer against what other calls have stored since it was asked for. */
async function reconcile(tx: Tx, payout: Payout, answer: PayoutResult): Promise<PayoutResult> {
  const noNews = { ...answer, status: payout.status };
  if (answer.status === 'refused') {
    // A refusal proves that no money moved only if every other call was refused too.
    const { unansweredSends } = await tx.payout.update({
      where: { id: payout.id },
      data: { unansweredSends: { decrement: 1 } },
    });
    return unansweredSends === 0 ? answer : noNews;
  }
  const isStale =
    answer.status === 'sending' || (answer.status === 'pending' && payout.status === 'unclaimed');
  return isStale ? noNews : answer;
}

/**
 * Takes an order's payout one step further: starts an attempt that is due, or learns what became of the last.
 * It can be repeated and raced.
 */
export async function advancePayout(services: Services, run: PayoutRun): Promise<void> {
  await holdIfPaymentUndone(services, run.orderId);
  const attempt = await services.db.$transaction((tx) => claimAttempt(services, tx, run));
  if (!attempt) return;
  const answer = await askPayPal(services, attempt, run.recall ?? false);

  await services.db.$transaction(async (tx) => {
    const order = await lockOrder(tx, run.orderId);
    const payout = unsettledPayout(order);
    if (payout?.id !== attempt.payout.id) return;
    const result = await reconcile(tx, payout, answer);
    if (payout.status === 'review' && result.status === 'review') return;
    await recordResult(services, tx, { order, payout }, result);
  });
}

export async function advanceDuePayouts(services: Services): Promise<void> {
  const due = await services.db.order.findMany({
    where: {
      payoutDueAt: { lte: services.clock.now() },
      OR: [{ status: { not: 'disputed' } }, { payouts: { some: { status: { in: UNSETTLED_PAYOUT } } } }],
    },
    select: { id: true },
  });
  await workThrough(services, due, (_, orderId) => advancePayout(services, { orderId }));
}
