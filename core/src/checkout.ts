import * as z from 'zod';
import { CHECKOUT_ENDINGS, type CheckoutEnding } from './checkout-endings';
import { id } from './common';
import { TRADE_MODES } from './listing-labels';
import { photoSchema } from './listings';
import { refundSchema } from './orders';
import { MAX_LINES } from './purchase';

export const startCheckoutSchema = z
  .object({
    listingId: id.optional(),
    listingIds: z
      .array(id)
      .min(1, 'Name at least one listing.')
      .max(MAX_LINES, `One payment covers at most ${MAX_LINES} items.`)
      .refine((ids) => new Set(ids).size === ids.length, 'A listing is named twice.')
      .optional(),
    useCredit: z.boolean().default(false),
    /** What the screen showed. If any of these no longer holds, nothing starts and the reply is a 412. */
    expectedItemCents: z.int().optional(),
    expectedChargedCents: z.int().optional(),
    expectedRevisions: z.record(id, z.int()).optional(),
    expectedDueDate: z.iso.date().optional(),
    /** Where PayPal's page leads back to: the web build, or the phone app by its scheme. */
    returnTo: z.enum(['web', 'app']).default('web'),
  })
  .refine(({ listingId, listingIds }) => !listingId !== !listingIds, {
    path: ['listingId'],
    message: 'Give listingId for one item, or listingIds for several.',
  });
export type StartCheckout = z.input<typeof startCheckoutSchema>;

export const placeOrderSchema = z.object({ checkoutId: id });

const lineSchema = z.object({
  listingId: id,
  orderId: id.nullable(),
  type: z.enum(TRADE_MODES),
  title: z.string(),
  photo: photoSchema,
  itemCents: z.int(),
  creditAppliedCents: z.int(),
  chargedCents: z.int(),
  rentalDueDate: z.iso.date().nullable(),
  ending: z.enum(Object.keys(CHECKOUT_ENDINGS) as [CheckoutEnding, ...CheckoutEnding[]]).nullable(),
  /** The ending as a sentence for the buyer. */
  message: z.string().nullable(),
  /** What it would cost now; null when it can no longer be bought. */
  currentItemCents: z.int().nullable(),
  /** Set when the card was charged for it and no order came of that. */
  refund: refundSchema.nullable(),
});
export type CheckoutLine = z.infer<typeof lineSchema>;

/** The amounts are totals, and the listing and order are the first. It has an ending only if no line made an order. */
export const checkoutSchema = lineSchema.extend({
  id,
  status: z.enum(['open', 'capturing', 'completed', 'declined', 'lost', 'changed', 'expired']),
  orderIds: z.array(id),
  lines: z.array(lineSchema),
  /** It was started with `listingIds`. */
  fromBag: z.boolean(),
  /** Null when nothing is charged, and once the checkout is no longer open. */
  approveUrl: z.string().nullable(),
  expiresAt: z.iso.datetime(),
});
export type Checkout = z.infer<typeof checkoutSchema>;
