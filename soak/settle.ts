import { setTimeout as pause } from 'node:timers/promises';
import { closeGap } from '../server/src/admin/audit/reconcile';
import { finishDueCheckouts } from '../server/src/trade/checkout/sweeps';
import { advanceDuePayouts } from '../server/src/trade/payouts/due-payouts';
import { advanceDueRefunds } from '../server/src/trade/refunds/advance-refund';
import type { Deployment } from './deployment';

const LIMIT_MS = 5 * 60_000;
const TICK_MS = 1500;

/** Money that needs neither a student nor the admin to move on. */
const MOVING_MONEY = `
  SELECT 'order ' || id || ' is ' || status AS line FROM orders WHERE status IN ('handed_off', 'payout_failed')
  UNION ALL SELECT 'checkout ' || id || ' is ' || status FROM checkouts WHERE status = 'capturing'
  UNION ALL SELECT 'refund ' || id || ' is ' || status FROM refunds WHERE status = 'pending'`;

export const UNFINISHED_JOBS = `
  SELECT 'job ' || (data->>'name') || ' is ' || state AS line FROM pgboss.job WHERE name IN ('money', 'mail')`;

/** Waits for the service to finish what the faults interrupted, and gives what it never did. */
export async function settle({ rows }: Deployment, unfinished = MOVING_MONEY): Promise<string[]> {
  const giveUpAt = Date.now() + LIMIT_MS;
  for (;;) {
    const left = await rows<{ line: string }>(unfinished);
    if (left.length === 0 || Date.now() > giveUpAt) return left.map(({ line }) => line);
    await pause(300);
  }
}

/**
 * Skips the 20 minutes that a refund waits after a refusal. With `hurry`, it also runs the sweeps that the servers
 * would within the minute. Gives the function that stops it.
 */
export function skipWaits(
  { rows, services }: Deployment,
  { hurry }: { hurry: boolean },
): () => Promise<void> {
  const sweeps = hurry ? [closeGap, finishDueCheckouts, advanceDueRefunds, advanceDuePayouts] : [];
  let running = true;

  async function tick(): Promise<void> {
    await rows(`UPDATE refunds SET next_check_at = now() WHERE status = 'pending' AND next_check_at > now()`);
    await Promise.all(sweeps.map((sweep) => sweep(services)));
  }
  async function keepTicking(): Promise<void> {
    // A tick fails while the database is away, and the next one makes up for it.
    while (running) await Promise.allSettled([tick(), pause(TICK_MS)]);
  }

  const ticking = keepTicking();
  return () => {
    running = false;
    return ticking;
  };
}
