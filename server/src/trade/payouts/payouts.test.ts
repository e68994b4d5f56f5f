import { expect, test } from 'vitest';
import { paypalCodes } from '../../accounts/testing';
import { ADMIN, noticesOf, read, useMarket } from '../../testing/market';
import { handleEvent } from '../webhooks/handle-event';
import { retryPayout, settlePayout } from './admin-retry';
import { payoutSteps, pointsOf, refused } from './testing';

const market = useMarket();
const { handedOff, hearWebhooks, spyOnPayPal } = payoutSteps(market);
const batchIds = (spy) => spy.mock.calls.map(([{ senderBatchId }]) => senderBatchId.slice(-2));

async function changeAddress(seller) {
  const email = `new-${seller.paypalEmail}`;
  const codes = await paypalCodes(market.world, seller, email);
  await market.world.drainJobs();
  await seller.post('/me/paypal/verify', codes);
  await market.world.drainJobs();
  return email;
}

test('a failing payout is retried hourly 24 times, then the admin is told once and can retry', async () => {
  const sent = spyOnPayPal('createPayout');
  const { buyer, seller, order, path, moved, listingStatus } = await handedOff({ payout: 'fail' });
  expect(order).toMatchObject({ status: 'payout_failed', payout: { status: 'retrying' }, needsMe: true });
  expect(await read(buyer, path)).toMatchObject({ payout: null, nextStep: 'none' });
  expect((await read(buyer, path)).timeline.at(-1).text).toBe('Picked up');
  await market.later({ minutes: 50 });
  expect([sent.mock.calls.length, await listingStatus()]).toEqual([1, 'sold']);

  for (let hour = 0; hour < 26; hour++) await market.later({ hours: 1 });
  expect(new Set(batchIds(sent)).size).toBe(25);
  expect([
    (await market.alertsAbout(order.id)).length,
    (await noticesOf(seller, 'payout_failed')).length,
  ]).toEqual([1, 1]);
  expect([(await read(seller, path)).payout.status, await pointsOf(buyer, seller)]).toEqual([
    'review',
    [0, 0],
  ]);

  await market.world.faults({});
  await retryPayout(market.world.services, { orderId: order.id, adminEmail: ADMIN });
  await market.world.drainJobs();
  expect([(await moved()).payouts, await pointsOf(buyer, seller)]).toEqual([[4575], [10, 10]]);
});

test('after a lost reply the same batch id is sent, even if a repeat is refused meanwhile', async () => {
  const sent = spyOnPayPal('createPayout');
  const { seller, order, path, moved } = await handedOff({ payout: 'lost_reply' });
  expect(order.status).toBe('handed_off');
  sent.mockResolvedValueOnce(refused('INSUFFICIENT_FUNDS'));
  await market.world.runDueWork();
  expect((await read(seller, path)).status).toBe('handed_off');
  await market.world.runDueWork();
  expect([batchIds(sent), (await moved()).payouts]).toEqual([['-1', '-1', '-1'], [4575]]);
  expect((await read(seller, path)).status).toBe('completed');
});

test('an outright refusal is a failure, and keeps its batch id', async () => {
  const sent = spyOnPayPal('createPayout').mockResolvedValueOnce(refused('VALIDATION_ERROR'));
  const { order, moved } = await handedOff();
  expect(order.status).toBe('payout_failed');
  await market.later({ hours: 1 });
  expect([batchIds(sent), (await moved()).payouts]).toEqual([['-1', '-1'], [4575]]);
});

test('a pending payout is never resent, earns nothing yet, and is flagged when slow', async () => {
  const sent = spyOnPayPal('createPayout');
  const { buyer, seller, order, path } = await handedOff({ payout: 'pending' });
  await market.later({ hours: 25 });
  await market.later({ hours: 2 });
  expect([(await market.alertsAbout(order.id)).length, await pointsOf(buyer, seller)]).toEqual([1, [0, 0]]);
  hearWebhooks();
  await market.world.faults({});
  await market.world.drainJobs();
  expect([(await read(seller, path)).status, sent.mock.calls.length]).toEqual(['completed', 1]);
});

test('an unclaimed payout is cancelled before one new $45.75 goes to the fixed address', async () => {
  const { seller, order, path } = await handedOff({ payout: 'unclaimed' });
  await market.world.faults({});
  await market.later({ hours: 30 });
  expect(await read(seller, path)).toMatchObject({ status: 'handed_off', payout: { status: 'unclaimed' } });
  expect([(await noticesOf(seller, 'payout_unclaimed')).length, await market.alertsAbout(order.id)]).toEqual([
    1,
    [],
  ]);

  const sent = spyOnPayPal('createPayout');
  spyOnPayPal('cancelPayoutItem').mockResolvedValueOnce({ kind: 'unknown', reason: 'HTTP 500' });
  const receiver = await changeAddress(seller);
  expect(sent).not.toHaveBeenCalled();
  await market.later({ hours: 1 });
  expect(await market.control('/claims', { receiver: seller.paypalEmail })).toEqual({ claimed: 0 });
  const { payouts } = await market.world.ledger();
  expect(payouts.filter((payout) => payout.receiver.endsWith(seller.paypalEmail))).toEqual([
    { receiver, cents: 4575 },
  ]);
});

