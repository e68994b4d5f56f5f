import type { FreeTime, Pickup } from '@campus-market/core/pickup';
import { calendarDate } from '../platform/dates';
import type { User } from '../platform/generated/client';
import { sql } from '../platform/sql';

export function pickupOf(user: Pick<User, 'pickupArea' | 'pickupTimes' | 'lastDay'>): Pickup | null {
  if (user.pickupArea === null) return null;
  return {
    area: user.pickupArea,
    times: user.pickupTimes as FreeTime[],
    lastDay: user.lastDay && calendarDate(user.lastDay),
  };
}

/** The same in SQL, of a user aliased `u`. */
export const PICKUP_JSON = sql`CASE WHEN u.pickup_area IS NOT NULL
  THEN json_build_object('area', u.pickup_area, 'times', u.pickup_times, 'lastDay', u.last_day) END`;
