import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { startListener } from '../../testing/listener';
import { startPayPalAccount, valueOf } from '../../testing/paypal-account';
import { amountInCents, amountText } from './amounts';
import { tryPermissions } from './permissions';

let account, paypal;
beforeEach(async () => {
  account = await startPayPalAccount();
  paypal = account.paypal;
});
afterEach(() => account.sandbox.stop());

const refusal = (issue) => expect.objectContaining({ kind: 'refused', issue });

describe('payments', () => {
  it('writes any number of cents as text that reads back the same', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 0, max: 2_000_000 }),
        (cents) => amountInCents.parse(amountText(cents)) === cents,
      ),
      { seed: 1, examples: [[1999], [115], [5]] },
    );
    expect(['12', '0.5'].map((text) => amountInCents.parse(text))).toEqual([1200, 50]);
  });

  it('captures only after approval, and once however often it is asked', async () => {
    const request = account.newOrder({ cents: 1999 });
    const order = valueOf(await paypal.createOrder(request));
    expect(valueOf(await paypal.createOrder(request))).toEqual(order);
    expect(await paypal.captureOrder(order.id, 'first')).toEqual(refusal('ORDER_NOT_APPROVED'));

    await account.choose(order, 'approve');
    expect(valueOf(await paypal.getOrder(order.id))).toMatchObject({ status: 'APPROVED', capture: null });
    await account.faults({ captureDelayMs: 20 });
    const outcomes = await Promise.all(
      ['first', 'first', 'other'].map((id) => paypal.captureOrder(order.id, id)),
    );

    const [capture, ...repeats] = outcomes.map(valueOf);
    expect(capture).toMatchObject({
      status: 'COMPLETED',
      cents: 1999,
      feeCents: 119,
      customId: request.checkoutId,
    });
    expect(repeats).toEqual([capture, capture]);
    expect((await account.ledger()).captures).toEqual([{ id: capture.id, cents: 1999 }]);
  });

  it('refuses a zero amount, a used invoice id and an unknown order', async () => {
    await account.capture({ checkoutId: 'used' });
    expect(await paypal.createOrder(account.newOrder({ cents: 0 }))).toEqual(
      refusal('CANNOT_BE_ZERO_OR_NEGATIVE'),
    );
    expect(await paypal.createOrder(account.newOrder({ checkoutId: 'used' }))).toEqual(
      refusal('DUPLICATE_INVOICE_ID'),
    );
    expect(await paypal.getOrder('NOSUCHORDER')).toMatchObject({ kind: 'refused', status: 404 });
  });

  it('moves no money for a declined card, whichever way PayPal says so', async () => {
    const order = await account.approvedOrder({}, 'decline');
    expect(await paypal.captureOrder(order.id, randomUUID())).toEqual(refusal('INSTRUMENT_DECLINED'));
    await account.faults({ capture: 'declined' });
    expect(await account.capture()).toMatchObject({ status: 'DECLINED' });
    expect((await account.ledger()).captures).toEqual([]);
  });

  it.each([
    [{}, 'COMPLETED', 1],
    [{ capture: 'declined' }, 'DECLINED', 0],
  ])('settles a pending capture under %j as %s', async (next, status, moved) => {
    await account.faults({ capture: 'pending' });
    const capture = await account.capture();
    expect(capture).toMatchObject({ status: 'PENDING', feeCents: null });
    expect(await paypal.refundCapture(capture.id, randomUUID())).toEqual(refusal('PENDING_CAPTURE'));

    await account.faults(next);
    expect(valueOf(await paypal.getCapture(capture.id)).status).toBe(status);
    expect((await account.ledger()).captures).toHaveLength(moved);
  });

  it('calls a lost reply unknown, and a repeat finds the money that moved', async () => {
    const order = await account.approvedOrder();
    await account.faults({ capture: 'lost_reply', refund: 'lost_reply', payout: 'lost_reply' });
    const twice = async (call) => {
      expect((await call()).kind).toBe('unknown');
      return valueOf(await call());
    };
    const payout = account.newPayout();

    const capture = await twice(() => paypal.captureOrder(order.id, 'capture'));
    await twice(() => paypal.refundCapture(capture.id, 'refund'));
    const { batchId } = await twice(() => paypal.createPayout(payout));

    expect(valueOf(await paypal.getPayout(batchId))).toMatchObject({ status: 'SUCCESS', feeCents: 25 });
    expect(await account.ledger()).toEqual({
      captures: [{ id: capture.id, cents: 5000 }],
      refunds: [{ captureId: capture.id, cents: 5000 }],
      payouts: [{ receiver: payout.receiver, cents: 4575 }],
    });
  });

  it('calls an outage unknown, and works again after it', async () => {
    await account.faults({ paypal: 'down' });
    expect((await paypal.createOrder(account.newOrder())).kind).toBe('unknown');
    await account.faults({});
    expect((await account.capture()).status).toBe('COMPLETED');
  });
});

