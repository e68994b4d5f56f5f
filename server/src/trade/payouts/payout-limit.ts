import { LIMIT_DAYS } from '../../access/limit-lifts';
import { lockNames, type Tx } from '../../platform/database';
import { daysAfter } from '../../platform/dates';
import type { Services } from '../../platform/services';
import { sql } from '../../platform/sql';
import { type OrderRecord, UNSETTLED_PAYOUT } from '../orders/order-record';

/** Whether this payout would take the week's past the limit, for its seller or for their PayPal address. */
export async function passesLimit(services: Services, tx: Tx, order: OrderRecord): Promise<boolean> {
  const { sellerId, seller, payoutCents } = order;
  // Held until the attempt is stored, so that payouts leaving together count each other.
  await lockNames(tx, `payee ${sellerId}`, `payee address ${seller.paypalEmail}`);
  const counted = sql`SELECT sum(cents) FROM payouts WHERE created_at > ${daysAfter(services.clock.now(), -LIMIT_DAYS)}
    AND status::text = ANY (${[...UNSETTLED_PAYOUT, 'succeeded']}::text[])`;
  const [week] = await services.rows<{ cents: number | null }>(
    sql`SELECT greatest((${counted} AND seller_id = ANY (u.id || u.earlier_ids)),
                        (${counted} AND receiver = ${seller.paypalEmail}))::float8 AS cents
        FROM users u WHERE u.id = ${sellerId}::uuid`,
    tx,
  );
  return (week?.cents ?? 0) + payoutCents > services.settings.limits.payoutCents;
}
