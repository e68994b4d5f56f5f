import { once } from 'node:events';
import { cp, mkdtemp, rm, utimes } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { expect, it, onTestFinished } from 'vitest';
import { apiClient, bodyOf } from '../testing/client';
import { embeddedTemplate } from '../testing/databases';
import { spawnCommand } from '../testing/server-process';
import { buy } from '../testing/trade';
import { startWorld } from '../testing/world';
import { BOOK } from './testing/scene';

const KILLS = 2;
const BUYERS_AT_ONCE = 4;
const ORDERS_BEFORE_KILL = 6;

/** A data folder with two students and a photo. Holding a campus, it gets no sample data. */
async function preparedFolder() {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'campus-market-crash-'));
  onTestFinished(() => rm(DATA_DIR, { recursive: true }));
  await cp(await embeddedTemplate(), DATA_DIR, { recursive: true });
  const world = await startWorld({ environment: { DATA_DIR, DATABASE_URL: undefined } });
  const campus = await world.campus();
  const [seller, buyer] = [await world.student(campus), await world.student(campus)];
  const photos = [(await world.photo(seller)).id];
  await world.stop();
  return {
    seller,
    buyer,
    photos,
    environment: { DATA_DIR, JWT_SECRET: world.environment.JWT_SECRET, PORT: '0', SANDBOX_PORT: '0' },
  };
}

async function startDemo(environment) {
  const child = spawnCommand(['demo'], environment);
  onTestFinished(() => void child.kill('SIGKILL'));
  const exited = once(child, 'exit');
  const errors = text(child.stderr);
  const addresses = [];
  for await (const line of createInterface(child.stdout)) {
    addresses.push(...(line.match(/http:\/\/[\d.:]+/) ?? []));
    if (addresses.length === 2) break;
  }
  if (addresses.length < 2) throw new Error(`The demo did not start: ${await errors}`);
  child.stdout.resume();
  return { url: addresses[0], sandbox: apiClient(addresses[1]), child, exited };
}

it('loses nothing that it acknowledged when the demo is killed in mid-purchase', async () => {
  const { seller, buyer, photos, environment } = await preparedFolder();
  const acknowledged = [];

  for (let kill = 1; kill <= KILLS; kill++) {
    const { url, child, exited } = await startDemo(environment);
    const keepBuying = async () => {
      while (!child.killed) {
        const listing = bodyOf(await seller.on(url).post('/listings', { ...BOOK, photos }));
        acknowledged.push((await buy(buyer.on(url), listing)).id);
        if (acknowledged.length >= kill * ORDERS_BEFORE_KILL) child.kill('SIGKILL');
      }
    };
    await Promise.allSettled(Array.from({ length: BUYERS_AT_ONCE }, keepBuying));
    expect(child.killed).toBe(true);
    await exited;
    // Saves the wait in which the next start tells a dead process's lock from a live one's.
    await utimes(join(environment.DATA_DIR, 'lock'), 0, 0);
  }

  const { url, sandbox, child, exited } = await startDemo(environment);
  const back = buyer.on(url);
  for (const id of acknowledged) expect(bodyOf(await back.get(`/orders/${id}`)).status).toBe('paid');

  // Payments that the kills interrupted become orders without anybody asking.
  await expect
    .poll(async () => {
      const paidFor = bodyOf(await back.get('/orders')).items.map(({ paymentRef }) => paymentRef);
      const { captures } = bodyOf(await sandbox.get('/ledger.json'));
      return [paidFor.length - captures.length, captures.filter(({ id }) => !paidFor.includes(id))];
    })
    .toEqual([0, []]);

  child.kill('SIGTERM');
  await exited;
  expect(await text(spawnCommand(['audit'], environment).stdout)).toContain('The books balance.');
});
