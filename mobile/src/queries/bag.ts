import type { Bag } from '@campus-market/core/bag';
import {
  queryOptions,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api } from '@/platform/api';
import { messageOf } from '@/platform/api-error';
import { haptics } from '@/platform/haptics';
import { queryClient } from '@/platform/query-client';
import { toast } from '@/ui/toast';

export const BAG_KEY = ['bag'] as const;

/** Many cards read the bag, and one that scrolls into view should not ask for it again. */
const FRESH_MS = 60_000;

const bagQuery = queryOptions({
  queryKey: BAG_KEY,
  queryFn: ({ signal }) => api('GET /bag', { signal }),
  staleTime: FRESH_MS,
  meta: { persist: 'always' },
});

type BagChange = { add: string[] } | { remove: string };

export function useBag(): UseQueryResult<Bag> {
  return useQuery(bagQuery);
}

const idsIn = (bag: Bag | undefined): string[] => bag?.items.map(({ listingId }) => listingId) ?? [];

export function useBaggedIds(): string[] {
  return idsIn(useBag().data);
}

export function baggedIds(): string[] {
  return idsIn(queryClient.getQueryData(bagQuery.queryKey));
}

export function refreshBag(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: BAG_KEY });
}

/** A refusal is shown as a toast. */
export function useChangeBag(): UseMutationResult<Bag, Error, BagChange> {
  return useMutation({
    // Quick taps reach the server in the order that they were made.
    scope: { id: 'bag' },
    mutationFn: (change: BagChange) =>
      'add' in change
        ? api('POST /bag', { body: { listingIds: change.add } })
        : api('DELETE /bag/:id', { params: { id: change.remove } }),
    onMutate: () => haptics.tap(),
    onSuccess: async (bag) => {
      await queryClient.cancelQueries({ queryKey: BAG_KEY });
      queryClient.setQueryData(BAG_KEY, bag);
    },
    onError: (error) => {
      toast(messageOf(error));
      void refreshBag();
    },
  });
}
