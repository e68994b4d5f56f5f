import { MIN_PRICE_CENTS } from './money';
import type { PriceGuide, PriceRange } from './selling';

const ENOUGH_SALES = 3;
const TRIMMED_SHARE = 0.2;

export function cutPrice(cents: number, percent: number): number {
  return Math.max(MIN_PRICE_CENTS, Math.floor((cents * (100 - percent)) / 100));
}

const ascending = (prices: number[]): number[] => [...prices].sort((a, b) => a - b);

/** Leaves out the dearest and the cheapest fifth, so that one odd price does not stretch the range. */
function rangeOf(prices: number[]): PriceRange | null {
  const sorted = ascending(prices);
  const trimmed = Math.floor(sorted.length * TRIMMED_SHARE);
  const [lowCents, highCents] = [sorted[trimmed], sorted.at(-1 - trimmed)];
  return lowCents && highCents ? { count: sorted.length, lowCents, highCents } : null;
}

/** Suggests the middle price, in whole dollars: of what was paid, once a few have sold. */
export function priceGuide(asking: number[], sold: number[], atLeast: number): PriceGuide | null {
  const basis = ascending(sold.length >= ENOUGH_SALES ? sold : [...asking, ...sold]);
  const middle = basis[Math.floor((basis.length - 1) / 2)];
  if (!middle || basis.length < atLeast) return null;
  return { asking: rangeOf(asking), sold: rangeOf(sold), suggestedCents: Math.round(middle / 100) * 100 };
}
