import { MEETUP_MINUTES, MEETUP_REMINDER_MINUTES } from '@campus-market/core/meetups';
import type { Order } from '@campus-market/core/orders';
import { createEvent } from 'ics';
import { notFound } from '../../../platform/http/errors';

/** The id stays and the sequence rises, so that a rescheduled meet-up replaces the old calendar entry. */
export function calendarFile({ id, meetup, listing, otherUsername }: Order, publicUrl: string): string {
  if (!meetup) throw notFound('meet-up');
  const { error, value } = createEvent({
    uid: `${id}-${meetup.purpose}@campus-market`,
    sequence: meetup.revision,
    productId: 'campus-market',
    title: `${meetup.purpose === 'return' ? 'Return' : 'Hand-off'}: ${listing.title}`,
    description: `Meet ${otherUsername}, then confirm in the order: ${publicUrl}/app/order/${id}`,
    location: meetup.place,
    start: Date.parse(meetup.startsAt),
    startInputType: 'utc',
    duration: { minutes: MEETUP_MINUTES },
    status: meetup.state === 'proposed' ? 'TENTATIVE' : 'CONFIRMED',
    alarms: [
      {
        action: 'display',
        description: 'Meet-up',
        trigger: { minutes: MEETUP_REMINDER_MINUTES, before: true },
      },
    ],
  });
  if (!value) throw error;
  return value;
}
