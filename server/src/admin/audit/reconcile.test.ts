import { randomUUID } from 'node:crypto';
import { afterEach, describe, expect, test } from 'vitest';
import { backUp } from '../../testing/backup';
import { noticesOf, read, refusal, useMarket, walletOf } from '../../testing/market';
import { approve, buy, giveCredit, handOff } from '../../testing/trade';
import { explainDiscrepancies } from '../../trade/chargebacks/discrepancies';
import { payoutSteps, refused } from '../../trade/payouts/testing';
import { reconcile } from './reconcile';

const market = useMarket();
const { handedOff, spyOnPayPal } = payoutSteps(market);
const LAGGING = { reportLagMs: 3 * 3_600_000 };

const openFindings = async () =>
  (await market.world.services.db.discrepancy.findMany({ where: { closedAt: null } }))
    .map(({ kind, cents }) => `${kind} ${cents}`)
    .sort();

afterEach(() => explainDiscrepancies(market.world.services.db, {}, market.world.clock.now()));

describe('the daily comparison', () => {
  test('finds nothing in honest trade, finished or under way', async () => {
    const cancelled = await market.sale();
    await cancelled.buyer.post(`${cancelled.path}/cancel`);
    for (const payout of [undefined, 'fail', 'unclaimed', 'lost_reply']) await handedOff({ payout });
    expect(await reconcile(market.world.services)).toMatchObject({ transactions: 10, disputes: 0 });
    await market.world.faults({});
    await market.later({ days: 40 });
    expect(await reconcile(market.world.services, { everything: true })).toMatchObject({ transactions: 11 });
    expect(await openFindings()).toEqual([]);
  });

  test('leaves no finding about a payout that was entered after it had read the books', async () => {
    const { services } = market.world;
    const { order } = await handedOff({});
    let stale = 0;
    const rows = async (statement, tx) =>
      (await services.rows(statement, tx)).map((row) =>
        row.orderId === order.id && row.attempts && ++stale ? { ...row, attempts: [] } : row,
      );
    await reconcile({ ...services, rows });
    expect([stale, await openFindings()]).toEqual([1, []]);
  });

  test('finds what only PayPal has, once its statement shows it, and holds the orders', async () => {
    const { paypal } = market.world.services;
    const [refunded, overpaid] = [await market.sale(), await market.sale()];
    await market.world.faults(LAGGING);
    await market.control('/outside-refunds', { captureId: refunded.order.paymentRef, cents: 700 });
    for (const [orderId, cents] of [
      [overpaid.order.id, 9900],
      ['by-hand', 300],
    ])
      await paypal.createPayout({
        senderBatchId: randomUUID(),
        orderId,
        receiver: 'x@paypal.example',
        cents,
      });
    const urls = { returnUrl: market.world.url, cancelUrl: market.world.url };
    const { value: stray } = await paypal.createOrder({
      requestId: 'stray',
      checkoutId: 'stray',
      cents: 1500,
      ...urls,
    });
    await approve(stray);
    await paypal.captureOrder(stray.id, 'stray');

    await reconcile(market.world.services);
    expect(await openFindings()).toEqual([]);
    await market.later({ days: 1 });
    await market.later({ days: 1 });
    expect(await openFindings()).toEqual(['capture 1500', 'payout 300', 'payout 9900', 'taken_back 700']);
    for (const { seller, path } of [refunded, overpaid])
      expect((await read(seller, path)).status).toBe('disputed');
    expect(await market.alertsAbout('by-hand')).toHaveLength(1);
  });

  test('finds what only the books have', async () => {
    const { db } = market.world.services;
    const { order, seller, path } = await market.sale({ priceCents: 800 });
    await db.checkout.updateMany({
      where: { captureId: order.paymentRef },
      data: { captureId: 'NEVERTAKEN' },
    });
    await db.order.update({ where: { id: order.id }, data: { paymentRef: 'NEVERTAKEN' } });

    const cancelled = await market.sale({ priceCents: 900 });
    spyOnPayPal('refundCapture').mockResolvedValueOnce({
      kind: 'ok',
      value: { id: 'NEVERSENT', status: 'COMPLETED', cents: 900 },
    });
    await cancelled.buyer.post(`${cancelled.path}/cancel`);
    await market.world.drainJobs();
    spyOnPayPal('getPayout').mockResolvedValueOnce({
      kind: 'ok',
      value: { status: 'SUCCESS', feeCents: 25 },
    });
    await handedOff({ payout: 'fail' });

    await reconcile(market.world.services);
    expect(await openFindings()).toEqual(['capture 800', 'capture 800', 'payout 4575', 'refund 900']);
    expect((await read(seller, path)).status).toBe('disputed');
  });

  test('says once that it could not ask, and tries again every hour', async () => {
    const { db } = market.world.services;
    await market.world.faults({ forbidden: 'reporting' });
    await market.later({ days: 1 });
    await market.later({ hours: 1 });
    expect(await market.alertsAbout('its statement: PayPal answered HTTP 403')).toHaveLength(1);
    await market.world.faults({});
    await market.later({ hours: 1 });
    expect((await db.reconciliation.findFirst()).problem).toBeNull();
  });
});

