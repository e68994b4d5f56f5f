import { formatCents } from '@campus-market/core/money';
import type { Order, PayoutView, RefundView } from '@campus-market/core/orders';
import { PAYOUT_WAIT_TEXTS } from '@campus-market/core/payout-waits';
import { sumOf } from '@campus-market/core/purchase';
import { refundSentence } from '@campus-market/core/refund-words';
import { otherSide } from '@/parts/order-words';

interface MoneyState {
  label: string;
  cents: number;
  /** Where the money is now, in a sentence. */
  where: string;
  /** How far it has come from buyer to seller, from 0 to 1. Null once it goes back instead. */
  progress: number | null;
}

const HELD = 'Held safely until you both confirm the hand-off.';
const HELD_FOR_REVIEW = 'The money is on hold until the review ends.';

function payoutSentence({ status, receiver, wait }: PayoutView, disputed: boolean): string {
  if (wait) return PAYOUT_WAIT_TEXTS[wait];
  const address = receiver ?? 'your PayPal account';
  const sentences: Record<PayoutView['status'], string> = {
    held: disputed ? HELD_FOR_REVIEW : HELD,
    sending: `On its way to ${address}.`,
    unclaimed: `Sent to ${address}, but no PayPal account has claimed it yet.`,
    retrying: `PayPal couldn’t pay ${address}. Your money is safe, and we try again every hour.`,
    review: 'PayPal couldn’t pay this out. Your money is safe, and the campus admin has been told.',
    paid: `Paid to ${address}.`,
  };
  return sentences[status];
}

function progressOf(order: Order): number {
  const passed = [order.createdAt, order.sellerDroppedAt, order.buyerPickedAt].filter(Boolean).length;
  const arrived =
    order.role === 'buyer' ? order.handedOffAt && order.status !== 'disputed' : order.completedAt;
  return arrived ? 1 : passed / 4;
}

/** One sentence for each stage that these orders' refunds have reached. */
function refundWords(cancelled: Order[]): string {
  const stages = new Map<string, RefundView>();
  for (const { refund } of cancelled) {
    if (!refund) continue;
    const stage = refundSentence({ ...refund, cents: 0 });
    stages.set(stage, { ...refund, cents: refund.cents + (stages.get(stage)?.cents ?? 0) });
  }
  const creditCents = sumOf(cancelled, 'creditAppliedCents');
  const credit = creditCents > 0 ? [`${formatCents(creditCents)} is back in your credit.`] : [];
  return [...[...stages.values()].map(refundSentence), ...credit].join(' ');
}

function cancelledState({ role, payout, itemCents, payoutCents }: Order, among: Order[]): MoneyState {
  const cancelled = among.filter(({ status }) => status === 'cancelled');
  if (payout) {
    const where = 'Campus Market refunded the buyer. This payout stays yours.';
    return { label: 'Your payout', cents: payoutCents, where, progress: null };
  }
  if (role === 'seller') {
    const where = `The buyer’s ${formatCents(sumOf(cancelled, 'itemCents'))} goes back to them.`;
    return { label: 'Your payout', cents: 0, where, progress: null };
  }
  const where = refundWords(cancelled);
  return { label: 'Your refund', cents: itemCents, where, progress: null };
}

/** `among` is the hand-off that the order stands for, whose refunds are told as one. */
export function moneyState(order: Order, among = [order]): MoneyState {
  if (order.status === 'cancelled') return cancelledState(order, among);
  const disputed = order.status === 'disputed';
  const progress = progressOf(order);
  if (order.payout) {
    return {
      label: 'Your payout',
      cents: order.payoutCents,
      where: payoutSentence(order.payout, disputed),
      progress,
    };
  }
  const waiting = disputed ? HELD_FOR_REVIEW : HELD;
  const released = order.completedAt ?? (order.handedOffAt && !disputed);
  return {
    label: 'Your payment',
    cents: order.itemCents,
    where: released ? `The money was released to the ${otherSide(order)}.` : waiting,
    progress,
  };
}
