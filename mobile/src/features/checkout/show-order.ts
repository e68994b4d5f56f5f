import { router } from 'expo-router';

/** Leaves the checkout for Orders with this order open on top, so that Back never returns to Pay. */
export function showOrder(orderId: string): void {
  router.dismissTo('/orders?role=buying');
  router.push(`/order/${orderId}`);
}
