import type { CheckoutEnding } from '@campus-market/core/checkout';
import { emit } from '../../notices/emit';
import type { Tx } from '../../platform/database';
import type { Checkout } from '../../platform/generated/client';
import type { Services } from '../../platform/services';
import { endingText } from './checkout-view';
import { checkoutEnded } from './events';

/** A buyer who pressed Pay and closed the app believes that they have bought the item. */
export async function tellBuyerNoOrder(
  services: Services,
  tx: Tx,
  checkout: Checkout,
  ending: CheckoutEnding,
): Promise<void> {
  const { priceCents } = await tx.listing.findUniqueOrThrow({ where: { id: checkout.listingId } });
  await emit(services, tx, checkoutEnded(checkout, endingText(ending, checkout.itemCents, priceCents)));
}
