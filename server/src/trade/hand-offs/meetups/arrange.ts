import { contactRefusal } from '@campus-market/core/contact-filter';
import {
  type AcceptMeetup,
  MEETUP_MAX_DAYS_AHEAD,
  MEETUP_REMINDER_MINUTES,
  meetupState,
  type ProposeMeetup,
} from '@campus-market/core/meetups';
import { startOfMinute, subMinutes } from 'date-fns';
import { emit } from '../../../notices/emit';
import { markNoticesRead } from '../../../notices/mark-read';
import { daysAfter } from '../../../platform/dates';
import { ApiError, invalidField } from '../../../platform/http/errors';
import { type OrderRecord, readOrder } from '../../orders/order-record';
import { assertAllowed } from '../../orders/take-step';
import { noteTurn } from '../chat/turns';
import { meetupAgreed, meetupProposed } from './events';
import type { Planning } from './planning';

function assertSensible(place: string, startsAt: Date, now: Date): void {
  const refusal = contactRefusal(place);
  if (refusal) throw invalidField('place', refusal);
  if (startsAt < startOfMinute(now)) throw invalidField('startsAt', 'That time has already passed.');
  if (startsAt > daysAfter(now, MEETUP_MAX_DAYS_AHEAD)) {
    throw invalidField('startsAt', `Choose a time within the next ${MEETUP_MAX_DAYS_AHEAD} days.`);
  }
}

/** A proposal that has been answered needs no mail. */
function markProposalRead({ services, tx, order, role }: Planning): Promise<void> {
  return markNoticesRead(services, tx, order[`${role}Id`], { thread: order.chatId, kind: 'meetup_proposed' });
}

/** Proposes, counters or reschedules: whatever stood before is replaced, and needs the other side's yes. */
export async function proposeMeetup(planning: Planning, proposal: ProposeMeetup): Promise<OrderRecord> {
  const { services, tx, now, order, role, items } = planning;
  const { chatId, meetup: earlier } = order;
  const { place } = proposal;
  const startsAt = new Date(proposal.startsAt);
  const proposedById = order[`${role}Id`];
  assertAllowed(order, { step: 'arrange_meetup', actor: role }, now);
  assertSensible(place, startsAt, now);
  const isRepeat =
    earlier?.proposedById === proposedById &&
    earlier.place === place &&
    earlier.startsAt.getTime() === startsAt.getTime();
  if (isRepeat) return order;

  const key = { chatId, purpose: order.handedOffAt ? 'return' : 'handoff' } as const;
  const slot = {
    ...{ place, startsAt, proposedById, proposedAt: now, agreed: false, remindAt: null },
    revision: (earlier?.revision ?? 0) + 1,
    missedAt: earlier?.agreed && earlier.startsAt < now ? earlier.startsAt : undefined,
  };
  const meetup = await tx.meetup.upsert({
    where: { chatId_purpose: key },
    create: { ...key, ...slot },
    update: slot,
  });
  await noteTurn(services, tx, order, role, { asks: true });
  await markProposalRead(planning);
  await emit(services, tx, meetupProposed(items, meetup, role));
  return readOrder(tx, order.id);
}

export async function acceptMeetup(planning: Planning, { revision }: AcceptMeetup): Promise<OrderRecord> {
  const { services, tx, now, order, role, items } = planning;
  const { meetup: proposed } = order;
  assertAllowed(order, { step: 'arrange_meetup', actor: role }, now);
  if (proposed?.revision !== revision) {
    throw new ApiError(412, 'meetup_changed', 'The meet-up has changed. Look at the new proposal.');
  }
  if (proposed.agreed) return order;
  if (proposed.proposedById === order[`${role}Id`]) {
    throw new ApiError(422, 'not_allowed', 'This is your own proposal, so the other side accepts it.');
  }
  if (meetupState(proposed.startsAt, false, now) === 'missed') {
    throw new ApiError(422, 'not_allowed', 'That time has already passed. Suggest another.');
  }

  const { chatId, purpose } = proposed;
  const remindAt = subMinutes(proposed.startsAt, MEETUP_REMINDER_MINUTES);
  await tx.meetup.updateMany({
    where: { chatId, purpose },
    data: { agreed: true, missedAt: null, remindAt: remindAt > now ? remindAt : null },
  });
  await noteTurn(services, tx, order, role, { asks: false });
  await markProposalRead(planning);
  await emit(services, tx, meetupAgreed(items, proposed, role));
  return readOrder(tx, order.id);
}
