import { type CodedItem, readHandOffQr } from '@campus-market/core/hand-off-qr';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { otherSide } from '@/parts/order-words';
import { Scanner } from '@/parts/scanner';
import { isApiError } from '@/platform/api-error';
import { useOrderStep } from '@/queries/order-steps';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { ErrorBanner } from '@/ui/error-banner';
import { Sheet } from '@/ui/sheet';
import { space } from '@/ui/theme';
import { CodeForm } from './code-form';
import type { ItemsSheetProps } from './ticked-items';

/** Takes the buyer's code, by camera or by hand, which confirms for both sides. */
export function ScanSheet({ order, items, onClose }: ItemsSheetProps): ReactElement {
  const { mutate, reset, isPending, error, variables } = useOrderStep(order.id, 'confirm');
  const [typing, setTyping] = useState(false);
  const [isForeign, setForeign] = useState(false);
  const other = otherSide(order);
  const isWrong = isApiError(error, 'wrong_code');

  function send(coded: CodedItem[]): void {
    // The code that was just refused would only cost another try.
    if (isWrong && JSON.stringify(coded) === JSON.stringify(variables?.items)) return;
    mutate({ items: coded }, { onSuccess: onClose });
  }

  function handleScan(text: string): void {
    const coded = readHandOffQr(
      text,
      items.map(({ id }) => id),
    );
    setForeign(coded.length === 0);
    if (coded.length > 0) send(coded);
    else reset();
  }

  if (items.every(({ codeAttemptsLeft }) => codeAttemptsLeft === 0)) {
    return (
      <Sheet visible title="Hand-off code" onClose={onClose}>
        <Banner
          tone="danger"
          message={`Too many wrong codes. Confirm drop-off instead, and ask the ${other} to confirm pick-up.`}
        />
      </Sheet>
    );
  }
  return (
    <Sheet visible title="Hand-off code" onClose={onClose}>
      {isForeign && !typing && <Banner tone="danger" message="That code isn’t for this order." />}
      <ErrorBanner
        error={error}
        onRetry={variables && !isWrong ? () => mutate(variables, { onSuccess: onClose }) : undefined}
      />
      {typing ? (
        <CodeForm items={items} busy={isPending} onSubmit={send} />
      ) : (
        <View style={styles.ways}>
          <Scanner
            type="qr"
            hint={isPending ? 'Confirming…' : `Ask the ${other} to tap Show code.`}
            onScan={handleScan}
          />
          <Button
            label="Enter code"
            icon="keypad-outline"
            variant="secondary"
            small
            onPress={() => setTyping(true)}
          />
        </View>
      )}
      <Banner tone="warning" message="Let go only once this screen shows the confirmation." />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  ways: { gap: space.sm },
});
