import type { Checkout } from '@campus-market/core/checkout';
import { accountStorage } from '@/platform/account-storage';

const KEY = 'pending-checkout';

type PendingCheckout = Pick<Checkout, 'id' | 'listingId' | 'fromBag'>;

/** Kept from the tap on Pay until the buyer has seen how it went, in case the app is closed in between. */
export function rememberCheckout({ id, listingId, fromBag }: PendingCheckout): Promise<void> {
  return accountStorage.setItem(KEY, JSON.stringify({ id, listingId, fromBag }));
}

export async function rememberedCheckout(): Promise<PendingCheckout | null> {
  const stored = await accountStorage.getItem(KEY);
  return stored ? (JSON.parse(stored) as PendingCheckout) : null;
}

export async function forgetCheckout(id: string): Promise<void> {
  if ((await rememberedCheckout())?.id === id) await accountStorage.removeItem(KEY);
}
