import type { Tx } from '../../platform/database';
import type { Payout, PayoutStatus } from '../../platform/generated/client';
import type { PayoutState } from '../../platform/paypal/payouts';
import type { Services } from '../../platform/services';
import { lockOrder } from '../orders/order-record';
import { claimAttempt } from './claim-attempt';
import { clearanceFor } from './clearance';
import type { PayoutRun } from './payout-job';
import { type Attempt, type PayoutResult, recordResult, UNREADABLE, unsettledPayout } from './payout-results';

const STATUS_OF_ITEM: Partial<Record<PayoutState['status'], PayoutStatus>> = {
  SUCCESS: 'succeeded',
  PENDING: 'pending',
  ONHOLD: 'pending',
  UNCLAIMED: 'unclaimed',
  FAILED: 'failed',
  RETURNED: 'failed',
};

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
async function weigh(tx: Tx, payout: Payout, answer: PayoutResult): Promise<PayoutResult> {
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
 * It can be repeated and raced. Gives PayPal's answer, if it was asked.
 */
export async function advancePayout(services: Services, run: PayoutRun): Promise<PayoutResult | null> {
  const clearance = await clearanceFor(services, run);
  const attempt = await services.db.$transaction((tx) => claimAttempt(services, tx, run, clearance));
  if (!attempt) return null;
  const answer = await askPayPal(services, attempt, run.recall ?? false);

  await services.db.$transaction(async (tx) => {
    const order = await lockOrder(tx, run.orderId);
    const payout = unsettledPayout(order);
    if (payout?.id !== attempt.payout.id) return;
    const result = await weigh(tx, payout, answer);
    if (payout.status === 'review' && result.status === 'review') return;
    await recordResult(services, tx, { order, payout }, result);
  });
  return answer;
}
