import type { ListingCard } from '@campus-market/core/listings';
import type { OfferTerms } from '@campus-market/core/offers';
import { type ReactElement, useState } from 'react';
import { shortPrice } from '@/parts/listing-wording';
import { useListingOffers } from '@/queries/offers';
import { SettingsRow } from '@/ui/row';
import { OfferCard } from './offer-card';
import { OfferTermsSheet } from './offer-terms-sheet';

function termsWords({ firm, autoAcceptCents }: OfferTerms): string {
  if (firm) return 'None: the price is firm';
  return autoAcceptCents ? `Accepted at once from ${shortPrice(autoAcceptCents)}` : 'You answer each one';
}

/** A buyer's own live offer; or, for the seller, all of them and how they take offers. */
export function ListingOffers({ listing }: { listing: ListingCard }): ReactElement | null {
  const offers = useListingOffers(listing.id);
  const [editing, setEditing] = useState(false);
  if (!offers) return null;
  return (
    <>
      {offers.items.map((offer) => (
        <OfferCard key={offer.id} offer={offer} onListing />
      ))}
      {listing.mine && (
        <SettingsRow
          icon="pricetag-outline"
          label="Offers"
          detail={termsWords(offers)}
          onPress={() => setEditing(true)}
        />
      )}
      {editing && <OfferTermsSheet listing={listing} terms={offers} onClose={() => setEditing(false)} />}
    </>
  );
}
