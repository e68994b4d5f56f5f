import { formatCents } from '@campus-market/core/money';
import type { MarketEvent } from '../../notices/event';
import type { Refund } from '../../platform/generated/client';

/** A settled refund was closed by an admin, and may never have reached the card. */
export function refundFinished(
  refund: Pick<Refund, 'orderId' | 'cents'>,
  { buyerId, title }: { buyerId: string; title: string },
  status: 'refunded' | 'settled',
): MarketEvent {
  const amount = formatCents(refund.cents);
  const wording = {
    refunded: {
      title: `${amount} refunded`,
      body: `PayPal has refunded your payment for ${title}. It can take some days to show on your card.`,
    },
    settled: {
      title: `An admin settled your ${amount}`,
      body: `We could not send your payment for ${title} back through PayPal, so an admin has settled it another way.`,
    },
  }[status];
  return {
    type: refund.orderId ? 'order' : 'checkout',
    orderId: refund.orderId ?? undefined,
    students: [buyerId],
    notices: [{ to: buyerId, kind: 'refunded', topic: 'orders', item: title, mail: 'now', ...wording }],
  };
}
