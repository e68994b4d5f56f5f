import type { Tx } from '../../platform/database';
import { partyTo, UNFINISHED_ORDER } from './order-record';

export interface OpenOrder {
  id: string;
  title: string;
  /** Null for a payment or refund that has no order. */
  orderId: string | null;
}

/** All that keeps a student from deleting their account. */
export async function openOrdersOf(tx: Tx, userId: string, now: Date): Promise<OpenOrder[]> {
  // Payments are read first: one that becomes an order between the two reads is then seen at least once.
  const payments = await tx.checkout.findMany({
    where: { buyerId: userId, OR: [{ status: 'capturing' }, { status: 'open', expiresAt: { gt: now } }] },
    select: { id: true, title: true },
  });
  const orders = await tx.order.findMany({
    where: { AND: [partyTo(userId), UNFINISHED_ORDER] },
    select: { id: true, title: true },
  });
  const refunds = await tx.refund.findMany({
    where: { status: { in: ['pending', 'review'] }, checkout: { buyerId: userId } },
    select: { id: true, orderId: true, checkout: { select: { title: true } } },
  });
  return [
    ...orders.map((order) => ({ ...order, orderId: order.id })),
    ...payments.map((payment) => ({ ...payment, orderId: null })),
    ...refunds.map(({ id, orderId, checkout }) => ({ id: orderId ?? id, title: checkout.title, orderId })),
  ];
}
