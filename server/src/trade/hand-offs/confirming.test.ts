import { orderSchema } from '@campus-market/core/orders';
import { addHours } from 'date-fns';
import { describe, expect, test } from 'vitest';
import { noticesOf, read, refusal, useMarket, walletOf } from '../../testing/market';
import { handOff } from '../../testing/trade';

const market = useMarket();
const texts = (order) => order.timeline.map(({ text }) => text);

describe('hand-off', () => {
  test('acceptance 7: one confirmation keeps a $50 sale paid; both pay $45.75 and 10 points each', async () => {
    const { buyer, seller, path, moved, listingStatus } = await market.sale();
    expect((await read(seller, '/orders/earnings')).pendingCents).toBe(4575);
    expect((await seller.post(`${path}/confirm`, {})).body).toMatchObject({
      status: 'paid',
      actions: ['enter_code', 'arrange_meetup'],
    });
    await market.world.runDueWork();
    expect(await read(buyer, path)).toMatchObject({ status: 'paid', nextStep: 'confirm', needsMe: true });
    expect((await moved()).payouts).toEqual([]);

    expect((await buyer.post(`${path}/confirm`, {})).body.status).toBe('handed_off');
    await market.world.drainJobs();
    await Promise.all([buyer, seller].map((side) => side.post(`${path}/confirm`, {})));
    await market.world.runDueWork();

    const done = orderSchema.parse(await read(seller, path));
    expect(done).toMatchObject({
      status: 'completed',
      platformFeeCents: 400,
      paypalFeeCents: 25,
      payoutCents: 4575,
    });
    expect(done).toMatchObject({
      payoutRef: expect.any(String),
      payout: { status: 'paid', receiver: seller.paypalEmail },
    });
    expect(texts(done)).toEqual([
      `${buyer.username} paid $50.00`,
      'You confirmed drop-off',
      `${buyer.username} confirmed pick-up`,
      'Handed off',
      '$45.75 paid to your PayPal',
    ]);
    expect([(await moved()).payouts, await listingStatus()]).toEqual([[4575], 'sold']);
    expect([(await walletOf(buyer)).pointsBalance, (await walletOf(seller)).pointsBalance]).toEqual([10, 10]);
    expect(await read(seller, '/orders/earnings')).toEqual({
      paidOutCents: 4575,
      pendingCents: 0,
      paidOrders: 1,
    });
    expect((await market.world.mail(seller.email)).map(({ subject }) => subject)).toEqual([
      'You were paid $45.75: Oak desk',
      'Sold: Oak desk',
    ]);
    expect(JSON.stringify(await read(buyer, path))).not.toContain('@');
  });

  test("the buyer's code confirms both sides, and is never shown to the seller", async () => {
    const { buyer, seller, order, path } = await market.sale();
    const code = order.handoffCode;
    const seen = [
      await seller.post(`${path}/confirm`, {}),
      await seller.get('/orders'),
      await seller.get('/notices'),
    ];
    expect(JSON.stringify(seen)).not.toContain(`"${code}"`);
    expect(refusal(await buyer.post(`${path}/confirm`, { code }))).toEqual([422, 'not_allowed']);
    expect((await seller.post(`${path}/confirm`, { code: '12' })).status).toBe(422);

    const { body } = await seller.post(`${path}/confirm`, { code: ` ${code.slice(0, 3)} ${code.slice(3)}` });
    expect(body).toMatchObject({
      status: 'handed_off',
      buyerPickedAt: expect.any(String),
      codeAttemptsLeft: 5,
    });
    expect((await seller.post(`${path}/confirm`, { code })).status).toBe(200);
    expect((await read(buyer, path)).handoffCode).toBeNull();
  });

  test('five wrong codes, even sent at once, lock the code and leave the buttons', async () => {
    const { buyer, seller, order, path } = await market.sale();
    const code = order.handoffCode === '000000' ? '000001' : '000000';
    const replies = await Promise.all(
      Array.from({ length: 7 }, () => seller.post(`${path}/confirm`, { code })),
    );
    expect(replies.map(({ body }) => body.error.code).sort()).toEqual([
      ...Array(2).fill('code_locked'),
      ...Array(5).fill('wrong_code'),
    ]);
    expect(refusal(await seller.post(`${path}/confirm`, { code: order.handoffCode }))).toEqual([
      422,
      'code_locked',
    ]);
    expect(await read(buyer, path)).toMatchObject({ sellerDroppedAt: null, handoffCode: null });
    expect((await handOff(market.world, order, buyer, seller)).status).toBe('completed');
  });

  test('nobody else can see or touch an order', async () => {
    const { campus, path } = await market.sale();
    const stranger = await market.world.student(campus);
    const replies = await Promise.all([
      stranger.get(path),
      stranger.get(`${path}/meetup.ics`),
      stranger.post(`${path}/confirm`, {}),
      stranger.post(`${path}/cancel`),
      stranger.post(`${path}/return`, { relist: true }),
      stranger.put(`${path}/meetup`, { place: 'Quad', startsAt: addHours(market.world.clock.now(), 2) }),
      stranger.post(`${path}/meetup/accept`, { revision: 1 }),
    ]);
    expect(replies.map(({ status }) => status)).toEqual(Array(7).fill(404));
  });

  test('day 14 reminds once, day 21 calls the admin, and confirming then closes the review', async () => {
    const { buyer, seller, order, path, moved } = await market.sale();
    await seller.post(`${path}/confirm`, {});
    await market.later({ days: 13 });
    expect(await noticesOf(buyer, 'reminder')).toHaveLength(0);
    await market.later({ days: 1, hours: 2 });
    await market.later({ days: 6 });
    expect([(await noticesOf(buyer, 'reminder')).length, (await read(buyer, path)).status]).toEqual([
      1,
      'paid',
    ]);
    await market.later({ days: 1 });
    expect(await read(buyer, path)).toMatchObject({
      status: 'disputed',
      dispute: { reason: 'no_handoff' },
      nextStep: 'confirm',
    });
    expect([(await moved()).payouts, (await market.alertsAbout(order.id)).length]).toEqual([[], 1]);
    expect(await handOff(market.world, order, buyer, seller)).toMatchObject({
      status: 'completed',
      dispute: { closedAt: expect.any(String), resolution: null },
    });
  });
});
