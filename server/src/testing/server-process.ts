import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import type { Environment } from '../platform/settings';

const main = join(import.meta.dirname, '../../../bin/campus-market.js');

/** Runs the built command line, in a folder that has no .env. */
export function spawnCommand(args: string[], environment: Environment) {
  return spawn(process.execPath, [main, ...args], {
    cwd: import.meta.dirname,
    env: { PATH: process.env.PATH, ...environment },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
}

export async function runCommand(args: string[], environment = {}) {
  const child = spawnCommand(args, environment);
  const [out, error, [code]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'exit'),
  ]);
  return { out, error: error.trim(), code };
}

/** `campus-market serve` as a process of its own. */
export async function startServerProcess(environment: Environment) {
  const child = spawnCommand(['serve'], { ...environment, PORT: '0', LOG_LEVEL: 'info' });
  child.stderr.pipe(process.stderr);
  const exited = once(child, 'close');
  const log: string[] = [];
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      log.push(line);
      if (line.includes('"msg":"listening"')) resolve(JSON.parse(line).url);
      if (line.includes('"level":50')) console.error(line);
    });
    exited.then(([code]) => reject(new Error(`The server exited with ${code}`)));
  });
  return {
    url,
    pid: child.pid,
    log,
    async kill(signal: NodeJS.Signals = 'SIGKILL') {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}
