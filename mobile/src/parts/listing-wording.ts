import { CONDITION_LABELS, type ListingStatus, MODE_LABELS } from '@campus-market/core/listing-labels';
import type { ListingCard } from '@campus-market/core/listings';
import { formatCents } from '@campus-market/core/money';

export const STATUS_LABELS: Record<ListingStatus, string> = {
  active: 'Active',
  reserved: 'Reserved',
  sold: 'Sold',
  rented: 'Rented',
  removed: 'Removed',
};

export function shortPrice(cents: number): string {
  return formatCents(cents, { compact: true });
}

/** All that a card shows, as one phrase for a screen reader. */
export function spokenCard(card: ListingCard): string {
  return [
    card.title,
    shortPrice(card.priceCents) + (card.mode === 'rent' ? ' a semester' : ''),
    card.status === 'active' ? MODE_LABELS[card.mode] : STATUS_LABELS[card.status],
    CONDITION_LABELS[card.condition],
    card.detail,
    card.mine && 'Yours',
  ]
    .filter(Boolean)
    .join(', ');
}
