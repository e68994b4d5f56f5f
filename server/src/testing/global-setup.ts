import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { migrate, openDatabase } from '../platform/database';
import { createLog } from '../platform/log';
import { openQueue } from '../platform/queue';
import { emptyDatabase } from './databases';

// Migrating takes seconds, so every test server copies one database that is migrated here.
export default async function setup(project) {
  const dataDir = await mkdtemp(join(tmpdir(), 'campus-market-template-'));
  const template = await emptyDatabase();
  const log = createLog('error');
  const database = await openDatabase({ databaseUrl: template.url, dataDir, databasePoolSize: 2 }, log);
  try {
    await migrate(database.sql);
    await (await openQueue(database.sql, log, { workers: false })).boss.stop({ close: false });
  } finally {
    await database.close();
  }
  project.provide('template', template.name ?? dataDir);
  return () => Promise.all([template.drop(), rm(dataDir, { recursive: true })]);
}
