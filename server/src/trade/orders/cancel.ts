import { setListingStatus } from '../../catalog/listings/listing-status';
import { emit } from '../../notices/emit';
import type { Tx } from '../../platform/database';
import type { ListingStatus } from '../../platform/generated/client';
import { ApiError } from '../../platform/http/errors';
import type { Services } from '../../platform/services';
import { returnCredit, reverseTradePoints } from '../../rewards/ledger';
import { refundHold } from '../records/order-doubts';
import { startRefund } from '../refunds/start-refund';
import { alertIfKeepsCancelling } from './cancel-limit';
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
  // A card's refund can wait by itself, but credit comes back at once.
  if (order.creditAppliedCents > 0 && (await refundHold(services, order.id, tx))) {
    throw new ApiError(
      422,
      'not_allowed',
      "This order is being checked against PayPal's records. Try again in a few hours.",
    );
  }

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
    if (role === 'buyer') await alertIfKeepsCancelling(services, tx, userId);
    return order;
  });
}
