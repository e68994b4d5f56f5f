import { addMinutes } from 'date-fns';
import { describe, expect, test } from 'vitest';
import { ordersOf, useBags } from '../../testing/bags';
import { noticesOf, place, read, refusal } from '../../testing/market';
import { approve, approvedBag, buy, handOff } from '../../testing/trade';

const { market, shop, boughtBag, hearFromPayPal, listenToPayPal } = useBags();

describe('one payment for several items', () => {
  test('makes an order for each, with its own fees, and one hand-off and one notice for each seller', async () => {
    const { seller, other, placed, orders, moved, credit } = await boughtBag({ creditCents: 1500 });
    const [lamp, chair] = orders;
    expect([placed.status, placed.body.id]).toEqual([201, lamp.id]);
    expect(orders).toMatchObject([
      { itemCents: 1200, creditAppliedCents: 1200, chargedCents: 0, payoutCents: 1079, chatId: lamp.id },
      { itemCents: 3000, creditAppliedCents: 300, chargedCents: 2700, payoutCents: 2735, chatId: chair.id },
      { itemCents: 2000, creditAppliedCents: 0, chargedCents: 2000, payoutCents: 1815, chatId: lamp.id },
    ]);
    expect([(await moved()).captures, await credit()]).toEqual([[4700], 0]);
    expect(await noticesOf(seller, 'sold')).toMatchObject([
      { title: 'Sold: Lamp and 1 more', body: expect.stringContaining('$28.94') },
    ]);
    expect(await noticesOf(other, 'sold')).toMatchObject([{ title: 'Sold: Chair' }]);
  });

  const mailAbout = async ({ email }, words) =>
    (await market.world.mail(email)).filter(({ subject }) => subject.includes(words));

  test('mails a hand-off’s payouts as one', async () => {
    const { buyer, seller, orders } = await boughtBag();
    await Promise.all([orders[0], orders[2]].map((order) => handOff(market.world, order, buyer, seller)));
    await market.later({ minutes: 2 });
    expect(await mailAbout(seller, 'You were paid')).toMatchObject([
      {
        subject: 'You were paid $28.94 for Lamp and 1 more',
        text: expect.stringMatching(/^(?=.*\$10\.79 for Lamp)(?=.*\$18\.15 for Shelf)/s),
      },
    ]);
  });

  test.each([
    ['on day 21', () => market.later({ days: 21, minutes: 1 })],
    [
      'for a chargeback',
      async ({ paymentRef }) => {
        listenToPayPal();
        await market.control('/chargebacks', { captureId: paymentRef });
        await hearFromPayPal();
      },
    ],
  ])('mails a hand-off’s review as one, %s', async (_, hold) => {
    const { buyer, seller, orders } = await boughtBag();
    await hold(orders[0]);
    for (const { id } of orders) expect((await read(buyer, `/orders/${id}`)).status).toBe('disputed');
    expect(await mailAbout(seller, 'Under review')).toMatchObject([
      { subject: 'Under review: Lamp and 1 more' },
    ]);
    expect(await mailAbout(buyer, 'Under review')).toHaveLength(2);
    expect(await market.alertsAbout(`${orders[2].id} (Shelf) needs`)).toMatchObject([
      { text: expect.stringContaining('(Lamp) needs') },
    ]);
  });

  test('does not say that a lost line’s refund is on its way while it is held', async () => {
    const { db } = market.world.services;
    const { buyer, rival, listings, moved } = await shop();
    const checkout = await approvedBag(buyer, listings);
    await buy(rival, listings[1]);
    await db.reconciliation.updateMany({ data: { gapEndsAt: addMinutes(market.world.clock.now(), 1) } });
    await place(buyer, checkout);
    await market.world.drainJobs();

    expect(await noticesOf(buyer, 'checkout_ended')).toMatchObject([
      { body: expect.stringContaining('$30.00 has not been refunded yet') },
    ]);
    expect((await read(buyer, `/checkouts/${checkout.id}`)).lines[1].refund.checking).toBe(true);
    await db.reconciliation.updateMany({ data: { gapEndsAt: null } });
    await market.later({ minutes: 1 });
    expect((await moved()).refunds).toEqual([3000]);
  });

  test('gives back the credit and the charge of a line lost in a race, and pays the other sellers', async () => {
    const { buyer, seller, rival, listings, moved, credit } = await shop({ creditCents: 1500 });
    const checkout = await approvedBag(buyer, listings);
    await buy(rival, listings[1]);
    listenToPayPal();
    expect((await place(buyer, checkout)).status).toBe(201);
    await hearFromPayPal();

    expect((await read(buyer, `/checkouts/${checkout.id}`)).lines).toMatchObject([
      { ending: null, refund: null },
      { orderId: null, message: 'Item just sold', refund: { status: 'refunded', cents: 2700 } },
      { ending: null, refund: null },
    ]);
    expect(await noticesOf(buyer, 'checkout_ended')).toMatchObject([
      { title: 'Item just sold', body: expect.stringMatching(/Chair.*\$27\.00/) },
    ]);
    for (const order of await ordersOf(buyer, checkout)) {
      expect((await handOff(market.world, order, buyer, seller)).status).toBe('completed');
    }
    expect([await moved(), await credit()]).toEqual([
      { captures: [3000, 4700], refunds: [2700], payouts: [1079, 1815] },
      300,
    ]);
  });

  test('charges nothing when no line can be had, and refunds all if they go during the capture', async () => {
    const { buyer, seller, rival, other, listings, moved, credit } = await shop({ creditCents: 500 });
    const [lamp, , shelf] = listings;
    const [slow, late] = [await approvedBag(buyer, [lamp, shelf]), await approvedBag(other, [lamp, shelf])];
    await market.world.faults({ capture: 'pending' });
    expect((await place(buyer, slow)).status).toBe(202);
    await market.world.faults({});
    await seller.delete(`/listings/${lamp.id}`);
    await buy(rival, shelf);

    expect(refusal(await place(other, late))).toEqual([409, 'item_just_sold']);
    expect((await place(buyer, slow)).body.error.checkout).toMatchObject({
      ending: 'sold',
      refund: { cents: 2700 },
    });
    await market.world.drainJobs();
    expect([await moved(), await credit()]).toMatchObject([{ refunds: [2700] }, 500]);
    expect((await moved()).captures.toSorted()).toEqual([2000, 2700]);
  });

  test('never has two unfinished payments for one item', async () => {
    const { buyer, listings, moved } = await shop();
    const ids = listings.map(({ id }) => id);
    const start = (listingIds) => buyer.post('/checkouts', { listingIds });
    const single = (await buyer.post('/checkouts', { listingId: ids[0] })).body;
    await approve(single);

    const [first, second] = await Promise.all([start(ids.slice(0, 2)), start(ids.slice(0, 2))]);
    expect(second.body.id).toBe(first.body.id);
    expect(refusal(await place(buyer, single))).toEqual([422, 'checkout_expired']);

    await approve(first.body);
    await market.world.faults({ capture: 'lost_reply' });
    await place(buyer, first.body);
    expect((await start([ids[1]])).body).toMatchObject({ id: first.body.id, approveUrl: null });
    expect(refusal(await start(ids))).toEqual([409, 'payment_under_way']);
    expect([(await place(buyer, first.body)).status, (await moved()).captures]).toEqual([201, [4200]]);
  });

  test('refuses a list that is empty, too long or repeats itself, and names an item that is gone', async () => {
    const { buyer, rival, listings } = await shop();
    const ids = listings.map(({ id }) => id);
    const eleven = Array.from({ length: 11 }, () => crypto.randomUUID());
    for (const body of [
      {},
      { listingIds: [] },
      { listingIds: eleven },
      { listingIds: [ids[0], ids[0].toUpperCase()] },
      { listingId: ids[0], listingIds: ids },
    ]) {
      expect(refusal(await buyer.post('/checkouts', body))).toEqual([422, 'invalid_input']);
    }
    await buy(rival, listings[1]);
    expect((await buyer.post('/checkouts', { listingIds: ids })).body.error.fields).toEqual({
      listingIds: 'Chair: Item just sold',
    });
  });
});
