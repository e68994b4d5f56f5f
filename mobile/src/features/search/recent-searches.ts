import { useQuery } from '@tanstack/react-query';
import { accountStorage } from '@/platform/account-storage';
import { queryClient } from '@/platform/query-client';

const NAME = 'recent-searches';
const MAX_KEPT = 8;

const RECENTS = {
  queryKey: [NAME],
  queryFn: async (): Promise<string[]> =>
    JSON.parse((await accountStorage.getItem(NAME)) ?? '[]') as string[],
  staleTime: Infinity,
};

async function keep(searches: string[]): Promise<void> {
  queryClient.setQueryData(RECENTS.queryKey, searches);
  await accountStorage.setItem(NAME, JSON.stringify(searches));
}

/** Newest first. They stay on this device, and go at sign-out. */
export function useRecentSearches(): string[] {
  return useQuery(RECENTS).data ?? [];
}

export async function rememberSearch(q: string): Promise<void> {
  if (!q) return;
  const earlier = await queryClient.ensureQueryData(RECENTS);
  await keep([q, ...earlier.filter((other) => other.toLowerCase() !== q.toLowerCase())].slice(0, MAX_KEPT));
}

export function clearRecentSearches(): Promise<void> {
  return keep([]);
}
