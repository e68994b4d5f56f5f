import type { ListingCard as Card } from '@campus-market/core/listings';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSimilarListings } from '@/queries/listings';
import { Section } from '@/ui/section';
import { space } from '@/ui/theme';
import { ListingCard } from './listing-card';

function CardRail({ title, cards }: { title: string; cards: Card[] }): ReactElement | null {
  if (cards.length === 0) return null;
  return (
    <Section title={title}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.rail}
        contentContainerStyle={styles.cards}
      >
        {cards.map((card) => (
          <View key={card.id} style={styles.card}>
            <ListingCard card={card} />
          </View>
        ))}
      </ScrollView>
    </Section>
  );
}

/** Other copies of a book, then things like it. It runs to the edges of a screen's gutter. */
export function SimilarListings({ listingId }: { listingId: string }): ReactElement | null {
  const { data } = useSimilarListings(listingId);
  if (!data) return null;
  return (
    <>
      <CardRail title="Other copies" cards={data.copies} />
      <CardRail title="Similar items" cards={data.similar} />
    </>
  );
}

const styles = StyleSheet.create({
  rail: { flexGrow: 0, marginHorizontal: -space.gutter },
  cards: { gap: space.md, paddingHorizontal: space.gutter },
  card: { width: 152 },
});
