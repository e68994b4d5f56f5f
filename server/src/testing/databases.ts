import { randomUUID } from 'node:crypto';
import { cp } from 'node:fs/promises';
import pg from 'pg';

async function onServer(statement) {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** On the PostgreSQL in TEST_DATABASE_URL. Without one there is no `url`, and the server embeds its own. */
export async function emptyDatabase(template = 'template1') {
  if (!process.env.TEST_DATABASE_URL) return { drop: async () => {} };
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await onServer(`CREATE DATABASE ${name} TEMPLATE ${template}`);
  return {
    name,
    url: new URL(`/${name}`, process.env.TEST_DATABASE_URL).href,
    drop: () => onServer(`DROP DATABASE ${name} WITH (FORCE)`),
  };
}

/** A copy of the migrated template: a database's name, or an embedded one's data folder. */
export async function copyOfDatabase(template, dataDir) {
  if (!process.env.TEST_DATABASE_URL) await cp(template, dataDir, { recursive: true });
  return emptyDatabase(template);
}
