import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { checkoutPath, type PendingCheckout, rememberedCheckout } from './pending-checkout';

/** On opening the app, goes back to a payment whose outcome the buyer has not seen. */
export function PendingCheckoutWatcher(): null {
  const pathname = usePathname();
  const pickUp = useEffectEvent((pending: PendingCheckout | null) => {
    if (!pending) return;
    if (pathname === `/checkout/${pending.listingId}`) router.setParams({ checkoutId: pending.id });
    else router.push(checkoutPath(pending));
  });
  useEffect(() => void rememberedCheckout().then((pending) => pickUp(pending)), []);
  return null;
}
