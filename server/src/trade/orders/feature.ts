import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { cancelOrders } from './cancel';
import { earningsOf, listOrders, ordersBadge } from './list-orders';
import { readOrder } from './order-record';
import { orderRoute } from './order-route';
import { phoneReminders } from './phone-reminders';
import { sendReminders } from './reminders';
import { confirmReturn } from './rental-return';

export const ordersFeature: Feature = {
  routes: [
    route('GET /orders', ({ services, student, query }) => listOrders(services, student.id, query)),
    route('GET /orders/badge', ({ services, student }) => ordersBadge(services, student.id)),
    route('GET /orders/earnings', ({ services, student }) => earningsOf(services, student.id)),
    route('GET /orders/reminders', ({ services, student }) => phoneReminders(services, student.id)),
    orderRoute('GET /orders/:id', ({ services, orderId }) => readOrder(services.db, orderId)),
    orderRoute('POST /orders/:id/cancel', async ({ services, student, orderId, body }) => {
      await cancelOrders(services, student.id, orderId, { ...body, orderIds: [orderId] });
      return readOrder(services.db, orderId);
    }),
    orderRoute('POST /orders/:id/return', ({ services, student, orderId, body }) =>
      confirmReturn(services, student, orderId, body),
    ),
  ],
  sweeps: [{ name: 'order-reminders', every: 'hour', run: sendReminders }],
};
