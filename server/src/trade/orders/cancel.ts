import { formatCents } from '@campus-market/core/money';
import { listingSavedJob } from '../../catalog/saved/jobs';
import { alertAdmins } from '../../notices/alert-admins';
import type { Tx } from '../../platform/database';
import type { ListingStatus, Order } from '../../platform/generated/client';
import type { Services } from '../../platform/services';
import { returnCredit, reverseTradePoints } from '../../rewards/ledger';
import { startRefund } from '../refunds/start-refund';
import { CANCEL_LIMIT, cardPausedUntil } from './cancel-limit';
import { holdsListing, lockOrder, type OrderRecord, roleIn } from './order-record';
import { assertAllowed, type Move, takeStep } from './take-step';
import { tell } from './tell';

/** An item that may have changed hands is not offered again behind its seller's back. */
function listingAfterUndo(order: OrderRecord): ListingStatus {
  if (order.handedOffAt) return order.type === 'sale' ? 'sold' : 'removed';
  return order.sellerDroppedAt || order.buyerPickedAt || order.seller.suspended ? 'removed' : 'active';
}

export function moneyBack({ chargedCents, creditAppliedCents }: Order): string {
  const toCard = chargedCents > 0 && `${formatCents(chargedCents)} is on its way back to your card.`;
  const toCredit = creditAppliedCents > 0 && `${formatCents(creditAppliedCents)} is back in your credit.`;
  return [toCard, toCredit].filter(Boolean).join(' ');
}

/** Ends an order and gives the buyer everything back: credit as credit, the charge to the card. */
export async function undoOrder(
  services: Services,
  tx: Tx,
  order: OrderRecord,
  move: Move,
): Promise<OrderRecord> {
  const now = services.clock.now();
  const source = { checkoutId: order.checkoutId, orderId: order.id };
  assertAllowed(order, move, now);

  await tx.meetup.deleteMany({ where: { orderId: order.id } });
  if (holdsListing(order)) {
    await tx.listing.update({
      where: { id: order.listingId },
      data: { status: listingAfterUndo(order), updatedAt: now },
    });
    await services.queue.send(tx, listingSavedJob, { listingId: order.listingId });
  }
  if (order.completedAt) await reverseTradePoints(services, tx, order);
  await returnCredit(services, tx, source);
  if (order.chargedCents > 0) {
    await startRefund(services, tx, { ...source, captureId: order.paymentRef, cents: order.chargedCents });
  }
  return takeStep(services, tx, order, {
    ...move,
    changes: { ...move.changes, cancelledAt: now, remindAt: null, payoutDueAt: null, payoutStuckAt: null },
  });
}

export function cancelOrder(services: Services, userId: string, orderId: string): Promise<OrderRecord> {
  return services.db.$transaction(async (tx) => {
    const found = await lockOrder(tx, orderId);
    const role = roleIn(found, userId);
    if (found.cancelledAt) return found;

    const order = await undoOrder(services, tx, found, {
      step: 'cancel',
      actor: role,
      changes: { cancelledById: userId },
    });
    const news = { kind: 'cancelled', title: `Cancelled: ${order.title}` };
    const who = role === 'buyer' ? 'You' : order.seller.username;
    await tell(services, tx, order, {
      ...news,
      to: 'buyer',
      body: `${who} cancelled the order. ${moneyBack(order)}`,
    });
    if (role === 'seller') return order;

    const body = `${order.buyer.username} cancelled, so don't hand it over.${order.seller.suspended ? '' : ' Your listing is back in the feed.'}`;
    await tell(services, tx, order, { ...news, to: 'seller', body });
    if (await cardPausedUntil(tx, userId, services.clock.now())) {
      const text = `${order.buyer.username} has cancelled ${CANCEL_LIMIT.cancels} or more orders in ${CANCEL_LIMIT.days} days, so their card checkouts are paused.`;
      await alertAdmins(services, tx, 'A buyer keeps cancelling', text);
    }
    return order;
  });
}
