import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { afterAll, describe, expect, test, vi } from 'vitest';
import { buy } from '../testing/trade';
import { startWorld } from '../testing/world';
import { emit } from './emit';
import { watchEvents } from './testing';

const world = await startWorld();
afterAll(world.stop);
const { db } = world.services;
const campus = await world.campus();

const news = (students, fields = {}) => ({
  type: 'order' as const,
  students: students.map(({ id }) => id),
  notices: students.map(({ id }) => ({
    to: id,
    kind: 'test',
    topic: 'orders',
    title: 'Sold',
    body: 'A desk',
    mail: 'now',
    ...fields,
  })),
});
const send = (student, fields = {}) =>
  db.$transaction((tx) => emit(world.services, tx, news([student], fields)));

async function mailAfter(student, duration) {
  world.clock.advance(duration);
  await world.runDueWork();
  return world.mail(student.email);
}

describe('notices', () => {
  test('are stored and mailed once a key, paged, and marked read', async () => {
    const student = await world.student(campus);
    await send(student, { dedupeKey: 'same', item: 'Oak desk' });
    await send(student, { dedupeKey: 'same' });
    for (let sent = 0; sent < 20; sent++) await send(student, { mail: 'never' });
    await world.drainJobs();
    expect(await world.mail(student.email)).toMatchObject([{ subject: 'Sold: Oak desk' }]);

    const first = (await student.get('/notices')).body;
    const second = (await student.get(`/notices?cursor=${first.nextCursor}`)).body;
    expect(first).toMatchObject({ unread: 21, items: { length: 20 } });
    expect(second).toMatchObject({ nextCursor: null, items: { length: 1 } });
    await student.post('/notices/read', { ids: [first.items[0].id] });
    expect((await student.get('/notices')).body.unread).toBe(20);
  });

  test('follow the notification settings, and a muted topic still refreshes the app', async () => {
    const student = await world.student(campus);
    await student.patch('/me', { notifyOrders: false, notifyByEmail: false });
    const app = await watchEvents(world.url, student);
    await send(student);
    expect(await app.take()).toContainEqual({ type: 'order' });
    await send(student, { topic: 'alerts' });
    await world.drainJobs();
    expect((await student.get('/notices')).body).toMatchObject({ unread: 1, items: { length: 2 } });
    expect(await world.mail(student.email)).toEqual([]);
  });

  test('are neither mailed nor sent live before the commit, or when it fails', async () => {
    const student = await world.student(campus);
    const app = await watchEvents(world.url, student);
    const failing = db.$transaction(async (tx) => {
      await emit(world.services, tx, news([student]));
      throw new Error(`undone after ${(await app.take()).length} frames`);
    });
    await expect(failing).rejects.toThrow('undone after 0 frames');
    await world.drainJobs();
    expect([await world.mail(student.email), await app.take()]).toEqual([[], []]);
  });

  test('are deleted after 180 days, and alerts after 30', async () => {
    const student = await world.student(campus);
    await send(student, { kind: 'sale', mail: 'never' });
    await send(student, { kind: 'alert', topic: 'alerts', mail: 'digest' });
    const kindsAfter = async (days) => {
      await mailAfter(student, { days });
      return (await student.get('/notices')).body.items.map(({ kind }) => kind);
    };
    expect([await kindsAfter(29), await kindsAfter(2), await kindsAfter(150)]).toEqual([
      ['alert', 'sale'],
      ['sale'],
      [],
    ]);
  });

  test('reach thousands of students at once', async () => {
    const last = await world.student(campus);
    const crowd = Array.from({ length: 2000 }, () => randomUUID()).map((id) => ({
      ...{ id, authId: id, email: `${id}@crowd.example`, username: id },
      ...{ campusId: campus.id, createdAt: world.clock.now() },
    }));
    await db.user.createMany({ data: crowd });
    const app = await watchEvents(world.url, last);
    await emit(world.services, db, news([...crowd, last], { kind: 'crowd', mail: 'never' }));
    expect(await db.notice.count({ where: { kind: 'crowd' } })).toBe(2001);
    expect(await app.take()).toContainEqual({ type: 'notice' });
  });
});

