import { clientFrameSchema } from '@campus-market/core/chat';
import { PAGE_SIZE } from '@campus-market/core/common';
import { SORTS } from '@campus-market/core/listing-labels';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, it } from 'vitest';
import * as z from 'zod';
import { auditBooks } from '../admin/audit/audit';
import { routes } from '../app';
import { LIMITS_OUT_OF_REACH } from '../cli/sandbox-environment';
import { encodeCursor } from '../platform/paging';
import { givePoints } from '../rewards/testing';
import { bodyOf } from '../testing/client';
import { buy } from '../testing/trade';
import { startWorld } from '../testing/world';
import { postMessage } from '../trade/hand-offs/chat/post-message';
import { joinChat } from '../trade/hand-offs/chat/testing';
import { BAD_JSON, BAD_URL_PARTS, BAD_VALUES } from './testing/bad-values';
import { exampleOf, nameOf, send } from './testing/requests';
import { setScene } from './testing/scene';

const named = (some) => some.map((route) => [nameOf(route), route]);
const fieldsOf = (schema) =>
  schema ? Object.keys(z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }).properties) : [];
const shown = (value) => JSON.stringify(value).slice(0, 300);

let world, shared;

beforeAll(async () => {
  world = await startWorld({ environment: LIMITS_OUT_OF_REACH });
  shared = await setScene(world);
});
afterAll(() => world.stop());

/** A 429 counts as a miss too, since it would hide whatever the input does. */
function isHandled({ status, body }) {
  return status < 400 || (status < 500 && status !== 429 && Boolean(body?.error?.code));
}

async function mishandled(requests, call) {
  const misses = [];
  for (const request of requests) {
    const reply = await call(request);
    if (!isHandled(reply)) misses.push(`${reply.status} for ${shown(request)}`);
  }
  return misses;
}

/** The good request with one thing wrong, for each field that the route's schemas name. */
function* spoiled(route, { id, query, body }) {
  if (route.params) for (const part of BAD_URL_PARTS) yield { id: part, query, body };
  for (const field of fieldsOf(route.query)) {
    const rest = new URLSearchParams(query);
    rest.delete(field);
    for (const part of [...BAD_URL_PARTS, `a&${field}=b`]) yield { id, query: `${field}=${part}&${rest}` };
  }
  for (const field of fieldsOf(route.body)) {
    for (const value of BAD_VALUES) yield { id, body: { ...body, [field]: value } };
  }
}

it.each(named(routes.filter(({ params, query, body }) => params || query || body)))(
  '%s answers bad input with a refusal, never a fault',
  async (_name, route) => {
    const scene = route.method === 'get' ? shared : await setScene(world);
    const example = await exampleOf(route, scene);
    const { token } = scene.people[example.as];
    const requests = [...spoiled(route, example)];

    expect(requests.length).toBeGreaterThan(20);
    expect(await mishandled(requests, (request) => send(world.url, token, route, request))).toEqual([]);
  },
);

it('answers a body that is not a JSON object on every route that writes', async () => {
  const { people, order } = await setScene(world);
  const writes = routes.filter(({ body, rawBody }) => body || rawBody);
  const encodings = [
    {},
    { 'content-encoding': 'gzip' },
    { 'content-type': 'application/json; charset=utf-7x' },
  ];
  const requests = writes.flatMap(({ method, path }) => [
    ...BAD_JSON.map((body) => ({ path, method, body })),
    ...encodings.map((headers) => ({ path, method, headers, body: '{}' })),
  ]);

  const misses = await mishandled(requests, async ({ path, method, body, headers }) => {
    const response = await fetch(world.url + path.replace(':id', order.id), {
      method: method.toUpperCase(),
      headers: { authorization: `Bearer ${people.buyer.token}`, ...headers },
      body,
    });
    return { status: response.status, body: await response.json().catch(() => null) };
  });
  expect(misses).toEqual([]);
});

