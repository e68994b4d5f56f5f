import { campusFormSchema } from '@campus-market/core/campuses';
import { afterAll, describe, expect, test } from 'vitest';
import { saveCampus } from '../access/campuses';
import { apiClient } from '../testing/client';
import { buy } from '../testing/trade';
import { startWorld } from '../testing/world';
import { signUp } from './testing';

const world = await startWorld();
afterAll(world.stop);
const { db } = world.services;
const campus = await world.campus({ emailDomains: ['live.edu'] });

const start = (email) => world.anonymous.post('/auth/start', { email });
const verify = (email, code) => world.anonymous.post('/auth/verify', { email, code });
const otherThan = (code) => (code === '000000' ? '111111' : '000000');

describe('signing in', () => {
  test('acceptance 1: a campus that is not live gets no code', async () => {
    await world.campus({ emailDomains: ['state.edu'], status: 'inactive' });
    for (const email of [
      'user@example.com',
      'user@state.edu',
      'user@notlive.edu',
      'user@live.edu.example.com',
    ]) {
      const { status, body } = await start(email);
      expect([status, body.error]).toEqual([422, { code: 'campus_not_live', message: 'campus not live' }]);
      expect(await world.mail(email)).toEqual([]);
    }
  });

  test('acceptance 2: the code creates an account with a username, and others never see the email', async () => {
    const ann = await signUp(world, 'ann@live.edu');
    expect(ann.username).toMatch(/^[a-z]+-[a-z]+-\d{4}$/);
    expect(ann.campus.id).toBe(campus.id);

    await ann.put('/me/paypal', { email: 'ann@paypal.example' });
    await ann.post('/me/paypal/verify', { code: await world.codeMailedTo('ann@paypal.example') });
    const listing = await world.listing(ann);
    const seen = await (await world.student(campus)).get(`/listings/${listing.id}`);
    expect(seen.body.sellerUsername).toBe(ann.username);
    expect(JSON.stringify(seen.body)).not.toContain('ann@');
  });

  test('case, spaces, a +tag and a spaced code reach the same account', async () => {
    const first = await signUp(world, 'bo@live.edu');
    await start('  Bo+Market@LIVE.edu\u200b ');
    const code = await world.codeMailedTo('bo@live.edu');
    const again = await verify('BO@live.edu', ` ${code.slice(0, 3)} ${code.slice(3)}`);
    expect(again.body.user.id).toBe(first.id);
  });

  test('a subdomain joins its parent campus, unless it is a campus of its own', async () => {
    const branch = await world.campus({ emailDomains: ['law.live.edu'] });
    expect((await signUp(world, 'cy@cs.live.edu')).campusId).toBe(campus.id);
    expect((await signUp(world, 'cy@mail.law.live.edu')).campusId).toBe(branch.id);
  });

  test('a code works once, even when sent twice at the same moment', async () => {
    await start('di@live.edu');
    const code = await world.codeMailedTo('di@live.edu');
    const replies = await Promise.all([verify('di@live.edu', code), verify('di@live.edu', code)]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 422]);
  });

  test.each([
    [4, 200],
    [5, 422],
  ])('after %i wrong codes the right one gets %i', async (wrongTries, expected) => {
    const email = `tries${wrongTries}@live.edu`;
    await start(email);
    const code = await world.codeMailedTo(email);
    await Promise.all(Array.from({ length: wrongTries }, () => verify(email, otherThan(code))));
    expect((await verify(email, code)).status).toBe(expected);
  });

  test('a code ends after 10 minutes, or when a new one is sent', async () => {
    await start('ed@live.edu');
    const first = await world.codeMailedTo('ed@live.edu');
    await start('ed@live.edu');
    const second = await world.codeMailedTo('ed@live.edu');
    expect((await verify('ed@live.edu', first)).body.error.code).toBe('wrong_code');
    world.clock.advance({ minutes: 10 });
    expect((await verify('ed@live.edu', second)).body.error.code).toBe('code_expired');
  });

  test('the sixth code in an hour is refused, and the fifth still works', async () => {
    for (let sent = 0; sent < 5; sent++) await start(`flo+${sent}@live.edu`);
    const refused = await start('flo@live.edu');
    expect([refused.status, refused.body.error.message]).toEqual([
      429,
      expect.stringContaining('5 codes an hour'),
    ]);
    expect((await verify('flo@live.edu', await world.codeMailedTo('flo@live.edu'))).status).toBe(200);
  });

  test('a mail outage is reported, and does not use up the five codes', async () => {
    await world.faults({ smtp: 'down' });
    for (let tries = 0; tries < 5; tries++)
      expect((await start('gus@live.edu')).body.error.code).toBe('mail_unavailable');
    await world.faults({});
    expect((await start('gus@live.edu')).status).toBe(204);
  });

  test('a mail that fails neither voids the last code nor gives more guesses', async () => {
    const email = 'ida@live.edu';
    await start(email);
    const code = await world.codeMailedTo(email);
    const guess = () =>
      world.anonymous.post('/auth/verify', { email, code: code === '000000' ? '000001' : '000000' });
    await guess();
    await world.faults({ smtp: 'down' });
    await start(email);
    await world.faults({});
    expect((await guess()).body.error.message).toContain('3 tries left');
    expect((await world.anonymous.post('/auth/verify', { email, code })).status).toBe(200);
  });

  test('signing out ends that token alone', async () => {
    const [phone, laptop] = [await signUp(world, 'hal@live.edu'), await signUp(world, 'hal@live.edu')];
    expect((await phone.post('/auth/sign-out')).status).toBe(204);
    expect([(await phone.get('/me')).status, (await laptop.get('/me')).status]).toEqual([401, 200]);
  });

  test('at a closed campus all get the same refusal, and only a student with an open order gets a code', async () => {
    const closing = await world.campus();
    const [seller, buyer, idle] = await Promise.all([1, 2, 3].map(() => world.student(closing)));
    const order = await buy(buyer, await world.listing(seller));
    await db.campus.update({ where: { id: closing.id }, data: { status: 'inactive' } });

    expect((await start(idle.email)).body).toEqual((await start(buyer.email)).body);
    await expect.poll(async () => (await world.mail(buyer.email))[0]?.text).toContain('/app/code?email=');
    expect(await world.mail(idle.email)).toEqual([]);
    const code = await world.codeMailedTo(buyer.email);
    expect((await verify(buyer.email, otherThan(code))).body).toEqual((await verify(idle.email, code)).body);

    const { token } = (await verify(buyer.email, code)).body;
    expect((await apiClient(world.url, token).post(`/orders/${order.id}/cancel`)).status).toBe(200);
  });
});

