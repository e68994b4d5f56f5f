import { campusDate } from '@campus-market/core/rentals';
import { addDays } from 'date-fns';
import { afterAll, expect, it } from 'vitest';
import { buy } from '../../testing/trade';
import { startWorld } from '../../testing/world';
import { everyCard } from '../testing';
import { ids, newCampus } from './testing';

const world = await startWorld();
afterAll(world.stop);

const inFeed = async (student) => ids(await everyCard(student)).sort();
const own = async (seller, group = 'active') => (await seller.get(`/me/listings?group=${group}`)).body.items;
const change = (seller, action, listings) =>
  seller.post('/me/listings/change', { action, ids: ids(listings) });
const dayIn = (campus, days) => campusDate(campus.timeZone, addDays(world.clock.now(), days));
const subjects = async (student) => (await world.mail(student.email)).map(({ subject }) => subject);

async function pass(days) {
  world.clock.advance({ days });
  await world.runDueWork();
}

it('sorts My listings into active and sold, with the saves and offers of each', async () => {
  const { seller, buyer, list } = await newCampus(world);
  const [saved, bought] = [await list(), await list()];
  await buyer.put(`/favourites/${saved.id}`, {});
  await buyer.post('/offers', { listingId: saved.id, cents: 4000 });
  await buy(buyer, bought);
  expect(await own(seller)).toMatchObject([{ id: saved.id, saves: 1, offers: 1, pausedFor: [] }]);
  expect(await own(seller, 'sold')).toMatchObject([{ id: bought.id, saves: 0, status: 'reserved' }]);
});

it('cuts prices once however often it is asked, and skips what sold, changed or is not yours', async () => {
  const { seller, buyer, list } = await newCampus(world);
  const [desk, cheap, sold, repriced] = [
    await list(),
    await list({ priceCents: 110 }),
    await list(),
    await list(),
  ];
  const foreign = await (await newCampus(world)).list();
  await buyer.put(`/favourites/${desk.id}`, {});
  await buy(buyer, sold);
  await seller.patch(`/listings/${repriced.id}`, { priceCents: 9000 });

  const listings = [desk, cheap, sold, repriced, foreign].map(({ id, priceCents }) => ({ id, priceCents }));
  const replies = await Promise.all(
    [1, 2].map(() => seller.post('/me/listings/cut', { percent: 20, listings })),
  );
  for (const { body } of replies) expect(body).toEqual({ skippedIds: ids([sold, repriced, foreign]) });
  expect((await own(seller)).map(({ priceCents }) => priceCents)).toEqual([9000, 100, 4000]);
  expect((await buyer.get(`/listings/${desk.id}`)).body).toMatchObject({
    previousPriceCents: 5000,
    revision: 2,
  });
  await world.drainJobs();
  expect((await buyer.get('/notices')).body.items.filter(({ kind }) => kind === 'price_drop')).toHaveLength(
    1,
  );
});

it('shows no bargain for a price that was only raised and lowered again', async () => {
  const { seller, list } = await newCampus(world);
  const { id } = await list();
  const shown = [];
  for (const priceCents of [20_000, 5000, 4500, 6000])
    shown.push((await seller.patch(`/listings/${id}`, { priceCents })).body.previousPriceCents);
  expect(shown).toEqual([undefined, undefined, 5000, undefined]);
});

it('pauses, resumes and deletes several, and a paused listing says that it is unavailable', async () => {
  const { seller, buyer, list } = await newCampus(world);
  const [first, second, third] = [await list(), await list(), await list()];
  expect((await change(buyer, 'delete', [first])).body.skippedIds).toEqual([first.id]);
  await change(seller, 'pause', [first, second]);
  expect(await inFeed(buyer)).toEqual([third.id]);
  expect((await buyer.get(`/listings/${first.id}`)).body).toMatchObject({ available: false, pausedFor: [] });
  expect((await seller.get(`/listings/${first.id}`)).body.pausedFor).toEqual(['seller']);
  expect((await buyer.post('/checkouts', { listingId: first.id })).body.error.code).toBe(
    'seller_unavailable',
  );

  await change(seller, 'resume', [first]);
  for (let times = 0; times < 2; times++)
    expect((await change(seller, 'delete', [second, third])).body.skippedIds).toEqual([]);
  expect(await inFeed(buyer)).toEqual([first.id]);
  expect((await buyer.get(`/listings/${third.id}`)).body).toMatchObject({ status: 'removed', photos: [] });
});

it('hides everything while its seller is away, new and cancelled things too, and brings it back on the day', async () => {
  const { campus, seller, buyer, list } = await newCampus(world);
  const [shown, paused, reserved] = [await list(), await list(), await list()];
  await change(seller, 'pause', [paused]);
  const order = await buy(buyer, reserved);
  for (const days of [0, 400])
    expect((await seller.patch('/me', { awayUntil: dayIn(campus, days) })).body.error.fields).toHaveProperty(
      'awayUntil',
    );

  const awayUntil = dayIn(campus, 3);
  expect((await seller.patch('/me', { awayUntil })).body.awayUntil).toBe(awayUntil);
  const added = await list();
  await buyer.post(`/orders/${order.id}/cancel`, {});
  await pass(2);
  expect(await inFeed(buyer)).toEqual([]);
  await pass(1);
  expect(await inFeed(buyer)).toEqual(ids([shown, reserved, added]).sort());
  expect((await seller.get('/me')).body.awayUntil).toBeNull();

  await seller.patch('/me', { awayUntil: dayIn(campus, 30) });
  await seller.patch('/me', { awayUntil: null });
  expect(await inFeed(buyer)).toHaveLength(3);
});

it("pauses a seller's listings after their last day, tells them once, and resumes if the day moves", async () => {
  const { campus, seller, buyer, list } = await newCampus(world);
  const { id } = await list();
  const leaveIn = (days) =>
    seller.patch('/me', { pickup: { area: 'North', times: [], lastDay: dayIn(campus, days) } });
  await leaveIn(1);
  await pass(1);
  expect(await inFeed(buyer)).toEqual([id]);
  await pass(1);
  expect((await list()).pausedFor).toEqual(['last_day']);
  await pass(1);
  expect(await inFeed(buyer)).toEqual([]);
  expect(await subjects(seller)).toEqual(['Your listings are paused']);
  await leaveIn(100);
  expect(await inFeed(buyer)).toHaveLength(2);
});

it('asks "Still have it?" in one mail after 30 quiet days, and pauses what gets no answer', async () => {
  const { seller, buyer, list } = await newCampus(world);
  const [kept, edited, forgotten] = [await list(), await list(), await list()];
  await pass(29);
  expect(await subjects(seller)).toEqual([]);
  const fresh = await list();
  await pass(1);
  await pass(6);
  expect(await subjects(seller)).toEqual([expect.stringMatching(/Still have it\?.*Oak desk and 2 more/)]);
  expect((await own(seller)).map(({ asked }) => asked)).toEqual([false, true, true, true]);

  await change(seller, 'keep', [kept]);
  await seller.patch(`/listings/${edited.id}`, { priceCents: 4000 });
  await pass(1);
  expect(await inFeed(buyer)).toEqual(ids([kept, edited, fresh]).sort());
  await change(seller, 'resume', [forgotten]);
  await pass(8);
  expect(await inFeed(buyer)).toHaveLength(4);
});
