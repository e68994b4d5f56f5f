import type { Order } from '@campus-market/core/orders';
import { type ReactElement, useState } from 'react';
import { useOrderStep } from '@/queries/order-steps';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { confirm } from '@/ui/confirm';
import { ErrorBanner } from '@/ui/error-banner';
import { FactCard } from '@/ui/fact-card';
import { CancelButton } from './cancel-button';
import { EnterCodeSheet } from './enter-code-sheet';
import { otherSide } from './next-step-words';
import { PickupSheet } from './pickup-sheet';
import { reportOrder } from './report-order';

/** Cancelling until the first confirmation, and a dispute after it. */
function wayOut(order: Order): ReactElement | undefined {
  // A missed meet-up's own card offers Cancel.
  if (order.actions.includes('cancel')) {
    return order.meetup?.state === 'missed' ? undefined : <CancelButton order={order} variant="plain" />;
  }
  const [reason, label] =
    order.role === 'buyer'
      ? (['not_received', 'I didn’t receive it'] as const)
      : (['buyer_wont_confirm', `The ${otherSide(order)} won’t confirm`] as const);
  if (!order.disputeReasons.includes(reason)) return undefined;
  return <Button label={label} variant="plain" small onPress={() => reportOrder(order.id, reason)} />;
}

/** While the meet-up is still being planned, confirming is not the main thing to do. */
function emphasis({ nextStep }: Order): 'primary' | 'secondary' {
  return nextStep === 'meet' || nextStep === 'confirm' ? 'primary' : 'secondary';
}

function BuyerHandOff({ order }: { order: Order }): ReactElement {
  const [by, setBy] = useState<'button' | 'code' | null>(null);
  return (
    <FactCard
      icon="swap-horizontal"
      title={order.sellerDroppedAt ? `The ${otherSide(order)} confirmed drop-off` : 'When you meet'}
      detail="Check the item before you confirm."
      link={wayOut(order)}
    >
      <ButtonRow>
        <Button
          label="Confirm pick-up"
          variant={emphasis(order)}
          small
          needsNetwork
          onPress={() => setBy('button')}
        />
        {order.handoffCode && (
          <Button
            label="Show code"
            icon="keypad-outline"
            variant="secondary"
            small
            onPress={() => setBy('code')}
          />
        )}
      </ButtonRow>
      {by && <PickupSheet order={order} by={by} onClose={() => setBy(null)} />}
    </FactCard>
  );
}

function sellerAdvice(order: Order): { title: string; detail: string } {
  const other = otherSide(order);
  if (order.buyerPickedAt)
    return { title: `The ${other} confirmed pick-up`, detail: 'You can let go of the item.' };
  return {
    title: order.sellerDroppedAt ? 'You confirmed drop-off' : 'When you meet',
    detail: `Keep the item until this screen shows that the ${other} has confirmed.`,
  };
}

function SellerHandOff({ order }: { order: Order }): ReactElement {
  const confirmation = useOrderStep(order.id, 'confirm');
  const [entersCode, setEntersCode] = useState(false);
  const other = otherSide(order);

  async function confirmDropOff(): Promise<void> {
    const agreed = await confirm({
      title: 'Confirm drop-off?',
      message: order.buyerPickedAt
        ? `The ${other} has confirmed pick-up, so this sends your payout.`
        : `You are paid once the ${other} confirms too. After this, neither of you can cancel.`,
      confirmLabel: 'Yes, confirm',
      cancelLabel: 'Not yet',
    });
    if (agreed) confirmation.mutate({});
  }

  return (
    <FactCard icon="swap-horizontal" {...sellerAdvice(order)} link={wayOut(order)}>
      <ButtonRow>
        {order.actions.includes('confirm_dropoff') && (
          <Button
            label="Confirm drop-off"
            variant={emphasis(order)}
            small
            needsNetwork
            loading={confirmation.isPending}
            onPress={confirmDropOff}
          />
        )}
        {order.actions.includes('enter_code') && !order.buyerPickedAt && (
          <Button
            label="Enter code"
            icon="keypad-outline"
            variant="secondary"
            small
            needsNetwork
            onPress={() => setEntersCode(true)}
          />
        )}
      </ButtonRow>
      {!order.sellerDroppedAt && <ErrorBanner error={confirmation.error} />}
      {entersCode && <EnterCodeSheet order={order} onClose={() => setEntersCode(false)} />}
    </FactCard>
  );
}

/** The two ways to confirm, for whichever side may still use them. */
export function HandOff({ order }: { order: Order }): ReactElement | null {
  const { role, actions, status } = order;
  if (role === 'buyer') return actions.includes('confirm_pickup') ? <BuyerHandOff order={order} /> : null;
  const open = status === 'paid' || actions.includes('confirm_dropoff') || actions.includes('enter_code');
  return open ? <SellerHandOff order={order} /> : null;
}
