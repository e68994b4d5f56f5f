import * as z from 'zod';
import { typedText } from './common';

export const MEETUP_MINUTES = 30;
export const MEETUP_REMINDER_MINUTES = 60;
/** Far enough ahead to plan a book's return at the end of a term. */
export const MEETUP_MAX_DAYS_AHEAD = 180;

const MEETUP_STATES = ['proposed', 'agreed', 'missed'] as const;
export type MeetupState = (typeof MEETUP_STATES)[number];

const MINUTE_MS = 60_000;
const LATE_ACCEPT_MINUTES = 5;
const NO_SHOW_MINUTES = 15;

/** An agreed slot is missed once it is over, and any other soon after it begins. */
export function meetupState(startsAt: Date, agreed: boolean, now: Date): MeetupState {
  const minutesLate = (now.getTime() - startsAt.getTime()) / MINUTE_MS;
  if (minutesLate > (agreed ? MEETUP_MINUTES : LATE_ACCEPT_MINUTES)) return 'missed';
  return agreed ? 'agreed' : 'proposed';
}

/** Within an hour of a meet-up, before or after. */
export function isNear(startsAt: Date, now: Date): boolean {
  return Math.abs(startsAt.getTime() - now.getTime()) <= MEETUP_REMINDER_MINUTES * MINUTE_MS;
}

/** Until this moment the other side is only late. */
export function noShowFrom(startsAt: Date): Date {
  return new Date(startsAt.getTime() + NO_SHOW_MINUTES * MINUTE_MS);
}

export const proposeMeetupSchema = z.object({
  place: typedText('Place', 2, 80).overwrite((place) => place.replace(/\s+/g, ' ')),
  startsAt: z.iso.datetime({ offset: true, error: 'Choose a date and a time.' }),
});
export type ProposeMeetup = z.infer<typeof proposeMeetupSchema>;

/** The revision says which proposal was on screen, so that a newer one is never accepted unseen. */
export const acceptMeetupSchema = z.object({ revision: z.int32() });
export type AcceptMeetup = z.infer<typeof acceptMeetupSchema>;

export const meetupSchema = z.object({
  purpose: z.enum(['handoff', 'return']),
  place: z.string(),
  startsAt: z.iso.datetime(),
  state: z.enum(MEETUP_STATES),
  proposedByMe: z.boolean(),
  proposedAt: z.iso.datetime(),
  revision: z.int(),
  /** From when either side may say that the other did not come. Null with nothing agreed, and once it is said. */
  noShowFrom: z.iso.datetime().nullable(),
});
export type Meetup = z.infer<typeof meetupSchema>;

export const noShowSchema = z.object({
  reportedByMe: z.boolean(),
  at: z.iso.datetime(),
  contested: z.boolean(),
});
