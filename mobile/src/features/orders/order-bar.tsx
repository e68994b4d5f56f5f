import type { HandOff } from '@campus-market/core/hand-offs';
import type { Order } from '@campus-market/core/orders';
import type { NextStep } from '@campus-market/core/orders-next-step';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TakeBackButton } from '@/features/disputes/take-back-button';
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

function explanationOf(order: Order, among: Order[]): string | undefined {
  const { nextStep, completedAt } = order;
  const isHeld = nextStep === 'await_review' && !completedAt;
  return isHeld || ABOUT_MONEY.includes(nextStep) ? moneyState(order, among).where : undefined;
}

function captionOf(order: Order): string | undefined {
  const holdsOn = order.nextStep === 'await_confirmation' && order.role === 'seller';
  return holdsOn ? 'Keep the item until they do.' : nextPlace(order);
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
  const caption = captionOf(order);
  const explanation = explanationOf(order, handOff.orders);
  const main = mainAct(order);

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

  function mainButton(): ReactElement | undefined {
    if (order.nextStep === 'answer_meetup' && order.meetup)
      return <AcceptButton handOff={handOff} order={order} meetup={order.meetup} />;
    if (order.nextStep === 'take_back')
      return <TakeBackButton orderId={order.id} title={order.listing.title} small />;
    return main && actButton(main);
  }

  // On a small phone, the bar and the keyboard would leave no room for the messages.
  if (keyboardUp) return null;

  const button = mainButton();
  const lesser = lesserActs(handOff.orders, order).map(actButton);
  const isOneRow = !button && !explanation && lesser.length === 1;

  return (
    <View style={styles.bar}>
      <JustHandedOff orders={handOff.orders} now={now} />
      <View style={styles.row}>
        <View aria-live="polite" style={styles.words}>
          {words && <Text variant="strong">{words}</Text>}
          {caption && <Text variant="caption">{caption}</Text>}
        </View>
        {button && <View style={styles.main}>{button}</View>}
        {isOneRow && lesser}
      </View>
      <View style={styles.row}>
        {explanation && (
          <Text aria-live="polite" variant="caption" style={[styles.words, styles.explanation]}>
            {explanation}
          </Text>
        )}
        {!isOneRow && lesser}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.gutter, paddingBottom: 2 },
  banner: { marginBottom: space.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 14 },
  // The words take all the spare room, unless the button has dropped to a line of its own.
  words: { flexGrow: 1000, flexBasis: 130 },
  main: { flexGrow: 1, paddingVertical: space.xs },
  explanation: { minWidth: 0, paddingVertical: space.xs },
  lesserAct: { minWidth: TOUCH_TARGET, paddingHorizontal: 0, borderWidth: 0 },
});
