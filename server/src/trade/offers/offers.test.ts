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
import { approvedBag, buy } from '../../testing/trade';

const market = useMarket();

const offer = (buyer, listing, cents) => buyer.post('/offers', { listingId: listing.id, cents });
const answer = (student, { id }, kind, cents) => student.post(`/offers/${id}/${kind}`, { cents });
const statusOf = async (student, { id }) => (await read(student, `/offers/${id}`)).status;
const priceFor = async (buyer, listing) => (await startCheckout(buyer, listing)).itemCents;

/** $35 offered for a $50 desk. */
async function offered() {
  const stall = await market.stall();
  const rival = await market.world.student(stall.campus);
  return { ...stall, rival, made: (await offer(stall.buyer, stall.listing, 3500)).body };
}

async function agreed() {
  const scene = await offered();
  await answer(scene.seller, scene.made, 'accept', 3500);
  return scene;
}

describe('offers', () => {
  test('one is countered, accepted and paid, with fees on the agreed price, and the others end', async () => {
    const { buyer, seller, rival, listing, made } = await offered();
    const other = (await offer(rival, listing, 3000)).body;
    expect((await read(seller, '/offers')).items).toMatchObject([
      { cents: 3500, payoutCents: 3195, needsMe: true },
      { cents: 3000, payoutCents: 2735 },
    ]);
    expect((await answer(seller, made, 'counter', 4000)).body).toMatchObject({ id: made.id, needsMe: false });
    expect(refusal(await answer(buyer, made, 'accept', 3500))).toEqual([412, 'offer_changed']);
    expect((await answer(buyer, made, 'accept', 4000)).body).toMatchObject({
      status: 'agreed',
      payoutCents: null,
      history: [
        { kind: 'offer', cents: 3500 },
        { kind: 'counter', by: 'seller' },
        { kind: 'accept', cents: 4000 },
      ],
    });
    expect(await priceFor(rival, listing)).toBe(5000);
    expect((await read(rival, `/listings/${listing.id}/offers`)).items).toMatchObject([{ id: other.id }]);

    const order = await buy(buyer, listing);
    expect(order).toMatchObject({ itemCents: 4000, platformFeeCents: 320, payoutCents: 3655 });
    expect(await noticesOf(rival, 'offer_ended')).toHaveLength(1);
    await seller.post(`/orders/${order.id}/cancel`);
    expect([
      await statusOf(buyer, made),
      await statusOf(rival, other),
      await priceFor(buyer, listing),
    ]).toEqual(['paid', 'sold', 5000]);
  });

  test('nobody accepts their own amount, a counter moves towards the price, and a repeat changes nothing', async () => {
    const { buyer, seller, listing, made } = await offered();
    expect((await offer(buyer, listing, 3500)).body).toEqual(made);
    expect(refusal(await answer(buyer, made, 'accept', 3500))).toEqual([422, 'not_allowed']);
    for (const cents of [3500, 5000])
      expect(refusal(await answer(seller, made, 'counter', cents))).toEqual([422, 'invalid_input']);

    const twice = (...call) => Promise.all([answer(...call), answer(...call)]);
    for (const [student, kind, cents] of [
      [seller, 'counter', 4500],
      [buyer, 'counter', 4000],
      [seller, 'decline', 4000],
    ]) {
      expect((await twice(student, made, kind, cents)).map(({ status }) => status)).toEqual([200, 200]);
    }
    expect((await read(buyer, `/offers/${made.id}`)).history).toHaveLength(4);
    expect(refusal(await answer(seller, made, 'accept', 4000))).toEqual([422, 'offer_closed']);
  });

  test('an amount is from half the price to just under it, three to a listing and 25 a day', async () => {
    const { buyer, seller, listing } = await market.stall({ priceCents: 4999 });
    for (const cents of [2499, 4999, -1, 30.5])
      expect(refusal(await offer(buyer, listing, cents))).toEqual([422, 'invalid_input']);
    expect(refusal(await offer(seller, listing, 3000))).toEqual([422, 'own_listing']);
    const tries = await Promise.all([2500, 2600, 2700, 4998].map((cents) => offer(buyer, listing, cents)));
    expect(tries.map(({ status }) => status).sort()).toEqual([201, 201, 201, 429]);
    expect((await read(seller, '/offers')).items).toHaveLength(1);

    const more = await Promise.all(Array.from({ length: 8 }, () => market.world.listing(seller)));
    const day = await Promise.all(
      more.flatMap((each) => [3000, 3100, 3200].map((cents) => offer(buyer, each, cents))),
    );
    expect(day.filter(({ status }) => status === 201)).toHaveLength(22);
    await market.later({ hours: 25 });
    expect((await offer(buyer, await market.world.listing(seller), 3000)).status).toBe(201);
  });

  test('a firm price takes none; a private amount accepts at once, until the price is raised', async () => {
    const { campus, buyer, seller, listing } = await market.stall();
    const setTerms = (terms) => seller.put(`/listings/${listing.id}/offer-terms`, terms);
    await setTerms({ firm: true });
    expect(refusal(await offer(buyer, listing, 4500))).toEqual([422, 'price_firm']);

    expect((await setTerms({ firm: false, autoAcceptCents: 4200 })).body.autoAcceptCents).toBe(4200);
    expect((await read(buyer, `/listings/${listing.id}/offers`)).autoAcceptCents).toBeNull();
    expect((await offer(buyer, listing, 4199)).body.status).toBe('open');
    expect((await offer(buyer, listing, 4200)).body.status).toBe('agreed');
    expect(refusal(await offer(buyer, listing, 3000))).toEqual([422, 'already_agreed']);

    await seller.patch(`/listings/${listing.id}`, { priceCents: 9000 });
    expect((await offer(await market.world.student(campus), listing, 4500)).body.status).toBe('open');
  });

  test('the buyer pays the lower of the agreed and the listed price, and any other edit ends the agreement', async () => {
    const { buyer, seller, listing, made } = await agreed();
    for (const [edit, cents] of [
      [{ priceCents: 6000 }, 3500],
      [{ priceCents: 3000 }, 3000],
      [{ priceCents: 5000, condition: 'new' }, 5000],
    ]) {
      await seller.patch(`/listings/${listing.id}`, edit);
      expect(await priceFor(buyer, listing)).toBe(cents);
    }
    expect(await statusOf(seller, made)).toBe('ended');
    await market.later({ minutes: 1 });
    expect(await noticesOf(buyer, 'offer_ended')).toHaveLength(1);
    const stale = await buyer.post('/offers', { listingId: listing.id, cents: 3000, expectedRevision: 1 });
    expect(refusal(stale)).toEqual([412, 'listing_edited']);
  });

  test('an answer and an agreed price each have 24 hours, and a card page opened in time keeps its price', async () => {
    const [unanswered, unpaid, paying] = [await offered(), await agreed(), await agreed()];
    market.world.clock.advance({ hours: 23, minutes: 50 });
    const checkout = await approvedCheckout(paying.buyer, paying.listing);
    market.world.clock.advance({ minutes: 15 });

    expect(refusal(await answer(unanswered.seller, unanswered.made, 'accept', 3500))).toEqual([
      422,
      'offer_closed',
    ]);
    expect(await priceFor(unpaid.buyer, unpaid.listing)).toBe(5000);
    expect((await place(paying.buyer, checkout)).body.itemCents).toBe(3500);
    expect((await offer(unpaid.buyer, unpaid.listing, 3500)).body.status).toBe('open');
  });

  test('an agreed price reserves nothing, and a block or a deleted account ends an offer', async () => {
    const [sold, blocked, deleted] = [await agreed(), await offered(), await offered()];
    await buy(sold.rival, sold.listing);
    await blocked.seller.put(`/blocks/${blocked.buyer.username}`);
    await deleted.buyer.delete('/me');
    expect(
      await Promise.all([sold, blocked, deleted].map(({ seller, made }) => statusOf(seller, made))),
    ).toEqual(['sold', 'ended', 'ended']);
    expect(refusal(await offer(blocked.buyer, blocked.listing, 4000))).toEqual([422, 'seller_unavailable']);
  });

  test('a seller is mailed a link to an offer that they have not seen after a minute', async () => {
    const [away, present] = [await offered(), await offered()];
    await present.seller.post(`/offers/${present.made.id}/seen`);
    await market.later({ minutes: 2 });
    expect(await market.world.mail(away.seller.email)).toMatchObject([
      {
        subject: 'Offer: $35 for Oak desk',
        text: expect.stringMatching(`31\\.95[^]*/app/offer/${away.made.id}`),
      },
    ]);
    expect(await market.world.mail(present.seller.email)).toEqual([]);
  });
});

