import { DISPUTE_REASON_LABELS, type DisputeReason, type OrderRole } from '@campus-market/core/orders-table';
import type { MarketEvent } from '../../notices/event';
import { orderEvent, type OrderNews } from '../orders/order-event';
import type { OrderRecord } from '../orders/order-record';

function advice(order: OrderRecord, reason: DisputeReason, reader: OrderRole): string {
  if (reason === 'no_handoff' || reason === 'buyer_wont_confirm') {
    return 'If you both confirm the hand-off, the review closes itself.';
  }
  if (reason === 'not_returned') return 'The review closes once the lender confirms the return.';
  if (reader === 'seller' && !order.handedOffAt) return "If you still have the item, don't hand it over.";
  return order.completedAt ? 'You will hear the decision here.' : 'Any payout not yet sent is on hold.';
}

export function orderHeld(order: OrderRecord, reason: DisputeReason): MarketEvent {
  const newsFor = (to: OrderRole): OrderNews => ({
    to,
    kind: 'disputed',
    title: `Under review: ${order.title}`,
    body: `${DISPUTE_REASON_LABELS[reason]}. An admin will look into it. ${advice(order, reason, to)}`,
    mail: 'now',
  });
  return orderEvent(order, newsFor('buyer'), newsFor('seller'));
}
