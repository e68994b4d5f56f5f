import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import Ajv from 'ajv';
import addFormats from 'ajv-formats';
import { beforeAll, expect, it } from 'vitest';
import { startListener } from '../../testing/listener';
import { startPayPalAccount, valueOf } from '../../testing/paypal-account';
import { createPayPal } from './client';

const folder = join(process.env.REFERENCE_DIR, 'paypal-openapi-current');
const ajv = addFormats(new Ajv({ strict: false, unicodeRegExp: false, allErrors: true, logger: false }));
const operations = [];
const exchanges = [];

/** PayPal's files list each error sentence word for word. Callers must not match on prose, so it is left free. */
const freeProse = (key, value) =>
  (key === 'message' || key === 'description') && value?.enum ? { type: 'string' } : value;

for (const file of readdirSync(folder).filter((name) => name.endsWith('.json'))) {
  const document = JSON.parse(readFileSync(join(folder, file), 'utf8'), freeProse);
  ajv.addSchema(document, file);
  for (const [path, methods] of Object.entries(document.paths)) {
    const pattern = new RegExp(`^${path.replace(/\{\w+\}/g, '[^/]+')}$`);
    for (const [method, spec] of Object.entries(methods)) {
      const pointer = `${file}#/paths/${encodeURIComponent(path.replaceAll('/', '~1'))}/${method}`;
      const parameters = (spec.parameters ?? []).map((each) =>
        each.$ref ? document.components.parameters[each.$ref.split('/').at(-1)] : each,
      );
      operations.push({
        name: `${method.toUpperCase()} ${path}`,
        method,
        pattern,
        pointer,
        spec,
        parameters,
      });
    }
  }
}

function problemsOf(reference, value) {
  const validate = ajv.getSchema(reference);
  return validate(value) ? [] : validate.errors.map((error) => `${error.instancePath} ${error.message}`);
}

const JSON_SCHEMA = 'content/application~1json/schema';

/** Every call that the client can make, under every fault that changes an answer. */
async function playEverything({ paypal, faults, ...account }) {
  const unapproved = valueOf(await paypal.createOrder(account.newOrder({ description: '🪑'.repeat(200) })));
  await paypal.getOrder(unapproved.id);
  await paypal.captureOrder(unapproved.id, randomUUID());
  await paypal.captureOrder((await account.approvedOrder({}, 'decline')).id, randomUUID());
  await paypal.createOrder(account.newOrder({ cents: 0 }));
  await paypal.getOrder('NOSUCHORDER');

  for (const capture of [undefined, 'pending', 'declined']) {
    await faults({ capture });
    const order = await account.approvedOrder({ cents: 1999 });
    const { id } = valueOf(await paypal.captureOrder(order.id, order.id));
    await paypal.captureOrder(order.id, order.id);
    await paypal.captureOrder(order.id, randomUUID());
    await paypal.refundCapture(id, randomUUID());
    await paypal.refundCapture(id, randomUUID());
    await paypal.getCapture(id);
  }
  for (const refund of [undefined, 'pending', 'fail', 'refused']) {
    await faults({ refund });
    const outcome = await paypal.refundCapture((await account.capture()).id, randomUUID());
    if (outcome.kind === 'ok') await paypal.getRefund(outcome.value.id);
  }
  for (const payout of [undefined, 'pending', 'fail', 'unclaimed']) {
    await faults({ payout });
    const request = account.newPayout();
    await paypal.createPayout(request);
    const { batchId } = valueOf(await paypal.createPayout(request));
    await paypal.cancelPayoutItem(valueOf(await paypal.getPayout(batchId)).itemId);
  }
  await faults({ payout: 'no_funds' });
  await paypal.createPayout(account.newPayout());

  const bag = await account.approvedOrder();
  const { id: captureId } = valueOf(await paypal.captureOrder(bag.id, bag.id));
  const line = { cents: 1200, invoiceId: randomUUID() };
  for (const requestId of ['first', 'second']) await paypal.refundCapture(captureId, requestId, line);
  await paypal.getOrder(bag.id);
  await account.control('POST', '/failed-refunds', { captureId });
  for (const winner of ['seller', 'buyer']) {
    await account.control('POST', '/chargebacks', { captureId });
    const [{ id }] = valueOf(await paypal.listDisputes({ captureId }));
    await paypal.getDispute(id);
    await account.control('POST', `/chargebacks/${id}/decision`, { winner });
    await paypal.getDispute(id);
  }
  const yesterday = new Date(Date.now() - 86_400_000);
  await paypal.listDisputes({ updatedAfter: yesterday });
  await paypal.readTransactions({ from: yesterday, to: new Date() }, () => {});
  await paypal.getWebhook();
}

