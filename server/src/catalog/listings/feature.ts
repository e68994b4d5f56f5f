import { cursorQuery, idParams } from '@campus-market/core/common';
import {
  cardPageSchema,
  listingChangesSchema,
  listingInputSchema,
  listingSchema,
} from '@campus-market/core/listings';
import {
  feedPageSchema,
  feedQuerySchema,
  newCountQuerySchema,
  newCountSchema,
} from '@campus-market/core/search';
import { assertMayTrade } from '../../access/standing';
import type { Feature } from '../../platform/feature';
import { ApiError } from '../../platform/http/errors';
import { route } from '../../platform/http/route';
import { browse, countNewer, personalList } from '../feed/feed';
import { searchListings } from '../search/search-listings';
import { deleteListing, editListing } from './change-listing';
import { listingDetail } from './listing-detail';
import { publishListing } from './publish-listing';

const reading = [
  route({
    method: 'get',
    path: '/listings',
    summary: "A page of the campus's feed, or of a search",
    query: feedQuerySchema,
    reply: feedPageSchema,
    handle: ({ services, student, query }) => {
      if (query.campus && query.campus.toLowerCase() !== student.campusId) {
        throw new ApiError(403, 'other_campus', 'You can only browse your own campus.');
      }
      const text = query.q?.trim();
      return text ? searchListings(services, student, text, query) : browse(services, student, query);
    },
  }),
  route({
    method: 'get',
    path: '/listings/new-count',
    summary: 'How many listings are newer than a moment',
    query: newCountQuerySchema,
    reply: newCountSchema,
    handle: async ({ services, student, query }) => ({
      count: await countNewer(services, student.campusId, query, new Date(query.since)),
    }),
  }),
  route({
    method: 'get',
    path: '/listings/:id',
    summary: 'A listing, whatever its status',
    params: idParams,
    reply: listingSchema,
    handle: ({ services, student, params }) => listingDetail(services, student, params.id),
  }),
  route({
    method: 'get',
    path: '/me/listings',
    summary: 'Your listings',
    query: cursorQuery,
    reply: cardPageSchema,
    handle: ({ services, student, query }) => personalList(services, student, 'selling', query.cursor),
  }),
];

const selling = [
  route({
    method: 'post',
    path: '/listings',
    summary: 'Publish a listing',
    body: listingInputSchema,
    reply: listingSchema,
    status: 201,
    handle: async ({ services, student, body }) => {
      assertMayTrade(student);
      return listingDetail(services, student, await publishListing(services, student, body));
    },
  }),
  route({
    method: 'patch',
    path: '/listings/:id',
    summary: 'Edit your active listing',
    params: idParams,
    body: listingChangesSchema,
    reply: listingSchema,
    handle: async ({ services, student, params, body }) => {
      assertMayTrade(student);
      await editListing(services, student, params.id, body);
      return listingDetail(services, student, params.id);
    },
  }),
  route({
    method: 'delete',
    path: '/listings/:id',
    summary: 'Remove your active listing',
    params: idParams,
    handle: ({ services, student, params }) => deleteListing(services, student, params.id),
  }),
];

export const listingsFeature: Feature = {
  routes: [...reading, ...selling],
};
