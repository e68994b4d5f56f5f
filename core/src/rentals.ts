import { DAY_MS } from './day';

/** With fewer days than this left in the term, a renter is asked whether they still want the book. */
export const SHORT_RENTAL_DAYS = 14;

/** How long before its due date a renter is first asked to bring a book back. */
export const RETURN_NOTICE_DAYS = 7;

/** This long after its due date, a loan that nobody has closed or reported goes to the admin. */
export const LOAN_REVIEW_DAYS = 30;

// Making a formatter takes far longer than using one.
const calendars = new Map<string, Intl.DateTimeFormat>();

function calendarOf(timeZone: string): Intl.DateTimeFormat {
  const calendar =
    calendars.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' });
  calendars.set(timeZone, calendar);
  return calendar;
}

/** The calendar date on campus at an instant, as YYYY-MM-DD. */
export function campusDate(timeZone: string, now: Date): string {
  // Hermes has no formatToParts on every platform, but en-US always prints MM/DD/YYYY.
  const [month, day, year] = calendarOf(timeZone).format(now).split('/');
  return `${year}-${month}-${day}`;
}

/** Whole campus days until a YYYY-MM-DD date: 0 on the day itself, negative once it has passed. */
export function daysUntil(date: string, timeZone: string, now: Date): number {
  return (Date.parse(date) - Date.parse(campusDate(timeZone, now))) / DAY_MS;
}

export function isOverdue(dueDate: string, timeZone: string, now: Date): boolean {
  return daysUntil(dueDate, timeZone, now) < 0;
}

export interface RentalTerm {
  dueDate: string;
  daysLeft: number;
  /** Renting is refused until the campus has a new term. */
  ended: boolean;
  /** Renting needs the renter's nod. */
  short: boolean;
}

export function rentalTerm(campus: { semesterEndDate: string; timeZone: string }, now: Date): RentalTerm {
  const daysLeft = daysUntil(campus.semesterEndDate, campus.timeZone, now);
  const ended = daysLeft < 0;
  return { dueDate: campus.semesterEndDate, daysLeft, ended, short: !ended && daysLeft < SHORT_RENTAL_DAYS };
}

/** "2027-05-14" is "May 14, 2027" on every phone, whatever its time zone. */
export function formatDueDate(date: string): string {
  return new Date(date).toLocaleDateString('en-US', {
    timeZone: 'UTC',
    year: 'numeric',
    month: 'long',
    day: 'numeric',
  });
}
