import type { StartCheckout } from '@campus-market/core/checkout';
import {
  type QueryKey,
  skipToken,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { router } from 'expo-router';
import { isApiError } from '@/platform/api-error';
import { haptics } from '@/platform/haptics';
import { queryClient } from '@/platform/query-client';
import { PAYMENT_KEY, type PaymentOutcome, placeOrder, startCheckout } from '@/queries/checkouts';
import { refreshListing } from '@/queries/listings';
import { refreshOrders, storeOrder } from '@/queries/orders';
import { refreshRewards } from '@/queries/points';
import { RETURN_TO, visitCardPage } from './card-page';
import { forgetCheckout, rememberCheckout } from './pending-checkout';

const POLL_MS = 2_000;
const START_KEY = ['start-payment'];

export type Purchase = Omit<StartCheckout, 'returnTo'> & { listingId: string };

function outcomeKey(checkoutId: string | undefined): QueryKey {
  return [...PAYMENT_KEY, checkoutId];
}

function isPaying(): boolean {
  return queryClient.isMutating({ mutationKey: START_KEY }) > 0;
}

function refreshTrade(listingId: string): Promise<unknown> {
  return Promise.all([refreshListing(listingId), refreshRewards()]);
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

function isSettled(outcome: PaymentOutcome | undefined): boolean {
  return (
    outcome?.kind === 'ordered' ||
    (outcome?.kind === 'no_order' && outcome.checkout?.refund?.status !== 'pending')
  );
}

/** Only our server knows how a payment went. Asking is safe to repeat, so this asks until it is settled. */
export function usePaymentOutcome(checkoutId: string | undefined): UseQueryResult<PaymentOutcome> {
  return useQuery({
    queryKey: outcomeKey(checkoutId),
    queryFn: checkoutId === undefined ? skipToken : () => learnOutcome(checkoutId),
    gcTime: 0,
    retry: false,
    refetchInterval: ({ state }) => !isSettled(state.data) && POLL_MS,
  });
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
