import { describe, expect, test } from 'vitest';
import { setLimitLifted } from '../../access/limit-lifts';
import { linkPaypal, startOver } from '../../accounts/testing';
import { ADMIN, noticesOf, read, useMarket } from '../../testing/market';
import { buy, handOff } from '../../testing/trade';
import { payAnyway } from './pay-anyway';
import { payoutSteps } from './testing';

const market = useMarket();
const { handedOff, spyOnPayPal } = payoutSteps(market);
const DEAREST = { priceCents: 200_000 };
const PAID_FOR_DEAREST = 183_975;

const payoutOf = async (seller, order) => (await read(seller, `/orders/${order.id}`)).payout;
const suspend = ({ id }, suspended) =>
  market.world.services.db.user.update({ where: { id }, data: { suspended } });

/** A sale to a buyer of its own, confirmed by both, whose payout has yet to run. */
async function confirmedSale(campus, seller, fields) {
  const order = await buy(await market.world.student(campus), await market.world.listing(seller, fields));
  await seller.post(`/orders/${order.id}/confirm`, { code: order.handoffCode });
  return order;
}

describe('the weekly limit', () => {
  test('one sale at the top price is paid at once; of three together, two wait for the admin', async () => {
    const { campus, seller, moved } = await market.stall();
    const orders = await Promise.all([1, 2, 3].map(() => confirmedSale(campus, seller, DEAREST)));
    await market.world.drainJobs();
    await market.later({ days: 8 });
    const payouts = await Promise.all(orders.map((order) => payoutOf(seller, order)));
    const waiting = orders.filter((_, at) => payouts[at].wait === 'limit');
    expect([(await moved()).payouts, waiting.length]).toEqual([[PAID_FOR_DEAREST], 2]);
    expect((await noticesOf(seller, 'payout_waiting'))[0].body).toContain('an admin has to approve');
    expect(await market.alertsAbout(`to ${seller.username}`)).toHaveLength(1);

    const call = { orderId: waiting[0].id, adminEmail: ADMIN, wait: 'limit' };
    await Promise.all([1, 2].map(() => payAnyway(market.world.services, call)));
    await market.world.runDueWork();
    expect((await moved()).payouts).toHaveLength(2);
    await setLimitLifted(market.world.services.db, { userId: seller.id, kind: 'payouts' }, true);
    await market.world.runDueWork();
    expect(await payoutOf(seller, waiting[1])).toMatchObject({ status: 'paid' });
  });

  test('it follows a PayPal address to another account, and a deleted account to its successor', async () => {
    const { campus, seller } = await handedOff({}, DEAREST);
    const friend = await market.world.student(campus);
    await market.world.services.db.user.update({
      where: { id: friend.id },
      data: { paypalEmail: seller.paypalEmail },
    });
    const again = await startOver(market.world, seller);
    await linkPaypal(market.world, again, `fresh-${seller.paypalEmail}`);

    for (const payee of [friend, again]) {
      const order = await confirmedSale(campus, payee, DEAREST);
      await market.world.drainJobs();
      expect((await payoutOf(payee, order)).wait).toBe('limit');
    }
  });
});

test('with both sides suspended, the hand-off counts but the payout waits until the seller is reinstated', async () => {
  const { buyer, seller, order, moved } = await market.sale(DEAREST);
  await Promise.all([suspend(buyer, true), suspend(seller, true)]);
  expect(await handOff(market.world, order, buyer, seller)).toMatchObject({
    status: 'handed_off',
    payout: { status: 'review', wait: 'suspended' },
  });
  await market.later({ days: 2 });
  expect([(await moved()).payouts, (await market.alertsAbout(order.id)).length]).toEqual([[], 1]);

  await suspend(seller, false);
  await market.world.runDueWork();
  expect((await moved()).payouts).toEqual([PAID_FOR_DEAREST]);
});

test('with no funds the admin hears at once, sellers are told the truth, and all resume with the funds', async () => {
  const sales = [];
  for (const priceCents of [5000, 1200, 9000])
    sales.push(await handedOff({ payout: 'no_funds' }, { priceCents }));
  const [{ seller, order }] = sales;
  expect(order).toMatchObject({ nextStep: 'await_payout', needsMe: false, payout: { wait: 'platform' } });
  const told = (await market.world.mail(seller.email)).map(({ text }) => text).join();
  expect([told.includes('on our side'), told.includes('PayPal address')]).toEqual([true, false]);
  expect(await market.alertsAbout('INSUFFICIENT_FUNDS')).toHaveLength(1);

  const sent = spyOnPayPal('createPayout');
  for (let day = 0; day < 3; day++) await market.later({ days: 1 });
  expect(sent.mock.calls.map(([{ cents }]) => cents)).toEqual([1079, 1079, 1079]);
  const { db } = market.world.services;
  expect(
    await db.order.findUnique({ where: { id: sales[1].order.id }, include: { payouts: true } }),
  ).toMatchObject({
    payoutFailures: 0,
    payouts: [{ status: 'refused' }],
  });

  await market.world.faults({});
  await market.later({ minutes: 1 });
  for (const sale of sales) expect((await sale.moved()).payouts).toEqual([sale.order.payoutCents]);
  expect(await market.alertsAbout('INSUFFICIENT_FUNDS')).toHaveLength(1);
});

test('a denied batch is the platform’s fault too, and is sent again in an hour', async () => {
  const denied = {
    kind: 'ok',
    value: { status: 'FAILED', itemId: null, feeCents: null, issue: 'BATCH_DENIED' },
  };
  spyOnPayPal('getPayout').mockResolvedValueOnce(denied);
  const { order, moved } = await handedOff({ payout: 'fail' });
  expect(order.payout.wait).toBe('platform');
  await market.world.faults({});
  await market.later({ hours: 1 });
  expect((await moved()).payouts).toEqual([4575]);
});

test('without leave to read disputes, payouts wait, the admin hears at once, and can send one anyway', async () => {
  const [first, second] = [
    await handedOff({ forbidden: 'disputes' }),
    await handedOff({ forbidden: 'disputes' }),
  ];
  expect([first.order.payout.wait, (await market.alertsAbout('NOT_AUTHORIZED')).length]).toEqual([
    'checking',
    1,
  ]);
  await payAnyway(market.world.services, { orderId: first.order.id, adminEmail: ADMIN, wait: 'checking' });
  await market.world.drainJobs();
  expect([(await first.moved()).payouts, (await second.moved()).payouts]).toEqual([[4575], []]);
});
