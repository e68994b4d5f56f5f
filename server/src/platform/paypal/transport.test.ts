import { expect, it, onTestFinished } from 'vitest';
import { startListener } from '../../testing/listener';
import { createPayPal } from './client';

const TOKEN_PATH = '/v1/oauth2/token';
const REFUND = { id: 'R1', status: 'COMPLETED' };
const PAYOUT = { senderBatchId: 'sale-1', orderId: 'sale', receiver: 'ann@example.com', cents: 100 };

/** Answers that the sandbox never gives, played in order. */
async function scripted(answers, token = [200, { access_token: 'token', expires_in: 32_400 }]) {
  const listener = await startListener(({ path }) => (path === TOKEN_PATH ? token : answers.shift()));
  onTestFinished(listener.stop);
  return {
    paypal: createPayPal({ apiUrl: listener.url, clientId: 'id', clientSecret: 'secret', webhookId: 'hook' }),
    tokenCalls: () => listener.requests.filter(({ path }) => path === TOKEN_PATH),
    apiCalls: () => listener.requests.filter(({ path }) => path !== TOKEN_PATH),
  };
}

it('shares one token between callers', async () => {
  const { paypal, tokenCalls } = await scripted(Array(6).fill([200, REFUND]));
  await Promise.all(Array.from({ length: 5 }, () => paypal.getRefund('R1')));
  await paypal.getRefund('R1');
  expect(tokenCalls()).toHaveLength(1);
});

it('renews a token in its last five minutes', async () => {
  const { paypal, tokenCalls } = await scripted(Array(2).fill([200, REFUND]), [
    200,
    { access_token: 't', expires_in: 299 },
  ]);
  await paypal.getRefund('R1');
  await paypal.getRefund('R1');
  expect(tokenCalls()).toHaveLength(2);
});

it('repeats once after a 401, with a new token and the same request id', async () => {
  const { paypal, tokenCalls, apiCalls } = await scripted([
    [401, {}],
    [201, REFUND],
  ]);
  expect(await paypal.refundCapture('C1', 'request')).toMatchObject({ kind: 'ok', value: REFUND });
  expect(apiCalls().map(({ headers }) => headers['paypal-request-id'])).toEqual(['request', 'request']);
  expect(tokenCalls()).toHaveLength(2);
});

it('names wrong credentials and does not try them again', async () => {
  const { paypal, tokenCalls } = await scripted([], [401, { error: 'invalid_client' }]);
  expect((await paypal.getRefund('R1')).reason).toContain('PAYPAL_CLIENT_SECRET');
  expect(tokenCalls()).toHaveLength(1);
});

it.each([
  [500, { name: 'INTERNAL_SERVER_ERROR' }],
  [429, { name: 'RATE_LIMIT_REACHED' }],
  [409, { name: 'RESOURCE_CONFLICT', details: [{ issue: 'PREVIOUS_REQUEST_IN_PROGRESS' }] }],
  [401, { name: 'AUTHENTICATION_FAILURE' }],
  [403, '<html>Blocked by a gateway</html>'],
  [201, { id: 'R1', status: 'SOMETHING_NEW' }],
  [201, '{"id":'],
])('takes HTTP %i %j for unknown, never for a refusal', async (...answer) => {
  const { paypal } = await scripted([answer, answer]);
  expect((await paypal.refundCapture('C1', 'request')).kind).toBe('unknown');
});

it('keeps an already captured order unknown when its capture cannot be read', async () => {
  const { paypal } = await scripted([
    [422, { name: 'UNPROCESSABLE_ENTITY', details: [{ issue: 'ORDER_ALREADY_CAPTURED' }] }],
    [404, { name: 'RESOURCE_NOT_FOUND' }],
  ]);
  expect((await paypal.captureOrder('O1', 'request')).kind).toBe('unknown');
});

it('tells a refused payout from a duplicate that cannot be traced', async () => {
  const { paypal } = await scripted([
    [422, { name: 'INSUFFICIENT_FUNDS', debug_id: 'd1', details: [{ issue: 'Some prose.' }] }],
    [400, { name: 'USER_BUSINESS_ERROR', details: [{ field: 'SENDER_BATCH_ID', issue: 'Some prose.' }] }],
  ]);
  expect(await paypal.createPayout(PAYOUT)).toEqual({
    kind: 'refused',
    status: 422,
    issue: 'INSUFFICIENT_FUNDS',
    debugId: 'd1',
  });
  expect(await paypal.createPayout(PAYOUT)).toEqual({ kind: 'duplicate' });
});

it.each([
  ['PENDING', undefined, 'PENDING'],
  ['DENIED', undefined, 'FAILED'],
  ['SUCCESS', 'ON_HOLD', 'ONHOLD'],
  ['SUCCESS', 'DENIED', 'FAILED'],
  ['SUCCESS', 'SOMETHING_NEW', 'UNRECOGNISED'],
])('reads batch %s with item %s as %s', async (batch, item, status) => {
  const items = item && [{ payout_item_id: 'I1', transaction_status: item }];
  const { paypal } = await scripted([[200, { batch_header: { batch_status: batch }, items }]]);
  expect((await paypal.getPayout('B1')).value.status).toBe(status);
});

it('halves a stretch of the statement that has too many lines, and leaves none of it out', async () => {
  const empty = [200, { total_pages: 0, last_refreshed_datetime: '2027-02-01T00:00:00+0000' }];
  const { paypal, apiCalls } = await scripted([[400, { name: 'RESULTSET_TOO_LARGE' }], empty, empty]);
  const range = { from: new Date('2027-01-01'), to: new Date('2027-01-21') };
  expect(await paypal.readTransactions(range, () => {})).toEqual({ kind: 'ok', value: range.to });
  expect(apiCalls().map(({ path }) => path.match(/(?<=2027-01-)\d\d/g).join('-'))).toEqual([
    '01-21',
    '01-11',
    '11-21',
  ]);
});
