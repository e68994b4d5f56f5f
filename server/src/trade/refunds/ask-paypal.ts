import type { Refund } from '../../platform/generated/client';
import { accepted, type Outcome } from '../../platform/paypal/outcome';
import type { PayPalRefund } from '../../platform/paypal/payments';
import type { Services } from '../../platform/services';
import { refundHold, withheld } from '../records/order-doubts';
import { PARTLY_RETURNED } from '../records/partly-returned';

/** Refusals that our own earlier request, whose reply was lost, may have caused. */
const MAYBE_DONE = ['DUPLICATE_INVOICE_ID', 'CAPTURE_FULLY_REFUNDED', 'REFUND_AMOUNT_EXCEEDED'];

export function hasFailed({ status }: PayPalRefund): boolean {
  return status === 'FAILED' || status === 'CANCELLED';
}

/**
 * Sends a refund, or reads it again. No repeat can pay twice: a line's refund always has the same invoice id,
 * and any other asks for all that is left of the capture.
 */
export async function askPayPal(services: Services, refund: Refund): Promise<Outcome<PayPalRefund>> {
  const { db, paypal } = services;
  const { id, captureId, cents, invoiceId, attempt } = refund;
  if (refund.paypalRefundId) return paypal.getRefund(refund.paypalRefundId);
  // The admin's retry is their word that it is still owed.
  if (refund.detail === PARTLY_RETURNED && attempt === 0) return withheld(PARTLY_RETURNED);
  const hold = await refundHold(services, refund);
  if (hold) return hold;
  if (!invoiceId) return paypal.refundCapture(captureId, `refund-${id}-${attempt}`);

  const outcome = await paypal.refundCapture(captureId, `${invoiceId}-${attempt}`, { cents, invoiceId });
  if (outcome.kind !== 'refused' || !MAYBE_DONE.includes(outcome.issue)) return outcome;

  const { paypalOrderId } = await db.checkout.findUniqueOrThrow({ where: { id: refund.checkoutId } });
  const order = await paypal.getOrder(paypalOrderId!);
  if (order.kind === 'unknown') return order;
  const ours =
    order.kind === 'ok' &&
    order.value.refunds.find((made) => made.invoiceId === invoiceId && !hasFailed(made));
  return ours ? accepted(ours) : outcome;
}
