import { similarListingsSchema } from '../listings';
import {
  demandQuerySchema,
  demandSchema,
  feedPageSchema,
  feedQuerySchema,
  newCountQuerySchema,
  newCountSchema,
  shelfSchema,
  suggestionsSchema,
  textQuerySchema,
} from '../search';
import type { Endpoints } from './endpoint';

export const SEARCH_ENDPOINTS = {
  'GET /listings': {
    summary: "A page of the campus's feed, or of a search",
    query: feedQuerySchema,
    replies: { 200: feedPageSchema },
    refusals: { other_campus: 403 },
  },
  'GET /listings/new-count': {
    summary: 'How many listings are newer than a moment',
    query: newCountQuerySchema,
    replies: { 200: newCountSchema },
  },
  'GET /search/suggestions': {
    summary: 'Courses and titles for what has been typed so far',
    query: textQuerySchema,
    replies: { 200: suggestionsSchema },
  },
  'GET /search/shelf': {
    summary: 'The copies for a course or an ISBN, by edition, with the lowest prices',
    query: textQuerySchema,
    replies: { 200: shelfSchema },
  },
  'GET /search/demand': {
    summary: 'How many students are waiting for an item',
    query: demandQuerySchema,
    replies: { 200: demandSchema },
  },
  'GET /listings/:id/similar': {
    summary: 'Other copies of a book, and similar items',
    replies: { 200: similarListingsSchema },
  },
} as const satisfies Endpoints;
