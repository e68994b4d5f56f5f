import { formatCents } from '@campus-market/core/money';
import type { OrderRole } from '@campus-market/core/orders-table';
import type { MarketEvent } from '../../notices/event';
import { orderEvent } from '../orders/order-event';
import { type OrderRecord, otherSide } from '../orders/order-record';

export function sideConfirmed(order: OrderRecord, by: OrderRole): MarketEvent {
  return orderEvent(order, {
    to: otherSide(by),
    kind: 'confirmed',
    title: `${order[by].username} confirmed ${by === 'buyer' ? 'pick-up' : 'drop-off'}`,
    body:
      by === 'buyer'
        ? `Confirm your drop-off of ${order.title} to get paid.`
        : `Confirm pick-up once you have ${order.title}. If you don't have it, report it in the order.`,
    mail: 'never',
  });
}

export function handedOff(order: OrderRecord, lastToConfirm: OrderRole): MarketEvent {
  return orderEvent(order, {
    to: otherSide(lastToConfirm),
    kind: 'confirmed',
    title: `Handed off: ${order.title}`,
    body:
      lastToConfirm === 'buyer'
        ? `You have both confirmed. Your ${formatCents(order.payoutCents)} payout comes next.`
        : 'You have both confirmed, so the seller gets paid.',
    mail: 'never',
  });
}

export function answerAwaited(order: OrderRecord, silent: OrderRole): MarketEvent {
  const pause = silent === 'seller' ? ', and your other listings are paused' : '';
  return orderEvent(order, {
    to: silent,
    kind: 'nudge',
    title: `${order[otherSide(silent)].username} is waiting to hear from you`,
    body: `Reply, or pick a time to meet for ${order.title}. After another day they can cancel${pause}.`,
    mail: 'now',
  });
}

export function wentSilent(order: OrderRecord, silent: OrderRole): MarketEvent {
  const waiting = otherSide(silent);
  const pause = silent === 'seller' ? ' Open the app to put your listings back.' : '';
  return orderEvent(
    order,
    {
      to: silent,
      kind: 'silent',
      title: silent === 'seller' ? 'Your listings are paused' : 'Your order may be cancelled',
      body: `${order[waiting].username} has waited two days to hear from you about ${order.title}.${pause}`,
      mail: 'now',
    },
    {
      to: waiting,
      kind: 'no_reply',
      title: `No reply from ${order[silent].username}`,
      body: `You can keep waiting, or cancel ${order.title}. It won’t count against you.`,
      mail: 'now',
    },
  );
}
