import { formatCents } from '@campus-market/core/money';
import { addHours } from 'date-fns';
import { alertAdmins } from '../../notices/alert-admins';
import { emit } from '../../notices/emit';
import type { Tx } from '../../platform/database';
import { daysAfter } from '../../platform/dates';
import { nextCheck, SLOW_AFTER_DAYS } from '../../platform/due-work';
import type { Payout, PayoutStatus } from '../../platform/generated/client';
import { nestedRows, updating } from '../../platform/json-rows';
import type { Services } from '../../platform/services';
import { sql } from '../../platform/sql';
import { awardTradePoints } from '../../rewards/ledger';
import { amendOrder } from '../orders/amend-order';
import { type OrderRecord, UNSETTLED_PAYOUT } from '../orders/order-record';
import { takeStep } from '../orders/take-step';
import { type HandOffItem, paidOut, payoutFailed, payoutUnclaimed } from './events';
import { payoutJob } from './payout-job';
import { makeWait } from './payout-waits';

const RETRIES = 24;

export const UNREADABLE = 'PayPal does not show this batch';

export interface PayoutResult {
  status: PayoutStatus;
  batchId?: string;
  feeCents?: number | null;
  detail?: string | null;
}

/** An order under its lock, with the attempt as it was before the result was stored. */
export interface Attempt {
  order: OrderRecord;
  payout: Payout;
}

export function unsettledPayout({ payouts: [latest] }: OrderRecord): Payout | undefined {
  return latest && UNSETTLED_PAYOUT.includes(latest.status) ? latest : undefined;
}

/** Whether PayPal's reason lies with the platform's own account, so that no seller can mend it. */
export function isPlatformFault(issue: string | null | undefined): boolean {
  return /^(INSUFFICIENT_FUNDS|BATCH_DENIED|AUTHORIZATION_ERROR|NOT_AUTHORIZED|SENDER_\w+)$/.test(
    issue ?? '',
  );
}

export async function flagStuck(services: Services, tx: Tx, order: OrderRecord, why: string): Promise<void> {
  if (order.payoutStuckAt) return;
  await amendOrder(tx, order.id, { payoutStuckAt: services.clock.now() });
  const text = `The payout of ${formatCents(order.payoutCents)} for order ${order.id} (${order.title}) ${why}.`;
  await alertAdmins(services, tx, 'A payout is stuck', text, `/orders/${order.id}`);
}

async function complete(
  services: Services,
  tx: Tx,
  { order, payout }: Attempt,
  result: PayoutResult,
): Promise<void> {
  await takeStep(services, tx, order, {
    step: 'payout_succeeded',
    actor: 'system',
    changes: {
      completedAt: services.clock.now(),
      payoutRef: result.batchId ?? payout.batchId ?? payout.senderBatchId,
      payoutDueAt: null,
      payoutStuckAt: null,
      payoutWait: null,
    },
  });
  await awardTradePoints(services, tx, order);
  // Read under the lock that the points took on the seller, so that payouts side by side add up.
  const handOff = await nestedRows<HandOffItem>(
    tx,
    sql`SELECT title, payout_cents, completed_at FROM orders
        WHERE chat_id = ${order.chatId}::uuid AND cancelled_at IS NULL ORDER BY id`,
  );
  await emit(services, tx, paidOut(order, payout, handOff));
}

async function fail(
  services: Services,
  tx: Tx,
  { order, payout }: Attempt,
  { detail }: PayoutResult,
): Promise<void> {
  const payoutFailures = order.payoutFailures + 1;
  // Sent to the same address again, it would only lie unclaimed for another 30 days.
  const cameBack = payout.status === 'unclaimed';
  const givesUp = cameBack || payoutFailures > RETRIES;
  await takeStep(services, tx, order, {
    step: 'payout_failed',
    actor: 'system',
    changes: {
      payoutFailures,
      payoutDueAt: givesUp ? null : addHours(services.clock.now(), 1),
      payoutStuckAt: givesUp ? undefined : null,
      payoutWait: null,
    },
  });
  await emit(services, tx, payoutFailed(order, payout, cameBack));
  const why = cameBack
    ? 'came back unclaimed'
    : `failed on all ${RETRIES} retries: ${detail ?? 'no reason given'}`;
  if (givesUp) await flagStuck(services, tx, order, why);
}

/** Uses up none of the order's retries: it is sent again as soon as the account allows. */
async function waitForPlatform(
  services: Services,
  tx: Tx,
  { order }: Attempt,
  { status, detail }: PayoutResult,
): Promise<void> {
  const now = services.clock.now();
  if (order.status === 'handed_off')
    await takeStep(services, tx, order, { step: 'payout_failed', actor: 'system' });
  await makeWait(services, tx, order, {
    reason: 'platform',
    // A refusal costs nothing to repeat, but each denied batch stays on PayPal's records.
    dueAt: status === 'refused' ? now : addHours(now, 1),
    cause: `PayPal answered ${detail}. Add funds to the platform's USD balance, or mend its account, and all payouts resume by themselves`,
  });
}

async function wait(
  services: Services,
  tx: Tx,
  { order, payout }: Attempt,
  { status }: PayoutResult,
): Promise<void> {
  const now = services.clock.now();
  await amendOrder(tx, order.id, {
    payoutDueAt: nextCheck(payout.createdAt, now),
    payoutWait: status === 'unclaimed' ? null : undefined,
  });
  if (status === 'unclaimed') await emit(services, tx, payoutUnclaimed(order, payout));
  const waitsForSeller = status === 'unclaimed' && payout.receiver === order.seller.paypalEmail;
  if (!waitsForSeller && now > daysAfter(payout.createdAt, SLOW_AFTER_DAYS)) {
    await flagStuck(services, tx, order, 'has had no result from PayPal for over a day');
  }
}

/** Stores what became of an unsettled attempt, and moves its order along. */
export async function recordResult(
  services: Services,
  tx: Tx,
  attempt: Attempt,
  result: PayoutResult,
): Promise<void> {
  const { order, payout } = attempt;
  await services.rows(updating<Payout>('payouts', payout.id, result), tx);
  switch (result.status) {
    case 'succeeded':
      return complete(services, tx, attempt, result);
    case 'failed':
    case 'refused':
      return (isPlatformFault(result.detail) ? waitForPlatform : fail)(services, tx, attempt, result);
    case 'cancelled':
      await amendOrder(tx, order.id, { payoutDueAt: services.clock.now() });
      await services.queue.send(tx, payoutJob, { orderId: order.id });
      return;
    case 'review':
      await amendOrder(tx, order.id, { payoutDueAt: null });
      return flagStuck(
        services,
        tx,
        { ...order, payoutStuckAt: null },
        `needs a look in PayPal: ${result.detail}`,
      );
    default:
      return wait(services, tx, attempt, result);
  }
}
