import type { Feature } from '../../platform/feature';
import { ApiError } from '../../platform/http/errors';
import { route } from '../../platform/http/route';
import { areasOnOffer, browse, countNewer } from '../feed/feed';
import { demandFor } from './demand';
import { reindexListings } from './reindex';
import { searchListings } from './search-listings';
import { bookShelf } from './shelf';
import { similarListings } from './similar';
import { suggest } from './suggestions';
import { recount, recountWhenDue } from './vocabulary';

export const searchFeature: Feature = {
  routes: [
    route('GET /listings', ({ services, student, query }) => {
      if (query.campus && query.campus.toLowerCase() !== student.campusId) {
        throw new ApiError(403, 'other_campus', 'You can only browse your own campus.');
      }
      const text = query.q?.trim();
      return text ? searchListings(services, student, text, query) : browse(services, student, query);
    }),
    route('GET /listings/new-count', async ({ services, student, query }) => ({
      count: await countNewer(services, student, query, new Date(query.since)),
    })),
    route('GET /search/suggestions', ({ services, student, query }) => suggest(services, student, query.q)),
    route('GET /search/shelf', ({ services, student, query }) => bookShelf(services, student, query)),
    route('GET /search/areas', async ({ services, student }) => ({
      items: await areasOnOffer(services, student),
    })),
    route('GET /search/demand', ({ services, student, query }) => demandFor(services, student, query)),
    route('GET /listings/:id/similar', ({ services, student, params }) =>
      similarListings(services, student, params.id),
    ),
  ],
  jobs: [recount],
  sweeps: [recountWhenDue],
  prepare: reindexListings,
};
