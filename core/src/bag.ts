import * as z from 'zod';
import { id } from './common';
import { TRADE_MODES } from './listing-labels';
import { photoSchema } from './listings';
import { itemDetailsSchema } from './orders';
import { pickupSchema } from './pickup';
import { MAX_LINES } from './purchase';

export const BAG_IS_FULL = `A bag holds ${MAX_LINES} items. Pay for those, or take one out.`;

export const addToBagSchema = z.object({ listingIds: z.array(id).min(1).max(MAX_LINES, BAG_IS_FULL) });

/** What a buyer is shown of an item, and would pay for it. */
const termsSchema = itemDetailsSchema.omit({ coverThumbhash: true }).extend({
  revision: z.int(),
  type: z.enum(TRADE_MODES),
  title: z.string(),
  photos: z.array(photoSchema),
  floor: z.int().nullable(),
  lift: z.boolean(),
  helpsCarry: z.boolean(),
  cents: z.int(),
});
export type Terms = z.infer<typeof termsSchema>;

const bagItemSchema = z.object({
  listingId: id,
  sellerUsername: z.string(),
  pickup: pickupSchema.nullable(),
  /** Why it cannot be bought now. */
  gone: z.enum(['sold', 'removed', 'seller_unavailable']).nullable(),
  listedCents: z.int(),
  /** The line under the title on its card. */
  detail: z.string().nullable(),
  /** When it went into the bag, and now. */
  seen: termsSchema,
  now: termsSchema,
});
export type BagItem = z.infer<typeof bagItemSchema>;

export const bagSchema = z.object({ items: z.array(bagItemSchema) });
export type Bag = z.infer<typeof bagSchema>;
