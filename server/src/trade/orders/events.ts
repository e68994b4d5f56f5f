import { formatCents } from '@campus-market/core/money';
import { HANDOFF_REMINDER_DAYS, HANDOFF_REVIEW_DAYS, type OrderRole } from '@campus-market/core/orders-table';
import { refundSentence } from '@campus-market/core/refund-words';
import { daysUntil, formatDueDate } from '@campus-market/core/rentals';
import type { MarketEvent } from '../../notices/event';
import { calendarDate } from '../../platform/dates';
import type { Order } from '../../platform/generated/client';
import { refundView } from '../refunds/refund-view';
import { orderEvent, type OrderNews, type OrderRef } from './order-event';
import type { OrderRecord } from './order-record';

export function moneyBack({ chargedCents, creditAppliedCents, refund }: OrderRecord): string {
  const toCard =
    chargedCents > 0 && refundSentence({ status: 'pending', ...refundView(refund), cents: chargedCents });
  const toCredit = creditAppliedCents > 0 && `${formatCents(creditAppliedCents)} is back in your credit.`;
  return [toCard, toCredit].filter(Boolean).join(' ');
}

export function orderPaid(order: OrderRef & Pick<Order, 'type' | 'itemCents' | 'payoutCents'>): MarketEvent {
  return orderEvent(
    order,
    {
      to: 'seller',
      kind: 'sold',
      title: `${order.type === 'rent' ? 'Rented' : 'Sold'}: ${order.title}`,
      body: `The buyer has paid. Arrange a meet-up, and you get ${formatCents(order.payoutCents)} once you both confirm the hand-off.`,
      mail: 'now',
    },
    {
      to: 'buyer',
      kind: 'paid',
      title: `You paid for ${order.title}`,
      body: `We hold your ${formatCents(order.itemCents)} until you both confirm the hand-off. Arrange a meet-up in the order.`,
      mail: 'now',
    },
  );
}

export function orderCancelled(order: OrderRecord, by: OrderRole): MarketEvent {
  const news = { kind: 'cancelled', title: `Cancelled: ${order.title}`, mail: 'now' } as const;
  const who = by === 'buyer' ? 'You' : order.seller.username;
  const toBuyer: OrderNews = {
    ...news,
    to: 'buyer',
    body: `${who} cancelled the order. ${moneyBack(order)}`,
  };
  if (by === 'seller') return orderEvent(order, toBuyer);
  return orderEvent(order, toBuyer, {
    ...news,
    to: 'seller',
    body: `${order.buyer.username} cancelled, so don't hand it over.`,
  });
}

export function handOffOverdue(order: OrderRecord): MarketEvent {
  return orderEvent(order, {
    to: 'both',
    kind: 'reminder',
    dedupeKey: `reminder:${order.chatId}`,
    title: `Still to hand off: ${order.title}`,
    body: `It was paid for ${HANDOFF_REMINDER_DAYS} days ago. Meet up and confirm the hand-off, or an admin will review the order on day ${HANDOFF_REVIEW_DAYS}.`,
    mail: 'now',
  });
}

export function loanDue(order: OrderRecord, due: Date, now: Date): MarketEvent {
  const dueDate = calendarDate(due);
  const day = formatDueDate(dueDate);
  if (daysUntil(dueDate, order.campus.timeZone, now) >= 0) {
    return orderEvent(order, {
      to: 'buyer',
      kind: 'rental_due',
      title: `${order.title} is due back on ${day}`,
      body: 'Arrange it in the order’s return chat.',
      mail: 'now',
    });
  }
  const overdue = { kind: 'rental_overdue', title: `${order.title} is overdue`, mail: 'now' } as const;
  return orderEvent(
    order,
    { ...overdue, to: 'buyer', body: `It was due on ${day}. Arrange its return now.` },
    {
      ...overdue,
      to: 'seller',
      body: `It was due on ${day}. Confirm its return, or report it as not returned.`,
    },
  );
}

export function bookReturned(order: OrderRecord): MarketEvent {
  return orderEvent(order, {
    to: 'buyer',
    kind: 'returned',
    title: `Returned: ${order.title}`,
    body: `${order.seller.username} has the book back. Your rental is over.`,
    mail: 'never',
  });
}
