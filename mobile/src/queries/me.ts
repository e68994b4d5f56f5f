import type { Me, UpdateMe } from '@campus-market/core/accounts';
import { useQuery } from '@tanstack/react-query';
import { api } from '@/platform/api';
import { queryClient } from '@/platform/query-client';
import { endSession, setMe } from '@/platform/session';
import { LISTING_KEY } from './listings';

export const ME_KEY = ['me'] as const;

export function useKeepMeFresh(): void {
  useQuery({
    queryKey: ME_KEY,
    queryFn: async ({ signal }) => {
      const me = await api('GET /me', { signal });
      await setMe(me);
      return me;
    },
  });
}

/** Takes the server's reply to a change. A refresh that began earlier would bring the old record back. */
export async function storeMe(me: Me): Promise<void> {
  await queryClient.cancelQueries({ queryKey: ME_KEY });
  await setMe(me);
}

export async function updateMe(changes: UpdateMe): Promise<void> {
  await storeMe(await api('PATCH /me', { body: changes }));
  if (changes.pickup !== undefined) void queryClient.invalidateQueries({ queryKey: LISTING_KEY });
}

export async function deleteAccount(): Promise<void> {
  await api('DELETE /me');
  await endSession();
}
