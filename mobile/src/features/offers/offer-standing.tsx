import type { Offer } from '@campus-market/core/offers';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shortPrice } from '@/parts/listing-wording';
import { useNow } from '@/platform/use-now';
import { Badge } from '@/ui/badge';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { meaningOf, stageOf, timeLeft } from './wording';

/** The amount on the table, the time left, and what it means for this side. */
export function OfferStanding({ offer }: { offer: Offer }): ReactElement {
  const now = useNow();
  return (
    <View style={styles.lines}>
      <View style={styles.top}>
        <Text variant="label" style={styles.stage}>
          {stageOf(offer)}
        </Text>
        <Badge
          tone={offer.needsMe ? 'warning' : 'neutral'}
          icon="time-outline"
          label={timeLeft(offer, now)}
        />
      </View>
      <View style={styles.amount}>
        <Text variant="title">{shortPrice(offer.cents)}</Text>
        {offer.role === 'seller' && <Text variant="caption">{offer.otherUsername}</Text>}
      </View>
      <Text variant="subtitle">{meaningOf(offer)}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: 2 },
  top: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  amount: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
  stage: { flexGrow: 1, flexShrink: 1 },
});
