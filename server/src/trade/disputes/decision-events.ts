import { formatCents } from '@campus-market/core/money';
import type { OrderRole, Resolution } from '@campus-market/core/orders-table';
import { POINTS_PER_TRADE } from '@campus-market/core/points';
import type { MarketEvent } from '../../notices/event';
import { moneyBack } from '../orders/events';
import { orderEvent } from '../orders/order-event';
import type { OrderRecord } from '../orders/order-record';
import { adviceWhileReturning, OUTCOMES } from './wording';

/** Where the listing and the item are after a decision. */
interface Aftermath {
  onOffer: boolean;
  returned: boolean;
}

type Words = Record<OrderRole, string[]>;

const POINTS = `${POINTS_PER_TRADE} points`;

function afterRefund(order: OrderRecord, { onOffer, returned }: Aftermath): Words {
  const points = order.completedAt ? `The ${POINTS} that it earned are taken back.` : 'It earns no points.';
  const buyerMayHaveIt =
    !returned &&
    !order.returnedAt &&
    !order.lostAt &&
    (order.handedOffAt ?? order.buyerPickedAt ?? order.sellerDroppedAt);
  const goesBack = order.type === 'rent' || order.disputes[0]?.returnAskedAt;
  const item = goesBack
    ? {
        buyer: `If you still have the item, give it back to ${order.seller.username}.`,
        seller: 'The buyer is told to give the item back.',
      }
    : { buyer: 'You need not return anything.', seller: 'The buyer was not asked to return anything.' };
  return {
    buyer: [
      moneyBack(order),
      points,
      buyerMayHaveIt ? item.buyer : `The listing is ${onOffer ? 'back in the feed' : 'closed'}.`,
    ],
    seller: [
      order.completedAt
        ? `You keep the ${formatCents(order.payoutCents)} already paid to you.`
        : 'You get no payout for it.',
      points,
      onOffer ? 'Your listing is back in the feed.' : 'Your listing stays off the feed.',
      ...(buyerMayHaveIt ? [item.seller] : []),
    ],
  };
}

function afterCarryingOn(order: OrderRecord, resolution: Resolution): Words {
  if (!order.handedOffAt) {
    const held = [
      `The item stays reserved. We hold the ${formatCents(order.itemCents)} until you both confirm the hand-off, which earns you ${POINTS}.`,
    ];
    return { buyer: held, seller: held };
  }
  const payout = formatCents(order.payoutCents);
  const points = order.completedAt
    ? `You keep your ${POINTS}.`
    : `You earn ${POINTS} once the payout is made.`;
  const onLoan = order.type === 'rent' && !order.returnedAt && !order.lostAt;
  const item = onLoan
    ? 'The book is still to be returned.'
    : order.type === 'rent'
      ? 'The rental is over.'
      : 'The listing counts as sold.';
  const lost = resolution === 'close_lost';
  return {
    buyer: [lost ? 'You are charged nothing more.' : 'You get no refund.', points, item],
    seller: [
      order.completedAt ? `You keep your ${payout}.` : `Your payout of ${payout} goes ahead.`,
      points,
      lost ? 'Nothing is paid for the lost book, and its listing is removed.' : item,
    ],
  };
}

/** Tells each side what became of the money, the points and the listing. `order` is as the decision left it. */
export function disputeDecided(
  order: OrderRecord,
  resolution: Resolution,
  aftermath: Aftermath,
): MarketEvent {
  const words = resolution === 'refund' ? afterRefund(order, aftermath) : afterCarryingOn(order, resolution);
  const outcome = aftermath.returned
    ? 'The item is back with its seller, so the buyer is refunded.'
    : OUTCOMES[resolution];
  const news = { kind: 'resolved', title: `Review closed: ${order.title}`, mail: 'now' } as const;
  return orderEvent(
    order,
    { ...news, to: 'buyer', body: [outcome, ...words.buyer].join(' ') },
    { ...news, to: 'seller', body: [outcome, ...words.seller].join(' ') },
  );
}

export function returnAsked(order: OrderRecord, dueAt: Date): MarketEvent {
  const news = { kind: 'return_asked', title: `Refund once returned: ${order.title}`, mail: 'now' } as const;
  return orderEvent(
    order,
    { ...news, to: 'buyer', body: adviceWhileReturning(order, dueAt, 'buyer') },
    { ...news, to: 'seller', body: adviceWhileReturning(order, dueAt, 'seller') },
  );
}
