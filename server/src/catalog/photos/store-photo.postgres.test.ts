import { execFileSync } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';
import sharp from 'sharp';
import { afterAll, expect, it, vi } from 'vitest';
import { startWorld } from '../../testing/world';

const world = await startWorld();
afterAll(world.stop);
const server = await world.addProcess();
const student = (await world.student(await world.campus())).on(server.url);
const picture = await sharp({ create: { width: 64, height: 48, channels: 3, background: 'teal' } })
  .png()
  .toBuffer();

function upload() {
  const form = new FormData();
  form.set('photo', new Blob([picture]), 'photo.png');
  return student.post('/photos', form);
}

async function startedDecoder() {
  expect((await upload()).status).toBe(201);
  return Number(execFileSync('pgrep', ['-P', String(server.pid), '-f', 'tinypool']));
}

it('carries on when the idle decoder is ended, as Ctrl-C ends it', async () => {
  const decoder = await startedDecoder();
  process.kill(decoder, 'SIGINT');
  await vi.waitFor(() => expect(() => process.kill(decoder, 0)).toThrow('ESRCH'), 10_000);
  expect((await upload()).status).toBe(201);
});

it('answers every upload that was waiting for a decoder that crashed', async () => {
  const decoder = await startedDecoder();
  process.kill(decoder, 'SIGSTOP');
  const uploads = Promise.all(Array.from({ length: 5 }, upload));
  await sleep(1000);
  process.kill(decoder, 'SIGKILL');

  // One that arrives late goes to the next decoder.
  const refused = (await uploads).filter(({ status }) => status !== 201);
  expect(refused.length).toBeGreaterThan(0);
  for (const reply of refused)
    expect(reply).toMatchObject({ status: 503, body: { error: { code: 'photo_interrupted' } } });
  expect((await upload()).status).toBe(201);
});

it('stops serving a photo that another process has hidden', async () => {
  const seller = student.on(world.url);
  const { id, photos } = await world.listing(seller);
  const status = async () => (await student.get(photos[0].thumbUrl)).status;
  expect(await status()).toBe(200);
  await seller.delete(`/listings/${id}`);
  await expect.poll(status).toBe(404);
});
