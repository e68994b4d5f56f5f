import { formatCents, MIN_PRICE_CENTS } from './money';
import type { OrderRole } from './orders-table';

/** How long the other side has to answer, and how long an agreed price lasts. */
export const OFFER_HOURS = 24;
export const OFFERS_PER_LISTING = 3;
export const OFFERS_PER_DAY = 25;
/** Amounts named in one offer, by both sides. The last can only be accepted or declined. */
export const AMOUNTS_PER_OFFER = 10;

export interface OfferRange {
  minCents: number;
  maxCents: number;
}

/** At least half the price, at least $1, and under the price. */
export function offerRange(listedCents: number): OfferRange {
  return { minCents: Math.max(MIN_PRICE_CENTS, Math.ceil(listedCents / 2)), maxCents: listedCents - 1 };
}

/** A seller counters upwards and a buyer downwards. Anything else would be worse for them than accepting. */
export function counterRange(listedCents: number, onTableCents: number, by: OrderRole): OfferRange {
  const { minCents, maxCents } = offerRange(listedCents);
  return by === 'seller'
    ? { minCents: Math.max(minCents, onTableCents + 1), maxCents }
    : { minCents, maxCents: Math.min(maxCents, onTableCents - 1) };
}

export const hasRoom = ({ minCents, maxCents }: OfferRange): boolean => minCents <= maxCents;

export function amountProblem(cents: number, range: OfferRange): string | null {
  if (!hasRoom(range)) return 'This price leaves no room for an offer.';
  if (cents >= range.minCents && cents <= range.maxCents) return null;
  return `Name an amount from ${formatCents(range.minCents)} to ${formatCents(range.maxCents)}.`;
}

/** Up to three round amounts between two, highest first. */
export function suggestAmounts(lowCents: number, highCents: number, range: OfferRange): number[] {
  const quarter = (highCents - lowCents) / 4;
  const step = [1000, 500, 100, 50].find((size) => size <= quarter) ?? 25;
  const amounts = [3, 2, 1].map((quarters) => Math.round((lowCents + quarters * quarter) / step) * step);
  return [...new Set(amounts)].filter((cents) => !amountProblem(cents, range));
}
