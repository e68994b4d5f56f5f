import type { Order } from '@campus-market/core/orders';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { otherSide } from '@/parts/order-words';
import { formatSlot } from '@/platform/campus-time';
import { useMe } from '@/platform/me';
import { useNow } from '@/platform/use-now';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { radius, space, themedStyles } from '@/ui/theme';

const DOT = 12;

function stepsAhead(order: Order): string[] {
  if (order.status === 'cancelled' || order.nextStep === 'await_review') return [];
  const buying = order.role === 'buyer';
  const confirms = (mine: boolean): string => (mine ? 'You confirm' : `The ${otherSide(order)} confirms`);
  const onLoanLater = order.type === 'rent' && !order.returnedAt && order.nextStep !== 'none';
  return [
    !order.handedOffAt && !order.sellerDroppedAt && `${confirms(!buying)} drop-off`,
    !order.handedOffAt && !order.buyerPickedAt && `${confirms(buying)} pick-up`,
    !order.completedAt &&
      (buying ? 'The order completes and you earn points' : 'You get paid and earn points'),
    onLoanLater && `${confirms(!buying)} the book’s return`,
  ].filter((step) => step !== false);
}

/** What has happened to an order, then what is still to come. */
export function Timeline({ order }: { order: Order }): ReactElement {
  const styles = useStyles();
  const { timeZone } = useMe().campus;
  const now = useNow();
  const steps = [...order.timeline, ...stepsAhead(order).map((text) => ({ id: text, text, at: null }))];
  return (
    <Section title="Timeline">
      <View role="list">
        {steps.map(({ id, text, at }, index) => (
          <View key={id} role="listitem" style={styles.step}>
            <View style={styles.rail}>
              <View style={[styles.dot, at !== null && styles.passedDot]} />
              {index < steps.length - 1 && (
                <View style={[styles.line, index < order.timeline.length - 1 && styles.passedLine]} />
              )}
            </View>
            <View style={[styles.words, index < steps.length - 1 && styles.spaced]}>
              <Text variant={at ? 'strong' : 'body'} color={at ? 'ink' : 'secondary'}>
                {text}
              </Text>
              {at && <Text variant="caption">{formatSlot(at, timeZone, now)}</Text>}
            </View>
          </View>
        ))}
      </View>
    </Section>
  );
}

const useStyles = themedStyles((colors) => ({
  step: { flexDirection: 'row', gap: space.md },
  rail: { width: DOT, alignItems: 'center', paddingTop: 5 },
  dot: {
    width: DOT,
    height: DOT,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.inputBorder,
  },
  passedDot: { borderColor: colors.accent, backgroundColor: colors.accent },
  line: { flex: 1, width: 2, marginBottom: -5, backgroundColor: colors.border },
  passedLine: { backgroundColor: colors.accent },
  words: { flex: 1 },
  spaced: { paddingBottom: space.md },
}));
