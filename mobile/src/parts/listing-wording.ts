import { CONDITION_LABELS, type ListingStatus, MODE_LABELS } from '@campus-market/core/listing-labels';
import type { ListingCard } from '@campus-market/core/listings';
import { formatCents } from '@campus-market/core/money';
import { daysUntil } from '@campus-market/core/rentals';

export const STATUS_LABELS: Record<ListingStatus, string> = {
  active: 'Active',
  reserved: 'Reserved',
  sold: 'Sold',
  rented: 'Rented',
  removed: 'Removed',
};

export const PER_SEMESTER = ' /\u00a0semester';

export function shortPrice(cents: number): string {
  return formatCents(cents, { compact: true });
}

/** "Leaving Friday", in a seller's last week on campus. */
export function leavingWords({ leavingOn, status }: ListingCard, timeZone: string): string | undefined {
  if (!leavingOn || status !== 'active') return undefined;
  const days = daysUntil(leavingOn, timeZone, new Date());
  if (days < 0 || days > 6) return undefined;
  const weekday = new Date(leavingOn).toLocaleDateString('en-US', { weekday: 'long', timeZone: 'UTC' });
  return `Leaving ${['today', 'tomorrow'][days] ?? weekday}`;
}

/** All that a card shows, as one phrase for a screen reader. */
export function spokenCard(card: ListingCard, leaving?: string): string {
  return [
    card.title,
    shortPrice(card.priceCents) + (card.mode === 'rent' ? ' a semester' : ''),
    card.previousPriceCents && `was ${shortPrice(card.previousPriceCents)}`,
    card.status === 'active' ? MODE_LABELS[card.mode] : STATUS_LABELS[card.status],
    CONDITION_LABELS[card.condition],
    card.detail,
    leaving,
    card.mine && 'Yours',
  ]
    .filter(Boolean)
    .join(', ');
}