describe('refunds', () => {
  it('refunds once, through refusals and a wait', async () => {
    const { id } = await account.capture();
    await account.faults({ refund: 'fail' });
    expect(await paypal.refundCapture(id, 'one')).toEqual(refusal('REFUND_FAILED_INSUFFICIENT_FUNDS'));
    await account.faults({ refund: 'refused' });
    expect(await paypal.refundCapture(id, 'one')).toEqual(refusal('REFUND_NOT_ALLOWED'));
    await account.faults({ refund: 'pending' });
    const refund = valueOf(await paypal.refundCapture(id, 'one'));
    expect([refund.status, (await account.ledger()).refunds]).toEqual(['PENDING', []]);

    await account.faults({});
    expect(valueOf(await paypal.getRefund(refund.id)).status).toBe('COMPLETED');
    expect(await paypal.refundCapture(id, 'two')).toEqual(refusal('CAPTURE_FULLY_REFUNDED'));
    expect((await account.ledger()).refunds).toEqual([{ captureId: id, cents: 5000 }]);
  });

  it('refunds each part of a capture once, by its invoice id, and lists them with any made outside', async () => {
    const order = await account.approvedOrder();
    const { id } = valueOf(await paypal.captureOrder(order.id, 'capture'));
    const lamp = { cents: 1200, invoiceId: 'lamp' };
    await account.faults({ refund: 'lost_reply' });
    expect((await paypal.refundCapture(id, 'one', lamp)).kind).toBe('unknown');
    await account.faults({});
    expect(await paypal.refundCapture(id, 'two', lamp)).toEqual(refusal('DUPLICATE_INVOICE_ID'));
    expect(await paypal.refundCapture(id, 'three', { cents: 3801, invoiceId: 'desk' })).toEqual(
      refusal('REFUND_AMOUNT_EXCEEDED'),
    );
    expect(valueOf(await paypal.getCapture(id)).status).toBe('PARTIALLY_REFUNDED');

    await account.control('POST', '/outside-refunds', { captureId: id });
    expect(valueOf(await paypal.getOrder(order.id))).toMatchObject({
      capture: { status: 'REFUNDED' },
      refunds: [lamp, { cents: 3800, invoiceId: null }],
    });

    await account.control('POST', '/failed-refunds', { captureId: id });
    expect(valueOf(await paypal.refundCapture(id, 'one', lamp)).status).toBe('FAILED');
    expect((await account.ledger()).refunds).toEqual([]);
  });

  it('cannot refund a payment under chargeback', async () => {
    const { id } = await account.capture();
    await account.control('POST', '/chargebacks', { captureId: id });
    expect(await paypal.refundCapture(id, randomUUID())).toEqual(refusal('TRANSACTION_DISPUTED'));
  });
});

describe('payouts', () => {
  async function pay(payout = account.newPayout()) {
    const { batchId } = valueOf(await paypal.createPayout(payout));
    return async () => valueOf(await paypal.getPayout(batchId));
  }

  it('reads the item, not the batch, and a failed one stays failed', async () => {
    await account.faults({ payout: 'fail' });
    const failed = await pay();
    await account.faults({ payout: 'pending' });
    const slow = await pay();
    expect([(await slow()).status, (await account.ledger()).payouts]).toEqual(['PENDING', []]);

    await account.faults({});
    expect([(await failed()).status, (await slow()).status]).toEqual(['FAILED', 'SUCCESS']);
    expect((await account.ledger()).payouts).toHaveLength(1);
  });

  it('lets an unclaimed payout be cancelled or claimed, never both', async () => {
    await account.faults({ payout: 'unclaimed' });
    const receiver = 'late@example.com';
    const cancelled = await pay(account.newPayout({ receiver }));
    const claimed = await pay(account.newPayout({ receiver, cents: 67 }));
    await account.faults({});
    const waiting = await cancelled();
    expect(waiting).toMatchObject({ status: 'UNCLAIMED', issue: 'RECEIVER_UNREGISTERED' });

    expect(valueOf(await paypal.cancelPayoutItem(waiting.itemId)).status).toBe('RETURNED');
    await account.control('POST', '/claims', { receiver });

    expect(await paypal.cancelPayoutItem(waiting.itemId)).toEqual(refusal('ITEM_ALREADY_CANCELLED'));
    expect(await paypal.cancelPayoutItem((await claimed()).itemId)).toEqual(refusal('ITEM_INCORRECT_STATUS'));
    expect((await account.ledger()).payouts).toEqual([{ receiver, cents: 67 }]);
  });
});

