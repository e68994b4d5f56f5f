import { reconcile } from '../server/src/admin/audit/reconcile';
import { explainDiscrepancies } from '../server/src/trade/chargebacks/discrepancies';
import { resolveDispute } from '../server/src/trade/decisions/resolve-dispute';
import { SELLER_PAID } from '../server/src/trade/records/order-doubts';
import { ALREADY_RETURNED, PARTLY_RETURNED } from '../server/src/trade/records/partly-returned';
import { settleRefund } from '../server/src/trade/refunds/admin-refunds';
import { ADMIN_EMAIL, type Deployment } from './deployment';
import type { Ended } from './endings';

/** Presses "Compare now", then decides each held order as its story calls for. */
export async function decideHeldOrders({ services }: Deployment, orders: Ended[]): Promise<number> {
  await reconcile(services);
  const disputes = await services.db.dispute.findMany({ where: { closedAt: null } });
  for (const { id: disputeId, orderId } of disputes) {
    const resolution = orders.find(({ order }) => order.id === orderId)?.sellerPaid ? 'release' : 'refund';
    await resolveDispute(services, { disputeId, resolution, adminEmail: ADMIN_EMAIL });
  }
  return disputes.length;
}

/** Closes the refunds that are not owed: the bank has returned the money, or the buyer has the item. */
export async function closeUnowedRefunds({ services }: Deployment): Promise<void> {
  const { db, clock } = services;
  const refunds = await db.refund.findMany({
    where: {
      status: 'review',
      detail: {
        in: ['REFUND_NOT_PERMITTED_DUE_TO_CHARGEBACK', SELLER_PAID, PARTLY_RETURNED, ALREADY_RETURNED],
      },
    },
  });
  for (const { id: refundId, orderId } of refunds) {
    await settleRefund(services, { refundId, adminEmail: ADMIN_EMAIL });
    await explainDiscrepancies(db, { kind: 'paid_unrecorded', orderId }, clock.now());
  }
}
