import type { Sent } from '@campus-market/core/api/types';
import type { ListingOffers, Offer, OfferTerms } from '@campus-market/core/offers';
import { type QueryKey, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { api } from '@/platform/api';
import { queryClient } from '@/platform/query-client';

export const OFFERS_KEY = ['offers'] as const;
const LIVE_KEY = [...OFFERS_KEY, 'live'] as const;

const offerKey = (id: string): QueryKey => [...OFFERS_KEY, 'detail', id];

/** Those that this student has made or received, and that are not over. */
export function useLiveOffers(): Offer[] {
  const { data } = useQuery({
    queryKey: LIVE_KEY,
    queryFn: ({ signal }) => api('GET /offers', { signal }),
    meta: { persist: 'always' },
  });
  return data?.items ?? [];
}

export function haggledIds(): string[] {
  return (
    queryClient.getQueryData<{ items: Offer[] }>(LIVE_KEY)?.items.map(({ listingId }) => listingId) ?? []
  );
}

export function useAgreedCents(listingId: string): number | null {
  const agreed = useLiveOffers().find(
    (offer) => offer.listingId === listingId && offer.role === 'buyer' && offer.status === 'agreed',
  );
  return agreed?.cents ?? null;
}

/** Having it on screen calls off the mail about its last move. */
export function useOffer(id: string): UseQueryResult<Offer> {
  const focused = useIsFocused();
  const query = useQuery({
    queryKey: offerKey(id),
    queryFn: ({ signal }) => api('GET /offers/:id', { params: { id }, signal }),
  });
  const seen = focused && query.data && `${query.data.status} ${query.data.history.length}`;
  useEffect(() => {
    if (seen) api('POST /offers/:id/seen', { params: { id } }).catch(() => undefined);
  }, [id, seen]);
  return query;
}

export function useListingOffers(id: string): ListingOffers | undefined {
  return useQuery({
    queryKey: [...OFFERS_KEY, 'listing', id],
    queryFn: ({ signal }) => api('GET /listings/:id/offers', { params: { id }, signal }),
  }).data;
}

export function refreshOffers(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: OFFERS_KEY });
}

export function makeOffer(body: Sent<'POST /offers', 'body'>): Promise<Offer> {
  return api('POST /offers', { body }).finally(refreshOffers);
}

/** A refusal refreshes too, as it means that the offer has moved on. */
export function answerOffer(
  id: string,
  answer: 'accept' | 'counter' | 'decline',
  cents: number,
): Promise<Offer> {
  return api(`POST /offers/:id/${answer}`, { params: { id }, body: { cents } }).finally(refreshOffers);
}

export function setOfferTerms(id: string, terms: OfferTerms): Promise<ListingOffers> {
  return api('PUT /listings/:id/offer-terms', { params: { id }, body: terms }).finally(refreshOffers);
}
