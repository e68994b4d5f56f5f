import type { Offer } from '@campus-market/core/offers';
import type { ReactElement, ReactNode } from 'react';
import { ItemSummary } from '@/parts/item-summary';
import { shortPrice } from '@/parts/listing-wording';

export function OfferItem({ offer, children }: { offer: Offer; children?: ReactNode }): ReactElement {
  return (
    <ItemSummary
      title={offer.title}
      caption={`Listed at ${shortPrice(offer.listedCents)}`}
      // The photo goes with its listing.
      photo={offer.status === 'ended' ? undefined : offer.photo}
    >
      {children}
    </ItemSummary>
  );
}
