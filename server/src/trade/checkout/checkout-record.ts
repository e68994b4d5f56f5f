import { CHECKOUT_ENDINGS, type CheckoutEnding } from '@campus-market/core/checkout';
import type { Tx } from '../../platform/database';
import type { Checkout, Listing, Prisma } from '../../platform/generated/client';
import { notFound } from '../../platform/http/errors';

export const CHECKOUT_RECORD = {
  listing: { select: { status: true, priceCents: true } },
  order: { select: { id: true } },
  refund: true,
} satisfies Prisma.CheckoutInclude;

export type CheckoutRecord = Prisma.CheckoutGetPayload<{ include: typeof CHECKOUT_RECORD }>;

export const UNFINISHED_CHECKOUT = {
  status: { in: ['open', 'capturing'] },
} satisfies Prisma.CheckoutWhereInput;

export async function readOwnCheckout(db: Tx, id: string, buyerId: string): Promise<CheckoutRecord> {
  const checkout = await db.checkout.findUnique({ where: { id, buyerId }, include: CHECKOUT_RECORD });
  if (!checkout) throw notFound('checkout');
  return checkout;
}

export function ended(ending: CheckoutEnding): Pick<Checkout, 'status' | 'ending' | 'nextCheckAt'> {
  return { status: CHECKOUT_ENDINGS[ending], ending, nextCheckAt: null };
}

/** Ends checkouts that have taken nothing. One that has meanwhile begun to capture is left alone. */
export async function endIfOpen(
  db: Tx,
  where: Prisma.CheckoutWhereInput,
  ending: CheckoutEnding,
): Promise<void> {
  await db.checkout.updateMany({ where: { ...where, status: 'open' }, data: ended(ending) });
}

export type Offer = Pick<Listing, 'status' | 'priceCents' | 'revision' | 'campusId' | 'sellerId'>;

export const OFFER_BY_ID = `
  SELECT status, price_cents AS "priceCents", revision, campus_id AS "campusId", seller_id AS "sellerId"
  FROM listings WHERE id = $1`;

/** Why the listing is no longer what the buyer agreed to, if it is not. */
export function listingObstacle(checkout: Checkout, listing: Offer): CheckoutEnding | null {
  if (listing.status === 'removed') return 'removed';
  if (listing.status !== 'active') return 'sold';
  if (listing.priceCents !== checkout.itemCents) return 'price_changed';
  return listing.revision === checkout.listingRevision ? null : 'details_changed';
}
