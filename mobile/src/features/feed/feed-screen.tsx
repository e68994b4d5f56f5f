import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardListView } from '@/parts/card-list-view';
import { CREDIT_LABEL } from '@/parts/criteria';
import { useMe } from '@/platform/me';
import { Button } from '@/ui/button';
import { Chip } from '@/ui/chip';
import { Icon } from '@/ui/icon';
import { IconButton } from '@/ui/icon-button';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { FeedHeader, useFolding } from './feed-header';
import { FilterChips } from './filter-chips';
import { FilterButton } from './filter-sheet';
import { NewListingsPill } from './new-listings-pill';
import { NoListings } from './no-listings';
import { SEARCH_HINT, useSearchBoxStyles } from './search-box-styles';
import { useBrowse, useListAtTop } from './use-browse';
import { useSteadyList } from './use-steady-list';

export function FeedScreen(): ReactElement {
  const searchBoxStyles = useSearchBoxStyles();
  const { creditCents } = useMe();
  const browse = useSteadyList(useBrowse());
  const { criteria, change, list } = browse;
  const listRef = useListAtTop(browse.request);
  const { folded, follow } = useFolding();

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
      scroll={false}
      updatedAt={browse.updatedAt}
      header={<FeedHeader folded={folded} />}
    >
      <View style={searchBoxStyles.row}>
        <Touchable aria-label={SEARCH_HINT} onPress={openSearch} style={searchBoxStyles.box}>
          <Icon name="search" color="secondary" />
          <Text color="secondary" numberOfLines={1} style={styles.fill}>
            Search
          </Text>
        </Touchable>
        <Button
          label="Courses"
          spokenLabel="My courses"
          icon="school-outline"
          variant="secondary"
          small
          onPress={() => router.push('/courses')}
          style={styles.courses}
        />
        <FilterButton browse={browse} />
      </View>
      <FilterChips browse={browse}>
        {creditCents > 0 && !criteria.credit && (
          <Chip label={CREDIT_LABEL} onPress={() => change({ credit: true })} />
        )}
        <IconButton
          icon="refresh"
          label="Refresh"
          variant="plain"
          disabled={list.refreshing}
          onPress={showNewest}
          style={styles.refresh}
        />
      </FilterChips>
      <View style={styles.fill}>
        <CardListView ref={listRef} list={list} empty={<NoListings browse={browse} />} onScroll={follow} />
        <NewListingsPill browse={browse} onPress={showNewest} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  refresh: { marginLeft: -space.sm, alignItems: 'flex-start', paddingLeft: space.sm },
  courses: { alignSelf: 'stretch', gap: 6, paddingHorizontal: 10 },
});
