import { execFile } from 'node:child_process';
import type { Ledger } from '@campus-market/sandbox/paypal/ledger';
import type { Deployment } from './deployment';
import type { Ended } from './endings';
import { COMMAND } from './supervisor';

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

/** A line for each capture whose amounts do not cancel out. */
function totals(name: string, amounts: { captureId: string; cents: number }[]): string[] {
  const sums = new Map<string, number>();
  for (const { captureId, cents } of amounts) sums.set(captureId, (sums.get(captureId) ?? 0) + cents);
  return [...sums].flatMap(([captureId, cents]) => (cents === 0 ? [] : `${name} ${captureId} ${cents}`));
}

function audit({ environment }: Deployment): Promise<string[]> {
  return new Promise((resolve) => {
    execFile(
      process.execPath,
      [COMMAND, 'audit'],
      { cwd: environment.DATA_DIR, env: environment },
      (error, out, err) =>
        resolve(!error && out.includes('Compared with PayPal') ? [] : `${out}${err}`.split('\n')),
    );
  });
}

/** Holds three accounts of the run against each other: the students', the database's and the sandbox's. */
export async function judge(
  deployment: Deployment,
  orders: Ended[],
  messageIds: string[],
  ledger: Ledger,
): Promise<Check[]> {
  const lines = async (sql: string): Promise<string[]> =>
    (await deployment.rows<{ line: string }>(sql)).map(({ line }) => line);
  const sold = orders.filter(({ sellerPaid }) => sellerPaid);
  const captures = ledger.captures.map(({ id, cents }) => ({ captureId: id, cents }));
  const payouts = ledger.payouts.map(({ receiver, cents }) => `payout ${receiver} ${cents}`);
  const moved = [...totals('capture', captures), ...totals('back', ledger.refunds), ...payouts];
  const booked = await lines(`
    SELECT 'capture ' || capture_id || ' ' || captured_cents AS line FROM checkouts WHERE captured_cents IS NOT NULL
    UNION ALL SELECT 'back ' || capture_id || ' ' || sum(cents) FROM (
      SELECT capture_id, cents FROM refunds WHERE status = 'refunded'
      UNION ALL SELECT capture_ids[1], refunded_cents FROM chargebacks WHERE refunded_cents > 0) back GROUP BY capture_id
    UNION ALL SELECT 'payout ' || receiver || ' ' || cents FROM payouts WHERE status = 'succeeded'
    UNION ALL SELECT 'payout ' || u.paypal_email || ' ' || d.cents
      FROM discrepancies d JOIN orders o ON o.id = d.order_id JOIN users u ON u.id = o.seller_id`);

  return [
    { name: "The audit is clean, against PayPal's statement too", problems: await audit(deployment) },
    { name: "The books agree with the sandbox's ledger, line by line", problems: differences(moved, booked) },
    {
      name: 'Buyers paid for what they got and nothing else',
      problems: differences(
        totals(
          'kept',
          sold.map(({ order }) => ({ captureId: order.paymentRef, cents: order.chargedCents })),
        ),
        totals('kept', [
          ...captures,
          ...ledger.refunds.map((refund) => ({ ...refund, cents: -refund.cents })),
        ]),
      ),
    },
    {
      name: 'Sellers were paid once for each thing that they handed over',
      problems: differences(
        sold.map(({ seller, order }) => `payout ${seller.paypalEmail} ${order.payoutCents}`),
        payouts,
      ),
    },
    {
      name: 'Every acknowledged order is there, and ended as acknowledged',
      problems: differences(
        orders.map(({ order, status }) => `${order.id} ${status}`),
        await lines(`SELECT id || ' ' || status AS line FROM orders`),
      ),
    },
    {
      name: 'Every acknowledged message is there, once',
      problems: differences(messageIds, await lines('SELECT id AS line FROM messages')),
    },
    { name: 'No server crashed by itself', problems: deployment.servers.flatMap(({ crashes }) => crashes) },
  ];
}
