import { formatCents } from '@campus-market/core/money';
import { addMinutes, differenceInMinutes } from 'date-fns';
import { alertAdmins } from '../../notices/alert-admins';
import { emit } from '../../notices/emit';
import type { Tx } from '../../platform/database';
import { daysAfter } from '../../platform/dates';
import { nextCheck, SLOW_AFTER_DAYS, workThrough } from '../../platform/due-work';
import type { Refund } from '../../platform/generated/client';
import type { Outcome } from '../../platform/paypal/outcome';
import type { PayPalRefund } from '../../platform/paypal/payments';
import type { Services } from '../../platform/services';
import { ALREADY_RETURNED } from '../records/partly-returned';
import { askPayPal } from './ask-paypal';
import { refundFinished } from './events';
import { purchaseOf } from './purchase-of';
import { recheckRefund } from './recheck-refund';

const NO_FUNDS = 'REFUND_FAILED_INSUFFICIENT_FUNDS';
const TRY_LATER = ['PENDING_CAPTURE', NO_FUNDS];
/** PayPal allows a capture only so many refunds, and may count the refused ones. */
const BACK_OFF_MINUTES = { least: 20, most: 120 };
/** A completed refund is read once more, in case the news of its failure was lost. */
const RECHECK_DAYS = 3;

type Setback = Pick<Refund, 'status' | 'detail' | 'nextCheckAt'> & { paypalRefundId?: string };

/** Closes a refund and tells the buyer, once. */
export async function finishRefund(
  services: Services,
  tx: Tx,
  refund: Refund,
  changes: { status: 'refunded' | 'settled'; paypalRefundId?: string },
): Promise<void> {
  const now = services.clock.now();
  const { count } = await tx.refund.updateMany({
    where: { id: refund.id, finishedAt: null },
    data: {
      ...changes,
      finishedAt: now,
      nextCheckAt: changes.paypalRefundId ? daysAfter(now, RECHECK_DAYS) : null,
    },
  });
  if (count > 0)
    await emit(services, tx, refundFinished(refund, await purchaseOf(tx, refund), changes.status));
}

/** What to store about an answer that is not yet "refunded". */
function setback({ createdAt, detail }: Refund, outcome: Outcome<PayPalRefund>, now: Date): Setback {
  const askAgain = { status: 'pending', nextCheckAt: nextCheck(createdAt, now) } as const;
  const toAdmin = { status: 'review', nextCheckAt: null } as const;
  if (outcome.kind === 'unknown') return { ...askAgain, detail: outcome.reason };
  if (outcome.kind === 'ok') {
    const { id, status } = outcome.value;
    return { ...(status === 'PENDING' ? askAgain : toAdmin), paypalRefundId: id, detail: status };
  }
  if (!TRY_LATER.includes(outcome.issue))
    return { ...toAdmin, detail: detail === ALREADY_RETURNED ? detail : outcome.issue };

  const { least, most } = BACK_OFF_MINUTES;
  const minutes = Math.min(most, Math.max(least, differenceInMinutes(now, createdAt)));
  return { status: 'pending', nextCheckAt: addMinutes(now, minutes), detail: outcome.issue };
}

async function recordSetback(
  services: Services,
  tx: Tx,
  refund: Refund,
  outcome: Outcome<PayPalRefund>,
): Promise<void> {
  const { id, alertedAt, attempt } = refund;
  const now = services.clock.now();
  const changes = setback(refund, outcome, now);
  const needsHelp = changes.detail === NO_FUNDS || now > daysAfter(refund.createdAt, SLOW_AFTER_DAYS);
  const alerts = changes.status === 'review' || (!alertedAt && needsHelp);
  const { count } = await tx.refund.updateMany({
    where: { id, status: 'pending', alertedAt, attempt },
    data: { ...changes, alertedAt: alerts ? now : undefined },
  });
  if (count > 0 && alerts) {
    const text = `Refund ${id} of ${formatCents(refund.cents)} on capture ${refund.captureId} has not gone through: ${changes.detail}.`;
    await alertAdmins(services, tx, 'A refund is stuck', text, '/refunds');
  }
}

export async function advanceRefund(services: Services, id: string): Promise<void> {
  const refund = await services.db.refund.findUnique({ where: { id, status: 'pending' } });
  if (!refund) return;
  const outcome = await askPayPal(services, refund);

  const completed = outcome.kind === 'ok' && outcome.value.status === 'COMPLETED' ? outcome.value : undefined;
  const isBack = completed || (outcome.kind === 'refused' && outcome.issue === 'CAPTURE_FULLY_REFUNDED');
  await services.db.$transaction((tx) =>
    isBack
      ? finishRefund(services, tx, refund, { status: 'refunded', paypalRefundId: completed?.id })
      : recordSetback(services, tx, refund, outcome),
  );
}

export async function advanceDueRefunds(services: Services): Promise<void> {
  const due = await services.db.refund.findMany({
    where: { nextCheckAt: { lte: services.clock.now() } },
    select: { id: true, status: true },
  });
  await workThrough(
    services,
    due.filter(({ status }) => status === 'pending'),
    advanceRefund,
  );
  await workThrough(
    services,
    due.filter(({ status }) => status === 'refunded'),
    recheckRefund,
  );
}
