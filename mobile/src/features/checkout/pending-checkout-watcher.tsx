import { checkoutPath } from '@campus-market/core/purchase';
import { router, usePathname } from 'expo-router';
import { useEffect, useState } from 'react';
import { rememberedCheckout } from './pending-checkout';

async function pickUp(openedAt: string): Promise<void> {
  const pending = await rememberedCheckout();
  if (!pending) return;
  if (checkoutPath(pending).startsWith(`${openedAt}?`)) router.setParams({ checkoutId: pending.id });
  else router.push(checkoutPath(pending));
}

/** On opening the app, goes back to a payment whose outcome the buyer has not seen. */
export function PendingCheckoutWatcher(): null {
  const [openedAt] = useState(usePathname());
  useEffect(() => void pickUp(openedAt), [openedAt]);
  return null;
}
