import type { CheckoutEnding } from '@campus-market/core/checkout-endings';
import { PAGE_SIZE } from '@campus-market/core/common';
import type { Totals } from '@campus-market/core/purchase';
import { BLOCKED_IDS } from '../../access/blocked-ids';
import type { Tx } from '../../platform/database';
import type { Checkout, CheckoutLine, Listing, Refund } from '../../platform/generated/client';
import { notFound } from '../../platform/http/errors';
import { newestFirst, olderThan } from '../../platform/paging';
import type { Services } from '../../platform/services';
import { type Sql, sql } from '../../platform/sql';
import type { Buyer } from '../goods/goods';

export interface Line
  extends
    Totals,
    Pick<
      CheckoutLine,
      | 'id'
      | 'listingId'
      | 'sellerId'
      | 'listingRevision'
      | 'type'
      | 'title'
      | 'photos'
      | 'agreedCents'
      | 'payoutCents'
    > {
  rentalDueDate: string | null;
  ending: CheckoutEnding | null;
  listing: Pick<Listing, 'status' | 'priceCents'>;
}

/** A checkout with all that finishing it and showing it need. */
export interface CheckoutRecord extends Checkout {
  buyer: Buyer;
  lines: Line[];
  /** Those that belong to no order. */
  refunds: Pick<Refund, 'lineId' | 'status' | 'cents' | 'detail'>[];
}

const RECORDS = sql`
  SELECT c.id, c.buyer_id AS "buyerId", c.title, c.item_cents AS "itemCents",
    c.credit_applied_cents AS "creditAppliedCents", c.charged_cents AS "chargedCents", c.status, c.ending, c.refusal,
    c.from_bag AS "fromBag", c.returns_to_app AS "returnsToApp", c.paypal_order_id AS "paypalOrderId",
    c.approve_url AS "approveUrl", c.capturing_at AS "capturingAt", c.capture_id AS "captureId",
    c.captured_cents AS "capturedCents", c.capture_fee_cents AS "captureFeeCents",
    c.next_check_at AS "nextCheckAt", c.created_at AS "createdAt", c.expires_at AS "expiresAt",
    (SELECT json_build_object('id', u.id, 'campusId', u.campus_id, 'blockedIds', ${BLOCKED_IDS})
     FROM users u WHERE u.id = c.buyer_id) AS buyer,
    (SELECT json_agg(json_build_object(
       'id', n.id, 'listingId', n.listing_id, 'sellerId', n.seller_id, 'listingRevision', n.listing_revision,
       'type', n.type, 'title', n.title, 'photos', n.photos, 'rentalDueDate', n.rental_due_date,
       'agreedCents', n.agreed_cents, 'itemCents', n.item_cents, 'creditAppliedCents', n.credit_applied_cents,
       'chargedCents', n.charged_cents, 'payoutCents', n.payout_cents, 'ending', n.ending,
       'listing', (SELECT json_build_object('status', status, 'priceCents', price_cents)
                   FROM listings WHERE id = n.listing_id)
     ) ORDER BY n.position) FROM checkout_lines n WHERE n.checkout_id = c.id) AS lines,
    (SELECT coalesce(json_agg(json_build_object(
       'lineId', line_id, 'status', status, 'cents', cents, 'detail', detail)), '[]')
     FROM refunds WHERE checkout_id = c.id AND order_id IS NULL) AS refunds
  FROM checkouts c`;

function readCheckouts({ rows }: Services, where: Sql, tx?: Tx): Promise<CheckoutRecord[]> {
  return rows<CheckoutRecord>(sql`${RECORDS} WHERE ${where}`, tx);
}

async function readOne(services: Services, where: Sql, tx?: Tx): Promise<CheckoutRecord> {
  const [checkout] = await readCheckouts(services, where, tx);
  if (!checkout) throw notFound('checkout');
  return checkout;
}

export function readCheckout(services: Services, id: string, tx?: Tx): Promise<CheckoutRecord> {
  return readOne(services, sql`c.id = ${id}::uuid`, tx);
}

/** After a wait for the lock, the checkout's own row is current, but its lines and refunds are from before. */
export function lockCheckout(services: Services, id: string, tx: Tx): Promise<CheckoutRecord> {
  return readOne(services, sql`c.id = ${id}::uuid FOR NO KEY UPDATE`, tx);
}

export function readOwnCheckout(services: Services, id: string, buyerId: string): Promise<CheckoutRecord> {
  return readOne(services, sql`c.id = ${id}::uuid AND c.buyer_id = ${buyerId}::uuid`);
}

export async function checkoutPaidBy(
  services: Services,
  paypalOrderId: string,
): Promise<CheckoutRecord | undefined> {
  return (await readCheckouts(services, sql`c.paypal_order_id = ${paypalOrderId}`))[0];
}

/** Newest first. */
export async function checkoutsAmong(services: Services, ids: string[]): Promise<CheckoutRecord[]> {
  if (ids.length === 0) return [];
  return readCheckouts(services, sql`c.id = ANY (${ids}::uuid[]) ORDER BY c.created_at DESC, c.id DESC`);
}

export function openCheckoutsOf(services: Services, buyerId: string, tx: Tx): Promise<CheckoutRecord[]> {
  return readCheckouts(services, sql`c.buyer_id = ${buyerId}::uuid AND c.status = 'open' ORDER BY c.id`, tx);
}

/** A page, and one more. */
export async function unfinishedCheckouts(
  services: Services,
  buyerId: string,
  cursor?: string,
): Promise<CheckoutRecord[]> {
  const page = await services.db.checkout.findMany({
    where: { buyerId, status: { in: ['open', 'capturing'] }, ...olderThan(cursor) },
    select: { id: true },
    orderBy: newestFirst,
    take: PAGE_SIZE + 1,
  });
  return checkoutsAmong(
    services,
    page.map(({ id }) => id),
  );
}
