import { plainDigits } from './digits';

export const MIN_PRICE_CENTS = 100;
export const MAX_PRICE_CENTS = 200_000;
export const PLATFORM_FEE_PERCENT = 8;
/** PayPal's published rate for one US payout. The server's own setting is at GET /fees. */
export const DEFAULT_PAYPAL_FEE_CENTS = 25;

/** 120000 is "$1,200.00", or "$1,200" with `compact`, which drops only a ".00". */
export function formatCents(cents: number, { compact = false } = {}): string {
  const size = Math.abs(cents);
  const dollars = String(Math.floor(size / 100)).replace(/\B(?=(\d{3})+$)/g, ',');
  const fraction = compact && size % 100 === 0 ? '' : `.${String(size % 100).padStart(2, '0')}`;
  return `${cents < 0 ? '-' : ''}$${dollars}${fraction}`;
}

export const PRICE_RANGE_MESSAGE = `The price must be between ${formatCents(MIN_PRICE_CENTS, { compact: true })} and ${formatCents(MAX_PRICE_CENTS, { compact: true })}.`;

export type ParsedPrice = { ok: true; cents: number } | { ok: false; message: string };

const CURRENCY_MARK = /^(?:us\s*\$|usd|\$)\s*|\s*(?:usd|dollars?|\$)$/gi;
const AMOUNT = /^(\d*|[1-9]\d{0,2}(?:[, ]\d{3})+)(?:\.(\d{0,2}))?$/;

/** Reads any typed amount of dollars, whatever its size. Digits are never put through a float. */
export function parseAmount(text: string): ParsedPrice {
  const bare = plainDigits(text).trim().replace(CURRENCY_MARK, '');
  if (bare === '') return { ok: false, message: 'Enter a price.' };
  const match = /\d/.test(bare) ? AMOUNT.exec(bare) : null;
  if (match) {
    const [, dollars = '', fraction = ''] = match;
    return { ok: true, cents: Number(dollars.replace(/\D/g, '') + fraction.padEnd(2, '0')) };
  }
  if (/^[\d.,]*\d[\d.,]*$/.test(bare)) {
    return { ok: false, message: 'That could be read two ways. Use a point for cents, like 19.99 or 1,200.' };
  }
  return { ok: false, message: 'Enter the price in dollars, like 25 or 19.99.' };
}

/** Reads a typed listing price, which must be within the price limits. */
export function parsePrice(text: string): ParsedPrice {
  const parsed = parseAmount(text);
  const outOfRange = parsed.ok && (parsed.cents < MIN_PRICE_CENTS || parsed.cents > MAX_PRICE_CENTS);
  return outOfRange ? { ok: false, message: PRICE_RANGE_MESSAGE } : parsed;
}

export interface OrderAmounts {
  itemCents: number;
  creditAppliedCents: number;
  chargedCents: number;
  platformFeeCents: number;
  paypalFeeCents: number;
  payoutCents: number;
}

export interface PriceInput {
  itemCents: number;
  /** The credit that the buyer is willing to spend: their balance, or 0 with the toggle off. */
  creditCents?: number;
  paypalFeeCents?: number;
}

/** Prices previews and purchases alike. The platform funds credit, so it never lowers the payout. */
export function priceOrder({
  itemCents,
  creditCents = 0,
  paypalFeeCents = DEFAULT_PAYPAL_FEE_CENTS,
}: PriceInput): OrderAmounts {
  const creditAppliedCents = Math.min(creditCents, itemCents);
  const platformFeeCents = Math.round((itemCents * PLATFORM_FEE_PERCENT) / 100);
  return {
    itemCents,
    creditAppliedCents,
    chargedCents: itemCents - creditAppliedCents,
    platformFeeCents,
    paypalFeeCents,
    payoutCents: itemCents - platformFeeCents - paypalFeeCents,
  };
}
