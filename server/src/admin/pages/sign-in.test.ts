import { afterAll, describe, expect, test } from 'vitest';
import { startWorld } from '../../testing/world';
import { ADMIN, adminBrowser, signedInAdmin } from './testing';

const world = await startWorld();
afterAll(world.stop);

describe('signing in', () => {
  test('works by mailed code before any campus exists, and returns to the page that was asked for', async () => {
    const browser = adminBrowser(world);
    const form = await browser.get('/disputes');
    expect(form.html).toContain('name="next" value="/disputes"');
    await browser.post('/sign-in', { email: ' Admin@State.EDU ' });
    const code = await world.codeMailedTo(ADMIN);

    const wrong = await browser.post('/code', {
      email: ADMIN,
      code: code === '000000' ? '111111' : '000000',
    });
    expect(wrong).toMatchObject({ status: 422, text: expect.stringContaining('That code is not right') });
    const page = await browser.post('/code', { email: ADMIN, code, next: '/disputes' });
    expect(page.path).toBe('/admin/disputes');
    expect((await browser.get('')).text).toContain('Add the first campus');
  });

  test('answers any other address in the same way, and mails it nothing', async () => {
    const browser = adminBrowser(world);
    await browser.get('/sign-in');
    const page = await browser.post('/sign-in', { email: 'someone@state.edu' });
    expect(page.text).toContain('a code is on its way');
    expect(await world.mail('someone@state.edu')).toEqual([]);
    expect((await browser.post('/code', { email: 'someone@state.edu', code: '123456' })).status).toBe(422);
  });

  test("a student's token opens nothing, and an admin's session does not open the API", async () => {
    const student = await world.student(await world.campus());
    for (const path of ['', '/campuses', '/reports', '/disputes', '/payouts', '/refunds', '/flags', '/log']) {
      expect((await student.get(`/admin${path}`)).headers.get('location')).toContain('/admin/sign-in');
    }
    const browser = adminBrowser(world);
    browser.cookies.set('admin_session', student.token);
    expect((await browser.get('')).path).toBe('/admin/sign-in');
    expect((await browser.post('/campuses/new', { name: 'Hill College' })).path).toBe('/admin/sign-in');

    const authorization = `Bearer ${(await signedInAdmin(world)).cookies.get('admin_session')}`;
    expect((await world.anonymous.get('/me', undefined, { authorization })).status).toBe(401);
  });

  test('a session ends at sign-out, after 12 hours, and when its address is no longer an admin', async () => {
    const first = await signedInAdmin(world);
    const copy = adminBrowser(world);
    copy.cookies.set('admin_session', first.cookies.get('admin_session'));
    expect((await copy.get('')).path).toBe('/admin');
    await first.post('/sign-out');
    expect((await copy.get('')).path).toBe('/admin/sign-in');

    const second = await signedInAdmin(world);
    world.services.settings.adminEmails = [];
    expect((await second.get('')).path).toBe('/admin/sign-in');
    world.services.settings.adminEmails = [ADMIN];
    expect((await second.get('')).path).toBe('/admin');
    world.clock.advance({ hours: 12 });
    expect((await second.get('')).path).toBe('/admin/sign-in');
  });
});
