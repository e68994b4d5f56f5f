import { alertAdmins } from '../../notices/alert-admins';
import { daysAfter } from '../../platform/dates';
import { nextCheck, SLOW_AFTER_DAYS } from '../../platform/due-work';
import { accepted, type Outcome, unknown } from '../../platform/paypal/outcome';
import type { Capture } from '../../platform/paypal/payments';
import type { Services } from '../../platform/services';
import { type CheckoutRecord, readCheckout } from './checkout-record';
import { asItStands, type Finish } from './finish';
import { settleCheckout } from './settle-checkout';

/** Refusals that only mean "not yet": PayPal can lag behind an approval, or be busy with our other call. */
const NOT_FINAL = ['ORDER_NOT_APPROVED', 'ORDER_COMPLETION_IN_PROGRESS', 'DUPLICATE_REQUEST_ID'];

/** A null value is a definite no. An earlier call may have taken the money, so a refusal is checked first. */
async function askForMoney(
  { paypal, log }: Services,
  { id, captureId }: CheckoutRecord,
  paypalOrderId: string,
): Promise<Outcome<Capture | null>> {
  if (captureId) return paypal.getCapture(captureId);
  const captured = await paypal.captureOrder(paypalOrderId, `capture-${id}`);
  if (captured.kind !== 'refused') return captured;
  if (NOT_FINAL.includes(captured.issue)) return unknown(captured.issue);

  log.info({ checkoutId: id, outcome: captured }, 'PayPal refused a capture');
  const order = await paypal.getOrder(paypalOrderId);
  if (order.kind === 'ok') return accepted(order.value.capture);
  return order.kind === 'refused' && order.status === 404 ? accepted(null) : order;
}

/** Sets the next look at PayPal. The admin is told once, when the wait is about to pass a day. */
function keepWaiting(
  services: Services,
  checkout: CheckoutRecord,
  captureId: string | undefined,
): Promise<CheckoutRecord> {
  const { id, createdAt, nextCheckAt: lastCheckAt } = checkout;
  const nextCheckAt = nextCheck(createdAt, services.clock.now());
  const slowAt = daysAfter(createdAt, SLOW_AFTER_DAYS);
  return services.db.$transaction(async (tx) => {
    const { count } = await tx.checkout.updateMany({
      where: { id, status: 'capturing', nextCheckAt: lastCheckAt },
      data: { captureId, nextCheckAt },
    });
    if (count === 0) return readCheckout(services, id, tx);
    if (lastCheckAt && lastCheckAt < slowAt && nextCheckAt >= slowAt) {
      const text = `PayPal order ${checkout.paypalOrderId} (${checkout.title}) has had no result for about a day.`;
      await alertAdmins(services, tx, 'A payment is stuck', text, '/payments');
    }
    return checkout;
  });
}

async function captureAndSettle(services: Services, checkout: CheckoutRecord): Promise<Finish> {
  const { id, paypalOrderId } = checkout;
  if (!paypalOrderId) return settleCheckout(services, checkout, 'credit');

  const outcome = await askForMoney(services, checkout, paypalOrderId);
  const capture = outcome.kind === 'ok' ? outcome.value : undefined;
  if (capture === null || capture?.status === 'DECLINED' || capture?.status === 'FAILED') {
    return settleCheckout(services, checkout, 'declined');
  }
  if (capture && capture.status !== 'PENDING') return settleCheckout(services, checkout, capture);

  if (!capture) services.log.warn({ checkoutId: id, outcome }, 'the result of a capture is not known yet');
  return asItStands(await keepWaiting(services, checkout, capture?.id));
}

const underWay = new Map<string, Promise<Finish>>();

/**
 * Takes the money for a `capturing` checkout and settles it.
 * Callers in this process share one call to PayPal; between processes the request id does the same job.
 */
export async function capture(services: Services, checkout: CheckoutRecord): Promise<Finish> {
  const shared = underWay.get(checkout.id);
  if (shared) return asItStands((await shared).checkout);
  const mine = captureAndSettle(services, checkout).finally(() => underWay.delete(checkout.id));
  underWay.set(checkout.id, mine);
  return mine;
}

/** A checkout can be written off as unpaid while a capture whose reply was lost still goes through. */
export async function returnLateMoney(services: Services, checkout: CheckoutRecord): Promise<void> {
  if (!checkout.paypalOrderId || checkout.capturedCents !== null) return;
  const order = await services.paypal.getOrder(checkout.paypalOrderId);
  if (order.kind === 'unknown') throw new Error(`Could not read checkout ${checkout.id}: ${order.reason}`);
  const late = order.kind === 'ok' ? order.value.capture : null;
  if (late?.status === 'COMPLETED') await settleCheckout(services, checkout, late);
}
