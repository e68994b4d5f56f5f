import { givePoints } from '../../rewards/testing';
import { apiClient, bodyOf } from '../../testing/client';
import { approve } from '../../testing/trade';
import { BOOK, meetupAt } from './scene';

/** What a classmate and a student of another campus get when they name the record. `null`: they may. */
const PRIVATE = { classmate: 404, outsider: 404 };
const CAMPUS_WIDE = { classmate: null, outsider: 404 };
const SELLERS_OWN = { classmate: 403, outsider: 404 };
const NO_EFFECT = { classmate: 204, outsider: 204 };

const ofOrder = ({ order }) => ({ id: order.id, others: PRIVATE });
const ofCheckout = ({ checkout }) => ({ id: checkout.id, others: PRIVATE });
const ofListing = ({ listing }) => ({ id: listing.id, others: CAMPUS_WIDE });
const asSeller = ({ listing }) => ({ as: 'seller', id: listing.id, others: SELLERS_OWN });
const plain = () => ({});

/**
 * One good request for every route, as the buyer unless `as` says otherwise.
 * A new route fails the guard tests until it has a line here.
 */
export const EXAMPLES = {
  'GET /health': plain,
  'GET /openapi.json': plain,
  'POST /auth/start': ({ people }) => ({ body: { email: people.buyer.email } }),
  'POST /auth/verify': async ({ world, people: { buyer } }) => {
    bodyOf(await world.anonymous.post('/auth/start', { email: buyer.email }));
    return { body: { email: buyer.email, code: await world.codeMailedTo(buyer.email) } };
  },
  'POST /auth/sign-out': plain,
  'GET /me': plain,
  'PATCH /me': () => ({ body: { notifyAlerts: false } }),
  'DELETE /me': () => ({ as: 'classmate' }),
  'PUT /me/paypal': ({ people }) => ({ body: { email: people.buyer.paypalEmail } }),
  'POST /me/paypal/verify': async ({ world, people: { buyer } }) => {
    const email = `new-${buyer.paypalEmail}`;
    bodyOf(await buyer.put('/me/paypal', { email }));
    return { body: { code: await world.codeMailedTo(email) } };
  },
  'GET /notices': plain,
  'POST /notices/read': ({ notice }) => ({ body: { ids: [notice.id] }, others: NO_EFFECT }),

  'POST /photos': async ({ world, listing }) => {
    const body = new FormData();
    body.set('photo', await (await fetch(world.url + listing.photos[0].url)).blob());
    return { body };
  },
  'GET /photos/:file': ({ listing }) => ({ id: listing.photos[0].url.split('/').at(-1) }),
  'GET /listings': ({ listing }) => ({
    query: { campus: listing.campusId },
    others: { classmate: null, outsider: 403 },
  }),
  'GET /listings/new-count': () => ({ query: { since: '2020-01-01T00:00:00.000Z' } }),
  'GET /listings/:id': ofListing,
  'GET /listings/:id/similar': ofListing,
  'GET /me/listings': () => ({ as: 'seller' }),
  'POST /listings': ({ listing }) => ({
    as: 'seller',
    body: { ...BOOK, photos: [listing.photos[0].id] },
    others: { classmate: 422, outsider: 422 },
  }),
  'PATCH /listings/:id': (scene) => ({ ...asSeller(scene), body: { priceCents: 2500 } }),
  'DELETE /listings/:id': asSeller,
  'GET /favourites': plain,
  'GET /favourites/ids': plain,
  'PUT /favourites/:id': ofListing,
  'DELETE /favourites/:id': async ({ listing, people }) => {
    bodyOf(await people.buyer.put(`/favourites/${listing.id}`));
    return { id: listing.id, others: NO_EFFECT };
  },
  'GET /search/suggestions': () => ({ query: { q: 'calc' } }),
  'GET /search/shelf': () => ({ query: { q: 'MATH 151' } }),
  'GET /search/demand': () => ({ query: { title: 'lamp' } }),
  'GET /saved-searches': plain,
  'POST /saved-searches': () => ({ body: { q: 'sofa' } }),
  'DELETE /saved-searches/:id': ({ savedSearch }) => ({ id: savedSearch.id, others: PRIVATE }),

  'GET /fees': plain,
  'POST /checkouts': ({ listing }) => ({ body: { listingId: listing.id }, others: CAMPUS_WIDE }),
  'GET /checkouts': plain,
  'GET /checkouts/:id': ofCheckout,
  'DELETE /checkouts/:id': ofCheckout,
  'POST /orders': async ({ checkout }) => {
    await approve(checkout);
    return { body: { checkoutId: checkout.id }, others: PRIVATE };
  },
  'GET /paypal/return': () => ({ query: { token: 'UNKNOWN' } }),
  'GET /paypal/cancel': () => ({ query: { token: 'UNKNOWN' } }),
  'POST /paypal/webhook': () => ({ body: { id: 'unsigned' }, status: 400 }),
  'GET /orders': plain,
  'GET /orders/badge': plain,
  'GET /orders/earnings': () => ({ as: 'seller' }),
  'GET /orders/:id': ofOrder,
  'POST /orders/:id/confirm': (scene) => ({
    ...ofOrder(scene),
    as: 'seller',
    body: { code: scene.order.handoffCode },
  }),
  'POST /orders/:id/cancel': ofOrder,
  'POST /orders/:id/return': async ({ lentBook }) => ({
    ...ofOrder({ order: await lentBook() }),
    as: 'seller',
    body: { relist: true },
  }),
  'PUT /orders/:id/meetup': (scene) => ({ ...ofOrder(scene), body: meetupAt(scene.world, 'Student union') }),
  'POST /orders/:id/meetup/accept': (scene) => ({
    ...ofOrder(scene),
    body: { revision: scene.meetup.revision },
  }),
  'GET /orders/:id/meetup.ics': ofOrder,
  'GET /chat/unread': plain,
  'GET /chat/:id/messages': ofOrder,
  'POST /reports': ({ order }) => ({
    body: { orderId: order.id, reason: 'other', text: 'Rude.' },
    others: PRIVATE,
  }),

  'GET /points': plain,
  'GET /points/months': plain,
  'POST /points/redeem': async ({ world, people }) => {
    await givePoints(world.services, people.buyer.id, 500);
    return { body: { points: 500 } };
  },
};

export const nameOf = (route) => `${route.method.toUpperCase()} ${route.path}`;

export async function exampleOf(route, scene) {
  return { as: 'buyer', ...(await EXAMPLES[nameOf(route)](scene)) };
}

/** `id` and a `query` given as text go out as they are, so that they can be malformed. */
export function send(url, token, route, { id, query, body }) {
  const search = typeof query === 'string' ? query : String(new URLSearchParams(query));
  return apiClient(url, token)[route.method](`${route.path.replace(/:\w+/, () => id)}?${search}`, body);
}
