import { execFile, execFileSync } from 'node:child_process';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';
import { freePort } from './free-port';

export interface Postgres {
  url: string;
  /** The path of one of this installation's programs, such as pg_dump. */
  program(name: string): string;
  /** `immediate` is a crash, followed by recovery. */
  restart(mode?: 'fast' | 'immediate'): Promise<void>;
  stop(): Promise<void>;
}

const DEBIAN_HOME = '/usr/lib/postgresql';

function programFolder(): string {
  const debian = existsSync(DEBIAN_HOME)
    ? readdirSync(DEBIAN_HOME).map((version) => join(DEBIAN_HOME, version, 'bin'))
    : [];
  const folders = [...debian.sort().reverse(), ...(process.env.PATH ?? '').split(delimiter)];
  const folder = folders.find((candidate) => existsSync(join(candidate, 'initdb')));
  if (!folder)
    throw new Error('PostgreSQL is needed: "apt install postgresql" or "brew install postgresql".');
  return folder;
}

// PostgreSQL refuses to run as root.
function owner(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const idOf = (flag: string): number => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: idOf('-u'), gid: idOf('-g') };
}

/** A throwaway PostgreSQL on loopback. `settings` are postgresql.conf's. */
export async function startPostgres(settings: Record<string, string> = {}): Promise<Postgres> {
  const programs = programFolder();
  const folder = mkdtempSync(join(tmpdir(), 'campus-market-postgres-'));
  const user = owner();
  if (user) chownSync(folder, user.uid, user.gid);
  const data = join(folder, 'data');
  const program = (name: string): string => join(programs, name);
  const run = (name: string, ...args: string[]): Promise<unknown> =>
    promisify(execFile)(program(name), ['-D', data, ...args], { cwd: folder, ...user });

  const port = await freePort();
  const all = {
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: folder,
    max_connections: 200,
    ...settings,
  };
  const options = Object.entries(all).map(([name, value]) => `-c ${name}=${value}`);
  const launch = ['-l', join(folder, 'log'), '-o', options.join(' ')];
  await run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--locale=C', '--no-sync');
  await run('pg_ctl', 'start', ...launch);

  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    program,
    async restart(mode = 'fast') {
      await run('pg_ctl', 'restart', '-m', mode, ...launch);
    },
    async stop() {
      await run('pg_ctl', 'stop', '-m', 'immediate');
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
