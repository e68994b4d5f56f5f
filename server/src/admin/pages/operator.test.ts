import { afterAll, describe, expect, test } from 'vitest';
import { bodyOf } from '../../testing/client';
import { handOff } from '../../testing/trade';
import { startWorld } from '../../testing/world';
import { auditBooks } from '../audit/audit';
import { operatorDesk } from './testing';

const world = await startWorld({ environment: { SUPPORT_EMAIL: 'help@market.example' } });
const { db } = world.services;
const { admin, campus, later, noticeOf, read, report, trade } = await operatorDesk(world);
afterAll(world.stop);

test("a student's page suspends with a reason, reinstates, lifts a limit and ends sign-ins", async () => {
  const student = await world.student(campus);
  const send = async (action, fields) => (await admin.form(`/students/${student.id}`, action))(fields);
  expect((await send(/suspend/, { reason: ' ' })).text).toContain('The reason is required');
  await send(/suspend/, { reason: 'Selling exam answers' });
  const told = /Selling exam answers.*help@market.example/;
  expect((await noticeOf(student, 'suspended')).body).toMatch(told);
  expect((await read(student, '/me')).suspensionNote).toMatch(told);

  await send(/reinstate/);
  expect(await read(student, '/me')).not.toHaveProperty('suspensionNote');
  await send(/limits/, { kind: 'payouts', change: 'lift' });
  expect(await db.limitLift.findMany({ where: { userId: student.id } })).toMatchObject([{ kind: 'payouts' }]);
  expect((await send(/students.*sign-out/)).text).toMatch(
    /Signed in on 0 devices.*Lifted.*Reinstated.*Suspended/,
  );
  expect((await student.get('/me')).status).toBe(401);
});

describe('an order that nobody disputed', () => {
  test('can be held, which stops its hand-off, and released', async () => {
    const { buyer, seller, path, status, rule } = await trade();
    await rule('admin_hold');
    expect([await status(), (await buyer.post(`${path}/confirm`, {})).status]).toEqual(['disputed', 422]);
    await rule('resume');
    await rule('release');
    await world.drainJobs();
    expect(await status()).toBe('completed');
    expect((await noticeOf(seller, 'resolved')).body).toMatch(
      /\$45.75 goes ahead.*10 points.*counts as sold/,
    );
    expect((await noticeOf(buyer, 'resolved')).body).toMatch(/no refund.*10 points/);
  });

  test('can be refunded after its payout, and each side hears of the money, the points and the listing', async () => {
    const { buyer, seller, order, rule } = await trade();
    await handOff(world, order, buyer, seller);
    expect((await rule('refund')).html).toContain(`/admin/students/${seller.id}`);
    expect((await noticeOf(buyer, 'resolved')).body).toMatch(
      /\$50.00 is on its way.*taken back.*need not return/,
    );
    expect((await noticeOf(seller, 'resolved')).body).toMatch(
      /keep the \$45.75.*taken back.*stays off the feed/,
    );
    expect(await noticeOf(seller, 'disputed')).toBeUndefined();
  });

  test('is held when reported as a scam, unless it has been cancelled', async () => {
    const [live, ended] = [await trade(), await trade()];
    await ended.buyer.post(`${ended.path}/cancel`, {});
    const scam = async ({ buyer, order }) =>
      (await report(buyer, { orderId: order.id, reason: 'scam' })).disputeOpened;
    expect([await scam(live), await live.status(), await scam(ended)]).toEqual([true, 'disputed', false]);
  });

  test('shows a failed payout from its first failure, and still after a failed retry', async () => {
    const { buyer, seller, order, path, status } = await trade({ title: 'Unpaid rug' });
    const retry = async () => {
      await (
        await admin.form(path, /payout$/)
      )({ decision: 'retry' });
      await world.drainJobs();
    };
    await world.faults({ payout: 'fail' });
    await handOff(world, order, buyer, seller);
    expect((await admin.get('/payouts')).text).toContain('Unpaid rug');
    await retry();
    expect((await admin.get('/payouts')).text).toContain('Unpaid rug');
    await world.faults({});
    await retry();
    expect([await status(), (await admin.get('/payouts')).text.includes('Unpaid rug')]).toEqual([
      'completed',
      false,
    ]);
  });
});

describe('listings', () => {
  test('a reserved one can be removed, and stays removed after a cancel', async () => {
    const { buyer, seller, order, path } = await trade();
    await (
      await admin.form(`/listings/${order.listingId}`, /remove/)
    )({ reason: 'Stolen' });
    bodyOf(await buyer.post(`${path}/cancel`, {}));
    expect((await read(seller, `/listings/${order.listingId}`)).status).toBe('removed');
    expect((await noticeOf(seller, 'listing_removed')).body).toContain('Stolen');
    expect((await noticeOf(seller, 'cancelled')).body).not.toContain('back in the feed');
  });

  test('a report keeps its photos and price, each reporter hears the outcome, and the seller is a link away', async () => {
    const [seller, ...reporters] = await Promise.all([1, 2, 3].map(() => world.student(campus)));
    const listing = await world.listing(seller, { priceCents: 7700 });
    const [{ id }] = await Promise.all(
      reporters.map((student) => report(student, { listingId: listing.id })),
    );
    bodyOf(
      await seller.patch(`/listings/${listing.id}`, {
        priceCents: 500,
        photos: [(await world.photo(seller)).id],
      }),
    );
    await later({ days: 9 });

    const page = await (await admin.form(`/reports/${id}`, /reports/))({ decision: 'remove_listing' });
    expect(page.text).toMatch(/Price \$77.00.*Edited since.*\$5.00/);
    expect(page.html).toContain(`/admin/students/${seller.id}`);
    expect(page.html).toContain(listing.photos[0].url);
    expect((await admin.get(listing.photos[0].url)).headers.get('content-type')).toBe('image/jpeg');
    for (const student of reporters)
      expect((await noticeOf(student, 'report_closed')).body).toContain('removed the listing');
  });
});

test('the books balance after all of it', async () => {
  await world.drainJobs();
  expect(await auditBooks(world.services)).toEqual([]);
});
