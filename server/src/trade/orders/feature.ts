import { pageOf } from '@campus-market/core/common';
import {
  earningsSchema,
  orderSchema,
  ordersBadgeSchema,
  ordersQuerySchema,
  returnOrderSchema,
} from '@campus-market/core/orders';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { cancelOrder } from './cancel';
import { earningsOf, listOrders, ordersBadge } from './list-orders';
import { readOrder } from './order-record';
import { orderRoute } from './order-route';
import { sendReminders } from './reminders';
import { confirmReturn } from './rental-return';

export const ordersFeature: Feature = {
  routes: [
    route({
      method: 'get',
      path: '/orders',
      summary: 'List my orders, those that need me first',
      query: ordersQuerySchema,
      reply: pageOf(orderSchema),
      handle: ({ services, student, query }) => listOrders(services, student.id, query),
    }),
    route({
      method: 'get',
      path: '/orders/badge',
      summary: 'Count the orders that need me',
      reply: ordersBadgeSchema,
      handle: ({ services, student }) => ordersBadge(services, student.id),
    }),
    route({
      method: 'get',
      path: '/orders/earnings',
      summary: 'Total my payouts',
      reply: earningsSchema,
      handle: ({ services, student }) => earningsOf(services, student.id),
    }),
    orderRoute({
      method: 'get',
      path: '/orders/:id',
      summary: 'Read an order',
      act: ({ services, orderId }) => readOrder(services.db, orderId),
    }),
    orderRoute({
      method: 'post',
      path: '/orders/:id/cancel',
      summary: 'Cancel an order that nobody has confirmed',
      act: ({ services, student, orderId }) => cancelOrder(services, student.id, orderId),
    }),
    orderRoute({
      method: 'post',
      path: '/orders/:id/return',
      summary: 'Confirm that a rented book is back',
      body: returnOrderSchema,
      act: ({ services, student, orderId, body }) => confirmReturn(services, student, orderId, body),
    }),
  ],
  sweeps: [{ name: 'order-reminders', every: 'hour', run: sendReminders }],
};
