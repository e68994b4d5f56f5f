import type { Order } from '@campus-market/core/orders';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useMe } from '@/platform/me';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { space, themedStyles } from '@/ui/theme';
import { nextStepWords } from './next-step-words';

/** The last line of an order's card: who acts next. */
export function NextStepLine({ order, onHero }: { order: Order; onHero?: boolean }): ReactElement | null {
  const styles = useStyles();
  const words = nextStepWords(order, useMe().campus.timeZone, new Date());
  if (!words) return null;
  const accent = onHero ? 'accentOnHero' : 'accent';
  const [mine, theirs] = onHero ? (['onHero', 'mutedOnHero'] as const) : (['ink', 'secondary'] as const);
  const variant = onHero ? 'strong' : 'control';
  return (
    <View style={[styles.line, onHero && styles.onHero]}>
      <Icon
        name={order.needsMe ? 'flash' : 'time-outline'}
        size={18}
        color={order.needsMe ? accent : theirs}
      />
      <Text variant={variant} color={order.needsMe || onHero ? mine : theirs} style={styles.words}>
        {order.needsMe && onHero && (
          <Text variant={variant} color={accent}>
            Your turn:{' '}
          </Text>
        )}
        {words}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginTop: space.xs,
    paddingTop: 10,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  onHero: { paddingTop: space.md, borderTopColor: colors.trackOnHero },
  words: { flex: 1 },
}));
