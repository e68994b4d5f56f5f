import pg from 'pg';
import type { Services } from '../../platform/services';
import { sql } from '../../platform/sql';
import type { CheckoutRecord } from './checkout-record';
import type { QuotedLine } from './quote';

/** False when the buyer already has an unfinished checkout for one of these listings. */
export async function storeCheckout(
  { rows }: Services,
  checkout: CheckoutRecord,
  lines: QuotedLine[],
): Promise<boolean> {
  const numbered = JSON.stringify(lines.map((line, position) => ({ ...line, position })));
  try {
    await rows(sql`
      WITH made AS (
        INSERT INTO checkouts (id, buyer_id, title, item_cents, credit_applied_cents, charged_cents, status, from_bag,
          returns_to_app, paypal_order_id, approve_url, next_check_at, created_at, expires_at)
        VALUES (${checkout.id}, ${checkout.buyerId}, ${checkout.title}, ${checkout.itemCents},
          ${checkout.creditAppliedCents}, ${checkout.chargedCents}, 'open', ${checkout.fromBag},
          ${checkout.returnsToApp}, ${checkout.paypalOrderId}, ${checkout.approveUrl}, ${checkout.nextCheckAt},
          ${checkout.createdAt}, ${checkout.expiresAt})
        RETURNING id, buyer_id)
      INSERT INTO checkout_lines (checkout_id, open_for, id, position, listing_id, seller_id, listing_revision, type,
        title, photos, details, rental_due_date, agreed_cents, item_cents, credit_applied_cents, charged_cents,
        platform_fee_cents, paypal_fee_cents, payout_cents)
      SELECT made.*, line.* FROM made, json_to_recordset(${numbered}) AS line (
        id uuid, position int, "listingId" uuid, "sellerId" uuid, "listingRevision" int, type trade_mode,
        title text, photos uuid[], details jsonb, "rentalDueDate" date, "agreedCents" int, "itemCents" int,
        "creditAppliedCents" int, "chargedCents" int, "platformFeeCents" int, "paypalFeeCents" int, "payoutCents" int)
      ORDER BY "listingId"`);
    return true;
  } catch (error) {
    if (error instanceof pg.DatabaseError && error.constraint === 'checkout_lines_one_unfinished_per_buyer')
      return false;
    throw error;
  }
}
