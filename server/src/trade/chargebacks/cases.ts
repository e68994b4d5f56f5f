import { formatCents } from '@campus-market/core/money';
import { alertAdmins } from '../../notices/alert-admins';
import { lockNames, type Tx } from '../../platform/database';
import { daysAfter } from '../../platform/dates';
import type { Chargeback } from '../../platform/generated/client';
import type { PayPalDispute } from '../../platform/paypal/disputes';
import { demand } from '../../platform/paypal/outcome';
import type { Services } from '../../platform/services';
import { type Verdict, verdictOf } from '../records/verdict';
import { holdForPayment } from './hold-orders';

/** PayPal lists 180 days, and refuses a request for a moment more. */
const DAYS_LISTED = 179;
const REMIND_DAYS_BEFORE = 2;

const inWords = (code: string | null): string => (code ?? 'unknown').toLowerCase().replaceAll('_', ' ');

export function describeCase(chargeback: Chargeback): string {
  const { caseId, cents, reason, outcome, refundedCents, replyDueAt } = chargeback;
  const states: Record<Verdict, string> = {
    open: replyDueAt
      ? `is open. Answer it at PayPal by ${replyDueAt.toUTCString()}, or it closes for the buyer`
      : 'is open, and needs no answer now',
    won: `has closed (${inWords(outcome)}), and the platform keeps the payment`,
    lost: `has closed (${inWords(outcome)}), and ${formatCents(refundedCents ?? cents)} went back to the buyer`,
  };
  return `PayPal's case ${caseId} over ${formatCents(cents)} (${inWords(reason)}) ${states[verdictOf(chargeback)]}.`;
}

const SUBJECTS: Record<Verdict, string> = {
  open: 'A payment is disputed at PayPal',
  won: 'PayPal closed a dispute for the platform',
  lost: 'PayPal decided a dispute for the buyer',
};

async function storeCase(
  services: Services,
  tx: Tx,
  { id: caseId, ...dispute }: PayPalDispute,
): Promise<void> {
  await lockNames(tx, `case ${caseId}`);
  const known = await tx.chargeback.findUnique({ where: { caseId } });
  if (known && known.updatedAt > dispute.updatedAt) return;

  const verdict = verdictOf(dispute);
  const replyDueAt = verdict === 'open' ? dispute.replyDueAt : null;
  const hasNewDeadline = replyDueAt !== null && replyDueAt.getTime() !== known?.replyDueAt?.getTime();
  const checkout = { captureId: { in: dispute.captureIds } };
  const payment = await tx.checkout.findFirst({ where: checkout, select: { buyerId: true } });
  const fields = {
    ...dispute,
    buyerId: payment?.buyerId,
    replyDueAt,
    remindAt: hasNewDeadline ? daysAfter(replyDueAt, -REMIND_DAYS_BEFORE) : replyDueAt && undefined,
    closedAt: verdict === 'open' ? null : dispute.updatedAt,
  };
  const stored = await tx.chargeback.upsert({
    where: { caseId },
    create: { caseId, ...fields },
    update: fields,
  });

  const before = known && verdictOf(known);
  const text = describeCase(stored);
  if (verdict !== before || hasNewDeadline)
    await alertAdmins(services, tx, SUBJECTS[verdict], text, '/chargebacks');
  if (verdict !== 'won' && (before === null || before === 'won')) {
    // An order that an admin has decided since this news is not reopened by it.
    const decided = { reason: 'chargeback', closedAt: { gt: dispute.updatedAt } } as const;
    await holdForPayment(services, tx, { checkout, disputes: { none: decided } }, text);
  }
}

/** Copies a case from PayPal. A new one holds every order of its payment, and the admin is mailed each turn. */
export async function syncCase(services: Services, caseId: string): Promise<void> {
  const dispute = demand(await services.paypal.getDispute(caseId), `case ${caseId}`);
  await services.db.$transaction((tx) => storeCase(services, tx, dispute));
}

/** Finds the cases and outcomes whose webhooks never came. Gives how many cases PayPal lists. */
export async function pollCases(services: Services): Promise<number> {
  const { db, paypal, clock } = services;
  const updatedAfter = daysAfter(clock.now(), -DAYS_LISTED);
  const listed = demand(await paypal.listDisputes({ updatedAfter }), 'its disputes');
  const stored = await db.chargeback.findMany({
    where: { OR: [{ closedAt: null }, { updatedAt: { gte: updatedAfter } }] },
  });

  const changedAt = new Map(listed.map(({ id, updatedAt }) => [id, updatedAt.getTime()]));
  const stale = new Set(changedAt.keys());
  for (const { caseId, updatedAt, closedAt } of stored) {
    if (changedAt.get(caseId) === updatedAt.getTime()) stale.delete(caseId);
    else if (!closedAt) stale.add(caseId);
  }
  for (const caseId of stale) await syncCase(services, caseId);
  return listed.length;
}

export function remindOfDeadlines(services: Services): Promise<void> {
  return services.db.$transaction(async (tx) => {
    const due = await tx.chargeback.updateManyAndReturn({
      where: { remindAt: { lte: services.clock.now() } },
      data: { remindAt: null },
    });
    for (const each of due)
      await alertAdmins(
        services,
        tx,
        'A PayPal case needs your answer soon',
        describeCase(each),
        '/chargebacks',
      );
  });
}
