import type { ListingCard as Card } from '@campus-market/core/listings';
import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, type Ref, useEffect, useRef } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { messageOf } from '@/platform/api-error';
import { useOnline } from '@/platform/online';
import { timeAgo } from '@/platform/time-ago';
import { useNow } from '@/platform/use-now';
import type { CardList } from '@/queries/cards';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { RecyclingList } from '@/ui/recycling-list';
import { ErrorState, LoadingState } from '@/ui/states';
import { Text } from '@/ui/text';
import { space, useColors } from '@/ui/theme';
import { CardGrid, HALF_GAP } from './card-grid';
import { CardSkeleton, ListingCard } from './listing-card';

const SKELETONS = [0, 1, 2, 3, 4, 5];

interface CardListViewProps<Item extends Card> {
  list: CardList<Item>;
  /** Shown only once the server has said that there is nothing. */
  empty: ReactElement | null;
  header?: ReactNode;
  footer?: ReactNode;
  onScroll?: (offset: number) => void;
  /** Draws full-width rows in place of the two-column grid. */
  renderRow?: (card: Item) => ReactElement;
  onOpen?: () => void;
  ref?: Ref<FlashListRef<Item>>;
}

function GridSkeleton(): ReactElement {
  return (
    <CardGrid role="progressbar" aria-label="Loading listings">
      {SKELETONS.map((index) => (
        <CardSkeleton key={index} />
      ))}
    </CardGrid>
  );
}

function ListEnd({ list: { query, loadMore } }: { list: CardList }): ReactElement | null {
  const colors = useColors();
  if (!query.hasNextPage) return null;
  return (
    <View style={styles.end}>
      {query.isFetching ? (
        <ActivityIndicator aria-label="Loading more" color={colors.ink} />
      ) : (
        <>
          {query.isFetchNextPageError && (
            <Text variant="subtitle" center>
              {messageOf(query.error)}
            </Text>
          )}
          <Button label="Show more" variant="secondary" small onPress={loadMore} />
        </>
      )}
    </View>
  );
}

/** A page that could not be fetched offline is fetched once the connection is back. */
function useResumedPaging({ query, loadMore }: CardList, online: boolean): void {
  const stalled = useRef(false);
  useEffect(() => {
    if (!online && query.isFetchNextPageError) stalled.current = true;
    if (!online || !stalled.current || query.isFetching) return;
    stalled.current = false;
    loadMore();
  });
}

function NotRefreshed({ updatedAt }: { updatedAt: number }): ReactElement {
  const age = timeAgo(updatedAt, useNow().getTime());
  return <Banner tone="warning" message={`Couldn't refresh. Updated ${age}.`} style={styles.notice} />;
}

export function CardListView<Item extends Card>({
  list,
  empty,
  header,
  footer,
  onScroll,
  renderRow,
  onOpen,
  ref,
}: CardListViewProps<Item>): ReactElement {
  const { query } = list;
  const online = useOnline();
  useResumedPaging(list, online);

  function withoutCards(): ReactElement | null {
    if (query.isError) return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
    if (query.data && !query.isPlaceholderData) return empty;
    return renderRow ? <LoadingState /> : <GridSkeleton />;
  }

  return (
    <RecyclingList
      ref={ref}
      data={list.cards}
      numColumns={renderRow ? 1 : 2}
      keyExtractor={(card) => card.id}
      renderItem={({ item }) => (
        <View style={styles.cell}>
          {renderRow ? renderRow(item) : <ListingCard card={item} onOpen={onOpen} />}
        </View>
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          {online && query.isRefetchError && !query.isFetching && (
            <NotRefreshed updatedAt={query.dataUpdatedAt} />
          )}
          {header}
        </View>
      }
      ListEmptyComponent={withoutCards()}
      ListFooterComponent={
        <>
          <ListEnd list={list} />
          {footer}
        </>
      }
      onScroll={onScroll && ((event) => onScroll(event.nativeEvent.contentOffset.y))}
      onEndReached={() => !query.isFetchNextPageError && list.loadMore()}
      onEndReachedThreshold={1.5}
      // As on phones. In a browser it would be twice this, and the first tap would wait for cards that nobody sees.
      drawDistance={250}
      refreshing={list.refreshing}
      onRefresh={() => void list.refresh()}
      // A new first card is asked for, so it must come into view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.gutter - HALF_GAP, paddingBottom: space.lg },
  header: { paddingHorizontal: HALF_GAP },
  notice: { marginVertical: HALF_GAP },
  cell: { flexGrow: 1, padding: HALF_GAP },
  end: { alignItems: 'center', justifyContent: 'center', gap: space.sm, minHeight: 76, padding: space.lg },
});
