import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardListView } from '@/parts/card-list-view';
import { useCardList } from '@/queries/cards';
import { Button } from '@/ui/button';
import { Choice } from '@/ui/choice';
import { Screen } from '@/ui/screen';
import { EmptyState } from '@/ui/states';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { SavedSearchList } from './saved-search-list';

const VIEWS = [
  { value: 'items', label: 'Items', icon: 'heart' },
  { value: 'searches', label: 'Searches', icon: 'notifications' },
] as const;

export function SavedScreen(): ReactElement {
  const [view, setView] = useState<'items' | 'searches'>('items');
  const list = useCardList('/favourites');
  return (
    <Screen title="Saved" back scroll={false} updatedAt={list.query.dataUpdatedAt}>
      <View style={styles.choice}>
        <Choice label="Show saved" options={VIEWS} value={view} onChange={setView} />
      </View>
      {view === 'searches' ? (
        <SavedSearchList />
      ) : (
        <CardListView
          list={list}
          header={
            list.cards.length > 0 && (
              <Text variant="subtitle" style={styles.note}>
                You get a notice when a price drops.
              </Text>
            )
          }
          empty={
            <EmptyState
              icon="heart-outline"
              title="No saved items"
              message="Tap the heart on anything you like, and we'll tell you if its price drops."
            >
              <Button label="Browse the feed" onPress={() => router.dismissTo('/')} />
            </EmptyState>
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  choice: { paddingHorizontal: space.gutter, paddingTop: space.xs, paddingBottom: space.md },
  note: { paddingVertical: space.xs },
});
