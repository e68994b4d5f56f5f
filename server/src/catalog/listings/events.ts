import { titleOfAll } from '@campus-market/core/purchase';
import type { MarketEvent, Wording } from '../../notices/event';
import type { Listing } from '../../platform/generated/client';

export type ListingRef = Pick<Listing, 'id' | 'sellerId' | 'campusId'>;

function listingEvent({ id, sellerId, campusId }: ListingRef, added: boolean): MarketEvent {
  return { type: 'listing', listingId: id, students: [sellerId], campus: { campusId, sellerId, added } };
}

/** It was published, or is on offer again. */
export const listingOffered = (listing: ListingRef): MarketEvent => listingEvent(listing, true);

/** It was edited, or is no longer on offer. */
export const listingChanged = (listing: ListingRef): MarketEvent => listingEvent(listing, false);

type Titled = Pick<Listing, 'title'>[];

/** What happens to a seller's listings without their doing cannot be muted. */
function toSeller(sellerId: string, wording: Wording): MarketEvent {
  const notice = { ...wording, to: sellerId, topic: 'account', mail: 'now', link: '/listings' } as const;
  return { type: 'listing', students: [sellerId], notices: [notice] };
}

export function stillHaveIt(sellerId: string, listings: Titled, daysToAnswer: number): MarketEvent {
  const them = listings.length > 1 ? 'them' : 'it';
  return toSeller(sellerId, {
    kind: 'still_have_it',
    title: 'Still have it?',
    item: titleOfAll(listings),
    body: `${titleOfAll(listings)} had a quiet month. Keep ${them} listed with a tap, or we pause ${them} in ${daysToAnswer} days.`,
  });
}

export function pausedAsQuiet(sellerId: string, listings: Titled): MarketEvent {
  return toSeller(sellerId, {
    kind: 'listings_paused',
    title: listings.length > 1 ? 'Listings paused' : 'Listing paused',
    item: titleOfAll(listings),
    body: `We didn't hear from you about ${titleOfAll(listings)}. Whatever you still have can be listed again with a tap.`,
  });
}

export function lastDayPassed(sellerId: string): MarketEvent {
  return toSeller(sellerId, {
    kind: 'listings_paused',
    title: 'Your listings are paused',
    body: 'Your last day on campus has passed. If you are still here, change it and they come back.',
  });
}

export function sellerIsBack(sellerId: string): MarketEvent {
  const body = 'Your time away is over, so the listings that it hid are back.';
  return {
    ...toSeller(sellerId, { kind: 'listings_resumed', title: 'Welcome back', body }),
    type: 'account',
  };
}
