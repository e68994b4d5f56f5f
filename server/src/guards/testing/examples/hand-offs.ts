import { subHours } from 'date-fns';
import { buy } from '../../../testing/trade';
import { ofOrder, plain } from '../reach';
import { meetupAt } from '../scene';

/** An order of its own, whose agreed meet-up is an hour past. */
async function stoodUp({ world, people: { buyer, seller } }) {
  const order = await buy(buyer, await world.listing(seller));
  await seller.put(`/orders/${order.id}/meetup`, meetupAt(world, 'Library steps'));
  const data = { agreed: true, startsAt: subHours(world.clock.now(), 1) };
  await world.services.db.meetup.updateMany({ where: { chatId: order.id }, data });
  return { order };
}

export const examples = {
  'GET /orders/:id/hand-off': ofOrder,
  'POST /orders/:id/hand-off/confirm': (scene) => ({
    ...ofOrder(scene),
    body: { items: [{ orderId: scene.order.id }] },
  }),
  'POST /orders/:id/hand-off/cancel': (scene) => ({
    ...ofOrder(scene),
    body: { orderIds: [scene.order.id], reason: 'no_time' },
  }),
  'POST /orders/:id/no-show': async (scene) => ofOrder(await stoodUp(scene)),
  'POST /orders/:id/no-show/contest': async (scene) => {
    const { order } = await stoodUp(scene);
    await scene.people.seller.post(`/orders/${order.id}/no-show`);
    return ofOrder({ order });
  },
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
