import { CANCEL_REASON_LABELS, type CancelReason } from '@campus-market/core/cancelling';
import { formatCents } from '@campus-market/core/money';
import type { Order } from '@campus-market/core/orders';
import { sumOf } from '@campus-market/core/purchase';
import { type ReactElement, useState } from 'react';
import { otherSide } from '@/parts/order-words';
import { messageOf } from '@/platform/api-error';
import { counted } from '@/platform/counted';
import { useOrderStep } from '@/queries/order-steps';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Chip } from '@/ui/chip';
import { ChipRow } from '@/ui/chip-row';
import { Field } from '@/ui/field';
import { Sheet } from '@/ui/sheet';
import { toast } from '@/ui/toast';
import { type ItemsSheetProps, TickedItems, useTicks } from './ticked-items';

const REASONS: Record<Order['role'], CancelReason[]> = {
  buyer: ['changed_mind', 'no_time', 'no_reply', 'not_as_described', 'other'],
  seller: ['unavailable', 'no_time', 'no_reply', 'changed_mind', 'other'],
};

function consequences(order: Order, ticked: Order[], reason: CancelReason | null): string {
  if (order.role === 'seller') {
    const listing = reason === 'unavailable' ? 'stays off the feed, in My listings' : 'is listed again';
    return `The ${otherSide(order)} is refunded in full, and what you cancel ${listing}.`;
  }
  const [toCard, toCredit] = [sumOf(ticked, 'chargedCents'), sumOf(ticked, 'creditAppliedCents')];
  const returns = [
    toCard > 0 && `${formatCents(toCard)} goes back to your card`,
    toCredit > 0 && `${formatCents(toCredit)} goes back to your credit`,
  ];
  return `${returns.filter(Boolean).join(' and ')}.`;
}

export function CancelSheet({ order, items, onClose }: ItemsSheetProps): ReactElement {
  const cancellation = useOrderStep(order.id, 'cancel');
  const ticks = useTicks(items, true);
  const { ticked } = ticks;
  const [reason, setReason] = useState<CancelReason | null>(order.excuse);
  const [isAsked, setAsked] = useState(false);
  const isExcused = ticked.every(({ excuse }) => excuse);

  function cancel(): void {
    setAsked(true);
    // A toast, because this sheet is gone once the order can no longer be cancelled.
    if (reason)
      cancellation.mutate(
        { orderIds: ticked.map(({ id }) => id), reason },
        { onSuccess: onClose, onError: (error) => toast(messageOf(error)) },
      );
  }

  return (
    <Sheet
      visible
      title={items.length > 1 ? 'Cancel which items?' : 'Cancel this order?'}
      onClose={onClose}
      footer={
        <Button
          label={items.length > 1 ? `Yes, cancel ${counted(ticked.length, 'item')}` : 'Yes, cancel'}
          variant="danger"
          needsNetwork
          disabled={ticked.length === 0}
          loading={cancellation.isPending}
          onPress={cancel}
        />
      }
    >
      <TickedItems {...ticks} />
      <Field label="Why?" error={isAsked && !reason ? 'Choose a reason.' : undefined}>
        <ChipRow>
          {[...new Set([...(order.excuse ? [order.excuse] : []), ...REASONS[order.role]])].map((one) => (
            <Chip
              key={one}
              label={CANCEL_REASON_LABELS[one]}
              selected={one === reason}
              onPress={() => setReason(one)}
            />
          ))}
        </ChipRow>
      </Field>
      {ticked.length > 0 && (
        <Banner
          tone={isExcused ? 'success' : 'neutral'}
          title={isExcused ? 'This won’t count against you' : undefined}
          message={consequences(order, ticked, reason)}
        />
      )}
    </Sheet>
  );
}
