import { parseArgs } from 'node:util';
import { formatCents } from '@campus-market/core/money';
import type { Ledger } from '@campus-market/sandbox/paypal/ledger';
import pLimit from 'p-limit';
import { createClosers } from '../server/src/platform/closers';
import { totalOf } from '../server/src/trade/chargebacks/taken-back';
import { createClient, type Client } from './client';
import { deploy, type Deployment } from './deployment';
import { createDisturbances } from './disturbances';
import type { Ended } from './endings';
import { closeUnowedRefunds, decideHeldOrders } from './operator';
import { FULL, planTrades, SHORT } from './plan';
import { tradeAcrossRestore } from './restore';
import { settle, skipWaits, UNFINISHED_JOBS } from './settle';
import { enrol, signUp, type Student } from './students';
import { type Cast, trade, type Traded } from './trade';
import { judge } from './verdict';

const TRADES_AT_ONCE = 16;
const PROBLEMS_SHOWN = 10;

const { values: options } = parseArgs({
  options: { short: { type: 'boolean' }, seed: { type: 'string', default: '1' } },
});
const size = options.short ? SHORT : FULL;
const closers = createClosers();

const secondsSince = (start: number): number => Math.round((Date.now() - start) / 1000);

async function tradeThroughFaults(
  deployment: Deployment,
  client: Client,
  students: Student[],
): Promise<Traded[]> {
  const plans = planTrades(size, Number(options.seed));
  const casts = await Promise.all(
    plans.map(async ({ story, cast }, number): Promise<Cast> => {
      const [buyer, rival, ...sellers] = cast.map((place) => students[place]) as [
        Student,
        Student,
        ...Student[],
      ];
      // An open case stops its buyer's card, so each has a buyer of its own.
      const cheat =
        story.startsWith('chargeback') && (await signUp(client, deployment.sandbox.url, `cheat${number}`));
      return { buyer: cheat || buyer, rival, sellers };
    }),
  );
  const disturb = createDisturbances(deployment, size);
  const inTurn = pLimit(TRADES_AT_ONCE);
  const started = Date.now();

  const trades = plans.map(async (plan, number) => {
    const { running } = await inTurn(async () => {
      if (number % (size.trades / 8) === 0)
        console.log(`  trade ${number} of ${size.trades}, ${secondsSince(started)} s`);
      await disturb(number);
      const running = trade(client, deployment, casts[number]!, plan);
      // A buyer with a closed app may wait a minute for the sweeper, and should not hold up the rest.
      if (plan.story !== 'app_closed') await running;
      return { running };
    });
    return running;
  });
  return Promise.all(trades);
}

async function report({ rows }: Deployment, orders: Ended[], ledger: Ledger): Promise<void> {
  for (const [kind, lines] of Object.entries<{ cents: number }[]>({ ...ledger })) {
    console.log(`  ${lines.length} ${kind}: ${formatCents(totalOf(lines))}`);
  }
  const captured = new Map(ledger.captures.map(({ id, cents }) => [id, cents]));
  const partial = ledger.refunds.filter(({ captureId, cents }) => cents !== captured.get(captureId)).length;
  const cancelled = orders.filter(({ status }) => status === 'cancelled').length;
  const withCredit = orders.filter(({ order }) => order.creditAppliedCents > 0).length;
  console.log(`  ${partial} of the refunds were for part of a payment`);
  console.log(
    `  ${orders.length - cancelled} orders completed, ${cancelled} cancelled; ${withCredit} used credit`,
  );
  const [stored] = await rows<{ bytes: string }>(
    `SELECT sum(pg_total_relation_size(relid)) AS bytes FROM pg_stat_user_tables WHERE schemaname = 'public'`,
  );
  console.log(
    `  ${(Number(stored?.bytes) / orders.length / 1000).toFixed(1)} KB of tables and indexes an order`,
  );
}

async function soak(): Promise<boolean> {
  const { trades: count, kills, databaseRestarts, silences, outages } = size;
  console.log(
    `${count} trades, ${kills} kills, ${databaseRestarts} database restarts, ${silences} silences, ${outages} outages; seed ${options.seed}`,
  );
  const deployment = await deploy(closers);
  closers.add(skipWaits(deployment, { hurry: options.short ?? false }));
  const client = createClient(deployment.servers.map(({ url }) => url));
  const students = await Promise.all(
    Array.from({ length: size.students }, (_, number) => enrol(client, deployment.sandbox.url, number)),
  );

  const started = Date.now();
  const say = (text: string): void => console.log(`${secondsSince(started)} s: ${text}`);
  const trades = await tradeThroughFaults(deployment, client, students);
  const orders = trades.flatMap((traded) => traded.orders);
  say(`traded, with ${client.tally.answered} calls and ${client.tally.repeated} repeats`);

  async function operate(): Promise<string[]> {
    const held = await decideHeldOrders(deployment, orders);
    const left = await settle(deployment);
    await closeUnowedRefunds(deployment);
    say(`settled, once the admin had decided ${held} held orders`);
    return left;
  }

  await settle(deployment);
  for (const { id, winner } of trades.flatMap(({ openCase }) => openCase ?? [])) {
    await deployment.control('POST', `/chargebacks/${id}/decision`, { winner });
  }
  await operate();
  orders.push(...(await tradeAcrossRestore(client, deployment, students, size.ordersAcrossRestore)));
  say('restored a backup');
  const unfinished = await operate();
  // A killed server's jobs are handed out again only after two minutes.
  if (!options.short) unfinished.push(...(await settle(deployment, UNFINISHED_JOBS)));

  const ledger = await deployment.control<Ledger>('GET', '/ledger.json');
  await report(deployment, orders, ledger);
  const checks = [
    ...(await judge(
      deployment,
      orders,
      trades.flatMap(({ messageIds }) => messageIds),
      ledger,
    )),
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
