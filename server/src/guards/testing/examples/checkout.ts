import { approve } from '../../../testing/trade';
import { CAMPUS_WIDE, plain, PRIVATE } from '../reach';

const ofCheckout = ({ checkout }) => ({ id: checkout.id, others: PRIVATE });

export const examples = {
  'GET /fees': plain,
  'POST /checkouts': ({ listing }) => ({ body: { listingId: listing.id }, others: CAMPUS_WIDE }),
  'GET /checkouts': plain,
  'GET /checkouts/:id': ofCheckout,
  'DELETE /checkouts/:id': ofCheckout,
  'POST /orders': async ({ checkout }) => {
    await approve(checkout);
    return { body: { checkoutId: checkout.id }, others: PRIVATE };
  },
};
