import { describe, expect, test } from 'vitest';
import { report } from '../testing/market';
import { buy, handOff } from '../testing/trade';
import { useWallets } from '../testing/wallets';
import { resolveDispute } from '../trade/decisions/resolve-dispute';
import { earningsByMonth } from './earnings';
import { awardTradePoints, reverseTradePoints } from './ledger';
import { givePoints } from './testing';

const { world, campus, studentWith, completedTrade, wallet } = await useWallets();

async function refundByAdmin(orderId: string, buyer) {
  const { services } = world;
  await report(buyer, { id: orderId }, 'not_as_described');
  const dispute = await services.db.dispute.findFirstOrThrow({ where: { orderId } });
  await resolveDispute(services, {
    disputeId: dispute.id,
    resolution: 'refund',
    adminEmail: 'admin@example.edu',
  });
}

const rewardNotices = (student) =>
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
      const reversals = (await wallet(student)).items.filter((entry) => entry.reason === 'reversal');
      expect(reversals).toMatchObject([{ delta: -10, orderId: order.id }]);
    }
    expect(await wallet(buyer)).toMatchObject({ pointsBalance: -10, pendingPoints: 0, creditCents: 500 });
    expect((await buyer.post('/points/redeem', {})).body.error.message).toContain('510 more');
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
    expect(pages.flatMap((page) => page.items.map((entry) => entry.pointsAfter))).toEqual(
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
