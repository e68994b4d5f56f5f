import { type OrderAmounts, priceOrder, type PriceInput } from './money';

/** The most that one payment covers, and so the most that a bag holds. */
export const MAX_LINES = 10;

export type Totals = Pick<OrderAmounts, 'itemCents' | 'creditAppliedCents' | 'chargedCents'>;

export function priceToPay(listedCents: number, agreedCents: number | null): number {
  return Math.min(listedCents, agreedCents ?? listedCents);
}

/** Credit fills the lines in turn. Each has its own fees, as if bought alone. */
export function priceLines(
  prices: number[],
  { creditCents = 0, paypalFeeCents }: Omit<PriceInput, 'itemCents'>,
): OrderAmounts[] {
  let creditLeft = creditCents;
  return prices.map((itemCents) => {
    const line = priceOrder({ itemCents, creditCents: creditLeft, paypalFeeCents });
    creditLeft -= line.creditAppliedCents;
    return line;
  });
}

export function sumOf<Field extends string>(rows: Record<NoInfer<Field>, number>[], field: Field): number {
  return rows.reduce((sum, row) => sum + row[field], 0);
}

export function totalsOf(lines: Totals[]): Totals {
  return {
    itemCents: sumOf(lines, 'itemCents'),
    creditAppliedCents: sumOf(lines, 'creditAppliedCents'),
    chargedCents: sumOf(lines, 'chargedCents'),
  };
}

/** "Calculus", or "Calculus and 4 more". */
export function titleOfAll([first, ...others]: { title: string }[]): string {
  return `${first?.title}${others.length > 0 ? ` and ${others.length} more` : ''}`;
}

/** The app's screen that follows a checkout. */
export function checkoutPath({
  id,
  listingId,
  fromBag,
}: {
  id: string;
  listingId: string;
  fromBag?: boolean;
}): `/bag?${string}` | `/checkout/${string}` {
  return fromBag ? `/bag?checkoutId=${id}` : `/checkout/${listingId}?checkoutId=${id}`;
}
