import { randomInt, randomUUID } from 'node:crypto';
import type { ItemDetails } from '@campus-market/core/orders';
import { HANDOFF_REMINDER_DAYS, HANDOFF_REVIEW_DAYS } from '@campus-market/core/orders-table';
import { setListingStatus } from '../../catalog/listings/listing-status';
import { emit } from '../../notices/emit';
import type { Tx } from '../../platform/database';
import { daysAfter } from '../../platform/dates';
import type { Checkout, Listing } from '../../platform/generated/client';
import type { Services } from '../../platform/services';
import { orderPaid } from './events';

/** Turns a paid checkout into an order. The caller holds the locks of the checkout and of the listing. */
export async function createOrder(
  services: Services,
  tx: Tx,
  checkout: Checkout,
  listing: Pick<Listing, 'campusId' | 'sellerId'>,
): Promise<void> {
  const now = services.clock.now();
  const { buyerId, listingId, type, title, photos, rentalDueDate } = checkout;
  const { itemCents, creditAppliedCents, chargedCents, platformFeeCents, paypalFeeCents, payoutCents } =
    checkout;
  const order = { id: randomUUID(), buyerId, sellerId: listing.sellerId };

  await setListingStatus(services, tx, listingId, 'reserved');
  await tx.order.create({
    select: { id: true },
    data: {
      ...order,
      ...{ listingId, type, title, photos, rentalDueDate },
      ...{ itemCents, creditAppliedCents, chargedCents, platformFeeCents, paypalFeeCents, payoutCents },
      details: checkout.details as ItemDetails,
      checkoutId: checkout.id,
      campusId: listing.campusId,
      paymentRef: checkout.captureId ?? `credit-${checkout.id}`,
      chatId: order.id,
      handoffCode: String(randomInt(1_000_000)).padStart(6, '0'),
      remindAt: daysAfter(now, HANDOFF_REMINDER_DAYS),
      reviewAt: daysAfter(now, HANDOFF_REVIEW_DAYS),
      status: 'paid',
      createdAt: now,
    },
  });
  await tx.orderEvent.create({
    select: { id: true },
    data: { orderId: order.id, kind: 'paid', actor: 'buyer', status: 'paid', createdAt: now },
  });

  await emit(services, tx, orderPaid({ ...checkout, ...order }));
}
