import type { Me, UpdateMe } from '@campus-market/core/accounts';
import { useQuery } from '@tanstack/react-query';
import { http } from './http';
import { queryClient } from './query-client';
import { setMe, useSession } from './session';

/** Invalidate this after anything that changes points, credit or settings. */
export const ME_KEY = ['me'] as const;

/** The signed-in student. Always there on a signed-in screen, offline too. */
export function useMe(): Me {
  const session = useSession();
  if (!session) throw new Error('useMe needs a signed-in screen.');
  return session.user;
}

export function useKeepMeFresh(): void {
  useQuery({
    queryKey: ME_KEY,
    queryFn: async ({ signal }) => {
      const { data } = await http.get<Me>('/me', { signal });
      await setMe(data);
      return data;
    },
  });
}

/** Takes the server's reply to a change. A refresh that began earlier would bring the old record back. */
export async function storeMe(me: Me): Promise<void> {
  await queryClient.cancelQueries({ queryKey: ME_KEY });
  await setMe(me);
}

export async function updateMe(changes: UpdateMe): Promise<void> {
  await storeMe((await http.patch<Me>('/me', changes)).data);
}
