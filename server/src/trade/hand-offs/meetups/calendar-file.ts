import { MEETUP_MINUTES, MEETUP_REMINDER_MINUTES } from '@campus-market/core/meetups';
import type { Order } from '@campus-market/core/orders';
import { addMinutes } from 'date-fns';
import { ICalAlarmType, ICalCalendar, ICalEventStatus } from 'ical-generator';
import { notFound } from '../../../platform/http/errors';

/** The id stays and the sequence rises, so that a rescheduled meet-up replaces the old calendar entry. */
export function calendarFile({ chatId, meetup, listing, otherUsername }: Order, publicUrl: string): string {
  if (!meetup) throw notFound('meet-up');
  const calendar = new ICalCalendar({ prodId: '//campus-market//meet-up//EN' });
  calendar.createEvent({
    id: `${chatId}-${meetup.purpose}@campus-market`,
    sequence: meetup.revision,
    summary: `${meetup.purpose === 'return' ? 'Return' : 'Hand-off'}: ${listing.title}`,
    description: `Meet ${otherUsername}, then confirm in the order: ${publicUrl}/app/order/${chatId}`,
    location: meetup.place,
    start: new Date(meetup.startsAt),
    end: addMinutes(meetup.startsAt, MEETUP_MINUTES),
    status: meetup.state === 'proposed' ? ICalEventStatus.TENTATIVE : ICalEventStatus.CONFIRMED,
    alarms: [{ type: ICalAlarmType.display, description: 'Meet-up', trigger: MEETUP_REMINDER_MINUTES * 60 }],
  });
  return `${calendar.toString()}\r\n`;
}
