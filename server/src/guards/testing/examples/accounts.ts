import { paypalCodes } from '../../../accounts/testing';
import { bodyOf } from '../../../testing/client';
import { plain } from '../reach';

export const examples = {
  'POST /auth/start': ({ people }) => ({ body: { email: people.buyer.email } }),
  'POST /auth/verify': async ({ world, people: { buyer } }) => {
    bodyOf(await world.anonymous.post('/auth/start', { email: buyer.email }));
    return { body: { email: buyer.email, code: await world.codeMailedTo(buyer.email) } };
  },
  'POST /auth/sign-out': plain,
  'GET /me': plain,
  'PATCH /me': () => ({ body: { notifyAlerts: false } }),
  'DELETE /me': () => ({ as: 'classmate' }),
  'PUT /me/paypal': ({ people }) => ({ body: { email: people.buyer.paypalEmail } }),
  'POST /me/paypal/verify': async ({ world, people: { buyer } }) => ({
    body: await paypalCodes(world, buyer, `new-${buyer.paypalEmail}`),
  }),
};
