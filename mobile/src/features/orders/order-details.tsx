import { formatCents } from '@campus-market/core/money';
import type { Order } from '@campus-market/core/orders';
import { type ReactElement, useState } from 'react';
import { PointsEarned } from '@/features/rewards/points-earned';
import { HeroCard } from '@/ui/hero-card';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';

import { HandOff } from './hand-off';
import { ListedItemSheet } from './listed-item-sheet';
import { MeetupCard } from './meetup-card';
import { moneyState } from './money-state';
import { NextStepLine } from './next-step-line';
import { OrderAlert } from './order-alert';
import { OrderItem } from './order-item';
import { Receipt } from './receipt';
import { RentalCard } from './rental-card';
import { Timeline } from './timeline';

function MoneyCard({ order }: { order: Order }): ReactElement {
  const { label, cents, where, progress } = moneyState(order);
  return (
    <HeroCard
      label={label}
      figure={formatCents(cents)}
      progress={progress === null ? undefined : { value: progress, label: where }}
    >
      {progress === null && (
        <Text variant="caption" color="mutedOnHero">
          {where}
        </Text>
      )}
      <NextStepLine order={order} onHero />
    </HeroCard>
  );
}

/** All that stands above an order's chat. */
export function OrderDetails({ order }: { order: Order }): ReactElement {
  const [showsListing, setShowsListing] = useState(false);
  const { actions, status, meetup, rentalDueDate } = order;
  const live = status !== 'cancelled';
  // Once one side has confirmed they have met, and a slot that is over was not missed.
  const met = !order.handedOffAt && Boolean(order.sellerDroppedAt ?? order.buyerPickedAt);

  const showsMeetup = actions.includes('arrange_meetup') && !(met && meetup?.state === 'missed');
  const meetupCard = showsMeetup && <MeetupCard order={order} />;
  const stillPlanning = !met && !order.handedOffAt;
  return (
    <>
      <Touchable onPress={() => setShowsListing(true)}>
        <OrderItem order={order} trailing={<Icon name="chevron-forward" size={18} color="secondary" />} />
      </Touchable>
      <OrderAlert order={order} />
      <MoneyCard order={order} />
      {live && order.completedAt && <PointsEarned orderId={order.id} />}
      {stillPlanning && meetupCard}
      <HandOff order={order} />
      {live && rentalDueDate && <RentalCard order={order} dueDate={rentalDueDate} />}
      {!stillPlanning && meetupCard}
      <Timeline order={order} />
      <Receipt order={order} />
      {showsListing && <ListedItemSheet item={order.listing} onClose={() => setShowsListing(false)} />}
    </>
  );
}
