import { formatCents } from '@campus-market/core/money';
import { OFFER_HOURS } from '@campus-market/core/offer-rules';
import type { Offer, OfferMove } from '@campus-market/core/offers';
import { shortPrice } from '@/parts/listing-wording';

export const NOT_HELD = 'It’s yours only once you pay. Until then, anyone can buy it.';

const MINUTE_MS = 60_000;

const VERBS: Record<OfferMove['kind'], string> = {
  offer: 'offered',
  counter: 'countered with',
  accept: 'accepted',
  decline: 'declined',
  withdraw: 'withdrew',
};

const ENDINGS: Partial<Record<Offer['status'], string>> = {
  paid: 'Paid for',
  declined: 'Declined',
  withdrawn: 'Withdrawn',
  expired: 'Time ran out',
  sold: 'Sold to another student',
  ended: 'Ended, as the listing changed',
};

export const isLive = ({ status }: Offer): boolean => !ENDINGS[status];

export function moveWords({ role, otherUsername }: Offer, { by, kind, cents }: OfferMove): string {
  return `${by === role ? 'You' : otherUsername} ${VERBS[kind]} ${shortPrice(cents)}`;
}

/** What the amount is. */
export function stageOf({ status, needsMe, history }: Offer): string {
  if (status === 'agreed') return 'Agreed price';
  const isCounter = history.length > 1;
  if (needsMe) return isCounter ? 'Their counter' : 'Their offer';
  return ENDINGS[status] ?? (isCounter ? 'Your counter' : 'Your offer');
}

export const payoutWords = (cents: number): string => `You’d get ${formatCents(cents)} after fees.`;

/** What a live offer means for this side. */
export function meaningOf({ status, payoutCents, cents, listedCents }: Offer): string {
  const undercut =
    listedCents < cents ? `The price has dropped, so ${shortPrice(listedCents)} applies. ` : '';
  if (payoutCents === null) return undercut + NOT_HELD;
  return (
    undercut + payoutWords(payoutCents) + (status === 'agreed' ? ' It stays listed until somebody pays.' : '')
  );
}

function minutesLeft({ expiresAt }: Offer, now: Date): number {
  return Math.max(0, Math.ceil((Date.parse(expiresAt) - now.getTime()) / MINUTE_MS));
}

export function shareOfTimeLeft(offer: Offer, now: Date): number {
  return minutesLeft(offer, now) / (OFFER_HOURS * 60);
}

export function timeLeft(offer: Offer, now: Date): string {
  const minutes = minutesLeft(offer, now);
  return minutes > 90 ? `${Math.round(minutes / 60)} h left` : `${minutes} min left`;
}
