import { route, type Route } from '../../platform/http/route';
import { finishCheckout } from './finish-checkout';

/** Where PayPal's page sends the buyer. The visit proves nothing: it only prompts us to ask PayPal. */
export function paypalReturnRoute(
  key: 'GET /paypal/return' | 'GET /paypal/cancel',
  result: 'returned' | 'cancelled',
): Route {
  return route(key, async ({ services, query, response }) => {
    const checkout = await services.db.checkout.findUnique({ where: { paypalOrderId: query.token } });
    if (!checkout) return response.redirect(303, '/app/orders');
    if (result === 'returned') {
      // The app asks again, so a failure here must not leave the buyer on an error page.
      await finishCheckout(services, checkout).catch((err: unknown) =>
        services.log.error({ err, checkoutId: checkout.id }, 'could not finish a checkout'),
      );
    }
    const app = checkout.returnsToApp ? 'campusmarket:/' : '/app';
    response.redirect(
      303,
      `${app}/checkout/${checkout.listingId}?checkoutId=${checkout.id}&result=${result}`,
    );
  });
}
