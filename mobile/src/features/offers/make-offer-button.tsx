import { CONDITION_LABELS } from '@campus-market/core/listing-labels';
import type { ListingCard } from '@campus-market/core/listings';
import { hasRoom, offerRange, OFFERS_PER_LISTING, suggestAmounts } from '@campus-market/core/offer-rules';
import { type ReactElement, useState } from 'react';
import { ItemSummary } from '@/parts/item-summary';
import { shortPrice } from '@/parts/listing-wording';
import { refreshListing } from '@/queries/listings';
import { makeOffer, useListingOffers } from '@/queries/offers';
import { Button } from '@/ui/button';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { AmountSheet } from './amount-sheet';
import { openOffer } from './open-offer';

/** The suggestions then come to about 10, 20 and 30 percent off. */
const SUGGEST_FROM = 0.6;

export function MakeOfferButton({ listing }: { listing: ListingCard & { revision?: number } }): ReactElement {
  const { id, title, priceCents, revision } = listing;
  const { firm, offersLeft = OFFERS_PER_LISTING, items: [live] = [] } = useListingOffers(id) ?? {};
  const [open, setOpen] = useState(false);
  const range = offerRange(priceCents);
  const look = { variant: 'secondary', small: true, icon: 'pricetag-outline' } as const;

  async function send(cents: number): Promise<void> {
    const offer = await makeOffer({ listingId: id, cents, expectedRevision: revision }).finally(
      () => void refreshListing(id),
    );
    toast(offer.status === 'agreed' ? 'Accepted. Pay to make it yours.' : 'Offer sent');
  }

  function button(): ReactElement {
    if (live && (live.needsMe || offersLeft === 0))
      return (
        <Button {...look} label={`See ${shortPrice(live.cents)} offer`} onPress={() => openOffer(live)} />
      );
    const closed = firm || !hasRoom(range) ? 'Firm price' : offersLeft === 0 && 'No offers left';
    return (
      <Button
        {...look}
        label={closed || (live ? 'Change offer' : 'Make an offer')}
        disabled={Boolean(closed)}
        needsNetwork
        onPress={() => setOpen(true)}
      />
    );
  }

  return (
    <>
      {button()}
      {open && (
        <AmountSheet
          title="Make an offer"
          verb="Offer"
          side="buyer"
          range={range}
          suggestions={suggestAmounts(live?.cents ?? priceCents * SUGGEST_FROM, priceCents, range)}
          onSend={send}
          onClose={() => setOpen(false)}
        >
          <ItemSummary
            title={title}
            caption={`${CONDITION_LABELS[listing.condition]} · Listed at ${shortPrice(priceCents)}`}
            photo={listing.photos[0]}
          >
            <Text variant="caption">
              {offersLeft === 1 ? 'Your last offer on this' : `${offersLeft} offers left`}
            </Text>
          </ItemSummary>
        </AmountSheet>
      )}
    </>
  );
}
