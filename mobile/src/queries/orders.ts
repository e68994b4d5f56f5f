import type { Page } from '@campus-market/core/common';
import type { HandOff } from '@campus-market/core/hand-offs';
import type { Earnings, Order, OrdersBadge, OrdersQuery, Reminder } from '@campus-market/core/orders';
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
import { useLiveOffers } from './offers';
import { BY_CURSOR } from './paging';

export type OrderSide = NonNullable<OrdersQuery['role']>;
type OrderPages = InfiniteData<Page<Order>>;

export const ORDERS_KEY = ['orders'] as const;
const NONE_WAITING: OrdersBadge = { count: 0, buying: 0, selling: 0 };
const HAND_OFFS_KEY = [...ORDERS_KEY, 'hand-off'] as const;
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

/** The student's latest order of a listing that was not cancelled. */
export function useOrderOf(listingId: string): Order | undefined {
  const { data } = useQuery({
    queryKey: [...ORDERS_KEY, 'of-listing', listingId],
    queryFn: ({ signal }) => api('GET /orders', { query: { listingId }, signal }),
  });
  return data?.items.find((order) => !order.cancelledAt && !order.returnedAt);
}

/** The newest copy of an order, with the rest of its hand-off, that a list or a payment has left in the cache. */
function cachedOrders(id: string): { orders: Order[]; updatedAt: number } | undefined {
  const paid = queryClient.getQueryData<Order>(orderKey(id));
  const lists = queryClient.getQueriesData<OrderPages>({ queryKey: LISTS_KEY });
  return [
    { key: orderKey(id), all: paid ? [paid] : [] },
    ...lists.map(([key, list]) => ({ key, all: list?.pages.flatMap((page) => page.items) ?? [] })),
  ]
    .flatMap(({ key, all }) => {
      const chatId = all.find((order) => order.id === id)?.chatId;
      const updatedAt = queryClient.getQueryState(key)?.dataUpdatedAt ?? 0;
      return chatId ? { orders: all.filter((order) => order.chatId === chatId), updatedAt } : [];
    })
    .sort((one, other) => other.updatedAt - one.updatedAt)[0];
}

interface KnownHandOff {
  handOff: HandOff | undefined;
  /** The one that was asked for. */
  order: Order | undefined;
  updatedAt: number;
  query: UseQueryResult<HandOff>;
}

/** An order and its hand-off. It opens from the list's copy, so an order never opened is readable offline. */
export function useOrder(id: string): KnownHandOff {
  const [cached] = useState(() => cachedOrders(id));
  const query = useQuery({
    queryKey: [...HAND_OFFS_KEY, id],
    queryFn: ({ signal }) => api('GET /orders/:id/hand-off', { params: { id }, signal }),
    subscribed: useIsFocused(),
    meta: { persist: 'recent' },
  });
  const { data, dataUpdatedAt } = query;
  const isBetter =
    cached && cached.updatedAt > dataUpdatedAt && cached.orders.length >= (data?.orders.length ?? 0);
  const handOff = isBetter
    ? { pickup: null, slots: [], otherMeetups: [], ...data, orders: cached.orders }
    : data;
  const order = handOff?.orders.find((one) => one.id === id.toLowerCase());
  return { query, handOff, order, updatedAt: isBetter ? cached.updatedAt : dataUpdatedAt };
}

/** Takes the server's reply to a change. A read that began earlier would bring the old state back. */
export async function storeOrder(...changed: Order[]): Promise<void> {
  await queryClient.cancelQueries({ queryKey: HAND_OFFS_KEY });
  for (const order of changed) queryClient.setQueryData(orderKey(order.id), order);
  queryClient.setQueriesData<HandOff>({ queryKey: HAND_OFFS_KEY }, (handOff) => {
    if (!handOff || handOff.orders[0]?.chatId !== changed[0]?.chatId) return undefined;
    return {
      ...handOff,
      orders: handOff.orders.map((order) => changed.find(({ id }) => id === order.id) ?? order),
    };
  });
  void refreshOrders();
}

export function refreshOrders(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: ORDERS_KEY });
}

/** How many orders and offers wait for this student, in all and on each side. */
export function useWaitingOrders(): OrdersBadge {
  const { data } = useQuery({
    queryKey: [...ORDERS_KEY, 'badge'],
    queryFn: ({ signal }) => api('GET /orders/badge', { signal }),
    meta: { persist: 'always' },
  });
  const { count, buying, selling } = data ?? NONE_WAITING;
  const offers = useLiveOffers().filter(({ needsMe }) => needsMe);
  const made = offers.filter(({ role }) => role === 'buyer').length;
  return { count: count + offers.length, buying: buying + made, selling: selling + offers.length - made };
}

export function fetchCalendarFile(id: string): Promise<string> {
  return api('GET /orders/:id/meetup.ics', { params: { id } });
}

export function useReminders(): Reminder[] | undefined {
  return useQuery({
    queryKey: [...ORDERS_KEY, 'reminders'],
    queryFn: ({ signal }) => api('GET /orders/reminders', { signal }),
  }).data?.items;
}
