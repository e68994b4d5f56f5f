import type { ListingCard } from '@campus-market/core/listings';
import type { FeedQuery } from '@campus-market/core/search';
import { useRoute } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { keepPreviousData } from '@tanstack/react-query';
import { router, useIsFocused } from 'expo-router';
import { type RefObject, useEffect, useRef } from 'react';
import { type Criteria, readCriteria, toFeedQuery, writeCriteria } from '@/parts/criteria';
import { useMe } from '@/platform/me';
import { useOnline } from '@/platform/online';
import { type CardList, savedFeed, useCardList } from '@/queries/cards';

/** After a shorter time away, the list stays as it was left and the pill tells of what is new. */
const KEEP_PLACE_MS = 5 * 60_000;
const OPENED_AT = Date.now();

export interface Browse {
  criteria: Criteria;
  change: (changes: Partial<Criteria>) => void;
  request: FeedQuery;
  list: CardList;
  /** When the cards on show were fetched. */
  updatedAt: number;
}

function isOutdated({ state }: { state: { dataUpdatedAt: number; isInvalidated: boolean } }): boolean {
  return state.isInvalidated || state.dataUpdatedAt < Math.max(OPENED_AT, Date.now() - KEEP_PLACE_MS);
}

/** The criteria in this screen's URL, and the listings that meet them. */
export function useBrowse(): Browse {
  const { creditCents } = useMe();
  const online = useOnline();
  // useLocalSearchParams would decode the text a second time, and turn a typed "%20" into a space.
  const asked = readCriteria({ ...useRoute().params });
  const criteria = { ...asked, credit: asked.credit && creditCents > 0 };
  const request = toFeedQuery(criteria, creditCents);
  const { category, ...narrower } = request;
  const isPlain = Object.values(narrower).every((value) => value === undefined);
  const list = useCardList('/listings', request, {
    meta: { persist: isPlain && !category ? 'always' : 'recent' },
    subscribed: useIsFocused(),
    refetchOnMount: isOutdated,
    refetchOnWindowFocus: isOutdated,
    refetchOnReconnect: isOutdated,
    // Results do not blink between one letter and the next.
    placeholderData: criteria.q ? keepPreviousData : undefined,
  });

  function change(changes: Partial<Criteria>): void {
    const exact = (changes.q ?? criteria.q) === criteria.q ? criteria.exact : undefined;
    router.setParams(writeCriteria(readCriteria(writeCriteria({ ...criteria, exact, ...changes }))));
  }

  // A category that was never opened still has its cards among those saved under All.
  const saved = isPlain && !list.query.data && !online ? savedFeed() : undefined;
  const cards = saved?.cards.filter((card) => card.category === category) ?? list.cards;
  return {
    criteria,
    change,
    request,
    list: { ...list, cards },
    updatedAt: saved?.updatedAt ?? list.query.dataUpdatedAt,
  };
}

/** A list's ref, which takes it back to its top when it is asked for something else. */
export function useListAtTop(request: FeedQuery): RefObject<FlashListRef<ListingCard> | null> {
  const ref = useRef<FlashListRef<ListingCard>>(null);
  const asked = JSON.stringify(request);
  useEffect(() => ref.current?.scrollToTop({ animated: false }), [asked]);
  return ref;
}
