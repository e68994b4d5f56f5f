import type { CancelReason } from '@campus-market/core/cancelling';
import type { CancelItems } from '@campus-market/core/hand-offs';
import type { OrderRole } from '@campus-market/core/orders-table';
import { setListingStatus } from '../../catalog/listings/listing-status';
import { pauseListingsOf } from '../../catalog/listings/pausing';
import { emit } from '../../notices/emit';
import { lockRow, type Tx } from '../../platform/database';
import type { ListingStatus } from '../../platform/generated/client';
import { ApiError } from '../../platform/http/errors';
import type { Refused, Unknown } from '../../platform/paypal/outcome';
import type { Services } from '../../platform/services';
import { returnCredit, reverseTradePoints } from '../../rewards/ledger';
import { reasonOf, refundHold } from '../records/order-doubts';
import { earlierReturn, PARTLY_RETURNED } from '../records/partly-returned';
import { startRefund } from '../refunds/start-refund';
import { alertIfKeepsCancelling } from './cancel-limit';
import { orderCancelled } from './events';
import { excuseOf } from './excuses';
import { asOne, lockHandOff, orderAmong, ordersAmong } from './hand-off-record';
import { holdsListing } from './listing-claim';
import { type OrderRecord, roleIn } from './order-record';
import { assertAllowed, type Move, takeStep } from './take-step';

/** An item that may have changed hands is not offered again behind its seller's back. */
function listingAfterUndo(order: OrderRecord, { step }: Move): ListingStatus {
  if (step === 'take_back') return 'removed';
  if (order.handedOffAt) return order.type === 'sale' ? 'sold' : 'removed';
  return order.sellerDroppedAt || order.buyerPickedAt || order.seller.suspended ? 'removed' : 'active';
}

/** Why an order's refund cannot go out at once, if so. */
async function checkOf(
  tx: Tx,
  { paymentRef, chargedCents }: OrderRecord,
  hold: Refused | Unknown | null,
): Promise<string | undefined> {
  const returned = await earlierReturn(tx, paymentRef, chargedCents);
  return returned === PARTLY_RETURNED ? returned : (reasonOf(hold) ?? returned);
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
  const hold = await refundHold(services, { ...source, lineId: order.id }, tx);
  // A card's refund can wait by itself, but credit comes back at once.
  if (order.creditAppliedCents > 0 && hold) {
    throw new ApiError(
      422,
      'not_allowed',
      "This order is being checked against PayPal's records. Try again in a few hours.",
    );
  }

  if (holdsListing(order))
    await setListingStatus(services, tx, order.listingId, listingAfterUndo(order, move));
  if (order.completedAt) await reverseTradePoints(services, tx, order);
  await returnCredit(services, tx, source);
  const owed = { ...source, captureId: order.paymentRef, cents: order.chargedCents };
  const refund =
    owed.cents > 0
      ? await startRefund(services, tx, { ...owed, detail: await checkOf(tx, order, hold) })
      : null;
  const withRefund = { ...order, refund };
  return takeStep(services, tx, withRefund, {
    ...move,
    changes: { ...move.changes, cancelledAt: now, remindAt: null, payoutDueAt: null, payoutStuckAt: null },
  });
}

async function cancelOne(
  services: Services,
  tx: Tx,
  found: OrderRecord,
  role: OrderRole,
  reason?: CancelReason,
): Promise<OrderRecord> {
  const excuse = excuseOf(found, role, services.clock.now());
  const order = await undoOrder(services, tx, found, {
    step: 'cancel',
    actor: role,
    changes: {
      cancelledById: found[`${role}Id`],
      cancelReason: reason ?? excuse,
      cancelExcused: excuse !== null,
    },
  });
  if (role === 'seller' && reason === 'unavailable')
    await pauseListingsOf(services, tx, order.sellerId, 'seller', [order.listingId]);
  return order;
}

/** Cancels the named orders of a hand-off, all or none. */
export function cancelOrders(
  services: Services,
  userId: string,
  orderId: string,
  { orderIds, reason }: CancelItems,
): Promise<void> {
  return services.db.$transaction(async (tx) => {
    const handOff = await lockHandOff(tx, orderId);
    const role = roleIn(orderAmong(handOff, orderId), userId);
    const live = ordersAmong(handOff, orderIds).filter(({ cancelledAt }) => !cancelledAt);
    if (live.length === 0) return;
    // The listings by id, and all before the buyer's credit, as a checkout takes them.
    const listingIds = live.map(({ listingId }) => listingId).sort();
    if (live.length > 1) for (const id of listingIds) await lockRow(tx, 'listings', id);

    const cancelled = [];
    for (const found of live) cancelled.push(await cancelOne(services, tx, found, role, reason));
    const order = asOne(cancelled);
    await emit(services, tx, orderCancelled(order, role));
    if (role === 'buyer' && !order.cancelExcused) await alertIfKeepsCancelling(services, tx, userId);
  });
}
