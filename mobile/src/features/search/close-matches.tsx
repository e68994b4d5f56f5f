import type { ListingCard as Card } from '@campus-market/core/listings';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardGrid, HALF_GAP } from '@/parts/card-grid';
import { ListingCard } from '@/parts/listing-card';
import { ListHeading } from '@/ui/list-heading';

export function CloseMatches({ cards, onOpen }: { cards: Card[]; onOpen: () => void }): ReactElement | null {
  if (cards.length === 0) return null;
  return (
    <>
      <View style={styles.heading}>
        <ListHeading title="Close matches" />
      </View>
      <CardGrid>
        {cards.map((card) => (
          <ListingCard key={card.id} card={card} onOpen={onOpen} />
        ))}
      </CardGrid>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: HALF_GAP, paddingTop: HALF_GAP },
});
