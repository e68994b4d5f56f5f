import { CATEGORY_LABELS } from '@campus-market/core/listing-labels';
import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useCallback, useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';
import { ListingOffers } from '@/features/offers/listing-offers';
import { PickupPrompt } from '@/features/students/pickup-prompt';
import { FavouriteButton } from '@/parts/favourite-button';
import { isMissing, ListingUnavailable } from '@/parts/listing-unavailable';
import { SimilarListings } from '@/parts/similar-listings';
import { apiUrl } from '@/platform/api-url';
import { openedCard, refreshListing, useListing } from '@/queries/listings';
import { Button } from '@/ui/button';
import { ErrorBanner } from '@/ui/error-banner';
import { IconButton } from '@/ui/icon-button';
import { Screen } from '@/ui/screen';
import { shareLink } from '@/ui/share-link';
import { Skeleton } from '@/ui/skeleton';
import { AbsenceBanner } from './absence-banner';
import { Gallery } from './gallery';
import { ListingFacts } from './listing-facts';
import { ListingFooter } from './listing-footer';
import { ListingSummary } from './listing-summary';

export function ListingScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: full, error, dataUpdatedAt } = useListing(id);
  const listing = full ?? openedCard(id);
  const reload = useCallback(() => void refreshListing(id), [id]);
  // Coming back from checkout, say, the item may be gone.
  useFocusEffect(reload);
  // What lies below the first screenful must not hold up the answer to a tap.
  const isOpen = useDeferredValue(true, false);

  if (!listing || isMissing(error)) {
    return (
      <Screen title="Listing" back>
        <ListingUnavailable error={error} onRetry={reload} />
      </Screen>
    );
  }
  const available = full?.available ?? listing.status === 'active';
  const selling = listing.mine && listing.status === 'active';
  return (
    <Screen
      title={CATEGORY_LABELS[listing.category]}
      back
      updatedAt={dataUpdatedAt}
      footer={<ListingFooter listing={listing} />}
      actions={
        available && (
          <>
            <IconButton
              icon="share-outline"
              label="Share"
              onPress={() => void shareLink(listing.title, apiUrl(`/app/listing/${id}`))}
            />
            {!listing.mine && <FavouriteButton listing={listing} />}
          </>
        )
      }
    >
      {listing.mine && available && <PickupPrompt />}
      {selling && !available && <AbsenceBanner />}
      {listing.photos.length > 0 && <Gallery listing={listing} />}
      <ListingSummary listing={listing} available={available} />
      {isOpen && (
        <>
          {available && <ListingOffers listing={listing} />}
          {!available && !listing.mine && <SimilarListings listingId={id} />}
          {full && <ListingFacts listing={full} />}
          {!full &&
            (error ? <ErrorBanner error={error} onRetry={reload} /> : <Skeleton style={styles.facts} />)}
          {available && <SimilarListings listingId={id} />}
          {!listing.mine && (
            <Button
              label="Report this listing"
              icon="flag-outline"
              variant="plain"
              small
              needsNetwork
              onPress={() => router.push({ pathname: '/report', params: { listingId: id } })}
            />
          )}
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  facts: { height: 320 },
});
