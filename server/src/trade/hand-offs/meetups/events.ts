import { isNear } from '@campus-market/core/meetups';
import type { OrderRole } from '@campus-market/core/orders-table';
import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns';
import type { MarketEvent } from '../../../notices/event';
import type { Meetup } from '../../../platform/generated/client';
import { orderEvent } from '../../orders/order-event';
import { type OrderRecord, otherSide } from '../../orders/order-record';

function whenAndWhere({ startsAt, place }: Meetup, { campus }: OrderRecord): string {
  return `${format(new TZDate(startsAt, campus.timeZone), "EEE, MMM d 'at' h:mm a")}, ${place}`;
}

/** `order` still has the meet-up that this one replaces. */
export function meetupProposed(order: OrderRecord, meetup: Meetup, by: OrderRole): MarketEvent {
  const isCounter = order.meetup?.agreed === false;
  return orderEvent(order, {
    to: otherSide(by),
    kind: 'meetup_proposed',
    title: `${order[by].username} proposed a meet-up`,
    body: `${whenAndWhere(meetup, order)}, for ${order.title}. Accept it or suggest another.`,
    ...(isCounter
      ? { mail: 'if-unread', thread: order.chatId, urgent: isNear(meetup.startsAt, meetup.proposedAt) }
      : { mail: 'now' }),
  });
}

export function meetupAgreed(order: OrderRecord, meetup: Meetup, by: OrderRole): MarketEvent {
  return orderEvent(order, {
    to: otherSide(by),
    kind: 'meetup_agreed',
    title: `${order[by].username} accepted your meet-up`,
    body: `${whenAndWhere(meetup, order)}, for ${order.title}.`,
    mail: 'now',
  });
}

export function meetupSoon(order: OrderRecord, meetup: Meetup): MarketEvent {
  return orderEvent(order, {
    to: 'both',
    kind: 'meetup_reminder',
    title: `Meet-up soon: ${order.title}`,
    body: `${whenAndWhere(meetup, order)}.`,
    mail: 'now',
  });
}

export function noShowReported(order: OrderRecord, by: OrderRole): MarketEvent {
  return orderEvent(order, {
    to: otherSide(by),
    kind: 'no_show',
    title: `${order[by].username} says you didn’t show`,
    body: `If that’s wrong, contest it in the order for ${order.title}, and it won’t count.`,
    mail: 'now',
  });
}

export function noShowContested(order: OrderRecord, by: OrderRole): MarketEvent {
  return orderEvent(order, {
    to: otherSide(by),
    kind: 'no_show_contested',
    title: `${order[by].username} contested the no-show`,
    body: `The missed meet-up for ${order.title} counts against neither of you.`,
    mail: 'never',
  });
}
