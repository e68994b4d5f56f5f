import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { CHECKOUT_MINUTES } from '@campus-market/core/checkout-endings';
import { titleOfAll, totalsOf } from '@campus-market/core/purchase';
import { addMinutes, addSeconds } from 'date-fns';
import { assertMayTrade } from '../../access/standing';
import { ApiError } from '../../platform/http/errors';
import type { Student } from '../../platform/http/route';
import type { Services } from '../../platform/services';
import { readGoods } from '../goods/goods';
import { paymentRefusal } from './card-limits';
import { type CheckoutRecord, checkoutsAmong, type Line } from './checkout-record';
import { paypalUnavailable } from './checkout-view';
import { discardCheckout } from './close-checkout';
import { assertBuyable, type CheckoutRequest, quote } from './quote';
import { storeCheckout } from './store-checkout';

/** An open checkout with less life than this is replaced, so that the buyer has time to type a card. */
const REUSE_MINUTES = 10;
/** Nobody types a card faster, so asking PayPal sooner would be wasted. */
const FIRST_CHECK_SECONDS = 10;

function draftCheckout(buyer: Student, request: CheckoutRequest, lines: Line[], now: Date): CheckoutRecord {
  return {
    ...{ id: randomUUID(), buyerId: buyer.id, buyer, title: titleOfAll(lines), lines, ...totalsOf(lines) },
    ...{ status: 'open', ending: null, refusal: null, refunds: [], paypalOrderId: null, approveUrl: null },
    ...{ capturingAt: null, captureId: null, capturedCents: null, captureFeeCents: null },
    fromBag: request.listingIds !== undefined,
    returnsToApp: request.returnTo === 'app',
    nextCheckAt: addSeconds(now, FIRST_CHECK_SECONDS),
    createdAt: now,
    expiresAt: addMinutes(now, CHECKOUT_MINUTES),
  };
}

async function withCardPage(
  { paypal, settings, log }: Services,
  draft: CheckoutRecord,
): Promise<CheckoutRecord> {
  const created = await paypal.createOrder({
    requestId: `create-${draft.id}`,
    checkoutId: draft.id,
    cents: draft.chargedCents,
    description: draft.title,
    returnUrl: `${settings.publicUrl}/paypal/return`,
    cancelUrl: `${settings.publicUrl}/paypal/cancel`,
  });
  if (created.kind === 'ok')
    return { ...draft, paypalOrderId: created.value.id, approveUrl: created.value.approveUrl };
  log.warn({ outcome: created }, 'PayPal did not open a card page');
  throw paypalUnavailable();
}

function termsOf({ lines, fromBag, returnsToApp }: CheckoutRecord): unknown[] {
  const ofLine = (line: Line): unknown[] => [
    line.listingId,
    line.listingRevision,
    line.rentalDueDate,
    line.itemCents,
    line.chargedCents,
    line.payoutCents,
  ];
  return [fromBag, returnsToApp, lines.map(ofLine)];
}

function standsIn(earlier: CheckoutRecord, draft: CheckoutRecord): boolean {
  return (
    earlier.expiresAt > addMinutes(draft.createdAt, REUSE_MINUTES) &&
    isDeepStrictEqual(termsOf(earlier), termsOf(draft))
  );
}

/** Holds neither the items nor the credit. A buyer has one unfinished checkout for a listing at most. */
export async function startCheckout(
  services: Services,
  buyer: Student,
  request: CheckoutRequest,
  triesLeft = 20,
): Promise<CheckoutRecord> {
  assertMayTrade(buyer);
  const goods = await readGoods(services, buyer, request.listingIds ?? [request.listingId!]);
  await assertBuyable(services, buyer, goods);

  const earlier = await checkoutsAmong(
    services,
    goods.flatMap(({ checkoutId }) => checkoutId ?? []),
  );
  // The buyer must not pay twice for one item.
  const paying = earlier.find(({ status }) => status === 'capturing' || status === 'completed');
  if (paying && goods.every(({ checkoutId }) => checkoutId === paying.id)) return paying;
  if (paying) {
    const message = `Your payment for ${paying.title} is still being processed. Wait for it to finish.`;
    throw new ApiError(409, 'payment_under_way', message, { checkoutId: paying.id });
  }

  const lines = await quote(services, buyer, goods, request);
  const draft = draftCheckout(buyer, request, lines, services.clock.now());
  const sellerIds = goods.map(({ sellerId }) => sellerId);
  const refusal = await paymentRefusal(services, {
    buyerId: buyer.id,
    sellerIds,
    chargedCents: draft.chargedCents,
  });
  if (refusal) throw refusal;
  const same = earlier.find((checkout) => checkout.status === 'open' && standsIn(checkout, draft));
  if (same) return same;

  // PayPal comes first, so that its failure stores nothing. A card page that nobody is sent to charges nobody.
  const checkout = draft.chargedCents > 0 ? await withCardPage(services, draft) : draft;
  for (const replaced of earlier) await discardCheckout(services, replaced);
  if (await storeCheckout(services, checkout, lines)) return checkout;

  // A racing tap stored its checkout first. The next pass finds that one.
  if (triesLeft === 0)
    throw new ApiError(429, 'rate_limited', 'Too many checkouts were started at once. Try again.');
  return startCheckout(services, buyer, request, triesLeft - 1);
}
