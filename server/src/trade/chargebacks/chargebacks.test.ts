import { describe, expect, test } from 'vitest';
import { place, read, refusal, useMarket } from '../../testing/market';
import { approvedBag, handOff } from '../../testing/trade';
import { payoutSteps } from '../payouts/testing';
import { handleEvent } from '../webhooks/handle-event';

const market = useMarket();
const { handedOff, hearWebhooks, spyOnPayPal } = payoutSteps(market);
const HELD = { status: 'disputed', dispute: { reason: 'chargeback' } };

const refundOutside = (order, cents) =>
  market.control('/outside-refunds', { captureId: order.paymentRef, cents });
const chargeBack = async (order) =>
  (await market.control('/chargebacks', { captureId: order.paymentRef })).dispute_id;
const decideCase = (caseId, winner) => market.control(`/chargebacks/${caseId}/decision`, { winner });
const storedCase = (caseId) => market.world.services.db.chargeback.findUnique({ where: { caseId } });
const subjectsAbout = async (text) =>
  (await market.alertsAbout(text)).map(({ subject }) => subject).reverse();

describe('a refund made outside the app', () => {
  test.each(['down', 'rate_limited'])(
    'is missed while PayPal is %s: the payout waits, then the order is held',
    async (paypal) => {
      const { buyer, seller, order, path, moved } = await market.sale();
      hearWebhooks();
      await market.world.faults({ webhooks: 'drop', paypal });
      await refundOutside(order);
      expect(await handOff(market.world, order, buyer, seller)).toMatchObject({
        status: 'handed_off',
        payout: { wait: 'checking' },
      });

      await market.world.faults({});
      await market.later({ minutes: 1 });
      expect(await read(seller, path)).toMatchObject(HELD);
      await expect(market.decide(order, 'resume')).rejects.toMatchObject({ code: 'payment_taken_back' });
      await market.decide(order, 'refund');
      await market.world.runDueWork();
      expect(await moved()).toEqual({ captures: [5000], refunds: [5000], payouts: [] });
      expect((await read(buyer, path)).refund.status).toBe('refunded');
    },
  );

  test('holds the order by its webhook, even when it is only a part', async () => {
    const { seller, order, path } = await market.sale();
    hearWebhooks();
    await refundOutside(order, 100);
    await market.world.drainJobs();
    expect(await read(seller, path)).toMatchObject(HELD);
  });

  test('holds all that is left of a bag, which our own refund of one item does not', async () => {
    const { buyer, seller, listing, moved } = await market.stall();
    const others = await Promise.all(
      [1200, 1200, 900].map((priceCents) => market.world.listing(seller, { priceCents })),
    );
    const checkout = await approvedBag(buyer, [listing, ...others]);
    await place(buyer, checkout);
    const { lines } = await read(buyer, `/checkouts/${checkout.id}`);
    const [sold, unwanted, ...rest] = lines.map(({ orderId }) => ({ id: orderId }));
    await buyer.post(`/orders/${unwanted.id}/cancel`);
    await market.world.drainJobs();
    const paid = await handOff(market.world, sold, buyer, seller);
    expect(paid.status).toBe('completed');

    await refundOutside(paid, 1200);
    await handOff(market.world, rest[0], buyer, seller);
    for (const { id } of rest) expect(await read(seller, `/orders/${id}`)).toMatchObject(HELD);
    expect(await moved()).toEqual({ captures: [8300], refunds: [1200, 1200], payouts: [4575] });
  });

  test('is looked for again before each retry of a failed payout', async () => {
    const { seller, order, path, moved } = await handedOff({ payout: 'fail' });
    await refundOutside(order);
    await market.world.faults({});
    await market.later({ hours: 1 });
    expect([await read(seller, path), (await moved()).payouts]).toMatchObject([HELD, []]);
  });

  test('is still found once PayPal has forgotten the order, and a whole payment is still paid out', async () => {
    const [gone, whole] = [await market.sale(), await market.sale()];
    await refundOutside(gone.order);
    spyOnPayPal('getOrder').mockResolvedValue({ kind: 'refused', status: 404, issue: 'INVALID_RESOURCE_ID' });
    expect(await handOff(market.world, gone.order, gone.buyer, gone.seller)).toMatchObject(HELD);
    expect((await handOff(market.world, whole.order, whole.buyer, whole.seller)).status).toBe('completed');
  });
});

