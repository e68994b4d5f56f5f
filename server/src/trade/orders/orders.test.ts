import { describe, expect, test } from 'vitest';
import { noticesOf, read, refusal, useMarket, walletOf } from '../../testing/market';
import { buy, giveCredit } from '../../testing/trade';

const market = useMarket();
const texts = (order) => order.timeline.map(({ text }) => text);

describe('cancelling', () => {
  test('acceptance 11: a cancel refunds the card, restores the credit and relists the item', async () => {
    const { buyer, seller, listing, moved } = await market.stall({ priceCents: 1200 });
    await giveCredit(market.world, buyer, 500);
    const path = `/orders/${(await buy(buyer, listing, { useCredit: true })).id}`;
    const replies = await Promise.all([buyer.post(`${path}/cancel`), buyer.post(`${path}/cancel`)]);
    expect(replies.map(({ body }) => body.status)).toEqual(['cancelled', 'cancelled']);
    await market.world.drainJobs();

    expect(await moved()).toEqual({ captures: [700], refunds: [700], payouts: [] });
    expect(await read(buyer, `/listings/${listing.id}`)).toMatchObject({
      status: 'active',
      createdAt: listing.createdAt,
    });
    expect(await walletOf(buyer)).toMatchObject({ creditCents: 500, pointsBalance: 0 });
    expect(texts(await read(buyer, path))).toEqual([
      'You paid $12.00',
      'You cancelled the order',
      '$7.00 refunded to your card',
    ]);
    expect(await noticesOf(seller, 'cancelled')).toHaveLength(1);
    expect(refusal(await seller.post(`${path}/confirm`, {}))).toEqual([422, 'not_allowed']);
  });

  test.each(['buyer', 'seller'])('nobody can cancel once the %s has confirmed', async (role) => {
    const sale = await market.sale();
    await sale[role].post(`${sale.path}/confirm`, {});
    for (const side of [sale.buyer, sale.seller]) {
      expect(refusal(await side.post(`${sale.path}/cancel`))).toEqual([422, 'not_allowed']);
    }
  });

  test('an order keeps its own copy of the listing', async () => {
    const { buyer, seller, listing, path } = await market.sale({ dimensions: '48 x 24 in' });
    await seller.post(`${path}/cancel`);
    await seller.patch(`/listings/${listing.id}`, { title: 'Pine desk', dimensions: '1 x 1 in' });
    expect((await read(buyer, path)).listing).toMatchObject({
      title: 'Oak desk',
      dimensions: '48 x 24 in',
      photos: [{ id: listing.photos[0].id }],
    });
  });
});

test('lists put the orders that need me first, and page without a repeat or a gap', async () => {
  const { buyer, seller, listing } = await market.stall();
  const listings = [
    listing,
    ...(await Promise.all(Array.from({ length: 22 }, () => market.world.listing(seller)))),
  ];
  const ids = [];
  for (const each of listings) ids.unshift((await buy(buyer, each)).id);
  const pages = async () => {
    const first = await read(seller, '/orders?role=selling');
    const second = await read(seller, `/orders?role=selling&cursor=${first.nextCursor}`);
    expect([first.items.length, second.nextCursor]).toEqual([20, null]);
    return [...first.items, ...second.items].map(({ id }) => id);
  };
  const confirm = (some) => Promise.all(some.map((id) => seller.post(`/orders/${id}/confirm`, {})));

  await confirm(ids.slice(0, 2));
  expect(await pages()).toEqual([...ids.slice(2), ...ids.slice(0, 2)]);
  await confirm(ids.slice(2, 6));
  expect(await pages()).toEqual([...ids.slice(6), ...ids.slice(0, 6)]);
  expect(await read(seller, '/orders/badge')).toEqual({ count: 17, buying: 0, selling: 17 });
  expect((await read(seller, '/orders?role=buying')).items).toEqual([]);
  expect((await seller.get('/orders?cursor=nonsense')).status).toBe(422);
  // Left open, each would be reminded of and reviewed whenever a later test moves the clock.
  await market.world.services.db.order.updateMany({
    data: { remindAt: null, reviewAt: new Date('2100-01-01') },
  });
});
