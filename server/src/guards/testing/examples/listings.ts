import { ofListing } from '../reach';
import { BOOK } from '../scene';

const SELLERS_OWN = { classmate: 403, outsider: 404 };
const asSeller = ({ listing }) => ({ as: 'seller', id: listing.id, others: SELLERS_OWN });

export const examples = {
  'POST /photos': async ({ world, listing }) => {
    const body = new FormData();
    body.set('photo', await (await fetch(world.url + listing.photos[0].url)).blob());
    return { body };
  },
  'GET /photos/:file': ({ listing }) => ({ id: listing.photos[0].url.split('/').at(-1) }),
  'GET /listings/:id': ofListing,
  'GET /me/listings': () => ({ as: 'seller' }),
  'POST /me/listings/change': ({ listing }) => ({
    as: 'seller',
    body: { action: 'keep', ids: [listing.id] },
  }),
  'POST /me/listings/cut': ({ listing: { id, priceCents } }) => ({
    as: 'seller',
    body: { percent: 10, listings: [{ id, priceCents }] },
  }),
  'GET /listing-hints': () => ({ query: { isbn: BOOK.isbn, title: BOOK.title } }),
  'POST /listings': ({ listing }) => ({
    as: 'seller',
    body: { ...BOOK, photos: [listing.photos[0].id] },
    others: { classmate: 422, outsider: 422 },
  }),
  'PATCH /listings/:id': (scene) => ({ ...asSeller(scene), body: { priceCents: 2500 } }),
  'DELETE /listings/:id': asSeller,
};
