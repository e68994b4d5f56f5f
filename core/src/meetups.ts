import * as z from 'zod';
import { typedText } from './common';

export const MEETUP_MINUTES = 30;
export const MEETUP_REMINDER_MINUTES = 60;
/** Far enough ahead to plan a book's return at the end of a term. */
export const MEETUP_MAX_DAYS_AHEAD = 180;

const MEETUP_STATES = ['proposed', 'agreed', 'missed'] as const;
export type MeetupState = (typeof MEETUP_STATES)[number];

/** A slot is missed once it is over, whether or not it was agreed. */
export function meetupState(startsAt: Date, agreed: boolean, now: Date): MeetupState {
  if (now.getTime() > startsAt.getTime() + MEETUP_MINUTES * 60_000) return 'missed';
  return agreed ? 'agreed' : 'proposed';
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
  revision: z.int(),
});
export type Meetup = z.infer<typeof meetupSchema>;
