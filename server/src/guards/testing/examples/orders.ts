import { ofOrder, plain } from '../reach';

export const examples = {
  'GET /orders': plain,
  'GET /orders/badge': plain,
  'GET /orders/reminders': plain,
  'GET /orders/earnings': () => ({ as: 'seller' }),
  'GET /orders/:id': ofOrder,
  'POST /orders/:id/cancel': ofOrder,
  'POST /orders/:id/return': async ({ lentBook }) => ({
    ...ofOrder({ order: await lentBook() }),
    as: 'seller',
    body: { relist: true },
  }),
};
