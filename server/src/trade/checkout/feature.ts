import { PLATFORM_FEE_PERCENT } from '@campus-market/core/money';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { toPage } from '../../platform/paging';
import { readOwnCheckout, unfinishedCheckouts } from './checkout-record';
import { checkoutView } from './checkout-view';
import { discardCheckout } from './close-checkout';
import { paypalReturnRoute } from './paypal-return';
import { placeOrder } from './place-order';
import { startCheckout } from './start-checkout';
import { deleteDeadCheckouts, finishDueCheckouts } from './sweeps';

export const checkoutFeature: Feature = {
  routes: [
    route('GET /fees', ({ services }) => ({
      platformFeePercent: PLATFORM_FEE_PERCENT,
      paypalFeeCents: services.settings.paypalPayoutFeeCents,
    })),
    route('POST /checkouts', async ({ services, student, body }) =>
      checkoutView(await startCheckout(services, student, body)),
    ),
    route('GET /checkouts', async ({ services, student, query }) =>
      toPage(await unfinishedCheckouts(services, student.id, query.cursor), checkoutView),
    ),
    route('GET /checkouts/:id', async ({ services, student, params }) =>
      checkoutView(await readOwnCheckout(services, params.id, student.id)),
    ),
    route('DELETE /checkouts/:id', async ({ services, student, params }) =>
      checkoutView(await discardCheckout(services, await readOwnCheckout(services, params.id, student.id))),
    ),
    route('POST /orders', ({ services, student, body }) => placeOrder(services, student.id, body.checkoutId)),
    paypalReturnRoute('GET /paypal/return', 'returned'),
    paypalReturnRoute('GET /paypal/cancel', 'cancelled'),
  ],
  sweeps: [
    { name: 'finish-checkouts', every: 'minute', run: finishDueCheckouts },
    { name: 'delete-dead-checkouts', every: 'hour', run: deleteDeadCheckouts },
  ],
};
