import * as z from 'zod';

export const CURRENCY = 'USD';

export function amountText(cents: number): string {
  return `${Math.trunc(cents / 100)}.${String(cents % 100).padStart(2, '0')}`;
}

/** Reads PayPal's "45.75", "0.5" or "-12" as cents, without passing through a float. */
export const amountInCents = z
  .string()
  .regex(/^-?\d{1,12}(\.\d{1,2})?$/)
  .transform((text): number => {
    const [whole = '', fraction = ''] = text.split('.');
    return Number(whole + fraction.padEnd(2, '0'));
  });
