import type { HandOff } from '@campus-market/core/hand-offs';
import { type Meetup, MEETUP_MINUTES, meetupState } from '@campus-market/core/meetups';
import type { Order } from '@campus-market/core/orders';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useEffect } from 'react';
import { otherSide } from '@/parts/order-words';
import { messageOf } from '@/platform/api-error';
import { addToCalendar } from '@/platform/calendar';
import { formatSlot } from '@/platform/campus-time';
import { useMe } from '@/platform/me';
import { useNow } from '@/platform/use-now';
import { useOrderStep } from '@/queries/order-steps';
import { fetchCalendarFile, refreshOrders } from '@/queries/orders';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { confirm } from '@/ui/confirm';
import { FactCard } from '@/ui/fact-card';
import { toast } from '@/ui/toast';
import { TimeWarnings } from './time-warnings';

const BADGES = {
  proposed: { label: 'Suggested', tone: 'info' },
  agreed: { label: 'Agreed', tone: 'success' },
  missed: { label: 'Missed', tone: 'warning' },
} as const;

interface MeetupCardProps {
  handOff: HandOff;
  order: Order;
  meetup: Meetup;
  onChange: () => void;
}

function CalendarButton({ order, meetup }: { order: Order; meetup: Meetup }): ReactElement {
  const { timeZone } = useMe().campus;
  const calendar = useMutation({ mutationFn: addToCalendar, onError: (error) => toast(messageOf(error)) });
  const event = {
    title: `${meetup.purpose === 'return' ? 'Return' : 'Hand-off'}: ${order.listing.title}`,
    place: meetup.place,
    startsAt: new Date(meetup.startsAt),
    minutes: MEETUP_MINUTES,
    timeZone,
    file: () => fetchCalendarFile(order.id),
  };
  return (
    <Button
      label="Add to calendar"
      icon="calendar-outline"
      variant="secondary"
      small
      loading={calendar.isPending}
      onPress={() => calendar.mutate(event)}
    />
  );
}

function NoShowButton({ order }: { order: Order }): ReactElement {
  const report = useOrderStep(order.id, 'noShow');

  async function handlePress(): Promise<void> {
    const agreed = await confirm({
      title: 'Report a no-show?',
      message: `It shows on the ${otherSide(order)}’s page unless they contest it.`,
      confirmLabel: 'Report no-show',
      cancelLabel: 'Keep waiting',
    });
    if (agreed) report.mutate(undefined, { onError: (error) => toast(messageOf(error)) });
  }

  return (
    <Button
      label="They didn’t show"
      variant="secondary"
      small
      needsNetwork
      loading={report.isPending}
      onPress={handlePress}
    />
  );
}

/** When and where the two meet: first for the hand-off, later for a rented book's return. */
export function MeetupCard({ handOff, order, meetup, onChange }: MeetupCardProps): ReactElement {
  const { timeZone } = useMe().campus;
  const now = useNow();
  const { state, startsAt, noShowFrom } = meetup;
  const isOver = meetupState(new Date(startsAt), state === 'agreed', now) === 'missed';
  const isOutdated = isOver && state !== 'missed';
  // The passing of a time sends no event.
  useEffect(() => {
    if (isOutdated) void refreshOrders();
  }, [isOutdated]);

  return (
    <FactCard
      icon="location"
      title={formatSlot(startsAt, timeZone, now)}
      detail={meetup.purpose === 'return' ? `Return at ${meetup.place}` : meetup.place}
      badge={<Badge {...BADGES[state]} />}
    >
      {!isOver && <TimeWarnings startsAt={startsAt} handOff={handOff} />}
      <ButtonRow>
        {state === 'agreed' && now < new Date(startsAt) && <CalendarButton order={order} meetup={meetup} />}
        {noShowFrom !== null && now >= new Date(noShowFrom) && <NoShowButton order={order} />}
        {state !== 'missed' && (
          <Button
            label={state === 'proposed' && !meetup.proposedByMe ? 'Suggest another' : 'Change'}
            variant="secondary"
            small
            needsNetwork
            onPress={onChange}
          />
        )}
      </ButtonRow>
    </FactCard>
  );
}
