import type pg from 'pg';
import PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import { atCommit, type Batch } from './at-commit';
import type { Tx } from './database';
import { withDeadline } from './deadline';

/** One pg-boss queue each, so that slow mail never holds up money, nor work for thousands of students a trade's. */
export const lanes = ['money', 'mail', 'background', 'bulk', 'bulk-mail'] as const;
export type Lane = (typeof lanes)[number];

export interface Job<Data> {
  name: string;
  lane: Lane;
  /** Never set; it carries the type of the job's data. */
  data?: Data;
}

export interface QueuedJob {
  name: string;
  data: unknown;
}

export interface Queue {
  boss: PgBoss;
  /** Given a transaction, the job exists only if that transaction commits. */
  send<Data>(
    tx: Tx | null,
    job: Job<Data>,
    data: Data,
    options?: { delaySeconds?: number; retryLimit?: number },
  ): Promise<void>;
  take(lane: Lane, batchSize: number): Promise<PgBoss.JobWithMetadata<QueuedJob>[]>;
  /** The lanes in which this process has long been unable to take jobs. */
  stalledLanes(): Lane[];
  close(): Promise<void>;
}

// A job whose process died is handed out again after this long.
export const EXPIRE_SECONDS = 120;
const CLOSING_MS = 10_000;
// With backoff from 2 seconds, about a day of tries.
const RETRY = { retryLimit: 15, retryDelay: 2, retryBackoff: true };

function through(tx: Tx): PgBoss.Db {
  return {
    executeSql: async (text, values) => ({ rows: await tx.$queryRawUnsafe<object[]>(text, ...values) }),
  };
}

export async function openQueue(
  sql: pg.Pool,
  log: Logger,
  { workers, stallMs }: { workers: boolean; stallMs: number },
): Promise<Queue> {
  // Logged here because pg-boss takes a failed fetch for an empty queue.
  const executeSql: PgBoss.Db['executeSql'] = (text, values) =>
    sql.query(text, values).catch((err: unknown) => {
      log.warn({ err }, 'job queue query failed');
      throw err;
    });
  const askingSince = new Map<Lane, number>();
  const boss = new PgBoss({
    db: { executeSql },
    schedule: workers,
    supervise: workers,
    maintenanceIntervalSeconds: 30,
    archiveCompletedAfterSeconds: 3600,
    deleteAfterDays: 1,
  });
  boss.on('error', (error) => log.warn({ err: error }, 'job queue error'));
  await boss.start();
  for (const lane of lanes) await boss.createQueue(lane);

  const insertion: Batch<PgBoss.JobInsert> = {
    stage: 'jobs',
    flush: (jobs, tx) => boss.insert(jobs, { db: through(tx) }),
  };

  return {
    boss,
    take(lane, batchSize) {
      if (!askingSince.has(lane)) askingSince.set(lane, Date.now());
      const db: PgBoss.Db = {
        async executeSql(text, values) {
          const result = await executeSql(text, values);
          askingSince.delete(lane);
          return result;
        },
      };
      return boss.fetch<QueuedJob>(lane, { batchSize, includeMetadata: true, db });
    },
    stalledLanes: () => [...askingSince].filter(([, at]) => Date.now() - at > stallMs).map(([lane]) => lane),
    close: () =>
      withDeadline(
        boss.stop({ close: false, timeout: CLOSING_MS }),
        CLOSING_MS + 1000,
        'The job queue',
      ).catch((err: unknown) => log.warn({ err }, 'job queue did not stop cleanly')),
    async send(tx, job, data, { delaySeconds = 0, retryLimit = RETRY.retryLimit } = {}) {
      const row: PgBoss.JobInsert = {
        ...RETRY,
        name: job.lane,
        data: { name: job.name, data } satisfies QueuedJob,
        retryLimit,
        expireInSeconds: EXPIRE_SECONDS,
        startAfter: `${delaySeconds} seconds`,
      };
      await (tx ? atCommit(tx, 'jobs', insertion, [row]) : boss.insert([row]));
    },
  };
}
