import { statusAfter } from '@campus-market/core/orders-table';
import { alertAdmins } from '../../notices/alert-admins';
import type { Services } from '../../platform/services';
import { holdOrder } from '../disputes/open-dispute';
import { factsOf, lockOrder } from '../orders/order-record';

export interface Chargeback {
  captureId: string;
  /** PayPal's name for what happened. */
  type: string;
}

/** These follow up a case, so they must not reopen one that an admin has decided. */
const FOLLOW_UPS = ['CUSTOMER.DISPUTE.UPDATED', 'CUSTOMER.DISPUTE.RESOLVED'];

/** PayPal has taken a payment back, or may: hold its order, or at least tell the admin. */
export function onChargeback(services: Services, { captureId, type }: Chargeback): Promise<void> {
  return services.db.$transaction(async (tx) => {
    const text = `PayPal reported ${type} for capture ${captureId}.`;
    const found = await tx.order.findFirst({ where: { checkout: { captureId } }, select: { id: true } });
    const order = found && (await lockOrder(tx, found.id));
    const isKnownCase =
      FOLLOW_UPS.includes(type) && order?.disputes.some(({ reason }) => reason === 'chargeback');
    if (order && !isKnownCase && statusAfter(factsOf(order, services.clock.now()), 'chargeback', 'system')) {
      await holdOrder(services, tx, order, { reason: 'chargeback', actor: 'system', text });
    } else {
      await alertAdmins(services, tx, 'News of a disputed payment', text);
    }
  });
}

/** Before the first payout, looks for a refund or reversal whose webhook never came. */
export async function holdIfPaymentUndone(services: Services, orderId: string): Promise<void> {
  const order = await services.db.order.findFirst({
    where: {
      id: orderId,
      status: 'handed_off',
      chargedCents: { gt: 0 },
      payouts: { none: {} },
      disputes: { none: { reason: 'chargeback' } },
    },
    select: { paymentRef: true },
  });
  const capture = order && (await services.paypal.getCapture(order.paymentRef));
  if (capture?.kind === 'ok' && capture.value.status !== 'COMPLETED') {
    await onChargeback(services, { captureId: capture.value.id, type: capture.value.status });
  }
}
