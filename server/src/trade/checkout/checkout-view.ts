import type { Checkout, CheckoutLine } from '@campus-market/core/checkout';
import { CHECKOUT_ENDINGS, priceChanged } from '@campus-market/core/checkout-endings';
import { priceToPay, totalsOf } from '@campus-market/core/purchase';
import { photoOf } from '../../catalog/photos/photo-urls';
import { ApiError } from '../../platform/http/errors';
import { refundView } from '../refunds/refund-view';
import type { CheckoutRecord, Line } from './checkout-record';

function lineView({ status, refusal, refunds }: CheckoutRecord, line: Line): CheckoutLine {
  const { ending, listing, itemCents, chargedCents } = line;
  const currentCents = priceToPay(listing.priceCents, line.agreedCents);
  const refund = chargedCents > 0 && refunds.find(({ lineId }) => lineId === line.id || lineId === null);
  const why =
    ending === 'price_changed' && currentCents !== itemCents
      ? priceChanged(itemCents, currentCents)
      : refusal;
  return {
    listingId: line.listingId,
    orderId: status === 'completed' && !ending ? line.id : null,
    type: line.type,
    title: line.title,
    photo: photoOf(line.photos[0]!),
    ...totalsOf([line]),
    rentalDueDate: line.rentalDueDate,
    ending,
    message: ending && (why ?? CHECKOUT_ENDINGS[ending].title),
    currentItemCents:
      listing.status === 'active' && !(status === 'completed' && !ending) ? currentCents : null,
    refund: refund ? refundView({ ...refund, cents: chargedCents }) : null,
  };
}

export function checkoutView(checkout: CheckoutRecord): Checkout {
  const { ending } = checkout;
  const lines = checkout.lines.map((line) => lineView(checkout, line));
  const orderIds = lines.flatMap(({ orderId }) => orderId ?? []);
  return {
    ...lines[0]!,
    ...totalsOf(lines),
    id: checkout.id,
    status: checkout.status,
    title: checkout.title,
    orderId: orderIds[0] ?? null,
    orderIds,
    lines,
    fromBag: checkout.fromBag,
    approveUrl: checkout.status === 'open' ? checkout.approveUrl : null,
    expiresAt: checkout.expiresAt.toISOString(),
    ending,
    message: lines.find((line) => line.ending === ending)!.message,
    refund: refundView(checkout.refunds.find(({ lineId }) => lineId === null) ?? null),
  };
}

export function paypalUnavailable(): ApiError {
  return new ApiError(502, 'paypal_unavailable', 'PayPal is not answering. Try again in a moment.');
}
