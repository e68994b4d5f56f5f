import { addHours } from 'date-fns';

/** A `date` column, which Prisma reads as midnight UTC, as `YYYY-MM-DD`. */
export function calendarDate(date: Date): string {
  return date.toISOString().slice(0, 10);
}

/** Days of 24 hours, so that deadlines do not depend on the server's time zone. */
export function daysAfter(date: Date, days: number): Date {
  return addHours(date, days * 24);
}
