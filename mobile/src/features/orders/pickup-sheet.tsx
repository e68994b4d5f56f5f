import { formatCents } from '@campus-market/core/money';
import type { Order } from '@campus-market/core/orders';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useOrderStep } from '@/queries/order-steps';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { CheckRow } from '@/ui/check-row';
import { ErrorBanner } from '@/ui/error-banner';
import { Sheet } from '@/ui/sheet';

import { space } from '@/ui/theme';
import { checklistOf } from './checklist';
import { HandOffCode } from './hand-off-code';
import { otherSide } from './next-step-words';
import { OrderItem } from './order-item';
import { reportOrder } from './report-order';

interface PickupSheetProps {
  order: Order;
  /** How the buyer means to confirm. Both ways pass the same checklist and warning first. */
  by: 'button' | 'code';
  onClose: () => void;
}

export function PickupSheet({ order, by, onClose }: PickupSheetProps): ReactElement {
  const confirmation = useOrderStep(order.id, 'confirm');
  const [ticked, setTicked] = useState<Record<string, boolean>>({});
  const [showsCode, setShowsCode] = useState(false);
  const other = otherSide(order);

  function reportProblem(): void {
    onClose();
    reportOrder(order.id, 'not_as_described');
  }

  const footer =
    by === 'code' ? (
      <Button label="It’s all good, show the code" onPress={() => setShowsCode(true)} />
    ) : (
      <Button
        label={`Confirm and pay the ${other}`}
        needsNetwork
        loading={confirmation.isPending}
        onPress={() => confirmation.mutate({}, { onSuccess: onClose })}
      />
    );

  return (
    <Sheet
      visible
      title={showsCode ? 'Hand-off code' : 'Check before you confirm'}
      onClose={onClose}
      footer={!showsCode && footer}
    >
      {showsCode ? (
        <HandOffCode order={order} />
      ) : (
        <>
          <OrderItem order={order} />
          <Card style={styles.checklist}>
            {checklistOf(order.listing).map((line) => (
              <CheckRow
                key={line}
                label={line}
                checked={ticked[line] ?? false}
                onChange={(checked) => setTicked({ ...ticked, [line]: checked })}
              />
            ))}
          </Card>
          <Banner
            tone="warning"
            title={`${by === 'code' ? 'The code' : 'Confirming'} pays the ${other}`}
            message={`It releases your ${formatCents(order.itemCents)}, and you can no longer cancel. Go on only if you have the item.`}
          />
          <ErrorBanner error={confirmation.error} />
          {order.disputeReasons.includes('not_as_described') && (
            <Button label="It’s not as described" variant="plain" small onPress={reportProblem} />
          )}
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  checklist: { gap: 0, paddingVertical: space.sm },
});
