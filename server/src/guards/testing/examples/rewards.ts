import { givePoints } from '../../../rewards/testing';
import { plain } from '../reach';

export const examples = {
  'GET /points': plain,
  'GET /points/months': plain,
  'POST /points/redeem': async ({ world, people }) => {
    await givePoints(world.services, people.buyer.id, 500);
    return { body: { points: 500 } };
  },
};
