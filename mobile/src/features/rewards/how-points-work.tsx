import { LEVELS } from '@campus-market/core/levels';
import { formatCents } from '@campus-market/core/money';
import { CENTS_PER_REWARD, POINTS_PER_REWARD, POINTS_PER_TRADE } from '@campus-market/core/points';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/ui/icon';
import { IconDisc } from '@/ui/icon-disc';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';

const RULES: { icon: IconName; title: string; detail: string }[] = [
  {
    icon: 'swap-horizontal',
    title: `Earn ${POINTS_PER_TRADE} points a trade`,
    detail:
      'Buying, selling and renting all count, at any price. Both of you earn once the item is handed over and the seller is paid.',
  },
  {
    icon: 'ribbon-outline',
    title: 'Reach levels that others see',
    detail: `${LEVELS.slice(1)
      .map(({ name, points }) => `${name} at ${points}`)
      .join(', ')}. Redeeming never lowers your level.`,
  },
  {
    icon: 'gift-outline',
    title: `Redeem ${POINTS_PER_REWARD} for ${formatCents(CENTS_PER_REWARD)}`,
    detail: `Points become credit ${POINTS_PER_REWARD} at a time, whenever you like. Neither ever expires.`,
  },
  {
    icon: 'wallet-outline',
    title: 'Spend it at checkout',
    detail: 'Credit can cover the whole price, and the seller is paid just the same.',
  },
  {
    icon: 'arrow-undo-outline',
    title: 'If an order falls through',
    detail: 'Credit you spent comes back as credit. A refund takes back the points that the order earned.',
  },
];

export function HowPointsWork({ visible, onClose }: { visible: boolean; onClose: () => void }): ReactElement {
  return (
    <Sheet visible={visible} title="How points work" onClose={onClose}>
      {RULES.map(({ icon, title, detail }) => (
        <View key={title} style={styles.rule}>
          <IconDisc icon={icon} tone="ink" />
          <View style={styles.words}>
            <Text variant="heading" level={2}>
              {title}
            </Text>
            <Text variant="subtitle">{detail}</Text>
          </View>
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  rule: { flexDirection: 'row', gap: space.lg, marginTop: space.sm },
  words: { flex: 1, gap: 2 },
});
