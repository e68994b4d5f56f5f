import { checkoutPath } from '@campus-market/core/purchase';
import { route, type Route } from '../../platform/http/route';
import { checkoutPaidBy } from './checkout-record';
import { checkoutView } from './checkout-view';
import { finishCheckout } from './finish-checkout';

/** Where PayPal's page sends the buyer. The visit proves nothing: it only prompts us to ask PayPal. */
export function paypalReturnRoute(
  key: 'GET /paypal/return' | 'GET /paypal/cancel',
  result: 'returned' | 'cancelled',
): Route {
  return route(key, async ({ services, query, response }) => {
    const checkout = await checkoutPaidBy(services, query.token);
    if (!checkout) return response.redirect(303, '/app/orders');
    if (result === 'returned') {
      // The app asks again, so a failure here must not leave the buyer on an error page.
      await finishCheckout(services, checkout).catch((err: unknown) =>
        services.log.error({ err, checkoutId: checkout.id }, 'could not finish a checkout'),
      );
    }
    const app = checkout.returnsToApp ? 'campusmarket:/' : '/app';
    response.redirect(303, `${app}${checkoutPath(checkoutView(checkout))}&result=${result}`);
  });
}
