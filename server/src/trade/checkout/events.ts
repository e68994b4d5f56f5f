import { formatCents } from '@campus-market/core/money';
import type { MarketEvent } from '../../notices/event';
import type { Checkout } from '../../platform/generated/client';

export function checkoutEnded(
  { buyerId, listingId, title, capturedCents }: Checkout,
  why: string,
): MarketEvent {
  const money =
    capturedCents === null
      ? 'You were not charged.'
      : `${formatCents(capturedCents)} is on its way back to your card.`;
  return {
    type: 'checkout',
    listingId,
    students: [buyerId],
    notices: [
      {
        to: buyerId,
        kind: 'checkout_ended',
        topic: 'orders',
        title: why,
        body: `Your order for ${title} did not go through. ${money}`,
        item: title,
        mail: 'now',
      },
    ],
  };
}
