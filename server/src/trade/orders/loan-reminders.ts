import { daysUntil, formatDueDate, RETURN_NOTICE_DAYS } from '@campus-market/core/rentals';
import { TZDate } from '@date-fns/tz';
import { calendarDate } from '../../platform/dates';
import type { OrderRecord } from './order-record';
import type { OrderNews } from './tell';

const DAYS_BEFORE_DUE = [RETURN_NOTICE_DAYS, 1, -1];
const CAMPUS_HOUR = 9;

/** The morning on campus of the next reminder, or null for a sale and after the overdue notice. */
export function nextLoanReminder({ rentalDueDate: due, campus }: OrderRecord, now: Date): Date | null {
  if (!due) return null;
  const mornings = DAYS_BEFORE_DUE.map((days) => {
    const [year, month, day] = [due.getUTCFullYear(), due.getUTCMonth(), due.getUTCDate() - days];
    return new Date(new TZDate(year, month, day, CAMPUS_HOUR, campus.timeZone).getTime());
  });
  return mornings.find((morning) => morning > now) ?? null;
}

export function loanReminders({ rentalDueDate, title, campus }: OrderRecord, now: Date): OrderNews[] {
  if (!rentalDueDate) return [];
  const dueDate = calendarDate(rentalDueDate);
  const day = formatDueDate(dueDate);
  if (daysUntil(dueDate, campus.timeZone, now) >= 0) {
    const body = 'Arrange the return with the meet-up card in the order.';
    return [{ to: 'buyer', kind: 'rental_due', title: `${title} is due back on ${day}`, body }];
  }
  const overdue = { kind: 'rental_overdue', title: `${title} is overdue` };
  return [
    { ...overdue, to: 'buyer', body: `It was due on ${day}. Arrange its return now.` },
    {
      ...overdue,
      to: 'seller',
      body: `It was due on ${day}. Confirm its return, or report it as not returned.`,
    },
  ];
}
