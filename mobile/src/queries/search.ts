import type { Demand, DemandQuery, Shelf, Suggestions } from '@campus-market/core/search';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { api } from '@/platform/api';

export const SHELF_KEY = ['search', 'shelf'] as const;

export function useShelf(q: string): Shelf | undefined {
  return useQuery({
    queryKey: [...SHELF_KEY, q],
    queryFn: ({ signal }) => api('GET /search/shelf', { query: { q }, signal }),
    // Every course code and ISBN has a digit.
    enabled: /\d/.test(q),
    meta: { persist: 'recent' },
  }).data;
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
