import type { Page } from '@campus-market/core/common';
import type { Earnings, Order, OrdersQuery } from '@campus-market/core/orders';
import {
  type InfiniteData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { http } from '@/platform/http';
import { queryClient } from '@/platform/query-client';

export type OrderSide = NonNullable<OrdersQuery['role']>;
type OrderPages = InfiniteData<Page<Order>>;

const LISTS_KEY = ['orders', 'list'] as const;
const LIVE_POLL_MS = 2_500;
const SLOW_POLL_MS = 20_000;

function orderKey(id: string): QueryKey {
  return ['orders', 'detail', id];
}

export function useOrders(side: OrderSide): UseInfiniteQueryResult<OrderPages> {
  return useInfiniteQuery({
    queryKey: [...LISTS_KEY, side],
    queryFn: async ({ pageParam: cursor, signal }) =>
      (await http.get<Page<Order>>('/orders', { params: { role: side, cursor }, signal })).data,
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    subscribed: useIsFocused(),
    refetchInterval: SLOW_POLL_MS,
    meta: { persist: 'always' },
  });
}

export function useEarnings(): UseQueryResult<Earnings> {
  return useQuery({
    queryKey: ['orders', 'earnings'],
    queryFn: async ({ signal }) => (await http.get<Earnings>('/orders/earnings', { signal })).data,
    subscribed: useIsFocused(),
    meta: { persist: 'always' },
  });
}

interface KnownOrder {
  order: Order | undefined;
  updatedAt: number;
}

function listedOrder(id: string): KnownOrder | undefined {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: LISTS_KEY })
    .map(({ state }) => ({
      order: (state.data as OrderPages | undefined)?.pages
        .flatMap((page) => page.items)
        .find((order) => order.id === id),
      updatedAt: state.dataUpdatedAt,
    }))
    .find(({ order }) => order);
}

/** Follows the other side's moves. It opens from the list's copy, so an order never opened is readable offline. */
export function useOrder(id: string): KnownOrder & { query: UseQueryResult<Order> } {
  const [listed] = useState(() => listedOrder(id));
  const query = useQuery({
    queryKey: orderKey(id),
    queryFn: async ({ signal }) =>
      (await http.get<Order>(`/orders/${encodeURIComponent(id)}`, { signal })).data,
    subscribed: useIsFocused(),
    refetchInterval: ({ state: { data } }) =>
      !data || data.nextStep === 'none' ? SLOW_POLL_MS : LIVE_POLL_MS,
    meta: { persist: 'recent' },
  });
  const fetched = { order: query.data, updatedAt: query.dataUpdatedAt };
  return { query, ...(listed && listed.updatedAt > fetched.updatedAt ? listed : fetched) };
}

/** Takes the server's reply to a change. A poll that began earlier would bring the old state back. */
export async function storeOrder(order: Order): Promise<void> {
  await queryClient.cancelQueries({ queryKey: orderKey(order.id) });
  queryClient.setQueryData(orderKey(order.id), order);
}

export function refreshOrders(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: ['orders'] });
}
