import { randomUUID } from 'node:crypto';
import { CHECKOUT_MINUTES, type startCheckoutSchema } from '@campus-market/core/checkout';
import { formatCents, type OrderAmounts, priceOrder } from '@campus-market/core/money';
import { itemDetailsSchema } from '@campus-market/core/orders';
import { isOverdue } from '@campus-market/core/rentals';
import { addMinutes, addSeconds } from 'date-fns';
import type * as z from 'zod';
import { assertMayTrade } from '../../access/standing';
import { calendarDate } from '../../platform/dates';
import { type Checkout, type Listing, Prisma } from '../../platform/generated/client';
import { ApiError, notFound } from '../../platform/http/errors';
import type { Student } from '../../platform/http/route';
import type { Services } from '../../platform/services';
import { HOLDING_LISTING } from '../orders/listing-claim';
import { paymentRefusal } from './card-limits';
import { type CheckoutRecord, endIfOpen, UNFINISHED_CHECKOUT } from './checkout-record';
import { ITEM_JUST_SOLD, paypalUnavailable, priceChanged } from './checkout-view';

type Request = z.output<typeof startCheckoutSchema>;
type Terms = OrderAmounts & Pick<Checkout, 'listingRevision' | 'rentalDueDate' | 'returnsToApp'>;

/** An open checkout with less life than this is replaced, so that the buyer has time to type a card. */
const REUSE_MINUTES = 10;
/** Nobody types a card faster, so asking PayPal sooner would be wasted. */
const FIRST_CHECK_SECONDS = 10;

async function buyableListing({ db }: Services, student: Student, id: string): Promise<Listing> {
  const listing = await db.listing.findUnique({
    where: { id, campusId: student.campusId },
    include: { seller: { select: { suspended: true } } },
  });
  if (!listing || listing.status === 'removed') throw notFound('listing');
  if (listing.sellerId === student.id) throw new ApiError(422, 'own_listing', 'This is your own listing.');
  if (listing.status !== 'active') {
    const mine = await db.order.findFirst({
      where: { listingId: id, buyerId: student.id, ...HOLDING_LISTING },
      select: { id: true },
    });
    throw new ApiError(409, 'item_just_sold', ITEM_JUST_SOLD, { orderId: mine?.id });
  }
  if (listing.seller.suspended)
    throw new ApiError(422, 'seller_unavailable', 'This seller cannot take orders now.');
  return listing;
}

async function dueDateOn({ db, clock }: Services, campusId: string): Promise<Date> {
  const { semesterEndDate, timeZone, termName } = await db.campus.findUniqueOrThrow({
    where: { id: campusId },
  });
  if (isOverdue(calendarDate(semesterEndDate), timeZone, clock.now())) {
    throw new ApiError(422, 'term_ended', `${termName} has ended. Rentals open again with the next term.`);
  }
  return semesterEndDate;
}

function assertAsShown({ expectedItemCents, expectedChargedCents }: Request, terms: Terms): void {
  const { itemCents, chargedCents } = terms;
  const changed = (message: string): ApiError =>
    new ApiError(412, 'checkout_changed', message, { itemCents, chargedCents });
  if (expectedItemCents !== undefined && expectedItemCents !== itemCents) {
    throw changed(priceChanged(expectedItemCents, itemCents));
  }
  if (expectedChargedCents !== undefined && expectedChargedCents !== chargedCents) {
    throw changed(`Your credit changed, so the amount to charge is now ${formatCents(chargedCents)}`);
  }
}

async function termsFor(
  services: Services,
  student: Student,
  listing: Listing,
  request: Request,
): Promise<Terms> {
  const wallet = request.useCredit
    ? await services.db.user.findUniqueOrThrow({ where: { id: student.id }, select: { creditCents: true } })
    : undefined;
  return {
    ...priceOrder({
      itemCents: listing.priceCents,
      creditCents: wallet?.creditCents,
      paypalFeeCents: services.settings.paypalPayoutFeeCents,
    }),
    listingRevision: listing.revision,
    rentalDueDate: listing.mode === 'rent' ? await dueDateOn(services, listing.campusId) : null,
    returnsToApp: request.returnTo === 'app',
  };
}

async function openCardPage(
  { paypal, settings, log }: Services,
  checkoutId: string,
  { cents, description }: { cents: number; description: string },
): Promise<Pick<Checkout, 'paypalOrderId' | 'approveUrl'>> {
  const created = await paypal.createOrder({
    requestId: `create-${checkoutId}`,
    checkoutId,
    cents,
    description,
    returnUrl: `${settings.publicUrl}/paypal/return`,
    cancelUrl: `${settings.publicUrl}/paypal/cancel`,
  });
  if (created.kind === 'ok') return { paypalOrderId: created.value.id, approveUrl: created.value.approveUrl };
  log.warn({ outcome: created }, 'PayPal did not open a card page');
  throw paypalUnavailable();
}

/** A payment being captured always stands in for a new one: the buyer must not pay twice for one item. */
function standsIn(earlier: Checkout, terms: Terms, now: Date): boolean {
  const sameTerms = Object.entries(terms).every(
    ([name, value]) => earlier[name as keyof Terms]?.valueOf() === value?.valueOf(),
  );
  return earlier.status === 'capturing' || (sameTerms && earlier.expiresAt > addMinutes(now, REUSE_MINUTES));
}

/** Holds neither the item nor the credit. A buyer has one unfinished checkout for a listing at most. */
export async function startCheckout(
  services: Services,
  student: Student,
  request: Request,
  triesLeft = 20,
): Promise<CheckoutRecord> {
  assertMayTrade(student);
  const now = services.clock.now();
  const listing = await buyableListing(services, student, request.listingId);
  const pair = { buyerId: student.id, listingId: listing.id };
  const asRecord = (checkout: Checkout): CheckoutRecord => ({
    ...checkout,
    listing,
    order: null,
    refund: null,
  });

  const terms = await termsFor(services, student, listing, request);
  const earlier = await services.db.checkout.findFirst({ where: { ...pair, ...UNFINISHED_CHECKOUT } });
  if (earlier?.status === 'capturing') return asRecord(earlier);
  assertAsShown(request, terms);
  const purchase = { buyerId: student.id, sellerIds: [listing.sellerId], chargedCents: terms.chargedCents };
  const refusal = await paymentRefusal(services, purchase);
  if (refusal) throw refusal;
  if (earlier && standsIn(earlier, terms, now)) return asRecord(earlier);

  // PayPal comes first, so that its failure stores nothing. A card page that nobody is sent to charges nobody.
  const id = randomUUID();
  const charge = { cents: terms.chargedCents, description: listing.title };
  const cardPage = charge.cents > 0 ? await openCardPage(services, id, charge) : undefined;

  if (earlier) await endIfOpen(services.db, { id: earlier.id }, 'abandoned');
  try {
    const checkout = await services.db.checkout.create({
      data: {
        ...{ id, ...pair, ...terms, ...cardPage },
        type: listing.mode,
        title: listing.title,
        photos: listing.photos,
        details: itemDetailsSchema.parse(listing),
        status: 'open',
        nextCheckAt: addSeconds(now, FIRST_CHECK_SECONDS),
        createdAt: now,
        expiresAt: addMinutes(now, CHECKOUT_MINUTES),
      },
    });
    return asRecord(checkout);
  } catch (error) {
    // The database allows one unfinished checkout, and a racing tap made it first. The next pass finds that one.
    const lostRace = error instanceof Prisma.PrismaClientKnownRequestError && error.code === 'P2002';
    if (lostRace && triesLeft > 0) return startCheckout(services, student, request, triesLeft - 1);
    throw error;
  }
}
