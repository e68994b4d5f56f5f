import { confirmOrderSchema } from '@campus-market/core/orders';
import type { Feature } from '../../platform/feature';
import { orderRoute } from '../orders/order-route';
import { confirmOrder } from './hand-off';

export const handOffsFeature: Feature = {
  routes: [
    orderRoute({
      method: 'post',
      path: '/orders/:id/confirm',
      summary: "Confirm my side of the hand-off, or both sides with the buyer's code",
      body: confirmOrderSchema,
      act: ({ services, student, orderId, body }) => confirmOrder(services, student.id, orderId, body),
    }),
  ],
};
