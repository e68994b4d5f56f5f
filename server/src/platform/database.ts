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

/** Raw SQL, for hot paths and for what Prisma cannot say. */
export type Query = <Row>(text: string, values?: unknown[]) => Promise<Row[]>;

/**
 * Runs tagged SQL, for hot paths and for what Prisma cannot say: inside `tx` when given one.
 * Cast counts to int and dates to text, which read the same both ways.
 */
export type Rows = <Row>(statement: Sql, tx?: Tx) => Promise<Row[]>;

export interface Database {
  db: Db;
  sql: pg.Pool;
  query: Query;
  rows: Rows;
  close(): Promise<void>;
}

interface Connection {
  pool: pg.PoolConfig;
  close?(): Promise<void>;
}

const CLOSING_MS = 2000;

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

async function migrate(sql: pg.Pool): Promise<void> {
  const client = await sql.connect();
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
  const sql = new pg.Pool({ connectionTimeoutMillis: waitMs, ...connection.pool });
  sql.on('error', (error) => log.warn({ err: error }, 'idle database connection lost'));
  // A connection that dies while checked out fails its query; without a listener it would end the process too.
  sql.on('connect', (client) => client.on('error', () => {}));
  await sql.query('SELECT 1').catch((error: NodeJS.ErrnoException) => {
    throw new StartupError(`Cannot reach the database: ${error.message || error.code}`);
  });
  // Before the time limit, as a migration may take long.
  if (upgrade) await migrate(sql);
  if (settings.databaseUrl) closeSilentConnections(sql, waitMs, log);
  // Prepared statements do not survive an SQL error on the embedded database.
  const nameOf = settings.databaseUrl ? statementName : () => '';
  const db = new BatchingClient({
    adapter: new PrismaPg(sql, { statementNameGenerator: (statement) => nameOf(statement.sql) }),
    // The longer formats take a stack trace on every call.
    errorFormat: 'minimal',
    transactionOptions: { maxWait: waitMs, timeout: waitMs },
  });

  const query: Query = async <Row>(text: string, values?: unknown[]) =>
    (await sql.query({ text, values, name: nameOf(text) })).rows as Row[];

  const rows: Rows = <Row>(statement: Sql, tx?: Tx) =>
    tx ? tx.$queryRaw<Row[]>(statement) : query<Row>(statement.text, statement.values);

  async function close(): Promise<void> {
    const ended = db.$disconnect().then(() => sql.end());
    // A silent connection never confirms its end.
    await (connection.close ? ended : withDeadline(ended, CLOSING_MS, 'The database').catch(() => {}));
    await connection.close?.();
  }

  return { db, sql, query, rows, close };
}

/** Holds a row until the transaction ends. NO KEY lets others insert rows that refer to it meanwhile. */
export async function lockRow(tx: Tx, table: 'orders' | 'listings' | 'users', id: string): Promise<void> {
  await tx.$executeRaw`SELECT FROM ${raw(table)} WHERE id = ${id}::uuid FOR NO KEY UPDATE`;
}
