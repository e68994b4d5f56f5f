import type { HandOff } from '@campus-market/core/hand-offs';
import { startOfHour, subHours } from 'date-fns';
import { renderPicture } from './pictures/render';
import { pick } from './pictures/svg';
import type { Sample } from './stock/samples';
import type { SampleStudent } from './student';

interface Stage {
  demo: SampleStudent;
  classmates: SampleStudent[];
  items: Sample[];
  now: Date;
  travelTo(date: Date): void | Promise<void>;
}

const PLACE = 'Main Library lobby';

const isBook = ({ listing }: Sample): boolean => listing.category === 'books';

/** Makes one past trade a rental, old enough that its return chat has opened. */
export function withOneLoan<Item extends Sample>(trades: Item[]): Item[] {
  const lent = trades.slice(trades.length / 2).find(isBook);
  return trades.map((item) =>
    item === lent ? { ...item, listing: { ...item.listing, mode: 'rent' } } : item,
  );
}

async function sell(seller: SampleStudent, buyer: SampleStudent, items: Sample[]): Promise<string> {
  const listingIds = [];
  for (const item of items) {
    const picture = await renderPicture(item.subject, { variant: 5, view: 0, pixels: 480 });
    listingIds.push((await seller.publish(item, [await seller.upload(picture)])).id);
  }
  return (await buyer.buy(...listingIds)).id;
}

async function propose(student: SampleStudent, orderId: string, startsAt?: Date): Promise<void> {
  const { slots } = await student.call<HandOff>('GET', `/orders/${orderId}/hand-off`);
  await student.call('PUT', `/orders/${orderId}/meetup`, { place: PLACE, startsAt: startsAt ?? slots[1] });
}

const accept = (student: SampleStudent, orderId: string): Promise<void> =>
  student.call('POST', `/orders/${orderId}/meetup/accept`, { revision: 1 });

/** Leaves the demo student a meet-up to go to, one to accept and one that was missed, and a classmate a silent buyer. */
export async function arrangeMeetings({ demo, classmates, items, now, travelTo }: Stage): Promise<void> {
  const classmate = (number: number): SampleStudent => pick(classmates, number - 1);
  const books = items.filter(isBook);
  const others = items.filter((item) => !isBook(item));

  await travelTo(subHours(now, 50));
  const unanswered = await sell(classmate(4), classmate(5), others.slice(1, 2));
  await classmate(4).say(unanswered, 'When would you like to pick it up?');

  await travelTo(subHours(now, 30));
  const missed = await sell(demo, classmate(7), others.slice(2, 3));
  await propose(classmate(7), missed, startOfHour(subHours(now, 24)));
  await accept(demo, missed);

  await travelTo(subHours(now, 1));
  const agreed = await sell(classmate(2), demo, books.slice(0, 3));
  await propose(demo, agreed);
  await demo.say(agreed, 'Hi! Can I get all three at once?');
  await accept(classmate(2), agreed);
  await classmate(2).say(agreed, 'Of course. Look for a green backpack.');

  await travelTo(now);
  const proposed = await sell(demo, classmate(3), books.slice(3, 4));
  await propose(classmate(3), proposed);
  await classmate(3).say(proposed, 'Would that time work? I have a lab right after.');
}
