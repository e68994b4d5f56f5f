import type { HandOff } from '@campus-market/core/hand-offs';
import type { Order } from '@campus-market/core/orders';
import type { NextStep } from '@campus-market/core/orders-next-step';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AcceptButton } from '@/features/meetups/accept-button';
import { useMe } from '@/platform/me';
import { useNow } from '@/platform/use-now';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { useKeyboardHeight } from '@/ui/keyboard-space';
import { Text } from '@/ui/text';
import { space, TOUCH_TARGET } from '@/ui/theme';
import { moneyState } from './money-state';
import { nextPlace, nextStepWords } from './next-step-words';
import { type Act, ACTS, lesserActs, mainAct } from './order-acts';

/** How long after the hand-off its confirmation still matters to the two standing there. */
const JUST_NOW_MS = 15 * 60_000;

interface OrderBarProps {
  handOff: HandOff;
  order: Order;
  onAct: (act: Act) => void;
}

const ABOUT_MONEY: NextStep[] = ['await_payout', 'check_paypal', 'await_refund', 'none'];

function detailOf(order: Order): string | undefined {
  const { nextStep, role, completedAt } = order;
  if (nextStep === 'await_confirmation' && role === 'seller') return 'Keep the item until they do.';
  const isHeld = nextStep === 'await_review' && !completedAt;
  return isHeld || ABOUT_MONEY.includes(nextStep) ? moneyState(order).where : nextPlace(order);
}

function JustHandedOff({ orders, now }: { orders: Order[]; now: Date }): ReactElement | null {
  const done = orders.filter(
    ({ handedOffAt, buyerPickedAt, returnedAt, status }) =>
      handedOffAt &&
      buyerPickedAt &&
      !returnedAt &&
      status !== 'disputed' &&
      status !== 'cancelled' &&
      now.getTime() - Date.parse(handedOffAt) < JUST_NOW_MS,
  );
  if (done.length === 0) return null;
  const advice = orders.every(({ handedOffAt }) => handedOffAt)
    ? `You can let go of ${done.length > 1 ? `all ${done.length} items` : 'the item'}.`
    : `Hand over only ${done.map(({ listing }) => listing.title).join(', ')}.`;
  return (
    <Banner
      tone="success"
      title="Hand-off confirmed"
      message={done[0]?.role === 'seller' ? advice : undefined}
      style={styles.banner}
    />
  );
}

/** Where the hand-off stands, the one thing to do next, and the rarer things beneath. */
export function OrderBar({ handOff, order, onAct }: OrderBarProps): ReactElement | null {
  const { timeZone } = useMe().campus;
  const now = useNow();
  const keyboardUp = useKeyboardHeight() > 0;
  const words = nextStepWords(order, timeZone, now);
  const detail = detailOf(order);
  const main = mainAct(order);
  const lesser = lesserActs(handOff.orders, order);

  function actButton(act: Act): ReactElement {
    const { label, spokenLabel, worksOffline } = ACTS[act];
    const look = act === main ? undefined : ({ variant: 'plain', style: styles.lesserAct } as const);
    return (
      <Button
        key={act}
        label={act === main ? (spokenLabel ?? label) : label}
        spokenLabel={spokenLabel}
        {...look}
        small
        needsNetwork={!worksOffline}
        onPress={() => onAct(act)}
      />
    );
  }

  // On a small phone, the bar and the keyboard would leave no room for the messages.
  if (keyboardUp) return null;
  return (
    <View style={styles.bar}>
      <JustHandedOff orders={handOff.orders} now={now} />
      <View style={styles.next}>
        <View aria-live="polite" style={styles.words}>
          {words && <Text variant="strong">{words}</Text>}
          {detail && <Text variant={words ? 'caption' : 'subtitle'}>{detail}</Text>}
        </View>
        {order.nextStep === 'answer_meetup' && order.meetup && (
          <AcceptButton handOff={handOff} order={order} meetup={order.meetup} />
        )}
        {main && actButton(main)}
        {!main && lesser.length === 1 && lesser.map(actButton)}
      </View>
      {(main || lesser.length > 1) && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.strip}
          contentContainerStyle={styles.lesserActs}
        >
          {lesser.map(actButton)}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.gutter, paddingBottom: 2 },
  banner: { marginBottom: space.sm },
  next: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
    rowGap: space.xs,
    paddingVertical: 2,
  },
  words: { flexGrow: 1, flexBasis: 130 },
  strip: { marginHorizontal: -space.gutter },
  lesserActs: { gap: space.lg, paddingHorizontal: space.gutter },
  lesserAct: { minWidth: TOUCH_TARGET, paddingHorizontal: 0, borderWidth: 0 },
});
