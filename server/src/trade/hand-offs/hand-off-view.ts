import type { HandOff } from '@campus-market/core/hand-offs';
import { meetupWarnings } from '@campus-market/core/meetup-advice';
import type { Order } from '@campus-market/core/orders';
import { pickupOf } from '../../access/pickup';
import type { Services } from '../../platform/services';
import { sql } from '../../platform/sql';
import { orderAmong, readHandOff } from '../orders/hand-off-record';
import { ordersOf } from '../orders/list-orders';
import { IS_UNFINISHED, type OrderRecord, readOrders } from '../orders/order-record';
import { orderView } from '../orders/order-view';
import { freeSlots } from './meetups/slots';

const SLOTS_OFFERED = 6;

export function viewsOf({ clock }: Services, records: OrderRecord[], userId: string): Order[] {
  return records
    .map((record) => orderView(record, userId, clock.now()))
    .sort((one, other) => (one.id < other.id ? -1 : 1));
}

async function otherMeetupsOf(
  services: Services,
  userId: string,
  chatId: string,
): Promise<HandOff['otherMeetups']> {
  const records = await readOrders(
    services.db,
    sql`${ordersOf(userId)} AND ${IS_UNFINISHED} AND o.chat_id <> ${chatId}::uuid
        AND EXISTS (SELECT FROM meetups WHERE chat_id = o.chat_id)`,
  );
  return viewsOf(services, records, userId).flatMap(({ meetup }) => {
    const isPromised = meetup?.state === 'agreed' || (meetup?.state === 'proposed' && meetup.proposedByMe);
    return isPromised ? { place: meetup.place, startsAt: meetup.startsAt } : [];
  });
}

export async function handOffView(services: Services, userId: string, orderId: string): Promise<HandOff> {
  const records = await readHandOff(services.db, orderId);
  const { sellerId, chatId, campus } = orderAmong(records, orderId);
  const orders = viewsOf(services, records, userId);
  if (!orders.some(({ actions }) => actions.includes('arrange_meetup')))
    return { orders, pickup: null, slots: [], otherMeetups: [] };
  const seller = await services.db.user.findUniqueOrThrow({ where: { id: sellerId } });
  const plans = {
    orders,
    pickup: pickupOf(seller),
    otherMeetups: await otherMeetupsOf(services, userId, chatId),
  };
  const slots: string[] = [];
  for (const slot of freeSlots(plans.pickup?.times ?? [], campus.timeZone, services.clock.now())) {
    if (meetupWarnings(slot, plans, campus.timeZone).length === 0) slots.push(slot.toISOString());
    if (slots.length === SLOTS_OFFERED) break;
  }
  return { ...plans, slots };
}
