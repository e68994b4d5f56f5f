import type { Listing, ListingCard, SimilarListings } from '@campus-market/core/listings';
import { type QueryKey, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { http } from '@/platform/http';
import { queryClient } from '@/platform/query-client';
import { replaceCard } from '@/queries/cards';

function listingKey(id: string): QueryKey {
  return ['listings', 'detail', id];
}

function openedCardKey(id: string): QueryKey {
  return ['listings', 'opened-card', id];
}

function updateCards(listing: Listing): void {
  const { id, title, priceCents, category, mode, condition, status, createdAt, mine, detail, thumbhash } =
    listing;
  const photos = listing.photos.slice(0, 1);
  const card = {
    id,
    title,
    priceCents,
    category,
    mode,
    condition,
    status,
    createdAt,
    mine,
    detail,
    thumbhash,
  };
  replaceCard(id, status === 'removed' ? null : { ...card, photos });
}

/** What a listing's own page learns, its cards show too. */
async function fetchListing(id: string, signal: AbortSignal): Promise<Listing> {
  const { data } = await http.get<Listing>(`/listings/${encodeURIComponent(id)}`, { signal });
  updateCards(data);
  return data;
}

function listingQuery(id: string): {
  queryKey: QueryKey;
  queryFn: (context: { signal: AbortSignal }) => Promise<Listing>;
  meta: { persist: 'recent' };
} {
  return {
    queryKey: listingKey(id),
    queryFn: ({ signal }) => fetchListing(id, signal),
    meta: { persist: 'recent' },
  };
}

export function useListing(id: string): UseQueryResult<Listing> {
  return useQuery(listingQuery(id));
}

/** For after anything that changes a listing's status. */
export function refreshListing(id: string): Promise<void> {
  return queryClient.prefetchQuery(listingQuery(id));
}

/** Takes the server's copy of a listing that was just saved. */
export function storeListing(listing: Listing): void {
  queryClient.setQueryData(listingKey(listing.id), listing);
  updateCards(listing);
}

/** The card is handed over so that the page has something to show at once. */
export function openListing(card: ListingCard): void {
  queryClient.setQueryData(openedCardKey(card.id), card);
  router.push(`/listing/${card.id}`);
}

export function openedCard(id: string): ListingCard | undefined {
  return queryClient.getQueryData(openedCardKey(id));
}

export function useSimilarListings(id: string): UseQueryResult<SimilarListings> {
  return useQuery({
    queryKey: ['listings', 'similar', id],
    queryFn: async ({ signal }) =>
      (await http.get<SimilarListings>(`/listings/${id}/similar`, { signal })).data,
  });
}