async function sceneWithSecondPages() {
  const scene = await setScene(world);
  const { seller, buyer } = scene.people;
  for (let made = 0; made <= PAGE_SIZE; made++) {
    const { id } = await world.listing(seller);
    bodyOf(await buyer.put(`/favourites/${id}`));
    bodyOf(await buyer.post('/checkouts', { listingId: id }));
    const order = await buy(buyer, await world.listing(seller));
    bodyOf(
      await seller.put(`/orders/${order.id}/meetup`, { place: 'Library', startsAt: scene.meetup.startsAt }),
    );
    await givePoints(world.services, buyer.id, 10);
  }
  while (!bodyOf(await buyer.get(`/chat/${scene.order.id}/messages`)).nextCursor) {
    for (let sent = 0; sent < PAGE_SIZE; sent++)
      await postMessage(world.services, seller, scene.order.id, { text: 'Hello' });
  }
  return scene;
}

it('answers a real cursor with any one part broken, on every list', async () => {
  const scene = await sceneWithSecondPages();
  const lists = routes
    .filter(({ query }) => fieldsOf(query).includes('cursor'))
    .map((route) => ({ route, query: {} }));
  const feed = lists.find(({ route }) => route.path === '/listings').route;
  for (const sort of SORTS)
    lists.push({ route: feed, query: { sort } }, { route: feed, query: { sort, q: 'oak deks' } });

  for (const { route, query } of lists) {
    const example = await exampleOf(route, scene);
    const page = (cursor) =>
      send(world.url, scene.people[example.as].token, route, {
        ...example,
        query: { ...query, ...(cursor && { cursor }) },
      });
    const { nextCursor } = bodyOf(await page());
    expect(nextCursor, `${nameOf(route)} needs a second page`).toEqual(expect.any(String));

    const parts = JSON.parse(Buffer.from(nextCursor, 'base64url').toString());
    const broken = parts.flatMap((_part, at) => BAD_VALUES.map((value) => parts.with(at, value)));
    expect.soft(await mishandled(broken, (cursor) => page(encodeCursor(cursor))), nameOf(route)).toEqual([]);
  }
});

it('refuses photos that are cut short, or are not photos', async () => {
  const { seller } = (await setScene(world)).people;
  const noise = sharp({
    create: {
      width: 200,
      height: 200,
      channels: 3,
      background: 'grey',
      noise: { type: 'gaussian', mean: 128, sigma: 40 },
    },
  });
  const wholes = await Promise.all(
    ['jpeg', 'png', 'webp'].map((format) => noise.clone().toFormat(format).toBuffer()),
  );
  const files = [
    ...wholes.flatMap((whole) => [3, 20, whole.length / 2].map((length) => whole.subarray(0, length))),
    Buffer.alloc(0),
    Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'),
  ];
  for (const file of files) {
    const form = new FormData();
    form.set('photo', new Blob([file], { type: 'image/jpeg' }), 'photo.jpg');
    const { status, body } = await seller.post('/photos', form);
    expect([status, body.error.code]).toEqual([422, 'photo_unreadable']);
  }

  const unfinishedForm = await fetch(`${world.url}/photos`, {
    method: 'POST',
    headers: { authorization: `Bearer ${seller.token}`, 'content-type': 'multipart/form-data; boundary=b' },
    body: '--b\r\nContent-Disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\ncut off',
  });
  expect(unfinishedForm.status).toBe(422);
});

it('answers every bad socket frame and stays open', async () => {
  const { people, order } = await setScene(world);
  const chat = await joinChat(world.url, people.buyer, order.id);
  const good = { text: 'Hello', position: 1 };
  const frames = clientFrameSchema.options.flatMap((option) =>
    fieldsOf(option).flatMap((field) =>
      BAD_VALUES.map((value) => ({ ...good, type: option.shape.type.value, [field]: value })),
    ),
  );

  for (const frame of [...frames, ...BAD_JSON]) {
    const answer = await Promise.race([chat.ask(frame), chat.closed]);
    expect(answer, shown(frame)).toHaveProperty('type');
    expect(answer.code, shown(frame)).not.toBe('rate_limited');
  }
  expect(await chat.say('Still here')).toMatchObject({ type: 'message', text: 'Still here' });
  chat.socket.close();
});

it('leaves the books balanced after all of that', async () => {
  expect(await auditBooks(world.services)).toEqual([]);
});
