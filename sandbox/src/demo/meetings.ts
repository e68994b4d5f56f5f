import type { HandOff } from '@campus-market/core/hand-offs';
import { startOfHour, subHours } from 'date-fns';
import { pick } from './pictures/svg';
import type { Stage } from './stage';
import { isBook, type Sample } from './stock/samples';
import type { SampleStudent } from './student';
import { sell } from './trading';

const PLACE = 'Main Library lobby';

async function propose(student: SampleStudent, orderId: string, startsAt?: Date): Promise<void> {
  const { slots } = await student.call<HandOff>('GET', `/orders/${orderId}/hand-off`);
  await student.call('PUT', `/orders/${orderId}/meetup`, { place: PLACE, startsAt: startsAt ?? slots[1] });
}

const accept = (student: SampleStudent, orderId: string): Promise<void> =>
  student.call('POST', `/orders/${orderId}/meetup/accept`, { revision: 1 });

/** Leaves the demo student a refund, a meet-up to go to, one to accept and a missed one, and a classmate a silent buyer. */
export async function arrangeMeetings(
  { demo, classmates, now, travelTo }: Stage,
  items: Sample[],
): Promise<void> {
  const classmate = (number: number): SampleStudent => pick(classmates, number - 1);
  const books = items.filter(isBook);
  const others = items.filter((item) => !isBook(item));

  travelTo(subHours(now, 60));
  const { id: cancelled } = await sell(classmate(6), demo, others.slice(3, 4));
  await classmate(6).call('POST', `/orders/${cancelled}/cancel`, { reason: 'unavailable' });

  travelTo(subHours(now, 50));
  const { id: unanswered } = await sell(classmate(4), classmate(5), others.slice(1, 2));
  await classmate(4).say(unanswered, 'When would you like to pick it up?');

  travelTo(subHours(now, 30));
  const { id: missed } = await sell(demo, classmate(7), others.slice(2, 3));
  await propose(classmate(7), missed, startOfHour(subHours(now, 24)));
  await accept(demo, missed);

  travelTo(subHours(now, 1));
  const { id: agreed } = await sell(classmate(2), demo, books.slice(0, 3));
  await propose(demo, agreed);
  await demo.say(agreed, 'Hi! Can I get all three at once?');
  await accept(classmate(2), agreed);
  await classmate(2).say(agreed, 'Of course. Look for a green backpack.');

  travelTo(now);
  const { id: proposed } = await sell(demo, classmate(3), books.slice(3, 4));
  await propose(classmate(3), proposed);
  await classmate(3).say(proposed, 'Would that time work? I have a lab right after.');
}
