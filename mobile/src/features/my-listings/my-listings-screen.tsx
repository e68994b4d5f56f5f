import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardListView } from '@/parts/card-list-view';
import { toggled } from '@/platform/toggled';
import { useCardList } from '@/queries/cards';
import { Button } from '@/ui/button';
import { Choice } from '@/ui/choice';
import { Screen } from '@/ui/screen';
import { EmptyState } from '@/ui/states';
import { space } from '@/ui/theme';
import { ActiveHeader } from './active-header';
import { DraftList } from './draft-list';
import { OwnListingRow } from './own-listing-row';
import { SelectionBar } from './selection-bar';

const TABS = [
  { value: 'active', label: 'Active' },
  { value: 'sold', label: 'Sold' },
  { value: 'drafts', label: 'Drafts' },
] as const;

function SoldList(): ReactElement {
  return (
    <CardListView
      list={useCardList('/me/listings', { group: 'sold' })}
      renderRow={(listing) => <OwnListingRow listing={listing} />}
      empty={
        <EmptyState
          icon="bag-check-outline"
          title="Nothing sold yet"
          message="What is bought or rented moves here."
        />
      }
    />
  );
}

export function MyListingsScreen(): ReactElement {
  const params = useLocalSearchParams<{ tab?: string }>();
  const [tab, setTab] = useState(TABS.find(({ value }) => value === params.tab)?.value ?? 'active');
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const active = useCardList('/me/listings', { group: 'active' });
  // One that sells meanwhile leaves the selection by itself.
  const selected = tab === 'active' ? active.cards.filter(({ id }) => selectedIds.includes(id)) : [];

  function toggle(id: string): void {
    setSelectedIds((ids) => toggled(ids, id));
  }

  return (
    <Screen
      title="My listings"
      back
      scroll={false}
      footer={selected.length > 0 && <SelectionBar selected={selected} onDone={() => setSelectedIds([])} />}
    >
      <View style={styles.tabs}>
        <Choice label="Show" options={TABS} value={tab} onChange={setTab} />
      </View>
      {tab === 'active' && (
        <CardListView
          list={active}
          header={
            <ActiveHeader listings={active.cards} selectedCount={selected.length} onSelect={setSelectedIds} />
          }
          renderRow={(listing) => (
            <OwnListingRow
              listing={listing}
              selection={{
                selected: selectedIds.includes(listing.id),
                selecting: selected.length > 0,
                toggle,
              }}
            />
          )}
          empty={
            <EmptyState
              icon="pricetags-outline"
              title="No listings yet"
              message="What you list shows up here."
            >
              <Button label="Sell" icon="add" onPress={() => router.dismissTo('/sell')} />
            </EmptyState>
          }
        />
      )}
      {tab === 'sold' && <SoldList />}
      {tab === 'drafts' && <DraftList />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: space.gutter, paddingBottom: space.sm },
});
