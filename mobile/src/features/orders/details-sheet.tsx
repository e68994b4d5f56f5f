import { formatCents } from '@campus-market/core/money';
import type { Order } from '@campus-market/core/orders';
import { daysUntil, formatDueDate } from '@campus-market/core/rentals';
import { type ReactElement, useState } from 'react';
import { BlockButton } from '@/features/students/block-button';
import { dueWords } from '@/parts/due-words';
import { campusDay } from '@/platform/campus-time';
import { useMe } from '@/platform/me';
import { useNow } from '@/platform/use-now';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { FactCard } from '@/ui/fact-card';
import { HeroCard } from '@/ui/hero-card';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { ListedItem } from './listed-item';
import { moneyState } from './money-state';
import { OrderItem } from './order-item';
import { Receipt } from './receipt';
import { Timeline } from './timeline';

function Loan({ order, dueDate }: { order: Order; dueDate: string }): ReactElement {
  const { timeZone } = useMe().campus;
  const now = useNow();

  function standing(): string {
    if (order.returnedAt) return `Returned ${campusDay(order.returnedAt, timeZone)}`;
    if (order.dispute?.resolution === 'close_lost') return 'Closed as lost';
    return order.handedOffAt ? dueWords(daysUntil(dueDate, timeZone, now)) : 'Not handed over yet';
  }

  return <FactCard icon="book" title={`Due ${formatDueDate(dueDate)}`} detail={standing()} />;
}

function OrderDetails({ order }: { order: Order }): ReactElement {
  const { label, cents, where, progress } = moneyState(order);
  return (
    <>
      <OrderItem order={order} />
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
      </HeroCard>
      {order.rentalDueDate && !order.cancelledAt && <Loan order={order} dueDate={order.rentalDueDate} />}
      <Receipt order={order} />
      <Timeline order={order} />
      <ListedItem item={order.listing} />
      <BlockButton username={order.otherUsername} />
    </>
  );
}

interface ItemChoiceProps {
  items: Order[];
  onChoose: (id: string) => void;
}

export function ItemChoice({ items, onChoose }: ItemChoiceProps): ReactElement[] {
  return items.map((order) => (
    <Card key={order.id} onPress={() => onChoose(order.id)}>
      <OrderItem order={order} />
    </Card>
  ));
}

/** Each order's money, receipt and timeline. Of several, one is chosen first. */
export function DetailsSheet({ items, onClose }: { items: Order[]; onClose: () => void }): ReactElement {
  const [chosenId, setChosenId] = useState<string>();
  const chosen = items.length === 1 ? items[0] : items.find(({ id }) => id === chosenId);
  return (
    <Sheet
      visible
      title="Details"
      onClose={onClose}
      actions={
        chosenId ? (
          <Button label="All items" variant="plain" small onPress={() => setChosenId(undefined)} />
        ) : null
      }
    >
      {chosen ? <OrderDetails order={chosen} /> : <ItemChoice items={items} onChoose={setChosenId} />}
    </Sheet>
  );
}
