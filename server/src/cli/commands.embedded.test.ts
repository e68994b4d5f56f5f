import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { startListener } from '../testing/listener';
import { runCommand } from '../testing/server-process';
import { lockDataFolder } from './data-folder';

async function emptyFolder() {
  const folder = await mkdtemp(join(tmpdir(), 'campus-market-cli-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  return folder;
}

it('--help lists the commands, and an unknown one points to it', async () => {
  const [help, unknown] = await Promise.all([runCommand(['--help']), runCommand(['sevre'])]);
  expect(help).toMatchObject({ code: 0, out: expect.stringMatching(/demo[^]*serve[^]*audit/) });
  expect(unknown).toMatchObject({ code: 1, error: 'Unknown command "sevre". Try campus-market --help.' });
});

it('serve names each setting that is missing or wrong', async () => {
  const { code, error } = await runCommand(['serve'], { PORT: 'eighty', JWT_SECRET: 'short' });
  expect(code).toBe(1);
  for (const name of ['DATABASE_URL', 'PUBLIC_URL', 'SMTP_URL', 'MAIL_FROM', 'PAYPAL_CLIENT_SECRET']) {
    expect(error).toContain(`${name}: is missing`);
  }
  expect(error).toContain('PORT: must be a whole number');
  expect(error).toContain('JWT_SECRET: needs at least 32 characters');
});

it('the demo answers a taken port in one line', async () => {
  const squatter = await startListener();
  onTestFinished(squatter.stop);
  const PORT = new URL(squatter.url).port;
  expect(
    await runCommand(['demo'], { PORT, SANDBOX_PORT: '0', DATA_DIR: await emptyFolder() }),
  ).toMatchObject({
    code: 1,
    error: `Port ${PORT} is taken. Stop what uses it, or set PORT and SANDBOX_PORT.`,
  });
});

it('the demo answers a data folder in use in one line', async () => {
  const DATA_DIR = await emptyFolder();
  const release = await lockDataFolder(DATA_DIR);
  onTestFinished(() => release());
  expect(await runCommand(['demo'], { PORT: '0', SANDBOX_PORT: '0', DATA_DIR })).toMatchObject({
    code: 1,
    error: `The data folder ${DATA_DIR} is in use. Stop the other campus-market, or set DATA_DIR.`,
  });
});
