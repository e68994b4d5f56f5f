import type { Offer } from '@campus-market/core/offers';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shortPrice } from '@/parts/listing-wording';
import { isApiError } from '@/platform/api-error';
import { timeAgo } from '@/platform/time-ago';
import { useNow } from '@/platform/use-now';
import { useOffer } from '@/queries/offers';
import { Button } from '@/ui/button';
import { HeroCard } from '@/ui/hero-card';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { EmptyState, ErrorState, LoadingState } from '@/ui/states';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { OfferActions } from './offer-actions';
import { OfferItem } from './offer-item';
import { isLive, meaningOf, moveWords, shareOfTimeLeft, stageOf, timeLeft } from './wording';

const openListing = ({ listingId }: Offer): void => router.push(`/listing/${listingId}`);

function Footer({ offer }: { offer: Offer }): ReactElement {
  if (offer.status === 'open' || offer.needsMe) return <OfferActions offer={offer} />;
  if (offer.status !== 'paid')
    return <Button label="See the listing" variant="secondary" onPress={() => openListing(offer)} />;
  const side = offer.role === 'buyer' ? 'buying' : 'selling';
  return <Button label="Go to Orders" onPress={() => router.dismissTo(`/orders?role=${side}`)} />;
}

export function OfferScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: offer, error, refetch, dataUpdatedAt } = useOffer(id);
  const now = useNow();

  if (!offer) {
    const failure = isApiError(error, 'not_found') ? (
      <EmptyState icon="pricetag-outline" title="No such offer" message="It may belong to another account." />
    ) : (
      <ErrorState error={error} onRetry={refetch} />
    );
    return (
      <Screen title="Offer" back>
        {error ? failure : <LoadingState />}
      </Screen>
    );
  }
  return (
    <Screen title="Offer" back updatedAt={dataUpdatedAt} footer={<Footer offer={offer} />}>
      <Touchable role="link" onPress={() => openListing(offer)}>
        <OfferItem offer={offer} />
      </Touchable>
      <HeroCard
        label={stageOf(offer)}
        figure={shortPrice(offer.cents)}
        progress={
          isLive(offer) ? { value: shareOfTimeLeft(offer, now), label: timeLeft(offer, now) } : undefined
        }
      />
      {isLive(offer) && <Text>{meaningOf(offer)}</Text>}
      <Section title="History">
        {offer.history.map((move, turn) => (
          <View key={turn} style={styles.move}>
            <Text style={styles.words}>{moveWords(offer, move)}</Text>
            <Text variant="caption">{timeAgo(move.at, now.getTime())}</Text>
          </View>
        ))}
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  move: { flexDirection: 'row', alignItems: 'baseline', gap: space.md },
  words: { flex: 1 },
});
