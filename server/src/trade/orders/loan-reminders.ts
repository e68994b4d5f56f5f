import { RETURN_NOTICE_DAYS } from '@campus-market/core/rentals';
import { daysAfter, onCampusClock } from '../../platform/dates';
import type { OrderRecord } from './order-record';

const DAYS_BEFORE_DUE = [RETURN_NOTICE_DAYS, 1, -1];
const MORNING = '09:00';

/** The morning on campus of the next reminder, or null for a sale and after the overdue notice. */
export function nextLoanReminder({ rentalDueDate: due, campus }: OrderRecord, now: Date): Date | null {
  if (!due) return null;
  const mornings = DAYS_BEFORE_DUE.map((days) =>
    onCampusClock(daysAfter(due, -days), MORNING, campus.timeZone),
  );
  return mornings.find((morning) => morning > now) ?? null;
}
