import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, test } from 'vitest';
import { BUS_RECONNECTED } from '../../../platform/bus';
import { buy, handOff } from '../../../testing/trade';
import { startWorld } from '../../../testing/world';
import { postMessage } from './post-message';
import { joinChat } from './testing';

const world = await startWorld();
afterAll(world.stop);
const campus = await world.campus();

async function trade() {
  const seller = await world.student(campus);
  const buyer = await world.student(campus);
  const order = await buy(buyer, await world.listing(seller));
  const join = (student: { token: string }) => joinChat(world.url, student, order.id);
  return { seller, buyer, order, join };
}

const texts = (messages: { text: string }[]) => messages.map((message) => message.text);

describe('a chat', () => {
  test('carries a message to both sides and keeps it across a restart', async () => {
    const { seller, buyer, order, join } = await trade();
    const buying = await join(buyer);
    const selling = await joinChat(world.url, seller, order.id, 'subprotocol');
    expect(selling.socket.protocol).toBe('bearer');
    expect(buying.history).toEqual({ type: 'history', messages: [], nextCursor: null, readOnly: false });

    const text = "<b>Library</b> at 3:30? 100% 🙂 '); --";
    const sent = await buying.say(`  ${text}\n`);
    expect(sent).toMatchObject({ type: 'message', senderUsername: buyer.username, text });
    expect(await selling.next()).toEqual(sent);
    expect(JSON.stringify(sent)).not.toContain(buyer.email);
    await selling.say('Works for me');

    await world.restart();
    expect(texts((await join(seller)).history.messages)).toEqual([text, 'Works for me']);
  });

  test('opens for its two parties only', async () => {
    const { buyer, order, join } = await trade();
    const stranger = await world.student(campus);
    await expect(join(stranger)).rejects.toThrow('404');
    await expect(join({ token: 'nonsense' })).rejects.toThrow('401');
    await expect(joinChat(world.url, { token: '' }, `${order.id}?token=${buyer.token}`)).rejects.toThrow(
      '401',
    );
    await expect(joinChat(world.url, buyer, randomUUID())).rejects.toThrow('404');
    await expect(joinChat(world.url, buyer, 'not-an-id')).rejects.toThrow('404');
    expect((await stranger.get(`/chat/${order.id}/messages`)).status).toBe(404);
  });

  test('refuses contact details and bad frames, stores none, and stays usable', async () => {
    const { seller, buyer, join } = await trade();
    const [buying, selling] = [await join(buyer), await join(seller)];
    expect(await buying.say('text me 555-201-8890', 'a')).toMatchObject({
      type: 'error',
      code: 'blocked',
      clientId: 'a',
    });
    expect(await buying.say('robin at example dot com')).toMatchObject({ code: 'blocked' });
    expect(await buying.say('x'.repeat(1001))).toMatchObject({ code: 'too_long' });
    for (const text of ['  ', 'a\0b', 'half \ud83d']) {
      expect(await buying.say(text, 'b')).toMatchObject({ code: 'invalid', clientId: 'b' });
    }
    for (const frame of ['{', 'null', { type: 'shout' }, { type: 'message', text: 5 }]) {
      expect(await buying.ask(frame)).toMatchObject({ code: 'invalid' });
    }

    const longest = '🙂'.repeat(1000);
    await buying.say(longest);
    expect(await selling.next()).toMatchObject({ position: 1, text: longest });
    buying.socket.send('x'.repeat(70_000));
    expect(await buying.closed).toBe(1009);
  });

  test('stores a message once however often a reconnecting app repeats it', async () => {
    const { seller, buyer, join } = await trade();
    const selling = await join(seller);
    const first = await (await join(buyer)).say('On my way', 'same-id');
    const again = await join(buyer);
    expect(again.history.messages).toMatchObject([{ clientId: 'same-id' }]);
    expect(await again.say('On my way', 'same-id')).toEqual(first);

    expect(await selling.next()).toEqual(first);
    expect(await selling.say('See you', 'same-id')).toMatchObject({ text: 'See you', position: 2 });
  });

  test('delivers a repeated message that was stored but never announced', async () => {
    const { seller, buyer, order, join } = await trade();
    const selling = await join(seller);
    await postMessage(world.services, buyer, order.id, { text: 'On my way', clientId: 'cut-off' });
    await (await join(buyer)).say('On my way', 'cut-off');
    expect(await selling.next()).toMatchObject({ text: 'On my way', position: 1 });
  });

  test('gives someone who joins during a burst every message once, in order', async () => {
    const { seller, buyer, join } = await trade();
    const buying = await join(buyer);
    const burst = Array.from({ length: 25 }, (_, index) => `message ${index}`);
    for (const text of burst) buying.socket.send(JSON.stringify({ type: 'message', text }));
    const selling = await join(seller);
    const received: unknown[] = [...selling.history.messages];
    while (received.length < burst.length) received.push(await selling.next());
    expect(received).toMatchObject(burst.map((text) => ({ text })));
    expect(await selling.ask({ type: 'ping' })).toEqual({ type: 'pong' });
  });

  test('pages a long history, and sends it again after the process lost touch with the others', async () => {
    const { seller, buyer, order, join } = await trade();
    const selling = await join(seller);
    const sentAt = world.clock.now();
    await world.services.db.message.createMany({
      data: Array.from({ length: 203 }, (_, index) => ({
        chatId: order.id,
        position: index + 1,
        senderId: buyer.id,
        recipientId: seller.id,
        text: `#${index + 1}`,
        sentAt,
      })),
    });
    await world.services.bus.publish(BUS_RECONNECTED, {});
    const { history } = await join(seller);
    expect(await selling.next()).toEqual(history);
    expect([history.messages[0]?.text, history.messages.at(-1)?.text]).toEqual(['#4', '#203']);

    const earlier = await seller.get(`/chat/${order.id}/messages?cursor=${history.nextCursor}`);
    expect(texts(earlier.body.items)).toEqual(['#1', '#2', '#3']);
    expect(earlier.body.nextCursor).toBeNull();
  });

  test('allows an account 120 messages a minute over all its sockets', async () => {
    const { buyer, order, join } = await trade();
    const chat = await join(buyer);
    for (let sent = 1; sent < 120; sent += 1) await chat.say(' ');
    expect(await chat.say('the 120th')).toMatchObject({ type: 'message' });
    expect(await (await join(buyer)).say('one too many', 'c')).toMatchObject({
      code: 'rate_limited',
      clientId: 'c',
    });
    expect(await world.services.db.message.count({ where: { chatId: order.id } })).toBe(1);
  });

  test('closes the socket of a student who signs out, and only that one', async () => {
    const { seller, buyer, join } = await trade();
    const [buying, selling] = [await join(buyer), await join(seller)];
    await buyer.post('/auth/sign-out', {});
    expect(await buying.closed).toBe(4401);
    await expect(join(buyer)).rejects.toThrow('401');
    expect(await selling.say('Still there?')).toMatchObject({ type: 'message' });
  });
});

