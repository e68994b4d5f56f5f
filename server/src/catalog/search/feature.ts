import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { demandFor } from './demand';
import { courseShelf } from './shelf';
import { similarListings } from './similar';
import { suggest } from './suggestions';

export const searchFeature: Feature = {
  routes: [
    route('GET /search/suggestions', ({ services, student, query }) => suggest(services, student, query.q)),
    route('GET /search/shelf', ({ services, student, query }) =>
      courseShelf(services, student.campusId, query.q),
    ),
    route('GET /search/demand', ({ services, student, query }) => demandFor(services, student, query)),
    route('GET /listings/:id/similar', ({ services, student, params }) =>
      similarListings(services, student, params.id),
    ),
  ],
};
