import { campusDate, daysUntil } from '@campus-market/core/rentals';

const NEAR_DAYS: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };
const CLOCK = { hour: 'numeric', minute: '2-digit' } as const;

/** "Tomorrow", or "Tue, May 18". */
export function slotDay(startsAt: string, timeZone: string, now: Date): string {
  return (
    NEAR_DAYS[daysUntil(campusDate(timeZone, new Date(startsAt)), timeZone, now)] ??
    campusDay(startsAt, timeZone)
  );
}

/** "Tomorrow, 3:00 PM" on the campus's clock. The zone is named only when this phone's clock differs. */
export function formatSlot(startsAt: string, timeZone: string, now: Date): string {
  const timeZoneName = isOffCampusClock(startsAt, timeZone) ? 'short' : undefined;
  const time = new Date(startsAt).toLocaleTimeString('en-US', { timeZone, timeZoneName, ...CLOCK });
  return `${slotDay(startsAt, timeZone, now)}, ${time.replace(/\s/g, '\u00a0')}`;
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

/** Whether this phone's clock differs from the campus's at that moment. */
export function isOffCampusClock(at: string, timeZone: string): boolean {
  return campusClock(at, timeZone) !== new Date(at).toLocaleTimeString('en-US', CLOCK);
}
