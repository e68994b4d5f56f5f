import type { Offer } from '@campus-market/core/offers';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/ui/card';
import { space } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { OfferActions } from './offer-actions';
import { OfferItem } from './offer-item';
import { OfferStanding } from './offer-standing';
import { openOffer } from './open-offer';

export function OfferCard({ offer, onListing }: { offer: Offer; onListing?: boolean }): ReactElement {
  return (
    <Card style={styles.stack}>
      <Touchable role="link" onPress={() => openOffer(offer)} style={styles.stack}>
        {!onListing && <OfferItem offer={offer} />}
        <OfferStanding offer={offer} />
      </Touchable>
      {offer.needsMe && <OfferActions offer={offer} small onListing={onListing} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.md },
});
