import { handOffQrText } from '@campus-market/core/hand-off-qr';
import type { Order } from '@campus-market/core/orders';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/ui/banner';
import { HeroCard } from '@/ui/hero-card';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { QrCode } from './qr-code';

const spaced = (code: string): string => `${code.slice(0, 3)} ${code.slice(3)}`;

export function HandOffCode({ items, other }: { items: Order[]; other: string }): ReactElement {
  const coded = items.flatMap(({ id, handoffCode, listing }) =>
    handoffCode ? { orderId: id, code: handoffCode, title: listing.title } : [],
  );
  return (
    <>
      <HeroCard label={`Let the ${other} scan this`}>
        <View style={styles.code}>
          <QrCode text={handOffQrText(coded)} label="Hand-off QR code" />
        </View>
        {coded.map(({ orderId, code, title }) => (
          <View key={orderId} style={styles.line}>
            {coded.length > 1 && (
              <Text variant="subtitle" color="mutedOnHero" numberOfLines={1} style={styles.title}>
                {title}
              </Text>
            )}
            <Text
              variant={coded.length > 1 ? 'section' : 'figure'}
              color="accentOnHero"
              style={styles.digits}
            >
              {spaced(code)}
            </Text>
          </View>
        ))}
      </HeroCard>
      <Banner
        tone="warning"
        message="Show it only in person, never in the chat. It works without a signal."
      />
    </>
  );
}

const styles = StyleSheet.create({
  code: { paddingVertical: space.sm },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.md },
  title: { flex: 1 },
  digits: { letterSpacing: 2, fontVariant: ['tabular-nums'] },
});
