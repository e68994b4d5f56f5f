import type { Reply } from '@campus-market/core/api/types';
import type { Checkout } from '@campus-market/core/checkout';
import { CHECKOUT_ENDINGS } from '@campus-market/core/checkout-endings';
import { ApiError } from '../../platform/http/errors';
import type { Services } from '../../platform/services';
import { readOrder } from '../orders/order-record';
import { orderView } from '../orders/order-view';
import { readOwnCheckout } from './checkout-record';
import { checkoutView, paypalUnavailable } from './checkout-view';
import { finishCheckout } from './finish-checkout';

const REFUSALS = {
  declined: [402, 'payment_declined'],
  lost: [409, 'item_just_sold'],
  changed: [412, 'checkout_changed'],
  expired: [422, 'checkout_expired'],
  not_allowed: [422, 'payment_not_allowed'],
} as const;

function noOrder(checkout: Checkout): ApiError {
  const { ending, message } = checkout;
  if (!ending || !message) {
    return new ApiError(
      422,
      'payment_not_approved',
      "The payment has not been approved on PayPal's page yet.",
      { checkout },
    );
  }
  const [status, code] = REFUSALS[ending === 'not_allowed' ? ending : CHECKOUT_ENDINGS[ending].status];
  return new ApiError(status, code, message, { checkout });
}

/** Finishes the buyer's checkout, and answers with its first order, with "pending", or with why there is none. */
export async function placeOrder(
  services: Services,
  buyerId: string,
  checkoutId: string,
): Promise<Reply<'POST /orders'>> {
  const { outcome, checkout } = await finishCheckout(
    services,
    await readOwnCheckout(services, checkoutId, buyerId),
  );
  if (outcome === 'paypal_unavailable') throw paypalUnavailable();
  if (outcome === 'not_approved' || outcome === 'ended') throw noOrder(checkoutView(checkout));
  if (outcome === 'pending') return { status: 202, body: checkoutView(checkout) };

  const order = await readOrder(services.db, checkout.lines.find(({ ending }) => !ending)!.id);
  return { status: outcome === 'ordered' ? 201 : 200, body: orderView(order, buyerId, services.clock.now()) };
}
