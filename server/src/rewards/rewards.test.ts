import { randomUUID } from 'node:crypto';
import type { WalletEntry } from '@campus-market/core/wallet';
import { afterAll, afterEach, describe, expect, test } from 'vitest';
import { report } from '../testing/market';
import { approve, buy, giveCredit, handOff } from '../testing/trade';
import { startWorld } from '../testing/world';
import { resolveDispute } from '../trade/decisions/resolve-dispute';
import { earningsByMonth } from './earnings';
import { farmingFlags } from './farming';
import { awardTradePoints, returnCredit, reverseTradePoints } from './ledger';
import { auditLedgers } from './ledger-audit';
import { rewardsLiability } from './liability';
import { givePoints } from './testing';

const world = await startWorld();
afterAll(world.stop);
const campus = await world.campus();
const seller = await world.student(campus);
type Student = typeof seller;

afterEach(async () => {
  await world.faults({});
  expect(await auditLedgers(world.services)).toEqual([]);
});

async function studentWith({ points = 0, credit = 0 }, at = campus) {
  const student = await world.student(at);
  if (credit) await giveCredit(world, student, credit);
  if (points) await givePoints(world.services, student.id, points);
  return student;
}

async function completedTrade(buyer: Student, from = seller, fields = {}) {
  const order = await buy(buyer, await world.listing(from, fields));
  await handOff(world, order, buyer, from);
  return order;
}

async function startCheckout(buyer: Student, priceCents: number) {
  const listing = await world.listing(seller, { priceCents });
  return (await buyer.post('/checkouts', { listingId: listing.id, useCredit: true })).body;
}

async function refundByAdmin(orderId: string, buyer: Student) {
  const { services } = world;
  await report(buyer, { id: orderId }, 'not_as_described');
  const dispute = await services.db.dispute.findFirstOrThrow({ where: { orderId } });
  await resolveDispute(services, {
    disputeId: dispute.id,
    resolution: 'refund',
    adminEmail: 'admin@example.edu',
  });
}

const wallet = async (student: Student, query = 'ledger=all') => (await student.get(`/points?${query}`)).body;
const rewardNotices = (student: Student) =>
  world.services.db.notice.count({ where: { userId: student.id, kind: 'reward_ready' } });

describe('earning', () => {
  test('points are pending on an open order, and earned once by each side when it completes', async () => {
    const [buyer, lender] = [await studentWith({}), await world.student(campus)];
    const book = await world.listing(lender, { title: 'Linear Algebra', category: 'books', mode: 'rent' });
    const order = await buy(buyer, book);
    expect(await wallet(buyer)).toEqual({
      pointsBalance: 0,
      pendingPoints: 10,
      creditCents: 0,
      items: [],
      nextCursor: null,
    });

    await handOff(world, order, buyer, lender);
    const trade = { id: order.id, buyerId: buyer.id, sellerId: lender.id };
    await world.services.db.$transaction((tx) => awardTradePoints(world.services, tx, trade));
    const line = { delta: 10, pointsAfter: 10, orderId: order.id, title: 'Linear Algebra', rental: true };
    expect(await wallet(buyer)).toMatchObject({
      pointsBalance: 10,
      pendingPoints: 0,
      items: [{ ...line, reason: 'buy' }],
    });
    expect(await wallet(lender)).toMatchObject({ pointsBalance: 10, items: [{ ...line, reason: 'sell' }] });
  });

  test('reaching 500 makes one notice, also when a refund makes the student reach it twice', async () => {
    const buyer = await studentWith({ points: 490 });
    await refundByAdmin((await completedTrade(buyer)).id, buyer);
    await completedTrade(buyer);
    expect(await rewardNotices(buyer)).toBe(1);

    await buyer.post('/points/redeem', {});
    await givePoints(world.services, buyer.id, 490);
    await completedTrade(buyer);
    expect(await rewardNotices(buyer)).toBe(2);
  });

  test('a refund after redeeming leaves the buyer at −10, unable to redeem, with the credit intact', async () => {
    const [buyer, from] = [await studentWith({ points: 490 }), await world.student(campus)];
    const order = await completedTrade(buyer, from);
    await buyer.post('/points/redeem', {});
    await refundByAdmin(order.id, buyer);
    const trade = { id: order.id, buyerId: buyer.id, sellerId: from.id };
    await world.services.db.$transaction((tx) => reverseTradePoints(world.services, tx, trade));

    for (const student of [buyer, from]) {
      const reversals = (await wallet(student)).items.filter(
        (entry: WalletEntry) => entry.reason === 'reversal',
      );
      expect(reversals).toMatchObject([{ delta: -10, orderId: order.id }]);
    }
    expect(await wallet(buyer)).toMatchObject({ pointsBalance: -10, pendingPoints: 0, creditCents: 500 });
    expect((await buyer.post('/points/redeem', {})).body.error.message).toContain('510 more');
  });
});

