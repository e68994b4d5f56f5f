import { plainDigits } from '@campus-market/core/digits';
import { type ListingInput, listingInputSchema, type ValidListing } from '@campus-market/core/listings';
import { MIN_PRICE_CENTS, parsePrice } from '@campus-market/core/money';
import * as z from 'zod';
import { type FormValues, shownValues } from './form-values';
import { serverIdOf } from './uploads';

/** "3" and "3rd" are the same floor. Any other text is left for the listing's rules to refuse. */
function floorOf(typed: string): number | string | null {
  const text = plainDigits(typed).trim();
  return /^\d+\s*(st|nd|rd|th)?$/i.test(text) ? parseInt(text, 10) : text || null;
}

/** Reads the typed price, then holds the whole to the server's own rules. Every fault is reported at once. */
export const formSchema = z.custom<FormValues>().transform((values, context): ValidListing => {
  const price = parsePrice(values.price);
  if (!price.ok) context.addIssue({ code: 'custom', path: ['price'], message: price.message });
  const shown = shownValues(values);
  const input: Partial<Record<keyof ListingInput, unknown>> = {
    ...shown,
    floor: floorOf(shown.floor),
    photos: values.photos.map(serverIdOf),
    priceCents: price.ok ? price.cents : MIN_PRICE_CENTS,
  };
  const listing = listingInputSchema.safeParse(input);
  for (const { path, message } of listing.error?.issues ?? [])
    context.addIssue({ code: 'custom', path, message });
  return listing.data ?? z.NEVER;
});
