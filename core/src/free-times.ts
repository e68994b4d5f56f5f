import { DAY_MS } from './day';
import type { FreeTime, Pickup } from './pickup';
import { campusDate } from './rentals';

export const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

const overlap = (one: FreeTime, other: FreeTime): boolean =>
  one.weekday === other.weekday && one.from < other.to && other.from < one.to;

export function isFreeDuring(times: FreeTime[], span: FreeTime): boolean {
  return times.some((time) => overlap(time, span));
}

/** In the order of the week, with times that touch or overlap joined. */
export function tidyFreeTimes(times: FreeTime[]): FreeTime[] {
  const tidy: FreeTime[] = [];
  for (const time of [...times].sort((a, b) => a.weekday - b.weekday || a.from.localeCompare(b.from))) {
    const last = tidy.at(-1);
    if (last?.weekday !== time.weekday || last.to < time.from) tidy.push({ ...time });
    else if (last.to < time.to) last.to = time.to;
  }
  return tidy;
}

export function withoutSpan(times: FreeTime[], span: FreeTime): FreeTime[] {
  return times
    .flatMap((time) =>
      overlap(time, span)
        ? [
            { ...time, to: span.from },
            { ...time, from: span.to },
          ]
        : time,
    )
    .filter(({ from, to }) => from < to);
}

function clockWords(time: string): { hour: string; half: string } {
  const [hours = 0, minutes] = time.split(':').map(Number);
  return { hour: `${hours % 12 || 12}${minutes ? time.slice(2) : ''}`, half: hours < 12 ? 'AM' : 'PM' };
}

/** "3–6 PM", or "9 AM–12:30 PM". */
export function hoursWords({ from, to }: Omit<FreeTime, 'weekday'>): string {
  const [start, end] = [clockWords(from), clockWords(to)];
  return `${start.hour}${start.half === end.half ? '' : ` ${start.half}`}–${end.hour} ${end.half}`;
}

/** The coming week's free times up to the last day, a line for each day: "Tomorrow, 3–6 PM". */
export function nextFreeDays({ times, lastDay }: Pickup, timeZone: string, now: Date): string[] {
  const today = Date.parse(campusDate(timeZone, now));
  const clock = now.toLocaleTimeString('en-GB', { timeZone, hour: '2-digit', minute: '2-digit' });
  return [0, 1, 2, 3, 4, 5, 6, 7].flatMap((ahead) => {
    const day = new Date(today + ahead * DAY_MS);
    const weekday = day.getUTCDay() || 7;
    const left = times.filter((time) => time.weekday === weekday && (ahead > 0 || time.to > clock));
    if (left.length === 0 || (lastDay && day > new Date(lastDay))) return [];
    const name = ['Today', 'Tomorrow'][ahead] ?? `${ahead === 7 ? 'Next ' : ''}${WEEKDAYS[weekday - 1]}`;
    return `${name}, ${left.map(hoursWords).join(' and ')}`;
  });
}
