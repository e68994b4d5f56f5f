import { PRIVATE } from '../reach';

export const examples = {
  'POST /reports': ({ order }) => ({
    body: { orderId: order.id, reason: 'other', text: 'Rude.' },
    others: PRIVATE,
  }),
};
