import { randomUUID } from 'node:crypto';
import { afterAll, expect, it } from 'vitest';
import { setLimitLifted } from '../../access/limit-lifts';
import { readSettings } from '../../platform/settings';
import { startWorld } from '../../testing/world';
import { ids, newCampus } from './testing';

const LIMITS = { ACTIVE_LISTINGS: '4', HOURLY_LISTINGS: '3', HOURLY_LISTING_EDITS: '20' };
const world = await startWorld({ environment: LIMITS });
afterAll(world.stop);

const lift = (seller) => setLimitLifted(world.services.db, { userId: seller.id, kind: 'listings' }, true);

it('allows 200 active listings, and 100 new ones and 300 edits an hour, by default', () => {
  const unset = Object.fromEntries(Object.keys(LIMITS).map((name) => [name, '']));
  expect(readSettings({ ...world.environment, ...unset }).listingLimits).toEqual({
    active: 200,
    hourly: 100,
    hourlyEdits: 300,
  });
});

it('limits new and active listings, also when sent at once or deleted again, until an admin lifts it', async () => {
  const { seller, publish, list } = await newCampus(world);
  const replies = await Promise.all([1, 2, 3, 4, 5].map(() => publish()));
  expect(replies.map(({ status }) => status).sort()).toEqual([201, 201, 201, 429, 429]);
  await seller.delete(`/listings/${ids((await seller.get('/me/listings')).body.items)[0]}`);
  expect((await publish()).body.error).toMatchObject({
    message: expect.stringMatching(/3 listings an hour. Try again in 6\d min/),
  });

  world.clock.advance({ hours: 1 });
  const draftId = randomUUID();
  await list();
  const last = await list({ draftId });
  expect(await publish()).toMatchObject({ status: 429, body: { error: { code: 'too_many_listings' } } });
  expect((await list({ draftId })).id).toBe(last.id);
  await lift(seller);
  expect((await publish()).status).toBe(201);
});

it('limits the edits of one listing, and never pausing or deleting it', async () => {
  const { seller, list } = await newCampus(world);
  const [busy, other] = [await list(), await list()];
  const edit = async ({ id }) =>
    (await seller.patch(`/listings/${id}`, { title: `Desk ${randomUUID().slice(0, 4)}` })).status;
  expect([await edit(busy), await edit(busy), await edit(busy), await edit(other)]).toEqual([
    200, 200, 429, 200,
  ]);
  expect((await seller.post('/me/listings/change', { action: 'pause', ids: [busy.id] })).status).toBe(200);
  await lift(seller);
  expect(await edit(busy)).toBe(200);
});
