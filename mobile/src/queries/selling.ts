import type { BulkAction, BulkResult, Hints, HintsQuery, PriceCut } from '@campus-market/core/selling';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '@/platform/api';
import { queryClient } from '@/platform/query-client';
import { cardListKey } from './cards';

/** The last answer stays while the next one loads, as `isPlaceholderData`. */
export function useListingHints(query: HintsQuery): UseQueryResult<Hints> {
  const enabled = Boolean(query.isbn ?? query.title);
  return useQuery({
    queryKey: ['listing-hints', query],
    queryFn: ({ signal }) => api('GET /listing-hints', { query, signal }),
    enabled,
    placeholderData: enabled ? keepPreviousData : undefined,
    gcTime: 0,
  });
}

function refreshOwnListings(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: cardListKey('/me/listings') });
}

export function changeListings(body: BulkAction): Promise<BulkResult> {
  return api('POST /me/listings/change', { body }).finally(refreshOwnListings);
}

export function cutPrices(body: PriceCut): Promise<BulkResult> {
  return api('POST /me/listings/cut', { body }).finally(refreshOwnListings);
}
