import { cp, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { PGlite } from '@electric-sql/pglite';
import { embeddedFolder } from '../../platform/embedded-database';
import { EMBEDDED, postgresDatabase, runSql, type TestDatabase } from '../../testing/databases';
import { startWorld } from '../../testing/world';
import records from './first-release/records.json';

// Version 0.1.0 wrote all that is in this folder, and was stopped with work under way. Never edit it.
const FOLDER = join(import.meta.dirname, 'first-release');

export async function intoPostgres(dump: string): Promise<TestDatabase> {
  const database = await postgresDatabase();
  await runSql(database.url, dump);
  return database;
}

export async function intoDataFolder(dump: string, dataDir: string): Promise<TestDatabase> {
  const pglite = await PGlite.create(embeddedFolder(dataDir));
  await pglite.exec(dump);
  await pglite.close();
  return EMBEDDED;
}

/** Today's server, started on what the first release left: database, photos, secret and PayPal's side. */
export async function upgradedWorld(load: typeof intoDataFolder) {
  async function restore(dataDir: string): Promise<TestDatabase> {
    await cp(join(FOLDER, 'data'), dataDir, { recursive: true });
    return load(gunzipSync(await readFile(join(FOLDER, 'database.sql.gz'))).toString(), dataDir);
  }
  return startWorld({
    environment: { JWT_SECRET: await readFile(join(FOLDER, 'data/secret'), 'utf8') },
    stored: { at: new Date(records.writtenAt), restore },
  });
}
