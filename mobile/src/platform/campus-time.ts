import { campusDate, daysUntil } from '@campus-market/core/rentals';

const NEAR_DAYS: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };
const CLOCK = { hour: 'numeric', minute: '2-digit' } as const;

/** "Tomorrow, 3:00 PM" on the campus's clock. The zone is named only when this phone's clock differs. */
export function formatSlot(startsAt: string, timeZone: string, now: Date): string {
  const start = new Date(startsAt);
  const day =
    NEAR_DAYS[daysUntil(campusDate(timeZone, start), timeZone, now)] ?? campusDay(startsAt, timeZone);
  const timeZoneName = campusZoneNote(startsAt, timeZone) ? 'short' : undefined;
  return `${day}, ${start.toLocaleTimeString('en-US', { timeZone, timeZoneName, ...CLOCK })}`;
}

/** "3:00 PM". */
export function campusClock(at: string, timeZone: string): string {
  return new Date(at).toLocaleTimeString('en-US', { timeZone, ...CLOCK });
}

/** "Tue, May 18". */
export function campusDay(at: string, timeZone: string): string {
  return new Date(at).toLocaleDateString('en-US', {
    timeZone,
    weekday: 'short',
    month: 'short',
    day: 'numeric',
  });
}

/** Goes with a heading over times, and is empty where this phone's clock is the campus's. */
export function campusZoneNote(at: string, timeZone: string): string {
  return campusClock(at, timeZone) === new Date(at).toLocaleTimeString('en-US', CLOCK)
    ? ''
    : ' · campus time';
}