describe('the bag', () => {
  const add = (buyer, listings) => buyer.post('/bag', { listingIds: listings.map(({ id }) => id) });

  test('shows an agreed price and what has sold or changed, and empties of what is paid for', async () => {
    const { buyer, seller, rival, listing } = await agreed();
    const [edited, sold] = [await market.world.listing(seller), await market.world.listing(seller)];
    await add(buyer, [listing, edited, sold]);
    await seller.patch(`/listings/${edited.id}`, { condition: 'fair' });
    await buy(rival, sold);

    expect((await add(buyer, [edited])).body.items).toMatchObject([
      { gone: null, listedCents: 5000, now: { cents: 3500 }, sellerUsername: seller.username },
      { gone: null, seen: { condition: 'good' }, now: { condition: 'fair' } },
      { gone: 'sold' },
    ]);
    const checkout = await approvedBag(buyer, [listing, edited]);
    expect([checkout.chargedCents, (await place(buyer, checkout)).status]).toEqual([8500, 201]);
    expect((await read(buyer, '/bag')).items).toMatchObject([{ listingId: sold.id }]);
    expect((await buyer.delete(`/bag/${sold.id}`)).body.items).toEqual([]);
  });

  test('holds ten items, and none of one’s own', async () => {
    const { buyer, seller, listing } = await market.stall();
    const more = await Promise.all(Array.from({ length: 10 }, () => market.world.listing(seller)));
    const replies = await Promise.all([listing, ...more].map((each) => add(buyer, [each])));
    expect(replies.map(refusal).filter(([status]) => status !== 200)).toEqual([[422, 'bag_full']]);
    expect(refusal(await add(seller, [listing]))).toEqual([422, 'own_listing']);
  });
});
