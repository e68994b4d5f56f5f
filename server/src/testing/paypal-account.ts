import { randomUUID } from 'node:crypto';
import { startSandbox, type SandboxOptions } from '@campus-market/sandbox/sandbox';
import { createPayPal } from '../platform/paypal/client';

export function valueOf(outcome) {
  if (outcome.kind !== 'ok') throw new Error(`Expected ok, got ${JSON.stringify(outcome)}`);
  return outcome.value;
}

/** The real PayPal client on a sandbox of its own, with no server around it. */
export async function startPayPalAccount(options: Partial<SandboxOptions> = {}) {
  const sandbox = await startSandbox({ port: 0, ...options });
  const paypal = createPayPal(sandbox.paypal);

  const control = (method, path, body) =>
    fetch(sandbox.url + path, {
      method,
      body: JSON.stringify(body),
      headers: { 'Content-Type': 'application/json' },
    });
  const choose = (order, outcome) =>
    fetch(order.approveUrl, { method: 'POST', body: new URLSearchParams({ outcome }), redirect: 'manual' });
  const newOrder = (overrides = {}) => ({
    requestId: randomUUID(),
    checkoutId: randomUUID(),
    cents: 5000,
    description: 'Oak desk',
    returnUrl: 'http://127.0.0.1/paypal/return',
    cancelUrl: 'http://127.0.0.1/paypal/cancel',
    ...overrides,
  });
  const newPayout = (overrides = {}) => ({
    senderBatchId: `${randomUUID()}-1`,
    orderId: randomUUID(),
    receiver: `${randomUUID()}@example.com`,
    cents: 4575,
    ...overrides,
  });

  async function approvedOrder(overrides = {}, outcome = 'approve') {
    const order = valueOf(await paypal.createOrder(newOrder(overrides)));
    await choose(order, outcome);
    return order;
  }

  return {
    sandbox,
    paypal,
    control,
    choose,
    newOrder,
    newPayout,
    approvedOrder,
    faults: (faults) => control('PUT', '/faults', faults),
    ledger: async () => (await fetch(`${sandbox.url}/ledger.json`)).json(),
    capture: async (overrides = {}) =>
      valueOf(await paypal.captureOrder((await approvedOrder(overrides)).id, randomUUID())),
  };
}
