import { describe, expect, test } from 'vitest';
import { approve, buy, handOff } from '../testing/trade';
import { useWallets } from '../testing/wallets';
import { returnCredit } from './ledger';

const { world, seller, studentWith, wallet } = await useWallets();

async function startCheckout(buyer, priceCents: number) {
  const listing = await world.listing(seller, { priceCents });
  return (await buyer.post('/checkouts', { listingId: listing.id, useCredit: true })).body;
}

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
    const redeem = (student, points: number, key: string) =>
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
