import { max, min, subSeconds } from 'date-fns';
import { alertAdmins } from '../../notices/alert-admins';
import type { Tx } from '../../platform/database';
import { daysAfter } from '../../platform/dates';
import type { DiscrepancyKind } from '../../platform/generated/client';
import { demand, Unanswered } from '../../platform/paypal/outcome';
import type { Transaction } from '../../platform/paypal/reporting';
import type { Services } from '../../platform/services';
import { pollCases } from '../../trade/chargebacks/cases';
import { dropDiscrepancies, type Finding, recordFindings } from '../../trade/chargebacks/discrepancies';
import { recheckPayouts } from '../../trade/payouts/due-payouts';
import { payoutJob } from '../../trade/payouts/payout-job';
import { closeGapEndedBy, noteGap, noteReconciliation, reconciliationState } from '../../trade/records/gap';
import { refundJob } from '../../trade/refunds/start-refund';
import { compareCaptures } from './compare-captures';
import { comparePayouts } from './compare-payouts';
import { compareRefunds } from './compare-refunds';
import type { Comparison, Statement } from './statement';

/** A line keeps its date when its state changes, and an unclaimed payout takes 30 days to come back. */
const OVERLAP_DAYS = 32;
/** PayPal's statement goes back three years. */
const DAYS_KEPT = 3 * 365 - 1;

/** PayPal's clock is not ours, and a payout is dated once processed, so a lagging statement's end proves little. */
const RAGGED_END_MS = 5 * 60_000;

const COMPARISONS: [DiscrepancyKind[], (services: Services, statement: Statement) => Promise<Comparison>][] =
  [
    [['capture'], compareCaptures],
    [['taken_back', 'refund'], compareRefunds],
    [['paid_unrecorded', 'payout'], comparePayouts],
  ];

export type Reconciled = { through: Date; transactions: number; disputes: number } | { problem: string };

const keyOf = ({ kind, reference }: Pick<Finding, 'kind' | 'reference'>): string => `${kind} ${reference}`;

async function readStatement({ db, paypal, clock }: Services, since: Date | null): Promise<Statement> {
  const now = clock.now();
  const { _min: first } = await db.checkout.aggregate({ _min: { createdAt: true } });
  const beginning = daysAfter(min([first.createdAt ?? now, since ?? now]), -1);
  const from = max([
    beginning,
    daysAfter(now, -DAYS_KEPT),
    since ? daysAfter(since, -OVERLAP_DAYS) : beginning,
  ]);

  const lines = new Map<string, Transaction>();
  const reach = await paypal.readTransactions({ from, to: now }, (page) => {
    for (const line of page) lines.set(`${line.kind} ${line.id}`, line);
  });
  const end = demand(reach, 'its statement').getTime();
  const through = new Date(end - Math.min(RAGGED_END_MS, now.getTime() - end));
  return { from, through, lines: [...lines.values()] };
}

async function compare(services: Services, statement: Statement): Promise<void> {
  const { db, queue } = services;
  const earlier = await db.discrepancy.findMany({ where: { closedAt: null } });
  const all: Finding[][] = [];
  for (const [kinds, comparison] of COMPARISONS) {
    const { findings, compared } = await comparison(services, statement);
    const [seen, standing] = [new Set(compared), new Set(findings.map(keyOf))];
    const settled = earlier.filter(
      (old) => kinds.includes(old.kind) && seen.has(old.reference) && !standing.has(keyOf(old)),
    );
    await dropDiscrepancies(db, { id: { in: settled.map(({ id }) => id) } });
    all.push(findings);
  }
  await recordFindings(services, all.flat());
  for (const { kind, orderId } of all.flat()) {
    if (kind !== 'paid_unrecorded' || !orderId) continue;
    // Another run may have had this payout entered since the books were read.
    const entered = await db.payout.count({ where: { orderId, status: 'succeeded' } });
    if (entered) await dropDiscrepancies(db, { kind, orderId });
    else await queue.send(null, payoutJob, { orderId, retryNow: true });
  }
}

/** Ends a gap that the books have been checked past, and lets the money that waited for it move. */
export async function resumeAfterGap(services: Services, tx: Tx, checkedThrough: Date): Promise<void> {
  if (!(await closeGapEndedBy(tx, checkedThrough))) return;
  await recheckPayouts(services, tx);
  for (const { id } of await tx.refund.findMany({ where: { status: 'pending' }, select: { id: true } })) {
    await services.queue.send(tx, refundJob, { refundId: id });
  }
}

/**
 * Compares the books with PayPal's records in both directions, holds what disagrees and tells the admin.
 * It goes back a month before the last run, or with `everything` to the first payment.
 */
export async function reconcile(services: Services, { everything = false } = {}): Promise<Reconciled> {
  const { db, clock } = services;
  await noteGap(services);
  const last = await reconciliationState(db);
  const triedAt = clock.now();
  try {
    // Cases come second, so that each reversal in the statement finds its case.
    const statement = await readStatement(services, everything ? null : last.comparedThrough);
    const disputes = await pollCases(services);
    await compare(services, statement);
    await db.$transaction(async (tx) => {
      await noteReconciliation(tx, { triedAt, problem: null, comparedThrough: statement.through });
      await resumeAfterGap(services, tx, statement.through);
    });
    return { through: statement.through, transactions: statement.lines.length, disputes };
  } catch (error) {
    if (!(error instanceof Unanswered)) throw error;
    const problem = error.message;
    const waiting = last.gapEndsAt
      ? ' Until then, orders from before the database last started move no money.'
      : '';
    await db.$transaction(async (tx) => {
      await noteReconciliation(tx, { triedAt, problem });
      const text = `${problem}. It is tried again until it works.${waiting}`;
      if (!last.problem)
        await alertAdmins(
          services,
          tx,
          'The books could not be compared with PayPal',
          text,
          '/reconciliation',
        );
    });
    return { problem };
  }
}

export async function reconcileDaily(services: Services): Promise<void> {
  const { triedAt, problem } = await reconciliationState(services.db);
  if (problem || (triedAt && daysAfter(triedAt, 1) <= services.clock.now())) await reconcile(services);
}

/** The statement trails by up to three hours, so one small read first asks whether it has passed the gap. */
export async function closeGap(services: Services): Promise<void> {
  await noteGap(services);
  const { gapEndsAt } = await reconciliationState(services.db);
  if (!gapEndsAt) return;
  const reach = await services.paypal.readTransactions(
    { from: subSeconds(gapEndsAt, 1), to: gapEndsAt },
    () => null,
  );
  const isBehind =
    reach.kind === 'ok' ? reach.value < gapEndsAt : reach.kind === 'refused' && reach.status === 404;
  if (!isBehind) await reconcile(services);
}
