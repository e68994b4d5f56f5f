import { type AdminCall, assertImpartial } from '../../access/admin-call';
import type { Tx } from '../../platform/database';
import type { PayoutWait } from '../../platform/generated/client';
import { ApiError } from '../../platform/http/errors';
import type { Services } from '../../platform/services';
import { explainDiscrepancies } from '../chargebacks/discrepancies';
import { type Claim, claimsOn } from '../chargebacks/taken-back';
import { amendOrder } from '../orders/amend-order';
import { lockOrder, type OrderRecord } from '../orders/order-record';
import { payoutJob } from './payout-job';

async function override(tx: Tx, orderId: string, keys: string[]): Promise<void> {
  await amendOrder(tx, orderId, { payoutOverrides: { push: keys } });
}

/** What would leave the platform paying this order's seller from its own pocket. */
export async function claimsAgainstPayout(db: Tx, order: OrderRecord): Promise<Claim[]> {
  if (order.completedAt || order.chargedCents === 0) return [];
  return (await claimsOn(db, order.paymentRef)).filter(({ key }) => !order.payoutOverrides.includes(key));
}

/** Stops a decision that leads to a payout, unless the admin has accepted each claim on the payment by its key. */
export async function acceptClaims(
  services: Services,
  tx: Tx,
  order: OrderRecord,
  accepted: string[] = [],
): Promise<void> {
  const claims = await claimsAgainstPayout(tx, order);
  if (claims.length === 0) return;
  const unseen = claims.find(({ key }) => !accepted.includes(key));
  if (unseen) {
    const message = `${unseen.text} Nothing was changed. To pay the seller at the platform's cost, tick that on the order's page.`;
    throw new ApiError(422, 'payment_taken_back', message);
  }
  await override(
    tx,
    order.id,
    claims.map(({ key }) => key),
  );
  await explainDiscrepancies(tx, { kind: 'taken_back', captureId: order.paymentRef }, services.clock.now());
}

/** Sends one payout in spite of the reason that the admin saw it wait for. Every other check still applies. */
export function payAnyway(
  services: Services,
  call: AdminCall & { orderId: string; wait: Exclude<PayoutWait, 'platform'> },
): Promise<void> {
  return services.db.$transaction(async (tx) => {
    const order = await lockOrder(tx, call.orderId);
    await assertImpartial(tx, call.adminEmail, [order.buyerId, order.sellerId]);
    if (order.payoutOverrides.includes(call.wait)) return;
    if (order.payoutWait !== call.wait || order.cancelledAt) {
      throw new ApiError(422, 'already_resolved', 'This payout no longer waits for that reason.');
    }
    await override(tx, order.id, [call.wait]);
    await services.queue.send(tx, payoutJob, { orderId: order.id, retryNow: true });
    await call.record?.(tx);
  });
}