describe('unread messages', () => {
  test('are counted until read, with one notice for the chat', async () => {
    const { seller, buyer, order, join } = await trade();
    const notices = async () =>
      (await seller.get('/notices')).body.items.filter(
        (notice: { kind: string }) => notice.kind === 'message',
      );
    const buying = await join(buyer);
    for (const text of ['Hi', 'Are you around?', 'Hello?']) {
      await buying.say(text);
      await world.runDueWork();
    }
    expect((await seller.get('/chat/unread')).body).toEqual({
      total: 3,
      selling: 3,
      byOrder: { [order.id]: 3 },
    });
    expect((await buyer.get('/chat/unread')).body).toEqual({ total: 0, selling: 0, byOrder: {} });
    expect(await notices()).toMatchObject([{ body: 'Hello?', orderId: order.id, readAt: null }]);

    const selling = await join(seller);
    await selling.ask({ type: 'read', position: 2 });
    expect((await seller.get('/chat/unread')).body.total).toBe(1);
    await buying.say('Read straight away');
    await selling.next();
    await selling.ask({ type: 'read', position: 4 });
    await world.runDueWork();
    expect(await notices()).toMatchObject([{ readAt: expect.any(String) }]);

    await buying.say('One more thing');
    await world.runDueWork();
    expect(await notices()).toMatchObject([{ body: 'One more thing', readAt: null }]);
  });
});

test('a chat turns read-only 30 days after completion or cancellation, also on an open socket', async () => {
  const [completed, cancelled] = [await trade(), await trade()];
  await handOff(world, completed.order, completed.buyer, completed.seller);
  await cancelled.buyer.post(`/orders/${cancelled.order.id}/cancel`, {});
  const chats = [await completed.join(completed.buyer), await cancelled.join(cancelled.seller)];

  world.clock.advance({ days: 29, hours: 23 });
  for (const chat of chats) expect(await chat.say('Thanks again')).toMatchObject({ type: 'message' });
  world.clock.advance({ hours: 1 });
  for (const chat of chats) expect(await chat.say('Too late')).toMatchObject({ code: 'read_only' });
  expect((await completed.join(completed.seller)).history).toMatchObject({
    readOnly: true,
    messages: [{ text: 'Thanks again' }],
  });
});
