import { formatCents } from '@campus-market/core/money';
import { alertAdmins } from '../../notices/alert-admins';
import { emit } from '../../notices/emit';
import type { Tx } from '../../platform/database';
import { daysAfter } from '../../platform/dates';
import { nextCheck, SLOW_AFTER_DAYS, workThrough } from '../../platform/due-work';
import type { Prisma, Refund } from '../../platform/generated/client';
import type { Outcome } from '../../platform/paypal/outcome';
import type { PayPalRefund } from '../../platform/paypal/payments';
import type { Services } from '../../platform/services';
import { refundFinished } from './events';

const TRY_LATER = ['PENDING_CAPTURE', 'REFUND_FAILED_INSUFFICIENT_FUNDS'];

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
    data: { ...changes, finishedAt: now, nextCheckAt: null },
  });
  if (count === 0) return;

  const checkout = await tx.checkout.findUniqueOrThrow({ where: { id: refund.checkoutId } });
  await emit(services, tx, refundFinished(refund, checkout, changes.status));
}

/** What to store about an answer that is not yet "refunded". */
function setback(refund: Refund, outcome: Outcome<PayPalRefund>): Prisma.RefundUpdateManyMutationInput {
  if (outcome.kind === 'unknown') return { detail: outcome.reason };
  if (outcome.kind === 'ok') {
    const { id, status } = outcome.value;
    return { paypalRefundId: id, detail: status, status: status === 'PENDING' ? 'pending' : 'review' };
  }
  const status = TRY_LATER.includes(outcome.issue) ? 'pending' : 'review';
  return { status, detail: outcome.issue, refusals: refund.refusals + 1 };
}

/** Sends a refund, or reads it again. It always asks for all that is left, so no repeat can pay twice. */
export async function advanceRefund(services: Services, id: string): Promise<void> {
  const { db, paypal, clock } = services;
  const refund = await db.refund.findUnique({ where: { id, status: 'pending' } });
  if (!refund) return;
  const outcome = refund.paypalRefundId
    ? await paypal.getRefund(refund.paypalRefundId)
    : await paypal.refundCapture(refund.captureId, `refund-${id}-${refund.refusals}`);

  await db.$transaction(async (tx) => {
    const completed =
      outcome.kind === 'ok' && outcome.value.status === 'COMPLETED' ? outcome.value : undefined;
    if (completed || (outcome.kind === 'refused' && outcome.issue === 'CAPTURE_FULLY_REFUNDED')) {
      await finishRefund(services, tx, refund, { status: 'refunded', paypalRefundId: completed?.id });
      return;
    }
    const now = clock.now();
    const changes = setback(refund, outcome);
    const needsAdmin = changes.status === 'review';
    const alerts = needsAdmin || (!refund.alertedAt && now > daysAfter(refund.createdAt, SLOW_AFTER_DAYS));
    const { count } = await tx.refund.updateMany({
      where: { id, status: 'pending', alertedAt: refund.alertedAt },
      data: {
        ...changes,
        nextCheckAt: needsAdmin ? null : nextCheck(refund.createdAt, now),
        alertedAt: alerts ? now : undefined,
      },
    });
    if (count > 0 && alerts) {
      const text = `Refund ${id} of ${formatCents(refund.cents)} on capture ${refund.captureId} has not gone through: ${String(changes.detail)}.`;
      await alertAdmins(services, tx, 'A refund is stuck', text);
    }
  });
}

export async function advanceDueRefunds(services: Services): Promise<void> {
  const where = { nextCheckAt: { lte: services.clock.now() } };
  await workThrough(
    services,
    await services.db.refund.findMany({ where, select: { id: true } }),
    advanceRefund,
  );
}