let events;

beforeAll(async () => {
  const listener = await startListener();
  const account = await startPayPalAccount({ webhookUrl: listener.url });
  const recorder = await startListener(async ({ method, path, headers, body }) => {
    const sent = body.length > 0 ? body : undefined;
    const response = await fetch(account.sandbox.url + path, { method, headers, body: sent });
    const [status, reply] = [response.status, await response.json()];
    const operation = operations.find(
      (each) => each.method === method.toLowerCase() && each.pattern.test(path.split('?')[0]),
    );
    const { searchParams: query } = new URL(path, account.sandbox.url);
    if (operation)
      exchanges.push({ operation, headers, query, request: sent && JSON.parse(sent), status, reply });
    return [status, reply];
  });
  const paypal = createPayPal({ ...account.sandbox.paypal, apiUrl: recorder.url });

  await playEverything({ ...account, paypal });
  await account.sandbox.flushWebhooks();
  for (const { headers, body } of listener.requests) await paypal.verifyWebhook(headers, body);
  events = listener.requests.map(({ body }) => JSON.parse(body));

  recorder.stop();
  listener.stop();
  await account.sandbox.stop();
});

it('uses fourteen operations of PayPal’s OpenAPI files', () => {
  expect(new Set(exchanges.map(({ operation }) => operation.name)).size).toBe(14);
});

it('sends requests that PayPal’s schemas accept', () => {
  for (const { operation, request } of exchanges) {
    const problems = operation.spec.requestBody
      ? problemsOf(`${operation.pointer}/requestBody/${JSON_SCHEMA}`, request)
      : request;
    expect.soft(problems ?? [], operation.name).toEqual([]);
  }
});

it('sends only query parameters that PayPal lists, and all that it requires', () => {
  for (const { operation, query } of exchanges) {
    const listed = operation.parameters.filter((parameter) => parameter.in === 'query');
    const missing = listed.filter(({ name, required }) => required && !query.has(name));
    expect.soft(missing, operation.name).toEqual([]);
    for (const [name, text] of query) {
      const { schema } = listed.find((parameter) => parameter.name === name);
      expect.soft(ajv.validate(schema, schema.type === 'integer' ? Number(text) : text), name).toBe(true);
    }
  }
});

it('gets replies from the sandbox that PayPal’s schemas accept', () => {
  for (const { operation, status, reply } of exchanges) {
    const { pointer, spec } = operation;
    const listed = spec.responses[status] ? status : 'default';
    const shared = spec.responses[listed].$ref;
    const response = shared ? pointer.replace(/#.*/, shared) : `${pointer}/responses/${listed}`;
    const problems = problemsOf(`${response}/${JSON_SCHEMA}`, reply);
    expect
      .soft(problems.slice(0, 3), `${operation.name} ${status} ${reply.details?.[0].issue ?? ''}`)
      .toEqual([]);
  }
});

it('gets webhooks whose resources fit PayPal’s schemas', () => {
  const schemaOf = {
    'checkout-order': 'checkout_orders_v2.json#/components/schemas/order',
    capture: 'payments_payment_v2.json#/components/schemas/capture-2',
    refund: 'payments_payment_v2.json#/components/schemas/refund',
    payouts_item: 'payments_payouts_batch_v1.json#/components/schemas/payout_item',
    dispute: 'customer_disputes_v1.json#/components/schemas/dispute',
  };
  for (const [type, schema] of Object.entries(schemaOf)) {
    const resources = events.filter((event) => event.resource_type === type).map((event) => event.resource);
    expect(resources.length).toBeGreaterThan(0);
    expect(resources.flatMap((resource) => problemsOf(schema, resource))).toEqual([]);
  }
});

it('keeps the rules that the schemas are too lax to check', () => {
  const sent = (name) => exchanges.filter(({ operation }) => operation.name === name);
  for (const { request } of sent('POST /v2/checkout/orders')) {
    expect(request.purchase_units[0].amount).toEqual({
      currency_code: 'USD',
      value: expect.stringMatching(/^\d+\.\d\d$/),
    });
  }
  for (const { request } of sent('POST /v1/payments/payouts')) {
    expect(request.sender_batch_header.sender_batch_id).toMatch(/-1$/);
    expect(request.items.map(({ amount }) => amount)).toEqual([{ currency: 'USD', value: '45.75' }]);
  }
  for (const { headers } of exchanges.filter(({ operation }) => operation.name.startsWith('POST /v2'))) {
    expect(headers['paypal-request-id']).toMatch(/^.{1,108}$/);
  }
});
