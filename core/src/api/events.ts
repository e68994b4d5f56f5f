/** What changed for one student. A frame says only that: the app asks for the rest. */
export type StudentEventType =
  | 'order'
  | 'message'
  | 'checkout'
  | 'offer'
  | 'bag'
  /** One of their own listings. */
  | 'listing'
  | 'wallet'
  | 'account'
  | 'notice';

/** What changed on a campus in the last few seconds. */
export type CampusEventType = 'listings_added' | 'listings_changed';

export type LiveEventType = StudentEventType | CampusEventType;

/** A frame of the `/events` socket. */
export interface LiveEvent {
  type: LiveEventType;
  orderId?: string;
  listingId?: string;
  /** On campus news. Absent when there are too many to name. */
  listingIds?: string[];
}
