import { demoCampuses } from '@campus-market/sandbox/demo/campuses';
import { DEMO_EMAIL, seedDemo } from '@campus-market/sandbox/demo/seed';
import { afterAll, expect, test } from 'vitest';
import { saveCampus } from '../access/campuses';
import { auditBooks } from '../admin/audit/audit';
import { farmingFlags } from '../rewards/farming';
import { startWorld } from '../testing/world';

const world = await startWorld();
afterAll(world.stop);

test('the sample campus is full, its books balance, and its student starts with 520 points and a quiet inbox', async () => {
  const { services } = world;
  for (const campus of demoCampuses(new Date())) await saveCampus(services, campus);
  await seedDemo({
    apiUrl: world.url,
    sandboxUrl: world.sandbox.url,
    travelTo: world.clock.travelTo,
    settle: world.drainJobs,
    onProgress: () => {},
  });
  await world.runDueWork();

  const student = await services.db.user.findUnique({
    where: { email: DEMO_EMAIL },
    include: { notices: { where: { readAt: null } }, pointsEntries: true },
  });
  expect(student).toMatchObject({ pointsBalance: 520, creditCents: 0, notifyByEmail: true, notices: [] });
  const months = new Set(student.pointsEntries.map(({ createdAt }) => createdAt.getUTCMonth()));
  expect(months.size).toBeGreaterThanOrEqual(6);
  expect(student.pointsEntries.filter(({ createdAt }) => createdAt > new Date())).toEqual([]);

  expect(await services.db.listing.count({ where: { status: 'active' } })).toBe(120);
  expect((await world.ledger()).payouts).toHaveLength(52);
  expect(await auditBooks(services)).toEqual([]);
  expect(await farmingFlags(services)).toEqual([]);
  expect(await world.mail(DEMO_EMAIL)).toEqual([]);
}, 240_000);
