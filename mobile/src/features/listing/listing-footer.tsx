import type { ListingStatus } from '@campus-market/core/listing-labels';
import type { Listing, ListingCard } from '@campus-market/core/listings';
import type { ReactElement } from 'react';
import { BuyButtons } from '@/features/offers/buy-buttons';
import { OwnOrderLink } from '@/parts/own-order-link';
import { Banner } from '@/ui/banner';
import { OwnerActions } from './owner-actions';

const GONE: Record<Exclude<ListingStatus, 'active'>, { title: string; message: string }> = {
  reserved: {
    title: 'This item is reserved',
    message: "It has been paid for. If that order is cancelled, it's listed again.",
  },
  sold: { title: 'This item is sold', message: 'It has been handed over to its buyer.' },
  rented: { title: 'This book is rented', message: 'It may be listed again once it is returned.' },
  removed: { title: 'This listing was removed', message: 'It is no longer for sale or rent.' },
};

/** The one thing to do with a listing, or why there is none. */
export function ListingFooter({ listing }: { listing: ListingCard & Partial<Listing> }): ReactElement {
  if (listing.status !== 'active')
    return (
      <OwnOrderLink listingId={listing.id}>
        <Banner tone="warning" icon="bag-check-outline" {...GONE[listing.status]} />
      </OwnOrderLink>
    );
  if (listing.mine) return <OwnerActions listing={listing} />;
  if (listing.available === false)
    return (
      <Banner
        tone="warning"
        icon="pause-circle-outline"
        title="Not available right now"
        message="Its seller can't hand it over at the moment."
      />
    );
  return <BuyButtons listing={listing} />;
}
