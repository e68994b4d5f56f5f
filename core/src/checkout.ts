import * as z from 'zod';
import { id } from './common';
import { TRADE_MODES } from './listing-labels';
import { photoSchema } from './listings';
import { refundSchema } from './orders';

export const CHECKOUT_MINUTES = 30;

export const startCheckoutSchema = z.object({
  listingId: id,
  useCredit: z.boolean().default(false),
  /** What the screen showed. If either no longer holds, nothing starts and the reply is a 412. */
  expectedItemCents: z.int().optional(),
  expectedChargedCents: z.int().optional(),
  /** Where PayPal's page leads back to: the web build, or the phone app by its scheme. */
  returnTo: z.enum(['web', 'app']).default('web'),
});
export type StartCheckout = z.input<typeof startCheckoutSchema>;

export const placeOrderSchema = z.object({ checkoutId: id });
export type PlaceOrder = z.infer<typeof placeOrderSchema>;

/** Why a checkout ended without an order, and the status that each reason leaves it in. */
export const CHECKOUT_ENDINGS = {
  sold: 'lost',
  removed: 'changed',
  price_changed: 'changed',
  details_changed: 'changed',
  credit_spent: 'changed',
  term_changed: 'changed',
  card_declined: 'declined',
  wrong_amount: 'declined',
  timed_out: 'expired',
  abandoned: 'expired',
} as const;
export type CheckoutEnding = keyof typeof CHECKOUT_ENDINGS;

export const checkoutSchema = z.object({
  id,
  listingId: id,
  status: z.enum(['open', 'capturing', 'completed', 'declined', 'lost', 'changed', 'expired']),
  orderId: id.nullable(),
  type: z.enum(TRADE_MODES),
  title: z.string(),
  photo: photoSchema,
  itemCents: z.int(),
  creditAppliedCents: z.int(),
  chargedCents: z.int(),
  rentalDueDate: z.iso.date().nullable(),
  /** Null when nothing is charged, and once the checkout is no longer open. */
  approveUrl: z.string().nullable(),
  expiresAt: z.iso.datetime(),
  ending: z.enum(Object.keys(CHECKOUT_ENDINGS) as [CheckoutEnding, ...CheckoutEnding[]]).nullable(),
  /** The ending as a sentence for the buyer. */
  message: z.string().nullable(),
  /** The listing's price now; null when it can no longer be bought. */
  currentItemCents: z.int().nullable(),
  /** Set when the card was charged and the checkout still ended without an order. */
  refund: refundSchema.nullable(),
});
export type Checkout = z.infer<typeof checkoutSchema>;
