import { assertMayTrade } from '../../access/standing';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { sql } from '../../platform/sql';
import { readPage } from '../feed/feed';
import { deleteListing, editListing } from './change-listing';
import { listingDetail } from './listing-detail';
import { publishListing } from './publish-listing';

const reading = [
  route('GET /listings/:id', ({ services, student, params }) => listingDetail(services, student, params.id)),
  route('GET /me/listings', ({ services, student, query }) =>
    readPage(services, student, [sql`l.seller_id = ${student.id} AND l.status <> 'removed'`], query),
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
