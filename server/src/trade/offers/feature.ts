import { markNoticesRead } from '../../notices/mark-read';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { readOneGoods } from '../goods/goods';
import { answerOffer } from './answer-offer';
import { endLapsedOffers } from './end-offers';
import { offersOf, offersOnListing } from './list-offers';
import { makeOffer } from './make-offer';
import { readOffer } from './offer-record';
import { setTerms } from './offer-terms';
import { offerView } from './offer-view';

export const offersFeature: Feature = {
  routes: [
    route('POST /offers', async ({ services, student, body }) =>
      offerView(services, await makeOffer(services, student, body), student.id),
    ),
    route('GET /offers', async ({ services, student }) => ({ items: await offersOf(services, student.id) })),
    route('GET /offers/:id', async ({ services, student, params }) =>
      offerView(services, await readOffer(services, params.id), student.id),
    ),
    route('POST /offers/:id/seen', ({ services, student, params }) =>
      markNoticesRead(services, services.db, student.id, { thread: params.id }),
    ),
    route('POST /offers/:id/accept', ({ services, student, params, body }) =>
      answerOffer(services, student, params.id, { kind: 'accept', ...body }),
    ),
    route('POST /offers/:id/counter', ({ services, student, params, body }) =>
      answerOffer(services, student, params.id, { kind: 'counter', ...body }),
    ),
    route('POST /offers/:id/decline', ({ services, student, params, body }) =>
      answerOffer(services, student, params.id, { kind: 'decline', ...body }),
    ),
    route('GET /listings/:id/offers', async ({ services, student, params }) =>
      offersOnListing(services, student.id, await readOneGoods(services, student, params.id)),
    ),
    route('PUT /listings/:id/offer-terms', async ({ services, student, params, body }) => {
      const listing = await readOneGoods(services, student, params.id);
      await setTerms(services, student.id, listing, body);
      return offersOnListing(services, student.id, listing);
    }),
  ],
  sweeps: [{ name: 'end-lapsed-offers', every: 'minute', run: endLapsedOffers }],
};
