import { statusAfter } from '@campus-market/core/orders-table';
import type { Tx } from '../../platform/database';
import type { Prisma } from '../../platform/generated/client';
import type { Services } from '../../platform/services';
import { holdOrders } from '../disputes/open-dispute';
import { factsOf, lockOrder } from '../orders/order-record';

/** Sends to the admin each of these orders that is live and not already held for its payment. */
export async function holdForPayment(
  services: Services,
  tx: Tx,
  where: Prisma.OrderWhereInput,
  text: string,
): Promise<void> {
  const live = [];
  for (const { id } of await tx.order.findMany({ where, select: { id: true }, orderBy: { id: 'asc' } })) {
    const order = await lockOrder(tx, id);
    if (statusAfter(factsOf(order, services.clock.now()), 'chargeback', 'system')) live.push(order);
  }
  await holdOrders(services, tx, live, { reason: 'chargeback', actor: 'system', text });
}
