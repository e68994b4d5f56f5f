import { PAGE_SIZE } from '@campus-market/core/common';
import { PLATFORM_FEE_PERCENT } from '@campus-market/core/money';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { newestFirst, olderThan, toPage } from '../../platform/paging';
import { CHECKOUT_RECORD, endIfOpen, readOwnCheckout, UNFINISHED_CHECKOUT } from './checkout-record';
import { checkoutView } from './checkout-view';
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
    route('GET /checkouts', async ({ services, student, query }) => {
      const rows = await services.db.checkout.findMany({
        where: { buyerId: student.id, ...UNFINISHED_CHECKOUT, ...olderThan(query.cursor) },
        include: CHECKOUT_RECORD,
        orderBy: newestFirst,
        take: PAGE_SIZE + 1,
      });
      return toPage(rows, checkoutView);
    }),
    route('GET /checkouts/:id', async ({ services, student, params }) =>
      checkoutView(await readOwnCheckout(services.db, params.id, student.id)),
    ),
    route('DELETE /checkouts/:id', async ({ services, student, params }) => {
      await endIfOpen(services.db, { id: params.id, buyerId: student.id }, 'abandoned');
      return checkoutView(await readOwnCheckout(services.db, params.id, student.id));
    }),
    route('POST /orders', ({ services, student, body }) => placeOrder(services, student.id, body.checkoutId)),
    paypalReturnRoute('GET /paypal/return', 'returned'),
    paypalReturnRoute('GET /paypal/cancel', 'cancelled'),
  ],
  sweeps: [
    { name: 'finish-checkouts', every: 'minute', run: finishDueCheckouts },
    { name: 'delete-dead-checkouts', every: 'hour', run: deleteDeadCheckouts },
  ],
};
