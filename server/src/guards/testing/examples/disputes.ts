import { bodyOf } from '../../../testing/client';
import { buy } from '../../../testing/trade';
import { lockOrder } from '../../../trade/orders/order-record';
import { takeStep } from '../../../trade/orders/take-step';
import { ofOrder } from '../reach';

async function disputedOrder({ world, people: { buyer, seller } }) {
  const order = await buy(buyer, await world.listing(seller, { priceCents: 100 }));
  bodyOf(
    await buyer.post('/reports', { orderId: order.id, reason: 'not_as_described', text: 'It is torn.' }),
  );
  return order;
}

export const examples = {
  'GET /orders/:id/dispute': async (scene) => ofOrder({ order: await disputedOrder(scene) }),
  'POST /orders/:id/dispute/statements': async (scene) => ({
    ...ofOrder({ order: await disputedOrder(scene) }),
    body: { text: 'The tear is at the back.', photos: [] },
  }),
  'POST /orders/:id/dispute/returned': async (scene) => {
    const order = await disputedOrder(scene);
    const { services } = scene.world;
    await services.db.$transaction(async (tx) =>
      takeStep(services, tx, await lockOrder(tx, order.id), { step: 'ask_return', actor: 'admin' }),
    );
    return { ...ofOrder({ order }), as: 'seller' };
  },
};
