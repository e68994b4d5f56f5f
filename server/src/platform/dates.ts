import { TZDate } from '@date-fns/tz';
import { addHours } from 'date-fns';

/** A `date` column, which Prisma reads as midnight UTC, as `YYYY-MM-DD`. */
export function calendarDate(date: Date): string {
  return date.toISOString().slice(0, 10);
}

/** Days of 24 hours, so that deadlines do not depend on the server's time zone. */
export function daysAfter(date: Date, days: number): Date {
  return addHours(date, days * 24);
}

/** The instant at which the campus's clock shows `time`, as `15:00`, on the day of a `date` column. */
export function onCampusClock(day: Date, time: string, timeZone: string): Date {
  const [hours = 0, minutes = 0] = time.split(':').map(Number);
  return new Date(
    new TZDate(day.getUTCFullYear(), day.getUTCMonth(), day.getUTCDate(), hours, minutes, timeZone).getTime(),
  );
}
