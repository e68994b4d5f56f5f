import { cursorQuery } from '../common';
import { cardPageSchema, favouriteIdsSchema } from '../listings';
import { savedSearchInputSchema, savedSearchSchema, savedSearchesSchema } from '../search';
import type { Endpoints } from './endpoint';

export const SAVED_ENDPOINTS = {
  'GET /favourites': {
    summary: 'Your favourites',
    query: cursorQuery,
    replies: { 200: cardPageSchema },
  },
  'GET /favourites/ids': {
    summary: 'The ids of all your favourites',
    replies: { 200: favouriteIdsSchema },
  },
  'PUT /favourites/:id': {
    summary: 'Add a listing to your favourites',
    replies: { 204: null },
    refusals: { too_many_favourites: 422 },
  },
  'DELETE /favourites/:id': {
    summary: 'Take a listing out of your favourites',
    replies: { 204: null },
  },
  'GET /saved-searches': {
    summary: 'Your saved searches',
    replies: { 200: savedSearchesSchema },
  },
  'POST /saved-searches': {
    summary: 'Be told when a match is listed',
    body: savedSearchInputSchema,
    replies: { 201: savedSearchSchema },
    refusals: { too_many_saved_searches: 422 },
  },
  'DELETE /saved-searches/:id': {
    summary: 'Forget a saved search',
    replies: { 204: null },
  },
} as const satisfies Endpoints;
