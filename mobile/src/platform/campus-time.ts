import { campusDate, daysUntil } from '@campus-market/core/rentals';

const HOUR_MS = 3_600_000;
const DAYTIME = { from: 9, to: 18 };
const NEAR_DAYS: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };
const CLOCK = { hour: 'numeric', minute: '2-digit' } as const;

/** "Tomorrow, 3:00 PM" on the campus's clock. The zone is named only when this phone's clock differs. */
export function formatSlot(startsAt: string, timeZone: string, now: Date): string {
  const start = new Date(startsAt);
  const day =
    NEAR_DAYS[daysUntil(campusDate(timeZone, start), timeZone, now)] ??
    start.toLocaleDateString('en-US', { timeZone, weekday: 'short', month: 'short', day: 'numeric' });
  const onCampus = start.toLocaleTimeString('en-US', { timeZone, ...CLOCK });
  const time =
    onCampus === start.toLocaleTimeString('en-US', CLOCK)
      ? onCampus
      : start.toLocaleTimeString('en-US', { timeZone, timeZoneName: 'short', ...CLOCK });
  return `${day}, ${time}`;
}

/** The first full hour of campus daytime that leaves the other side at least two hours to answer. */
export function suggestedSlot(timeZone: string, now: Date): Date {
  const slot = new Date((Math.ceil(now.getTime() / HOUR_MS) + 2) * HOUR_MS);
  for (;;) {
    const hour = parseInt(slot.toLocaleTimeString('en-GB', { timeZone, hour: '2-digit' }), 10);
    if (hour >= DAYTIME.from && hour <= DAYTIME.to) return slot;
    slot.setTime(slot.getTime() + HOUR_MS);
  }
}
