import type { Reminder } from '@campus-market/core/orders';
import { formatDueDate, RETURN_NOTICE_DAYS } from '@campus-market/core/rentals';
import { subMinutes } from 'date-fns';
import { calendarDate, onCampusClock, daysAfter } from '../../platform/dates';
import type { Services } from '../../platform/services';
import { sql } from '../../platform/sql';
import { ordersOf } from './list-orders';
import { factsOf, IS_UNFINISHED, type OrderRecord, readOrders } from './order-record';
import { orderView } from './order-view';

// Not the times of the server's own reminders, which an open app shows too.
const MINUTES_BEFORE = 30;
const EVENING = '18:00';
/** iOS keeps 64. */
const MOST = 60;

function remindersOf(order: OrderRecord, userId: string, now: Date): Reminder[] {
  const { chatId: orderId, title, rentalDueDate: due, campus } = order;
  const { meetup, role } = orderView(order, userId, now);
  const reminders: Reminder[] = [];
  if (meetup?.state === 'agreed') {
    const at = subMinutes(meetup.startsAt, MINUTES_BEFORE).toISOString();
    reminders.push({
      orderId,
      at,
      title: `Meet-up in ${MINUTES_BEFORE} minutes`,
      body: `${meetup.place}, for ${title}.`,
    });
  }
  if (due && role === 'buyer' && factsOf(order, now).onLoan) {
    for (const days of [RETURN_NOTICE_DAYS, 1]) {
      const at = onCampusClock(daysAfter(due, -days), EVENING, campus.timeZone).toISOString();
      reminders.push({
        orderId,
        at,
        title: `Time to return ${title}`,
        body: `It is due back on ${formatDueDate(calendarDate(due))}.`,
      });
    }
  }
  return reminders;
}

export async function phoneReminders(
  { db, clock }: Services,
  userId: string,
): Promise<{ items: Reminder[] }> {
  const orders = await readOrders(db, sql`${ordersOf(userId)} AND ${IS_UNFINISHED}`);
  const now = clock.now();
  const ahead = orders
    .flatMap((order) => remindersOf(order, userId, now))
    .filter(({ at }) => new Date(at) > now);
  const oneAHandOff = new Map(ahead.map((reminder) => [reminder.orderId + reminder.at, reminder]));
  return {
    items: [...oneAHandOff.values()].sort((one, other) => one.at.localeCompare(other.at)).slice(0, MOST),
  };
}
