import { afterAll, expect, it } from 'vitest';
import { runCommand } from '../testing/server-process';
import { startWorld } from '../testing/world';

const world = await startWorld();
afterAll(world.stop);
world.sandbox.setWebhookUrl(`${world.url}/paypal/webhook`);
const doctor = (changes = {}) =>
  runCommand(['doctor'], { ...world.environment, PUBLIC_URL: world.url, ...changes });

it('passes working settings, and mails the admin a test', async () => {
  const { code, out } = await doctor();
  expect(out.match(/^ok /gm), out).toHaveLength(5);
  expect(code).toBe(0);
  expect(await world.mail('admin@state.edu')).toMatchObject([{ subject: 'Campus Market test' }]);
});

it('names each thing that is wrong', async () => {
  await world.faults({ smtp: 'down' });
  const { code, out } = await doctor({
    DATABASE_URL: new URL('/no_such_database', world.environment.DATABASE_URL).href,
    DATA_DIR: import.meta.filename,
    PUBLIC_URL: 'https://market.example.edu',
  });
  expect(code).toBe(1);
  expect(out).toMatch(/WRONG {2}Database: .*no_such_database/);
  expect(out).toMatch(/WRONG {2}Photo store: .*not a directory/);
  expect(out).toMatch(/WRONG {2}Mail: .*421/);
  expect(out).toMatch(
    /WRONG {2}PayPal webhook: .*should point to https:\/\/market.example.edu\/paypal\/webhook/,
  );
  expect((await doctor({ PAYPAL_CLIENT_SECRET: 'wrong' })).out).toMatch(
    /WRONG {2}PayPal permissions: .*Payouts/,
  );
});
