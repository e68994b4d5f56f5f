import { describe, expect, test, vi } from 'vitest';
import { startListener } from '../../testing/listener';
import { approvedCheckout, place, read, refusal, startCheckout, useMarket } from '../../testing/market';
import { approve, buy } from '../../testing/trade';
import { settleCheckout } from './settle-checkout';

const market = useMarket();

describe('what PayPal answers', () => {
  test('a lost reply, a restart and the expiry still give one capture and one paid order', async () => {
    const { buyer, listing, moved } = await market.stall();
    const checkout = await approvedCheckout(buyer, listing);
    await market.world.faults({ capture: 'lost_reply' });
    expect((await place(buyer, checkout)).status).toBe(202);
    await market.world.restart();
    await market.later({ minutes: 45 });
    expect((await read(buyer, '/orders')).items).toMatchObject([{ status: 'paid' }]);
    expect(await moved()).toMatchObject({ captures: [5000], refunds: [] });
  });

  test('a 201 with a declined capture makes no order, and a retry works', async () => {
    const { buyer, listing, listingStatus, credit } = await market.stallWithCredit();
    await market.world.faults({ capture: 'declined' });
    expect(refusal(await place(buyer, await approvedCheckout(buyer, listing)))).toEqual([
      402,
      'payment_declined',
    ]);
    expect([await listingStatus(), await credit()]).toEqual(['active', 500]);
    await market.world.faults({});
    expect((await buy(buyer, listing, { useCredit: true })).chargedCents).toBe(700);
  });

  test('a pending capture reserves nothing, cannot be paid twice or given up, and ends in an order', async () => {
    const { buyer, listing, listingStatus } = await market.stall();
    const checkout = await approvedCheckout(buyer, listing);
    await market.world.faults({ capture: 'pending' });
    expect((await place(buyer, checkout)).status).toBe(202);
    expect(await startCheckout(buyer, listing)).toMatchObject({ id: checkout.id, approveUrl: null });
    await market.later({ hours: 25 });
    await market.later({ hours: 2 });
    expect(await market.alertsAbout('has had no result')).toHaveLength(1);
    expect((await buyer.delete(`/checkouts/${checkout.id}`)).body.status).toBe('capturing');
    expect(refusal(await buyer.delete('/me'))).toEqual([422, 'open_orders']);
    expect(await listingStatus()).toBe('active');
    await market.world.faults({});
    await market.later({ hours: 1 });
    expect((await place(buyer, checkout)).status).toBe(200);
  });

  test('a capture of another amount is refunded, and the admin is told', async () => {
    const { paypal } = market.world.services;
    const { buyer, listing, moved } = await market.stall();
    const { createOrder } = paypal;
    vi.spyOn(paypal, 'createOrder').mockImplementation((order) => createOrder({ ...order, cents: 4999 }));
    const checkout = await approvedCheckout(buyer, listing);
    expect((await place(buyer, checkout)).body.error.checkout.ending).toBe('wrong_amount');
    await market.world.drainJobs();
    expect(await moved()).toMatchObject({ captures: [4999], refunds: [4999] });
    expect(await market.alertsAbout(checkout.id)).toHaveLength(1);
  });

  test('a refusal of a repeated capture does not hide that the first took the money', async () => {
    const { buyer, listing } = await market.stall();
    const checkout = await approvedCheckout(buyer, listing);
    await market.world.faults({ capture: 'lost_reply' });
    await place(buyer, checkout);
    const refused = { kind: 'refused', status: 422, issue: 'DUPLICATE_INVOICE_ID', debugId: null };
    vi.spyOn(market.world.services.paypal, 'captureOrder').mockResolvedValue(refused);
    expect((await place(buyer, checkout)).status).toBe(201);
  });

  test.each([{}, { capture: 'lost_reply' }])(
    'money that arrives after a racing call was refused goes back, with faults %j',
    async (faults) => {
      const { services, sandbox, url } = market.world;
      sandbox.setWebhookUrl(`${url}/paypal/webhook`);
      await market.world.faults(faults);
      const { buyer, listing, moved, credit } = await market.stallWithCredit();
      const checkout = await approvedCheckout(buyer, listing);
      const { captureOrder } = services.paypal;
      vi.spyOn(services.paypal, 'captureOrder').mockImplementation(async (...call) => {
        await settleCheckout(
          services,
          await services.db.checkout.findUnique({ where: { id: checkout.id } }),
          'declined',
        );
        return captureOrder(...call);
      });
      expect(refusal(await place(buyer, checkout))).toEqual([402, 'payment_declined']);
      await sandbox.flushWebhooks();
      await market.world.drainJobs();
      expect([await moved(), await credit()]).toEqual([
        { captures: [700], refunds: [700], payouts: [] },
        500,
      ]);
    },
  );

  test('an abandoned checkout is asked about less and less often, and a late approval still makes the order', async () => {
    const { buyer, listing } = await market.stall();
    const checkout = await startCheckout(buyer, listing);
    const asked = vi.spyOn(market.world.services.paypal, 'getOrder');
    for (let minute = 0; minute < 28; minute++) await market.later({ minutes: 1 });
    expect(asked.mock.calls.filter(([id]) => checkout.approveUrl.includes(id)).length).toBeLessThan(16);
    await approve(checkout);
    await market.later({ minutes: 1 });
    expect((await read(buyer, `/checkouts/${checkout.id}`)).status).toBe('completed');
  });

  test("the card page's Cancel leads back to the phone app and leaves the checkout open", async () => {
    const { buyer, listing } = await market.stall();
    const checkout = await startCheckout(buyer, listing, { returnTo: 'app' });
    const back = await fetch(await approve(checkout, 'cancel'), { redirect: 'manual' });
    expect(back.headers.get('location')).toBe(
      `campusmarket://checkout/${listing.id}?checkoutId=${checkout.id}&result=cancelled`,
    );
    expect((await read(buyer, `/checkouts/${checkout.id}`)).status).toBe('open');
    await market.later({ minutes: 31 });
    await approve(checkout);
    expect(refusal(await place(buyer, checkout))).toEqual([422, 'checkout_expired']);
    await market.later({ days: 8 });
    expect((await buyer.get(`/checkouts/${checkout.id}`)).status).toBe(404);
  });

  test('a signed webhook alone makes the order; a repeat is dropped and an altered one refused', async () => {
    const { world } = market;
    const { buyer, listing } = await market.stall();
    const listener = await startListener();
    world.sandbox.setWebhookUrl(listener.url);
    await approvedCheckout(buyer, listing);
    await world.sandbox.flushWebhooks();
    listener.stop();
    const [{ headers, body }] = listener.requests;
    const signed = Object.entries(headers).filter(([name]) => /^(paypal|content-type)/.test(name));
    const deliver = async (bytes, sent = signed) =>
      (await fetch(`${world.url}/paypal/webhook`, { method: 'POST', headers: sent, body: bytes })).status;
    const queued = vi.spyOn(world.services.queue, 'send');

    expect([
      await deliver(String(body).replace('50.00', '0.50')),
      await deliver(body, []),
      await deliver(),
    ]).toEqual([400, 400, 400]);
    expect([await deliver(body), await deliver(body)]).toEqual([204, 204]);
    expect(queued).toHaveBeenCalledTimes(1);
    await world.drainJobs();
    expect((await read(buyer, '/orders')).items).toMatchObject([{ status: 'paid' }]);
  });
});
