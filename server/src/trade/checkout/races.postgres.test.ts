import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { setLimitLifted } from '../../access/limit-lifts';
import { approvedCheckout, place, read, useMarket } from '../../testing/market';
import { approvedBag, buy, giveCredit } from '../../testing/trade';

const market = useMarket();
let servers;
const onEither = (student, index) => student.on(servers[index % 2]);

beforeAll(async () => {
  servers = [market.world.url, (await market.world.addProcess()).url];
});

/** Both processes run the jobs, so the last of them may still be with the other one. */
async function eventually(look, expected) {
  await expect
    .poll(() => market.world.drainJobs().then(look), { timeout: 60_000, interval: 250 })
    .toEqual(expected);
}

test('50 buyers on one item over two processes, 20 rounds: one order, and 49 with no net charge', async () => {
  const { world } = market;
  const { campus, seller, moved } = await market.stall();
  const students = await Promise.all(Array.from({ length: 50 }, () => world.student(campus)));
  const buyers = students.map(onEither);
  const winningCaptures = [];

  for (let round = 0; round < 20; round++) {
    const listing = await world.listing(seller);
    const checkouts = await Promise.all(buyers.map((buyer) => approvedCheckout(buyer, listing)));
    // Every fifth round PayPal is slow, so that most captures overlap and have to be refunded.
    await world.faults(round % 5 === 0 ? { captureDelayMs: 300 } : {});
    const replies = await Promise.all(buyers.map((buyer, index) => place(buyer, checkouts[index])));
    expect(replies.map(({ status }) => status).sort()).toEqual([201, ...Array(49).fill(409)]);
    winningCaptures.push(replies.find(({ status }) => status === 201).body.paymentRef);
  }

  await eventually(async () => {
    const { captures, refunds } = await world.ledger();
    const refunded = new Set(refunds.map(({ captureId }) => captureId));
    return captures.map(({ id }) => id).filter((id) => !refunded.has(id));
  }, winningCaptures);
  const { captures, refunds } = await moved();
  expect(refunds.length).toBeGreaterThan(0);
  expect([captures.length - refunds.length, new Set(refunds)]).toEqual([20, new Set([5000])]);
  expect(await world.services.db.order.count({ where: { campusId: campus.id } })).toBe(20);
}, 300_000);

test('50 buyers with overlapping bags, credit and offers over two processes: each item sold once, and no cent wrong', async () => {
  const { world } = market;
  const { campus, seller, buyer: secondSeller, moved } = await market.stall();
  const buyers = (await Promise.all(Array.from({ length: 50 }, () => world.student(campus)))).map(onEither);
  const sellerOf = (index) => [seller, secondSeller][index % 2];
  const listings = await Promise.all(
    Array.from({ length: 30 }, (_, index) =>
      world.listing(sellerOf(index), { priceCents: 301 + 137 * index }),
    ),
  );
  const picks = fc.sample(fc.shuffledSubarray([...listings.keys()], { minLength: 2, maxLength: 6 }), {
    seed: 1,
    numRuns: 50,
  });
  const checkouts = await Promise.all(
    buyers.map(async (buyer, index) => {
      const bag = picks[index].map((at) => listings[at]);
      if (index % 5 === 0) await giveCredit(world, buyer, 1000);
      if (index % 3 === 0) {
        const cents = bag[0].priceCents - 99;
        const { body: offer } = await buyer.post('/offers', { listingId: bag[0].id, cents });
        await sellerOf(picks[index][0]).post(`/offers/${offer.id}/accept`, { cents });
      }
      return approvedBag(buyer, bag);
    }),
  );
  await world.faults({ captureDelayMs: 300 });
  const replies = await Promise.all(buyers.map((buyer, index) => place(buyer, checkouts[index])));
  // A deadlock would show as a 500.
  expect(new Set(replies.map(({ status }) => (status === 200 ? 201 : status)))).toEqual(new Set([201, 409]));

  const { db } = world.services;
  const orders = await db.order.findMany({ where: { campusId: campus.id } });
  expect(orders.map(({ listingId }) => listingId).sort()).toEqual(listings.map(({ id }) => id).sort());
  const total = (cents) => cents.reduce((sum, each) => sum + each, 0);
  await eventually(
    async () => {
      const { captures, refunds } = await moved();
      return total(captures) - total(refunds);
    },
    total(orders.map(({ chargedCents }) => chargedCents)),
  );

  const ledger = await world.ledger();
  for (const [index, buyer] of buyers.entries()) {
    const own = orders.filter(({ buyerId }) => buyerId === buyer.id);
    const { captureId, buyer: wallet } = await db.checkout.findUnique({
      where: { id: checkouts[index].id },
      include: { buyer: true },
    });
    const paid = ledger.captures.find(({ id }) => id === captureId)?.cents ?? 0;
    const back = total(
      ledger.refunds.filter((refund) => refund.captureId === captureId).map(({ cents }) => cents),
    );
    expect(paid - back + (index % 5 === 0 ? 1000 : 0) - wallet.creditCents).toBe(
      total(own.map(({ itemCents }) => itemCents)),
    );
  }
  expect(await db.refund.count({ where: { lineId: { not: null }, orderId: null } })).toBeGreaterThan(0);
}, 120_000);

test('cancel against confirm over two processes always has one winner', async () => {
  const { buyer, seller, moved } = await market.stall();
  await setLimitLifted(market.world.services.db, { userId: buyer.id, kind: 'cancels' }, true);
  const outcomes = { cancelled: 0, completed: 0 };
  for (let round = 0; round < 20; round++) {
    const order = await buy(buyer, await market.world.listing(seller));
    const path = `/orders/${order.id}`;
    const [cancel, confirm] = await Promise.all([
      onEither(seller, round).post(`${path}/cancel`),
      onEither(seller, round + 1).post(`${path}/confirm`, { code: order.handoffCode }),
    ]);
    expect([cancel.status, confirm.status].sort()).toEqual([200, 422]);
    outcomes[cancel.status === 200 ? 'cancelled' : 'completed']++;
  }
  await eventually(moved, {
    captures: Array(20).fill(5000),
    refunds: Array(outcomes.cancelled).fill(5000),
    payouts: Array(outcomes.completed).fill(4575),
  });
});

test('two processes that finish one checkout, and confirm its two sides, make one order and one payout', async () => {
  const { buyer, seller, moved } = await market.stall();
  await market.world.faults({ captureDelayMs: 50 });
  for (let round = 0; round < 5; round++) {
    const checkout = await approvedCheckout(buyer, await market.world.listing(seller));
    const replies = await Promise.all([0, 1, 2, 3].map((index) => place(onEither(buyer, index), checkout)));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 200, 201]);
    const [id, ...others] = new Set(replies.map(({ body }) => body.id));
    expect(others).toEqual([]);
    await Promise.all(
      [buyer, seller].map((side, index) => onEither(side, round + index).post(`/orders/${id}/confirm`, {})),
    );
    await Promise.all([market.world.runDueWork(), market.world.runDueWork()]);
  }
  await eventually(async () => (await read(seller, '/orders/earnings')).paidOrders, 5);
  expect(await moved()).toEqual({ captures: Array(5).fill(5000), refunds: [], payouts: Array(5).fill(4575) });
});
