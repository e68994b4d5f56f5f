import { afterAll, afterEach, expect, test } from 'vitest';
import { approvedCheckout, place } from '../../testing/market';
import { buy, giveCredit, handOff } from '../../testing/trade';
import { startWorld } from '../../testing/world';
import { auditBooks } from '../audit/audit';
import { ADMIN, signedInAdmin } from './testing';

const TRADING_ADMIN = 'trader+ops@state.edu';

const world = await startWorld({ environment: { ADMIN_EMAILS: `${ADMIN},${TRADING_ADMIN}` } });
const { db } = world.services;
const campus = await world.campus();
let admin = await signedInAdmin(world);

afterEach(async () => {
  await world.faults({});
  expect(await auditBooks(world.services)).toEqual([]);
});
afterAll(world.stop);

async function paidOrder(fields = {}, on = campus) {
  const [seller, buyer] = await Promise.all([world.student(on), world.student(on)]);
  const order = await buy(buyer, await world.listing(seller, fields));
  const status = async () => (await seller.get(`/orders/${order.id}`)).body.status;
  const paidOut = async () =>
    (await world.ledger()).payouts
      .filter(({ receiver }) => receiver === seller.paypalEmail)
      .map(({ cents }) => cents);
  return { seller, buyer, order, status, paidOut };
}

/** Sends the form that the order's page offers. */
async function resolve(order, resolution, browser = admin) {
  const action = (await admin.get(`/orders/${order.id}`)).html.match(
    /action="\/admin(\/disputes\/[^"]+)"/,
  )[1];
  const send = () => browser.post(action, { resolution });
  return { page: await send(), again: send };
}

function dispute(student, order, reason) {
  return student.post('/reports', { orderId: order.id, reason, text: 'Please step in.' });
}

async function daysLater(days) {
  world.clock.advance({ days });
  await world.runDueWork();
  admin = await signedInAdmin(world);
}

test("the overview adds up what is held and owed, and sets fees against PayPal's costs", async () => {
  const done = await paidOrder();
  await handOff(world, done.order, done.buyer, done.seller);
  await paidOrder({ priceCents: 1200 });
  await giveCredit(world, done.buyer, 500);
  const cardFees = (await db.checkout.findMany()).reduce(
    (sum, { captureFeeCents }) => sum + captureFeeCents,
    0,
  );
  expect(cardFees).toBeGreaterThan(0);

  const { text } = await admin.get('');
  expect(text).toContain('Money held $12.00 for 1 open order Refunds owed $0.00');
  expect(text).toContain('Credit outstanding $5.00');
  expect(text).toContain('Points outstanding 20 worth $0.20');
  expect(text).toContain('Platform fees $4.00 Payout fees taken from sellers $0.25');
  expect(text).toContain(`card fees -$${(cardFees / 100).toFixed(2)} PayPal's payout fees -$0.25`);
  expect(text).toContain(`Net $${((400 - cardFees) / 100).toFixed(2)}`);
});

test('a refund cancels the order, closes its report and is logged once', async () => {
  const { buyer, order, status } = await paidOrder({ title: 'Wobbly stool' });
  await dispute(buyer, order, 'not_as_described');
  expect((await admin.get('/disputes')).text).toMatch(/Wobbly stool.*Not as described/);

  const { page, again } = await resolve(order, 'refund');
  expect(page.text).toContain('Refunded the buyer of "Wobbly stool".');
  expect(await again()).toMatchObject({ status: 422, text: expect.stringContaining('already closed') });
  await world.drainJobs();
  expect(await status()).toBe('cancelled');
  expect((await world.ledger()).refunds).toEqual([{ captureId: order.paymentRef, cents: 5000 }]);
  expect(await db.adminAction.count({ where: { path: `/orders/${order.id}` } })).toBe(1);
  expect((await admin.get('/reports')).text).toContain('No open reports');
  expect((await admin.get('/disputes?status=closed')).text).toContain('Wobbly stool');
});

test('a release pays the seller, and a resolution that does not fit changes nothing', async () => {
  const { seller, order, status, paidOut } = await paidOrder();
  await dispute(seller, order, 'buyer_wont_confirm');
  expect((await admin.get(`/orders/${order.id}`)).text).not.toContain('Close as lost');
  expect((await resolve(order, 'close_lost')).page.status).toBe(422);
  expect(await db.adminAction.count({ where: { path: `/orders/${order.id}` } })).toBe(0);

  await resolve(order, 'release');
  await world.drainJobs();
  expect([await status(), await paidOut()]).toEqual(['completed', [4575]]);
});

test('no admin decides their own order or report, whatever tag their address has', async () => {
  const { seller, buyer, order, status } = await paidOrder();
  await db.user.update({ where: { id: seller.id }, data: { email: 'trader@state.edu' } });
  const report = (await dispute(buyer, order, 'not_received')).body;
  const trader = await signedInAdmin(world, TRADING_ADMIN);
  expect((await trader.get(`/orders/${order.id}`)).text).not.toContain('Resolve dispute');

  const refusals = [
    (await resolve(order, 'release', trader)).page,
    await trader.post(`/reports/${report.id}`, { decision: 'close' }),
    await trader.post(`/students/${seller.id}/suspend`),
  ];
  for (const page of refusals)
    expect(page).toMatchObject({ status: 422, text: expect.stringContaining('another admin') });
  expect(await status()).toBe('disputed');
});

