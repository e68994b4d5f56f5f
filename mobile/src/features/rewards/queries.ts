import type { Balances, Earnings, WalletLedger, WalletPage } from '@campus-market/core/wallet';
import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { http } from '@/platform/http';
import { ME_KEY, useMe } from '@/platform/me';
import { queryClient } from '@/platform/query-client';
import { setMe } from '@/platform/session';

export type WalletQuery = UseInfiniteQueryResult<InfiniteData<WalletPage>>;

interface Redemption {
  points: number;
  idempotencyKey: string;
}

export async function refreshRewards(): Promise<void> {
  await Promise.all(
    [['points'], ME_KEY].map((queryKey) =>
      queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false }),
    ),
  );
}

export function useWallet(ledger: WalletLedger): WalletQuery {
  return useInfiniteQuery({
    queryKey: ['points', 'history', ledger],
    queryFn: async ({ pageParam: cursor, signal }) =>
      (await http.get<WalletPage>('/points', { params: { ledger, cursor }, signal })).data,
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
    meta: { persist: ledger === 'all' ? 'always' : 'recent' },
  });
}

export function useEarnings(): UseQueryResult<Earnings> {
  return useQuery({
    queryKey: ['points', 'months'],
    queryFn: async ({ signal }) => (await http.get<Earnings>('/points/months', { signal })).data,
    meta: { persist: 'always' },
  });
}

export function useRedeem(): UseMutationResult<Balances, Error, Redemption> {
  const me = useMe();
  return useMutation({
    mutationFn: async ({ points, idempotencyKey }) => {
      const headers = { 'Idempotency-Key': idempotencyKey };
      return (await http.post<Balances>('/points/redeem', { points }, { headers })).data;
    },
    // A read that began before the redemption would bring the old balances back.
    onSuccess: async (balances) => {
      await Promise.all([['points'], ME_KEY].map((queryKey) => queryClient.cancelQueries({ queryKey })));
      await setMe({ ...me, ...balances });
    },
    onSettled: () => void refreshRewards(),
  });
}
