import { idParams } from '@campus-market/core/common';
import { similarListingsSchema } from '@campus-market/core/listings';
import {
  demandQuerySchema,
  demandSchema,
  shelfSchema,
  suggestionsSchema,
  textQuerySchema,
} from '@campus-market/core/search';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { demandFor } from './demand';
import { courseShelf } from './shelf';
import { similarListings } from './similar';
import { suggest } from './suggestions';

export const searchFeature: Feature = {
  routes: [
    route({
      method: 'get',
      path: '/search/suggestions',
      summary: 'Courses and titles for what has been typed so far',
      query: textQuerySchema,
      reply: suggestionsSchema,
      handle: ({ services, student, query }) => suggest(services, student, query.q),
    }),
    route({
      method: 'get',
      path: '/search/shelf',
      summary: 'The copies for a course or an ISBN, by edition, with the lowest prices',
      query: textQuerySchema,
      reply: shelfSchema,
      handle: ({ services, student, query }) => courseShelf(services, student.campusId, query.q),
    }),
    route({
      method: 'get',
      path: '/search/demand',
      summary: 'How many students are waiting for an item',
      query: demandQuerySchema,
      reply: demandSchema,
      handle: ({ services, student, query }) => demandFor(services, student, query),
    }),
    route({
      method: 'get',
      path: '/listings/:id/similar',
      summary: 'Other copies of a book, and similar items',
      params: idParams,
      reply: similarListingsSchema,
      handle: ({ services, student, params }) => similarListings(services, student, params.id),
    }),
  ],
};