test('an unclaimed payout that comes back waits for a new address, and the admin is told', async () => {
  const { seller, order, moved } = await handedOff({ payout: 'unclaimed' });
  const { db, paypal } = market.world.services;
  const { batchId } = await db.payout.findFirst({ where: { orderId: order.id } });
  await paypal.cancelPayoutItem((await paypal.getPayout(batchId)).value.itemId);
  await market.world.faults({});
  for (let hour = 0; hour < 3; hour++) await market.later({ hours: 1 });
  expect([(await moved()).payouts, (await market.alertsAbout(order.id)).length]).toEqual([[], 1]);
  await changeAddress(seller);
  expect((await moved()).payouts).toEqual([4575]);
});

test('a batch that PayPal will not show for a day can be settled by the admin', async () => {
  spyOnPayPal('getPayout').mockResolvedValue(refused('AUTHORIZATION_ERROR'));
  const { seller, order, path } = await handedOff();
  const settle = () =>
    settlePayout(market.world.services, { orderId: order.id, adminEmail: ADMIN, outcome: 'paid' });
  await expect(settle()).rejects.toMatchObject({ code: 'not_allowed' });
  await market.later({ hours: 25 });
  await settle();
  expect((await read(seller, path)).status).toBe('completed');
});

test('an unclaimed payout completes when the seller claims it', async () => {
  const { seller, path } = await handedOff({ payout: 'unclaimed' });
  await market.control('/claims', { receiver: seller.paypalEmail });
  await market.world.runDueWork();
  expect((await read(seller, path)).status).toBe('completed');
});

test('a blocked payout is never retried until the admin says that it did not pay', async () => {
  const blocked = { kind: 'ok', value: { status: 'BLOCKED', itemId: 'ITEM', feeCents: null, issue: null } };
  spyOnPayPal('getPayout').mockResolvedValueOnce(blocked);
  const { seller, order, path, moved } = await handedOff({ payout: 'fail' });
  await market.world.faults({});
  await market.later({ hours: 3 });
  expect([(await read(seller, path)).payout.status, (await market.alertsAbout(order.id)).length]).toEqual([
    'review',
    1,
  ]);
  await settlePayout(market.world.services, { orderId: order.id, adminEmail: ADMIN, outcome: 'not_paid' });
  await market.later({ hours: 1 });
  expect((await moved()).payouts).toEqual([4575]);
});

test('a payout that comes back after it succeeded is reported once, and not sent again', async () => {
  const { order, moved } = await handedOff();
  const refunded = { kind: 'ok', value: { status: 'REFUNDED', itemId: 'ITEM', feeCents: 25, issue: null } };
  spyOnPayPal('getPayout').mockResolvedValue(refunded);
  const subject = { kind: 'payout', batchId: order.payoutRef, senderBatchId: null };
  for (const id of ['WH-1', 'WH-2']) {
    await handleEvent(market.world.services, { id, type: 'PAYMENT.PAYOUTS-ITEM.REFUNDED', subject });
  }
  await market.later({ hours: 2 });
  expect([(await market.alertsAbout(order.id)).length, (await moved()).payouts]).toEqual([1, [4575]]);
});

test('a new address retries a failed payout at once', async () => {
  const { seller, path } = await handedOff({ payout: 'fail' });
  await market.world.faults({});
  const receiver = await changeAddress(seller);
  expect((await read(seller, path)).payout).toMatchObject({ status: 'paid', receiver });
});

test('a payout still unknown when its batch id is about to lapse waits for the admin', async () => {
  const { services } = market.world;
  const { seller, order, path } = await handedOff({ payout: 'lost_reply' });
  const sent = spyOnPayPal('createPayout');
  await market.later({ days: 30 });
  const call = { orderId: order.id, adminEmail: ADMIN };
  await expect(retryPayout(services, call)).rejects.toMatchObject({ code: 'payout_in_flight' });
  await settlePayout(services, { ...call, outcome: 'paid' });
  expect([(await read(seller, path)).status, sent.mock.calls.length]).toEqual(['completed', 0]);
  expect((await market.alertsAbout(order.id)).length).toBe(1);
});
