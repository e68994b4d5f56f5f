import { PrismaPg } from '@prisma/adapter-pg';
import { runner } from 'node-pg-migrate';
import pg from 'pg';
import type { Logger } from 'pino';
import { assets } from './assets';
import { withBatches } from './at-commit';
import { withDeadline } from './deadline';
import { type Prisma, PrismaClient } from './generated/client';
import { closeSilentConnections, connectionConfig } from './pool';
import type { DatabaseSettings } from './settings';
import { raw, type Sql } from './sql';
import { StartupError } from './startup-error';
import { statementName } from './statement-names';

export type Db = PrismaClient;
export type Tx = Prisma.TransactionClient;

/**
 * Runs tagged SQL, for hot paths and for what Prisma cannot say: inside `tx` when given one.
 * Cast counts to int and dates to text, which read the same both ways.
 */
export type Rows = <Row>(statement: Sql, tx?: Tx) => Promise<Row[]>;

export interface Database {
  db: Db;
  rows: Rows;
  /** For the job queue. Features get only the two above. */
  pool: pg.Pool;
  close(): Promise<void>;
}

interface Connection {
  pool: pg.PoolConfig;
  close?(): Promise<void>;
}

const CLOSING_MS = 2000;

const poolReaders = new WeakMap<Tx, Rows>();

/** For code that may be inside a transaction or not. Outside one, the pool answers with less work than Prisma. */
export function rowsFrom<Row>(db: Tx, statement: Sql): Promise<Row[]> {
  return poolReaders.get(db)?.<Row>(statement) ?? db.$queryRaw<Row[]>(statement);
}

/** Gives each interactive transaction the batches of `atCommit`. */
class BatchingClient extends PrismaClient {
  override $transaction(work: unknown, options?: object): Promise<never> {
    if (typeof work !== 'function') return super.$transaction(work as [], options) as Promise<never>;
    return withBatches((inner) => super.$transaction(inner, options), work as (tx: Tx) => Promise<never>);
  }
}

async function connectionFor(settings: DatabaseSettings): Promise<Connection> {
  if (settings.databaseUrl)
    return { pool: { ...connectionConfig(settings.databaseUrl, settings), max: settings.databasePoolSize } };
  const { startEmbeddedDatabase } = await import('./embedded-database');
  return startEmbeddedDatabase(settings.dataDir);
}

async function migrate(pool: pg.Pool): Promise<void> {
  const client = await pool.connect();
  try {
    await runner({
      dbClient: client,
      dir: assets.migrations,
      direction: 'up',
      migrationsTable: 'pgmigrations',
      advisoryLockMode: 'wait',
      log: () => {},
    });
  } finally {
    client.release();
  }
}

export async function openDatabase(
  settings: DatabaseSettings,
  log: Logger,
  { upgrade = false } = {},
): Promise<Database> {
  const waitMs = settings.databaseTimeoutMs;
  const connection = await connectionFor(settings);
  const pool = new pg.Pool({ connectionTimeoutMillis: waitMs, ...connection.pool });
  pool.on('error', (error) => log.warn({ err: error }, 'idle database connection lost'));
  // A connection that dies while checked out fails its query; without a listener it would end the process too.
  pool.on('connect', (client) => client.on('error', () => {}));
  await pool.query('SELECT 1').catch((error: NodeJS.ErrnoException) => {
    throw new StartupError(`Cannot reach the database: ${error.message || error.code}`);
  });
  // Before the time limit, as a migration may take long.
  if (upgrade) await migrate(pool);
  if (settings.databaseUrl) closeSilentConnections(pool, waitMs, log);
  const db = new BatchingClient({
    adapter: new PrismaPg(pool, { statementNameGenerator: (statement) => statementName(statement.sql) }),
    // The longer formats take a stack trace on every call.
    errorFormat: 'minimal',
    // A list that is written becomes part of its plan, so plans that are never used again would fill a larger cache.
    queryPlanCacheMaxSize: 300,
    transactionOptions: { maxWait: waitMs, timeout: waitMs },
  });

  const rows: Rows = async <Row>(statement: Sql, tx?: Tx) => {
    if (tx) return tx.$queryRaw<Row[]>(statement);
    const { text, values } = statement;
    return (await pool.query({ text, values, name: statementName(text) })).rows as Row[];
  };
  poolReaders.set(db, rows);

  async function close(): Promise<void> {
    const ended = db.$disconnect().then(() => pool.end());
    // A silent connection never confirms its end.
    await (connection.close ? ended : withDeadline(ended, CLOSING_MS, 'The database').catch(() => {}));
    await connection.close?.();
  }

  return { db, rows, pool, close };
}

const UNIQUE_VIOLATION = '23505';

/** Of tagged SQL. Prisma has PostgreSQL's code only in its message. */
export function isUniqueViolation(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) return error.code === UNIQUE_VIOLATION;
  return error instanceof Error && error.message.includes(`Code: \`${UNIQUE_VIOLATION}\``);
}

type LockedTable = 'orders' | 'listings' | 'users' | 'campuses' | 'refunds';

/** Holds a row until the transaction ends. NO KEY lets others insert rows that refer to it meanwhile. */
export async function lockRow(tx: Tx, table: LockedTable, id: string): Promise<void> {
  await tx.$executeRaw`SELECT FROM ${raw(table)} WHERE id = ${id}::uuid FOR NO KEY UPDATE`;
}

/** The same for several, in the order of their ids, so that two callers cannot deadlock. */
export async function lockRows(tx: Tx, table: LockedTable, where: Sql): Promise<void> {
  await tx.$executeRaw`SELECT FROM ${raw(table)} WHERE ${where} ORDER BY id FOR NO KEY UPDATE`;
}

/** Makes transactions take turns at something that has no row to lock. */
export async function lockNames(tx: Tx, ...names: string[]): Promise<void> {
  await tx.$executeRaw`SELECT pg_advisory_xact_lock(hashtextextended(name, 0)) FROM unnest(${names}::text[]) name`;
}
