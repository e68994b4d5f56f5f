import { formatCents } from '@campus-market/core/money';
import { findOrDemand } from '../../platform/paypal/outcome';
import type { Services } from '../../platform/services';
import { sql } from '../../platform/sql';
import type { Finding } from '../../trade/chargebacks/discrepancies';
import { type Comparison, linesOf, type Statement } from './statement';

interface Booked {
  checkoutId: string;
  captureId: string | null;
  /** Null while its result is still being asked for. */
  cents: number | null;
}

function finding(captureId: string, cents: number, text: string): Finding {
  return { kind: 'capture', reference: captureId, captureId, cents, text };
}

export async function compareCaptures({ rows, paypal }: Services, statement: Statement): Promise<Comparison> {
  const theirs = new Map(linesOf(statement, 'capture', 'done', 'undone').map((line) => [line.id, line]));
  const booked = await rows<Booked>(sql`
    SELECT id AS "checkoutId", capture_id AS "captureId", captured_cents AS cents FROM checkouts
    WHERE status = 'capturing' OR (captured_cents IS NOT NULL
      AND (capture_id = ANY (${[...theirs.keys()]}) OR capturing_at BETWEEN ${statement.from} AND ${statement.through}))`);
  const underWay = new Set(booked.filter(({ cents }) => cents === null).map(({ checkoutId }) => checkoutId));
  const ours = new Map(
    booked.flatMap(({ captureId, cents }) => (captureId && cents ? [[captureId, cents]] : [])),
  );
  const findings: Finding[] = [];

  for (const { id, cents, customId } of theirs.values()) {
    if (ours.has(id) || underWay.has(customId ?? '')) continue;
    const text = `PayPal took ${formatCents(cents)} in capture ${id}, and the books have no such payment.`;
    findings.push(finding(id, cents, text));
  }
  for (const [id, cents] of ours) {
    let taken = theirs.get(id)?.cents;
    if (taken === undefined) {
      const capture = findOrDemand(await paypal.getCapture(id), `capture ${id}`);
      taken = capture && capture.status !== 'DECLINED' && capture.status !== 'FAILED' ? capture.cents : 0;
    }
    const text = `The books have ${formatCents(cents)} from capture ${id}, and PayPal has ${formatCents(taken)}.`;
    if (taken !== cents) findings.push(finding(id, cents, text));
  }
  return { findings, compared: [...new Set([...theirs.keys(), ...ours.keys()])] };
}
