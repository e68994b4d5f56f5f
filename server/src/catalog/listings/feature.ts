import { assertMayTrade } from '../../access/standing';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { listingHints } from '../hints/listing-hints';
import { sweepAbsences } from './absences';
import { changeListings, cutPrices } from './bulk-changes';
import { deleteListing, editListing } from './change-listing';
import { listingDetail } from './listing-detail';
import { ownListings } from './own-listings';
import { publishListing } from './publish-listing';
import { sweepQuietListings } from './quiet-listings';

const reading = [
  route('GET /listings/:id', ({ services, student, params }) => listingDetail(services, student, params.id)),
  route('GET /me/listings', ({ services, student, query }) => ownListings(services, student, query)),
  route('GET /listing-hints', ({ services, student, query }) => listingHints(services, student, query)),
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
  route('POST /me/listings/change', ({ services, student, body }) => changeListings(services, student, body)),
  route('POST /me/listings/cut', ({ services, student, body }) => cutPrices(services, student, body)),
];

export const listingsFeature: Feature = {
  routes: [...reading, ...selling],
  sweeps: [
    { name: 'absent-sellers', every: 'hour', run: sweepAbsences },
    { name: 'quiet-listings', every: 'hour', run: sweepQuietListings },
  ],
};
