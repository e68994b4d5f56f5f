import { describe, expect, test } from 'vitest';
import {
  approvedCheckout,
  noticesOf,
  place,
  read,
  refusal,
  startCheckout,
  useMarket,
} from '../../testing/market';
import { approve, buy } from '../../testing/trade';

const market = useMarket();
const NOTHING = { captures: [], refunds: [], payouts: [] };

describe('races', () => {
  test.each([
    ['acceptance 10: two buyers pay at once, and one is refunded with "Item just sold"', 2],
    ['three captures for one futon overlap: one order and two refunds', 3],
  ])('%s', async (_, count) => {
    const { world } = market;
    const { campus, listing, moved, listingStatus } = await market.stall({
      title: 'Futon',
      priceCents: 4000,
    });
    const buyers = await Promise.all(Array.from({ length: count }, () => world.student(campus)));
    const checkouts = await Promise.all(buyers.map((buyer) => approvedCheckout(buyer, listing)));
    market.overlapCaptures(count);
    const replies = await Promise.all(buyers.map((buyer, index) => place(buyer, checkouts[index])));
    await world.drainJobs();

    expect(replies.map(({ status }) => status).sort()).toEqual([201, ...Array(count - 1).fill(409)]);
    for (const [index, { status, body }] of replies.entries()) {
      if (status === 201) continue;
      expect(body.error).toMatchObject({ message: 'Item just sold', checkout: { refund: { cents: 4000 } } });
      expect(await noticesOf(buyers[index], 'checkout_ended')).toMatchObject([{ title: 'Item just sold' }]);
      expect((await read(buyers[index], `/checkouts/${checkouts[index].id}`)).refund.status).toBe('refunded');
    }
    expect(await moved()).toMatchObject({
      captures: Array(count).fill(4000),
      refunds: Array(count - 1).fill(4000),
    });
    expect(await listingStatus()).toBe('reserved');
  });

  test('a buyer who approves after the sale is never charged', async () => {
    const { campus, buyer, listing, moved } = await market.stall();
    const late = await approvedCheckout(buyer, listing);
    await buy(await market.world.student(campus), listing);
    await market.later({ minutes: 1 });
    expect(await noticesOf(buyer, 'checkout_ended')).toMatchObject([
      { body: expect.stringContaining('not charged') },
    ]);
    expect(refusal(await place(buyer, late))).toEqual([409, 'item_just_sold']);
    expect(await moved()).toMatchObject({ captures: [5000], refunds: [] });
  });

  test('the return URL, the app, a webhook and the sweeper finish one checkout at once', async () => {
    const { world } = market;
    const { buyer, listing, moved } = await market.stall();
    world.sandbox.setWebhookUrl(`${world.url}/paypal/webhook`);
    const checkout = await startCheckout(buyer, listing);
    const returnUrl = await approve(checkout);
    await world.sandbox.flushWebhooks();
    world.clock.advance({ minutes: 1 });
    const [back, first, second] = await Promise.all([
      fetch(returnUrl, { redirect: 'manual' }),
      place(buyer, checkout),
      place(buyer, checkout),
      world.drainJobs(),
      world.runDueWork(),
    ]);
    expect(back.headers.get('location')).toBe(
      `/app/checkout/${listing.id}?checkoutId=${checkout.id}&result=returned`,
    );
    expect((await read(buyer, '/orders')).items.map(({ id }) => id)).toEqual([first.body.id]);
    expect([second.body.id, (await read(buyer, `/checkouts/${checkout.id}`)).orderId]).toEqual([
      first.body.id,
      first.body.id,
    ]);
    expect((await moved()).captures).toEqual([5000]);
  });

  test('a buyer whose account was deleted as the checkout opened is not charged', async () => {
    const { buyer, listing, moved } = await market.stall();
    await approvedCheckout(buyer, listing);
    await market.world.services.db.user.update({ where: { id: buyer.id }, data: { deleted: true } });
    await market.world.runDueWork();
    expect(await moved()).toEqual(NOTHING);
  });

  test('a listing deleted while the card page is open takes no money and no credit', async () => {
    const { buyer, seller, listing, moved, credit } = await market.stallWithCredit();
    const checkout = await startCheckout(buyer, listing);
    await seller.delete(`/listings/${listing.id}`);
    await approve(checkout);
    expect((await place(buyer, checkout)).body.error).toMatchObject({
      code: 'checkout_changed',
      checkout: { ending: 'removed' },
    });
    expect([await moved(), await credit(), (await read(buyer, '/orders')).items]).toEqual([NOTHING, 500, []]);
  });

  test.each([
    [{ priceCents: 2500 }, 'The price changed from $30.00 to $25.00'],
    [{ priceCents: 4500 }, 'The price changed from $30.00 to $45.00'],
    [{ condition: 'fair' }, 'The seller edited this listing while you were paying'],
  ])('after an edit to %j the buyer must agree again', async (edit, message) => {
    const { buyer, seller, listing, moved } = await market.stall({ priceCents: 3000 });
    const checkout = await approvedCheckout(buyer, listing);
    await seller.patch(`/listings/${listing.id}`, edit);
    const { status, body } = await place(buyer, checkout);
    const itemCents = edit.priceCents ?? 3000;
    expect([status, body.error.message, body.error.checkout.currentItemCents]).toEqual([
      412,
      message,
      itemCents,
    ]);
    expect(await moved()).toEqual(NOTHING);
    expect((await buy(buyer, listing)).itemCents).toBe(itemCents);
  });

  test('an edit during the capture refunds the buyer and returns the credit', async () => {
    const { buyer, seller, listing, moved, credit } = await market.stallWithCredit();
    const checkout = await approvedCheckout(buyer, listing);
    await market.world.faults({ capture: 'pending' });
    await place(buyer, checkout);
    await seller.patch(`/listings/${listing.id}`, { priceCents: 2000 });
    await market.world.faults({});
    await market.world.runDueWork();
    expect(refusal(await place(buyer, checkout))).toEqual([412, 'checkout_changed']);
    expect([await moved(), await credit()]).toEqual([{ captures: [700], refunds: [700], payouts: [] }, 500]);
  });
});
