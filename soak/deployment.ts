import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { startSandbox, type Sandbox } from '@campus-market/sandbox/sandbox';
import pg from 'pg';
import { startPostgres, type Postgres } from '../scripts/postgres';
import { LIMITS_OUT_OF_REACH, sandboxEnvironment } from '../server/src/cli/sandbox-environment';
import { systemClock } from '../server/src/platform/clock';
import type { Closers } from '../server/src/platform/closers';
import { openServices } from '../server/src/platform/open-services';
import type { Services } from '../server/src/platform/services';
import { type Environment, readSettings } from '../server/src/platform/settings';
import { startSilentProxy } from '../server/src/testing/silent-proxy';
import { superviseServer, type Supervised } from './supervisor';

export const CAMPUS_DOMAIN = 'soak.example.edu';
export const ADMIN_EMAIL = `admin@${CAMPUS_DOMAIN}`;

export interface Deployment {
  postgres: Postgres;
  sandbox: Sandbox;
  servers: [Supervised, Supervised];
  environment: Environment;
  /** The operator's way in. */
  services: Services;
  rows<Row>(sql: string): Promise<Row[]>;
  /** Calls one of the sandbox's controls. */
  control<Reply>(method: string, path: string, body?: object): Promise<Reply>;
  /** The servers' open database connections stop answering, without closing. */
  silenceConnections(): void;
  /** Gives the function that puts the backup in the database's place. */
  backUp(): Promise<() => Promise<void>>;
}

// A connection for each question, since the database restarts in between.
async function ask<Row>(url: string, sql: string): Promise<Row[]> {
  const client = new pg.Client(url);
  client.on('error', () => undefined);
  await client.connect();
  return (await client.query(sql).finally(() => client.end())).rows as Row[];
}

async function backUp(postgres: Postgres, dump: string): Promise<() => Promise<void>> {
  const run = (program: string, database: string, ...args: string[]): Promise<unknown> =>
    promisify(execFile)(postgres.program(program), [`--dbname=${new URL(database, postgres.url)}`, ...args]);
  await run('pg_dump', 'market', '--format=custom', `--file=${dump}`);
  return async () => {
    await ask(postgres.url, 'CREATE DATABASE restored');
    await run('pg_restore', 'restored', '--no-owner', '--single-transaction', dump);
    await ask(postgres.url, 'DROP DATABASE market WITH (FORCE)');
    await ask(postgres.url, 'ALTER DATABASE restored RENAME TO market');
  };
}

/** Two servers on a PostgreSQL of their own, with the sandbox as the outside world and one empty campus. */
export async function deploy(closers: Closers): Promise<Deployment> {
  const dataDir = await mkdtemp(join(tmpdir(), 'campus-market-soak-'));
  closers.add(() => rm(dataDir, { recursive: true }));
  const postgres = await startPostgres();
  closers.add(postgres.stop);
  await ask(postgres.url, 'CREATE DATABASE market');
  const databaseUrl = new URL('market', postgres.url).href;
  const proxy = await startSilentProxy(databaseUrl);
  closers.add(proxy.stop);
  const sandbox = await startSandbox({ port: 0 });
  closers.add(sandbox.stop);

  const environment = {
    ...sandboxEnvironment(sandbox),
    ...LIMITS_OUT_OF_REACH,
    DATA_DIR: dataDir,
    DATABASE_URL: databaseUrl,
    JWT_SECRET: randomUUID(),
    ADMIN_EMAILS: ADMIN_EMAIL,
  };
  const settings = readSettings({ ...environment, LOG_LEVEL: 'silent' });
  const services = await openServices(settings, { clock: systemClock, workers: false }, closers.add);
  const proxied = { ...environment, DATABASE_URL: proxy.url, DATABASE_TIMEOUT_SECONDS: '4' };
  const start = async (): Promise<Supervised> => {
    const server = await superviseServer(proxied);
    closers.add(server.stop);
    return server;
  };
  const servers = await Promise.all([start(), start()]);
  sandbox.setWebhookUrl(`${servers[0].url}/paypal/webhook`);

  async function control<Reply>(method: string, path: string, body?: object): Promise<Reply> {
    const headers = { 'content-type': 'application/json' };
    const response = await fetch(sandbox.url + path, { method, headers, body: JSON.stringify(body) });
    if (!response.ok) throw new Error(`The sandbox refused ${path}: ${await response.text()}`);
    return (await response.json()) as Reply;
  }

  const rows = <Row>(sql: string): Promise<Row[]> => ask<Row>(databaseUrl, sql);
  await rows(`
    INSERT INTO campuses (id, name, email_domains, status, term_name, semester_end_date, time_zone, meetup_spots)
    VALUES (gen_random_uuid(), 'Soak College', '{${CAMPUS_DOMAIN}}', 'active', 'Spring', current_date + 90, 'UTC', '{}')`);
  return {
    postgres,
    sandbox,
    servers,
    environment,
    services,
    rows,
    control,
    silenceConnections: proxy.silence,
    backUp: () => backUp(postgres, join(dataDir, 'market.dump')),
  };
}
