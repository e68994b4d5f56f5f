import { spawnSync } from 'node:child_process';
import type { Ledger } from '@campus-market/sandbox/paypal/ledger';
import type { Deployment } from './deployment';
import { COMMAND } from './supervisor';
import type { Acknowledged } from './trade';

interface Check {
  name: string;
  problems: string[];
}

/** Lines that one list has more often than the other. */
function differences(expected: string[], actual: string[]): string[] {
  const surplus = new Map<string, number>();
  for (const line of expected) surplus.set(line, (surplus.get(line) ?? 0) - 1);
  for (const line of actual) surplus.set(line, (surplus.get(line) ?? 0) + 1);
  return [...surplus].flatMap(([line, count]) =>
    count === 0 ? [] : `${count < 0 ? 'missing' : 'extra'}: ${line}`,
  );
}

function audit({ environment }: Deployment): string[] {
  const options = { cwd: environment.DATA_DIR, env: environment, encoding: 'utf8' } as const;
  const { status, stdout, stderr } = spawnSync(process.execPath, [COMMAND, 'audit'], options);
  return status === 0 ? [] : `${stdout}${stderr}`.split('\n');
}

/** Holds three accounts of the run against each other: the students', the database's and the sandbox's. */
export async function judge(
  deployment: Deployment,
  trades: Acknowledged[],
  ledger: Ledger,
): Promise<Check[]> {
  const lines = async (sql: string): Promise<string[]> =>
    (await deployment.rows<{ line: string }>(sql)).map(({ line }) => line);
  const completed = trades.filter(({ outcome }) => outcome === 'completed');
  const payouts = ledger.payouts.map(({ receiver, cents }) => `payout ${receiver} ${cents}`);
  const moved = [
    ...ledger.captures.map(({ id, cents }) => `capture ${id} ${cents}`),
    ...ledger.refunds.map(({ captureId, cents }) => `refund ${captureId} ${cents}`),
    ...payouts,
  ];
  const booked = await lines(`
    SELECT 'capture ' || capture_id || ' ' || captured_cents AS line FROM checkouts WHERE captured_cents IS NOT NULL
    UNION ALL SELECT 'refund ' || capture_id || ' ' || cents FROM refunds WHERE status = 'refunded'
    UNION ALL SELECT 'payout ' || receiver || ' ' || cents FROM payouts WHERE status = 'succeeded'`);
  const refunded = new Set(ledger.refunds.map(({ captureId }) => captureId));

  return [
    { name: 'The audit is clean', problems: audit(deployment) },
    { name: "The books agree with the sandbox's ledger, line by line", problems: differences(moved, booked) },
    {
      name: 'Buyers were charged for their completed orders and nothing else',
      problems: differences(
        completed
          .filter(({ order }) => order.chargedCents > 0)
          .map(({ order }) => `${order.paymentRef} ${order.chargedCents}`),
        ledger.captures.filter(({ id }) => !refunded.has(id)).map(({ id, cents }) => `${id} ${cents}`),
      ),
    },
    {
      name: 'Sellers were paid once for each completed order',
      problems: differences(
        completed.map(({ receiver, order }) => `payout ${receiver} ${order.payoutCents}`),
        payouts,
      ),
    },
    {
      name: 'Every acknowledged order is there, and ended as acknowledged',
      problems: differences(
        trades.map(({ order, outcome }) => `${order.id} ${outcome}`),
        await lines(`SELECT id || ' ' || status AS line FROM orders`),
      ),
    },
    {
      name: 'Every acknowledged message is there, once',
      problems: differences(
        trades.flatMap(({ messageIds }) => messageIds),
        await lines('SELECT id AS line FROM messages'),
      ),
    },
    { name: 'No server crashed by itself', problems: deployment.servers.flatMap(({ crashes }) => crashes) },
  ];
}
