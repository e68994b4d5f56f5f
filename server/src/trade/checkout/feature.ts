import { checkoutSchema, placeOrderSchema, startCheckoutSchema } from '@campus-market/core/checkout';
import { cursorQuery, idParams, PAGE_SIZE, pageOf } from '@campus-market/core/common';
import { PLATFORM_FEE_PERCENT } from '@campus-market/core/money';
import { feesSchema, orderSchema } from '@campus-market/core/orders';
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
    route({
      method: 'get',
      path: '/fees',
      summary: "Read the fees taken from a seller's payout",
      reply: feesSchema,
      handle: ({ services }) => ({
        platformFeePercent: PLATFORM_FEE_PERCENT,
        paypalFeeCents: services.settings.paypalPayoutFeeCents,
      }),
    }),
    route({
      method: 'post',
      path: '/checkouts',
      summary: 'Start paying for a listing',
      body: startCheckoutSchema,
      reply: checkoutSchema,
      status: 201,
      handle: async ({ services, student, body }) =>
        checkoutView(await startCheckout(services, student, body)),
    }),
    route({
      method: 'get',
      path: '/checkouts',
      summary: 'List my unfinished checkouts',
      query: cursorQuery,
      reply: pageOf(checkoutSchema),
      handle: async ({ services, student, query }) => {
        const rows = await services.db.checkout.findMany({
          where: { buyerId: student.id, ...UNFINISHED_CHECKOUT, ...olderThan(query.cursor) },
          include: CHECKOUT_RECORD,
          orderBy: newestFirst,
          take: PAGE_SIZE + 1,
        });
        return toPage(rows, checkoutView);
      },
    }),
    route({
      method: 'get',
      path: '/checkouts/:id',
      summary: 'Read a checkout',
      params: idParams,
      reply: checkoutSchema,
      handle: async ({ services, student, params }) =>
        checkoutView(await readOwnCheckout(services.db, params.id, student.id)),
    }),
    route({
      method: 'delete',
      path: '/checkouts/:id',
      summary: 'Give up a checkout that has not been charged',
      params: idParams,
      reply: checkoutSchema,
      handle: async ({ services, student, params }) => {
        await endIfOpen(services.db, { id: params.id, buyerId: student.id }, 'abandoned');
        return checkoutView(await readOwnCheckout(services.db, params.id, student.id));
      },
    }),
    route({
      method: 'post',
      path: '/orders',
      summary:
        'Finish a checkout: 201 with the new order, 200 if it exists, 202 while the payment is pending',
      body: placeOrderSchema,
      reply: orderSchema,
      status: 201,
      handle: async ({ services, student, body, response }) => {
        const { status, reply } = await placeOrder(services, student.id, body.checkoutId);
        response.status(status);
        return reply;
      },
    }),
    paypalReturnRoute('/paypal/return', 'returned'),
    paypalReturnRoute('/paypal/cancel', 'cancelled'),
  ],
  sweeps: [
    { name: 'finish-checkouts', every: 'minute', run: finishDueCheckouts },
    { name: 'delete-dead-checkouts', every: 'hour', run: deleteDeadCheckouts },
  ],
};
