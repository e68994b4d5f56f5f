import type { ListingCard } from '@campus-market/core/listings';
import { priceToPay } from '@campus-market/core/purchase';
import { rentalTerm } from '@campus-market/core/rentals';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { BagButton } from '@/parts/bag-buttons';
import { shortPrice } from '@/parts/listing-wording';
import { StandingBanner, useMayTrade } from '@/parts/standing';
import { useMe } from '@/platform/me';
import { useListingOffers } from '@/queries/offers';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { MakeOfferButton } from './make-offer-button';

/** The three ways to get a listing. Paying at once stays the main one. */
export function BuyButtons({ listing }: { listing: ListingCard & { revision?: number } }): ReactElement {
  const { campus } = useMe();
  const agreed = useListingOffers(listing.id)?.items.find(({ status }) => status === 'agreed');
  if (!useMayTrade()) return <StandingBanner />;
  const forRent = listing.mode === 'rent';
  const termEnded = forRent && rentalTerm(campus, new Date()).ended;
  const label = forRent ? `Rent for ${campus.termName}` : 'Buy now';
  return (
    <>
      {!termEnded && (
        <ButtonRow>
          <MakeOfferButton listing={listing} />
          <BagButton listingIds={[listing.id]} minor />
        </ButtonRow>
      )}
      <Button
        label={agreed ? `${label} · ${shortPrice(priceToPay(listing.priceCents, agreed.cents))}` : label}
        needsNetwork
        disabled={termEnded}
        onPress={() => router.push(`/checkout/${listing.id}`)}
      />
    </>
  );
}
