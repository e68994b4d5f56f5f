import { beforeAll, expect, test } from 'vitest';
import { read, useMarket } from '../../testing/market';
import { buy, handOff } from '../../testing/trade';
import { payoutSteps } from '../../trade/payouts/testing';
import { signedInAdmin } from './testing';

const market = useMarket();
const { handedOff } = payoutSteps(market);

let admin;
beforeAll(async () => {
  admin = await signedInAdmin(market.world);
});

const textOf = async (path) => (await admin.get(path)).text;
const submit = async (path, action, fields) => (await admin.form(path, action))(fields);
const compareNow = () => submit('/reconciliation', /reconciliation$/);

test('a payout over the limit is listed, and approved once however often the button is pressed', async () => {
  const { buyer, seller, moved } = await handedOff({}, { priceCents: 200_000 });
  const order = await buy(
    buyer,
    await market.world.listing(seller, { title: 'Grand piano', priceCents: 200_000 }),
  );
  await handOff(market.world, order, buyer, seller);
  expect(await textOf('/waiting-payouts')).toMatch(/Grand piano \$1,839.75 .* Over the weekly limit/);

  const approve = await admin.form('/waiting-payouts', /waiting-payouts/);
  const pages = await Promise.all([1, 2].map(() => approve({ wait: 'limit' })));
  await market.world.drainJobs();
  expect([pages.map(({ status }) => status), (await moved()).payouts]).toEqual([
    [200, 200],
    [183_975, 183_975],
  ]);
  expect(pages[0].text).not.toContain('The payout is waiting');
  expect(await textOf('/waiting-payouts')).toContain('No payouts are waiting');
});

test('a case shows its deadline and outcome, and Release then needs the tick', async () => {
  const { order, path, moved } = await market.sale();
  const { dispute_id: caseId } = await market.control('/chargebacks', { captureId: order.paymentRef });
  await compareNow();
  expect(await textOf('/chargebacks')).toMatch(new RegExp(`${caseId} .* Oak desk .* Answer it at PayPal by`));
  await market.control(`/chargebacks/${caseId}/decision`, { winner: 'buyer' });
  await compareNow();
  for (const page of ['/chargebacks?status=closed', path])
    expect(await textOf(page)).toContain('$50.00 went back to the buyer');
  expect(await textOf(path)).not.toContain('is open');

  expect((await submit(path, /disputes/, { resolution: 'release' })).status).toBe(422);
  await market.world.runDueWork();
  expect((await moved()).payouts).toEqual([]);
  await submit(path, /disputes/, { resolution: 'release', acceptedClaims: caseId });
  await market.world.drainJobs();
  expect((await moved()).payouts).toEqual([4575]);
});

test('a refund that PayPal refuses after a lost case is listed with that case, and never promised', async () => {
  const { buyer, order, path } = await market.sale();
  const { dispute_id: caseId } = await market.control('/chargebacks', { captureId: order.paymentRef });
  await market.control(`/chargebacks/${caseId}/decision`, { winner: 'buyer' });
  await compareNow();
  await submit(path, /disputes/, { resolution: 'refund' });
  await market.world.drainJobs();
  expect(await textOf('/refunds')).toMatch(/\$50.00 went back to the buyer.*Mark as settled/);
  const { text } = (await market.world.mail(buyer.email)).find(({ subject }) =>
    /^Review closed/.test(subject),
  );
  expect(text).toContain('PayPal has already returned your $50.00, so nothing more is sent.');
  expect((await buyer.get(path)).body.refund).toEqual({
    status: 'review',
    cents: 5000,
    alreadyReturned: true,
  });
});

test('a difference can be explained for good, and a gap that PayPal cannot close can be closed by hand', async () => {
  const [refunded, older] = [await market.sale(), await market.sale()];
  await market.control('/outside-refunds', { captureId: refunded.order.paymentRef, cents: 700 });
  await compareNow();

  await market.world.faults({ forbidden: 'reporting' });
  await market.world.services.db.reconciliation.updateMany({ data: { home: 'another database' } });
  expect((await handOff(market.world, older.order, older.buyer, older.seller)).payout.wait).toBe('checking');
  expect(await textOf('/reconciliation')).toMatch(
    /NOT_AUTHORIZED.*Older orders move no money.*PayPal refunded \$7.00/,
  );

  const [, gapEndsAt] = (await admin.get('/reconciliation')).html.match(/name="gapEndsAt" value="([^"]+)"/);
  await submit('/reconciliation', /gap$/, { gapEndsAt });
  await market.world.drainJobs();
  expect((await read(older.seller, older.path)).status).toBe('completed');

  await submit('/reconciliation', /reconciliation\/./, { note: 'A goodwill refund.' });
  await market.world.faults({});
  expect((await compareNow()).text).toContain('No open differences');
});
