import { formatCents } from '@campus-market/core/money';
import type { Tx } from '../../platform/database';
import type { Refund } from '../../platform/generated/client';
import { verdictOf } from '../records/verdict';
import { describeCase } from './cases';
import type { Finding } from './discrepancies';

export interface TheirRefund {
  id: string;
  cents: number;
  invoiceId: string | null;
}

/** A reason to think that the platform no longer has a payment. */
export interface Claim {
  key: string;
  text: string;
}

export const totalOf = (rows: { cents: number }[]): number => rows.reduce((sum, { cents }) => sum + cents, 0);

export function isSameRefund(theirs: TheirRefund, ours: Refund): boolean {
  return (
    theirs.id === ours.paypalRefundId || (theirs.invoiceId !== null && theirs.invoiceId === ours.invoiceId)
  );
}

/** PayPal's refunds of one capture that our own do not account for. */
export function outsideRefunds(
  { captureId, capturedCents }: { captureId: string; capturedCents: number },
  theirs: TheirRefund[],
  ours: Refund[],
): Finding[] {
  const foreign = theirs.filter((refund) => !ours.some((own) => isSameRefund(refund, own)));
  const paidOtherwise = ours.filter(
    (own) => own.status === 'settled' || (own.finishedAt && !own.paypalRefundId),
  );
  if (totalOf(ours) >= capturedCents || totalOf(foreign) <= totalOf(paidOtherwise)) return [];
  return foreign.map(({ id, cents }) => ({
    kind: 'taken_back',
    reference: id,
    captureId,
    cents,
    text: `PayPal refunded ${formatCents(cents)} of capture ${captureId} (refund ${id}), and the books have no such refund.`,
  }));
}

/** Money that left a capture by no refund. A case that is open or lost already tells that story. */
export async function reversalOf(db: Tx, captureId: string, cents: number): Promise<Finding[]> {
  const cases = await db.chargeback.findMany({ where: { captureIds: { has: captureId } } });
  if (cases.some((each) => verdictOf(each) !== 'won')) return [];
  const text = `PayPal took back money from capture ${captureId}, up to ${formatCents(cents)}.`;
  return [{ kind: 'taken_back', reference: captureId, captureId, cents, text }];
}

/** What is known to have taken this payment back, or may yet. */
export async function claimsOn(db: Tx, captureId: string): Promise<Claim[]> {
  const cases = await db.chargeback.findMany({ where: { captureIds: { has: captureId } } });
  const outside = await db.discrepancy.findMany({ where: { captureId, kind: 'taken_back' } });
  return [
    ...cases
      .filter((each) => verdictOf(each) !== 'won')
      .map((each) => ({ key: each.caseId, text: describeCase(each) })),
    ...outside.map(({ reference, text }) => ({ key: reference, text })),
  ];
}
