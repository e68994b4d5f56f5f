import type { FavouriteIds } from '@campus-market/core/listings';
import { useMutation, useQuery } from '@tanstack/react-query';
import { api } from '@/platform/api';
import { messageOf } from '@/platform/api-error';
import { queryClient } from '@/platform/query-client';
import { toast } from '@/ui/toast';
import { cardListKey } from './cards';

const IDS_KEY = ['favourite-ids'];
/** Every card reads the ids, and one that scrolls into view should not ask for them again. */
const IDS_FRESH_MS = 60_000;

interface Change {
  id: string;
  on: boolean;
}

function mark({ id, on }: Change): void {
  queryClient.setQueryData<FavouriteIds>(IDS_KEY, (known) => {
    const others = known?.ids.filter((other) => other !== id) ?? [];
    return { ids: on ? [...others, id] : others };
  });
}

/** The heart changes at once, and changes back if the server refuses. */
export function useFavourite(id: string): { on: boolean; toggle: () => void } {
  const { data: on = false } = useQuery({
    queryKey: IDS_KEY,
    queryFn: ({ signal }) => api('GET /favourites/ids', { signal }),
    select: ({ ids }) => ids.includes(id),
    staleTime: IDS_FRESH_MS,
    meta: { persist: 'always' },
  });
  const change = useMutation({
    mutationKey: IDS_KEY,
    // Quick taps reach the server in the order that they were made.
    scope: { id: 'favourites' },
    mutationFn: (wanted: Change) =>
      api(wanted.on ? 'PUT /favourites/:id' : 'DELETE /favourites/:id', { params: { id: wanted.id } }),
    onMutate: async (wanted) => {
      await queryClient.cancelQueries({ queryKey: IDS_KEY });
      mark(wanted);
    },
    onError: (error, wanted) => {
      mark({ ...wanted, on: !wanted.on });
      toast(messageOf(error));
    },
    onSettled: () => {
      if (queryClient.isMutating({ mutationKey: IDS_KEY }) > 1) return;
      void queryClient.invalidateQueries({ queryKey: IDS_KEY });
      void queryClient.invalidateQueries({ queryKey: cardListKey('/favourites') });
    },
  });
  return { on, toggle: () => change.mutate({ id, on: !on }) };
}
