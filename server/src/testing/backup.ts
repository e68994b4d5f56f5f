import { cp, rename, rm } from 'node:fs/promises';
import { embeddedFolder } from '../platform/embedded-database';
import { postgresDatabase, runSql } from './databases';

/** Copies a world's database, and gives the function that puts the copy back. PayPal forgets nothing. */
export async function backUp(world) {
  const { DATABASE_URL, DATA_DIR } = world.environment;
  if (!DATABASE_URL) {
    const folder = embeddedFolder(DATA_DIR);
    await world.restart(() => cp(folder, `${folder}.backup`, { recursive: true }));
    return () =>
      world.restart(() => rm(folder, { recursive: true }).then(() => rename(`${folder}.backup`, folder)));
  }
  const name = new URL(DATABASE_URL).pathname.slice(1);
  let copy;
  await world.restart(async () => (copy = await postgresDatabase(name)));
  return () =>
    world.restart(async () => {
      await runSql(process.env.TEST_DATABASE_URL, `DROP DATABASE ${name} WITH (FORCE)`);
      await runSql(process.env.TEST_DATABASE_URL, `ALTER DATABASE ${copy.name} RENAME TO ${name}`);
    });
}
