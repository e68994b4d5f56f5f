import { randomUUID } from 'node:crypto';
import { listingSchema } from '@campus-market/core/listings';
import { afterAll, expect, it } from 'vitest';
import { buy, handOff } from '../../testing/trade';
import { startWorld } from '../../testing/world';
import { everyCard } from '../testing';
import { DESK, ids, newCampus } from './testing';

const world = await startWorld();
afterAll(world.stop);

const away = await newCampus(world);
const { seller, buyer, publish, list } = await newCampus(world);
const upload = (student = seller) => world.photo(student);

it('acceptance 4: without PayPal, publishing asks for the link and lists nothing', async () => {
  const reply = await buyer.post('/listings', { ...DESK, photos: [(await upload(buyer)).id] });
  expect(reply).toMatchObject({ status: 422, body: { error: { code: 'paypal_required' } } });
  expect(reply.body.error.message).toMatch(/Link a PayPal account/);
  expect((await buyer.get('/me/listings')).body.items).toEqual([]);
});

it('acceptance 6: clothing cannot be offered for rent, when listed or by a later edit', async () => {
  const refusal = { status: 422, body: { error: { fields: { mode: 'Only books can be rented.' } } } };
  expect(await publish({ category: 'clothing', mode: 'rent' })).toMatchObject(refusal);
  const book = await list({ category: 'books', mode: 'rent' });
  expect(await seller.patch(`/listings/${book.id}`, { category: 'clothing' })).toMatchObject(refusal);
});

it('shows a buyer every field, the photos in order and only the username of the seller', async () => {
  const photos = [await upload(), await upload()].reverse();
  const fields = { isbn: '1-285-74155-2', author: 'Stewart', edition: '8', courseCode: 'math151' };
  const { id } = await list({ category: 'books', photos: ids(photos), ...fields });
  const { body } = await buyer.get(`/listings/${id}`);
  expect(listingSchema.strict().parse(body)).toMatchObject({
    isbn: '1285741552',
    courseCode: 'MATH 151',
    detail: 'MATH 151 · 8th ed.',
    photos,
    sellerUsername: seller.username,
    mine: false,
    status: 'active',
  });
  expect(JSON.stringify(body)).not.toContain('@');
});

it('publishes once when the same form is sent twice at once', async () => {
  const draftId = randomUUID();
  const [first, second] = await Promise.all([list({ draftId }), list({ draftId })]);
  expect(second.id).toBe(first.id);
});

it('takes a changed draft whose first reply was lost as an edit, or says that it has already sold', async () => {
  const draftId = randomUUID();
  const { id } = await list({ draftId, priceCents: 1500 });
  expect(await list({ draftId, priceCents: 15_000 })).toMatchObject({ id, priceCents: 15_000 });
  await seller.patch(`/listings/${id}`, { priceCents: 9000 });
  const repeated = await list({ draftId, priceCents: 15_000 });
  expect(repeated).toMatchObject({ id, priceCents: 9000 });

  await buy(buyer, repeated);
  expect(await publish({ draftId, priceCents: 20_000 })).toMatchObject({
    status: 409,
    body: { error: { code: 'already_published', listing: { id, status: 'reserved', priceCents: 9000 } } },
  });
});

it('refuses a title that cannot be seen, and keeps what joins an emoji', async () => {
  for (const title of ['\u200b\u200b\u200b\u200b', '\u3164\u2800\u2060 \u00ad', 'a\u200b\u200b'])
    expect((await publish({ title })).body.error.fields).toEqual({
      title: 'Title needs at least 3 characters.',
    });
  expect((await list({ title: 'Desk 👩‍💻' })).title).toBe('Desk 👩‍💻');
});

it('says how furniture gets out, and forgets it for another category', async () => {
  const carrying = { floor: 3, lift: true, helpsCarry: true };
  const listing = await list(carrying);
  expect(listing).toMatchObject(carrying);
  const { body } = await seller.patch(`/listings/${listing.id}`, { category: 'books' });
  expect(body).toMatchObject({ floor: null, lift: false, helpsCarry: false });
});

