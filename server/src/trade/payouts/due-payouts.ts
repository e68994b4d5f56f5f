import { lifted } from '../../access/limit-lifts';
import type { Tx } from '../../platform/database';
import { workThrough } from '../../platform/due-work';
import type { Services } from '../../platform/services';
import { sql } from '../../platform/sql';
import { UNSETTLED_PAYOUT } from '../orders/order-record';
import { advancePayout } from './advance-payout';
import { payoutJob } from './payout-job';
import { isPlatformFault } from './payout-results';
import { WAITING_PAYOUTS } from './payout-waits';

const advance = (services: Services, orderId: string): ReturnType<typeof advancePayout> =>
  advancePayout(services, { orderId });

/** PayPal cannot be asked for its balance as it is now, so the smallest payout finds out for the rest. */
async function resumeWithFunds(services: Services, [smallest, ...rest]: { id: string }[]): Promise<void> {
  if (!smallest) return;
  const answer = await advance(services, smallest.id);
  if (answer && answer.status !== 'sending' && !isPlatformFault(answer.detail)) {
    await workThrough(services, rest, advance);
  }
}

export async function advanceDuePayouts(services: Services): Promise<void> {
  const due = await services.rows<{ id: string; unfunded: boolean }>(sql`
    SELECT o.id, o.payout_wait IS NOT DISTINCT FROM 'platform' AND NOT attempt.unsettled AS unfunded
    FROM orders o JOIN users seller ON seller.id = o.seller_id,
      LATERAL (SELECT EXISTS (SELECT FROM payouts WHERE order_id = o.id
                 AND status::text = ANY (${UNSETTLED_PAYOUT}::text[])) AS unsettled) attempt
    WHERE o.payout_due_at <= ${services.clock.now()} AND (o.status <> 'disputed' OR attempt.unsettled)
      AND CASE o.payout_wait WHEN 'suspended' THEN NOT seller.suspended
                             WHEN 'limit' THEN ${lifted('payouts', sql`o.seller_id`)} ELSE true END
    ORDER BY o.payout_cents`);
  await workThrough(
    services,
    due.filter(({ unfunded }) => !unfunded),
    advance,
  );
  await resumeWithFunds(
    services,
    due.filter(({ unfunded }) => unfunded),
  );
}

/** Tries again at once each payout that waits for a check. */
export async function recheckPayouts(services: Services, tx: Tx): Promise<void> {
  const where = { ...WAITING_PAYOUTS, payoutWait: 'checking' } as const;
  for (const { id } of await tx.order.findMany({ where, select: { id: true } })) {
    await services.queue.send(tx, payoutJob, { orderId: id, retryNow: true });
  }
}
