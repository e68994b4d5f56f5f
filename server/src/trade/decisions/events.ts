import type { Resolution } from '@campus-market/core/orders-table';
import type { MarketEvent } from '../../notices/event';
import { moneyBack } from '../orders/events';
import { orderEvent } from '../orders/order-event';
import type { OrderRecord } from '../orders/order-record';

const OUTCOMES: Record<Resolution, string> = {
  refund: 'An admin decided to refund the buyer.',
  release: 'An admin decided that the seller gets the payment.',
  resume: 'An admin closed the review, and the order carries on.',
  close_lost: 'An admin closed the rental and recorded the book as lost.',
};

export function disputeDecided(order: OrderRecord, resolution: Resolution): MarketEvent {
  const body = OUTCOMES[resolution];
  const news = { kind: 'resolved', title: `Review closed: ${order.title}`, mail: 'now' } as const;
  return orderEvent(
    order,
    { ...news, to: 'buyer', body: resolution === 'refund' ? `${body} ${moneyBack(order)}` : body },
    { ...news, to: 'seller', body },
  );
}
