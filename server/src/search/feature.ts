import { idParams } from '@campus-market/core/common';
import { similarListingsSchema } from '@campus-market/core/listings';
import {
  demandQuerySchema,
  demandSchema,
  savedSearchesSchema,
  savedSearchInputSchema,
  savedSearchSchema,
  shelfSchema,
  suggestionsSchema,
  textQuerySchema,
} from '@campus-market/core/search';
import type { Feature } from '../platform/feature';
import { notFound } from '../platform/http/errors';
import { route } from '../platform/http/route';
import { demandFor } from './demand';
import { announceMatches, savedSearchesOf, saveSearch } from './saved-searches';
import { courseShelf } from './shelf';
import { similarListings } from './similar';
import { suggest } from './suggestions';

export const searchFeature: Feature = {
  jobs: [announceMatches],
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
    route({
      method: 'get',
      path: '/saved-searches',
      summary: 'Your saved searches',
      reply: savedSearchesSchema,
      handle: async ({ services, student }) => ({ items: await savedSearchesOf(services, student.id) }),
    }),
    route({
      method: 'post',
      path: '/saved-searches',
      summary: 'Be told when a match is listed',
      body: savedSearchInputSchema,
      reply: savedSearchSchema,
      status: 201,
      handle: ({ services, student, body }) => saveSearch(services, student, body),
    }),
    route({
      method: 'delete',
      path: '/saved-searches/:id',
      summary: 'Forget a saved search',
      params: idParams,
      handle: async ({ services, student, params }) => {
        const { count } = await services.db.savedSearch.deleteMany({
          where: { id: params.id, userId: student.id },
        });
        if (count === 0) throw notFound('saved search');
      },
    }),
  ],
};
