import type { Page } from '@campus-market/core/common';
import type { ListingCard } from '@campus-market/core/listings';
import type { FeedPage } from '@campus-market/core/search';
import {
  type InfiniteData,
  type QueryKey,
  type UndefinedInitialDataInfiniteOptions,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';
import { messageOf } from '@/platform/api-error';
import { http } from '@/platform/http';
import { queryClient } from '@/platform/query-client';
import { toast } from '@/ui/toast';

export const CARD_LISTS_KEY = ['listings', 'cards'] as const;

type Pages = InfiniteData<FeedPage>;
type PagesOptions = UndefinedInitialDataInfiniteOptions<FeedPage, Error, Pages, QueryKey, string | null>;

export interface CardList {
  query: UseInfiniteQueryResult<Pages>;
  cards: ListingCard[];
  refreshing: boolean;
  /** Starts again from the first page. If that fails, what is shown stays. */
  refresh: () => Promise<void>;
  loadMore: () => void;
}

export function cardListKey(path: string): QueryKey {
  return [...CARD_LISTS_KEY, path];
}

/** An edited price can move a card onto a later page too; it keeps its first place. */
function cardsOf(pages: Page<ListingCard>[]): ListingCard[] {
  return [...new Map(pages.flatMap((page) => page.items).map((card) => [card.id, card])).values()];
}

/** Any paged list of cards: the feed, a search, favourites or one's own listings. */
export function useCardList(path: string, params: object = {}, extra: Partial<PagesOptions> = {}): CardList {
  const [refreshing, setRefreshing] = useState(false);
  const options: PagesOptions = {
    queryKey: [...cardListKey(path), params],
    queryFn: async ({ pageParam, signal }) =>
      (await http.get<FeedPage>(path, { params: { ...params, cursor: pageParam }, signal })).data,
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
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

  return { query, cards: cardsOf(query.data?.pages ?? []), refreshing, refresh, loadMore };
}

/** Changes one card wherever it is listed, or takes it out, without fetching any list again. */
export function replaceCard(id: string, replacement: ListingCard | null): void {
  const replace = (card: ListingCard): ListingCard | [] => (card.id === id ? (replacement ?? []) : card);
  for (const list of queryClient.getQueryCache().findAll({ queryKey: CARD_LISTS_KEY })) {
    const data = list.state.data as Pages | undefined;
    if (!data?.pages.some((page) => page.items.some((card) => card.id === id))) continue;
    const pages = data.pages.map((page) => ({ ...page, items: page.items.flatMap(replace) }));
    // The list as a whole is no fresher than it was.
    queryClient.setQueryData(list.queryKey, { ...data, pages }, { updatedAt: list.state.dataUpdatedAt });
  }
}
