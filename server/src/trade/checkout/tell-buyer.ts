import type { CheckoutEnding } from '@campus-market/core/checkout';
import { formatCents } from '@campus-market/core/money';
import { notify } from '../../notices/notify';
import type { Tx } from '../../platform/database';
import type { Checkout } from '../../platform/generated/client';
import type { Services } from '../../platform/services';
import { endingText } from './checkout-view';

/** A buyer who pressed Pay and closed the app believes that they have bought the item. */
export async function tellBuyerNoOrder(
  services: Services,
  tx: Tx,
  { buyerId, listingId, title, itemCents, capturedCents }: Checkout,
  ending: CheckoutEnding,
): Promise<void> {
  const { priceCents } = await tx.listing.findUniqueOrThrow({ where: { id: listingId } });
  const money =
    capturedCents === null
      ? 'You were not charged.'
      : `${formatCents(capturedCents)} is on its way back to your card.`;
  await notify(services, tx, {
    userId: buyerId,
    kind: 'checkout_ended',
    topic: 'orders',
    title: endingText(ending, itemCents, priceCents),
    body: `Your order for ${title} did not go through. ${money}`,
    listingId,
    mail: true,
  });
}
