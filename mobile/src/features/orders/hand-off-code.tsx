import type { Order } from '@campus-market/core/orders';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '@/ui/banner';
import { HeroCard } from '@/ui/hero-card';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { otherSide } from './next-step-words';

export function HandOffCode({ order }: { order: Order }): ReactElement {
  const code = order.handoffCode;
  const other = otherSide(order);
  if (!code)
    return <Banner tone="warning" message="This code no longer works. Use Confirm pick-up instead." />;
  return (
    <>
      <HeroCard label={`Show this to the ${other}`}>
        <Text color="accentOnHero" center adjustsFontSizeToFit numberOfLines={1} style={styles.code}>
          {code.slice(0, 3)} {code.slice(3)}
        </Text>
        <Text variant="subtitle" color="mutedOnHero">
          When {order.otherUsername} types it in, the hand-off is confirmed for you both. Your phone needs no
          signal.
        </Text>
      </HeroCard>
      <Banner tone="warning" message="Show it only in person. Never send it in the chat." />
    </>
  );
}

const styles = StyleSheet.create({
  code: {
    paddingVertical: space.xl,
    fontSize: 52,
    lineHeight: 60,
    fontWeight: '700',
    letterSpacing: 3,
    fontVariant: ['tabular-nums'],
  },
});
