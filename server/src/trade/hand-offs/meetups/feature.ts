import { idParams } from '@campus-market/core/common';
import { acceptMeetupSchema, proposeMeetupSchema } from '@campus-market/core/meetups';
import type { Feature } from '../../../platform/feature';
import { route } from '../../../platform/http/route';
import { readOrder } from '../../orders/order-record';
import { orderRoute } from '../../orders/order-route';
import { orderView } from '../../orders/order-view';
import { acceptMeetup, proposeMeetup, remindOfMeetups } from './arrange';
import { calendarFile } from './calendar-file';

export const meetupsFeature: Feature = {
  routes: [
    orderRoute({
      method: 'put',
      path: '/orders/:id/meetup',
      summary: 'Propose a place and a time to meet',
      body: proposeMeetupSchema,
      act: ({ services, student, orderId, body }) => proposeMeetup(services, student.id, orderId, body),
    }),
    orderRoute({
      method: 'post',
      path: '/orders/:id/meetup/accept',
      summary: "Accept the other side's proposal",
      body: acceptMeetupSchema,
      act: ({ services, student, orderId, body }) => acceptMeetup(services, student.id, orderId, body),
    }),
    route({
      method: 'get',
      path: '/orders/:id/meetup.ics',
      summary: 'Download the meet-up as a calendar file',
      params: idParams,
      status: 200,
      handle: async ({ services, student, params, response }) => {
        const order = orderView(await readOrder(services.db, params.id), student.id, services.clock.now());
        const file = calendarFile(order, services.settings.publicUrl);
        response.attachment('meetup.ics').send(file);
      },
    }),
  ],
  sweeps: [{ name: 'meetup-reminders', every: 'minute', run: remindOfMeetups }],
};
