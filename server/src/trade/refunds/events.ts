import { formatCents } from '@campus-market/core/money';
import type { MarketEvent, Wording } from '../../notices/event';
import type { Refund } from '../../platform/generated/client';
import type { RefundedPurchase } from './purchase-of';

function refundEvent(
  { orderId }: Pick<Refund, 'orderId'>,
  { buyerId, title }: RefundedPurchase,
  wording: Wording,
): MarketEvent {
  return {
    type: orderId ? 'order' : 'checkout',
    orderId: orderId ?? undefined,
    students: [buyerId],
    notices: [{ to: buyerId, topic: 'orders', item: title, mail: 'now', ...wording }],
  };
}

/** A settled refund was closed by an admin, and may never have reached the card. */
export function refundFinished(
  refund: Pick<Refund, 'orderId' | 'cents'>,
  purchase: RefundedPurchase,
  status: 'refunded' | 'settled',
): MarketEvent {
  const { title } = purchase;
  const amount = formatCents(refund.cents);
  const wording = {
    refunded: {
      title: `${amount} refunded`,
      body: `PayPal has refunded your payment for ${title}. It can take some days to show on your card.`,
    },
    settled: {
      title: `An admin marked your ${amount} as settled`,
      body: `We send nothing more for ${title}. If you are still owed it, write to the address in Help.`,
    },
  }[status];
  return refundEvent(refund, purchase, { kind: 'refunded', ...wording });
}

export function refundBounced(refund: Refund, purchase: RefundedPurchase): MarketEvent {
  return refundEvent(refund, purchase, {
    kind: 'refund_failed',
    title: `Your ${formatCents(refund.cents)} refund did not reach your card`,
    body: `PayPal could not complete it after all. You are still owed the money for ${purchase.title}, and an admin has been told.`,
  });
}
