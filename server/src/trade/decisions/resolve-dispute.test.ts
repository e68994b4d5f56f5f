import { expect, test, vi } from 'vitest';
import { givePoints } from '../../rewards/testing';
import { ADMIN, read, refusal, report, useMarket } from '../../testing/market';
import { settlePayout } from '../payouts/admin-retry';
import { payoutSteps, pointsOf } from '../payouts/testing';

const market = useMarket();
const { handedOff, spyOnPayPal } = payoutSteps(market);

test('"not received" freezes the order, and a refund does not relist what may be gone', async () => {
  const { buyer, seller, order, path, moved, listingStatus } = await market.sale();
  await seller.post(`${path}/confirm`, {});
  expect(refusal(await report(seller, order, 'not_received'))).toEqual([422, 'not_allowed']);
  expect((await report(buyer, order, 'not_received')).body.disputeOpened).toBe(true);
  expect((await report(seller, order, 'buyer_wont_confirm')).status).toBe(201);
  expect((await read(seller, path)).dispute).toMatchObject({ reason: 'not_received', closedAt: null });
  expect(refusal(await seller.post(`${path}/confirm`, { code: order.handoffCode }))).toEqual([
    422,
    'not_allowed',
  ]);
  await expect(market.decide(order, 'close_lost')).rejects.toMatchObject({ code: 'not_allowed' });
  await expect(
    market.decide(order, 'refund', { adminEmail: buyer.email.replace('@', '+ops@') }),
  ).rejects.toMatchObject({ code: 'own_order' });

  await market.decide(order, 'refund');
  await market.world.drainJobs();
  expect([await moved(), await listingStatus()]).toEqual([
    { captures: [5000], refunds: [5000], payouts: [] },
    'removed',
  ]);
});

test("a release pays a seller whose buyer won't confirm, and forges no confirmation", async () => {
  const { seller, order, path, moved } = await market.sale();
  await seller.post(`${path}/confirm`, {});
  await report(seller, order, 'buyer_wont_confirm');
  await market.decide(order, 'release');
  await market.world.drainJobs();
  expect(await read(seller, path)).toMatchObject({
    status: 'completed',
    buyerPickedAt: null,
    dispute: { resolution: 'release' },
  });
  expect((await moved()).payouts).toEqual([4575]);
});

test('a resumed review gives the students another week', async () => {
  const { buyer, order, path } = await market.sale();
  await market.later({ days: 22 });
  await market.decide(order, 'resume');
  await market.later({ days: 6 });
  expect((await read(buyer, path)).status).toBe('paid');
  await market.later({ days: 2 });
  expect((await read(buyer, path)).status).toBe('disputed');
  expect((await buyer.post(`${path}/cancel`)).body.status).toBe('cancelled');
});

test('a dispute holds the retries; Release twice during the hourly retry pays and earns once', async () => {
  const { buyer, seller, order, moved } = await handedOff({ payout: 'fail' });
  await report(buyer, order, 'not_as_described');
  await market.world.faults({});
  await market.later({ hours: 2 });
  expect((await moved()).payouts).toEqual([]);

  const record = vi.fn();
  const release = () =>
    market.decide(order, 'release', { record }).then(
      () => 'done',
      ({ code }) => code,
    );
  const [first, second] = await Promise.all([release(), release(), market.world.runDueWork()]);
  await market.later({ hours: 2 });
  expect([[first, second].sort(), record.mock.calls.length]).toEqual([['already_resolved', 'done'], 1]);
  expect([(await moved()).payouts, await pointsOf(buyer, seller)]).toEqual([[4575], [10, 10]]);
});

test('no refund starts while a payout may still pay', async () => {
  const { buyer, seller, order, path } = await handedOff({ payout: 'pending' });
  await report(buyer, order, 'not_as_described');
  await expect(market.decide(order, 'refund')).rejects.toMatchObject({ code: 'payout_in_flight' });
  await market.world.faults({});
  await market.world.runDueWork();
  expect(await read(seller, path)).toMatchObject({ status: 'disputed', payout: { status: 'paid' } });
  await market.decide(order, 'resume');
  expect([(await read(seller, path)).status, await pointsOf(buyer, seller)]).toEqual(['completed', [10, 10]]);
});

test('a refund first takes back an unclaimed payout', async () => {
  const { buyer, seller, order, moved } = await handedOff({ payout: 'unclaimed' });
  await report(buyer, order, 'not_received');
  await market.world.faults({});
  await market.decide(order, 'refund');
  await market.control('/claims', { receiver: seller.paypalEmail });
  await market.later({ hours: 2 });
  expect(await moved()).toEqual({ captures: [5000], refunds: [5000], payouts: [] });
});

test('refunding a completed order reverses both sides once, even below zero', async () => {
  const { buyer, seller, order, moved } = await handedOff();
  await givePoints(market.world.services, buyer.id, 490);
  await buyer.post('/points/redeem', {});
  await report(buyer, order, 'not_as_described');
  await market.decide(order, 'refund');
  await market.world.drainJobs();
  expect([await pointsOf(buyer, seller), (await buyer.post('/points/redeem', {})).status]).toEqual([
    [-10, 0],
    422,
  ]);
  expect(await moved()).toEqual({ captures: [5000], refunds: [5000], payouts: [4575] });
});

test('a buyer can dispute for 30 days after hand-off', async () => {
  const { buyer, order } = await handedOff();
  await market.later({ days: 31 });
  expect(refusal(await report(buyer, order, 'not_as_described'))).toEqual([422, 'not_allowed']);
});

test('a dispute holds a payout that never reached PayPal, and the admin can then refund', async () => {
  spyOnPayPal('createPayout').mockResolvedValueOnce({ kind: 'unknown', reason: 'HTTP 503' });
  const { buyer, order, moved } = await handedOff();
  await report(buyer, order, 'not_received');
  await market.later({ hours: 2 });
  await expect(market.decide(order, 'refund')).rejects.toMatchObject({ code: 'payout_in_flight' });
  await settlePayout(market.world.services, { orderId: order.id, adminEmail: ADMIN, outcome: 'not_paid' });
  await market.decide(order, 'refund');
  await market.later({ hours: 2 });
  expect(await moved()).toEqual({ captures: [5000], refunds: [5000], payouts: [] });
});

test('an admin who overlooks a payout whose reply was lost does not pay it twice', async () => {
  const { buyer, order, path, moved } = await handedOff({ payout: 'lost_reply' });
  await report(buyer, order, 'not_received');
  await market.world.faults({});
  await expect(market.decide(order, 'refund')).rejects.toMatchObject({ code: 'payout_in_flight' });
  await settlePayout(market.world.services, { orderId: order.id, adminEmail: ADMIN, outcome: 'not_paid' });
  await market.decide(order, 'release');
  await market.later({ hours: 2 });
  expect([(await read(buyer, path)).status, (await moved()).payouts]).toEqual(['completed', [4575]]);
});

test('a complaint that the admin has rejected cannot be made again', async () => {
  const { buyer, order } = await handedOff();
  await report(buyer, order, 'not_received');
  await market.decide(order, 'release');
  expect(refusal(await report(buyer, order, 'not_received'))).toEqual([422, 'not_allowed']);
});
