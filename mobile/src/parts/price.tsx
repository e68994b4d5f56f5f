import type { ListingCard } from '@campus-market/core/listings';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '@/ui/text';
import { PER_SEMESTER, shortPrice } from './listing-wording';

interface PriceProps {
  listing: Pick<ListingCard, 'priceCents' | 'previousPriceCents' | 'mode'>;
  large?: boolean;
}

export function Price({ listing, large }: PriceProps): ReactElement {
  return (
    <Text variant={large ? 'figure' : 'section'} color="success">
      {shortPrice(listing.priceCents)}
      {listing.previousPriceCents ? (
        <>
          {' '}
          <Text
            variant={large ? 'section' : 'caption'}
            color="secondary"
            style={[styles.unit, styles.struck]}
          >
            {shortPrice(listing.previousPriceCents)}
          </Text>
        </>
      ) : null}
      {listing.mode === 'rent' && (
        <Text variant={large ? 'body' : 'caption'} color="secondary" style={styles.unit}>
          {PER_SEMESTER}
        </Text>
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  struck: { textDecorationLine: 'line-through' },
  unit: { fontWeight: '400' },
});
