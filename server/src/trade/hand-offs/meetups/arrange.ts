import { findContactDetails } from '@campus-market/core/contact-filter';
import {
  type AcceptMeetup,
  MEETUP_MAX_DAYS_AHEAD,
  MEETUP_REMINDER_MINUTES,
  meetupState,
  type ProposeMeetup,
} from '@campus-market/core/meetups';
import { statusAfter } from '@campus-market/core/orders-table';
import { subMinutes } from 'date-fns';
import { emit } from '../../../notices/emit';
import { daysAfter } from '../../../platform/dates';
import { workThrough } from '../../../platform/due-work';
import { ApiError, invalidField } from '../../../platform/http/errors';
import type { Services } from '../../../platform/services';
import { factsOf, lockOrder, type OrderRecord, roleIn } from '../../orders/order-record';
import { assertAllowed } from '../../orders/take-step';
import { meetupAgreed, meetupProposed, meetupSoon } from './events';

function assertSensible(place: string, startsAt: Date, now: Date): void {
  if (findContactDetails(place))
    throw invalidField('place', 'Leave phone numbers and email addresses out of the place.');
  if (meetupState(startsAt, false, now) === 'missed')
    throw invalidField('startsAt', 'That time has already passed.');
  if (startsAt > daysAfter(now, MEETUP_MAX_DAYS_AHEAD)) {
    throw invalidField('startsAt', `Choose a time within the next ${MEETUP_MAX_DAYS_AHEAD} days.`);
  }
}

/** Proposes, counters or reschedules: whatever stood before is replaced, and needs the other side's yes. */
export function proposeMeetup(
  services: Services,
  userId: string,
  orderId: string,
  proposal: ProposeMeetup,
): Promise<OrderRecord> {
  return services.db.$transaction(async (tx) => {
    const order = await lockOrder(tx, orderId);
    const role = roleIn(order, userId);
    const now = services.clock.now();
    const { place } = proposal;
    const startsAt = new Date(proposal.startsAt);
    assertAllowed(order, { step: 'arrange_meetup', actor: role }, now);
    assertSensible(place, startsAt, now);
    const { meetup: earlier } = order;
    const isRepeat =
      earlier?.proposedById === userId &&
      earlier.place === place &&
      earlier.startsAt.getTime() === startsAt.getTime();
    if (isRepeat) return order;

    const revision = (earlier?.revision ?? 0) + 1;
    const slot = { place, startsAt, proposedById: userId, agreed: false, revision, remindAt: null };
    const meetup = await tx.meetup.upsert({ where: { orderId }, create: { orderId, ...slot }, update: slot });
    await emit(services, tx, meetupProposed(order, meetup, role));
    return { ...order, meetup };
  });
}

export function acceptMeetup(
  services: Services,
  userId: string,
  orderId: string,
  { revision }: AcceptMeetup,
): Promise<OrderRecord> {
  return services.db.$transaction(async (tx) => {
    const order = await lockOrder(tx, orderId);
    const role = roleIn(order, userId);
    const now = services.clock.now();
    const { meetup: proposed } = order;
    assertAllowed(order, { step: 'arrange_meetup', actor: role }, now);
    if (proposed?.revision !== revision) {
      throw new ApiError(412, 'meetup_changed', 'The meet-up has changed. Look at the new proposal.');
    }
    if (proposed.agreed) return order;
    if (proposed.proposedById === userId) {
      throw new ApiError(422, 'not_allowed', 'This is your own proposal, so the other side accepts it.');
    }
    if (meetupState(proposed.startsAt, false, now) === 'missed') {
      throw new ApiError(422, 'not_allowed', 'That time has already passed. Suggest another.');
    }

    const remindAt = subMinutes(proposed.startsAt, MEETUP_REMINDER_MINUTES);
    const meetup = await tx.meetup.update({
      where: { orderId },
      data: { agreed: true, remindAt: remindAt > now ? remindAt : null },
    });
    await emit(services, tx, meetupAgreed(order, meetup, role));
    return { ...order, meetup };
  });
}

function remindOfMeetup(services: Services, orderId: string): Promise<void> {
  return services.db.$transaction(async (tx) => {
    const order = await lockOrder(tx, orderId);
    const now = services.clock.now();
    const { meetup } = order;
    if (!meetup?.remindAt || meetup.remindAt > now) return;
    await tx.meetup.update({ where: { orderId }, data: { remindAt: null } });
    if (meetup.startsAt < now || !statusAfter(factsOf(order, now), 'arrange_meetup', 'buyer')) return;
    await emit(services, tx, meetupSoon(order, meetup));
  });
}

export async function remindOfMeetups(services: Services): Promise<void> {
  const due = await services.db.order.findMany({
    where: { meetup: { remindAt: { lte: services.clock.now() } } },
    select: { id: true },
  });
  await workThrough(services, due, remindOfMeetup);
}
