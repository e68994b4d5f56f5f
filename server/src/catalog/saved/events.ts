import { formatCents } from '@campus-market/core/money';
import type { MarketEvent } from '../../notices/event';
import type { Listing } from '../../platform/generated/client';

type Offered = Pick<Listing, 'id' | 'title' | 'priceCents' | 'mode'>;

export interface Watcher {
  userId: string;
  seenCents: number;
}

export function priceDropped(listing: Offered, watchers: Watcher[]): MarketEvent {
  const { id, title, priceCents } = listing;
  return {
    type: 'listing',
    listingId: id,
    notices: watchers.map(({ userId, seenCents }) => ({
      to: userId,
      kind: 'price_drop',
      topic: 'alerts',
      title: 'Price drop',
      body: `${title} is now ${formatCents(priceCents)}, down from ${formatCents(seenCents)}.`,
      item: title,
      mail: 'digest',
    })),
  };
}

export function searchMatched(listing: Offered, searches: { userId: string; q: string }[]): MarketEvent {
  const { id, title, priceCents, mode } = listing;
  return {
    type: 'listing',
    listingId: id,
    notices: searches.map(({ userId, q }) => ({
      to: userId,
      kind: 'search_match',
      topic: 'alerts',
      title: q ? `Just listed: ${q}` : 'Just listed for you',
      body: `${title}, ${formatCents(priceCents)}${mode === 'rent' ? ' to rent' : ''}.`,
      item: title,
      mail: 'digest',
      dedupeKey: `search-match:${id}`,
    })),
  };
}
