import { parseAmount } from '@campus-market/core/money';
import { shortPrice } from './listing-wording';

interface Bound {
  cents?: number;
  error?: string;
}

function readBound(text: string): Bound {
  if (text.trim() === '') return {};
  const parsed = parseAmount(text);
  return parsed.ok ? { cents: parsed.cents } : { error: parsed.message };
}

/** Either end may be left empty. */
export function readPriceRange(minText: string, maxText: string): { min: Bound; max: Bound } {
  const min = readBound(minText);
  const max = readBound(maxText);
  const crossed = min.cents !== undefined && max.cents !== undefined && max.cents < min.cents;
  return { min, max: crossed ? { error: 'This is below the lowest price.' } : max };
}

/** An amount as it would be typed: "25", "19.99". */
export function typedAmount(cents?: number): string {
  return cents === undefined ? '' : shortPrice(cents).slice(1);
}
