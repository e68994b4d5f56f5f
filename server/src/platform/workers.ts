import { setTimeout as pause } from 'node:timers/promises';
import type PgBoss from 'pg-boss';
import type { JobHandler, Sweep } from './jobs';
import { type Lane, type QueuedJob, lanes } from './queue';
import type { Services } from './services';

export interface Workers {
  /** Takes jobs and keeps the sweeps' timetable, until `stop`. */
  start(): Promise<void>;
  /** Runs every queued job at once, delayed ones too. */
  drain(): Promise<void>;
  /** Runs every sweep, then drains. */
  runDueWork(): Promise<void>;
  stop(): Promise<void>;
}

const IDLE_MS = 250;
const JOBS_AT_ONCE = 8;
// A job that polls PayPal queues itself again, so draining has to stop somewhere.
const DRAIN_ROUNDS = 4;
const TIMETABLE: Record<Sweep['every'], string> = { minute: '* * * * *', hour: '7 * * * *' };

export function createWorkers(services: Services, handlers: JobHandler[], sweeps: Sweep[]): Workers {
  const { log, queue, query } = services;
  const { boss } = queue;
  const handlerByName = new Map(handlers.map((handler) => [handler.name, handler]));
  const stopping = new AbortController();
  let loops: Promise<void>[] = [];

  async function runJob(lane: Lane, { id, data: job }: PgBoss.Job<QueuedJob>): Promise<void> {
    try {
      const handler = handlerByName.get(job.name);
      if (!handler) throw new Error(`No handler for the job ${job.name}`);
      await handler.run(services, job.data);
    } catch (error) {
      log.warn({ err: error, job: job.name }, 'job failed');
      await boss.fail(lane, id);
      return;
    }
    await boss.deleteJob(lane, id);
  }

  async function runBatch(lane: Lane): Promise<number> {
    const jobs = await boss.fetch<QueuedJob>(lane, { batchSize: JOBS_AT_ONCE });
    // A job whose outcome could not be saved expires and runs again.
    await Promise.allSettled(jobs.map((job) => runJob(lane, job)));
    return jobs.length;
  }

  async function work(lane: Lane): Promise<void> {
    while (!stopping.signal.aborted) {
      const taken = await runBatch(lane).catch(() => 0);
      if (taken === 0) await pause(IDLE_MS, undefined, { signal: stopping.signal }).catch(() => {});
    }
  }

  async function runSweeps(every: Sweep['every']): Promise<void> {
    for (const sweep of sweeps.filter((candidate) => candidate.every === every)) {
      await sweep
        .run(services)
        .catch((error: unknown) => log.error({ err: error, sweep: sweep.name }, 'sweep failed'));
    }
  }

  async function drain(): Promise<void> {
    for (let round = 0; round < DRAIN_ROUNDS; round++) {
      const due = await query<{ name: Lane }>(
        `UPDATE pgboss.job SET start_after = now() - interval '1 second'
         WHERE name = ANY($1) AND state < 'active' RETURNING name`,
        [lanes],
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
        await boss.createQueue(name, { name, policy: 'short', expireInMinutes: 5, retryLimit: 0 });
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
