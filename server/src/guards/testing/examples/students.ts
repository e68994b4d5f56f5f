import { CAMPUS_WIDE, ofOrder, plain, PRIVATE } from '../reach';

const ofSeller = ({ people }) => ({ id: people.seller.username, others: CAMPUS_WIDE });

export const examples = {
  'GET /students/:username': ofSeller,
  'GET /blocks': plain,
  'PUT /blocks/:username': ofSeller,
  'DELETE /blocks/:username': ofSeller,
  'GET /orders/:id/rating': ofOrder,
  'POST /orders/:id/rating': async ({ lentBook }) => ({
    id: (await lentBook()).id,
    body: { thumb: 'up', tags: ['on_time'] },
    others: PRIVATE,
  }),
};
