import type { ListingStatus } from '@campus-market/core/listing-labels';
import type { ListingCard } from '@campus-market/core/listings';
import { rentalTerm } from '@campus-market/core/rentals';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useMe } from '@/platform/me';
import { goBack } from '@/platform/navigation';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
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
export function ListingFooter({ listing }: { listing: ListingCard }): ReactElement {
  const { campus } = useMe();
  if (listing.status !== 'active')
    return <Banner tone="warning" icon="bag-check-outline" {...GONE[listing.status]} />;
  if (listing.mine) return <OwnerActions listing={listing} onDeleted={goBack} />;
  const forRent = listing.mode === 'rent';
  return (
    <Button
      label={forRent ? `Rent for ${campus.termName}` : 'Buy now'}
      needsNetwork
      disabled={forRent && rentalTerm(campus, new Date()).ended}
      onPress={() => router.push(`/checkout/${listing.id}`)}
    />
  );
}
