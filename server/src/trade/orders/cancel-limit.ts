import { LIMIT_DAYS } from '../../access/limit-lifts';
import { alertAdmins } from '../../notices/alert-admins';
import type { Tx } from '../../platform/database';
import { daysAfter } from '../../platform/dates';
import type { Services } from '../../platform/services';
import { sql } from '../../platform/sql';

/** PayPal keeps its fee on a refund, so the admin hears of a buyer who keeps giving up payments. */
export async function alertIfKeepsCancelling(services: Services, tx: Tx, buyerId: string): Promise<void> {
  const [buyer] = await services.rows<{ username: string; payments: number }>(
    sql`SELECT u.username, count(DISTINCT o.checkout_id)::int AS payments
        FROM users u JOIN orders o ON o.buyer_id = ANY (u.id || u.earlier_ids)
        WHERE u.id = ${buyerId}::uuid AND o.status = 'cancelled' AND o.cancelled_by_id = o.buyer_id AND NOT o.cancel_excused
          AND o.cancelled_at > ${daysAfter(services.clock.now(), -LIMIT_DAYS)} GROUP BY u.id`,
    tx,
  );
  if (buyer?.payments !== services.settings.limits.cancels) return;
  const text = `${buyer.username} has cancelled ${buyer.payments} purchases in ${LIMIT_DAYS} days, which pauses their card checkouts.`;
  await alertAdmins(services, tx, 'A buyer keeps cancelling', text);
}