describe('redeeming', () => {
  test('acceptance 8: 520 points become 20 points and $5, and a $12 item then charges $7', async () => {
    const buyer = await studentWith({ points: 520 });
    expect(await buyer.post('/points/redeem')).toMatchObject({
      status: 200,
      body: { pointsBalance: 20, creditCents: 500 },
    });
    expect((await buyer.get('/me')).body).toMatchObject({ pointsBalance: 20, creditCents: 500 });
    expect(await startCheckout(buyer, 1200)).toMatchObject({ creditAppliedCents: 500, chargedCents: 700 });
  });

  test('takes the amount asked for, or by default all that it can', async () => {
    const student = await studentWith({ points: 1730 });
    expect((await student.post('/points/redeem', { points: 500 })).body).toEqual({
      pointsBalance: 1230,
      creditCents: 500,
    });
    expect((await student.post('/points/redeem', {})).body).toEqual({
      pointsBalance: 230,
      creditCents: 1500,
    });
    expect((await student.post('/points/redeem', {})).body.error.message).toContain('270 more');
  });

  test('refuses every other amount with the reason, and changes nothing', async () => {
    const student = await studentWith({ points: 800 });
    const before = await wallet(student);
    for (const points of [0, 499, 750, -500, 500.5, 1000, 5e15, 1e300, '500', null]) {
      const { status, body } = await student.post('/points/redeem', { points });
      expect([points, status]).toEqual([points, 422]);
      expect(body.error.fields.points).toMatch(/multiples of 500|You have 800 points/);
    }
    expect(await wallet(student)).toEqual(before);
  });

  test('happens once for each Idempotency-Key of each student', async () => {
    const [one, other] = [await studentWith({ points: 1500 }), await studentWith({ points: 500 })];
    const redeem = (student: Student, points: number, key: string) =>
      student.post('/points/redeem', { points }, { 'Idempotency-Key': key });
    const first = await redeem(one, 500, 'key');
    expect((await redeem(one, 500, 'key')).body).toEqual(first.body);
    expect((await redeem(one, 1000, 'key')).body.error.code).toBe('idempotency_key_reused');
    expect((await redeem(one, 500, 'k'.repeat(256))).status).toBe(422);
    expect((await redeem(other, 500, 'key')).body).toEqual({ pointsBalance: 0, creditCents: 500 });
    expect(await wallet(one)).toMatchObject({ pointsBalance: 1000, creditCents: 500 });
  });
});

