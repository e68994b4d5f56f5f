import { id as uuid } from '@campus-market/core/common';
import { formatCents } from '@campus-market/core/money';
import type { PayoutStatus } from '../../platform/generated/client';
import { findOrDemand } from '../../platform/paypal/outcome';
import type { Transaction } from '../../platform/paypal/reporting';
import type { Services } from '../../platform/services';
import { sql } from '../../platform/sql';
import type { Finding } from '../../trade/chargebacks/discrepancies';
import { totalOf } from '../../trade/chargebacks/taken-back';
import { UNSETTLED_PAYOUT } from '../../trade/orders/order-record';
import { recheckPaidPayout } from '../../trade/payouts/recheck-paid';
import { type Comparison, groupBy, type Statement } from './statement';

interface Booked {
  orderId: string;
  cents: number;
  createdAt: Date;
  /** Latest first. */
  attempts: { status: PayoutStatus; batchId: string | null }[];
}

const isOrderId = (text: string): boolean => uuid.safeParse(text).success;

/** Whether an attempt that the books still wait on is the payout in the statement, and not one that failed before it. */
async function isUnderWay({ paypal }: Services, { attempts: [latest] }: Booked): Promise<boolean> {
  if (!latest || !UNSETTLED_PAYOUT.includes(latest.status)) return false;
  if (!latest.batchId) return true;
  const item = findOrDemand(await paypal.getPayout(latest.batchId), `payout batch ${latest.batchId}`);
  return item?.status !== 'FAILED' && item?.status !== 'RETURNED';
}

/** Weighs what PayPal has sent for one order against the order's own attempts. */
async function compareSent(
  services: Services,
  reference: string,
  lines: Transaction[],
  order: Booked | undefined,
): Promise<Finding[]> {
  const sent = lines.filter(({ state }) => state === 'done' || state === 'pending');
  const cents = totalOf(sent);
  const finding = (kind: Finding['kind'], problem: string): Finding[] => [
    {
      kind,
      reference,
      orderId: isOrderId(reference) ? reference : undefined,
      cents,
      text: `PayPal paid out ${formatCents(cents)} (${sent.map(({ id }) => id).join(', ')}) for order ${reference}, ${problem}.`,
    },
  ];
  if (sent.length === 0) return [];
  if (!order) return finding('payout', 'which the books do not have');
  if (sent.length > 1 || cents !== order.cents)
    return finding('payout', `which owes ${formatCents(order.cents)}`);
  if (order.attempts[0]?.status === 'succeeded') return [];
  if (sent[0]?.state === 'pending') {
    // The statement lags, so this may be an attempt of ours that has since failed.
    const known = order.attempts.filter(({ status }) => status !== 'refused').length;
    return lines.length > known ? finding('payout', 'and the books do not know that it is on its way') : [];
  }
  return (await isUnderWay(services, order))
    ? []
    : finding('paid_unrecorded', 'and the books had it as unpaid');
}

export async function comparePayouts(services: Services, statement: Statement): Promise<Comparison> {
  const payouts = statement.lines.filter(({ kind }) => kind === 'payout');
  const theirs = groupBy(payouts, ({ id, customId }) => customId ?? id);
  const booked = await services.rows<Booked>(sql`
    SELECT o.id AS "orderId", o.payout_cents AS cents, o.created_at AS "createdAt",
      (SELECT coalesce(json_agg(json_build_object('status', status, 'batchId', batch_id) ORDER BY attempt DESC), '[]')
       FROM payouts WHERE order_id = o.id) AS attempts
    FROM orders o WHERE o.id IN (
      SELECT unnest(${[...theirs.keys()].filter(isOrderId)}::uuid[])
      UNION SELECT order_id FROM payouts
            WHERE status = 'succeeded' AND created_at BETWEEN ${statement.from} AND ${statement.through})`);
  const ours = new Map(booked.map((order) => [order.orderId, order]));
  const findings: Finding[] = [];

  for (const [reference, lines] of theirs) {
    findings.push(...(await compareSent(services, reference, lines, ours.get(reference))));
  }
  for (const { orderId, cents, createdAt, attempts } of booked) {
    const [latest] = attempts;
    const isConfirmed = theirs.get(orderId)?.some(({ state }) => state === 'done');
    // With no batch to read, only a statement of the order's whole life can show that nothing was paid.
    if (latest?.status !== 'succeeded' || isConfirmed || (!latest.batchId && createdAt < statement.from))
      continue;
    findings.push(...(await recheckPaidPayout(services, { orderId, cents, batchId: latest.batchId })));
  }
  return { findings, compared: [...new Set([...theirs.keys(), ...ours.keys()])] };
}
