import { setTimeout as pause } from 'node:timers/promises';
import type { Deployment } from './deployment';

const LIMIT_MS = 5 * 60_000;

const UNFINISHED_MONEY = `
  SELECT 'order ' || id || ' is ' || status AS line FROM orders WHERE status NOT IN ('completed', 'cancelled')
  UNION ALL SELECT 'checkout ' || id || ' is ' || status FROM checkouts WHERE status = 'capturing'
  UNION ALL SELECT 'refund ' || id || ' is ' || status FROM refunds WHERE status <> 'refunded'`;

const UNFINISHED_JOBS = `
  SELECT 'job ' || (data->>'name') || ' is ' || state AS line FROM pgboss.job WHERE name IN ('money', 'mail')`;

/**
 * Waits for the service to finish what the faults interrupted, and gives what it never did.
 * `hurry` restarts a server, which sweeps as it starts, and does not wait for a killed server's jobs to expire.
 */
export async function settle(
  { rows, servers }: Deployment,
  { hurry }: { hurry: boolean },
): Promise<string[]> {
  if (hurry) await servers[1].restart('SIGTERM');
  const unfinished = hurry ? UNFINISHED_MONEY : `${UNFINISHED_MONEY} UNION ALL ${UNFINISHED_JOBS}`;
  const giveUpAt = Date.now() + LIMIT_MS;
  for (;;) {
    const left = await rows<{ line: string }>(unfinished);
    if (left.length === 0 || Date.now() > giveUpAt) return left.map(({ line }) => line);
    await pause(1000);
  }
}
