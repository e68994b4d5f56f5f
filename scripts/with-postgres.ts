import { startPostgres } from './postgres';
import { succeeds } from './run';

// Runs the command line that it is given, with TEST_DATABASE_URL naming a throwaway PostgreSQL.
const postgres = await startPostgres({
  fsync: 'off',
  full_page_writes: 'off',
  // Not UTC, so that code which assumes the database's zone fails here.
  timezone: 'America/Los_Angeles',
});
// Ctrl-C ends the tests, and this process then stops the database.
process.on('SIGINT', () => {});
const passed = await succeeds(process.argv.slice(2).join(' '), {
  env: { ...process.env, TEST_DATABASE_URL: postgres.url },
}).finally(postgres.stop);
process.exitCode = passed ? 0 : 1;
