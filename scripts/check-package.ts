import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { succeeds } from './run';

// Installs the tarball, or the git URL given, into an empty folder, and takes a sale through that copy.
const folder = mkdtempSync(join(tmpdir(), 'campus-market-package-'));
const npm = (cwd: string, ...args: string[]): string =>
  execFileSync('npm', [...args, '--loglevel=error'], { cwd, encoding: 'utf8' }).trim();

try {
  const source = process.argv[2] ?? `./${npm('.', 'pack', '--pack-destination', folder).split('\n').at(-1)}`;
  writeFileSync(join(folder, 'package.json'), '{}');
  console.log(npm(folder, 'install', '--no-audit', '--no-fund', '--prefer-offline', source));
  const env = { ...process.env, E2E_COMMAND: join(folder, 'node_modules/.bin/campus-market') };
  process.exitCode = (await succeeds('playwright test --workers 1 first-sale admin redeem', { env })) ? 0 : 1;
} finally {
  rmSync(folder, { recursive: true });
}
