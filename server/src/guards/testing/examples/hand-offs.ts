import { ofOrder, plain } from '../reach';
import { meetupAt } from '../scene';

export const examples = {
  'POST /orders/:id/confirm': (scene) => ({
    ...ofOrder(scene),
    as: 'seller',
    body: { code: scene.order.handoffCode },
  }),
  'PUT /orders/:id/meetup': (scene) => ({ ...ofOrder(scene), body: meetupAt(scene.world, 'Student union') }),
  'POST /orders/:id/meetup/accept': (scene) => ({
    ...ofOrder(scene),
    body: { revision: scene.meetup.revision },
  }),
  'GET /orders/:id/meetup.ics': ofOrder,
  'GET /chat/unread': plain,
  'GET /chat/:id/messages': ofOrder,
};
