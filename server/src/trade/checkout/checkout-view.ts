import { type Checkout, CHECKOUT_MINUTES, type CheckoutEnding } from '@campus-market/core/checkout';
import { formatCents } from '@campus-market/core/money';
import { photoOf } from '../../catalog/photos/photo-urls';
import { calendarDate } from '../../platform/dates';
import { ApiError } from '../../platform/http/errors';
import { refundView } from '../refunds/refund-view';
import type { CheckoutRecord } from './checkout-record';

export const ITEM_JUST_SOLD = 'Item just sold';

export function priceChanged(fromCents: number, toCents: number): string {
  return `The price changed from ${formatCents(fromCents)} to ${formatCents(toCents)}`;
}

export function endingText(ending: CheckoutEnding, agreedCents: number, currentCents: number): string {
  const texts: Record<CheckoutEnding, string> = {
    sold: ITEM_JUST_SOLD,
    removed: 'The seller removed this listing',
    price_changed: priceChanged(agreedCents, currentCents),
    details_changed: 'The seller edited this listing while you were paying',
    credit_spent: 'Your credit was spent on another purchase',
    term_changed: "The rental's due date has changed or passed",
    card_declined: 'Your payment was declined',
    wrong_amount: 'PayPal reported a different amount than you agreed to',
    timed_out: `This checkout expired after ${CHECKOUT_MINUTES} minutes`,
    abandoned: 'This checkout was closed',
  };
  return texts[ending];
}

export function checkoutView(checkout: CheckoutRecord): Checkout {
  const { ending, listing } = checkout;
  return {
    id: checkout.id,
    listingId: checkout.listingId,
    status: checkout.status,
    orderId: checkout.order?.id ?? null,
    type: checkout.type,
    title: checkout.title,
    photo: photoOf(checkout.photos[0]!),
    itemCents: checkout.itemCents,
    creditAppliedCents: checkout.creditAppliedCents,
    chargedCents: checkout.chargedCents,
    rentalDueDate: checkout.rentalDueDate && calendarDate(checkout.rentalDueDate),
    approveUrl: checkout.status === 'open' ? checkout.approveUrl : null,
    expiresAt: checkout.expiresAt.toISOString(),
    ending,
    message: ending && endingText(ending, checkout.itemCents, listing.priceCents),
    currentItemCents: listing.status === 'active' ? listing.priceCents : null,
    refund: refundView(checkout.refund),
  };
}

const REFUSALS = {
  open: [422, 'payment_not_approved'],
  declined: [402, 'payment_declined'],
  lost: [409, 'item_just_sold'],
  changed: [412, 'checkout_changed'],
  expired: [422, 'checkout_expired'],
} as const;

export function noOrderError(status: keyof typeof REFUSALS, checkout: Checkout): ApiError {
  const [httpStatus, code] = REFUSALS[status];
  const message = checkout.message ?? "The payment has not been approved on PayPal's page yet.";
  return new ApiError(httpStatus, code, message, { checkout });
}

export function paypalUnavailable(): ApiError {
  return new ApiError(502, 'paypal_unavailable', 'PayPal is not answering. Try again in a moment.');
}
