import { FILTER_NAMES } from '@campus-market/core/filters';
import type { FeedQuery, SavedSearch } from '@campus-market/core/search';
import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '@/platform/api';
import { isApiError, messageOf } from '@/platform/api-error';
import { queryClient } from '@/platform/query-client';
import { toast } from '@/ui/toast';

export const SAVED_SEARCHES_KEY = ['saved-searches'];
const TERMS = ['q', ...FILTER_NAMES] as const;

function update(change: (searches: SavedSearch[]) => SavedSearch[]): void {
  queryClient.setQueryData<SavedSearch[]>(SAVED_SEARCHES_KEY, (known = []) => change(known));
  void queryClient.invalidateQueries({ queryKey: SAVED_SEARCHES_KEY });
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
    queryKey: SAVED_SEARCHES_KEY,
    queryFn: async ({ signal }) => (await api('GET /saved-searches', { signal })).items,
    meta: { persist: 'recent' },
  });
}

export function useSaveSearch(): UseMutationResult<SavedSearch, Error, FeedQuery> {
  return useMutation({
    mutationFn: ({ sort, exact, ...body }) => api('POST /saved-searches', { body }),
    onSuccess: (saved) => update((known) => [saved, ...known.filter(({ id }) => id !== saved.id)]),
    onError: (error) => toast(messageOf(error)),
  });
}

export function useForgetSearch(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (id) =>
      api('DELETE /saved-searches/:id', { params: { id } }).catch((error: unknown) => {
        // It is gone already, which is what was asked for.
        if (!isApiError(error, 'not_found')) throw error;
      }),
    onSuccess: (_reply, forgotten) => update((known) => known.filter(({ id }) => id !== forgotten)),
    onError: (error) => toast(messageOf(error)),
  });
}
