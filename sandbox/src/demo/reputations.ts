import type { Me } from '@campus-market/core/accounts';
import type { FreeTime } from '@campus-market/core/pickup';
import { tagsFor } from '@campus-market/core/rating-tags';
import { addDays, format } from 'date-fns';
import { pick } from './pictures/svg';
import type { Stage } from './stage';
import type { SampleStudent } from './student';

const on = (weekdays: number[], from: string, to: string): FreeTime[] =>
  weekdays.map((weekday) => ({ weekday, from, to }));

const WEEKS = [
  on([1, 2, 3, 4, 5], '17:00', '20:00'),
  [...on([1, 3, 5], '12:00', '17:00'), ...on([6], '09:00', '17:00')],
  [...on([2, 4], '09:00', '12:00'), ...on([2, 4, 7], '17:00', '20:00')],
];

/** Most classmates say where and when they are free, and a few are moving out. */
export async function givePickupDetails({ demo, classmates, now }: Stage): Promise<void> {
  const { campus } = await demo.call<Me>('GET', '/me');
  for (const [index, student] of classmates.entries()) {
    const lastDay = index % 5 === 0 ? format(addDays(now, 20 + index), 'yyyy-MM-dd') : null;
    const pickup = { area: pick(campus.areas, index), times: pick(WEEKS, index), lastDay };
    await student.call('PATCH', '/me', { pickupAsked: true, ...(index % 9 !== 8 && { pickup }) });
  }
}

export async function rateEachOther(
  orderId: string,
  buyer: SampleStudent,
  seller: SampleStudent,
  turn: number,
): Promise<void> {
  const path = `/orders/${orderId}/rating`;
  const thumb = turn % 13 === 7 ? 'down' : 'up';
  await buyer.call('POST', path, { thumb, tags: tagsFor('buyer', thumb).slice(turn % 3, 2 + (turn % 2)) });
  await seller.call('POST', path, { thumb: 'up', tags: [pick(tagsFor('seller', 'up'), turn)] });
}
