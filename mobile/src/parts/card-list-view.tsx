import type { ListingCard as Card } from '@campus-market/core/listings';
import type { FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { messageOf } from '@/platform/api-error';
import type { CardList } from '@/queries/cards';
import { Button } from '@/ui/button';
import { RecyclingList } from '@/ui/recycling-list';
import { ErrorState, LoadingState } from '@/ui/states';
import { Text } from '@/ui/text';
import { space, useColors } from '@/ui/theme';
import { CardSkeleton, ListingCard } from './listing-card';

const HALF_GAP = space.md / 2;
const SKELETONS = [0, 1, 2, 3, 4, 5];

interface CardListViewProps {
  list: CardList;
  /** Shown only once the server has said that there is nothing. */
  empty: ReactElement;
  header?: ReactNode;
  /** Draws full-width rows in place of the two-column grid. */
  renderRow?: (card: Card) => ReactElement;
  onOpen?: () => void;
  ref?: Ref<FlashListRef<Card>>;
}

function GridSkeleton(): ReactElement {
  return (
    <View role="progressbar" aria-label="Loading listings" style={styles.skeletons}>
      {SKELETONS.map((index) => (
        <View key={index} style={[styles.cell, styles.half]}>
          <CardSkeleton />
        </View>
      ))}
    </View>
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

export function CardListView({
  list,
  empty,
  header,
  renderRow,
  onOpen,
  ref,
}: CardListViewProps): ReactElement {
  const { query } = list;

  function withoutCards(): ReactElement {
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
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={withoutCards()}
      ListFooterComponent={<ListEnd list={list} />}
      onEndReached={() => !query.isFetchNextPageError && list.loadMore()}
      onEndReachedThreshold={1.5}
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
  cell: { flexGrow: 1, padding: HALF_GAP },
  half: { width: '50%' },
  skeletons: { flexDirection: 'row', flexWrap: 'wrap' },
  end: { alignItems: 'center', justifyContent: 'center', gap: space.sm, minHeight: 76, padding: space.lg },
});
