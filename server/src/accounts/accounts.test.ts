import { campusFormSchema } from '@campus-market/core/campuses';
import { afterAll, describe, expect, test } from 'vitest';
import { saveCampus } from '../access/campuses';
import { ADMIN, adminBrowser } from '../admin/pages/testing';
import { apiClient } from '../testing/client';
import { buy } from '../testing/trade';
import { startWorld } from '../testing/world';
import { paypalCodes, signUp } from './testing';

const world = await startWorld();
afterAll(world.stop);
const { db } = world.services;
const campus = await world.campus({ emailDomains: ['live.edu'] });

const start = (email) => world.anonymous.post('/auth/start', { email });
const verify = (email, code) => world.anonymous.post('/auth/verify', { email, code });
const linkMailedTo = async (email) => (await world.mail(email))[0].text.match(/\/code\?link=(\w+)/)[1];
const tap = (linkToken) => world.anonymous.post('/auth/verify', { linkToken });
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

  test('a late code works for its own 10 minutes, and a wrong guess counts against each', async () => {
    const email = 'ed@live.edu';
    const mailed = async () => (await start(email)) && world.codeMailedTo(email);
    const [late, expiring] = [await mailed(), await mailed()];
    world.clock.advance({ minutes: 6 });
    const [third, fourth] = [await mailed(), await mailed()];
    expect((await verify(email, late)).status).toBe(200);
    world.clock.advance({ minutes: 4 });
    for (let guess = 0; guess < 5; guess++)
      expect((await verify(email, expiring)).body.error.code).toBe('wrong_code');
    for (const code of [third, fourth])
      expect((await verify(email, code)).body.error.code).toBe('code_expired');
  });

  test('a stranger who spends the codes and guesses locks nobody out: the link works once, for the hour', async () => {
    const email = 'jo@live.edu';
    const links = [];
    for (let sent = 0; sent < 5; sent++) links.push((await start(email)) && (await linkMailedTo(email)));
    const [{ text }] = await world.mail(email);
    expect(text.match(/\d{6}/g)).toHaveLength(1);
    for (let guess = 0; guess < 5; guess++) await verify(email, otherThan(await world.codeMailedTo(email)));
    expect((await start(email)).body.error.message).toContain('Tap the link');

    await (await fetch(text.match(/http\S+/)[0])).text();
    world.clock.advance({ minutes: 59 });
    await world.runDueWork();
    const taps = await Promise.all([tap(links[4]), tap(links[4])]);
    expect(taps.map(({ body }) => body.user?.email ?? body.error.code).sort()).toEqual([
      'code_expired',
      email,
    ]);
    world.clock.advance({ minutes: 1 });
    expect((await tap(links[3])).body.error.code).toBe('code_expired');
  });

  test('the admin has a link and a limit of their own, and only the button spends it', async () => {
    const student = await signUp(world, 'kit@live.edu');
    for (let sent = 0; sent < 5; sent++) await student.put('/me/paypal', { email: ADMIN });
    const [stranger, admin] = [adminBrowser(world), adminBrowser(world)];
    await stranger.get('/sign-in');
    for (let sent = 0; sent < 6; sent++)
      expect((await stranger.post('/sign-in', { email: ADMIN })).status).toBe(200);
    const code = await world.codeMailedTo(ADMIN);
    for (let guess = 0; guess < 5; guess++)
      await stranger.post('/code', { email: ADMIN, code: otherThan(code) });

    const linkToken = await linkMailedTo(ADMIN);
    await start('kit@live.edu');
    expect((await stranger.post('/link', { linkToken: await linkMailedTo('kit@live.edu') })).status).toBe(
      422,
    );
    expect((await tap(linkToken)).status).toBe(422);
    await admin.get(`/code?link=${linkToken}`);
    expect(admin.cookies.has('admin_session')).toBe(false);
    expect((await admin.post('/link', { linkToken })).path).toBe('/admin');
    expect((await stranger.post('/link', { linkToken })).text).toContain('already used');
  });

  test('once a network has spent its codes, its students still sign in, and the admin is told once', async () => {
    const { email } = await signUp(world, 'lee@live.edu');
    const network = { key: { startsWith: 'codes-network' } };
    await db.rateLimit.updateMany({ where: network, data: { points: 5000 } });
    for (const newcomer of ['max@live.edu', 'ned@live.edu'])
      expect((await start(newcomer)).body.error.message).toContain('5,000');
    expect((await signUp(world, email)).email).toBe(email);
    await world.drainJobs();
    expect((await world.mail(ADMIN)).filter(({ subject }) => subject.includes('5,000'))).toHaveLength(1);

    await db.rateLimit.updateMany({ where: network, data: { expire: new Date(Date.now() - 1) } });
    for (const newcomer of ['max@live.edu', 'ned@live.edu']) expect((await start(newcomer)).status).toBe(204);
    expect(await db.rateLimit.findMany({ where: network })).toMatchObject([{ points: 2 }]);
  });

  test('a hundred requests later, no reply shows who has an account, and students sign in by link', async () => {
    const { email } = await signUp(world, 'oda@live.edu');
    const counts = (startsWith) => ({ where: { key: { startsWith } } });
    await db.rateLimit.updateMany({ ...counts('codes-network'), data: { points: 5000 } });
    await start('pim@live.edu');
    await db.rateLimit.updateMany({ ...counts('code-flood-replies'), data: { points: 100 } });

    const said = ({ status, body }) => [status, body.error.code, body.error.message];
    const refusal = said(await start('pim@live.edu'));
    expect(refusal).toEqual([429, 'rate_limited', expect.stringContaining('If you have an account')]);
    expect(said(await start(email))).toEqual(refusal);
    await expect.poll(() => db.emailCode.count({ where: { owner: email } }), { timeout: 10_000 }).toBe(1);
    expect(said(await verify(email, '000000'))).toEqual(said(await verify('pim@live.edu', '000000')));
    expect((await tap(await linkMailedTo(email))).body.user.email).toBe(email);
    expect(await world.mail('pim@live.edu')).toEqual([]);
    await db.rateLimit.deleteMany(counts('codes-network'));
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
    await expect.poll(async () => (await world.mail(buyer.email))[0]?.text).toContain('/app/code?link=');
    expect(await world.mail(idle.email)).toEqual([]);
    const code = await world.codeMailedTo(buyer.email);
    expect((await verify(buyer.email, otherThan(code))).body).toEqual((await verify(idle.email, code)).body);

    const { token } = (await verify(buyer.email, code)).body;
    expect((await apiClient(world.url, token).post(`/orders/${order.id}/cancel`)).status).toBe(200);
  });
});

