import type { DisputeCase, NewStatement } from '@campus-market/core/disputes';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '@/platform/api';
import { queryClient } from '@/platform/query-client';
import { ORDERS_KEY, refreshOrders } from './orders';

/** Under the orders' key, so that whatever outdates an order outdates its dispute. */
const keyOf = (orderId: string): readonly string[] => [...ORDERS_KEY, 'dispute', orderId];

export function useDispute(id: string, enabled = true): UseQueryResult<DisputeCase> {
  return useQuery({
    queryKey: keyOf(id),
    queryFn: ({ signal }) => api('GET /orders/:id/dispute', { params: { id }, signal }),
    enabled,
  });
}

export async function addStatement(id: string, body: NewStatement): Promise<void> {
  queryClient.setQueryData(
    keyOf(id),
    await api('POST /orders/:id/dispute/statements', { params: { id }, body }),
  );
}

export async function confirmTakenBack(id: string): Promise<void> {
  await api('POST /orders/:id/dispute/returned', { params: { id } });
  await refreshOrders();
}
