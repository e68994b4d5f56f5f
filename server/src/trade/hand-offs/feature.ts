import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { cancelOrders } from '../orders/cancel';
import { orderAmong, readHandOff } from '../orders/hand-off-record';
import { orderRoute } from '../orders/order-route';
import { confirmOrders } from './confirm';
import { handOffView, viewsOf } from './hand-off-view';
import { nudgeTheSilent, welcomeBack } from './silence';

export const handOffsFeature: Feature = {
  routes: [
    orderRoute('POST /orders/:id/confirm', async ({ services, student, orderId, body }) =>
      orderAmong(
        await confirmOrders(services, student.id, orderId, { items: [{ ...body, orderId }] }),
        orderId,
      ),
    ),
    route('GET /orders/:id/hand-off', ({ services, student, params }) =>
      handOffView(services, student.id, params.id),
    ),
    route('POST /orders/:id/hand-off/confirm', async ({ services, student, params, body }) => ({
      orders: viewsOf(services, await confirmOrders(services, student.id, params.id, body), student.id),
    })),
    route('POST /orders/:id/hand-off/cancel', async ({ services, student, params, body }) => {
      await cancelOrders(services, student.id, params.id, body);
      return { orders: viewsOf(services, await readHandOff(services.db, params.id), student.id) };
    }),
  ],
  sweeps: [
    { name: 'nudge-the-silent', every: 'minute', run: nudgeTheSilent },
    { name: 'welcome-back', every: 'minute', run: welcomeBack },
  ],
};
