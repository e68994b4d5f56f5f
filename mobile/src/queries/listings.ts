import type {
  Listing,
  ListingCard,
  ListingChanges,
  SimilarListings,
  ValidListing,
} from '@campus-market/core/listings';
import { type QueryKey, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { api } from '@/platform/api';
import { queryClient } from '@/platform/query-client';
import { CARD_LISTS_KEY, replaceCard } from './cards';

export const LISTING_KEY = ['listings', 'detail'] as const;
export const SIMILAR_KEY = ['listings', 'similar'] as const;

function listingKey(id: string): QueryKey {
  return [...LISTING_KEY, id];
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
  replaceCard(
    id,
    status === 'removed' ? null : { ...card, photos, previousPriceCents: listing.previousPriceCents },
  );
}

/** What a listing's own page learns, its cards show too. */
async function fetchListing(id: string, signal: AbortSignal): Promise<Listing> {
  const listing = await api('GET /listings/:id', { params: { id }, signal });
  updateCards(listing);
  return listing;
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

export function knownListing(id: string): Listing | undefined {
  return queryClient.getQueryData(listingKey(id));
}

/** For after anything that changes a listing's status. */
export function refreshListing(id: string): Promise<void> {
  return queryClient.prefetchQuery(listingQuery(id));
}

/** Takes the server's copy of a listing that was just saved. */
function storeListing(listing: Listing): void {
  queryClient.setQueryData(listingKey(listing.id), listing);
  updateCards(listing);
  // It may now belong in other lists, and no longer in these.
  void queryClient.invalidateQueries({ queryKey: CARD_LISTS_KEY });
}

export async function publishListing(input: ValidListing): Promise<Listing> {
  const listing = await api('POST /listings', { body: input });
  storeListing(listing);
  return listing;
}

export async function changeListing(id: string, body: ListingChanges): Promise<void> {
  storeListing(await api('PATCH /listings/:id', { params: { id }, body }));
}

export async function deleteListing(id: string): Promise<void> {
  await api('DELETE /listings/:id', { params: { id } }).finally(() => void refreshListing(id));
  replaceCard(id, null);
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
    queryKey: [...SIMILAR_KEY, id],
    queryFn: ({ signal }) => api('GET /listings/:id/similar', { params: { id }, signal }),
  });
}
