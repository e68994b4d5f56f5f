import pLimit from 'p-limit';
import { afterAll, expect, test } from 'vitest';
import { buy } from '../../../testing/trade';
import { startWorld } from '../../../testing/world';
import { joinChat, type TestChat } from './testing';

const world = await startWorld();
afterAll(world.stop);
const other = await world.addProcess();
const campus = await world.campus();

async function trade() {
  const seller = await world.student(campus);
  const buyer = await world.student(campus);
  return { seller, buyer, order: await buy(buyer, await world.listing(seller)) };
}

async function positions(chat: TestChat, count: number) {
  const seen: number[] = [];
  while (seen.length < count) {
    const frame = await chat.next();
    if (frame.type === 'message') seen.push(frame.position);
  }
  return seen.sort((one, another) => one - another);
}

test('two students on different processes each get every message once', async () => {
  const { seller, buyer, order } = await trade();
  const chats = [await joinChat(world.url, buyer, order.id), await joinChat(other.url, seller, order.id)];
  for (let turn = 0; turn < 10; turn += 1) {
    for (const { socket } of chats) socket.send(JSON.stringify({ type: 'message', text: `turn ${turn}` }));
  }
  for (const chat of chats) {
    expect(await positions(chat, 20)).toEqual(Array.from({ length: 20 }, (_, index) => index + 1));
    expect(await chat.ask({ type: 'ping' })).toEqual({ type: 'pong' });
  }
});

test('one message sent to two processes at once is stored once', { repeats: 9 }, async () => {
  const { buyer, order } = await trade();
  const chats = await Promise.all([world.url, other.url].map((url) => joinChat(url, buyer, order.id)));
  const [one, another] = await Promise.all(
    chats.map((chat) => Promise.race([chat.say('Here now', 'same-id'), chat.closed])),
  );
  expect(one).toEqual(another);
  expect(await world.services.db.message.count({ where: { chatId: order.chatId } })).toBe(1);
});

test('signing out on one process closes the socket on another', async () => {
  const { buyer, order } = await trade();
  const chat = await joinChat(other.url, buyer, order.id);
  await buyer.post('/auth/sign-out', {});
  expect(await chat.closed).toBe(4401);
});

test('one process holds 2,000 sockets and delivers to each, but gives one account only 100', async () => {
  const limit = pLimit(50);
  const rooms = await Promise.all(
    Array.from({ length: 20 }, async () => {
      const { seller, buyer, order } = await trade();
      const join = () => joinChat(other.url, seller, order.id);
      return { buyer, order, join, chats: await Promise.all(Array.from({ length: 100 }, () => limit(join))) };
    }),
  );
  await expect(rooms[0].join()).rejects.toThrow('429');
  for (const { buyer, order, chats } of rooms) {
    const sent = await (await joinChat(world.url, buyer, order.id)).say('Anyone there?');
    expect(await Promise.all(chats.map((chat) => chat.next()))).toEqual(chats.map(() => sent));
  }
  for (const { socket } of rooms.flatMap(({ chats }) => chats)) socket.close();
});
