import type { OrderRole } from '@campus-market/core/orders-table';
import { notify } from '../../notices/notify';
import type { Tx } from '../../platform/database';
import type { Order } from '../../platform/generated/client';
import type { Services } from '../../platform/services';

export interface OrderNews {
  to: OrderRole | 'both';
  kind: string;
  title: string;
  body: string;
  /** Money events and reminders are mailed, since no push reaches a closed app. */
  mail?: boolean;
  /** Sends this kind at most once for each value. */
  oncePer?: string;
}

export async function tell(
  services: Services,
  tx: Tx,
  order: Pick<Order, 'id' | 'buyerId' | 'sellerId'>,
  { to, oncePer, mail = true, ...notice }: OrderNews,
): Promise<void> {
  const userIds = { buyer: [order.buyerId], seller: [order.sellerId], both: [order.buyerId, order.sellerId] }[
    to
  ];
  const dedupeKey = oncePer && `${notice.kind}:${oncePer}`;
  for (const userId of userIds) {
    await notify(services, tx, { ...notice, userId, topic: 'orders', orderId: order.id, mail, dedupeKey });
  }
}
