import { MEETUP_MINUTES } from '@campus-market/core/meetups';
import type { FreeTime } from '@campus-market/core/pickup';
import { campusDate } from '@campus-market/core/rentals';
import { addMinutes, max, roundToNearestMinutes } from 'date-fns';
import { daysAfter, onCampusClock } from '../../../platform/dates';

const DAYS_AHEAD = 14;
/** Leaves the other side time to hear of it. */
const NOTICE_MINUTES = 90;
const MINUTES_APART = 180;

const AFTERNOONS: FreeTime[] = [1, 2, 3, 4, 5, 6, 7].map((weekday) => ({
  weekday,
  from: '13:00',
  to: '17:00',
}));

/** Times to meet within a seller's free times, soonest first. A seller who gave none is offered afternoons. */
export function* freeSlots(times: FreeTime[], timeZone: string, now: Date): Generator<Date> {
  const today = new Date(campusDate(timeZone, now));
  const earliest = roundToNearestMinutes(addMinutes(now, NOTICE_MINUTES), {
    nearestTo: 30,
    roundingMethod: 'ceil',
  });
  for (let ahead = 0; ahead < DAYS_AHEAD; ahead++) {
    const day = daysAfter(today, ahead);
    for (const { weekday, from, to } of times.length > 0 ? times : AFTERNOONS) {
      if (weekday % 7 !== day.getUTCDay()) continue;
      const latest = addMinutes(onCampusClock(day, to, timeZone), -MEETUP_MINUTES);
      for (
        let slot = max([earliest, onCampusClock(day, from, timeZone)]);
        slot <= latest;
        slot = addMinutes(slot, MINUTES_APART)
      )
        yield slot;
    }
  }
}