describe('the PayPal address', () => {
  test('changes only with the code mailed to it, and the campus address is told', async () => {
    const seller = await world.student(campus);
    await seller.put('/me/paypal', { email: ' New@PayPal.example ' });
    const code = await world.codeMailedTo('new@paypal.example');
    expect((await seller.post('/me/paypal/verify', { code: otherThan(code) })).status).toBe(422);
    expect((await (await world.student(campus)).post('/me/paypal/verify', { code })).status).toBe(422);
    expect((await seller.get('/me')).body.paypalEmail).toBe(seller.paypalEmail);

    expect((await seller.post('/me/paypal/verify', { code })).body.paypalEmail).toBe('new@paypal.example');
    await world.drainJobs();
    expect((await world.mail(seller.email))[0].text).toContain('new@paypal.example');
  });
});

test('campus domains are read as pasted, and a taken one is refused by name', async () => {
  const form = (emailDomains) =>
    campusFormSchema.parse({
      name: 'Hill College',
      emailDomains,
      status: 'active',
      termName: 'Fall',
      semesterEndDate: '2030-12-15',
      timeZone: 'america/chicago',
      meetupSpots: '',
    });
  const saved = await saveCampus(
    world.services,
    form('@Hill.EDU, https://www.hill2.edu/\r\nme@hill3.edu; hill.edu'),
  );
  expect(saved).toMatchObject({
    emailDomains: ['hill.edu', 'hill2.edu', 'hill3.edu'],
    timeZone: 'America/Chicago',
  });
  await expect(saveCampus(world.services, form('hill2.edu'))).rejects.toThrow(
    'hill2.edu already belongs to Hill College.',
  );
});

test('the API describes itself', async () => {
  const { body } = await world.anonymous.get('/openapi.json');
  expect(body.paths['/auth/verify'].post.requestBody.content['application/json'].schema.required).toEqual([
    'email',
    'code',
  ]);
  expect(body.paths['/orders/{id}/confirm'].post.security).toEqual([{ bearer: [] }]);
});
