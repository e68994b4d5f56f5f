import { bodyOf } from '../../../testing/client';
import { NO_EFFECT, ofListing, plain, PRIVATE } from '../reach';

export const examples = {
  'GET /favourites': plain,
  'GET /favourites/ids': plain,
  'PUT /favourites/:id': ofListing,
  'DELETE /favourites/:id': async ({ listing, people }) => {
    bodyOf(await people.buyer.put(`/favourites/${listing.id}`));
    return { id: listing.id, others: NO_EFFECT };
  },
  'GET /saved-searches': plain,
  'POST /saved-searches': () => ({ body: { q: 'sofa' } }),
  'DELETE /saved-searches/:id': ({ savedSearch }) => ({ id: savedSearch.id, others: PRIVATE }),
};
