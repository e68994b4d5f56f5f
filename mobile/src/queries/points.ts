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
import { api } from '@/platform/api';
import { useMe } from '@/platform/me';
import { queryClient } from '@/platform/query-client';
import { setMe } from '@/platform/session';
import { ME_KEY } from './me';
import { BY_CURSOR } from './paging';

export const POINTS_KEY = ['points'] as const;

export type WalletQuery = UseInfiniteQueryResult<InfiniteData<WalletPage>>;

interface Redemption {
  points: number;
  idempotencyKey: string;
}

export async function refreshRewards(): Promise<void> {
  await Promise.all(
    [POINTS_KEY, ME_KEY].map((queryKey) =>
      queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false }),
    ),
  );
}

export function useWallet(ledger: WalletLedger): WalletQuery {
  return useInfiniteQuery({
    queryKey: [...POINTS_KEY, 'history', ledger],
    queryFn: ({ pageParam: cursor, signal }) => api('GET /points', { query: { ledger, cursor }, signal }),
    ...BY_CURSOR,
    placeholderData: keepPreviousData,
    meta: { persist: ledger === 'all' ? 'always' : 'recent' },
  });
}

export function useEarnings(): UseQueryResult<Earnings> {
  return useQuery({
    queryKey: [...POINTS_KEY, 'months'],
    queryFn: ({ signal }) => api('GET /points/months', { signal }),
    meta: { persist: 'always' },
  });
}

export function useRedeem(): UseMutationResult<Balances, Error, Redemption> {
  const me = useMe();
  return useMutation({
    mutationFn: ({ points, idempotencyKey }) =>
      api('POST /points/redeem', { body: { points }, headers: { 'Idempotency-Key': idempotencyKey } }),
    // A read that began before the redemption would bring the old balances back.
    onSuccess: async (balances) => {
      await Promise.all([POINTS_KEY, ME_KEY].map((queryKey) => queryClient.cancelQueries({ queryKey })));
      await setMe({ ...me, ...balances });
    },
    onSettled: () => void refreshRewards(),
  });
}