test('a refund that PayPal refuses can be retried, or marked settled', async () => {
  const trades = [await paidOrder({ priceCents: 700 }), await paidOrder({ priceCents: 900 })];
  await world.faults({ refund: 'refused' });
  for (const { buyer, order } of trades) await buyer.post(`/orders/${order.id}/cancel`);
  await world.drainJobs();
  await world.faults({});
  expect((await admin.get('')).text).toContain('Refunds owed $16.00');

  const [newer, older] = (await admin.get('/refunds')).html.match(/\/refunds\/[\da-f-]{36}/g);
  await admin.post(older, { decision: 'retry' });
  await admin.post(newer, { decision: 'settle', note: 'Paid by check' });
  await world.drainJobs();
  expect((await admin.get('/refunds')).text).toContain('No refunds owed');
  expect((await world.ledger()).refunds.filter(({ cents }) => cents < 1000)).toEqual([
    { captureId: trades[0].order.paymentRef, cents: 700 },
  ]);
});

test('a pair who keep trading are flagged, and flagged again if they go on after a dismissal', async () => {
  const [seller, buyer] = await Promise.all([world.student(campus), world.student(campus)]);
  const trade = async () =>
    handOff(world, await buy(buyer, await world.listing(seller, { priceCents: 100 })), buyer, seller);
  for (let count = 0; count < 5; count++) await trade();
  const flagged = await admin.get('/flags');
  expect(flagged.text).toContain('5 trades with each other');
  expect(flagged.text).toContain(seller.username);

  const dismissed = await admin.post('/flags/dismiss', {
    key: flagged.html.match(/name="key" value="([^"]+)"/)[1],
  });
  expect(dismissed.text).toContain('No open flags');
  await trade();
  expect((await admin.get('/flags')).text).toContain('6 trades with each other');
});

test('a payout that has used up its retries is listed, and can be tried again', async () => {
  const { seller, buyer, order, status, paidOut } = await paidOrder({ title: 'Unpaid rug' });
  await world.faults({ payout: 'fail' });
  await handOff(world, order, buyer, seller);
  await db.order.update({ where: { id: order.id }, data: { payoutFailures: 24 } });
  await daysLater(1);
  expect((await admin.get('/payouts')).text).toContain('Unpaid rug');

  await world.faults({});
  expect((await admin.get(`/orders/${order.id}`)).text).toContain('Try again now');
  await admin.post(`/orders/${order.id}/payout`, { decision: 'retry' });
  await world.drainJobs();
  expect([await status(), await paidOut()]).toEqual(['completed', [4575]]);
  expect((await admin.get('/payouts')).text).toContain('No stuck payouts');
});

test('a day-21 review can be resumed, and an overdue rental closed as lost', async () => {
  const shortTerm = await world.campus({
    semesterEndDate: new Date(world.clock.now().getTime() + 5 * 86_400_000),
  });
  const rental = await paidOrder({ category: 'books', mode: 'rent', title: 'Lost atlas' }, shortTerm);
  await handOff(world, rental.order, rental.buyer, rental.seller);
  const stale = await paidOrder({ title: 'Forgotten chair' });
  await daysLater(22);
  await dispute(rental.seller, rental.order, 'not_returned');
  expect((await admin.get('/disputes')).text).toMatch(/Forgotten chair[^$]*\$50.00[^$]*No hand-off in time/);

  await resolve(stale.order, 'resume');
  expect(await stale.status()).toBe('paid');
  expect((await resolve(rental.order, 'close_lost')).page.text).toMatch(
    /Closed as lost the rental of "Lost atlas".*Due back/,
  );
  expect([await rental.status(), await rental.paidOut()]).toEqual(['completed', [4575]]);
});

test('a loan that its lender never closes comes up for review, so that the renter is not tied for ever', async () => {
  const shortTerm = await world.campus({
    semesterEndDate: new Date(world.clock.now().getTime() + 2 * 86_400_000),
  });
  const { order, buyer, seller, status } = await paidOrder({ category: 'books', mode: 'rent' }, shortTerm);
  await handOff(world, order, buyer, seller);
  await daysLater(30);
  expect(await status()).toBe('completed');
  await daysLater(3);
  expect(await status()).toBe('disputed');
  await resolve(order, 'close_lost');
  expect((await buyer.delete('/me')).status).toBe(204);
});

test('a payment with no result can be ended, which returns the credit', async () => {
  const [seller, buyer] = await Promise.all([world.student(campus), world.student(campus)]);
  await giveCredit(world, buyer, 500);
  const checkout = await approvedCheckout(buyer, await world.listing(seller, { title: 'Limbo lamp' }));
  await world.faults({ capture: 'pending' });
  expect((await place(buyer, checkout)).status).toBe(202);
  await daysLater(1);
  expect((await admin.get('/payments')).text).toContain('Limbo lamp');
  expect((await admin.post(`/payments/${checkout.id}`, { decision: 'not_charged' })).text).toContain(
    'No stuck payments',
  );
  expect((await buyer.get('/me')).body.creditCents).toBe(500);
});

test('a seller who keeps cancelling is flagged, and once suspended is not relisted by a cancel', async () => {
  const { seller, buyer, order } = await paidOrder();
  const listing = await world.listing(seller);
  for (let count = 0; count < 5; count++)
    await seller.post(`/orders/${(await buy(buyer, listing)).id}/cancel`);
  expect((await admin.get('/flags')).text).toContain(`5 orders cancelled in 7 days ${seller.username}`);

  await admin.post(`/students/${seller.id}/suspend`);
  await buyer.post(`/orders/${order.id}/cancel`);
  expect((await buyer.get(`/listings/${order.listingId}`)).body.status).toBe('removed');
});
