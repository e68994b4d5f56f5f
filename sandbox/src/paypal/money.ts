import * as z from 'zod';
import { unprocessable } from './refusals';

export const decimalText = z
  .string()
  .max(32)
  .regex(/^-?\d+(\.\d+)?$/);

export const moneySchema = z.object({ currency_code: z.literal('USD'), value: decimalText });

export function centsOf(value: string): number {
  if (/\.\d{3}/.test(value)) throw unprocessable('DECIMAL_PRECISION');
  const cents = Math.round(Number(value) * 100);
  if (cents <= 0) throw unprocessable('CANNOT_BE_ZERO_OR_NEGATIVE');
  return cents;
}

export const dollars = (cents: number): string => (cents / 100).toFixed(2);

export const money = (cents: number): z.infer<typeof moneySchema> => ({
  currency_code: 'USD',
  value: dollars(cents),
});
