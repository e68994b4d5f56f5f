import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { setTimeout as pause } from 'node:timers/promises';
import pLimit from 'p-limit';
import { freePort } from '../scripts/free-port';
import type { Environment } from '../server/src/platform/settings';

export const COMMAND = join(import.meta.dirname, '../bin/campus-market.js');

const START_TRIES = 30;

export interface Supervised {
  url: string;
  /** Exits that nobody asked for. */
  crashes: string[];
  /** Ends the process with a signal, and waits until its replacement listens. */
  restart(signal: NodeJS.Signals): Promise<void>;
  stop(): Promise<void>;
}

/** Keeps one `campus-market serve` running on one port, as a process manager would. */
export async function superviseServer(environment: Environment): Promise<Supervised> {
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const inTurn = pLimit(1);
  const crashes: string[] = [];
  let child: ChildProcess;
  let closed: Promise<unknown>;
  let stopped = false;

  /** Gives what the process printed if it could not start, as happens while the database restarts. */
  function launch(): Promise<string | null> {
    const started = spawn(process.execPath, [COMMAND, 'serve'], {
      cwd: environment.DATA_DIR,
      env: { PUBLIC_URL: url, ...environment, PORT: String(port) },
    });
    child = started;
    closed = once(started, 'close');
    let listening = false;
    let errors = '';
    started.stderr.on('data', (text) => (errors += text));
    return new Promise((resolve) => {
      createInterface(started.stdout).on('line', (line) => {
        if (!line.includes('"msg":"listening"')) return;
        listening = true;
        resolve(null);
      });
      started.once('close', () => {
        resolve(errors);
        if (!listening || started.killed) return;
        crashes.push(errors);
        void restart('SIGKILL');
      });
    });
  }

  async function start(): Promise<void> {
    for (let tries = 1; !stopped; tries++) {
      const failure = await launch();
      if (failure === null) return;
      if (tries === START_TRIES) throw new Error(`The server does not start: ${failure}`);
      await pause(250);
    }
  }

  async function end(signal: NodeJS.Signals): Promise<void> {
    child.kill(signal);
    await closed;
  }

  const restart = (signal: NodeJS.Signals): Promise<void> => inTurn(() => end(signal).then(start));

  await start();
  return {
    url,
    crashes,
    restart,
    stop() {
      stopped = true;
      return end('SIGKILL');
    },
  };
}
