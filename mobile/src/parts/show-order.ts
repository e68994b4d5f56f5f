import { router, useFocusEffect } from 'expo-router';

let orderToOpen: string | null = null;

export function showPurchases(): void {
  router.dismissTo('/orders?role=buying');
}

/** Leaves the checkout for Orders with this order open on top, so that Back never returns to Pay. */
export function showOrder(orderId: string): void {
  orderToOpen = orderId;
  showPurchases();
}

function openOrder(): void {
  const orderId = orderToOpen;
  orderToOpen = null;
  // A browser's history takes two moves in one tick as one, and its Back would then lead to the card page.
  if (orderId) setTimeout(() => router.push(`/order/${orderId}`));
}

export function useOpenShownOrder(): void {
  useFocusEffect(openOrder);
}