describe('mail to a closed app', () => {
  const message = (body, fields = {}) => ({
    topic: 'messages',
    mail: 'if-unread',
    thread: 'a',
    body,
    ...fields,
  });

  test('waits a minute, makes one mail of a run, and sends a thread one in 15 minutes', async () => {
    const student = await world.student(campus);
    for (const body of ['Hello', 'Are you there?', 'I am here with a truck'])
      await send(student, message(body));
    expect(await mailAfter(student, { seconds: 30 })).toEqual([]);
    const [run, ...others] = await mailAfter(student, { seconds: 31 });
    expect(run.text).toMatch(/Hello\s+Are you there\?\s+I am here with a truck/);
    expect(others).toEqual([]);

    await send(student, message('Leaving soon'));
    expect(await mailAfter(student, { minutes: 13 })).toHaveLength(1);
    const [next] = await mailAfter(student, { minutes: 2 });
    expect(next.text).toContain('Leaving soon');
    expect(next.text).not.toContain('truck');
    expect(await mailAfter(student, { hours: 1 })).toHaveLength(2);
  });

  test('goes at once when urgent, and not at all when read or muted', async () => {
    const [hurried, reader, muted] = await Promise.all([1, 2, 3].map(() => world.student(campus)));
    await muted.patch('/me', { notifyMessages: false });
    await send(hurried, message('Outside', { urgent: true }));
    await world.drainJobs();
    expect(await world.mail(hurried.email)).toHaveLength(1);

    await send(reader, message('Hi'));
    await send(muted, message('Hi'));
    await reader.post('/notices/read', {});
    expect(await mailAfter(reader, { minutes: 2 })).toEqual([]);
    expect(await world.mail(muted.email)).toEqual([]);
  });

  test('has a plain and an HTML part, one button, and typed text as text', async () => {
    const student = await world.student(campus);
    const sending = vi.spyOn(world.services.mailer, 'send');
    await send(student, {
      title: 'Sold: <b>lamp</b>\r\nBcc: a@b.example',
      body: '<a href=x>Pay</a>',
      link: '/order/7',
    });
    await world.drainJobs();
    const [{ html, text, headers }] = sending.mock.calls.find(([{ to }]) => to === student.email);
    const [button, unsubscribe, ...others] = [...html.matchAll(/<a href="?([^">]+)/g)].map(([, url]) => url);
    expect([button, others]).toEqual([`${world.url}/app/order/7`, []]);
    expect(html).toContain('&lt;b&gt;lamp');
    expect(text).toBe(`<a href=x>Pay</a>\n\nOpen the order: ${button}\n\nUnsubscribe: ${unsubscribe}`);
    expect(headers).toEqual({
      'List-Unsubscribe': `<${unsubscribe}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    });
    expect(await world.mail('a@b.example')).toEqual([]);
    expect((await student.get('/notices')).body.items[0].link).toBe('/order/7');
  });

  test.each([
    ['alerts', { notifyAlerts: false, notifyByEmail: true }],
    ['orders', { notifyAlerts: true, notifyByEmail: false }],
  ])('about %s unsubscribes in one click, and not when its link is only opened', async (topic, settings) => {
    const [student, other] = [await world.student(campus), await world.student(campus)];
    await send(student, { topic });
    const url = (await mailAfter(student, {}))[0].text.match(/\S+unsubscribe\S+/)[0];
    const click = (address) =>
      fetch(address, { method: 'POST', body: new URLSearchParams('List-Unsubscribe=One-Click') });
    expect(await (await fetch(url)).text()).toContain('<form method="post">');
    expect((await click(url.replace(student.id, other.id))).status).toBe(404);
    expect((await student.get('/me')).body).toMatchObject({ notifyAlerts: true, notifyByEmail: true });
    expect((await click(url)).status).toBe(200);
    expect((await student.get('/me')).body).toMatchObject(settings);
  });

  test('gathers alerts into three mails a day, and loses none', async () => {
    const student = await world.student(campus);
    for (const body of ['Lamp', 'Chair', 'Desk', 'Sofa', 'Shelf']) {
      await send(student, { topic: 'alerts', mail: 'digest', title: 'Just listed', body, item: body });
      await mailAfter(student, { hours: 2 });
    }
    expect(await world.mail(student.email)).toHaveLength(3);
    const [nextDay] = await mailAfter(student, { hours: 17 });
    expect(nextDay).toMatchObject({
      subject: 'Just listed: Shelf, and 1 more',
      text: expect.stringMatching(/Sofa\s+Shelf/),
    });
  });
});

describe('/events', () => {
  test("tells an order's two sides at once, their campus a little later, and nobody else", async () => {
    const home = await world.campus();
    const [seller, buyer, neighbour] = await Promise.all([1, 2, 3].map(() => world.student(home)));
    const stranger = await world.student(await world.campus());
    const listing = await world.listing(seller);
    const [selling, nearby, faraway] = await Promise.all(
      [seller, neighbour, stranger].map((student) => watchEvents(world.url, student)),
    );
    const order = await buy(buyer, listing);
    expect(await selling.take()).toEqual(
      expect.arrayContaining([
        { type: 'order', orderId: order.id, listingId: listing.id },
        { type: 'listing', listingId: listing.id },
        { type: 'notice' },
      ]),
    );
    await buyer.post(`/orders/${order.id}/cancel`, {});
    await expect
      .poll(() => nearby.frames, { timeout: 10_000 })
      .toEqual([
        { type: 'listings_changed', listingIds: [listing.id] },
        { type: 'listings_added', listingIds: [listing.id] },
      ]);
    expect(await faraway.take()).toEqual([]);
  });

  test('refuses a stranger, and closes on signing out', async () => {
    await expect(watchEvents(world.url, { token: 'nobody' })).rejects.toThrow('401');
    const student = await world.student(campus);
    const closed = once((await watchEvents(world.url, student)).socket, 'close');
    await student.post('/auth/sign-out', {});
    expect((await closed)[0]).toBe(4401);
  });
});
