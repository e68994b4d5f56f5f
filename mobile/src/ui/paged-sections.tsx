import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { SectionList, type SectionListProps } from 'react-native';
import { DISMISS_KEYBOARD } from './keyboards';

interface PagedSectionsProps<Item> extends SectionListProps<Item> {
  query: UseInfiniteQueryResult;
  onRefresh(): Promise<unknown>;
}

/** A list in sections that fetches its query's next page at the end, and refreshes on a pull. */
export function PagedSections<Item extends { id: string }>({
  query,
  onRefresh,
  ...list
}: PagedSectionsProps<Item>): ReactElement {
  const [refreshing, setRefreshing] = useState(false);

  async function pullToRefresh(): Promise<void> {
    setRefreshing(true);
    await onRefresh();
    setRefreshing(false);
  }

  function loadMore(): void {
    if (query.hasNextPage && !query.isFetchNextPageError) void query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <SectionList
      {...DISMISS_KEYBOARD}
      {...list}
      keyExtractor={(item) => item.id}
      stickySectionHeadersEnabled={false}
      onEndReached={loadMore}
      refreshing={refreshing}
      onRefresh={pullToRefresh}
    />
  );
}
