import type { Tx } from '../../platform/database';
import type { DiscrepancyKind, Refund } from '../../platform/generated/client';
import { type Refused, type Unknown, unknown } from '../../platform/paypal/outcome';
import type { Services } from '../../platform/services';
import { sql } from '../../platform/sql';
import { beforeGap, GAP_REASON } from './gap';

/** Why the books may be wrong in saying that an order's seller is unpaid. */
export interface Doubts {
  beforeGap: boolean;
  discrepancy: DiscrepancyKind | null;
}

/** The columns of `Doubts`, for an order aliased `o` and its checkout `c`. */
export const DOUBTS = sql`${beforeGap(sql`c.created_at`)} AS "beforeGap",
  (SELECT max(kind)::text FROM discrepancies WHERE order_id = o.id AND closed_at IS NULL) AS discrepancy`;

export const SELLER_PAID = 'PayPal shows a payout for this order, which the books lack';

/** Stands in for PayPal's answer where the admin must decide. */
export function withheld(issue: string): Refused {
  return { kind: 'refused', status: 422, issue, debugId: null };
}

/** What a held refund records, and its buyer's words go by. */
export function reasonOf(hold: Refused | Unknown | null): string | undefined {
  return hold?.kind === 'refused' ? hold.issue : hold?.reason;
}

/** Stands in for PayPal's answer while a line's refund, or a whole payment's, must not be sent. */
export async function refundHold(
  { rows }: Services,
  { checkoutId, lineId }: Pick<Refund, 'checkoutId' | 'lineId'>,
  tx?: Tx,
): Promise<Refused | Unknown | null> {
  // A line has its order's id, and is there even when a restore has lost the order.
  const [doubts] = await rows<Doubts>(
    sql`SELECT ${DOUBTS} FROM checkout_lines o JOIN checkouts c ON c.id = o.checkout_id
        WHERE c.id = ${checkoutId}::uuid AND o.id = coalesce(${lineId}::uuid, o.id)
          AND NOT EXISTS (SELECT FROM orders WHERE id = o.id AND completed_at IS NOT NULL)
        ORDER BY discrepancy NULLS LAST LIMIT 1`,
    tx,
  );
  if (doubts?.discrepancy) return withheld(SELLER_PAID);
  return doubts?.beforeGap ? unknown(GAP_REASON) : null;
}
