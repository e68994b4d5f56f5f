import * as z from 'zod';
import { id } from './common';
import { photoSchema } from './listings';

const cents = z.int32('Give an amount in whole cents.');
const role = z.enum(['buyer', 'seller']);

export const makeOfferSchema = z.object({
  listingId: id,
  cents,
  /** The listing that the screen showed. If it has been edited since, the reply is a 412. */
  expectedRevision: z.int().optional(),
});
export const amountSchema = z.object({ cents });

const moveSchema = z.object({
  by: role,
  kind: z.enum(['offer', 'counter', 'accept', 'decline', 'withdraw']),
  cents,
  at: z.iso.datetime(),
});
export type OfferMove = z.infer<typeof moveSchema>;

/** An offer as one of its two sides sees it. */
export const offerSchema = z.object({
  id,
  listingId: id,
  title: z.string(),
  photo: photoSchema,
  listedCents: cents,
  /** The amount on the table, or the one agreed. */
  cents,
  /** `sold` is to somebody else, and `ended` follows an edit or a removal. */
  status: z.enum(['open', 'agreed', 'paid', 'declined', 'withdrawn', 'expired', 'sold', 'ended']),
  role,
  otherUsername: z.string(),
  /** It waits for this student's answer, or for their payment. */
  needsMe: z.boolean(),
  canCounter: z.boolean(),
  /** Only for the seller: what they would get after fees. */
  payoutCents: cents.nullable(),
  history: z.array(moveSchema),
  expiresAt: z.iso.datetime(),
});
export type Offer = z.infer<typeof offerSchema>;

export const offerTermsSchema = z.object({
  firm: z.boolean(),
  /** An offer of this much or more is accepted at once. Only the seller ever sees it. */
  autoAcceptCents: cents.nullable().default(null),
});
export type OfferTerms = z.infer<typeof offerTermsSchema>;

/** For its seller, a listing's live offers. For anybody else, their own. */
export const listingOffersSchema = offerTermsSchema.extend({
  offersLeft: z.int(),
  items: z.array(offerSchema),
});
export type ListingOffers = z.infer<typeof listingOffersSchema>;