describe('credit', () => {
  test('$5 pays for a $4 item without PayPal, leaves $1, and the seller gets $3.43', async () => {
    const buyer = await studentWith({ credit: 500 });
    const { captures } = await world.ledger();
    const order = await buy(buyer, await world.listing(seller, { priceCents: 400 }), { useCredit: true });
    await handOff(world, order, buyer, seller);

    const moved = await world.ledger();
    expect(moved.captures).toEqual(captures);
    expect(moved.payouts.at(-1)?.cents).toBe(343);
    expect(await wallet(buyer)).toMatchObject({ creditCents: 100, pointsBalance: 10 });
  });

  test('is spent once when two checkouts finish together', async () => {
    const buyer = await studentWith({ credit: 500 });
    const checkouts = [await startCheckout(buyer, 1200), await startCheckout(buyer, 1200)];
    for (const checkout of checkouts) await approve(checkout);
    const replies = await Promise.all(checkouts.map(({ id }) => buyer.post('/orders', { checkoutId: id })));
    expect(replies.map((reply) => reply.status).sort()).toEqual([201, 412]);
    expect((await wallet(buyer)).creditCents).toBe(0);
  });

  test('comes back as credit on a cancel, once, and each line opens the order', async () => {
    const buyer = await studentWith({ credit: 500 });
    const listing = await world.listing(seller, { title: 'Desk lamp', priceCents: 1200 });
    const order = await buy(buyer, listing, { useCredit: true });
    await buyer.post(`/orders/${order.id}/cancel`, {});
    const { checkoutId } = await world.services.db.order.findUniqueOrThrow({ where: { id: order.id } });
    await world.services.db.$transaction((tx) => returnCredit(world.services, tx, { checkoutId }));

    const about = { orderId: order.id, title: 'Desk lamp', delta: 0, pointsAfter: null };
    expect(await wallet(buyer, 'ledger=credit')).toMatchObject({
      pointsBalance: 0,
      pendingPoints: 0,
      creditCents: 500,
      items: [
        { ...about, reason: 'refund', creditDeltaCents: 500, creditAfterCents: 500 },
        { ...about, reason: 'spend', creditDeltaCents: -500, creditAfterCents: 0 },
        { reason: 'redeem', delta: -500, pointsAfter: 0, creditDeltaCents: 500, creditAfterCents: 500 },
      ],
    });
    expect((await wallet(buyer, '')).items).toMatchObject([{ reason: 'redeem' }, { reason: 'buy' }]);
  });

  test('is exactly $5 after a declined card and the expiry of that checkout', async () => {
    const buyer = await studentWith({ credit: 500 });
    const checkout = await startCheckout(buyer, 1200);
    await approve(checkout);
    await world.faults({ capture: 'declined' });
    expect((await buyer.post('/orders', { checkoutId: checkout.id })).status).toBe(402);
    world.clock.advance({ minutes: 31 });
    await world.runDueWork();
    expect((await wallet(buyer)).creditCents).toBe(500);
  });
});

describe('the history', () => {
  test('pages without a gap or a repeat while entries share an instant and new ones arrive', async () => {
    const student = await studentWith({});
    for (let entry = 0; entry < 45; entry += 1) await givePoints(world.services, student.id, 10);
    const pages = [await wallet(student)];
    await givePoints(world.services, student.id, 10);
    while (pages.at(-1).nextCursor)
      pages.push(await wallet(student, `ledger=all&cursor=${pages.at(-1).nextCursor}`));

    expect(pages.map((page) => page.items.length)).toEqual([20, 20, 5]);
    expect(pages.flatMap((page) => page.items.map((entry: WalletEntry) => entry.pointsAfter))).toEqual(
      Array.from({ length: 45 }, (_, index) => 450 - index * 10),
    );
    expect((await student.get('/points?cursor=nonsense')).status).toBe(422);
    expect((await world.anonymous.get('/points')).status).toBe(401);
  });

  test('counts earnings in the months of the campus, not of UTC', async () => {
    const student = await studentWith({}, await world.campus({ timeZone: 'Pacific/Honolulu' }));
    const earnAt = (instant: string, points: number) =>
      givePoints({ ...world.services, clock: { now: () => new Date(instant) } }, student.id, points);
    await earnAt('2026-03-01T09:59:00Z', 30);
    await earnAt('2026-03-01T10:00:00Z', 20);
    const inApril = { ...world.services, clock: { now: () => new Date('2026-05-01T05:00:00Z') } };

    expect((await earningsByMonth(inApril, student.id)).months).toEqual([
      { month: '2025-11', points: 0 },
      { month: '2025-12', points: 0 },
      { month: '2026-01', points: 0 },
      { month: '2026-02', points: 30 },
      { month: '2026-03', points: 20 },
      { month: '2026-04', points: 0 },
    ]);
    expect((await student.get('/points/months')).body.months).toHaveLength(6);
  });
});

