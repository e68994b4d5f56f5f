import type { HandOff } from './hand-offs';
import { MEETUP_MINUTES } from './meetups';
import type { Order } from './orders';
import { campusDate, formatDueDate } from './rentals';

type Plans = Pick<HandOff, 'orders' | 'pickup' | 'otherMeetups'>;

const LONGEST_PLACE = 80;

const toMeetFor = (orders: Order[]): Order[] =>
  orders.filter(({ actions }) => actions.includes('arrange_meetup'));

/** What is wrong with a time. None of it forbids the meet-up. */
export function meetupWarnings(
  startsAt: Date,
  { orders, pickup, otherMeetups }: Plans,
  timeZone: string,
): string[] {
  const day = campusDate(timeZone, startsAt);
  const clash = otherMeetups.find(
    (other) => Math.abs(Date.parse(other.startsAt) - startsAt.getTime()) < MEETUP_MINUTES * 60_000,
  );
  // For a book that is overdue already, any time is better than none.
  const due = toMeetFor(orders).find(
    ({ rentalDueDate, overdue }) => rentalDueDate && rentalDueDate < day && !overdue,
  )?.rentalDueDate;
  const whose = orders[0]?.role === 'seller' ? 'your' : 'their';
  return [
    clash && `You have another meet-up around then, at ${clash.place}.`,
    pickup?.lastDay &&
      pickup.lastDay < day &&
      `That is after ${whose} last day on campus, ${formatDueDate(pickup.lastDay)}.`,
    due && `That is after the book is due, on ${formatDueDate(due)}.`,
  ].filter((warning) => typeof warning === 'string');
}

/** Best first. Nobody carries a sofa to the library. */
export function meetupPlaces({ orders, pickup }: Plans, campusSpots: string[]): string[] {
  const area = pickup?.area;
  if (toMeetFor(orders).some(({ listing }) => listing.category === 'furniture')) {
    const entrance = area ? `Building entrance, ${area}` : 'Entrance of the seller’s building';
    return [[...entrance].slice(0, LONGEST_PLACE).join(''), ...campusSpots];
  }
  const nearby = campusSpots.filter((spot) => area && spot.toLowerCase().includes(area.toLowerCase()));
  return [...new Set([...nearby, ...campusSpots, ...(area ? [area] : [])])];
}
