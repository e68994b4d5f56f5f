import { formatCents } from '@campus-market/core/money';
import { alertAdmins } from '../../notices/alert-admins';
import { emit } from '../../notices/emit';
import type { Services } from '../../platform/services';
import { hasFailed } from './ask-paypal';
import { refundBounced } from './events';
import { purchaseOf } from './purchase-of';

/** A card's bank can turn down a refund that PayPal has called complete. The buyer is then owed it again. */
export async function recheckRefund(services: Services, id: string): Promise<void> {
  const { db, paypal, clock } = services;
  const refund = await db.refund.findUnique({ where: { id, status: 'refunded' } });
  if (!refund?.paypalRefundId) return;
  const where = { id, status: refund.status, paypalRefundId: refund.paypalRefundId };
  const outcome = await paypal.getRefund(refund.paypalRefundId);
  if (outcome.kind === 'unknown') throw new Error(`Could not read refund ${id}: ${outcome.reason}`);
  if (outcome.kind === 'refused' || !hasFailed(outcome.value)) {
    await db.refund.updateMany({
      where: { ...where, nextCheckAt: { lte: clock.now() } },
      data: { nextCheckAt: null },
    });
    return;
  }

  const detail = outcome.value.status;
  await db.$transaction(async (tx) => {
    const { count } = await tx.refund.updateMany({
      where,
      data: { status: 'review', detail, finishedAt: null, nextCheckAt: null, alertedAt: clock.now() },
    });
    if (count === 0) return;
    const text = `Refund ${id} of ${formatCents(refund.cents)} on capture ${refund.captureId} had completed, and PayPal now shows it as ${detail}.`;
    await alertAdmins(services, tx, 'A refund failed after all', text, '/refunds');
    await emit(services, tx, refundBounced(refund, await purchaseOf(tx, refund)));
  });
}
