import { afterAll, expect, test } from 'vitest';
import { startWorld } from '../../testing/world';
import { ADMIN, adminBrowser, operatorDesk, signedInAdmin } from './testing';

const world = await startWorld();
const { db } = world.services;
const { admin, campus, read, trade } = await operatorDesk(world);
afterAll(world.stop);

test('a double click acts once and reports no error', async () => {
  const { path, seller } = await trade();
  const forms = [
    [path, /ruling/, { resolution: 'refund' }, 'Refunded the buyer'],
    [`/students/${seller.id}`, /suspend/, { reason: 'Fraud' }, 'Suspended'],
  ];
  for (const [page, action, fields, done] of forms) {
    const send = await admin.form(page, action);
    for (const { status, html } of [
      ...(await Promise.all([send(fields), send(fields)])),
      await send(fields),
    ]) {
      expect([status, html.includes(`role="status">${done}`)]).toEqual([200, true]);
    }
    expect(await db.adminAction.count({ where: { path: page } })).toBe(1);
  }
});

test('a double click on the code signs in', async () => {
  const browser = adminBrowser(world);
  await (
    await browser.form('/sign-in', /sign-in/)
  )({ email: ADMIN });
  const fields = { email: ADMIN, code: await world.codeMailedTo(ADMIN) };
  const pages = await Promise.all([1, 2].map(() => browser.post('/code', fields)));
  expect(pages.map(({ path }) => path)).toEqual(['/admin', '/admin']);
});

test('an old tab undoes no newer change, and rules on no order that has moved on', async () => {
  const { seller, buyer, path, status } = await trade();
  const page = `/students/${seller.id}`;
  const oldRuling = await admin.form(path, /ruling/);
  await buyer.post(`${path}/confirm`, {});
  expect((await oldRuling({ resolution: 'refund', note: 'Never met' })).text).toMatch(
    /out of date.*Never met/,
  );
  expect(await status()).toBe('paid');

  await admin.post(`${page}/suspend`, { reason: 'First' });
  const oldTab = await admin.form(page, /reinstate/);
  await admin.post(`${page}/reinstate`);
  await admin.post(`${page}/suspend`, { reason: 'Second' });
  expect((await oldTab()).text).toContain(`Since you opened it: Suspended ${seller.username}`);
  expect((await read(seller, '/me')).suspended).toBe(true);
});

test('one sent after the session ended says so', async () => {
  const { id } = await world.student(campus);
  for (const end of [() => admin.post('/sign-out'), () => world.clock.advance({ hours: 13 })]) {
    const send = await admin.form(`/students/${id}`, /suspend/);
    await end();
    expect((await send({ reason: 'Late' })).text).toContain('Your session had ended');
    await signedInAdmin(world, ADMIN, admin);
  }
  expect(await db.user.count({ where: { id, suspended: true } })).toBe(0);
});
