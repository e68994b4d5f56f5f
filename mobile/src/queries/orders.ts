import type { Page } from '@campus-market/core/common';
import type { Earnings, Order, OrdersBadge, OrdersQuery } from '@campus-market/core/orders';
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
import { api } from '@/platform/api';
import { queryClient } from '@/platform/query-client';
import { BY_CURSOR } from './paging';

export type OrderSide = NonNullable<OrdersQuery['role']>;
type OrderPages = InfiniteData<Page<Order>>;

export const ORDERS_KEY = ['orders'] as const;
const NONE_WAITING: OrdersBadge = { count: 0, buying: 0, selling: 0 };
const LISTS_KEY = [...ORDERS_KEY, 'list'] as const;

function orderKey(id: string): QueryKey {
  return [...ORDERS_KEY, 'detail', id];
}

export function useOrders(side: OrderSide): UseInfiniteQueryResult<OrderPages> {
  return useInfiniteQuery({
    queryKey: [...LISTS_KEY, side],
    queryFn: ({ pageParam: cursor, signal }) => api('GET /orders', { query: { role: side, cursor }, signal }),
    ...BY_CURSOR,
    subscribed: useIsFocused(),
    meta: { persist: 'always' },
  });
}

export function useEarnings(): UseQueryResult<Earnings> {
  return useQuery({
    queryKey: [...ORDERS_KEY, 'earnings'],
    queryFn: ({ signal }) => api('GET /orders/earnings', { signal }),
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
    .map(({ queryKey, state }) => ({
      order: queryClient
        .getQueryData<OrderPages>(queryKey)
        ?.pages.flatMap((page) => page.items)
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
    queryFn: ({ signal }) => api('GET /orders/:id', { params: { id }, signal }),
    subscribed: useIsFocused(),
    meta: { persist: 'recent' },
  });
  const fetched = { order: query.data, updatedAt: query.dataUpdatedAt };
  return { query, ...(listed && listed.updatedAt > fetched.updatedAt ? listed : fetched) };
}

/** Takes the server's reply to a change. A read that began earlier would bring the old state back. */
export async function storeOrder(order: Order): Promise<void> {
  await queryClient.cancelQueries({ queryKey: orderKey(order.id) });
  queryClient.setQueryData(orderKey(order.id), order);
}

export function refreshOrders(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: ORDERS_KEY });
}

/** How many orders wait for this student, in all and on each side. */
export function useWaitingOrders(): OrdersBadge {
  const { data } = useQuery({
    queryKey: [...ORDERS_KEY, 'badge'],
    queryFn: ({ signal }) => api('GET /orders/badge', { signal }),
    meta: { persist: 'always' },
  });
  return data ?? NONE_WAITING;
}

export function fetchCalendarFile(id: string): Promise<string> {
  return api('GET /orders/:id/meetup.ics', { params: { id } });
}
