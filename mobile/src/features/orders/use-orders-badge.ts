import type { OrdersBadge } from '@campus-market/core/orders';
import { useQuery } from '@tanstack/react-query';
import { http } from '@/platform/http';

const POLL_MS = 15_000;
const NONE: OrdersBadge = { count: 0, buying: 0, selling: 0 };

/** How many orders wait for this student, in all and on each side. */
export function useWaitingOrders(): OrdersBadge {
  const { data } = useQuery({
    queryKey: ['orders', 'badge'],
    queryFn: async ({ signal }) => (await http.get<OrdersBadge>('/orders/badge', { signal })).data,
    refetchInterval: POLL_MS,
    meta: { persist: 'always' },
  });
  return data ?? NONE;
}

export function useOrdersBadge(): number {
  return useWaitingOrders().count;
}
