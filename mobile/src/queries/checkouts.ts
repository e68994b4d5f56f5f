import type { Checkout, StartCheckout } from '@campus-market/core/checkout';
import type { Order } from '@campus-market/core/orders';
import { useQuery } from '@tanstack/react-query';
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
  'checkout_expired',
] as const;

export type PaymentOutcome =
  | { kind: 'ordered'; order: Order }
  /** PayPal has the payment and has not yet decided. */
  | { kind: 'pending' }
  /** Not paid so far, or ended as `checkout.ending` says. A link to no checkout of this buyer's has none. */
  | { kind: 'no_order'; checkout?: Checkout };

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
        return { kind: 'no_order', checkout: error.details.checkout as Checkout };
    }
    if (isApiError(error) && (error.status === 404 || error.status === 422)) return { kind: 'no_order' };
    throw error;
  }
}
