import { alertAdmins } from '../../notices/alert-admins';
import type { Payout } from '../../platform/generated/client';
import type { WebhookEvent } from '../../platform/paypal/webhooks';
import type { Services } from '../../platform/services';
import { onChargeback } from '../chargebacks/chargeback';
import { returnLateMoney } from '../checkout/capture';
import { checkoutPaidBy } from '../checkout/checkout-record';
import { finishCheckout } from '../checkout/finish-checkout';
import { advancePayout } from '../payouts/advance-payout';
import { followRefundNews } from '../refunds/refund-news';

/** A seller can send a payout back, and PayPal can reverse one. Only the admin can say what follows. */
async function recheckPaidPayout(services: Services, payout: Payout, batchId: string): Promise<void> {
  const item = await services.paypal.getPayout(batchId);
  if (item.kind === 'unknown') throw new Error(`Could not read payout batch ${batchId}: ${item.reason}`);
  if (item.kind === 'refused' || item.value.status === 'SUCCESS' || item.value.status === payout.detail)
    return;
  const { status } = item.value;
  await services.db.$transaction(async (tx) => {
    await tx.payout.update({ where: { id: payout.id }, data: { detail: status } });
    const text = `The payout for order ${payout.orderId} had succeeded, and PayPal now shows batch ${batchId} as ${status}.`;
    await alertAdmins(services, tx, 'A payout came back', text);
  });
}

/** An event is only a cue to ask PayPal, so its order and its repeats do not matter. */
export async function handleEvent(services: Services, { id, type, subject }: WebhookEvent): Promise<void> {
  const { db } = services;
  switch (subject.kind) {
    case 'order': {
      const checkout = await checkoutPaidBy(services, subject.orderId);
      if (checkout?.status === 'declined') await returnLateMoney(services, checkout);
      else if (checkout) await finishCheckout(services, checkout);
      return;
    }
    case 'refund': {
      const { captureId } = subject;
      const isOurs = await followRefundNews(services, subject);
      // A refund that we did not ask for leaves an order without its money, as a chargeback does.
      if (!isOurs && captureId) await onChargeback(services, { captureId, type });
      return;
    }
    case 'payout': {
      const { batchId, senderBatchId } = subject;
      const payout = await db.payout.findFirst({
        where: senderBatchId ? { senderBatchId } : { batchId },
        orderBy: { attempt: 'desc' },
      });
      if (payout?.status === 'succeeded') await recheckPaidPayout(services, payout, batchId);
      else if (payout) await advancePayout(services, { orderId: payout.orderId });
      return;
    }
    case 'chargeback':
      if (subject.captureIds.length === 0) {
        const text = `PayPal's event ${id} (${type}) names no payment. Look it up in PayPal.`;
        await alertAdmins(services, db, 'News of a disputed payment', text);
      }
      for (const captureId of subject.captureIds) await onChargeback(services, { captureId, type });
  }
}
