import { ofListing, plain } from '../reach';

export const examples = {
  'GET /listings': ({ listing }) => ({
    query: { campus: listing.campusId },
    others: { classmate: null, outsider: 403 },
  }),
  'GET /listings/new-count': () => ({ query: { since: '2020-01-01T00:00:00.000Z' } }),
  'GET /listings/:id/similar': ofListing,
  'GET /search/suggestions': () => ({ query: { q: 'calc' } }),
  'GET /search/shelf': () => ({ query: { q: 'MATH 151' } }),
  'GET /search/areas': plain,
  'GET /me/courses': plain,
  'PUT /me/courses': () => ({ body: { text: 'MATH 151' } }),
  'GET /search/demand': () => ({ query: { title: 'lamp' } }),
};
