import { execFile } from 'node:child_process';
import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, it, onTestFinished } from 'vitest';
import { startPostgres } from '../../../scripts/postgres';
import { readSettings } from '../platform/settings';
import { startService } from '../service';
import { bodyOf } from '../testing/client';
import { runCommand } from '../testing/server-process';
import { buy, handOff } from '../testing/trade';
import { startWorld } from '../testing/world';
import { setScene } from './testing/scene';

it('restores a backup on an empty PostgreSQL, and repeats no payout or refund made since', async () => {
  const [world, spare] = await Promise.all([startWorld(), startPostgres()]);
  onTestFinished(() => Promise.all([world.stop(), spare.stop()]));
  const run = (program, ...args) => promisify(execFile)(spare.program(program), args);
  const { people, order, listing, lentBook } = await setScene(world);
  const { seller, buyer } = people;
  await lentBook();
  const unwanted = await buy(buyer, await world.listing(seller));
  const paths = [
    '/me',
    '/orders',
    '/points',
    '/notices',
    '/listings?q=calculas',
    `/chat/${order.id}/messages`,
  ];
  const screens = (student) => Promise.all(paths.map(async (path) => bodyOf(await student.get(path))));
  const atBackup = await screens(buyer);

  // The commands of docs/operating.md.
  const { DATABASE_URL, DATA_DIR } = world.environment;
  const backup = join(DATA_DIR, 'backup');
  const dump = join(DATA_DIR, 'campus-market.dump');
  await run('pg_dump', '--format=custom', `--file=${dump}`, DATABASE_URL);
  await cp(join(DATA_DIR, 'photos'), join(backup, 'photos'), { recursive: true });

  await handOff(world, order, buyer, seller);
  bodyOf(await buyer.post(`/orders/${unwanted.id}/cancel`));
  await world.drainJobs();
  const moved = await world.ledger();
  expect([moved.payouts.length, moved.refunds.length]).toEqual([2, 1]);

  await run('pg_restore', '--no-owner', '--single-transaction', `--dbname=${spare.url}`, dump);
  const environment = { ...world.environment, DATABASE_URL: spare.url, DATA_DIR: backup };
  const restored = await startService(readSettings(environment), { workers: false });
  onTestFinished(restored.stop);
  const [sellerAgain, buyerAgain] = [seller.on(restored.url), buyer.on(restored.url)];
  expect(await screens(buyerAgain)).toEqual(atBackup);
  expect((await fetch(restored.url + listing.photos[0].url)).status).toBe(200);

  bodyOf(await buyerAgain.post(`/orders/${unwanted.id}/cancel`));
  const again = await handOff({ drainJobs: restored.workers.drain }, order, buyerAgain, sellerAgain);
  expect(again.status).toBe('completed');
  expect(bodyOf(await buyerAgain.get(`/orders/${unwanted.id}`)).refund.status).toBe('refunded');
  expect(await world.ledger()).toEqual(moved);

  const audit = () => runCommand(['audit'], environment);
  expect(await audit()).toMatchObject({
    code: 0,
    out: expect.stringMatching(/^Compared with PayPal.*\nThe books balance/),
  });
  await world.faults({ paypal: 'down' });
  expect(await audit()).toMatchObject({ code: 2, out: expect.stringMatching(/^Could not ask PayPal.*503/) });
});
