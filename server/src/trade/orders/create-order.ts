import { randomInt } from 'node:crypto';
import { HANDOFF_REMINDER_DAYS, HANDOFF_REVIEW_DAYS } from '@campus-market/core/orders-table';
import { sumOf, titleOfAll } from '@campus-market/core/purchase';
import { v7 as uuid } from 'uuid';
import { reserveListings } from '../../catalog/listings/listing-status';
import { emit } from '../../notices/emit';
import type { Tx } from '../../platform/database';
import { daysAfter } from '../../platform/dates';
import type { Checkout, CheckoutLine } from '../../platform/generated/client';
import type { Services } from '../../platform/services';
import { type Sql, sql } from '../../platform/sql';
import { orderPaid } from './events';
import { orderEvent } from './order-event';

type PaidCheckout = Pick<Checkout, 'id' | 'captureId'> & { buyer: { id: string; campusId: string } };
type PaidLine = Pick<
  CheckoutLine,
  'id' | 'listingId' | 'sellerId' | 'type' | 'title' | 'itemCents' | 'payoutCents'
>;

const AGREED = sql`listing_id, seller_id, type, title, photos, details, rental_due_date, item_cents,
  credit_applied_cents, charged_cents, platform_fee_cents, paypal_fee_cents, payout_cents`;

function insertion({ id, captureId, buyer }: PaidCheckout, handOffs: PaidLine[][], now: Date): Sql {
  const orders = handOffs.flatMap((lines) =>
    lines.map((line) => ({
      id: line.id,
      chat: lines[0]!.id,
      code: String(randomInt(1_000_000)).padStart(6, '0'),
      event: uuid(),
    })),
  );
  return sql`
    WITH fresh AS (
      SELECT * FROM json_to_recordset(${JSON.stringify(orders)}::json) AS (id uuid, chat uuid, code text, event uuid)
    ), made AS (
      INSERT INTO orders (id, checkout_id, campus_id, buyer_id, ${AGREED}, payment_ref, chat_id, handoff_code,
        remind_at, review_at, status, created_at)
      SELECT id, checkout_id, ${buyer.campusId}::uuid, ${buyer.id}::uuid, ${AGREED}, ${captureId ?? `credit-${id}`}, chat, code,
        ${daysAfter(now, HANDOFF_REMINDER_DAYS)}, ${daysAfter(now, HANDOFF_REVIEW_DAYS)}, 'paid', ${now}
      FROM checkout_lines JOIN fresh USING (id) WHERE checkout_id = ${id}::uuid
    )
    INSERT INTO order_events (id, order_id, kind, actor, status, created_at)
    SELECT event, id, 'paid', 'buyer', 'paid', ${now} FROM fresh`;
}

/**
 * Turns paid lines into orders with the same ids. Each seller's orders are one hand-off, and share the first one's chat.
 * The caller holds the locks of the checkout and of the listings.
 */
export async function createOrders(
  services: Services,
  tx: Tx,
  checkout: PaidCheckout,
  paid: PaidLine[],
): Promise<void> {
  const orders = paid.map((line) => ({ ...line, buyerId: checkout.buyer.id }));
  const sellerIds = new Set(orders.map(({ sellerId }) => sellerId));
  const handOffs = [...sellerIds].map((id) => orders.filter(({ sellerId }) => sellerId === id));

  await reserveListings(
    services,
    tx,
    orders.map(({ listingId }) => listingId),
  );
  await services.rows(insertion(checkout, handOffs, services.clock.now()), tx);

  for (const handOff of handOffs) {
    const together = {
      ...handOff[0]!,
      type: handOff.every(({ type }) => type === 'rent') ? ('rent' as const) : ('sale' as const),
      title: titleOfAll(handOff),
      itemCents: sumOf(handOff, 'itemCents'),
      payoutCents: sumOf(handOff, 'payoutCents'),
    };
    await emit(services, tx, orderPaid(together), ...handOff.slice(1).map((order) => orderEvent(order)));
  }
}
