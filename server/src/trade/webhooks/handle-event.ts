import { alertAdmins } from '../../notices/alert-admins';
import type { WebhookEvent } from '../../platform/paypal/webhooks';
import type { Services } from '../../platform/services';
import { syncCase } from '../chargebacks/cases';
import { checkCapture } from '../chargebacks/check-payment';
import { recordFindings } from '../chargebacks/discrepancies';
import { returnLateMoney } from '../checkout/capture';
import { checkoutPaidBy } from '../checkout/checkout-record';
import { finishCheckout } from '../checkout/finish-checkout';
import { advancePayout } from '../payouts/advance-payout';
import { recheckPaidPayout } from '../payouts/recheck-paid';
import { followRefundNews } from '../refunds/refund-news';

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
      if (!isOurs && captureId) await checkCapture(services, captureId);
      return;
    }
    case 'payout': {
      const { batchId, senderBatchId } = subject;
      const payout = await db.payout.findFirst({
        where: senderBatchId ? { senderBatchId } : { batchId },
        orderBy: { attempt: 'desc' },
      });
      if (payout?.status === 'succeeded')
        await recordFindings(services, await recheckPaidPayout(services, { ...payout, batchId }));
      else if (payout) await advancePayout(services, { orderId: payout.orderId });
      return;
    }
    case 'chargeback':
      if (subject.caseId) return syncCase(services, subject.caseId);
      if (subject.captureIds.length === 0) {
        const text = `PayPal's event ${id} (${type}) names no payment. Look it up in PayPal.`;
        await alertAdmins(services, db, 'News of a disputed payment', text);
      }
      for (const captureId of subject.captureIds)
        await checkCapture(services, captureId, { reportedReversed: type === 'PAYMENT.CAPTURE.REVERSED' });
  }
}