describe('a case at PayPal', () => {
  test('stops the hand-off and warns the seller', async () => {
    const { buyer, seller, order, path } = await market.sale();
    await market.world.drainJobs();
    hearWebhooks();
    await chargeBack(order);
    await market.world.drainJobs();
    expect(await read(seller, path)).toMatchObject({ ...HELD, actions: [] });
    expect((await market.world.mail(seller.email))[0].text).toContain("don't hand it over");
    expect(refusal(await buyer.post(`${path}/cancel`))).toEqual([422, 'not_allowed']);
  });

  test('is found by polling, with its deadline and outcome, and cannot be released by accident', async () => {
    const { seller, order, path, moved } = await market.sale();
    const caseId = await chargeBack(order);
    await market.world.runDueWork();
    const { replyDueAt } = await storedCase(caseId);
    expect(await read(seller, path)).toMatchObject(HELD);
    expect((await market.alertsAbout(caseId)).map(({ text }) => text).join()).toContain(
      replyDueAt.toUTCString(),
    );

    await market.later({ days: 8, hours: 1 });
    await market.later({ hours: 1 });
    await decideCase(caseId, 'buyer');
    await market.later({ hours: 1 });
    expect(await storedCase(caseId)).toMatchObject({
      outcome: 'RESOLVED_BUYER_FAVOUR',
      refundedCents: 5000,
      replyDueAt: null,
    });
    expect((await subjectsAbout(caseId)).filter((subject) => !subject.startsWith('New dispute'))).toEqual([
      'A payment is disputed at PayPal',
      'A PayPal case needs your answer soon',
      'PayPal decided a dispute for the buyer',
    ]);

    await expect(market.decide(order, 'release')).rejects.toThrow('$50.00 went back to the buyer');
    await expect(market.decide(order, 'release', { acceptedClaims: ['PP-D-OTHER'] })).rejects.toThrow(caseId);
    await market.world.runDueWork();
    expect((await moved()).payouts).toEqual([]);
    await market.decide(order, 'release', { acceptedClaims: [caseId] });
    await market.later({ days: 1 });
    expect([(await read(seller, path)).status, (await moved()).payouts]).toEqual(['completed', [4575]]);
  });

  test('that nobody announced stops the payout; once won, the order resumes with no more ado', async () => {
    const { buyer, seller, order, moved } = await market.sale();
    const caseId = await chargeBack(order);
    expect(await handOff(market.world, order, buyer, seller)).toMatchObject(HELD);
    hearWebhooks();
    await decideCase(caseId, 'seller');
    await market.world.drainJobs();
    expect((await moved()).payouts).toEqual([]);
    await market.decide(order, 'resume');
    await market.world.runDueWork();
    expect((await moved()).payouts).toEqual([4575]);
  });
});

test('a reversal with no case holds its order, and one that names no payment still reaches the admin', async () => {
  const { seller, order, path } = await market.sale();
  for (const captureIds of [[order.paymentRef], []]) {
    const subject = { kind: 'chargeback', captureIds };
    await handleEvent(market.world.services, {
      id: 'WH-REVERSED',
      type: 'PAYMENT.CAPTURE.REVERSED',
      subject,
    });
  }
  await market.world.drainJobs();
  expect([await read(seller, path), (await market.alertsAbout('WH-REVERSED')).length]).toMatchObject([
    HELD,
    1,
  ]);
});
