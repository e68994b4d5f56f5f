import { afterAll, expect, it } from 'vitest';
import { sql } from '../platform/sql';
import { apiClient, bodyOf } from '../testing/client';
import { approvedCheckout, place } from '../testing/market';
import { startWorld } from '../testing/world';

const world = await startWorld();
afterAll(world.stop);
const campus = await world.campus();

it('finishes a payment under way before it stops, and then exits cleanly', async () => {
  const server = await world.addProcess();
  const buyer = (await world.student(campus)).on(server.url);
  const checkout = await approvedCheckout(buyer, await world.listing(await world.student(campus)));
  await world.faults({ captureDelayMs: 1500 });

  const placed = place(buyer, checkout);
  await expect
    .poll(async () => bodyOf(await buyer.get(`/checkouts/${checkout.id}`)).status)
    .toBe('capturing');
  const exitCode = server.kill('SIGTERM');
  expect(await placed).toMatchObject({ status: 201, body: { status: 'paid' } });
  expect(await exitCode).toBe(0);
  await world.faults({});
});

it('logs each request as JSON under its id, with no address, token or search', async () => {
  const server = await world.addProcess();
  const student = (await world.student(campus)).on(server.url);
  await world.faults({ smtp: 'down' });
  expect((await student.post('/auth/start', { email: student.email })).status).toBe(503);
  await world.faults({});
  const { headers } = await student.get('/listings?q=trombone');
  await server.kill('SIGTERM');

  expect(server.log.map((line) => JSON.parse(line))).toContainEqual(
    expect.objectContaining({ requestId: headers.get('x-request-id'), route: '/listings', status: 200 }),
  );
  expect(server.log.join()).toContain('could not mail a code');
  for (const secret of [student.email, student.token, 'trombone'])
    expect(server.log.join()).not.toContain(secret);
});

it.each([
  { TRUST_PROXY: '0', networks: 1 },
  { TRUST_PROXY: '1', networks: 2 },
])(
  'with TRUST_PROXY=$TRUST_PROXY, three forwarded callers count as $networks',
  async ({ TRUST_PROXY, networks }) => {
    const server = await world.addProcess({ TRUST_PROXY });
    const { rateLimit } = world.services.db;
    await rateLimit.deleteMany();
    // The proxy appends the address that it saw. What stands before that is the caller's own claim.
    for (const forwarded of ['192.0.2.1', '192.0.2.2', '192.0.2.3, 192.0.2.2']) {
      const email = `new@${campus.emailDomains[0]}`;
      bodyOf(await apiClient(server.url).post('/auth/start', { email }, { 'x-forwarded-for': forwarded }));
    }
    expect(await rateLimit.count({ where: { key: { startsWith: 'codes-network' } } })).toBe(networks);
    await server.kill();
  },
);

it("keeps serving when a sweep's outcome cannot be saved", async () => {
  const { rows } = world.services;
  await rows(sql`CREATE TRIGGER broken BEFORE UPDATE ON pgboss.job FOR EACH ROW
    WHEN (NEW.state = 'completed') EXECUTE FUNCTION refuse_ledger_change()`);
  const server = await world.addProcess();
  await expect.poll(() => server.log.join()).toContain('unhandled rejection');
  expect((await apiClient(server.url).get('/health')).status).toBe(200);
  await server.kill();
  await rows(sql`DROP TRIGGER broken ON pgboss.job`);
});
