import { campusFormSchema } from '@campus-market/core/campuses';
import { afterAll, describe, expect, test } from 'vitest';
import { signedInAdmin } from '../admin/testing';
import { saveCampus } from '../campuses/campuses';
import { notify } from '../notices/notify';
import { apiClient } from '../testing/client';
import { buy, handOff } from '../testing/trade';
import { startWorld } from '../testing/world';

const world = await startWorld();
const admin = await signedInAdmin(world);
afterAll(world.stop);
const { db } = world.services;
const campus = await world.campus({ emailDomains: ['live.edu'] });

const start = (email) => world.anonymous.post('/auth/start', { email });
const verify = (email, code) => world.anonymous.post('/auth/verify', { email, code });
const otherThan = (code) => (code === '000000' ? '111111' : '000000');

async function signUp(email) {
  await start(email);
  const { body } = await verify(email, await world.codeMailedTo(email));
  return { ...body.user, ...apiClient(world.url, body.token) };
}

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
    const ann = await signUp('ann@live.edu');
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
    const first = await signUp('bo@live.edu');
    await start('  Bo+Market@LIVE.edu\u200b ');
    const code = await world.codeMailedTo('bo@live.edu');
    const again = await verify('BO@live.edu', ` ${code.slice(0, 3)} ${code.slice(3)}`);
    expect(again.body.user.id).toBe(first.id);
  });

  test('a subdomain joins its parent campus, unless it is a campus of its own', async () => {
    const branch = await world.campus({ emailDomains: ['law.live.edu'] });
    expect((await signUp('cy@cs.live.edu')).campusId).toBe(campus.id);
    expect((await signUp('cy@mail.law.live.edu')).campusId).toBe(branch.id);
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
    const [phone, laptop] = [await signUp('hal@live.edu'), await signUp('hal@live.edu')];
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

describe('deleting an account', () => {
  test('is refused with the open orders, and then anonymises, removes listings and ends tokens', async () => {
    const [seller, buyer] = [await world.student(campus), await world.student(campus)];
    const unsold = await world.listing(seller);
    const order = await buy(buyer, await world.listing(seller, { title: 'Floor lamp' }));
    const refused = await seller.delete('/me');
    expect(refused.body.error).toMatchObject({
      code: 'open_orders',
      openOrders: [{ orderId: order.id, title: 'Floor lamp' }],
    });
    expect((await buyer.get(`/listings/${unsold.id}`)).body.status).toBe('active');

    await handOff(world, order, buyer, seller);
    expect((await seller.delete('/me')).status).toBe(204);
    expect((await seller.get('/me')).status).toBe(401);
    expect((await buyer.get(`/listings/${unsold.id}`)).body.status).toBe('removed');
    const kept = JSON.stringify([
      await db.user.findUnique({ where: { id: seller.id } }),
      (await buyer.get(`/orders/${order.id}`)).body,
    ]);
    for (const secret of [seller.email, seller.paypalEmail, seller.username])
      expect(kept).not.toContain(secret);
    expect(await signUp(seller.email)).toMatchObject({ pointsBalance: 0, suspended: false });
  });

  async function startOver(student) {
    expect((await student.delete('/me')).status).toBe(204);
    return { ...(await signUp(student.email)), email: student.email };
  }

  async function reportedSeller() {
    const [seller, reporter] = [await world.student(campus), await world.student(campus)];
    const { id: listingId } = await world.listing(seller);
    await reporter.post('/reports', { listingId, reason: 'scam', text: 'Asks for cash' });
    const { id } = await db.report.findFirstOrThrow({ where: { listingId } });
    return { seller, reportPage: `/reports/${id}` };
  }

  test('does not lift a suspension', async () => {
    const student = await world.student(campus);
    await db.user.update({ where: { id: student.id }, data: { suspended: true } });
    expect((await startOver(await startOver(student))).suspended).toBe(true);
  });

  test('does not escape a report decided before the student comes back', async () => {
    const { seller, reportPage } = await reportedSeller();
    await seller.delete('/me');
    await admin.post(reportPage, { decision: 'suspend' });
    expect((await signUp(seller.email)).suspended).toBe(true);
  });

  test('does not escape a report decided after the student comes back', async () => {
    const { seller, reportPage } = await reportedSeller();
    const again = await startOver(await startOver(seller));
    expect(again.suspended).toBe(false);
    expect((await admin.get(reportPage)).text).toContain(`Suspend ${again.username}`);
    await admin.post(reportPage, { decision: 'suspend' });
    expect((await again.get('/me')).body.suspended).toBe(true);
  });

  test('does not reset the count of cancels', async () => {
    const listing = await world.listing(await world.student(campus));
    let buyer = await world.student(campus);
    for (const cancels of [3, 2]) {
      for (let done = 0; done < cancels; done++)
        await buyer.post(`/orders/${(await buy(buyer, listing)).id}/cancel`);
      await world.drainJobs();
      buyer = await startOver(buyer);
    }
    const { body } = await buyer.post('/checkouts', { listingId: listing.id });
    expect(body.error.code).toBe('card_checkouts_paused');
  });

  test('ties nothing to the address of a student in good standing', async () => {
    const again = await startOver(await world.student(campus));
    expect((await db.user.findUnique({ where: { id: again.id } })).earlierIds).toEqual([]);
  });
});

describe('notices', () => {
  const send = (student, fields = {}) =>
    db.$transaction((tx) =>
      notify(world.services, tx, {
        userId: student.id,
        kind: 'test',
        topic: 'orders',
        title: 'Sold',
        body: 'A desk',
        mail: true,
        ...fields,
      }),
    );

  test('are stored and mailed once a key, paged, and marked read', async () => {
    const student = await world.student(campus);
    await send(student, { dedupeKey: 'same' });
    await send(student, { dedupeKey: 'same' });
    for (let sent = 0; sent < 20; sent++) await send(student, { mail: false });
    await world.drainJobs();
    expect(await world.mail(student.email)).toHaveLength(1);

    const first = (await student.get('/notices')).body;
    const second = (await student.get(`/notices?cursor=${first.nextCursor}`)).body;
    expect([first.unread, first.items.length, second.items.length, second.nextCursor]).toEqual([
      21,
      20,
      1,
      null,
    ]);
    await student.post('/notices/read', { ids: [first.items[0].id] });
    expect((await student.get('/notices')).body.unread).toBe(20);
  });

  test('follow the notification settings', async () => {
    const student = await world.student(campus);
    await student.patch('/me', { notifyOrders: false, notifyByEmail: false });
    await send(student);
    await send(student, { topic: 'alerts' });
    await world.drainJobs();
    expect((await student.get('/notices')).body).toMatchObject({ unread: 1, items: { length: 2 } });
    expect(await world.mail(student.email)).toEqual([]);
  });

  test('are not mailed when their transaction fails', async () => {
    const student = await world.student(campus);
    const failing = db.$transaction(async (tx) => {
      await notify(world.services, tx, {
        userId: student.id,
        kind: 'test',
        topic: 'orders',
        title: 'Sold',
        body: '',
        mail: true,
      });
      throw new Error('undone');
    });
    await expect(failing).rejects.toThrow('undone');
    await world.drainJobs();
    expect(await world.mail(student.email)).toEqual([]);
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
