import { formatCents } from '@campus-market/core/money';
import { PAYOUT_WAIT_TEXTS, type PayoutWait } from '@campus-market/core/payout-waits';
import { POINTS_PER_TRADE } from '@campus-market/core/points';
import { sumOf, titleOfAll } from '@campus-market/core/purchase';
import type { MarketEvent } from '../../notices/event';
import type { Payout } from '../../platform/generated/client';
import { orderEvent, type OrderNews } from '../orders/order-event';
import type { OrderRecord } from '../orders/order-record';

export type HandOffItem = Pick<OrderRecord, 'title' | 'payoutCents' | 'completedAt'>;

const POINTS = `You earned ${POINTS_PER_TRADE} points.`;

/** Each item is paid by itself, so a hand-off of several gathers its payouts into one mail, a line each. */
function sellerPaid(order: OrderRecord, payout: Payout, handOff: HandOffItem[]): OrderNews {
  const news = { to: 'seller', kind: 'paid_out' } as const;
  const amount = formatCents(payout.cents);
  const arrived = `for ${order.title} is in your PayPal account. ${POINTS}`;
  if (handOff.length === 1)
    return { ...news, title: `You were paid ${amount}`, body: `Your payout ${arrived}`, mail: 'now' };

  const paid = handOff.filter(({ completedAt }) => completedAt);
  const item = titleOfAll(paid);
  return {
    ...news,
    title: `You were paid ${formatCents(sumOf(paid, 'payoutCents'))} for ${item}`,
    body: `${amount} ${arrived}`,
    item,
    mail: 'if-unread',
    thread: `payouts:${order.chatId}`,
  };
}

export function paidOut(order: OrderRecord, payout: Payout, handOff: HandOffItem[]): MarketEvent {
  return orderEvent(order, sellerPaid(order, payout, handOff), {
    to: 'buyer',
    kind: 'completed',
    title: `Completed: ${order.title}`,
    body: POINTS,
    mail: 'never',
  });
}

export function payoutFailed(order: OrderRecord, payout: Payout, cameBack: boolean): MarketEvent {
  const advice = cameBack
    ? 'Link your PayPal address again in Profile, and we send it at once.'
    : 'We try again every hour. Check your PayPal address in Profile.';
  return orderEvent(order, {
    to: 'seller',
    kind: 'payout_failed',
    title: `Your payout for ${order.title} is delayed`,
    body: `PayPal could not deliver ${formatCents(order.payoutCents)}. The money is safe. ${advice}`,
    mail: 'now',
    dedupeKey: `payout_failed:${cameBack ? payout.id : order.id}`,
  });
}

export function payoutUnclaimed(order: OrderRecord, payout: Payout): MarketEvent {
  return orderEvent(order, {
    to: 'seller',
    kind: 'payout_unclaimed',
    title: `${formatCents(payout.cents)} is waiting for you at PayPal`,
    body: `PayPal has no confirmed account at your PayPal address. Open or confirm one there, or link another address in Profile, to get your payout for ${order.title}.`,
    mail: 'now',
    dedupeKey: `payout_unclaimed:${payout.id}`,
  });
}

export function payoutWaits(order: OrderRecord, reason: PayoutWait): MarketEvent {
  // A check is usually over in minutes, so only the order's screen tells of it.
  if (reason === 'checking') return orderEvent(order);
  return orderEvent(order, {
    to: 'seller',
    kind: 'payout_waiting',
    title: `Your payout for ${order.title} is delayed`,
    body: `${formatCents(order.payoutCents)} has not been sent yet. ${PAYOUT_WAIT_TEXTS[reason]}`,
    mail: 'now',
    dedupeKey: `payout_waiting:${reason}:${order.id}`,
  });
}