it("refuses contact details and another student's photo, naming the field", async () => {
  const withPhone = await publish({ description: 'Call (555) 201-8890 tonight' });
  expect(withPhone.body.error.fields).toEqual({ description: expect.stringContaining('phone number') });
  const borrowed = await publish({ photos: [(await upload(buyer)).id] });
  expect(borrowed).toMatchObject({
    status: 422,
    body: { error: { fields: { photos: expect.any(String) } } },
  });
});

it('edits only what is sent, and makes a revision only of a real change', async () => {
  const { id, createdAt } = await list({
    category: 'books',
    mode: 'rent',
    author: 'Stewart',
    edition: '8',
  });
  const revision = async () =>
    (await world.services.db.listing.findUniqueOrThrow({ where: { id } })).revision;
  await seller.patch(`/listings/${id}`, { priceCents: DESK.priceCents, author: 'Stewart' });
  expect(await revision()).toBe(1);
  const { body } = await seller.patch(`/listings/${id}`, { priceCents: 4500, edition: '' });
  expect(body).toMatchObject({
    priceCents: 4500,
    mode: 'rent',
    author: 'Stewart',
    edition: null,
    createdAt,
  });
  expect(await revision()).toBe(2);
});

it('lets only its seller change a listing, and hides it from other campuses', async () => {
  const path = `/listings/${(await list()).id}`;
  const replies = await Promise.all([
    buyer.patch(path, { priceCents: 100 }),
    buyer.delete(path),
    away.seller.get(path),
    away.seller.get(`${path}/similar`),
    away.seller.patch(path, { priceCents: 100 }),
    away.seller.delete(path),
    away.seller.put(path.replace('listings', 'favourites'), {}),
  ]);
  expect(replies.map((reply) => reply.status)).toEqual([403, 403, 404, 404, 404, 404, 404]);
});

it('takes a removed listing out of every list, and still says what became of it', async () => {
  const { id } = await list();
  expect((await seller.delete(`/listings/${id}`)).status).toBe(204);
  expect((await buyer.get(`/listings/${id}`)).body.status).toBe('removed');
  expect(ids([...(await everyCard(buyer)), ...(await seller.get('/me/listings')).body.items])).not.toContain(
    id,
  );
});

it("freezes a listing once it is bought, and counts the seller's trade when it completes", async () => {
  const listing = await list();
  const path = `/listings/${listing.id}`;
  const order = await buy(buyer, listing);
  for (const reply of [await seller.patch(path, { priceCents: 100 }), await seller.delete(path)]) {
    expect(reply).toMatchObject({ status: 422, body: { error: { code: 'listing_not_active' } } });
  }
  expect(ids([...(await everyCard(buyer)), ...(await everyCard(buyer, { q: 'oak desk' }))])).not.toContain(
    listing.id,
  );
  await handOff(world, order, buyer, seller);
  expect((await buyer.get(path)).body).toMatchObject({
    status: 'sold',
    sellerTrades: listing.sellerTrades + 1,
  });
  expect((await seller.get('/me/listings')).body.items[0]).toMatchObject({
    id: listing.id,
    status: 'sold',
    mine: true,
  });
});

it('dates a listing by the clock, whatever the zone of the database or the machine', async () => {
  expect(Math.abs(Date.parse((await list()).createdAt) - world.clock.now().getTime())).toBeLessThan(60_000);
});

it('tells those who favour a listing of a lower price, once', async () => {
  const { id } = await list();
  for (let times = 0; times < 2; times++) expect((await buyer.put(`/favourites/${id}`, {})).status).toBe(204);
  expect((await buyer.get('/favourites/ids')).body.ids).toEqual([id]);
  expect(ids((await buyer.get('/favourites')).body.items)).toEqual([id]);
  expect((await buyer.get(`/listings/${id}`)).body.favourite).toBe(true);
  const reprice = async (priceCents: number) => {
    await seller.patch(`/listings/${id}`, { priceCents });
    await world.runDueWork();
  };
  for (const priceCents of [4000, 6000, 4000]) await reprice(priceCents);
  await buyer.delete(`/favourites/${id}`);
  await reprice(3000);
  const drops = (await buyer.get('/notices')).body.items.filter(
    ({ kind }: { kind: string }) => kind === 'price_drop',
  );
  expect(drops).toMatchObject([{ listingId: id, body: 'Oak desk is now $40.00, down from $50.00.' }]);
});
