import { formatCents } from '@campus-market/core/money';
import type { Refund } from '../../platform/generated/client';
import { findOrDemand } from '../../platform/paypal/outcome';
import type { Transaction } from '../../platform/paypal/reporting';
import type { Services } from '../../platform/services';
import { sql } from '../../platform/sql';
import type { Finding } from '../../trade/chargebacks/discrepancies';
import { isSameRefund, outsideRefunds, reversalOf } from '../../trade/chargebacks/taken-back';
import { hasFailed } from '../../trade/refunds/ask-paypal';
import { recheckRefund } from '../../trade/refunds/recheck-refund';
import { type Comparison, groupBy, linesOf, type Statement } from './statement';

/** What PayPal has really given back for a refund that the books call done. Null once it is owed again. */
async function centsReturned(
  services: Services,
  refund: Refund,
  lines: Transaction[],
): Promise<number | null> {
  const { paypal } = services;
  const { paypalRefundId, captureId, cents } = refund;
  const line = lines.find((each) => each.state === 'done' && isSameRefund(each, refund));
  if (line) return line.cents;
  if (paypalRefundId) {
    const theirs = findOrDemand(await paypal.getRefund(paypalRefundId), `refund ${paypalRefundId}`);
    if (theirs && hasFailed(theirs)) return recheckRefund(services, refund.id).then(() => null);
    return theirs?.status === 'COMPLETED' ? (theirs.cents ?? cents) : 0;
  }
  const capture = findOrDemand(await paypal.getCapture(captureId), `capture ${captureId}`);
  return capture?.status === 'REFUNDED' ? cents : 0;
}

async function unbookedRefunds(
  { db, rows }: Services,
  theirs: Map<string, Transaction[]>,
): Promise<Finding[]> {
  const captureIds = [...theirs.keys()];
  const payments = await rows<{ captureId: string; cents: number }>(sql`
    SELECT capture_id AS "captureId", captured_cents AS cents FROM checkouts WHERE capture_id = ANY (${captureIds})`);
  const captured = new Map(payments.map(({ captureId, cents }) => [captureId, cents]));
  const refunds = await db.refund.findMany({ where: { captureId: { in: captureIds } } });
  const ours = groupBy(refunds, ({ captureId }) => captureId);
  return [...theirs].flatMap(([captureId, lines]) =>
    outsideRefunds(
      { captureId, capturedCents: captured.get(captureId) ?? Infinity },
      lines,
      ours.get(captureId) ?? [],
    ),
  );
}

export async function compareRefunds(services: Services, statement: Statement): Promise<Comparison> {
  const { db } = services;
  const lines = linesOf(statement, 'refund', 'done', 'pending');
  const theirs = groupBy(lines, ({ referenceId }) => referenceId ?? 'unknown');
  const findings = await unbookedRefunds(services, theirs);

  const ours = await db.refund.findMany({
    where: { status: 'refunded', finishedAt: { gte: statement.from, lte: statement.through } },
  });
  for (const refund of ours) {
    const { id, captureId, cents } = refund;
    const returned = await centsReturned(services, refund, theirs.get(captureId) ?? []);
    if (returned === null || returned === cents) continue;
    const text = `The books refunded ${formatCents(cents)} of capture ${captureId}, and PayPal gave back ${formatCents(returned)}.`;
    findings.push({ kind: 'refund', reference: id, captureId, cents, text });
  }
  for (const { id, referenceId, cents } of linesOf(statement, 'reversal', 'done')) {
    // A bank can take the money as a case opens, and a case that was won has brought it back.
    const captureId = referenceId ?? id;
    const hasCase = await db.chargeback.count({ where: { captureIds: { has: captureId } } });
    if (!hasCase) findings.push(...(await reversalOf(db, captureId, cents)));
  }
  return { findings, compared: [...lines, ...ours].map(({ id }) => id) };
}
