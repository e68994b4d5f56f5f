import { RETURN_NOTICE_DAYS } from '@campus-market/core/rentals';
import { TZDate } from '@date-fns/tz';
import type { OrderRecord } from './order-record';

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
