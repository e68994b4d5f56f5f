import type { Tx } from '../../platform/database';
import type { DiscrepancyKind } from '../../platform/generated/client';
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

/** Stands in for PayPal's answer while an order's refund must not be sent: it waits, or goes to the admin. */
export async function refundHold(
  { rows }: Services,
  orderId: string,
  tx?: Tx,
): Promise<Refused | Unknown | null> {
  const [doubts] = await rows<Doubts>(
    sql`SELECT ${DOUBTS} FROM orders o JOIN checkouts c ON c.id = o.checkout_id
        WHERE o.id = ${orderId}::uuid AND o.completed_at IS NULL`,
    tx,
  );
  if (doubts?.discrepancy)
    return { kind: 'refused', status: 422, issue: 'SELLER_ALREADY_PAID', debugId: null };
  return doubts?.beforeGap ? unknown(GAP_REASON) : null;
}
