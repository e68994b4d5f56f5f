import { setListingStatus } from '../../catalog/listings/listing-status';
import { alertAdmins } from '../../notices/alert-admins';
import { emit } from '../../notices/emit';
import type { Tx } from '../../platform/database';
import type { ListingStatus } from '../../platform/generated/client';
import type { Services } from '../../platform/services';
import { returnCredit, reverseTradePoints } from '../../rewards/ledger';
import { startRefund } from '../refunds/start-refund';
import { CANCEL_LIMIT, cardPausedUntil } from './cancel-limit';
import { orderCancelled } from './events';
import { holdsListing } from './listing-claim';
import { lockOrder, type OrderRecord, roleIn } from './order-record';
import { assertAllowed, type Move, takeStep } from './take-step';

/** An item that may have changed hands is not offered again behind its seller's back. */
function listingAfterUndo(order: OrderRecord, { step }: Move): ListingStatus {
  if (step === 'take_back') return 'removed';
  if (order.handedOffAt) return order.type === 'sale' ? 'sold' : 'removed';
  return order.sellerDroppedAt || order.buyerPickedAt || order.seller.suspended ? 'removed' : 'active';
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
  if (holdsListing(order))
    await setListingStatus(services, tx, order.listingId, listingAfterUndo(order, move));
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
    await emit(services, tx, orderCancelled(order, role));
    if (role === 'buyer' && (await cardPausedUntil(tx, userId, services.clock.now()))) {
      const text = `${order.buyer.username} has cancelled ${CANCEL_LIMIT.cancels} or more orders in ${CANCEL_LIMIT.days} days, so their card checkouts are paused.`;
      await alertAdmins(services, tx, 'A buyer keeps cancelling', text);
    }
    return order;
  });
}
