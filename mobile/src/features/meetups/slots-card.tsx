import type { HandOff } from '@campus-market/core/hand-offs';
import { meetupPlaces } from '@campus-market/core/meetup-advice';
import type { Order } from '@campus-market/core/orders';
import type { ReactElement } from 'react';
import { otherSide } from '@/parts/order-words';
import { isOffCampusClock } from '@/platform/campus-time';
import { useMe } from '@/platform/me';
import { useOnline } from '@/platform/online';
import { useNow } from '@/platform/use-now';
import { useOrderStep } from '@/queries/order-steps';
import { ErrorBanner } from '@/ui/error-banner';
import { FactCard } from '@/ui/fact-card';
import { Text } from '@/ui/text';
import { useCramped } from '@/ui/use-cramped';
import { SlotTiles } from './slot-tiles';

/** The seller's next free times. A tap proposes one. */
export function SlotsCard({ handOff, order }: { handOff: HandOff; order: Order }): ReactElement | null {
  const { meetupSpots, timeZone } = useMe().campus;
  const online = useOnline();
  const now = useNow();
  const inOneRow = useCramped() ? 2 : 3;
  const proposal = useOrderStep(order.id, 'propose');
  const place = order.meetup?.place ?? meetupPlaces(handOff, meetupSpots)[0];
  const slots = handOff.slots.filter((slot) => new Date(slot) > now);
  if (!place || !slots[0]) return null;

  const whoIsFree = order.role === 'buyer' ? `The ${otherSide(order)} is free` : 'Your free times';
  return (
    <FactCard
      icon="time"
      title={handOff.pickup?.times.length ? whoIsFree : 'Suggest a time in a tap'}
      detail={place}
    >
      <SlotTiles
        slots={slots.slice(0, inOneRow)}
        now={now}
        disabled={!online || proposal.isPending}
        onPress={(startsAt) => proposal.mutate({ place, startsAt })}
      />
      {isOffCampusClock(slots[0], timeZone) && (
        <Text variant="caption" center>
          In campus time
        </Text>
      )}
      <ErrorBanner error={proposal.error} />
    </FactCard>
  );
}
