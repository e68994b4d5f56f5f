import { campusDate, formatDueDate } from '@campus-market/core/rentals';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { setLimitLifted } from '../../access/limit-lifts';
import { startOver } from '../../accounts/testing';
import { cancelFlags } from '../../admin/pages/cancel-flags';
import { approvedCheckout, place, read, refusal, useMarket } from '../../testing/market';
import { approvedBag, buy, giveCredit, handOff } from '../../testing/trade';

const market = useMarket();
const PAUSED = [429, 'card_checkouts_paused'];
const WEEK_MS = 7 * 24 * 3_600_000;

const open = (buyer, listing, useCredit = false) =>
  buyer.post('/checkouts', { listingId: listing.id, useCredit });
const lift = ({ id }, kind) => setLimitLifted(market.world.services.db, { userId: id, kind }, true);
const buyAndCancel = async (buyer, listing, canceller) =>
  canceller.post(`/orders/${(await buy(buyer, listing)).id}/cancel`);

function withLimits(limits) {
  const { settings } = market.world.services;
  const usual = settings.limits;
  settings.limits = { ...usual, ...limits };
  onTestFinished(() => void (settings.limits = usual));
}

test('$4,000 a week, refunded or not, outlasts a deleted account, names its last day, and can be lifted', async () => {
  const { campus, buyer, seller, listing } = await market.stall({ priceCents: 200_000 });
  for (const canceller of [buyer, seller]) await buyAndCancel(buyer, listing, canceller);
  await market.world.drainJobs();
  const again = await startOver(market.world, buyer);

  const reply = await open(again, listing);
  const { message, until } = reply.body.error;
  expect(refusal(reply)).toEqual(PAUSED);
  expect(message).toContain(formatDueDate(campusDate(campus.timeZone, new Date(until))));
  await lift(again, 'card_payments');
  expect((await open(again, listing)).status).toBe(201);
});

test('of ten $2,000 card pages opened beforehand and paid together, two are charged and one is paid out', async () => {
  const { buyer, seller, moved } = await market.stall();
  const checkouts = await Promise.all(
    Array.from({ length: 10 }, async () =>
      approvedCheckout(buyer, await market.world.listing(seller, { priceCents: 200_000 })),
    ),
  );
  const replies = await Promise.all(checkouts.map((checkout) => place(buyer, checkout)));
  for (const { body } of replies.filter(({ status }) => status === 201))
    await handOff(market.world, body, buyer, seller);
  expect(await moved()).toEqual({ captures: [200_000, 200_000], refunds: [], payouts: [183_975] });
});

test('five cancels between two students, by either and in either direction, stop just that pair', async () => {
  const { campus, buyer, seller, listing } = await market.stall();
  const theirs = await market.world.listing(buyer);
  for (const canceller of [seller, seller, buyer]) await buyAndCancel(buyer, listing, canceller);
  for (const canceller of [seller, buyer]) await buyAndCancel(seller, theirs, canceller);

  const stranger = await market.world.student(campus);
  expect([refusal(await open(buyer, listing)), refusal(await open(seller, theirs))]).toEqual([
    PAUSED,
    PAUSED,
  ]);
  expect((await open(stranger, listing)).status).toBe(201);
  expect((await open(buyer, await market.world.listing(stranger))).status).toBe(201);
  await lift(buyer, 'cancels');
  expect((await open(buyer, listing)).status).toBe(201);
});

test('a cancelled bag of five counts once, and flags nobody', async () => {
  const { world } = market;
  const { buyer, seller } = await market.stall();
  const listings = await Promise.all(Array.from({ length: 5 }, () => world.listing(seller)));
  const bag = await approvedBag(buyer, listings);
  await place(buyer, bag);
  const { orderIds } = await read(buyer, `/checkouts/${bag.id}`);
  expect((await seller.post(`/orders/${orderIds[0]}/hand-off/cancel`, { orderIds })).status).toBe(200);

  expect((await open(buyer, listings[0])).status).toBe(201);
  expect(JSON.stringify(await cancelFlags(world.services))).not.toContain(seller.id);
});

test('an open chargeback follows the address, and stops cards but not credit until it is decided', async () => {
  const { buyer, seller, order } = await market.sale();
  await handOff(market.world, order, buyer, seller);
  const again = await startOver(market.world, buyer);
  const { dispute_id: caseId } = await market.control('/chargebacks', { captureId: order.paymentRef });
  await market.world.runDueWork();

  const mug = await market.world.listing(seller, { priceCents: 400 });
  await giveCredit(market.world, again, 500);
  expect(refusal(await open(again, mug))).toEqual([422, 'chargeback_open']);
  expect((await open(again, mug, true)).status).toBe(201);
  await market.control(`/chargebacks/${caseId}/decision`, { winner: 'seller' });
  await market.world.runDueWork();
  expect((await open(again, mug)).status).toBe(201);
});

test('a payment is refused exactly when it would pass a limit, and until the moment that it would not', async () => {
  const limits = { cardCents: 10_000, cardPayments: 3, cancels: 1000 };
  withLimits(limits);
  const step = fc.tuple(fc.integer({ min: 100, max: 7000 }), fc.constantFrom(0, 11, 37, 61));

  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 12, maxLength: 12 }), async (steps) => {
      const { buyer, seller } = await market.stall();
      const paid = [];
      const fits = (cents, time) => {
        const week = paid.filter(({ at }) => at > time - WEEK_MS);
        return (
          week.length < limits.cardPayments &&
          week.reduce((sum, each) => sum + each.cents, cents) <= limits.cardCents
        );
      };
      for (const [cents, hours] of steps) {
        market.world.clock.advance({ hours });
        const listing = await market.world.listing(seller, { priceCents: cents });
        const at = market.world.clock.now().getTime();
        if (fits(cents, at)) {
          await buy(buyer, listing);
          paid.push({ at, cents });
        } else {
          const until = Date.parse((await open(buyer, listing)).body.error.until);
          expect([fits(cents, until - 600_000), fits(cents, until)]).toEqual([false, true]);
        }
      }
    }),
    { seed: 1, numRuns: 2, endOnFailure: true, unbiased: true },
  );
});

test('a payment larger than the whole limit is refused with no date', async () => {
  withLimits({ cardCents: 4000 });
  const { buyer, listing } = await market.stall();
  expect(refusal(await open(buyer, listing))).toEqual([429, 'over_card_limit']);
});
