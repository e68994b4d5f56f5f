import type { Order } from '@campus-market/core/orders';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMe } from '@/platform/me';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { colors, space } from '@/ui/theme';
import { nextStepWords } from './next-step-words';

/** The last line of an order's card: who acts next. */
export function NextStepLine({ order, onInk }: { order: Order; onInk?: boolean }): ReactElement | null {
  const words = nextStepWords(order, useMe().campus.timeZone, new Date());
  if (!words) return null;
  const accent = onInk ? 'accentOnInk' : 'accent';
  const [mine, theirs] = onInk ? (['onInk', 'mutedOnInk'] as const) : (['ink', 'secondary'] as const);
  const variant = onInk ? 'strong' : 'control';
  return (
    <View style={[styles.line, onInk && styles.onInk]}>
      <Icon
        name={order.needsMe ? 'flash' : 'time-outline'}
        size={18}
        color={order.needsMe ? accent : theirs}
      />
      <Text variant={variant} color={order.needsMe || onInk ? mine : theirs} style={styles.words}>
        {order.needsMe && onInk && (
          <Text variant={variant} color={accent}>
            Your turn:{' '}
          </Text>
        )}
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
