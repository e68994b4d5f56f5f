import { setTimeout as pause } from 'node:timers/promises';
import pLimit from 'p-limit';
import type { Deployment } from './deployment';
import { eventAt, OUTAGES, type Size } from './plan';

const OUTAGE_MS = 2000;

/** Gives the function that causes whatever trouble is due at a trade, and waits until it is over. */
export function createDisturbances(
  { servers, postgres, control, silenceConnections }: Deployment,
  size: Size,
): (trade: number) => Promise<void> {
  const databaseTurn = pLimit(1);
  const outageTurn = pLimit(1);

  async function outage(number: number): Promise<void> {
    await control('PUT', '/faults', OUTAGES[number % OUTAGES.length]);
    await pause(OUTAGE_MS);
    await control('PUT', '/faults', {});
  }

  return async (trade) => {
    const [kill, restart, trouble, silence] = [
      size.kills,
      size.databaseRestarts,
      size.outages,
      size.silences,
    ].map((count) => eventAt(trade, size.trades, count));
    if (typeof silence === 'number') silenceConnections();
    await Promise.all([
      typeof kill === 'number' && servers[kill % servers.length]?.restart('SIGKILL'),
      typeof restart === 'number' && databaseTurn(() => postgres.restart(restart % 2 ? 'fast' : 'immediate')),
      typeof trouble === 'number' && outageTurn(outage, trouble),
    ]);
  };
}
