import type { ReactElement } from 'react';
import { otherSide } from '@/parts/order-words';
import { useOrderStep } from '@/queries/order-steps';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { ErrorBanner } from '@/ui/error-banner';
import { Sheet } from '@/ui/sheet';
import { type ItemsSheetProps, TickedItems, useTicks } from './ticked-items';

export function DropoffSheet({ order, items, onClose }: ItemsSheetProps): ReactElement {
  const confirmation = useOrderStep(order.id, 'confirm');
  // What the buyer left behind should stay cancellable.
  const picked = items.filter(({ buyerPickedAt }) => buyerPickedAt);
  const ticks = useTicks(picked.length > 0 ? picked : items, true);
  const other = otherSide(order);
  return (
    <Sheet
      visible
      title="Confirm drop-off?"
      onClose={onClose}
      footer={
        <Button
          label="Yes, confirm"
          needsNetwork
          disabled={ticks.ticked.length === 0}
          loading={confirmation.isPending}
          onPress={() =>
            confirmation.mutate(
              { items: ticks.ticked.map(({ id }) => ({ orderId: id })) },
              { onSuccess: onClose },
            )
          }
        />
      }
    >
      <TickedItems {...ticks} />
      {picked.length > 0 ? (
        <Banner tone="success" message={`The ${other} has confirmed pick-up, so this starts your payout.`} />
      ) : (
        <Banner
          tone="warning"
          message={`You are paid once the ${other} confirms too, so let go only then. After this, neither of you can cancel.`}
        />
      )}
      <ErrorBanner error={confirmation.error} />
    </Sheet>
  );
}
