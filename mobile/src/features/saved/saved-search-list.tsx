import { CATEGORY_LABELS } from '@campus-market/core/listing-labels';
import type { SavedSearch } from '@campus-market/core/search';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { activeFilters, readCriteria, writeCriteria } from '@/parts/criteria';
import { useOnline } from '@/platform/online';
import { useForgetSearch, useSavedSearches } from '@/queries/saved-searches';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { IconButton } from '@/ui/icon-button';
import { DISMISS_KEYBOARD } from '@/ui/keyboards';
import { EmptyState, NotLoaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { space, TOUCH_TARGET } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

const DOUBLE_TAP_MS = 500;
let lastTapAt = 0;

/** The second half of a double tap would land on the bin of the row that has just moved up. */
function isSecondTap(): boolean {
  const since = performance.now() - lastTapAt;
  lastTapAt += since;
  return since < DOUBLE_TAP_MS;
}

function SavedSearchRow({ search }: { search: SavedSearch }): ReactElement {
  const online = useOnline();
  const forget = useForgetSearch();
  const criteria = readCriteria(search);
  const title = criteria.q || 'Anything';
  const scope = criteria.category ? CATEGORY_LABELS[criteria.category] : 'All categories';
  const params = Object.fromEntries(Object.entries(writeCriteria(criteria)).filter(([, value]) => value));
  return (
    <Card style={styles.row}>
      <Touchable role="link" onPress={() => router.push({ pathname: '/search', params })} style={styles.link}>
        <Icon name="notifications" color="accent" />
        <View style={styles.words}>
          <Text variant="heading" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption">
            {[scope, ...activeFilters(criteria).map(({ label }) => label)].join(' · ')}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon="trash-outline"
        label={`Delete the search for ${title}`}
        variant="plain"
        color="secondary"
        disabled={!online || forget.isPending}
        onPress={() => isSecondTap() || forget.mutate(search.id)}
      />
    </Card>
  );
}

export function SavedSearchList(): ReactElement {
  const { data, error, refetch } = useSavedSearches();
  if (!data) return <NotLoaded error={error} onRetry={refetch} />;
  if (data.length === 0) {
    return (
      <EmptyState
        icon="notifications-outline"
        title="No saved searches"
        message="Search for a course or a couch, and ask to be told when it's listed."
      >
        <Button label="Search" icon="search" onPress={() => router.push('/search')} />
      </EmptyState>
    );
  }
  return (
    <ScrollView {...DISMISS_KEYBOARD} contentContainerStyle={styles.list}>
      <Text variant="subtitle">You get a notice when one of these is listed.</Text>
      {data.map((search) => (
        <SavedSearchRow key={search.id} search={search} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { gap: 10, padding: space.gutter, paddingTop: space.xs },
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: 10, paddingRight: space.xs },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: TOUCH_TARGET },
  words: { flex: 1, gap: 2 },
});
