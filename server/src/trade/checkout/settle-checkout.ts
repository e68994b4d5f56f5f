import type { CheckoutEnding } from '@campus-market/core/checkout';
import { alertAdmins } from '../../notices/alert-admins';
import type { Tx } from '../../platform/database';
import type { Checkout } from '../../platform/generated/client';
import { CURRENCY } from '../../platform/paypal/amounts';
import type { Capture } from '../../platform/paypal/payments';
import type { Services } from '../../platform/services';
import { returnCredit } from '../../rewards/ledger';
import { createOrder } from '../orders/create-order';
import { startRefund } from '../refunds/start-refund';
import { ended, listingObstacle, type Offer, OFFER_BY_ID } from './checkout-record';
import { tellBuyerNoOrder } from './tell-buyer';

/** What PayPal finally said about the charge, or `credit` when there was nothing to charge. */
export type Payment = Capture | 'credit' | 'declined';

/** Locks a checkout, and reads again what a racing call can have changed. */
async function lockCheckout(tx: Tx, checkout: Checkout): Promise<Checkout> {
  const [current] = await tx.$queryRaw<[Partial<Checkout>]>`
    SELECT status, ending, capture_id AS "captureId", captured_cents AS "capturedCents"
    FROM checkouts WHERE id = ${checkout.id}::uuid FOR NO KEY UPDATE`;
  return { ...checkout, ...current };
}

function isExact(capture: Capture, checkout: Checkout): boolean {
  return (
    capture.status === 'COMPLETED' &&
    capture.cents === checkout.chargedCents &&
    capture.currency === CURRENCY &&
    capture.customId === checkout.id
  );
}

/** Ends a checkout that got as far as paying, and gives back all that it took. */
async function giveBack(
  services: Services,
  tx: Tx,
  checkout: Checkout,
  ending: CheckoutEnding,
): Promise<void> {
  const { id: checkoutId, captureId, capturedCents } = checkout;
  await returnCredit(services, tx, { checkoutId });
  if (captureId !== null && capturedCents !== null) {
    await startRefund(services, tx, { checkoutId, orderId: null, captureId, cents: capturedCents });
  }
  await tellBuyerNoOrder(services, tx, checkout, ending);
  if (ending === 'wrong_amount') {
    const text = `Capture ${captureId} does not match checkout ${checkoutId}, so it is being refunded.`;
    await alertAdmins(services, tx, 'A payment did not match its checkout', text);
  }
}

/** Turns a known payment into an order, or gives it back. True for the one call that makes the order. */
export async function settleIn(
  services: Services,
  tx: Tx,
  begun: Checkout,
  payment: Payment,
): Promise<boolean> {
  const found = await lockCheckout(tx, begun);
  const capture = typeof payment === 'string' ? null : payment;
  // PayPal may refuse one of two racing calls and honour the other. That money must still go back.
  const isLateMoney = capture !== null && found.capturedCents === null;
  if (found.status !== 'capturing' && !isLateMoney) return false;

  const [listing] = await tx.$queryRawUnsafe<[Offer]>(`${OFFER_BY_ID} FOR NO KEY UPDATE`, found.listingId);
  const ending =
    found.ending ??
    (payment === 'declined' ? 'card_declined' : null) ??
    (capture && !isExact(capture, found) ? 'wrong_amount' : listingObstacle(found, listing));

  const changes = {
    ...(capture && {
      captureId: capture.id,
      capturedCents: capture.cents,
      captureFeeCents: capture.feeCents,
    }),
    ...(ending ? ended(ending) : { status: 'completed' as const, nextCheckAt: null }),
  };
  await tx.checkout.updateMany({ where: { id: found.id }, data: changes });
  const checkout = { ...found, ...changes };
  if (ending) await giveBack(services, tx, checkout, ending);
  else await createOrder(services, tx, checkout, listing);
  return ending === null;
}

export function settleCheckout(services: Services, begun: Checkout, payment: Payment): Promise<boolean> {
  return services.db.$transaction((tx) => settleIn(services, tx, begun, payment));
}
