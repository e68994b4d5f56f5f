import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { FilterChips } from '@/features/feed/filter-chips';
import { FilterButton } from '@/features/feed/filter-sheet';
import { NoListings } from '@/features/feed/no-listings';
import { useSearchBoxStyles } from '@/features/feed/search-box-styles';
import { type Browse, useBrowse, useListAtTop } from '@/features/feed/use-browse';
import { CardListView } from '@/parts/card-list-view';
import { SaveSearchButton } from '@/parts/save-search-button';
import { counted } from '@/platform/counted';
import { goBack } from '@/platform/navigation';
import { IconButton } from '@/ui/icon-button';
import { ListHeading } from '@/ui/list-heading';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { CourseShelf } from './course-shelf';
import { rememberSearch } from './recent-searches';
import { SearchBox } from './search-box';
import { RecentSearches, SearchSuggestions } from './search-ideas';

const TYPING_PAUSE_MS = 250;

function ResultsHeading({ browse: { criteria, list, request } }: { browse: Browse }): ReactElement | null {
  if (list.cards.length === 0) return null;
  if (!criteria.q) return <ListHeading title="On campus now" />;
  const corrected = list.query.isPlaceholderData ? undefined : list.query.data?.pages[0]?.correctedQuery;
  const count = list.query.hasNextPage
    ? `${list.cards.length}+ results`
    : counted(list.cards.length, 'result');
  return (
    <View aria-live="polite" style={styles.results}>
      {corrected ? (
        <Text color="secondary">
          Showing results for <Text variant="strong">“{corrected}”</Text>
        </Text>
      ) : null}
      <ListHeading title={count}>
        <SaveSearchButton request={{ ...request, q: corrected ?? request.q }} small />
      </ListHeading>
    </View>
  );
}

export function SearchScreen(): ReactElement {
  const searchBoxStyles = useSearchBoxStyles();
  const browse = useBrowse();
  const { criteria, change, list } = browse;
  const { q, category } = criteria;
  const listRef = useListAtTop(browse.request);
  /** What is being typed, which runs ahead of the URL. Null once the search is settled on. */
  const [typed, setTyped] = useState<string | null>(null);
  const remember = (): void => void rememberSearch(q);

  const searchTyped = useEffectEvent((text: string) => change({ q: text }));
  useEffect(() => {
    if (typed === null) return undefined;
    const timer = setTimeout(() => searchTyped(typed), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
    // eslint-disable-next-line react-hooks/exhaustive-deps -- the rule predates effect events
  }, [typed]);

  function settleOn(text: string): void {
    Keyboard.dismiss();
    change({ q: text });
    setTyped(null);
    void rememberSearch(text.trim());
  }

  return (
    <Screen
      title="Search"
      back
      scroll={false}
      updatedAt={list.query.dataUpdatedAt}
      header={
        <View style={[searchBoxStyles.row, styles.bar]}>
          <IconButton icon="chevron-back" label="Back" onPress={goBack} />
          <SearchBox text={typed ?? q} onType={setTyped} onSubmit={() => settleOn(typed ?? q)} />
          <FilterButton browse={browse} />
        </View>
      }
    >
      <FilterChips browse={browse} />
      <CardListView
        ref={listRef}
        list={list}
        onOpen={remember}
        empty={<NoListings browse={browse} />}
        header={
          <>
            {!q && <RecentSearches onPick={settleOn} />}
            {q && typed !== null ? <SearchSuggestions q={q} onPick={settleOn} /> : null}
            {(category ?? 'books') === 'books' && <CourseShelf q={q} onOpen={remember} />}
            <ResultsHeading browse={browse} />
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: 10 },
  results: { gap: space.xs, paddingVertical: space.xs },
});
