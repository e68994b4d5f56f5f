import { formatCents } from '@campus-market/core/money';
import type { DisputeReason, OrderRole, Resolution } from '@campus-market/core/orders-table';
import { type OrderRecord } from '../orders/order-record';

export const OUTCOMES: Record<Resolution, string> = {
  refund: 'An admin decided to refund the buyer.',
  release: 'An admin decided that the seller gets the payment.',
  resume: 'An admin closed the review, and the order carries on.',
  close_lost: 'An admin closed the rental and recorded the book as lost.',
};

export function campusDay(date: Date, { campus: { timeZone } }: OrderRecord): string {
  return date.toLocaleDateString('en-US', { timeZone, weekday: 'short', month: 'short', day: 'numeric' });
}

export function adviceWhileHeld(order: OrderRecord, reason: DisputeReason, reader: OrderRole): string {
  if (reason === 'no_handoff' || reason === 'buyer_wont_confirm') {
    return 'If you both confirm the hand-off, the review closes itself.';
  }
  if (reason === 'not_returned') return 'The review closes once the lender confirms the return.';
  if (reader === 'seller' && !order.handedOffAt) return "If you still have the item, don't hand it over.";
  return order.completedAt ? 'No money moves until then.' : 'Any payout not yet sent is on hold.';
}

export function adviceWhileReturning(order: OrderRecord, dueAt: Date, reader: OrderRole): string {
  const by = `by ${campusDay(dueAt, order)}`;
  return reader === 'buyer'
    ? `Give it back to ${order.seller.username} ${by}. You get your ${formatCents(order.itemCents)} once they confirm. If they don't, the admin steps in.`
    : `${order.buyer.username} is to give it back ${by}. Confirm once you have it, and they are refunded.`;
}
