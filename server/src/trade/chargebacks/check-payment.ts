import { demand, Unanswered } from '../../platform/paypal/outcome';
import type { Capture } from '../../platform/paypal/payments';
import type { Services } from '../../platform/services';
import { syncCase } from './cases';
import { dropDiscrepancies, recordFindings } from './discrepancies';
import { type Claim, claimsOn, outsideRefunds, reversalOf, type TheirRefund, totalOf } from './taken-back';

export interface CardPayment {
  paypalOrderId: string;
  captureId: string;
  capturedCents: number;
}

interface PaymentState {
  status: Capture['status'];
  refunds: TheirRefund[];
}

async function readPayment({ paypal }: Services, payment: CardPayment): Promise<PaymentState> {
  const order = await paypal.getOrder(payment.paypalOrderId);
  if (order.kind === 'refused' && order.status === 404) {
    // PayPal keeps a capture longer than its order, but only the order lists the refunds.
    const { status } = demand(await paypal.getCapture(payment.captureId), 'the payment');
    if (status === 'PARTIALLY_REFUNDED')
      throw new Unanswered('PayPal no longer lists the refunds of this payment');
    return { status, refunds: [] };
  }
  const { capture, refunds } = demand(order, 'the payment');
  if (!capture) throw new Unanswered("PayPal's order shows no payment");
  return {
    status: capture.status,
    refunds: refunds
      .filter(({ status }) => status === 'COMPLETED' || status === 'PENDING')
      .map((refund) => ({ ...refund, cents: refund.cents ?? capture.cents })),
  };
}

/** Whether the capture's status says that more has gone than its refunds account for. */
function looksReversed({ status, refunds }: PaymentState, capturedCents: number): boolean {
  if (status === 'PARTIALLY_REFUNDED') return refunds.length === 0;
  if (status === 'REFUNDED') return totalOf(refunds) < capturedCents;
  return status === 'DECLINED' || status === 'FAILED';
}

/**
 * Asks PayPal whether the platform still has a payment, apart from our own refunds of it. Whatever it finds is
 * stored, and holds the payment's orders. Throws `Unanswered` when PayPal cannot say.
 */
export async function checkPayment(
  services: Services,
  payment: CardPayment,
  { reportedReversed = false } = {},
): Promise<Claim[]> {
  const { db, paypal } = services;
  const { captureId, capturedCents } = payment;
  const [state, listed] = await Promise.all([
    readPayment(services, payment),
    paypal.listDisputes({ captureId }),
  ]);
  const cases = demand(listed, "the payment's disputes");
  if (state.status === 'COMPLETED' && state.refunds.length + cases.length === 0 && !reportedReversed)
    return [];

  for (const { id } of cases) await syncCase(services, id);
  // Ours are read after PayPal's: each is stored before it is sent, so none can be missed.
  const ours = await db.refund.findMany({ where: { captureId } });
  const reversed = reportedReversed || looksReversed(state, capturedCents);
  const outside = outsideRefunds(payment, state.refunds, ours);
  const explained = state.refunds.filter(({ id }) => !outside.some(({ reference }) => reference === id));
  await dropDiscrepancies(db, { kind: 'taken_back', reference: { in: explained.map(({ id }) => id) } });
  await recordFindings(services, [
    ...outside,
    ...(reversed ? await reversalOf(db, captureId, capturedCents - totalOf(state.refunds)) : []),
  ]);

  const claims = await claimsOn(db, captureId);
  if (claims.length === 0 && state.status === 'PENDING')
    throw new Unanswered('PayPal is reviewing the payment');
  return claims;
}

/** For a webhook about a capture. One that the books lack is left to the reconciliation. */
export async function checkCapture(
  services: Services,
  captureId: string,
  options?: { reportedReversed: boolean },
): Promise<void> {
  const checkout = await services.db.checkout.findUnique({ where: { captureId } });
  const { paypalOrderId, capturedCents } = checkout ?? {};
  if (paypalOrderId && capturedCents)
    await checkPayment(services, { paypalOrderId, captureId, capturedCents }, options);
}