describe('with a stolen phone', () => {
  test('the PayPal address changes only with the codes mailed to it and to campus, which is then told', async () => {
    const seller = await world.student(campus);
    const refusalOf = async (codes, who = seller) => (await who.post('/me/paypal/verify', codes)).body.error;
    const thief = await paypalCodes(world, seller, 'thief@paypal.example');
    const { code, campusCode } = await paypalCodes(world, seller, 'new@paypal.example');

    expect((await refusalOf({ code: thief.code })).code).toBe('campus_code_required');
    expect((await refusalOf({ code: thief.code, campusCode })).fields).toHaveProperty('campusCode');
    expect((await refusalOf({ code: otherThan(code), campusCode })).fields).toHaveProperty('code');
    expect((await refusalOf({ code, campusCode }, await world.student(campus))).code).toBe('code_expired');
    expect((await seller.get('/me')).body.paypalEmail).toBe(seller.paypalEmail);

    expect((await seller.post('/me/paypal/verify', { code, campusCode })).body.paypalEmail).toBe(
      'new@paypal.example',
    );
    expect((await refusalOf(thief)).code).toBe('code_expired');
    await world.drainJobs();
    expect((await world.mail(seller.email))[0].text).toContain('new@paypal.example');
  });

  test('the owner signs out every other device', async () => {
    const devices = [
      await signUp(world, 'pat@live.edu'),
      await signUp(world, 'pat@live.edu'),
      await signUp(world, 'pat@live.edu'),
      await world.student(campus),
    ];
    expect((await devices[1].post('/auth/sign-out', { others: true })).status).toBe(204);
    const replies = await Promise.all(devices.map((device) => device.get('/me')));
    expect(replies.map(({ status }) => status)).toEqual([401, 200, 401, 200]);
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
  expect(body.paths['/auth/start'].post.requestBody.content['application/json'].schema.required).toEqual([
    'email',
  ]);
  expect(body.paths['/orders/{id}/confirm'].post.security).toEqual([{ bearer: [] }]);
});
