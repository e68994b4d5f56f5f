import { setTimeout as pause } from 'node:timers/promises';
import type PgBoss from 'pg-boss';
import { withDeadline } from './deadline';
import type { JobHandler, Sweep } from './jobs';
import { EXPIRE_SECONDS, type Lane, type QueuedJob, lanes } from './queue';
import type { Services } from './services';
import { sql } from './sql';

export interface Workers {
  /** Takes jobs and keeps the sweeps' timetable, until `stop`. */
  start(): Promise<void>;
  /** Runs every queued job at once, delayed ones too. */
  drain(): Promise<void>;
  /** Runs every sweep, then drains. */
  runDueWork(): Promise<void>;
  stop(): Promise<void>;
}

const PROMPT = { atOnce: 8, idleMs: 250 };
// Bulk work leaves the database's connections to trades.
const PATIENT = { atOnce: 2, idleMs: 1000 };
const PACE: Record<Lane, typeof PROMPT> = {
  money: PROMPT,
  mail: PROMPT,
  background: PROMPT,
  bulk: PATIENT,
  'bulk-mail': PATIENT,
};
// A job that hangs gives up its lane shortly before it would be handed out again.
const JOB_DEADLINE_MS = (EXPIRE_SECONDS - 10) * 1000;
// A job that polls PayPal queues itself again, so draining has to stop somewhere.
const DRAIN_ROUNDS = 4;
const TIMETABLE: Record<Sweep['every'], string> = { minute: '* * * * *', hour: '7 * * * *' };

export function createWorkers(services: Services, handlers: JobHandler[], sweeps: Sweep[]): Workers {
  const { log, queue, rows, alarms } = services;
  const { boss } = queue;
  const handlerByName = new Map(handlers.map((handler) => [handler.name, handler]));
  const stopping = new AbortController();
  let loops: Promise<void>[] = [];

  async function succeeds({
    data: job,
    retryCount,
    retryLimit,
  }: PgBoss.JobWithMetadata<QueuedJob>): Promise<boolean> {
    try {
      const handler = handlerByName.get(job.name);
      if (!handler) throw new Error(`No handler for the job ${job.name}`);
      await withDeadline(handler.run(services, job.data), JOB_DEADLINE_MS, `The job ${job.name}`);
      return true;
    } catch (error) {
      if (retryCount < retryLimit) log.warn({ err: error, job: job.name }, 'job failed');
      else log.error({ err: error, job: job.name }, 'job failed for the last time');
      return false;
    }
  }

  async function runBatch(lane: Lane): Promise<number> {
    const jobs = await queue.take(lane, PACE[lane].atOnce);
    const outcomes = await Promise.all(jobs.map(succeeds));
    const idsOf = (outcome: boolean): string[] =>
      jobs.filter((_, at) => outcomes[at] === outcome).map(({ id }) => id);
    // A job whose outcome could not be saved expires and runs again.
    if (outcomes.includes(true)) await boss.deleteJob(lane, idsOf(true));
    if (outcomes.includes(false)) await boss.fail(lane, idsOf(false));
    return jobs.length;
  }

  async function work(lane: Lane): Promise<void> {
    while (!stopping.signal.aborted) {
      const taken = await runBatch(lane).catch(() => 0);
      if (queue.stalledLanes().includes(lane)) alarms.raise('database', `No ${lane} jobs can be taken.`);
      if (taken === 0) await pause(PACE[lane].idleMs, undefined, { signal: stopping.signal }).catch(() => {});
    }
  }

  async function runSweeps(every: Sweep['every']): Promise<void> {
    // Side by side, so that one which waits for PayPal holds up no reminder.
    const due = sweeps.filter((sweep) => sweep.every === every);
    await Promise.all(
      due.map(({ name, run }) =>
        run(services).catch((err: unknown) => log.error({ err, sweep: name }, 'sweep failed')),
      ),
    );
  }

  async function drain(): Promise<void> {
    for (let round = 0; round < DRAIN_ROUNDS; round++) {
      const due = await rows<{ name: Lane }>(
        sql`UPDATE pgboss.job SET start_after = now() - interval '1 second'
         WHERE name = ANY(${lanes}) AND state < 'active' RETURNING name`,
      );
      if (due.length === 0) return;
      for (const lane of new Set(due.map(({ name }) => name))) while ((await runBatch(lane)) > 0);
    }
  }

  return {
    async start() {
      for (const every of ['minute', 'hour'] as const) {
        const name = `sweeps-every-${every}`;
        // "short" keeps one run waiting at most, however long the service was down.
        await boss.createQueue(name, { name, policy: 'short', expireInSeconds: 300, retryLimit: 0 });
        await boss.schedule(name, TIMETABLE[every]);
        await boss.work(name, { pollingIntervalSeconds: 5 }, () => runSweeps(every));
        await boss.send(name, {});
      }
      loops = lanes.map(work);
    },
    drain,
    async runDueWork() {
      await runSweeps('minute');
      await runSweeps('hour');
      await drain();
    },
    async stop() {
      stopping.abort();
      await Promise.all(loops);
    },
  };
}
