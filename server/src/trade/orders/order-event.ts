import type { OrderRole } from '@campus-market/core/orders-table';
import type { Delivery, MarketEvent, Wording } from '../../notices/event';
import type { Order } from '../../platform/generated/client';

export type OrderRef = Pick<Order, 'id' | 'listingId' | 'buyerId' | 'sellerId' | 'title'>;

export type OrderNews = Wording & Delivery & { to: OrderRole | 'both' };

/** An order changed: both sides' apps refresh, and each piece of news goes to its side. */
export function orderEvent(order: OrderRef, ...news: OrderNews[]): MarketEvent {
  const sides = { buyer: [order.buyerId], seller: [order.sellerId], both: [order.buyerId, order.sellerId] };
  return {
    type: 'order',
    orderId: order.id,
    listingId: order.listingId,
    students: sides.both,
    notices: news.flatMap((one) =>
      sides[one.to].map((to) => ({ item: order.title, ...one, to, topic: 'orders' })),
    ),
  };
}
