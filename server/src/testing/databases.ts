import { randomUUID } from 'node:crypto';
import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import pg from 'pg';
import { inject } from 'vitest';

async function onServer(serverUrl, statement) {
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database: on the PostgreSQL in TEST_DATABASE_URL, or else embedded in `dataDir`. */
export async function freshDatabase(dataDir) {
  const serverUrl = process.env.TEST_DATABASE_URL;
  if (!serverUrl) {
    await cp(inject('emptyCluster'), join(dataDir, 'database'), { recursive: true });
    return { url: undefined, drop: async () => {} };
  }
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await onServer(serverUrl, `CREATE DATABASE ${name}`);
  return {
    url: new URL(`/${name}`, serverUrl).href,
    drop: () => onServer(serverUrl, `DROP DATABASE ${name} WITH (FORCE)`),
  };
}
