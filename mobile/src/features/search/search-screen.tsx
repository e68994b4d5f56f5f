import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { FilterChips } from '@/features/feed/filter-chips';
import { FilterButton } from '@/features/feed/filter-sheet';
import { NoListings } from '@/features/feed/no-listings';
import { useSearchBoxStyles } from '@/features/feed/search-box-styles';
import { useBrowse, useListAtTop } from '@/features/feed/use-browse';
import { CardListView } from '@/parts/card-list-view';
import { goBack } from '@/platform/navigation';
import { useShelf } from '@/queries/search';
import { IconButton } from '@/ui/icon-button';
import { Screen } from '@/ui/screen';
import { BookShelf } from './book-shelf';
import { CloseMatches } from './close-matches';
import { rememberSearch } from './recent-searches';
import { ResultsHeading } from './results-heading';
import { SearchBox } from './search-box';
import { RecentSearches, SearchSuggestions } from './search-ideas';
import { SpellingNote } from './spelling-note';

const TYPING_PAUSE_MS = 250;

export function SearchScreen(): ReactElement {
  const searchBoxStyles = useSearchBoxStyles();
  const browse = useBrowse();
  const { criteria, change, list } = browse;
  const { q } = criteria;
  const pages = list.query.data?.pages;
  const close = pages?.at(-1)?.closeMatches ?? [];
  // "Black" names some book too, but a shelf belongs only above a search for books.
  const seeksBooks =
    pages && !list.query.isPlaceholderData && (list.cards[0]?.category ?? 'books') === 'books';
  const shelf = useShelf({ ...browse.request, q: seeksBooks ? (pages[0]?.correctedQuery ?? q) : '' });
  const hasOthers = close.length > 0 || Boolean(shelf?.label);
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
        empty={hasOthers ? null : <NoListings browse={browse} />}
        footer={<CloseMatches cards={close} onOpen={remember} />}
        header={
          <>
            {!q && <RecentSearches onPick={settleOn} />}
            {q && typed !== null ? <SearchSuggestions q={q} onPick={settleOn} /> : null}
            <SpellingNote browse={browse} />
            {shelf?.label ? <BookShelf key={shelf.label} shelf={shelf} onOpen={remember} /> : null}
            <ResultsHeading browse={browse} hasOthers={hasOthers} />
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: 10 },
});
