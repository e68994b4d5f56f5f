import { afterAll, describe, expect, test } from 'vitest';
import { startWorld } from '../testing/world';
import { notify } from './notify';

const world = await startWorld();
afterAll(world.stop);
const { db } = world.services;
const campus = await world.campus();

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
