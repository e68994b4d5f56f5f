import type { Feature } from '../../../platform/feature';
import { route } from '../../../platform/http/route';
import { readOrder } from '../../orders/order-record';
import { orderRoute } from '../../orders/order-route';
import { orderView } from '../../orders/order-view';
import { acceptMeetup, proposeMeetup } from './arrange';
import { calendarFile } from './calendar-file';
import { contestNoShow, reportNoShow } from './no-shows';
import { plan } from './planning';
import { remindOfMeetups } from './remind';

export const meetupsFeature: Feature = {
  routes: [
    orderRoute('PUT /orders/:id/meetup', ({ services, student, orderId, body }) =>
      plan(services, student.id, orderId, (planning) => proposeMeetup(planning, body)),
    ),
    orderRoute('POST /orders/:id/meetup/accept', ({ services, student, orderId, body }) =>
      plan(services, student.id, orderId, (planning) => acceptMeetup(planning, body)),
    ),
    orderRoute('POST /orders/:id/no-show', ({ services, student, orderId }) =>
      plan(services, student.id, orderId, reportNoShow),
    ),
    orderRoute('POST /orders/:id/no-show/contest', ({ services, student, orderId }) =>
      plan(services, student.id, orderId, contestNoShow),
    ),
    route('GET /orders/:id/meetup.ics', async ({ services, student, params, response }) => {
      const order = orderView(await readOrder(services.db, params.id), student.id, services.clock.now());
      const file = calendarFile(order, services.settings.publicUrl);
      response.attachment('meetup.ics').send(file);
    }),
  ],
  sweeps: [{ name: 'meetup-reminders', every: 'minute', run: remindOfMeetups }],
};
