import { bodyOf } from '../../../testing/client';
import { CAMPUS_WIDE, NO_EFFECT, ofListing, plain, PRIVATE } from '../reach';

const CENTS = 2000;

async function ofOffer({ listing, people }) {
  const offer = bodyOf(await people.buyer.post('/offers', { listingId: listing.id, cents: CENTS }));
  return { id: offer.id, others: PRIVATE };
}

const answer = (cents) => async (scene) => ({ ...(await ofOffer(scene)), as: 'seller', body: { cents } });

export const examples = {
  'POST /offers': ({ listing }) => ({ body: { listingId: listing.id, cents: CENTS }, others: CAMPUS_WIDE }),
  'GET /offers': plain,
  'GET /offers/:id': ofOffer,
  'POST /offers/:id/seen': async (scene) => ({ ...(await ofOffer(scene)), as: 'seller', others: NO_EFFECT }),
  'POST /offers/:id/accept': answer(CENTS),
  'POST /offers/:id/counter': answer(CENTS + 500),
  'POST /offers/:id/decline': answer(CENTS),
  'GET /listings/:id/offers': ofListing,
  'PUT /listings/:id/offer-terms': ({ listing }) => ({
    as: 'seller',
    id: listing.id,
    body: { firm: false, autoAcceptCents: CENTS },
    others: { classmate: 403, outsider: 404 },
  }),
  'GET /bag': plain,
  'POST /bag': ({ listing }) => ({ body: { listingIds: [listing.id] }, others: CAMPUS_WIDE }),
  'DELETE /bag/:id': async ({ listing, people }) => {
    bodyOf(await people.buyer.post('/bag', { listingIds: [listing.id] }));
    return { id: listing.id, others: { classmate: 200, outsider: 200 } };
  },
};
