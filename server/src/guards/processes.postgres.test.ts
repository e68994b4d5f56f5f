import { existsSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { auditBooks } from '../admin/audit/audit';
import { watchEvents } from '../notices/testing';
import { apiClient, bodyOf } from '../testing/client';
import { startSeaweed } from '../testing/seaweed';
import { approve } from '../testing/trade';
import { startWorld } from '../testing/world';
import { joinChat } from '../trade/hand-offs/chat/testing';

let store, world, other;

beforeAll(async () => {
  store = await startSeaweed();
  world = await startWorld({ environment: store.settings });
  other = await world.addProcess();
});
afterAll(async () => {
  await world?.stop();
  await store?.stop();
});

it('carries one sale across two processes that share only PostgreSQL and the photo store', async () => {
  const [here, there] = [world.url, other.url];
  const campus = await world.campus();
  const buyer = await world.student(campus);

  const email = `seller@${campus.emailDomains[0]}`;
  bodyOf(await apiClient(there).post('/auth/start', { email }));
  const { token } = bodyOf(
    await apiClient(here).post('/auth/verify', { email, code: await world.codeMailedTo(email) }),
  );
  const seller = { token, on: (url) => apiClient(url, token) };
  bodyOf(await seller.on(here).put('/me/paypal', { email }));
  bodyOf(await seller.on(there).post('/me/paypal/verify', { code: await world.codeMailedTo(email) }));

  const photo = await world.photo(seller.on(there));
  const served = await (await fetch(here + photo.url)).arrayBuffer();
  expect(await sharp(served).metadata()).toMatchObject({ format: 'jpeg', width: 64 });
  expect((await store.keys()).filter((key) => key.startsWith(photo.id))).toHaveLength(2);
  expect(existsSync(join(world.environment.DATA_DIR, 'photos'))).toBe(false);

  const listing = await world.listing(seller.on(here), { photos: [photo.id] });
  expect(bodyOf(await buyer.on(there).get('/listings?q=desk')).items).toMatchObject([{ id: listing.id }]);
  const checkout = bodyOf(await buyer.on(here).post('/checkouts', { listingId: listing.id }));
  await approve(checkout);
  const order = bodyOf(await buyer.on(there).post('/orders', { checkoutId: checkout.id }));

  const [buyersChat, sellersChat] = [
    await joinChat(here, buyer, order.id),
    await joinChat(there, seller, order.id),
  ];
  await buyersChat.say('Noon at the library?');
  expect(await sellersChat.next()).toMatchObject({ text: 'Noon at the library?' });
  await sellersChat.say('See you there.');
  expect(await buyersChat.next()).toMatchObject({ text: 'See you there.' });

  const buyersApp = await watchEvents(here, buyer);
  // Only the other process runs jobs, so it pays out a hand-off that this one records.
  bodyOf(await seller.on(there).post(`/orders/${order.id}/confirm`, {}));
  bodyOf(await buyer.on(here).post(`/orders/${order.id}/confirm`, {}));
  await expect.poll(async () => bodyOf(await buyer.get(`/orders/${order.id}`)).status).toBe('completed');
  await expect.poll(() => buyersApp.frames).toContainEqual({ type: 'wallet' });
  expect((await world.ledger()).payouts).toEqual([{ receiver: email, cents: 4575 }]);
  expect(await auditBooks(world.services)).toEqual([]);

  bodyOf(await seller.on(here).post('/auth/sign-out'));
  await sellersChat.closed;
  expect((await seller.on(there).get('/me')).status).toBe(401);
  buyersChat.socket.close();
});

it('removes from the store a photo that no listing took', async () => {
  await other.kill();
  const photo = await world.photo(await world.student(await world.campus()));
  expect((await fetch(world.url + photo.thumbUrl)).status).toBe(200);

  world.clock.advance({ days: 8 });
  await world.runDueWork();

  expect((await store.keys()).filter((key) => key.startsWith(photo.id))).toEqual([]);
  expect((await fetch(world.url + photo.thumbUrl)).status).toBe(404);
});
