import type { StartCheckout } from '@campus-market/core/checkout';
import type { Order } from '@campus-market/core/orders';
import {
  type QueryKey,
  skipToken,
  useMutation,
  type UseMutationResult,
  useQuery,
} from '@tanstack/react-query';
import { router, useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { isApiError } from '@/platform/api-error';
import { haptics } from '@/platform/haptics';
import { queryClient } from '@/platform/query-client';
import { refreshBag } from '@/queries/bag';
import {
  PAYMENT_KEY,
  type PaymentOutcome,
  placeOrder,
  startCheckout,
  UNTIL_KNOWN,
} from '@/queries/checkouts';
import { refreshListing } from '@/queries/listings';
import { refreshOffers } from '@/queries/offers';
import { refreshOrders, storeOrder } from '@/queries/orders';
import { refreshRewards } from '@/queries/points';
import { toast } from '@/ui/toast';
import { RETURN_TO, visitCardPage } from './card-page';
import type { PaymentStage } from './payment-progress';
import { forgetCheckout, rememberCheckout } from './pending-checkout';

const START_KEY = ['start-payment'];

export type Purchase = Omit<StartCheckout, 'returnTo'>;

function outcomeKey(checkoutId: string | undefined): QueryKey {
  return [...PAYMENT_KEY, checkoutId];
}

function isPaying(): boolean {
  return queryClient.isMutating({ mutationKey: START_KEY }) > 0;
}

/** All that the form prices a purchase from. */
function refreshTrade(listingId: string | undefined): Promise<unknown> {
  return Promise.all([
    listingId && refreshListing(listingId),
    refreshBag(),
    refreshOffers(),
    refreshRewards(),
  ]);
}

async function learnOutcome(checkoutId: string): Promise<PaymentOutcome> {
  const outcome = await placeOrder(checkoutId);
  if (outcome.kind === 'ordered') {
    await storeOrder(outcome.order);
    void Promise.all([refreshTrade(outcome.order.listingId), refreshOrders()]);
  } else if (outcome.kind === 'no_order' && outcome.checkout) {
    // The form comes back, and must show the price and the credit as they are now.
    await refreshTrade(outcome.checkout.listingId);
  }
  // While the card page is up again, this answer is not the last word.
  if (!isPaying()) await forgetCheckout(checkoutId);
  return outcome;
}

/** Only our server knows how a payment went. `waiting` is set until it has said. */
export function usePaymentOutcome(checkoutId: string | undefined): {
  outcome?: PaymentOutcome;
  waiting?: PaymentStage;
} {
  const { data: outcome, errorUpdateCount } = useQuery({
    queryKey: outcomeKey(checkoutId),
    queryFn: checkoutId === undefined ? skipToken : () => learnOutcome(checkoutId),
    ...UNTIL_KNOWN,
  });
  if (outcome) return outcome.kind === 'pending' ? { waiting: 'pending' } : { outcome };
  if (!checkoutId) return {};
  return { waiting: errorUpdateCount > 0 ? 'unreachable' : 'checking' };
}

/** Says what became of a paid order, which may have been cancelled while the app was closed, and leaves. */
export function useLeaveWhenPaid(order: Order | undefined, leave: (orderId: string) => void): void {
  // Android also delivers the return link, which can put a second checkout above this one.
  const focused = useIsFocused();
  const [id, status, title] = [order?.id, order?.status, order?.listing.title];
  useEffect(() => {
    if (!id || !focused) return;
    if (status === 'cancelled') toast(`Your order for ${title} was cancelled`);
    if (status === 'paid') {
      haptics.success();
      toast('Payment received');
    }
    leave(id);
  }, [id, status, title, focused, leave]);
}

async function startPayment(purchase: Purchase): Promise<void> {
  const checkout = await startCheckout({ ...purchase, returnTo: RETURN_TO });
  await rememberCheckout(checkout);
  if (checkout.approveUrl) await visitCardPage(checkout.approveUrl);
  // Paying again may reuse a checkout, whose last answer no longer holds.
  void queryClient.resetQueries({ queryKey: outcomeKey(checkout.id) });
  router.setParams({ checkoutId: checkout.id });
}

export type StartPayment = UseMutationResult<void, Error, Purchase>;

/** Opens a checkout and its card page. The screen then follows the `checkoutId` that this puts in its address. */
export function useStartPayment(): StartPayment {
  const start = useMutation({
    mutationKey: START_KEY,
    mutationFn: startPayment,
    onError: async (error, { listingId }) => {
      haptics.warning();
      if (isApiError(error) && error.status >= 400 && error.status < 500) await refreshTrade(listingId);
    },
  });
  return {
    ...start,
    // A second tap can land before the button has been drawn as busy.
    mutate: (purchase) => {
      if (!isPaying()) start.mutate(purchase);
    },
  };
}
