import { readFileSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { Readable } from 'node:stream';
import { json } from 'node:stream/consumers';
import { gzipSync } from 'node:zlib';
import sharp from 'sharp';
import { afterAll, afterEach, beforeAll, beforeEach, expect, it } from 'vitest';
import { apiClient, bodyOf } from '../testing/client';
import { buy } from '../testing/trade';
import { startWorld } from '../testing/world';
import { joinChat } from '../trade/hand-offs/chat/testing';
import { setScene } from './testing/scene';

const MB = 1024 * 1024;
const HEAP_MB = 192;
const MAX_GROWTH_MB = 100;
const FLOOD_MB = 200;

let world, server, scene, student, memoryBefore;

const memoryMb = (figure) =>
  Number(readFileSync(`/proc/${server.pid}/status`, 'utf8').match(`${figure}:\\s+(\\d+)`)[1]) / 1024;
const isLinux = process.platform === 'linux';

beforeAll(async () => {
  world = await startWorld();
  server = await world.addProcess({ NODE_OPTIONS: `--max-old-space-size=${HEAP_MB}` });
});
afterAll(() => world.stop());

beforeEach(async () => {
  scene = await setScene(world);
  student = scene.people.buyer.on(server.url);
  if (!isLinux) return;
  // Resets the kernel's record of the process's peak.
  writeFileSync(`/proc/${server.pid}/clear_refs`, '5');
  memoryBefore = memoryMb('VmRSS');
});

// Buffers lie outside the capped heap, so the whole process is measured too.
afterEach(async () => {
  expect((await student.get('/health')).status).toBe(200);
  if (isLinux) expect(memoryMb('VmHWM') - memoryBefore).toBeLessThan(MAX_GROWTH_MB);
});

function expectRefusal({ status, body }, expectedStatus, limit) {
  expect([status, body.error?.message]).toEqual([expectedStatus, expect.stringContaining(limit)]);
}

/** Posts chunks, and gives the reply as soon as it comes. */
function stream(path, headers, chunks) {
  return new Promise((resolve, reject) => {
    const outgoing = request(server.url + path, {
      method: 'POST',
      headers: { authorization: `Bearer ${student.token}`, ...headers },
    });
    outgoing.on('error', reject).on('response', async (response) => {
      resolve({ status: response.statusCode, body: await json(response) });
      outgoing.destroy();
    });
    Readable.from(chunks).pipe(outgoing, { end: !headers['content-length'] });
  });
}

const flood = (head, tail = '') => [head, ...Array(FLOOD_MB).fill(Buffer.alloc(MB, 'a')), tail];

function upload(bytes) {
  const form = new FormData();
  form.set('photo', new Blob([bytes]), 'photo.jpg');
  return student.post('/photos', form);
}

/** Stands in for thousands of earlier calls: sets every counter of a shared limit. */
const setCount = (name, points) =>
  world.services.db.rateLimit.updateMany({ where: { key: { startsWith: name } }, data: { points } });

it('refuses a JSON body past 64 KB, however it is sent', async () => {
  expectRefusal(await student.post('/reports', { text: 'a'.repeat(65 * 1024) }), 413, '64 KB');
  expectRefusal(await stream('/reports', {}, flood('{"text":"')), 413, '64 KB');
  expectRefusal(await stream('/paypal/webhook', {}, flood('{"id":"')), 413, '64 KB');
  const bomb = Array(FLOOD_MB).fill(gzipSync(Buffer.alloc(MB, ' ')));
  expectRefusal(await stream('/reports', { 'content-encoding': 'gzip' }, bomb), 413, '64 KB');
});

it.each([
  ['/reports', '64 KB'],
  ['/photos', '20 MB'],
])('refuses a body declared too long for %s without waiting for it', async (path, limit) => {
  expectRefusal(await stream(path, { 'content-length': 1000 * MB }, ['{']), 413, limit);
});

it('refuses a search past 200 characters', async () => {
  const words = (length) => 'desk lamp calculas sofa '.repeat(20).slice(0, length);
  expect((await student.get(`/listings?q=${words(200)}`)).status).toBe(200);
  expectRefusal(await student.get(`/listings?q=${words(201)}`), 422, '200');
});

it('refuses a photo past 20 MB or 64 megapixels, and stores nothing', async () => {
  const stored = await world.services.db.photo.count();
  expectRefusal(await upload(Buffer.alloc(20 * MB + 1)), 413, '20 MB');
  const part = '--b\r\nContent-Disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\n';
  const form = { 'content-type': 'multipart/form-data; boundary=b' };
  expectRefusal(await stream('/photos', form, flood(part, '\r\n--b--\r\n')), 413, '20 MB');
  const vast = sharp({ create: { width: 8200, height: 8000, channels: 3, background: 'white' } });
  expectRefusal(await upload(await vast.png({ compressionLevel: 1 }).toBuffer()), 413, '64 megapixels');
  expect(await world.services.db.photo.count()).toBe(stored);
});

it('refuses the 301st upload of an hour', async () => {
  await world.photo(student);
  await setCount('photo-uploads', 299);
  await world.photo(student);
  expectRefusal(await upload(Buffer.alloc(10)), 429, '300');
});

it('refuses the sixth code for an address, and the 5,001st for a network, across processes', async () => {
  const ask = (url, { email }) => apiClient(url).post('/auth/start', { email });
  for (let sent = 0; sent < 5; sent++) bodyOf(await ask(sent % 2 ? server.url : world.url, student));
  expectRefusal(await ask(server.url, student), 429, '5 codes');

  await setCount('codes-network', 4999);
  bodyOf(await ask(server.url, scene.people.classmate));
  const newcomer = { email: `new-${student.email}` };
  expectRefusal(await ask(server.url, newcomer), 429, '5,000');
  expect(await world.mail(newcomer.email)).toEqual([]);
});

it('pauses card checkouts after five cancels', async () => {
  for (let cancels = 0; cancels < 5; cancels++) {
    bodyOf(await student.post(`/orders/${(await buy(student, scene.listing)).id}/cancel`));
  }
  expectRefusal(await student.post('/checkouts', { listingId: scene.listing.id }), 429, '5 orders');
});

it('refuses the 601st write of a minute, and still serves reads', async () => {
  const replies = await Promise.all(
    Array.from({ length: 601 }, () => student.patch('/me', { notifyAlerts: 'no' })),
  );
  const refused = replies.filter(({ status }) => status === 429);
  expect(refused).toHaveLength(1);
  expectRefusal(refused[0], 429, '600');
  expect((await student.get('/me')).status).toBe(200);
});

it('refuses a chat message past 1,000 characters, a flood of them, and a vast frame', async () => {
  const chat = await joinChat(server.url, student, scene.order.id);
  expect(await chat.say('a'.repeat(1001))).toMatchObject({ code: 'too_long' });

  const sent = 2000;
  for (let count = 0; count < sent; count++)
    chat.socket.send(JSON.stringify({ type: 'message', text: 'a'.repeat(1000) }));
  const answers = await Promise.all(Array.from({ length: sent }, chat.next));
  const kept = answers.filter(({ type }) => type === 'message').length;
  expect(kept).toBeLessThanOrEqual(120);
  expect(answers.filter(({ code }) => code === 'rate_limited')).toHaveLength(sent - kept);
  expect(await world.services.db.message.count({ where: { senderId: student.id } })).toBe(kept);

  chat.socket.on('error', () => {}).send(Buffer.alloc(MAX_GROWTH_MB * MB));
  expect(await chat.closed).toBe(1009);
});
