import { fork } from 'node:child_process';
import { once } from 'node:events';
import { request } from 'node:http';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import type { Duration } from 'date-fns';

/** What a journey can do to its server that no student can. backstage.ts carries each out. */
export interface BackstageActions {
  /** Gives the new time, in milliseconds. */
  advanceClock(duration: Duration): number;
  backToNow(): void;
  /** Every sweep, then every queued job, delayed ones too. */
  runDueWork(): Promise<void>;
  givePoints(userId: string, points: number): Promise<void>;
  /** Gives the token of a new student of state.edu, who has PayPal linked. */
  enrol(): Promise<string>;
  /** Lists a $50 desk, or whatever `fields` say, for a student from `enrol`. */
  list(token: string, fields: object): Promise<{ id: string }>;
  audit(): Promise<string[]>;
  setPublicUrl(url: string): void;
}

export interface Stage {
  url: string;
  sandboxUrl: string;
  backstageUrl: string;
  stop(): Promise<unknown>;
}

/** Starts the real server, with the demo's campuses but no students. `root` is the repository's folder. */
export async function startStage(root: string): Promise<Stage> {
  const child = fork(join(root, 'server/src/testing/backstage.ts'), {
    cwd: root,
    execArgv: ['--import', 'tsx'],
  });
  const exited = once(child, 'exit');
  const [addresses] = await Promise.race([once(child, 'message'), exited]);
  if (!addresses?.url) throw new Error('The test server stopped while starting.');
  return {
    ...addresses,
    stop() {
      child.disconnect();
      return exited;
    },
  };
}

export const backstageAt =
  (address: () => string) =>
  async <Name extends keyof BackstageActions>(
    name: Name,
    ...args: Parameters<BackstageActions[Name]>
  ): Promise<Awaited<ReturnType<BackstageActions[Name]>>> => {
    // Not fetch, which under Jest is the phone's own and may be offline.
    const sent = request(`${address()}/${name}`, { method: 'POST', agent: false }).end(JSON.stringify(args));
    const [response] = await once(sent, 'response');
    const body = await text(response);
    if (response.statusCode !== 200) throw new Error(`${name} failed: ${body}`);
    return JSON.parse(body).result;
  };
