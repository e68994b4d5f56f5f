import type { Order } from '@campus-market/core/orders';
import { daysUntil, formatDueDate } from '@campus-market/core/rentals';
import { format } from 'date-fns/format';
import { type ReactElement, useState } from 'react';
import { dueWords } from '@/parts/due-words';
import { useMe } from '@/platform/me';
import { useOrderStep } from '@/queries/order-steps';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { ErrorBanner } from '@/ui/error-banner';
import { FactCard } from '@/ui/fact-card';
import { Sheet } from '@/ui/sheet';
import { EmptyState } from '@/ui/states';
import { toast } from '@/ui/toast';
import { reportOrder } from './report-order';

function ReturnSheet({ order, onClose }: { order: Order; onClose: () => void }): ReactElement {
  const { mutate, isPending, variables, error } = useOrderStep(order.id, 'return');

  function choice(label: string, relist: boolean): ReactElement {
    const onSuccess = (): void => {
      onClose();
      toast(relist ? 'Returned, and back on the feed' : 'Return confirmed');
    };
    return (
      <Button
        label={label}
        variant={relist ? 'primary' : 'secondary'}
        needsNetwork
        disabled={isPending}
        loading={isPending && variables.relist === relist}
        onPress={() => mutate({ relist }, { onSuccess })}
      />
    );
  }

  return (
    <Sheet
      visible
      title="Confirm return"
      onClose={onClose}
      footer={
        <>
          {choice('List again', true)}
          {choice('Keep it', false)}
        </>
      }
    >
      <EmptyState
        icon="book-outline"
        title="Got your book back?"
        message={`Either choice ends the rental of “${order.listing.title}”. List again puts it back on the feed.`}
      />
      <ErrorBanner error={error} />
    </Sheet>
  );
}

export function RentalCard({ order, dueDate }: { order: Order; dueDate: string }): ReactElement {
  const { timeZone } = useMe().campus;
  const [returning, setReturning] = useState(false);
  const due = `Due ${formatDueDate(dueDate)}`;
  const closedAsLost = order.dispute?.resolution === 'close_lost';
  const countdown = closedAsLost ? 'Closed as lost' : dueWords(daysUntil(dueDate, timeZone, new Date()));
  return (
    <FactCard
      icon="book"
      title={order.returnedAt ? `Returned ${format(order.returnedAt, 'MMMM d, yyyy')}` : due}
      detail={order.returnedAt ? due : countdown}
    >
      <ButtonRow>
        {order.actions.includes('confirm_return') && (
          <Button
            label="Confirm return"
            variant={order.overdue || order.nextStep === 'meet' ? 'primary' : 'secondary'}
            small
            needsNetwork
            onPress={() => setReturning(true)}
          />
        )}
        {order.disputeReasons.includes('not_returned') && (
          <Button
            label="Not returned"
            spokenLabel="Report as not returned"
            variant="danger"
            small
            onPress={() => reportOrder(order.id, 'not_returned')}
          />
        )}
      </ButtonRow>
      {returning && <ReturnSheet order={order} onClose={() => setReturning(false)} />}
    </FactCard>
  );
}
