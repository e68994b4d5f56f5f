import type { Checkout, StartCheckout } from '@campus-market/core/checkout';
import type { Order } from '@campus-market/core/orders';
import { type Query, type QueryKey, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { api, apiReply } from '@/platform/api';
import { isApiError } from '@/platform/api-error';
import { ORDERS_KEY, refreshOrders } from './orders';

export const CHECKOUTS_KEY = [...ORDERS_KEY, 'checkouts'] as const;
export const PAYMENT_KEY = ['payment'] as const;

const ENDINGS = [
  'payment_declined',
  'item_just_sold',
  'checkout_changed',
  'payment_not_approved',
  'payment_not_allowed',
  'checkout_expired',
] as const;

export type PaymentOutcome =
  | { kind: 'ordered'; order: Order }
  /** PayPal has the payment and has not yet decided. */
  | { kind: 'pending' }
  /** Not paid so far, or ended as `checkout.ending` says. A link to no checkout of this buyer's has none. */
  | { kind: 'no_order'; checkout?: Checkout };

const ASK_AGAIN_MS = { first: 2_000, longest: 30_000 };

/** Asking about a payment is safe to repeat, and makes the server ask PayPal. So it goes on, ever more slowly, until there is an answer. */
export const UNTIL_KNOWN = {
  gcTime: 0,
  retry: false,
  refetchInterval: ({ state }: Query<PaymentOutcome>): number | false =>
    (state.status === 'error' || state.data?.kind === 'pending') &&
    Math.min(
      ASK_AGAIN_MS.longest,
      ASK_AGAIN_MS.first * Math.ceil((state.dataUpdateCount + state.errorUpdateCount) / 3),
    ),
};

export function useCheckout(id: string): UseQueryResult<Checkout> {
  return useQuery({
    queryKey: [...CHECKOUTS_KEY, id],
    queryFn: ({ signal }) => api('GET /checkouts/:id', { params: { id }, signal }),
  });
}

async function settleUnfinished(id: string): Promise<PaymentOutcome> {
  const outcome = await placeOrder(id);
  if (outcome.kind !== 'no_order' || outcome.checkout?.status !== 'open') void refreshOrders();
  return outcome;
}

/** A card page may have been paid without our hearing of it, so only PayPal's word makes this true. */
export function useKnownUnpaid({ id, status, approveUrl }: Checkout): boolean {
  const queryKey: QueryKey = [...PAYMENT_KEY, 'unfinished', id];
  const { data, isError, isFetching } = useQuery({
    queryKey,
    queryFn: () => settleUnfinished(id),
    enabled: useIsFocused() && approveUrl !== null,
    ...UNTIL_KNOWN,
  });
  if (approveUrl === null) return status === 'open';
  return data?.kind === 'no_order' && !isError && !isFetching;
}

export function useUnfinishedCheckouts(): Checkout[] {
  const { data } = useQuery({
    queryKey: CHECKOUTS_KEY,
    queryFn: ({ signal }) => api('GET /checkouts', { signal }),
    subscribed: useIsFocused(),
  });
  return data?.items ?? [];
}

export function startCheckout(purchase: StartCheckout): Promise<Checkout> {
  return api('POST /checkouts', { body: purchase });
}

export async function discardCheckout(id: string): Promise<void> {
  await api('DELETE /checkouts/:id', { params: { id } });
  await refreshOrders();
}

export async function placeOrder(checkoutId: string): Promise<PaymentOutcome> {
  try {
    const { status, body } = await apiReply('POST /orders', { body: { checkoutId } });
    return status === 202 ? { kind: 'pending' } : { kind: 'ordered', order: body };
  } catch (error) {
    for (const code of ENDINGS) {
      if (isApiError(error, code) && 'checkout' in error.details)
        return { kind: 'no_order', checkout: error.details.checkout };
    }
    if (isApiError(error) && (error.status === 404 || error.status === 422)) return { kind: 'no_order' };
    throw error;
  }
}