describe("PayPal's own records", () => {
  const DAY_MS = 86_400_000;
  const daysAgo = (days) => new Date(Date.now() - days * DAY_MS);

  it('lists disputes past the first page', async () => {
    const { id: captureId } = await account.capture();
    await Promise.all(
      Array.from({ length: 51 }, () => account.control('POST', '/chargebacks', { captureId })),
    );
    const listed = valueOf(await paypal.listDisputes({ updatedAfter: daysAgo(179) }));
    expect(new Set(listed.map(({ id }) => id)).size).toBe(51);
    expect(await paypal.listDisputes({ updatedAfter: daysAgo(181) })).toMatchObject({ kind: 'refused' });
  });

  it('reads a statement of many months and pages, and says how far it lags', async () => {
    for (let count = 0; count < 501; count++) await paypal.createPayout(account.newPayout());
    async function read() {
      const [ids, to] = [new Set(), new Date()];
      const reach = await paypal.readTransactions({ from: daysAgo(100), to }, (page) =>
        page.map(({ id }) => ids.add(id)),
      );
      return [ids.size, Math.round((to - valueOf(reach)) / 3_600_000)];
    }
    expect(await read()).toEqual([501, 0]);
    await account.faults({ reportLagMs: DAY_MS / 8 });
    expect(await read()).toEqual([0, 3]);
  });

  it('names the permission that the app lacks', async () => {
    await account.faults({ forbidden: 'reporting' });
    expect((await tryPermissions(paypal, new Date())).filter(({ problem }) => problem)).toEqual([
      { name: 'Transaction search', problem: 'PayPal answered HTTP 403 NOT_AUTHORIZED' },
    ]);
  });
});

describe('webhooks', () => {
  async function listen(answer) {
    const listener = await startListener(answer);
    onTestFinished(listener.stop);
    account.sandbox.setWebhookUrl(listener.url);
    return listener.requests;
  }
  const verify = async ({ headers, body }) => valueOf(await paypal.verifyWebhook(headers, body));

  it('names what each signed event is about', async () => {
    const requests = await listen();
    const order = await account.approvedOrder();
    const capture = valueOf(await paypal.captureOrder(order.id, randomUUID()));
    const refund = valueOf(await paypal.refundCapture(capture.id, randomUUID()));
    const { batchId } = valueOf(await paypal.createPayout(account.newPayout({ senderBatchId: 'sale-1' })));
    await account.control('POST', '/chargebacks', { captureId: capture.id });
    await account.sandbox.flushWebhooks();
    await expect.poll(() => requests.length).toBe(5);

    const events = await Promise.all(requests.map(verify));
    expect(Object.fromEntries(events.map(({ type, subject }) => [type, subject]))).toEqual({
      'CHECKOUT.ORDER.APPROVED': { kind: 'order', orderId: order.id },
      'PAYMENT.CAPTURE.COMPLETED': { kind: 'order', orderId: order.id },
      'PAYMENT.CAPTURE.REFUNDED': { kind: 'refund', refundId: refund.id, captureId: capture.id },
      'PAYMENT.PAYOUTS-ITEM.SUCCEEDED': { kind: 'payout', batchId, senderBatchId: 'sale-1' },
      'CUSTOMER.DISPUTE.CREATED': {
        kind: 'chargeback',
        captureIds: [capture.id],
        caseId: expect.stringMatching(/^PP-D-/),
      },
    });
  });

  it('rejects an event that was changed, serialised again, or not signed', async () => {
    const { id } = await account.capture();
    const requests = await listen();
    await account.control('POST', '/chargebacks', { captureId: id });
    const [{ headers, body }] = requests;
    const text = body.toString();

    for (const changed of [
      text.replace(id, 'ANOTHER'),
      JSON.stringify(JSON.parse(text)),
      `${text},"webhook_id":"x"`,
      '',
    ])
      expect(await verify({ headers, body: Buffer.from(changed) })).toBeNull();
    expect(await verify({ headers: {}, body })).toBeNull();
    await account.faults({ paypal: 'down' });
    expect((await paypal.verifyWebhook(headers, body)).kind).toBe('unknown');
  });

  it('sends the same event again until it is accepted', async () => {
    const { id } = await account.capture();
    const statuses = [500, 200];
    const requests = await listen(() => [statuses.shift(), {}]);
    await account.control('POST', '/chargebacks', { captureId: id });
    await account.sandbox.flushWebhooks();
    await account.sandbox.flushWebhooks();

    expect(requests).toHaveLength(2);
    expect(await verify(requests[1])).toEqual(await verify(requests[0]));
  });
});
