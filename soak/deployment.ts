import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startSandbox, type Sandbox } from '@campus-market/sandbox/sandbox';
import pg from 'pg';
import { startPostgres, type Postgres } from '../scripts/postgres';
import { LIMITS_OUT_OF_REACH, sandboxEnvironment } from '../server/src/cli/sandbox-environment';
import type { Closers } from '../server/src/platform/closers';
import type { Environment } from '../server/src/platform/settings';
import { superviseServer, type Supervised } from './supervisor';

export const CAMPUS_DOMAIN = 'soak.example.edu';

export interface Deployment {
  postgres: Postgres;
  sandbox: Sandbox;
  servers: [Supervised, Supervised];
  environment: Environment;
  rows<Row>(sql: string): Promise<Row[]>;
}

/** Two servers on a PostgreSQL of their own, with the sandbox as the outside world and one empty campus. */
export async function deploy(closers: Closers): Promise<Deployment> {
  const dataDir = await mkdtemp(join(tmpdir(), 'campus-market-soak-'));
  closers.add(() => rm(dataDir, { recursive: true }));
  const postgres = await startPostgres();
  closers.add(postgres.stop);
  const sandbox = await startSandbox({ port: 0 });
  closers.add(sandbox.stop);

  const environment = {
    ...sandboxEnvironment(sandbox),
    ...LIMITS_OUT_OF_REACH,
    DATA_DIR: dataDir,
    DATABASE_URL: postgres.url,
    JWT_SECRET: randomUUID(),
    ADMIN_EMAILS: `admin@${CAMPUS_DOMAIN}`,
  };
  const first = await superviseServer(environment);
  closers.add(first.stop);
  const second = await superviseServer({ ...environment, PUBLIC_URL: first.url });
  closers.add(second.stop);
  sandbox.setWebhookUrl(`${first.url}/paypal/webhook`);

  // A connection for each question, since the database restarts in between.
  async function rows<Row>(sql: string): Promise<Row[]> {
    const client = new pg.Client(postgres.url);
    await client.connect();
    return (await client.query(sql).finally(() => client.end())).rows as Row[];
  }

  await rows(`
    INSERT INTO campuses (id, name, email_domains, status, term_name, semester_end_date, time_zone, meetup_spots)
    VALUES (gen_random_uuid(), 'Soak College', '{${CAMPUS_DOMAIN}}', 'active', 'Spring', current_date + 90, 'UTC', '{}')`);
  return { postgres, sandbox, servers: [first, second], environment, rows };
}