test('after a restore, older orders move no money until PayPal has been asked, and none moves twice', async () => {
  const { world } = market;
  const [cancelled, retried, untouched, honest] = await Promise.all(
    [50_000, 5000, 5000, 5000].map((priceCents) => market.sale({ priceCents })),
  );
  const byCredit = await market.stall({ priceCents: 500 });
  await giveCredit(world, byCredit.buyer, 500);
  byCredit.order = await buy(byCredit.buyer, byCredit.listing, { useCredit: true });
  const meet = ({ order, buyer, seller }) => handOff(world, order, buyer, seller);
  const cancel = ({ order, buyer }) => buyer.post(`/orders/${order.id}/cancel`);
  const restore = await backUp(world);
  await world.runDueWork();

  await meet(cancelled);
  await meet(byCredit);
  const sent = spyOnPayPal('createPayout').mockResolvedValueOnce(refused('VALIDATION_ERROR'));
  await meet(retried);
  for (const faults of [{ payout: 'fail' }, {}]) {
    await world.faults(faults);
    await market.later({ hours: 1 });
  }
  expect(sent.mock.calls.map(([{ senderBatchId }]) => senderBatchId.slice(-2))).toEqual(['-1', '-1', '-2']);
  const lost = await market.sale({ priceCents: 2200 });
  const before = await world.ledger();

  await world.faults(LAGGING);
  await restore();
  await cancel(cancelled);
  await cancel(honest);
  expect((await noticesOf(cancelled.buyer, 'cancelled'))[0].body).toContain(
    '$500.00 has not been refunded yet',
  );
  expect(refusal(await cancel(byCredit))).toEqual([422, 'not_allowed']);
  for (const sale of [retried, untouched]) expect((await meet(sale)).payout.wait).toBe('checking');
  await market.later({ hours: 2 });
  expect(await world.ledger()).toEqual(before);
  expect((await handedOff(LAGGING)).order.status).toBe('completed');

  await market.later({ hours: 1, minutes: 6 });
  const { refunds } = await world.ledger();
  expect(refunds.slice(before.refunds.length)).toEqual([{ captureId: honest.order.paymentRef, cents: 5000 }]);
  for (const sale of [retried, untouched])
    expect([(await read(sale.seller, sale.path)).status, (await sale.moved()).payouts]).toEqual([
      'completed',
      [4575],
    ]);
  expect((await read(cancelled.buyer, cancelled.path)).refund).toMatchObject({
    status: 'review',
    checking: true,
  });
  expect(await openFindings()).toEqual(['capture 2200', 'paid_unrecorded 435', 'paid_unrecorded 45975']);
  expect(await market.alertsAbout(lost.order.paymentRef)).toHaveLength(1);

  // Long after PayPal has forgotten the batch id, a release still sends nothing.
  const resent = spyOnPayPal('createPayout');
  await market.later({ days: 40 });
  await market.decide(byCredit.order, 'release');
  await world.drainJobs();
  expect((await read(byCredit.seller, `/orders/${byCredit.order.id}`)).status).toBe('completed');
  expect([resent.mock.calls, (await walletOf(byCredit.buyer)).creditCents]).toEqual([[], 0]);
}, 90_000);
