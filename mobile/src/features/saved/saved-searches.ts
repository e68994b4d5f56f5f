import type { FeedQuery, SavedSearch, SavedSearches } from '@campus-market/core/search';
import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { messageOf } from '@/platform/api-error';
import { http } from '@/platform/http';
import { queryClient } from '@/platform/query-client';
import { toast } from '@/ui/toast';

const KEY = ['saved-searches'];
const TERMS = ['q', 'category', 'mode', 'condition', 'size', 'minCents', 'maxCents'] as const;

function update(change: (searches: SavedSearch[]) => SavedSearch[]): void {
  queryClient.setQueryData<SavedSearch[]>(KEY, (known = []) => change(known));
  void queryClient.invalidateQueries({ queryKey: KEY });
}

export function isSameSearch(saved: SavedSearch, request: FeedQuery): boolean {
  const plain = (value?: string | number | null): string =>
    String(value ?? '')
      .toLowerCase()
      .replace(/\s+/g, ' ');
  return TERMS.every((term) => plain(saved[term]) === plain(request[term]));
}

export function useSavedSearches(): UseQueryResult<SavedSearch[]> {
  return useQuery({
    queryKey: KEY,
    queryFn: async ({ signal }) => (await http.get<SavedSearches>('/saved-searches', { signal })).data.items,
    meta: { persist: 'recent' },
  });
}

export function useSaveSearch(): UseMutationResult<SavedSearch, Error, FeedQuery> {
  return useMutation({
    mutationFn: async (request) =>
      (await http.post<SavedSearch>('/saved-searches', { ...request, sort: undefined })).data,
    onSuccess: (saved) => update((known) => [saved, ...known.filter(({ id }) => id !== saved.id)]),
    onError: (error) => toast(messageOf(error)),
  });
}

export function useForgetSearch(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (id) => http.delete(`/saved-searches/${id}`),
    onSuccess: (_reply, forgotten) => update((known) => known.filter(({ id }) => id !== forgotten)),
    onError: (error) => toast(messageOf(error)),
  });
}
