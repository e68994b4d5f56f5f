import { PLATFORM_FEE_PERCENT } from '@campus-market/core/money';
import type { Services } from '../../platform/services';
import { raw } from '../../platform/sql';
import { auditLedgers } from '../../rewards/ledger-audit';
import { HOLDING_LISTING_SQL } from '../../trade/orders/listing-claim';
import { UNSETTLED_PAYOUT } from '../../trade/orders/order-record';

interface Check {
  record: string;
  problem: string;
  /** Selects the ids at fault. One statement sees one instant, so a live service gives no false alarm. */
  sql: string;
}

const UNSETTLED = UNSETTLED_PAYOUT.map((status) => `'${status}'`).join(', ');
const HOLDS_LISTING = HOLDING_LISTING_SQL.text;

const CHECKS: Check[] = [
  {
    record: 'checkout',
    problem: 'its capture has neither an order nor a refund',
    sql: `SELECT c.id FROM checkouts c WHERE c.captured_cents IS NOT NULL
            AND NOT EXISTS (SELECT FROM orders o WHERE o.checkout_id = c.id)
            AND NOT EXISTS (SELECT FROM refunds r WHERE r.checkout_id = c.id)`,
  },
  {
    record: 'checkout',
    problem: 'its status and its order disagree',
    sql: `SELECT c.id FROM checkouts c JOIN checkout_lines n ON n.checkout_id = c.id LEFT JOIN orders o ON o.id = n.id
           GROUP BY c.id HAVING (c.status = 'completed') <> (count(o.id) > 0)
              OR bool_or((c.status = 'completed' AND n.ending IS NULL) <> (o.id IS NOT NULL))`,
  },
  {
    record: 'checkout',
    problem: 'its totals are not those of its lines',
    sql: `SELECT c.id FROM checkouts c LEFT JOIN checkout_lines n ON n.checkout_id = c.id GROUP BY c.id
          HAVING (c.item_cents, c.credit_applied_cents, c.charged_cents)
                 IS DISTINCT FROM (sum(n.item_cents), sum(n.credit_applied_cents), sum(n.charged_cents))`,
  },
  {
    record: 'checkout',
    problem: 'a line that was charged and made no order has no refund',
    sql: `SELECT DISTINCT c.id FROM checkouts c JOIN checkout_lines n ON n.checkout_id = c.id
           WHERE c.status = 'completed' AND n.ending IS NOT NULL AND n.charged_cents > 0
             AND NOT EXISTS (SELECT FROM refunds r WHERE r.line_id = n.id)`,
  },
  {
    record: 'checkout',
    problem: 'its refunds and standing orders come to more than was captured',
    sql: `SELECT c.id FROM checkouts c JOIN (
            SELECT checkout_id, cents FROM refunds
            UNION ALL SELECT checkout_id, charged_cents FROM orders WHERE status <> 'cancelled'
          ) share ON share.checkout_id = c.id GROUP BY c.id HAVING sum(cents) > coalesce(c.captured_cents, 0)`,
  },
  {
    record: 'order',
    problem: 'its charge is not what was captured',
    sql: `SELECT o.id FROM orders o JOIN checkouts c ON c.id = o.checkout_id LEFT JOIN checkout_lines n ON n.id = o.id
           WHERE (o.item_cents, o.charged_cents) IS DISTINCT FROM (n.item_cents, n.charged_cents)
              OR c.charged_cents <> coalesce(c.captured_cents, 0)
              OR (o.charged_cents > 0 AND o.payment_ref IS DISTINCT FROM c.capture_id)`,
  },
  {
    record: 'order',
    problem: 'its price is above the one agreed, or follows an offer that nobody accepted',
    sql: `SELECT o.id FROM orders o JOIN checkout_lines n ON n.id = o.id WHERE n.agreed_cents IS NOT NULL
             AND (o.item_cents > n.agreed_cents OR NOT EXISTS (
               SELECT FROM offers f WHERE (f.buyer_id, f.listing_id, f.cents) = (o.buyer_id, o.listing_id, n.agreed_cents)
                  AND f.moves -> -1 ->> 'kind' = 'accept'))`,
  },
  {
    record: 'order',
    problem: 'its amounts do not add up',
    sql: `SELECT id FROM orders
           WHERE item_cents <> credit_applied_cents + charged_cents
              OR item_cents <> payout_cents + platform_fee_cents + paypal_fee_cents
              OR platform_fee_cents <> round(item_cents * ${PLATFORM_FEE_PERCENT} / 100.0)
              OR least(credit_applied_cents, charged_cents, payout_cents, paypal_fee_cents) < 0`,
  },
  {
    record: 'order',
    problem: 'it must have a refund exactly when it was charged and then cancelled',
    sql: `SELECT o.id FROM orders o LEFT JOIN refunds r ON r.line_id = o.id
           WHERE (o.status = 'cancelled' AND o.charged_cents > 0) <> (r.id IS NOT NULL)`,
  },
  {
    record: 'refund',
    problem: 'it is not for the amount that was captured',
    sql: `SELECT r.id FROM refunds r JOIN checkouts c ON c.id = r.checkout_id LEFT JOIN checkout_lines n ON n.id = r.line_id
           WHERE (r.cents, r.capture_id) IS DISTINCT FROM (coalesce(n.charged_cents, c.captured_cents), c.capture_id)`,
  },
  {
    record: 'order',
    problem: 'it must have one successful payout if it completed, and none otherwise',
    sql: `SELECT o.id FROM orders o LEFT JOIN payouts p ON p.order_id = o.id AND p.status = 'succeeded'
           GROUP BY o.id HAVING count(p.id) <> (o.status = 'completed' OR o.completed_at IS NOT NULL)::int`,
  },
  {
    record: 'payout',
    problem: 'it is not for the amount that its order owes after a hand-off',
    sql: `SELECT p.id FROM payouts p JOIN orders o ON o.id = p.order_id
           WHERE p.cents <> o.payout_cents OR o.handed_off_at IS NULL`,
  },
  {
    record: 'payout',
    problem: 'it may still pay, though its order is cancelled or already paid',
    sql: `SELECT p.id FROM payouts p JOIN orders o ON o.id = p.order_id
           WHERE p.status IN (${UNSETTLED}) AND (o.status = 'cancelled' OR o.completed_at IS NOT NULL)`,
  },
  {
    record: 'order',
    problem: 'its seller is owed a payout that nothing will try',
    sql: `SELECT id FROM orders
           WHERE status IN ('handed_off', 'payout_failed') AND payout_due_at IS NULL AND payout_stuck_at IS NULL`,
  },
  {
    record: 'order',
    problem: 'it must have an open dispute exactly when it is disputed',
    sql: `SELECT o.id FROM orders o LEFT JOIN disputes d ON d.order_id = o.id AND d.closed_at IS NULL
           WHERE (o.status = 'disputed') <> (d.id IS NOT NULL)`,
  },
  {
    record: 'listing',
    problem: 'it has more than one live order',
    sql: `SELECT o.listing_id AS id FROM orders o WHERE ${HOLDS_LISTING} GROUP BY o.listing_id HAVING count(*) > 1`,
  },
  {
    record: 'listing',
    problem: 'its status and its orders disagree',
    sql: `SELECT DISTINCT l.id FROM listings l LEFT JOIN orders o ON o.listing_id = l.id AND ${HOLDS_LISTING}
           WHERE (l.status = 'active' AND o.id IS NOT NULL) OR (l.status = 'reserved' AND o.id IS NULL)`,
  },
];

/** One line for each record that does not balance; none when the books are right. */
export async function auditBooks(services: Pick<Services, 'rows'>): Promise<string[]> {
  let findings: string[] = [];
  for (const { record, problem, sql } of CHECKS) {
    const rows = await services.rows<{ id: string }>(raw(sql));
    findings = findings.concat(rows.map(({ id }) => `${record} ${id}: ${problem}`));
  }
  return findings.concat(await auditLedgers(services));
}
