import { DISPUTE_REASON_LABELS, type DisputeReason, type OrderRole } from '@campus-market/core/orders-table';
import type { MarketEvent } from '../../notices/event';
import type { Dispute } from '../../platform/generated/client';
import { orderEvent, type OrderNews } from '../orders/order-event';
import { type OrderRecord, otherSide } from '../orders/order-record';
import { adviceWhileHeld, campusDay } from './wording';

const linkOf = ({ id }: OrderRecord): string => `/dispute/${id}`;

/** `reason` opened the dispute, or joined it. */
export function orderHeld(order: OrderRecord, dispute: Dispute, reason: DisputeReason): MarketEvent {
  const newsFor = (to: OrderRole): OrderNews => ({
    to,
    kind: 'disputed',
    title: `Under review: ${order.title}`,
    body: `${DISPUTE_REASON_LABELS[reason]}. You can both add statements and photos, and an admin decides by ${campusDay(dispute.dueAt, order)}. ${adviceWhileHeld(order, dispute.reason, to)}`,
    mail: 'now',
  });
  return orderEvent(order, newsFor('buyer'), newsFor('seller'));
}

export function statementAdded(
  order: OrderRecord,
  { author, text }: { author: OrderRole | 'admin'; text: string },
): MarketEvent {
  if (author === 'admin') {
    const title = `The admin wrote about “${order.title}”`;
    return orderEvent(order, {
      to: 'both',
      kind: 'admin_wrote',
      title,
      body: text,
      link: linkOf(order),
      mail: 'now',
    });
  }
  return orderEvent(order, {
    to: otherSide(author),
    kind: 'statement',
    title: `${order[author].username} added a statement`,
    body: `It is about ${order.title}. You can answer before the admin decides.`,
    link: linkOf(order),
    mail: 'if-unread',
    thread: `dispute:${order.id}`,
  });
}