describe('oversight', () => {
  test('the ledgers cannot be edited, and the audit names a balance that was', async () => {
    const { db } = world.services;
    const { id: userId } = await studentWith({ points: 30, credit: 500 });
    await expect(db.pointsEntry.deleteMany({ where: { userId } })).rejects.toThrow('append-only');
    await expect(db.creditEntry.updateMany({ where: { userId }, data: { deltaCents: 900 } })).rejects.toThrow(
      'append-only',
    );
    await expect(db.user.update({ where: { id: userId }, data: { creditCents: -1 } })).rejects.toThrow();

    await db.user.update({ where: { id: userId }, data: { pointsBalance: 40, creditCents: 0 } });
    expect(await auditLedgers(world.services)).toEqual([
      `user ${userId} holds 40 points, but the ledger sums to 30`,
      `user ${userId} holds 0 cents of credit, but the ledger sums to 500`,
    ]);
    await db.user.update({ where: { id: userId }, data: { pointsBalance: 30, creditCents: 500 } });
  });

  test('the audit names an order whose points or credit do not match its state', async () => {
    const buyer = await studentWith({ credit: 500 });
    const order = await buy(buyer, await world.listing(seller), { useCredit: true });
    await handOff(world, order, buyer, seller);
    const setStatus = (status: 'cancelled' | 'completed') =>
      world.services.db.order.update({ where: { id: order.id }, data: { status } });

    const { checkoutId } = await setStatus('cancelled');
    expect(await auditLedgers(world.services)).toEqual(
      expect.arrayContaining([
        `order ${order.id} gave user ${buyer.id} 10 points, not 0`,
        `checkout ${checkoutId} holds 500 cents of credit, not 0`,
      ]),
    );
    await setStatus('completed');
  });

  test('a pair that keeps trading, and accounts that share a PayPal address, are flagged and still earn', async () => {
    const [one, other] = [await world.student(campus), await world.student(campus)];
    const flags = async () =>
      (await farmingFlags(world.services)).filter(({ students }) => students.some(({ id }) => id === one.id));
    for (const buyer of [one, other, one, other]) await completedTrade(buyer, buyer === one ? other : one);
    expect(await flags()).toEqual([]);
    await completedTrade(one, other);
    expect(await flags()).toMatchObject([
      { kind: 'repeat_pair', summary: '5 trades with each other in 30 days' },
    ]);
    expect((await wallet(one)).pointsBalance).toBe(50);

    world.clock.advance({ days: 31 });
    const name = randomUUID();
    await world.services.db.user.update({
      where: { id: one.id },
      data: { paypalEmail: `${name}@example.com` },
    });
    await world.services.db.user.update({
      where: { id: other.id },
      data: { paypalEmail: `${name}+2@example.com` },
    });
    expect(await flags()).toMatchObject([
      { kind: 'shared_paypal', students: { length: 2 }, orderIds: { length: 5 } },
    ]);
  });

  test('the liability of a campus counts what its students can still spend', async () => {
    const small = await world.campus();
    await studentWith({ points: 120, credit: 1000 }, small);
    await studentWith({ points: 30 }, small);
    await (await studentWith({ points: 400, credit: 500 }, small)).delete('/me');
    expect(
      (await rewardsLiability(world.services)).find(({ campusId }) => campusId === small.id),
    ).toMatchObject({
      points: 150,
      pointsValueCents: 150,
      creditCents: 1000,
    });
  });
});
