import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { raw } from '../../platform/sql';
import { place, useMarket } from '../../testing/market';
import { modelCampus } from '../../testing/market-model';
import { rolledBack } from '../../testing/rolled-back';
import { approvedBag, buy, handOff } from '../../testing/trade';
import { auditBooks } from './audit';

const market = useMarket();
const orders = {};

beforeAll(async () => {
  const { world } = market;
  const { buyer, seller, listing } = await market.stall();
  orders.cancelled = await buy(buyer, listing);
  await seller.post(`/orders/${orders.cancelled.id}/cancel`);
  orders.paid = await buy(buyer, listing);
  orders.completed = await handOff(world, await buy(buyer, await world.listing(seller)), buyer, seller);
  const [kept, lost] = [await world.listing(seller), await world.listing(seller)];
  const bag = await approvedBag(buyer, [kept, lost]);
  await seller.delete(`/listings/${lost.id}`);
  orders.bagged = (await place(buyer, bag)).body;
});

/** Audits the books with one order damaged, and rolls the damage back. */
function findingsAfter(damage, order) {
  return rolledBack(market.world.services, async (rows) => {
    for (const statement of damage.replaceAll('$order', `'${order.id}'`).split(';'))
      await rows(raw(statement));
    return auditBooks({ rows });
  });
}

const ITS_CHECKOUT = 'id = (SELECT checkout_id FROM orders WHERE id = $order)';
const ITS_LISTING = 'id = (SELECT listing_id FROM orders WHERE id = $order)';

test.each([
  [
    'checkout',
    'neither an order nor a refund',
    'paid',
    'DELETE FROM order_events WHERE order_id = $order; DELETE FROM orders WHERE id = $order',
  ],
  [
    'checkout',
    'status and its order disagree',
    'paid',
    `UPDATE checkouts SET status = 'lost' WHERE ${ITS_CHECKOUT}`,
  ],
  [
    'order',
    'not what was captured',
    'paid',
    `UPDATE checkouts SET captured_cents = 4999 WHERE ${ITS_CHECKOUT}`,
  ],
  ['order', 'do not add up', 'paid', 'UPDATE orders SET payout_cents = 4576 WHERE id = $order'],
  [
    'order',
    'do not add up',
    'paid',
    'UPDATE orders SET payout_cents = 4574, platform_fee_cents = 401 WHERE id = $order',
  ],
  [
    'checkout',
    'not those of its lines',
    'bagged',
    `UPDATE checkouts SET item_cents = 5000 WHERE ${ITS_CHECKOUT}`,
  ],
  ['checkout', 'made no order has no refund', 'bagged', `DELETE FROM refunds WHERE checkout_${ITS_CHECKOUT}`],
  [
    'checkout',
    'more than was captured',
    'bagged',
    `UPDATE refunds SET line_id = NULL, cents = 10000 WHERE checkout_${ITS_CHECKOUT}`,
  ],
  ['order', 'nobody accepted', 'paid', 'UPDATE checkout_lines SET agreed_cents = 5000 WHERE id = $order'],
  ['order', 'must have a refund', 'cancelled', 'DELETE FROM refunds WHERE order_id = $order'],
  ['refund', 'amount that was captured', 'cancelled', 'UPDATE refunds SET cents = 1 WHERE order_id = $order'],
  ['order', 'one successful payout', 'completed', 'DELETE FROM payouts WHERE order_id = $order'],
  [
    'order',
    'one successful payout',
    'completed',
    `DROP INDEX payouts_one_paying_per_order;
     INSERT INTO payouts (id, order_id, seller_id, attempt, sender_batch_id, receiver, cents, status, unanswered_sends, created_at)
     VALUES (gen_random_uuid(), $order, gen_random_uuid(), 2, 'again', 'a@paypal.example', 4575, 'succeeded', 1, now())`,
  ],
  [
    'payout',
    'amount that its order owes',
    'completed',
    'UPDATE payouts SET cents = 5000 WHERE order_id = $order',
  ],
  ['payout', 'may still pay', 'completed', "UPDATE payouts SET status = 'pending' WHERE order_id = $order"],
  ['order', 'nothing will try', 'paid', "UPDATE orders SET status = 'handed_off' WHERE id = $order"],
  ['order', 'open dispute', 'paid', "UPDATE orders SET status = 'disputed' WHERE id = $order"],
  [
    'listing',
    'more than one live order',
    'cancelled',
    "DROP INDEX orders_one_live_per_listing; UPDATE orders SET status = 'paid', cancelled_at = NULL WHERE id = $order",
  ],
  [
    'listing',
    'status and its orders disagree',
    'paid',
    `UPDATE listings SET status = 'active' WHERE ${ITS_LISTING}`,
  ],
])('the audit names the %s and says "%s"', async (record, problem, order, damage) => {
  const named = expect.stringMatching(new RegExp(`^${record} [0-9a-f-]{36}: .*${problem}`));
  expect(await findingsAfter(damage, orders[order])).toContainEqual(named);
});

test('the audit covers the points and credit ledgers too', async () => {
  const damage =
    'UPDATE users SET credit_cents = 1 WHERE id = (SELECT buyer_id FROM orders WHERE id = $order)';
  expect(await findingsAfter(damage, orders.paid)).toEqual([expect.stringContaining(orders.paid.buyerId)]);
});

const WEIGHTS = {
  buy: 4,
  bag: 3,
  haggle: 2,
  pay: 4,
  list: 2,
  rush: 2,
  edit: 1,
  redeem: 1,
  confirm: 2,
  meet: 4,
  cancel: 2,
  quarrel: 1,
  dispute: 3,
  decide: 3,
  fault: 3,
  calm: 2,
  wait: 3,
};

test('random trading, faults and clock jumps leave the audit, the wallets and PayPal in agreement', async () => {
  const { world } = market;
  const move = fc.oneof(
    ...Object.entries(WEIGHTS).map(([name, weight]) => ({ weight, arbitrary: fc.constant(name) })),
  );
  const game = fc.array(fc.tuple(move, fc.nat(1000), fc.nat(1000)), { minLength: 90, maxLength: 90 });
  const happened = new Set();

  await fc.assert(
    fc.asyncProperty(game, async (moves) => {
      const campus = await modelCampus(market);
      for (const [name, a, b] of moves) happened.add(await campus.play(name, a, b));
      await campus.expectEveryCentAccountedFor();
      expect(await auditBooks(world.services)).toEqual([]);
    }),
    {
      seed: Number(process.env.MODEL_SEED ?? 1),
      numRuns: Number(process.env.MODEL_RUNS ?? 2),
      endOnFailure: true,
      unbiased: true,
    },
  );
  expect([...happened]).toEqual(
    expect.arrayContaining([
      'buy 201',
      'bag 2',
      'bag 3',
      'haggle 201',
      'meet true',
      'cancel true',
      'dispute 201',
    ]),
  );
});
