import type { Order } from '@campus-market/core/orders';

const URGENCY: ((order: Order) => unknown)[] = [
  (order) => order.nextStep === 'confirm',
  (order) => order.status === 'paid' && order.needsMe,
  (order) => order.status === 'paid',
  (order) => order.needsMe,
  (order) => order.nextStep !== 'none',
  (order) => !order.cancelledAt,
];

/** The order whose stage stands for its whole hand-off. */
export function leadingOrder(orders: Order[]): Order | undefined {
  // Lists and hand-offs come in different orders, and must agree on the item that they show.
  const sorted = [...orders].sort((one, other) => one.id.localeCompare(other.id));
  return URGENCY.map((matters) => sorted.find(matters)).find(Boolean) ?? sorted[0];
}

/** The count comes first, where no long title can cut it off. */
export function handOffTitle(orders: Order[], leading: Order): string {
  const titles = [...new Set([leading, ...orders])].map(({ listing }) => listing.title).join(', ');
  return orders.length > 1 ? `${orders.length} items: ${titles}` : titles;
}
