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
        ? `You have both confirmed. ${formatCents(order.payoutCents)} is on its way to your PayPal.`
        : 'You have both confirmed, so the seller gets paid.',
    mail: 'never',
  });
}
