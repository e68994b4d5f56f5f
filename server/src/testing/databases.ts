import { createHash, randomUUID } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { cp, mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import pg from 'pg';
import { assets } from '../platform/assets';
import { openDatabase } from '../platform/database';
import { createLog } from '../platform/log';
import { openQueue } from '../platform/queue';

/** Without a `url`, the server embeds a database in its data folder. */
export interface TestDatabase {
  name?: string;
  url?: string;
  drop(): Promise<void>;
}

const ROOT = join(import.meta.dirname, '../../..');
const TEMPLATES = join(ROOT, '.cache/test-databases');

export const EMBEDDED: TestDatabase = { drop: async () => {} };

export async function runSql(url: string | undefined, statements: string): Promise<void> {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statements).finally(() => client.end());
}

/** A new database on the PostgreSQL in TEST_DATABASE_URL. */
export async function postgresDatabase(template = 'template1'): Promise<TestDatabase> {
  const server = process.env.TEST_DATABASE_URL;
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await runSql(server, `CREATE DATABASE ${name} TEMPLATE ${template}`);
  return {
    name,
    url: new URL(`/${name}`, server).href,
    drop: () => runSql(server, `DROP DATABASE ${name} WITH (FORCE)`),
  };
}

export async function createTables(databaseUrl: string | undefined, dataDir = ''): Promise<void> {
  const log = createLog('error');
  const database = await openDatabase(
    { databaseUrl, dataDir, databasePoolSize: 2, databaseTimeoutMs: 60_000 },
    log,
    { upgrade: true },
  );
  try {
    await (await openQueue(database.pool, log, { workers: false, stallMs: Infinity })).close();
  } finally {
    await database.close();
  }
}

/** A migrated data folder. Making one takes seconds, so it is kept until a migration or a package changes. */
export async function embeddedTemplate(): Promise<string> {
  const hash = createHash('sha256').update(readFileSync(join(ROOT, 'package-lock.json')));
  for (const name of readdirSync(assets.migrations)) hash.update(readFileSync(join(assets.migrations, name)));
  const version = hash.digest('hex').slice(0, 16);
  const template = join(TEMPLATES, version);
  if (existsSync(template)) return template;

  await mkdir(TEMPLATES, { recursive: true });
  for (const stale of readdirSync(TEMPLATES).filter((name) => !name.startsWith(version)))
    await rm(join(TEMPLATES, stale), { recursive: true, force: true });
  const draft = await mkdtemp(`${template}-`);
  await createTables(undefined, draft);
  // Another worker may have finished first.
  await rename(draft, template).catch(() => rm(draft, { recursive: true }));
  return template;
}

export async function migratedDatabase(dataDir: string): Promise<TestDatabase> {
  if (process.env.TEST_DATABASE_URL) return postgresDatabase(process.env.TEST_DATABASE_TEMPLATE);
  await cp(await embeddedTemplate(), dataDir, { recursive: true });
  return EMBEDDED;
}
