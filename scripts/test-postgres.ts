import { startPostgres } from './postgres';
import { succeeds } from './run';

const filters = process.argv.length > 2 ? process.argv.slice(2) : ['server/src'];
// Not UTC, so that code which assumes the database's zone fails here.
const postgres = await startPostgres({ fsync: 'off', timezone: 'America/Los_Angeles' });
// Ctrl-C ends the tests, and this process then stops the database.
process.on('SIGINT', () => {});
const passed = await succeeds(`vitest run ${filters.join(' ')}`, {
  env: { ...process.env, TEST_DATABASE_URL: postgres.url },
}).finally(postgres.stop);
process.exitCode = passed ? 0 : 1;
