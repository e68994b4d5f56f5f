import { parseArgs } from 'node:util';
import { formatCents } from '@campus-market/core/money';
import type { Ledger } from '@campus-market/sandbox/paypal/ledger';
import pLimit from 'p-limit';
import { createClosers } from '../server/src/platform/closers';
import { createClient, type Client } from './client';
import { deploy, type Deployment } from './deployment';
import { createDisturbances } from './disturbances';
import { FULL, planTrades, SHORT } from './plan';
import { settle } from './settle';
import { enrol } from './students';
import { trade, type Acknowledged } from './trade';
import { judge } from './verdict';

const TRADES_AT_ONCE = 16;
const PROBLEMS_SHOWN = 10;

const { values: options } = parseArgs({
  options: { short: { type: 'boolean' }, seed: { type: 'string', default: '1' } },
});
const size = options.short ? SHORT : FULL;
const closers = createClosers();

const totalOf = (rows: { cents: number }[]): number => rows.reduce((sum, { cents }) => sum + cents, 0);
const secondsSince = (start: number): number => Math.round((Date.now() - start) / 1000);

async function tradeThroughFaults(deployment: Deployment, client: Client): Promise<Acknowledged[]> {
  const students = await Promise.all(
    Array.from({ length: size.students }, (_, number) => enrol(client, deployment.sandbox.url, number)),
  );
  const disturb = createDisturbances(deployment, size);
  const inTurn = pLimit(TRADES_AT_ONCE);
  const started = Date.now();

  const trades = planTrades(size, Number(options.seed)).map(async (plan, number) => {
    const { running } = await inTurn(async () => {
      if (number % (size.trades / 10) === 0)
        console.log(`  trade ${number} of ${size.trades}, ${secondsSince(started)} s`);
      await disturb(number);
      const running = trade(client, students, plan);
      // A buyer with a closed app may wait a minute for the sweeper, and should not hold up the rest.
      if (plan.story !== 'app_closed') await running;
      return { running };
    });
    return running;
  });
  return Promise.all(trades);
}

async function soak(): Promise<boolean> {
  const { trades: count, kills, databaseRestarts, outages } = size;
  console.log(
    `${count} trades, ${kills} kills, ${databaseRestarts} database restarts, ${outages} outages; seed ${options.seed}`,
  );
  const deployment = await deploy(closers);
  const client = createClient(deployment.servers.map(({ url }) => url));

  const started = Date.now();
  const trades = await tradeThroughFaults(deployment, client);
  console.log(
    `Traded for ${secondsSince(started)} s: ${client.tally.answered} calls, ${client.tally.repeated} repeats.`,
  );
  const calm = Date.now();
  const unfinished = await settle(deployment, { hurry: options.short ?? false });
  console.log(`Settled ${secondsSince(calm)} s later.`);

  const ledger = (await (await fetch(`${deployment.sandbox.url}/ledger.json`)).json()) as Ledger;
  for (const [kind, rows] of Object.entries<{ cents: number }[]>({ ...ledger })) {
    console.log(`  ${rows.length} ${kind}: ${formatCents(totalOf(rows))}`);
  }
  const cancelled = trades.filter(({ outcome }) => outcome === 'cancelled').length;
  const withCredit = trades.filter(({ order }) => order.creditAppliedCents > 0).length;
  console.log(`  ${count - cancelled} orders completed, ${cancelled} cancelled; ${withCredit} used credit`);
  const [stored] = await deployment.rows<{ bytes: string }>(
    `SELECT sum(pg_total_relation_size(relid)) AS bytes FROM pg_stat_user_tables WHERE schemaname = 'public'`,
  );
  console.log(`  ${(Number(stored?.bytes) / count / 1000).toFixed(1)} KB of tables and indexes a trade`);

  const checks = [
    ...(await judge(deployment, trades, ledger)),
    { name: 'Nothing is stuck', problems: unfinished },
  ];
  for (const { name, problems } of checks) {
    console.log(problems.length === 0 ? `ok      ${name}` : `FAILED  ${name} (${problems.length})`);
    for (const problem of problems.slice(0, PROBLEMS_SHOWN)) console.log(`          ${problem}`);
  }
  return checks.every(({ problems }) => problems.length === 0);
}

let exiting = false;

async function exit(passed: boolean, reason?: unknown): Promise<void> {
  if (exiting) return;
  exiting = true;
  if (reason) console.error(reason);
  await closers.closeAll();
  process.exit(passed ? 0 : 1);
}

setTimeout(
  () => void exit(false, `Not finished in ${size.limitMinutes} minutes.`),
  size.limitMinutes * 60_000,
);
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void exit(false, 'Stopped.'));
process.on('unhandledRejection', (error) => void exit(false, error));
await soak().then(exit, (error: unknown) => exit(false, error));
