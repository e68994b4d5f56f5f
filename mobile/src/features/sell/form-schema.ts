import { type ListingInput, listingInputSchema, type ValidListing } from '@campus-market/core/listings';
import { MIN_PRICE_CENTS, parsePrice } from '@campus-market/core/money';
import * as z from 'zod';
import { type FormValues, shownValues } from './form-values';

/** Reads the typed price, then holds the whole to the server's own rules. Every fault is reported at once. */
export const formSchema = z.custom<FormValues>().transform((values, context): ValidListing => {
  const price = parsePrice(values.price);
  if (!price.ok) context.addIssue({ code: 'custom', path: ['price'], message: price.message });
  const input: Partial<Record<keyof ListingInput, unknown>> = {
    ...shownValues(values),
    photos: values.photos.map((photo) => photo.id),
    priceCents: price.ok ? price.cents : MIN_PRICE_CENTS,
  };
  const listing = listingInputSchema.safeParse(input);
  for (const { path, message } of listing.error?.issues ?? [])
    context.addIssue({ code: 'custom', path, message });
  return listing.data ?? z.NEVER;
});
