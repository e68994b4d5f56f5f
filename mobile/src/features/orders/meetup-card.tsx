import type { Meetup } from '@campus-market/core/meetups';
import type { Order } from '@campus-market/core/orders';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { formatSlot } from '@/platform/campus-time';
import { useMe } from '@/platform/me';
import { useOrderStep } from '@/queries/order-steps';
import { fetchCalendarFile } from '@/queries/orders';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { ErrorBanner } from '@/ui/error-banner';
import { FactCard } from '@/ui/fact-card';
import { CancelButton } from './cancel-button';
import { MeetupSheet } from './meetup-sheet';
import { saveCalendarFile } from './save-calendar-file';

const BADGES = {
  proposed: { label: 'Suggested', tone: 'info' },
  agreed: { label: 'Agreed', tone: 'success' },
  missed: { label: 'Missed', tone: 'warning' },
} as const;

interface PlanProps {
  order: Order;
  meetup: Meetup;
  onChange: () => void;
}

async function addToCalendar(orderId: string): Promise<void> {
  await saveCalendarFile('meet-up.ics', await fetchCalendarFile(orderId));
}

function Plan({ order, meetup, onChange }: PlanProps): ReactElement {
  const { timeZone } = useMe().campus;
  const acceptance = useOrderStep(order.id, 'meetup/accept');
  const calendar = useMutation({ mutationFn: () => addToCalendar(order.id) });
  const { state, revision } = meetup;
  const mineToAnswer = state === 'proposed' && !meetup.proposedByMe;
  const changeLabel = mineToAnswer ? 'Suggest another' : 'Change';
  return (
    <FactCard
      icon="location"
      title={formatSlot(meetup.startsAt, timeZone, new Date())}
      detail={meetup.purpose === 'return' ? `Return at ${meetup.place}` : meetup.place}
      badge={<Badge {...BADGES[state]} />}
    >
      <ButtonRow>
        {mineToAnswer && (
          <Button
            label="Accept"
            small
            needsNetwork
            loading={acceptance.isPending}
            onPress={() => acceptance.mutate({ revision })}
          />
        )}
        {state === 'agreed' && (
          <Button
            label="Add to calendar"
            icon="calendar-outline"
            variant="secondary"
            small
            needsNetwork
            loading={calendar.isPending}
            onPress={calendar.mutate}
          />
        )}
        {state === 'missed' ? (
          <Button label="Reschedule" small needsNetwork onPress={onChange} />
        ) : (
          <Button label={changeLabel} variant="secondary" small needsNetwork onPress={onChange} />
        )}
        {state === 'missed' && order.actions.includes('cancel') && (
          <CancelButton order={order} variant="danger" />
        )}
      </ButtonRow>
      <ErrorBanner error={mineToAnswer ? acceptance.error : calendar.error} />
    </FactCard>
  );
}

/** When and where the two meet: first for the hand-off, later for a rented book's return. */
export function MeetupCard({ order }: { order: Order }): ReactElement {
  const [suggesting, setSuggesting] = useState(false);
  const suggest = (): void => setSuggesting(true);
  return (
    <>
      {order.meetup ? (
        <Plan order={order} meetup={order.meetup} onChange={suggest} />
      ) : (
        <FactCard
          icon="location"
          title={order.handedOffAt ? 'Plan the return' : 'No meet-up yet'}
          detail="Either of you can pick a spot on campus."
        >
          <Button
            label="Suggest a meet-up"
            variant={order.nextStep === 'propose_meetup' ? 'primary' : 'secondary'}
            small
            needsNetwork
            onPress={suggest}
          />
        </FactCard>
      )}
      {suggesting && <MeetupSheet order={order} onClose={() => setSuggesting(false)} />}
    </>
  );
}
