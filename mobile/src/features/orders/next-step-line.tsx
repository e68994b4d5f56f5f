import type { Order } from '@campus-market/core/orders';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMe } from '@/platform/me';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { colors, space } from '@/ui/theme';
import { nextStepWords } from './next-step-words';

const ON_PAGE = { mine: 'accent', theirs: 'secondary' } as const;
const ON_INK = { mine: 'accentOnInk', theirs: 'onInk' } as const;

/** The last line of an order's card: who acts next. */
export function NextStepLine({ order, onInk }: { order: Order; onInk?: boolean }): ReactElement | null {
  const words = nextStepWords(order, useMe().campus.timeZone, new Date());
  if (!words) return null;
  const color = (onInk ? ON_INK : ON_PAGE)[order.needsMe ? 'mine' : 'theirs'];
  return (
    <View style={[styles.line, onInk && styles.onInk]}>
      <Icon name={order.needsMe ? 'arrow-forward-circle' : 'time-outline'} size={18} color={color} />
      <Text variant={onInk ? 'strong' : 'control'} color={color} style={styles.words}>
        {words}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginTop: space.xs,
    paddingTop: 10,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  onInk: { paddingTop: space.md, borderTopColor: colors.trackOnInk },
  words: { flex: 1 },
});
