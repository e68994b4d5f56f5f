import { randomUUID } from 'node:crypto';
import { afterAll, expect, it, vi } from 'vitest';
import { adminBrowser, signedInAdmin } from '../../admin/pages/testing';
import { buy, handOff } from '../../testing/trade';
import { startWorld } from '../../testing/world';
import { ids, newCampus } from '../listings/testing';
import { privatePhotoOf } from './photo-urls';
import { holdPhotos } from './photo-use';

const world = await startWorld();
afterAll(world.stop);

const statuses = (...paths) =>
  Promise.all(paths.map(async (path) => (await world.anonymous.get(path)).status));
const photosOf = (student, length) => Promise.all(Array.from({ length }, () => world.photo(student)));

it("serves a listing's thumbnail again without a statement", async () => {
  const [{ thumbUrl }] = (await (await newCampus(world)).list()).photos;
  await statuses(thumbUrl);
  const rows = vi.spyOn(world.services, 'rows');
  expect(await statuses(thumbUrl, thumbUrl)).toEqual([200, 200]);
  expect(rows).not.toHaveBeenCalled();
  rows.mockRestore();
});

it("hides a removed listing's photos at once, but for its order's sides and the admin", async () => {
  const { seller, buyer, list } = await newCampus(world);
  const [own, shared] = await photosOf(seller, 2);
  const other = await buy(buyer, await list({ photos: [shared.id] }));
  const listing = await list({ photos: ids([own, shared]) });
  const order = await buy(buyer, listing);
  await buyer.post(`/orders/${order.id}/cancel`, {});
  expect(await statuses(own.url, own.thumbUrl)).toEqual([200, 200]);

  await seller.delete(`/listings/${listing.id}`);
  const wrongKeys = [other.id, listing.id, 'x'].map((key) => `${own.url}?for=${key}`);
  expect(await statuses(own.url, own.thumbUrl, ...wrongKeys)).toEqual([404, 404, 404, 404, 404]);
  expect(await statuses(shared.url, order.listing.photos[0].url)).toEqual([200, 200]);
  expect((await world.anonymous.get(order.listing.photos[0].url)).headers.get('cache-control')).toMatch(
    /^private/,
  );
  expect((await (await signedInAdmin(world)).get(own.url)).headers.get('content-type')).toBe('image/jpeg');
  expect((await adminBrowser(world).get(own.url)).path).toMatch(/sign-in/);
});

it("hides a deleted account's photos, sold and unlisted ones too", async () => {
  const { seller, buyer, list } = await newCampus(world);
  const [sold, active, draft] = await photosOf(seller, 3);
  await list({ photos: [active.id] });
  const order = await handOff(world, await buy(buyer, await list({ photos: [sold.id] })), buyer, seller);
  expect(await statuses(sold.url, active.url, draft.url)).toEqual([200, 200, 200]);
  expect((await seller.delete('/me')).status).toBe(204);
  expect(await statuses(sold.url, active.url, draft.url, order.listing.photos[0].url)).toEqual([
    404, 404, 404, 200,
  ]);
});

it('deletes a photo a week after its last use, and never one that a listing, an order or evidence holds', async () => {
  const { seller, buyer, list } = await newCampus(world);
  const photos = await photosOf(seller, 6);
  const [, dropped, kept, shared, ordered, evidence] = photos;
  const edited = await list({ photos: ids([dropped, kept, shared]) });
  await seller.patch(`/listings/${edited.id}`, { photos: [kept.id] });
  await list({ photos: [shared.id] });
  const cancelled = await list({ photos: ids([ordered, shared]) });
  await buyer.post(`/orders/${(await buy(buyer, cancelled)).id}/cancel`, {});
  expect((await seller.delete(`/listings/${cancelled.id}`)).status).toBe(204);
  const held = { recordId: randomUUID(), ownerId: seller.id, ids: ids([evidence, kept]) };
  await world.services.db.$transaction((tx) => holdPhotos(world.services, tx, held));

  const storedAfter = async (days) => {
    world.clock.advance({ days });
    await world.runDueWork();
    return Promise.all(
      photos.map(async ({ id }) => (await world.services.photoStore.get(`${id}.jpg`)) !== null),
    );
  };
  expect(await storedAfter(6)).toEqual([true, true, true, true, true, true]);
  expect(await storedAfter(2)).toEqual([false, false, true, true, true, true]);
  expect(
    await statuses(kept.url, shared.url, evidence.url, privatePhotoOf(evidence.id, held.recordId).url),
  ).toEqual([200, 200, 404, 200]);
});
