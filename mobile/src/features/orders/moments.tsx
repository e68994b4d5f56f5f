import type { HandOff } from '@campus-market/core/hand-offs';
import type { Meetup } from '@campus-market/core/meetups';
import { formatCents } from '@campus-market/core/money';
import type { Order, TimelineEntry } from '@campus-market/core/orders';
import { sumOf, titleOfAll } from '@campus-market/core/purchase';
import type { ReactElement, ReactNode } from 'react';
import { Divider } from '@/features/chat/divider';
import type { Moment } from '@/features/chat/message-list';
import { DisputeCard } from '@/features/disputes/dispute-card';
import { MeetupCard } from '@/features/meetups/meetup-card';
import { NoShowNote } from '@/features/meetups/no-show-note';
import { PointsEarned } from '@/features/rewards/points-earned';
import { RatingCard } from '@/features/students/rating-card';
import { Text } from '@/ui/text';

/** Events of one kind this close together were one act. */
const SAME_ACT_MS = 5_000;

interface Happening {
  entry: TimelineEntry;
  orders: Order[];
}

function happenings(orders: Order[]): Happening[] {
  const all: Happening[] = [];
  for (const order of orders) {
    // The confirmation just before it has said the same.
    for (const entry of order.timeline.filter(({ kind }) => kind !== 'hand_off')) {
      const same = all.find(
        (known) =>
          known.entry.kind === entry.kind &&
          !known.orders.includes(order) &&
          Math.abs(Date.parse(known.entry.at) - Date.parse(entry.at)) < SAME_ACT_MS,
      );
      if (same) same.orders.push(order);
      else all.push({ entry, orders: [order] });
    }
  }
  return all;
}

const AMOUNTS: Record<string, keyof Order & `${string}Cents`> = {
  paid: 'itemCents',
  refunded: 'chargedCents',
  payout_succeeded: 'payoutCents',
};

/** One line for all the orders that it happened to, which it names unless they are the whole hand-off. */
function wordsOf({ entry, orders }: Happening, among: Order[]): string {
  const amount = AMOUNTS[entry.kind];
  const text = amount
    ? entry.text.replace(/\$[\d,.]*\d/, () => formatCents(sumOf(orders, amount)))
    : entry.text;
  return orders.length === among.length
    ? text
    : `${text} · ${titleOfAll(orders.map(({ listing }) => listing))}`;
}

function Line({ text }: { text: string }): ReactElement {
  return (
    <Text variant="caption" center>
      {text}
    </Text>
  );
}

/** The card moves down the thread when there is something new to do with it. */
function placeInTime({ state, proposedAt, startsAt, noShowFrom }: Meetup, now: Date): string {
  if (noShowFrom && noShowFrom > proposedAt && new Date(noShowFrom) <= now) return noShowFrom;
  return state === 'missed' ? startsAt : proposedAt;
}

/** An order's own timestamps can be a moment earlier, which would put a card above the line that it follows. */
function timeOf({ timeline }: Order, kind: string): string | undefined {
  return timeline.find((entry) => entry.kind === kind)?.at;
}

/** All that stands among a hand-off's messages: its timeline, and the cards of its meet-up, disputes and ending. */
export function momentsOf(handOff: HandOff, order: Order, now: Date, onChangeMeetup: () => void): Moment[] {
  const { orders } = handOff;
  const { meetup, noShow } = order;
  const standing = orders.filter(({ status }) => status !== 'cancelled');
  const traded = standing.find(({ handedOffAt }) => handedOffAt);
  const completed = standing.filter(({ completedAt }) => completedAt);
  const lastCompletedAt = completed
    .map((one) => timeOf(one, 'payout_succeeded') ?? one.completedAt)
    .sort()
    .at(-1);
  const returnChatFrom = orders.find((one) => one.returnChatFrom)?.returnChatFrom;
  const moment = (key: string, at: string | null | undefined, view: ReactNode): Moment | [] =>
    at ? { key, at, view } : [];

  return [
    ...happenings(orders).map((one) =>
      moment(one.entry.id, one.entry.at, <Line text={wordsOf(one, orders)} />),
    ),
    moment(
      'meetup',
      meetup && placeInTime(meetup, now),
      meetup && <MeetupCard handOff={handOff} order={order} meetup={meetup} onChange={onChangeMeetup} />,
    ),
    moment('no-show', noShow?.at, noShow && <NoShowNote order={order} noShow={noShow} />),
    moment('points', lastCompletedAt, <PointsEarned orderId={order.chatId} trades={completed.length} />),
    moment(
      'rating',
      lastCompletedAt ?? (traded && (timeOf(traded, 'hand_off') ?? traded.handedOffAt)),
      traded && <RatingCard order={traded} />,
    ),
    ...orders.map((one) =>
      moment(
        `dispute ${one.id}`,
        one.dispute && (one.dispute.closedAt ?? one.timeline.at(-1)?.at),
        <>
          {orders.length > 1 && <Text variant="control">{one.listing.title}</Text>}
          <DisputeCard order={one} leads={one === order} />
        </>,
      ),
    ),
    moment('return-chat', returnChatFrom, <Divider label="Return chat" />),
  ].flat();
}
