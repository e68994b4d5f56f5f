import type { Demand, DemandQuery, FeedQuery, Shelf, Suggestions } from '@campus-market/core/search';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { api } from '@/platform/api';

export const SHELF_KEY = ['search', 'shelf'] as const;

const SHORTEST_SHELVED = 3;

export function useShelf({ q = '', sort, exact, ...filters }: FeedQuery): Shelf | undefined {
  return useQuery({
    queryKey: [...SHELF_KEY, q, filters],
    queryFn: ({ signal }) => api('GET /search/shelf', { query: { ...filters, q }, signal }),
    enabled: q.length >= SHORTEST_SHELVED && (filters.category ?? 'books') === 'books',
    meta: { persist: 'recent' },
  }).data;
}

export function useAreas(): string[] {
  const { data } = useQuery({
    queryKey: ['search', 'areas'],
    queryFn: ({ signal }) => api('GET /search/areas', { signal }),
    meta: { persist: 'recent' },
  });
  return data?.items ?? [];
}

export function useSuggestions(q: string): Suggestions | undefined {
  return useQuery({
    queryKey: ['search', 'suggestions', q],
    queryFn: ({ signal }) => api('GET /search/suggestions', { query: { q }, signal }),
    placeholderData: keepPreviousData,
    gcTime: 0,
  }).data;
}

export function useDemand(query: DemandQuery): Demand | undefined {
  return useQuery({
    queryKey: ['search', 'demand', query],
    queryFn: ({ signal }) => api('GET /search/demand', { query, signal }),
    placeholderData: keepPreviousData,
    gcTime: 0,
  }).data;
}
