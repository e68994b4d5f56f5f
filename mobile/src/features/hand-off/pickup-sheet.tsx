import { formatCents } from '@campus-market/core/money';
import type { Order } from '@campus-market/core/orders';
import { sumOf } from '@campus-market/core/purchase';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { otherSide } from '@/parts/order-words';
import { reportOrder } from '@/parts/report-order';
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
import { type ItemsSheetProps, TickedItems, useTicks } from './ticked-items';

function Checklist({ order }: { order: Order }): ReactElement {
  const [checked, setChecked] = useState<Record<string, boolean>>({});
  return (
    <Card style={styles.checklist}>
      {checklistOf(order.listing).map((line) => (
        <CheckRow
          key={line}
          label={line}
          checked={checked[line] ?? false}
          onChange={(now) => setChecked({ ...checked, [line]: now })}
        />
      ))}
    </Card>
  );
}

/** `by` is how the buyer means to confirm. Both ways pass the same check and warning first. */
export function PickupSheet({
  order,
  items,
  by,
  onClose,
}: ItemsSheetProps & { by: 'button' | 'code' }): ReactElement {
  const confirmation = useOrderStep(order.id, 'confirm');
  const ticks = useTicks(items, true);
  const { ticked } = ticks;
  const [showsCode, setShowsCode] = useState(false);
  const other = otherSide(order);

  const wasScanned = showsCode && ticked.length === 0;
  useEffect(() => {
    if (wasScanned) onClose();
  }, [wasScanned, onClose]);

  function reportProblem(): void {
    onClose();
    reportOrder(order.id, 'not_as_described');
  }

  if (showsCode) {
    return (
      <Sheet visible title="Hand-off code" onClose={onClose}>
        <HandOffCode items={ticked} other={other} />
      </Sheet>
    );
  }
  const footer =
    by === 'code' ? (
      <Button
        label="It’s all good, show the code"
        disabled={ticked.length === 0}
        onPress={() => setShowsCode(true)}
      />
    ) : (
      <Button
        label={`Confirm and pay the ${other}`}
        needsNetwork
        disabled={ticked.length === 0}
        loading={confirmation.isPending}
        onPress={() =>
          confirmation.mutate({ items: ticked.map(({ id }) => ({ orderId: id })) }, { onSuccess: onClose })
        }
      />
    );
  return (
    <Sheet
      visible
      title={items.length > 1 ? 'Tick what you take' : 'Check before you confirm'}
      onClose={onClose}
      footer={footer}
    >
      <TickedItems {...ticks} />
      {items.length === 1 && <Checklist order={order} />}
      <Banner
        tone="warning"
        title={`${by === 'code' ? 'The code' : 'Confirming'} pays the ${other}`}
        message={`It releases your ${formatCents(sumOf(ticked, 'itemCents'))}, and you can no longer cancel. Go on only if you have ${items.length > 1 ? 'every ticked item' : 'the item'}.`}
      />
      <ErrorBanner error={confirmation.error} />
      {items.length === 1 && order.disputeReasons.includes('not_as_described') && (
        <Button label="It’s not as described" variant="plain" small onPress={reportProblem} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  checklist: { gap: 0, paddingVertical: space.sm },
});
