import { formatCents, parsePrice, PLATFORM_FEE_PERCENT, priceOrder } from '@campus-market/core/money';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EarnsPoints } from '@/parts/earns-points';
import { useFees } from '@/queries/fees';
import { Card } from '@/ui/card';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';

function Fee({ label, cents }: { label: string; cents: number }): ReactElement {
  return (
    <View style={styles.line}>
      <Text variant="subtitle">{label}</Text>
      <Text variant="subtitle">−{formatCents(cents)}</Text>
    </View>
  );
}

/** What the seller is paid for the price as it is typed. */
export function PayoutPreview({ price }: { price: string }): ReactElement {
  const fees = useFees();
  const parsed = parsePrice(price);
  const amounts = parsed.ok && priceOrder({ itemCents: parsed.cents, paypalFeeCents: fees?.paypalFeeCents });
  return (
    <Card>
      {amounts ? (
        <>
          <Text variant="section" color="success" aria-live="polite">
            You get {formatCents(amounts.payoutCents)}
          </Text>
          <Fee label={`Transaction fee (${PLATFORM_FEE_PERCENT}%)`} cents={amounts.platformFeeCents} />
          <Fee label="PayPal fee" cents={amounts.paypalFeeCents} />
        </>
      ) : (
        <Text variant="subtitle">Listing is free. Enter a price to see what you get after fees.</Text>
      )}
      <EarnsPoints role="seller" />
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', justifyContent: 'space-between', gap: space.md },
});
