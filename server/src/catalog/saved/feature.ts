import type { Feature } from '../../platform/feature';
import { notFound } from '../../platform/http/errors';
import { route } from '../../platform/http/route';
import { afterListingSaved } from './alerts';
import { addFavourite, favouriteIds, favouritesOf } from './favourites';
import { reindexSavedSearches, savedSearchesOf, saveSearch } from './saved-searches';

const favourites = [
  route('GET /favourites', ({ services, student, query }) => favouritesOf(services, student, query.cursor)),
  route('GET /favourites/ids', async ({ services, student }) => ({
    ids: await favouriteIds(services, student.id),
  })),
  route('PUT /favourites/:id', ({ services, student, params }) => addFavourite(services, student, params.id)),
  route('DELETE /favourites/:id', async ({ services, student, params }) => {
    await services.db.favourite.deleteMany({ where: { userId: student.id, listingId: params.id } });
  }),
];

const savedSearches = [
  route('GET /saved-searches', async ({ services, student }) => ({
    items: await savedSearchesOf(services, student.id),
  })),
  route('POST /saved-searches', ({ services, student, body }) => saveSearch(services, student, body)),
  route('DELETE /saved-searches/:id', async ({ services, student, params }) => {
    const { count } = await services.db.savedSearch.deleteMany({
      where: { id: params.id, userId: student.id },
    });
    if (count === 0) throw notFound('saved search');
  }),
];

export const savedFeature: Feature = {
  routes: [...favourites, ...savedSearches],
  jobs: [afterListingSaved],
  prepare: reindexSavedSearches,
};
