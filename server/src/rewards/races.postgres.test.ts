import fc from 'fast-check';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { approve, buy, giveCredit, handOff } from '../testing/trade';
import { startWorld } from '../testing/world';
import { awardTradePoints, reverseTradePoints } from './ledger';
import { auditLedgers } from './ledger-audit';
import { givePoints } from './testing';

const world = await startWorld();
afterAll(world.stop);
afterEach(async () => expect(await auditLedgers(world.services)).toEqual([]));
const urls = [world.url, (await world.addProcess()).url];
const campus = await world.campus();
const seller = await world.student(campus);
type Student = typeof seller;

const onEither = (student: Student, turn: number) => student.on(urls[turn % 2] ?? world.url);
const atOnce = <Reply>(count: number, call: (turn: number) => Promise<Reply>) =>
  Promise.all(Array.from({ length: count }, (_, turn) => call(turn)));
const statuses = (replies: { status: number }[]) => replies.map((reply) => reply.status).sort();

/** The other process runs jobs too, so an empty queue here does not mean that they are done. */
const payoutsSettled = () =>
  vi.waitUntil(
    async () => {
      await world.drainJobs();
      return (await world.services.db.order.count({ where: { status: 'handed_off' } })) === 0;
    },
    { timeout: 30_000 },
  );

async function approvedCheckout(buyer: Student, priceCents: number): Promise<{ checkoutId: string }> {
  const listing = await world.listing(seller, { priceCents });
  const { body } = await buyer.post('/checkouts', { listingId: listing.id, useCredit: true });
  if (body.approveUrl) await approve(body);
  return { checkoutId: body.id };
}

test('twelve redemptions at once get the three that the balance allows', async () => {
  const student = await world.student(campus);
  await givePoints(world.services, student.id, 1520);
  const replies = await atOnce(12, (turn) => onEither(student, turn).post('/points/redeem', { points: 500 }));
  expect(statuses(replies)).toEqual([...Array(3).fill(200), ...Array(9).fill(422)]);
  expect((await student.get('/me')).body).toMatchObject({ pointsBalance: 20, creditCents: 1500 });
});

test('twelve redemptions with one key redeem once and get the same answer', async () => {
  const student = await world.student(campus);
  await givePoints(world.services, student.id, 5000);
  const replies = await atOnce(12, (turn) =>
    onEither(student, turn).post('/points/redeem', { points: 500 }, { 'Idempotency-Key': 'tap' }),
  );
  expect(replies.map((reply) => reply.body)).toEqual(
    Array(12).fill({ pointsBalance: 4500, creditCents: 500 }),
  );
});

test('$5 of credit is spent once by four checkouts that finish together', async () => {
  const buyer = await world.student(campus);
  await giveCredit(world, buyer, 500);
  const checkouts = await atOnce(4, () => approvedCheckout(buyer, 1200));
  const replies = await atOnce(4, (turn) => onEither(buyer, turn).post('/orders', checkouts[turn]));
  expect(statuses(replies)).toEqual([201, 412, 412, 412]);
  expect((await buyer.get('/me')).body.creditCents).toBe(0);
});

test('two students whose trades with each other are reversed and repeated at once never deadlock', async () => {
  const other = await world.student(campus);
  const one = await world.student(campus);
  const trades = await atOnce(4, async (turn) => {
    const [buyer, from] = turn % 2 ? [one, other] : [other, one];
    const order = await buy(buyer, await world.listing(from));
    await handOff(world, order, buyer, from);
    return { id: order.id, buyerId: buyer.id, sellerId: from.id };
  });
  await payoutsSettled();
  await Promise.all(
    [reverseTradePoints, awardTradePoints, reverseTradePoints].flatMap((change) =>
      trades.map((trade) => world.services.db.$transaction((tx) => change(world.services, tx, trade))),
    ),
  );
  for (const student of [one, other]) {
    expect((await student.get('/points')).body).toMatchObject({ pointsBalance: 0, items: { length: 8 } });
  }
  await world.services.db.order.updateMany({
    where: { id: { in: trades.map(({ id }) => id) } },
    data: { status: 'cancelled' },
  });
});

test('any mix of redeems, checkouts, cancels and payouts at once keeps every point and cent', async () => {
  const actions = fc.array(fc.constantFrom('redeem', 'checkout', 'cancel', 'complete'), {
    minLength: 6,
    maxLength: 9,
  });
  await fc.assert(
    fc.asyncProperty(actions, async (mix) => {
      const buyer = await world.student(campus);
      await givePoints(world.services, buyer.id, 2490);
      await buyer.post('/points/redeem', { points: 1000 });

      const ready: (() => Promise<{ status: number }>)[] = [];
      for (const [turn, action] of mix.entries()) {
        const { post } = onEither(buyer, turn);
        if (action === 'redeem') {
          ready.push(() => post('/points/redeem', { points: 500 }));
        } else if (action === 'checkout') {
          const checkout = await approvedCheckout(buyer, 300);
          ready.push(() => post('/orders', checkout));
        } else {
          const { id } = await buy(buyer, await world.listing(seller, { priceCents: 100 }), {
            useCredit: true,
          });
          if (action === 'complete') await seller.post(`/orders/${id}/confirm`, {});
          ready.push(async () => {
            const reply = await post(`/orders/${id}/${action === 'cancel' ? 'cancel' : 'confirm'}`, {});
            await payoutsSettled();
            return reply;
          });
        }
      }
      const replies = await Promise.all(ready.map((call) => call()));
      expect(replies.filter(({ status }) => status >= 500)).toEqual([]);

      const orders = await world.services.db.order.findMany({
        where: { buyerId: buyer.id, status: { not: 'cancelled' } },
      });
      const spent = orders.reduce((sum, order) => sum + order.creditAppliedCents, 0);
      const earned = 10 * orders.filter((order) => order.status === 'completed').length;
      const { pointsBalance, creditCents } = (await buyer.get('/points')).body;
      // A point is worth a cent, so redeeming changes neither side of this sum.
      expect(pointsBalance + creditCents + spent).toBe(2490 + earned);
    }),
    { seed: 5, numRuns: 4, endOnFailure: true },
  );
});
