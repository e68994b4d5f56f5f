import { type OrderRole, statusAfter } from '@campus-market/core/orders-table';
import type { Tx } from '../../../platform/database';
import type { Services } from '../../../platform/services';
import { asOne, lockHandOff, orderAmong } from '../../orders/hand-off-record';
import { factsOf, type OrderRecord, roleIn } from '../../orders/order-record';

export interface Planning {
  services: Services;
  tx: Tx;
  now: Date;
  order: OrderRecord;
  role: OrderRole;
  /** Every order of the hand-off. */
  orders: OrderRecord[];
  /** Those that the order's meet-up is for, as one. */
  items: OrderRecord;
}

export function awaitsMeetup(order: OrderRecord, now: Date): boolean {
  return statusAfter(factsOf(order, now), 'arrange_meetup', 'buyer') !== null;
}

/** Runs one side's change to a meet-up, under the locks of its whole hand-off. */
export function plan(
  services: Services,
  userId: string,
  orderId: string,
  change: (planning: Planning) => Promise<OrderRecord>,
): Promise<OrderRecord> {
  return services.db.$transaction(async (tx) => {
    const orders = await lockHandOff(tx, orderId);
    const order = orderAmong(orders, orderId);
    const now = services.clock.now();
    const alike = orders.filter(
      (other) => other !== order && awaitsMeetup(other, now) && !other.handedOffAt === !order.handedOffAt,
    );
    return change({
      services,
      tx,
      now,
      order,
      role: roleIn(order, userId),
      orders,
      items: asOne([order, ...alike]),
    });
  });
}
