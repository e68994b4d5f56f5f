import { rm, symlink } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, expect, it, onTestFinished } from 'vitest';
import { sql } from '../platform/sql';
import { apiClient, bodyOf } from '../testing/client';
import { approvedCheckout, place } from '../testing/market';
import { startSilentProxy } from '../testing/silent-proxy';
import { startWorld } from '../testing/world';

const world = await startWorld();
afterAll(world.stop);
const campus = await world.campus();
const alerts = async () => (await world.mail('admin@state.edu')).map(({ subject }) => subject);

async function proxyTo(url) {
  const proxy = await startSilentProxy(url);
  onTestFinished(proxy.stop);
  return proxy;
}

it('with silent database connections, health fails, work resumes on new ones, and SIGTERM ends the server', async () => {
  const database = await proxyTo(world.environment.DATABASE_URL);
  const server = await world.addProcess({ DATABASE_URL: database.url, DATABASE_TIMEOUT_SECONDS: '3' });
  const health = async () => (await apiClient(server.url).get('/health')).status;
  const [seller, buyer] = [await world.student(campus), await world.student(campus)];
  const order = bodyOf(await place(buyer, await approvedCheckout(buyer, await world.listing(seller))));

  database.silence({ newOnesToo: true });
  for (const side of [seller, buyer]) bodyOf(await side.post(`/orders/${order.id}/confirm`));
  const [refused, status] = await Promise.all([buyer.on(server.url).get('/me'), health()]);
  expect([refused.status, refused.body.error.code, status]).toEqual([503, 'database_unavailable', 503]);
  await expect.poll(alerts).toContain('The database is failing');

  database.resume();
  await expect.poll(async () => bodyOf(await buyer.get(`/orders/${order.id}`)).status).toBe('completed');
  await expect.poll(health).toBe(200);
  await expect.poll(() => server.log.join()).toContain('event listener is back');

  database.silence({ newOnesToo: true });
  expect(await server.kill('SIGTERM')).toBe(0);
});

it('health fails while jobs cannot be taken, though the database answers', async () => {
  const server = await world.addProcess({ DATABASE_TIMEOUT_SECONDS: '3' });
  const code = async () => (await apiClient(server.url).get('/health')).body.error?.code;
  await world.services.rows(sql`ALTER TABLE pgboss.job RENAME TO hidden`);
  await expect.poll(code).toBe('work_stalled');
  await world.services.rows(sql`ALTER TABLE pgboss.hidden RENAME TO job`);
  await expect.poll(code).toBeUndefined();
  await server.kill();
});

it('a hanging photo store and mail server give clear errors, and the admin hears', async () => {
  const [store, relay] = [await proxyTo(world.sandbox.url), await proxyTo(world.environment.SMTP_URL)];
  store.silence({ newOnesToo: true });
  const server = await world.addProcess({
    ...{ S3_ENDPOINT: store.url, S3_BUCKET: 'photos', S3_ACCESS_KEY: 'key', S3_SECRET_KEY: 'secret' },
    ...{ SMTP_URL: relay.url, OUTSIDE_TIMEOUT_SECONDS: '2' },
  });
  const student = (await world.student(campus)).on(server.url);
  await expect(world.photo(student)).rejects.toThrow(/503.*storage_unavailable/);
  await expect.poll(alerts).toContain('The photo store is failing');

  relay.silence({ newOnesToo: true });
  expect((await student.post('/auth/start', { email: student.email })).status).toBe(503);
  expect((await student.get('/health')).body).toEqual({ status: 'ok', failing: ['photos', 'mail'] });
  await server.kill();
});

it('a photo folder that cannot be written gives a clear error, and the admin hears why', async () => {
  const folder = join(world.environment.DATA_DIR, 'photos');
  await rm(folder, { recursive: true, force: true });
  await symlink(import.meta.filename, folder);
  await expect(world.photo(await world.student(campus))).rejects.toThrow(/503.*storage_unavailable/);
  await expect.poll(async () => (await world.mail('admin@state.edu'))[0].text).toContain(folder);
});

it('keeps UTC, and the operator’s own options, when DATABASE_URL has some', async () => {
  world.environment.DATABASE_URL += `?options=${encodeURIComponent('-c work_mem=9MB -c TimeZone=Asia/Tokyo')}`;
  await world.restart();
  expect(
    await world.services.rows(
      sql`SELECT current_setting('TimeZone') AS zone, current_setting('work_mem') AS memory`,
    ),
  ).toEqual([{ zone: 'UTC', memory: '9MB' }]);
});

it('a database that has turned read-only gives a clear error, and the admin hears why', async () => {
  const student = await world.student(campus);
  await world.services.rows(sql`CREATE FUNCTION refuse() RETURNS trigger LANGUAGE plpgsql
    AS 'BEGIN RAISE read_only_sql_transaction; END'`);
  await world.services.rows(sql`CREATE TRIGGER refuse BEFORE UPDATE ON users EXECUTE FUNCTION refuse()`);
  const { status, body } = await student.patch('/me', { notifyAlerts: false });
  expect([status, body.error.code]).toEqual([503, 'database_unavailable']);
  await expect.poll(async () => (await world.mail('admin@state.edu'))[0].text).toContain('read_only');
});
