import type { Order } from '@campus-market/core/orders';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { confirm } from '@/ui/confirm';
import { ErrorBanner } from '@/ui/error-banner';
import { space } from '@/ui/theme';
import { ButtonRow } from './button-row';
import { EnterCodeSheet } from './enter-code-sheet';
import { otherSide } from './next-step-words';
import { useOrderStep } from './order-steps';
import { PickupSheet } from './pickup-sheet';
import { reportOrder } from './report-order';

function BuyerHandOff({ order }: { order: Order }): ReactElement {
  const [by, setBy] = useState<'button' | 'code' | null>(null);
  return (
    <View style={styles.block}>
      <ButtonRow>
        <Button label="Confirm pick-up" small needsNetwork onPress={() => setBy('button')} />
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
      {order.sellerDroppedAt && order.disputeReasons.includes('not_received') && (
        <Button
          label="I didn’t receive it"
          variant="plain"
          small
          onPress={() => reportOrder(order.id, 'not_received')}
        />
      )}
      {by && <PickupSheet order={order} by={by} onClose={() => setBy(null)} />}
    </View>
  );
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
    <View style={styles.block}>
      {order.buyerPickedAt ? (
        <Banner tone="success" message={`The ${other} has confirmed pick-up. You can let go of the item.`} />
      ) : (
        <Banner
          icon="hand-left-outline"
          message={`Keep the item until this screen shows that the ${other} has confirmed.`}
        />
      )}
      <ButtonRow>
        {order.actions.includes('confirm_dropoff') && (
          <Button
            label="Confirm drop-off"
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
    </View>
  );
}

/** The two ways to confirm, for whichever side may still use them. */
export function HandOff({ order }: { order: Order }): ReactElement | null {
  const { role, actions, status } = order;
  if (role === 'buyer') return actions.includes('confirm_pickup') ? <BuyerHandOff order={order} /> : null;
  const open = status === 'paid' || actions.includes('confirm_dropoff') || actions.includes('enter_code');
  return open ? <SellerHandOff order={order} /> : null;
}

const styles = StyleSheet.create({
  block: { gap: space.sm },
});
