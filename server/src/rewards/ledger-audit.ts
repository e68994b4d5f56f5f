import { CENTS_PER_REWARD, POINTS_PER_REWARD, POINTS_PER_TRADE } from '@campus-market/core/points';
import type { Services } from '../platform/services';
import { raw } from '../platform/sql';

const balanceMatches = (name: string, column: string, ledger: string, delta: string): string => `
  SELECT format('user %s holds %s ${name}, but the ledger sums to %s', u.id, u.${column}, coalesce(total, 0))
  FROM users u
  LEFT JOIN (SELECT user_id, sum(${delta}) AS total FROM ${ledger} GROUP BY 1) sums ON user_id = u.id
  WHERE u.${column} <> coalesce(total, 0)`;

const runningBalanceMatches = (ledger: string, delta: string, after: string): string => `
  SELECT format('${ledger} row %s shows a balance of %s, but the rows up to it sum to %s', id, shown, total)
  FROM (
    SELECT id, ${after} AS shown, sum(${delta}) OVER (PARTITION BY user_id ORDER BY position) AS total
    FROM ${ledger}
  ) running WHERE shown <> total`;

const REDEMPTIONS_PAIR_UP = `
  SELECT format('redemption %s turned %s points into %s cents', coalesce(p.id, c.id),
    coalesce(-p.delta, 0), coalesce(c.delta_cents, 0))
  FROM (SELECT * FROM points_entries WHERE reason = 'redeem') p
  FULL JOIN (SELECT * FROM credit_entries WHERE reason = 'redeem') c USING (user_id, position)
  WHERE p.delta % ${POINTS_PER_REWARD} <> 0
    OR -p.delta / ${POINTS_PER_REWARD} * ${CENTS_PER_REWARD} IS DISTINCT FROM c.delta_cents`;

const ORDERS_EARNED_ONCE = `
  SELECT format('order %s gave user %s %s points, not %s', order_id, user_id,
    coalesce(given, 0), coalesce(due, 0))
  FROM (
    SELECT id AS order_id, unnest(ARRAY[buyer_id, seller_id]) AS user_id, ${POINTS_PER_TRADE} AS due
    FROM orders WHERE completed_at IS NOT NULL AND status <> 'cancelled'
  ) owed
  FULL JOIN (
    SELECT order_id, user_id, sum(delta) AS given FROM points_entries
    WHERE order_id IS NOT NULL GROUP BY 1, 2
  ) earned USING (order_id, user_id)
  WHERE coalesce(given, 0) <> coalesce(due, 0)`;

const CHECKOUTS_HOLD_THEIR_CREDIT = `
  SELECT format('checkout %s holds %s cents of credit, not %s', checkout_id,
    coalesce(held, 0), coalesce(due, 0))
  FROM (
    SELECT n.checkout_id, sum(n.credit_applied_cents) AS due
    FROM checkout_lines n JOIN checkouts k ON k.id = n.checkout_id LEFT JOIN orders o ON o.id = n.id
    WHERE k.status = 'capturing' OR o.status <> 'cancelled' GROUP BY 1
  ) owed
  FULL JOIN (
    SELECT checkout_id, -sum(delta_cents) AS held FROM credit_entries
    WHERE checkout_id IS NOT NULL GROUP BY 1
  ) taken USING (checkout_id)
  WHERE coalesce(held, 0) <> coalesce(due, 0)`;

const CHECKS = [
  balanceMatches('points', 'points_balance', 'points_entries', 'delta'),
  balanceMatches('cents of credit', 'credit_cents', 'credit_entries', 'delta_cents'),
  runningBalanceMatches('points_entries', 'delta', 'balance_after'),
  runningBalanceMatches('credit_entries', 'delta_cents', 'balance_after_cents'),
  REDEMPTIONS_PAIR_UP,
  ORDERS_EARNED_ONCE,
  CHECKOUTS_HOLD_THEIR_CREDIT,
];

/** One sentence for each record that is out of step. Empty when both ledgers balance. */
export async function auditLedgers(services: Pick<Services, 'rows'>): Promise<string[]> {
  const findings = await services.rows<{ format: string }>(raw(CHECKS.join(' UNION ALL ')));
  return findings.map((finding) => finding.format);
}
