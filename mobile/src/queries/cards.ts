import type { Sent } from '@campus-market/core/api/types';
import type { Page } from '@campus-market/core/common';
import type { Filters } from '@campus-market/core/filters';
import type { ListingCard } from '@campus-market/core/listings';
import type { FeedPage } from '@campus-market/core/search';
import {
  type InfiniteData,
  type QueryKey,
  type UndefinedInitialDataInfiniteOptions,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
} from '@tanstack/react-query';
import { useState } from 'react';
import { api } from '@/platform/api';
import { messageOf } from '@/platform/api-error';
import { queryClient } from '@/platform/query-client';
import { toast } from '@/ui/toast';
import { BY_CURSOR } from './paging';

export const CARD_LISTS_KEY = ['listings', 'cards'] as const;
export const NEW_COUNT_KEY = ['listings', 'new-count'] as const;

const SOURCES = {
  '/listings': (request) => api('GET /listings', request),
  '/favourites': (request) => api('GET /favourites', request),
  '/me/listings': (request) => api('GET /me/listings', request),
} satisfies Record<
  string,
  (request: { query: { cursor?: string }; signal: AbortSignal }) => Promise<FeedPage>
>;

type CardsPath = keyof typeof SOURCES;
type CardOf<Path extends CardsPath> = Awaited<ReturnType<(typeof SOURCES)[Path]>>['items'][number];
type Pages = InfiniteData<FeedPage>;
type PagesOptions = UndefinedInitialDataInfiniteOptions<FeedPage, Error, Pages, QueryKey, string | undefined>;

export interface CardList<Card extends ListingCard = ListingCard> {
  query: UseInfiniteQueryResult<Pages>;
  cards: Card[];
  refreshing: boolean;
  /** Starts again from the first page. If that fails, what is shown stays. */
  refresh: () => Promise<void>;
  loadMore: () => void;
}

export function cardListKey(path: CardsPath): QueryKey {
  return [...CARD_LISTS_KEY, path];
}

/** An edited price can move a card onto a later page too; it keeps its first place. */
function cardsOf(pages: Page<ListingCard>[]): ListingCard[] {
  return [...new Map(pages.flatMap((page) => page.items).map((card) => [card.id, card])).values()];
}

/** Any paged list of cards: the feed, a search, favourites or one's own listings. */
export function useCardList<Path extends CardsPath>(
  path: Path,
  params?: Sent<`GET ${Path}`, 'query'>,
  extra: Partial<PagesOptions> = {},
): CardList<CardOf<Path>> {
  const [refreshing, setRefreshing] = useState(false);
  const options: PagesOptions = {
    queryKey: [...cardListKey(path), params ?? {}],
    queryFn: ({ pageParam: cursor, signal }) => SOURCES[path]({ query: { ...params, cursor }, signal }),
    ...BY_CURSOR,
    meta: { persist: 'recent' },
    ...extra,
  };
  const query = useInfiniteQuery(options);

  async function refresh(): Promise<void> {
    if (refreshing) return;
    setRefreshing(true);
    await queryClient.cancelQueries({ queryKey: options.queryKey, exact: true });
    await queryClient
      .fetchInfiniteQuery({ ...options, pages: 1 })
      .catch((error: unknown) => toast(messageOf(error)));
    setRefreshing(false);
  }

  function loadMore(): void {
    if (query.hasNextPage && !query.isFetching && !refreshing) {
      void query.fetchNextPage({ cancelRefetch: false });
    }
  }

  return { query, cards: cardsOf(query.data?.pages ?? []) as CardOf<Path>[], refreshing, refresh, loadMore };
}

const WHOLE_FEED_KEY = [...cardListKey('/listings'), {}];

export function startFeedWith(page: FeedPage, updatedAt: number): void {
  queryClient.setQueryData<Pages>(WHOLE_FEED_KEY, { pages: [page], pageParams: [undefined] }, { updatedAt });
}

/** What this device holds of the whole feed. */
export function savedFeed(): { cards: ListingCard[]; updatedAt: number } | undefined {
  const state = queryClient.getQueryState<Pages>(WHOLE_FEED_KEY);
  return state?.data && { cards: cardsOf(state.data.pages), updatedAt: state.dataUpdatedAt };
}

/** Changes one card wherever it is listed, or takes it out, without fetching any list again. */
export function replaceCard(id: string, replacement: ListingCard | null): void {
  const replace = (card: ListingCard): ListingCard | [] =>
    card.id === id ? (replacement ? { ...card, ...replacement } : []) : card;
  for (const list of queryClient.getQueryCache().findAll({ queryKey: CARD_LISTS_KEY })) {
    const data = queryClient.getQueryData<Pages>(list.queryKey);
    if (!data?.pages.some((page) => page.items.some((card) => card.id === id))) continue;
    const pages = data.pages.map((page) => ({ ...page, items: page.items.flatMap(replace) }));
    // The list as a whole is no fresher than it was.
    queryClient.setQueryData(list.queryKey, { ...data, pages }, { updatedAt: list.state.dataUpdatedAt });
  }
}

/** How many listings that meet the filters are newer than `since`. */
export function useNewCount(query: Filters & { since: string }, enabled: boolean): number {
  const { data } = useQuery({
    queryKey: [...NEW_COUNT_KEY, query],
    queryFn: ({ signal }) => api('GET /listings/new-count', { query, signal }),
    enabled,
    gcTime: 0,
  });
  return data?.count ?? 0;
}
