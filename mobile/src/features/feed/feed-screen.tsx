import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { InboxButton } from '@/features/notices/inbox-button';
import { CardListView } from '@/parts/card-list-view';
import { CREDIT_LABEL } from '@/parts/criteria';
import { useMe } from '@/platform/me';
import { Chip } from '@/ui/chip';
import { Icon } from '@/ui/icon';
import { IconButton } from '@/ui/icon-button';
import { ListHeading } from '@/ui/list-heading';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';
import { FilterChips } from './filter-chips';
import { FilterButton } from './filter-sheet';
import { NewListingsPill } from './new-listings-pill';
import { NoListings } from './no-listings';
import { SEARCH_HINT, useSearchBoxStyles } from './search-box-styles';
import { useBrowse, useListAtTop } from './use-browse';
import { useSteadyList } from './use-steady-list';

export function FeedScreen(): ReactElement {
  const searchBoxStyles = useSearchBoxStyles();
  const { campus, creditCents } = useMe();
  const browse = useSteadyList(useBrowse());
  const { criteria, change, list } = browse;
  const listRef = useListAtTop(browse.request);

  function showNewest(): void {
    listRef.current?.scrollToTop({ animated: false });
    void list.refresh();
  }

  function openSearch(): void {
    router.push({ pathname: '/search', params: criteria.category && { category: criteria.category } });
  }

  return (
    <Screen
      title="Campus Market"
      subtitle={campus.name}
      scroll={false}
      updatedAt={list.query.dataUpdatedAt}
      actions={
        <>
          <IconButton icon="heart-outline" label="Saved" onPress={() => router.push('/saved')} />
          <InboxButton />
        </>
      }
    >
      <View style={searchBoxStyles.row}>
        <Touchable aria-label={SEARCH_HINT} onPress={openSearch} style={searchBoxStyles.box}>
          <Icon name="search" color="secondary" />
          <Text color="secondary" numberOfLines={1} style={styles.fill}>
            {SEARCH_HINT}
          </Text>
        </Touchable>
        <FilterButton browse={browse} />
      </View>
      <FilterChips browse={browse} />
      <View style={styles.fill}>
        <CardListView
          ref={listRef}
          list={list}
          empty={<NoListings browse={browse} />}
          header={
            <ListHeading title={criteria.sort ? 'By price' : 'Just listed'}>
              {creditCents > 0 && !criteria.credit && (
                <Chip label={CREDIT_LABEL} onPress={() => change({ credit: true })} />
              )}
              <IconButton
                icon="refresh"
                label="Refresh"
                variant="plain"
                disabled={list.refreshing}
                onPress={showNewest}
              />
            </ListHeading>
          }
        />
        <NewListingsPill browse={browse} onPress={showNewest} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
