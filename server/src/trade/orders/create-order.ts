import { randomInt, randomUUID } from 'node:crypto';
import { formatCents } from '@campus-market/core/money';
import type { ItemDetails } from '@campus-market/core/orders';
import { HANDOFF_REMINDER_DAYS, HANDOFF_REVIEW_DAYS } from '@campus-market/core/orders-table';
import type { Tx } from '../../platform/database';
import { daysAfter } from '../../platform/dates';
import type { Checkout, Listing } from '../../platform/generated/client';
import type { Services } from '../../platform/services';
import { tell } from './tell';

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

  await tx.listing.updateMany({ where: { id: listingId }, data: { status: 'reserved' } });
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

  await tell(services, tx, order, {
    to: 'seller',
    kind: 'sold',
    title: `${type === 'rent' ? 'Rented' : 'Sold'}: ${title}`,
    body: `The buyer has paid. Arrange a meet-up, and you get ${formatCents(payoutCents)} once you both confirm the hand-off.`,
  });
  await tell(services, tx, order, {
    to: 'buyer',
    kind: 'paid',
    title: `You paid for ${title}`,
    body: `We hold your ${formatCents(itemCents)} until you both confirm the hand-off. Arrange a meet-up in the order.`,
  });
}
