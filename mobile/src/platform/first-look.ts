import type { ListingCard } from '@campus-market/core/listings';
import type { FeedPage } from '@campus-market/core/search';

/** What a browser's page learnt before the app had started: see mobile/first-look. */
export interface FirstLook {
  feed?: { page: FeedPage; fetchedAt: number };
  tapped?: ListingCard;
}

declare global {
  var firstLook: FirstLook | undefined;
}

export const FIRST_LOOK_ID = 'first-look';
