import { cursorQuery, idParams } from '@campus-market/core/common';
import { cardPageSchema, favouriteIdsSchema } from '@campus-market/core/listings';
import { savedSearchesSchema, savedSearchInputSchema, savedSearchSchema } from '@campus-market/core/search';
import type { Feature } from '../../platform/feature';
import { notFound } from '../../platform/http/errors';
import { route } from '../../platform/http/route';
import { personalList } from '../feed/feed';
import { addFavourite, announcePriceDrop, favouriteIds } from './favourites';
import { announceMatches, savedSearchesOf, saveSearch } from './saved-searches';

const favourites = [
  route({
    method: 'get',
    path: '/favourites',
    summary: 'Your favourites',
    query: cursorQuery,
    reply: cardPageSchema,
    handle: ({ services, student, query }) => personalList(services, student, 'favourites', query.cursor),
  }),
  route({
    method: 'get',
    path: '/favourites/ids',
    summary: 'The ids of all your favourites',
    reply: favouriteIdsSchema,
    handle: async ({ services, student }) => ({ ids: await favouriteIds(services, student.id) }),
  }),
  route({
    method: 'put',
    path: '/favourites/:id',
    summary: 'Add a listing to your favourites',
    params: idParams,
    handle: ({ services, student, params }) => addFavourite(services, student, params.id),
  }),
  route({
    method: 'delete',
    path: '/favourites/:id',
    summary: 'Take a listing out of your favourites',
    params: idParams,
    handle: async ({ services, student, params }) => {
      await services.db.favourite.deleteMany({ where: { userId: student.id, listingId: params.id } });
    },
  }),
];

const savedSearches = [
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
];

export const savedFeature: Feature = {
  routes: [...favourites, ...savedSearches],
  jobs: [announcePriceDrop, announceMatches],
};
