import type { ListingStatus } from '@campus-market/core/listing-labels';
import type { ListingCard } from '@campus-market/core/listings';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardListView } from '@/parts/card-list-view';
import { spokenCard, STATUS_LABELS } from '@/parts/listing-wording';
import { Price } from '@/parts/price';
import { timeAgo } from '@/platform/time-ago';
import { useCardList } from '@/queries/cards';
import { openListing } from '@/queries/listings';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Photo } from '@/ui/photo';
import { EmptyState } from '@/ui/states';
import { Text } from '@/ui/text';
import { radius, space, type Tone } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { OwnerActions } from './owner-actions';

const STATUS_TONES: Record<ListingStatus, Tone> = {
  active: 'success',
  reserved: 'warning',
  sold: 'ink',
  rented: 'info',
  removed: 'neutral',
};

function MyListing({ card }: { card: ListingCard }): ReactElement {
  const [cover] = card.photos;
  return (
    <Card style={styles.card}>
      <Touchable
        role="link"
        aria-label={spokenCard(card)}
        onPress={() => openListing(card)}
        style={styles.summary}
      >
        {cover && <Photo url={cover.thumbUrl} alt="" thumbhash={card.thumbhash} style={styles.photo} />}
        <View style={styles.words}>
          <Text variant="heading" numberOfLines={2}>
            {card.title}
          </Text>
          <Price listing={card} />
          <View style={styles.status}>
            <Badge label={STATUS_LABELS[card.status]} tone={STATUS_TONES[card.status]} />
            <Text variant="caption">Listed {timeAgo(card.createdAt)}</Text>
          </View>
        </View>
      </Touchable>
      {card.status === 'active' && <OwnerActions listing={card} inRow />}
    </Card>
  );
}

/** Fills the screen, and scrolls by itself. */
export function MyListings(): ReactElement {
  return (
    <CardListView
      list={useCardList('/me/listings')}
      renderRow={(card) => <MyListing card={card} />}
      empty={
        <EmptyState icon="pricetags-outline" title="No listings yet" message="What you list shows up here.">
          <Button label="Sell" icon="add" onPress={() => router.dismissTo('/sell')} />
        </EmptyState>
      }
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  summary: { flexDirection: 'row', gap: space.md },
  photo: { width: 80, height: 80, borderRadius: radius.badge },
  words: { flex: 1, gap: space.xs },
  status: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
});
