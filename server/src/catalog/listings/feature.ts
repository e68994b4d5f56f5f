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
  route('GET /listings', ({ services, student, query }) => {
    if (query.campus && query.campus.toLowerCase() !== student.campusId) {
      throw new ApiError(403, 'other_campus', 'You can only browse your own campus.');
    }
    const text = query.q?.trim();
    return text ? searchListings(services, student, text, query) : browse(services, student, query);
  }),
  route('GET /listings/new-count', async ({ services, student, query }) => ({
    count: await countNewer(services, student.campusId, query, new Date(query.since)),
  })),
  route('GET /listings/:id', ({ services, student, params }) => listingDetail(services, student, params.id)),
  route('GET /me/listings', ({ services, student, query }) =>
    personalList(services, student, 'selling', query.cursor),
  ),
];

const selling = [
  route('POST /listings', async ({ services, student, body }) => {
    assertMayTrade(student);
    return listingDetail(services, student, await publishListing(services, student, body));
  }),
  route('PATCH /listings/:id', async ({ services, student, params, body }) => {
    assertMayTrade(student);
    await editListing(services, student, params.id, body);
    return listingDetail(services, student, params.id);
  }),
  route('DELETE /listings/:id', ({ services, student, params }) =>
    deleteListing(services, student, params.id),
  ),
];

export const listingsFeature: Feature = {
  routes: [...reading, ...selling],
};
