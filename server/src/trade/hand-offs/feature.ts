import type { Feature } from '../../platform/feature';
import { orderRoute } from '../orders/order-route';
import { confirmOrder } from './hand-off';

export const handOffsFeature: Feature = {
  routes: [
    orderRoute('POST /orders/:id/confirm', ({ services, student, orderId, body }) =>
      confirmOrder(services, student.id, orderId, body),
    ),
  ],
};
