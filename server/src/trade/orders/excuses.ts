import { type Excuse, SILENT_HOURS } from '@campus-market/core/cancelling';
import type { Actor, OrderRole } from '@campus-market/core/orders-table';
import { differenceInHours } from 'date-fns';
import { isPastDue, type OrderRecord, otherSide } from './order-record';

/** Who owes an answer, and since when. The payment itself asks the seller for one. */
export function turnOf({ chat, createdAt }: OrderRecord): { waitingOn: Actor | null; askedAt: Date } {
  return chat ?? { waitingOn: 'seller', askedAt: createdAt };
}

export function hoursSilent(order: OrderRecord, role: OrderRole, now: Date): number {
  const { waitingOn, askedAt } = turnOf(order);
  return waitingOn === role ? differenceInHours(now, askedAt) : 0;
}

/** Why this side may cancel without blame, by what the server itself has seen. */
export function excuseOf(order: OrderRecord, role: OrderRole, now: Date): Excuse | null {
  const { noShow } = order;
  if (isPastDue(order, now)) return 'term_ended';
  if (hoursSilent(order, otherSide(role), now) >= SILENT_HOURS) return 'no_reply';
  return noShow?.reporterId === order[`${role}Id`] && !noShow.contestedAt ? 'no_show' : null;
}

/** The agreed time of which a no-show can still be reported. */
export function unreportedMeetup({ meetup, noShow }: OrderRecord): Date | null {
  const startsAt = meetup?.agreed ? meetup.startsAt : meetup?.missedAt;
  return startsAt && startsAt.getTime() !== noShow?.startsAt.getTime() ? startsAt : null;
}
