import { formatCents } from '@campus-market/core/money';
import type { Order } from '@campus-market/core/orders';
import type { ReactElement } from 'react';
import { messageOf } from '@/platform/api-error';
import { useOrderStep } from '@/queries/order-steps';
import { Button } from '@/ui/button';
import { confirm } from '@/ui/confirm';
import { toast } from '@/ui/toast';
import { otherSide } from './next-step-words';

function consequences(order: Order): string {
  if (order.role === 'seller')
    return `The ${otherSide(order)} is refunded in full, and your listing goes back on the feed.`;
  const returns = [
    order.chargedCents > 0 && `${formatCents(order.chargedCents)} goes back to your card`,
    order.creditAppliedCents > 0 && `${formatCents(order.creditAppliedCents)} goes back to your credit`,
  ];
  return `${returns.filter(Boolean).join(' and ')}. The item goes back on the feed.`;
}

export function CancelButton({
  order,
  variant,
}: {
  order: Order;
  variant: 'plain' | 'danger';
}): ReactElement {
  const cancellation = useOrderStep(order.id, 'cancel');

  async function cancel(): Promise<void> {
    const agreed = await confirm({
      title: 'Cancel this order?',
      message: consequences(order),
      confirmLabel: 'Yes, cancel',
      cancelLabel: 'Keep order',
      danger: true,
    });
    // A toast, because this button is gone once the order can no longer be cancelled.
    if (agreed) toast(await cancellation.mutateAsync(undefined).then(() => 'Order cancelled', messageOf));
  }

  return (
    <Button
      label="Cancel order"
      variant={variant}
      small
      needsNetwork
      loading={cancellation.isPending}
      onPress={cancel}
    />
  );
}
