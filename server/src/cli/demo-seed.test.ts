import { DEMO_EMAIL } from '@campus-market/sandbox/demo/seed';
import { afterAll, expect, test } from 'vitest';
import { auditBooks } from '../admin/audit/audit';
import { signedInAdmin } from '../admin/pages/testing';
import { farmingFlags } from '../rewards/farming';
import { startWorld } from '../testing/world';
import { addSampleData } from './demo-seed';

const world = await startWorld();
afterAll(world.stop);

test('the sample campus is full, its books balance, its admin has work, and its student starts with 520 points and a quiet inbox', async () => {
  const { services } = world;
  const addresses = { apiUrl: world.url, sandboxUrl: world.sandbox.url };
  await addSampleData(
    services,
    { ...addresses, travelTo: world.clock.travelTo, settle: world.drainJobs },
    () => {},
  );
  const admin = await signedInAdmin(world);
  expect((await admin.get('/')).text).toContain(
    'Disputes 2 Cases at PayPal 1 Reports 2 Stuck payouts 1 Waiting payouts 1 Flags 1',
  );
  await world.runDueWork();

  const student = await services.db.user.findUnique({
    where: { email: DEMO_EMAIL },
    include: { notices: { where: { readAt: null } }, pointsEntries: true, purchases: true, sales: true },
  });
  expect(student).toMatchObject({ pointsBalance: 520, creditCents: 0, notifyByEmail: true, notices: [] });
  const months = new Set(student.pointsEntries.map(({ createdAt }) => createdAt.getUTCMonth()));
  expect(months.size).toBeGreaterThanOrEqual(6);
  expect(student.pointsEntries.filter(({ createdAt }) => createdAt > new Date())).toEqual([]);
  for (const orders of [student.purchases, student.sales])
    expect(orders).toContainEqual(expect.objectContaining({ type: 'rent', returnedAt: null }));
  expect(await services.db.favourite.count({ where: { userId: student.id } })).toBe(3);

  expect((await world.ledger()).refunds).toHaveLength(1);
  expect(await services.db.listing.count({ where: { status: 'active', pausedFor: { isEmpty: true } } })).toBe(
    120,
  );
  expect((await world.ledger()).payouts).toHaveLength(52);
  expect(await auditBooks(services)).toEqual([]);
  expect(await farmingFlags(services)).toMatchObject([{ kind: 'shared_paypal' }]);
  expect(await world.mail(DEMO_EMAIL)).toEqual([]);
}, 240_000);
