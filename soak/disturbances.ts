import { setTimeout as pause } from 'node:timers/promises';
import type { Faults } from '@campus-market/sandbox/faults';
import pLimit from 'p-limit';
import type { Deployment } from './deployment';
import { eventAt, OUTAGES, type Size } from './plan';

const OUTAGE_MS = 2000;

/** Gives the function that causes whatever trouble is due at a trade, and waits until it is over. */
export function createDisturbances(
  { servers, postgres, sandbox }: Deployment,
  size: Size,
): (trade: number) => Promise<void> {
  const databaseTurn = pLimit(1);
  const outageTurn = pLimit(1);

  async function setFaults(faults: Faults | undefined): Promise<void> {
    const response = await fetch(`${sandbox.url}/faults`, { method: 'PUT', body: JSON.stringify(faults) });
    const reply = await response.text();
    if (!response.ok) throw new Error(`The sandbox refused the faults: ${reply}`);
  }

  async function outage(number: number): Promise<void> {
    await setFaults(OUTAGES[number % OUTAGES.length]);
    await pause(OUTAGE_MS);
    await setFaults({});
  }

  return async (trade) => {
    const [kill, restart, trouble] = [size.kills, size.databaseRestarts, size.outages].map((count) =>
      eventAt(trade, size.trades, count),
    );
    await Promise.all([
      typeof kill === 'number' && servers[kill % servers.length]?.restart('SIGKILL'),
      typeof restart === 'number' && databaseTurn(() => postgres.restart(restart % 2 ? 'fast' : 'immediate')),
      typeof trouble === 'number' && outageTurn(outage, trouble),
    ]);
  };
}
