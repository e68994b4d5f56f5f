import type { MarketEvent } from '../../notices/event';
import type { Listing } from '../../platform/generated/client';

export type ListingRef = Pick<Listing, 'id' | 'sellerId' | 'campusId'>;

function listingEvent({ id, sellerId, campusId }: ListingRef, added: boolean): MarketEvent {
  return { type: 'listing', listingId: id, students: [sellerId], campus: { campusId, sellerId, added } };
}

/** It was published, or is on offer again. */
export const listingOffered = (listing: ListingRef): MarketEvent => listingEvent(listing, true);

/** It was edited, or is no longer on offer. */
export const listingChanged = (listing: ListingRef): MarketEvent => listingEvent(listing, false);
