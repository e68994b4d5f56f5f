import type { Reply } from '@campus-market/core/api/types';
import { notFound } from '../../platform/http/errors';
import type { Services } from '../../platform/services';
import { ORDER_RECORD } from '../orders/order-record';
import { orderView } from '../orders/order-view';
import { readOwnCheckout } from './checkout-record';
import { checkoutView, noOrderError, paypalUnavailable } from './checkout-view';
import { finishCheckout } from './finish-checkout';

/** Finishes the buyer's checkout, and answers with the order, with "pending", or with why there is none. */
export async function placeOrder(
  services: Services,
  buyerId: string,
  checkoutId: string,
): Promise<Reply<'POST /orders'>> {
  const { db, clock } = services;
  const found = await db.checkout.findUnique({ where: { id: checkoutId, buyerId } });
  if (!found) throw notFound('checkout');
  const progress = await finishCheckout(services, found);

  if (progress !== 'ordered' && found.status !== 'completed') {
    const checkout = checkoutView(await readOwnCheckout(db, checkoutId, buyerId));
    if (checkout.status === 'capturing') return { status: 202, body: checkout };
    if (checkout.status === 'open' && progress === 'paypal_unavailable') throw paypalUnavailable();
    if (checkout.status !== 'completed') throw noOrderError(checkout.status, checkout);
  }
  const order = await db.order.findUniqueOrThrow({ where: { checkoutId }, include: ORDER_RECORD });
  return { status: progress === 'ordered' ? 201 : 200, body: orderView(order, buyerId, clock.now()) };
}
