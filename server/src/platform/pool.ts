import pg from 'pg';
import type { Logger } from 'pino';
import type { DatabaseSettings } from './settings';

/** Adds our session options after the operator's, as the last of each wins. */
function withSessionOptions(databaseUrl: string, timeoutMs: number): string {
  const url = new URL(databaseUrl);
  const options = [
    url.searchParams.get('options'),
    // Prisma's adapter writes and reads times as if the session were in UTC.
    '-c TimeZone=UTC',
    // Compiling a statement takes far longer than any of ours runs.
    '-c jit=off',
    // Frees the locks of a transaction whose connection went silent.
    `-c idle_in_transaction_session_timeout=${timeoutMs}`,
  ];
  url.searchParams.set('options', options.filter(Boolean).join(' '));
  return url.href;
}

export function connectionConfig(
  databaseUrl: string,
  { databaseTimeoutMs }: DatabaseSettings,
): pg.ClientConfig {
  return {
    connectionString: withSessionOptions(databaseUrl, databaseTimeoutMs),
    connectionTimeoutMillis: databaseTimeoutMs,
    keepAlive: true,
  };
}

/**
 * Closes any connection that is kept out of the pool for too long, which fails its query and makes room for a new one.
 * pg's own `query_timeout` would hand a transaction's silent connection back to the pool.
 */
export function closeSilentConnections(pool: pg.Pool, timeoutMs: number, log: Logger): void {
  const leases = new WeakMap<pg.PoolClient, NodeJS.Timeout>();
  function close(client: pg.Client): void {
    log.warn('closing a database connection that gave no answer');
    client.connection.stream.destroy();
  }
  pool.on('acquire', (client) => leases.set(client, setTimeout(close, timeoutMs, client)));
  pool.on('release', (_error, client) => clearTimeout(leases.get(client)));
}
