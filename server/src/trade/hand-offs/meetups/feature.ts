import type { Feature } from '../../../platform/feature';
import { route } from '../../../platform/http/route';
import { readOrder } from '../../orders/order-record';
import { orderRoute } from '../../orders/order-route';
import { orderView } from '../../orders/order-view';
import { acceptMeetup, proposeMeetup, remindOfMeetups } from './arrange';
import { calendarFile } from './calendar-file';

export const meetupsFeature: Feature = {
  routes: [
    orderRoute('PUT /orders/:id/meetup', ({ services, student, orderId, body }) =>
      proposeMeetup(services, student.id, orderId, body),
    ),
    orderRoute('POST /orders/:id/meetup/accept', ({ services, student, orderId, body }) =>
      acceptMeetup(services, student.id, orderId, body),
    ),
    route('GET /orders/:id/meetup.ics', async ({ services, student, params, response }) => {
      const order = orderView(await readOrder(services.db, params.id), student.id, services.clock.now());
      const file = calendarFile(order, services.settings.publicUrl);
      response.attachment('meetup.ics').send(file);
    }),
  ],
  sweeps: [{ name: 'meetup-reminders', every: 'minute', run: remindOfMeetups }],
};
