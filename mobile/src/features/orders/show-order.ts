import { router, useFocusEffect } from 'expo-router';

let orderToOpen: string | null = null;

/** Leaves the checkout for Orders with this order open on top, so that Back never returns to Pay. */
export function showOrder(orderId: string): void {
  orderToOpen = orderId;
  router.dismissTo('/orders?role=buying');
}

function openOrder(): void {
  if (orderToOpen) router.push(`/order/${orderToOpen}`);
  orderToOpen = null;
}

/** Orders opens it by itself: two moves at once would leave a browser's Back button on the card page. */
export function useOpenShownOrder(): void {
  useFocusEffect(openOrder);
}
