import { allowedSteps, type Resolution, RESOLUTIONS } from '@campus-market/core/orders-table';
import { max } from 'date-fns';
import { type AdminCall, assertImpartial } from '../../access/admin-call';
import { emit } from '../../notices/emit';
import type { MarketEvent } from '../../notices/event';
import type { Tx } from '../../platform/database';
import { daysAfter } from '../../platform/dates';
import { ApiError, notFound } from '../../platform/http/errors';
import type { Services } from '../../platform/services';
import { disputeDecided, returnAsked } from '../disputes/decision-events';
import { holdOrders } from '../disputes/open-dispute';
import { handOff } from '../hand-offs/hand-off';
import { undoOrder } from '../orders/cancel';
import { openDisputeOf } from '../orders/dispute-rows';
import { holdsListing } from '../orders/listing-claim';
import { factsOf, lockOrder, type OrderRecord } from '../orders/order-record';
import { endLoan } from '../orders/rental-return';
import { takeStep } from '../orders/take-step';
import { advancePayout } from '../payouts/advance-payout';
import { acceptClaims } from '../payouts/pay-anyway';
import { payoutJob } from '../payouts/payout-job';
import { unsettledPayout } from '../payouts/payout-results';

export const RULINGS = ['admin_hold', 'ask_return', ...RESOLUTIONS] as const;
export type Ruling = (typeof RULINGS)[number];

/** An order is named only when it is under no dispute. */
type Case = AdminCall & ({ disputeId: string } | { orderId: string });
type Decision = Case & { resolution: Resolution | 'ask_return'; acceptedClaims?: string[] };

/** A resumed order gets at least this long before it is sent for review again. */
const RESUMED_DAYS = 7;

export function rulingsFor(order: OrderRecord, now: Date): Ruling[] {
  if (order.cancelledAt) return [];
  const facts = factsOf(order, now);
  const fits: Partial<Record<Ruling, boolean>> = {
    ask_return:
      holdsListing(order) && (order.status !== 'paid' || facts.sellerConfirmed || facts.buyerConfirmed),
    release: order.status === 'disputed' || order.status === 'paid',
    resume: order.status === 'disputed',
    close_lost: order.status === 'disputed' || facts.overdue,
  };
  return allowedSteps({ ...facts, status: 'disputed' }, RULINGS, 'admin').filter(
    (ruling) => fits[ruling] ?? true,
  );
}

async function undecidedOrderId(db: Tx, call: Case): Promise<string> {
  const disputeId = 'disputeId' in call ? call.disputeId : undefined;
  const order = await db.order.findFirst({
    where: 'orderId' in call ? { id: call.orderId } : { disputes: { some: { id: disputeId } } },
    include: { disputes: true },
  });
  if (!order) throw notFound(disputeId ? 'dispute' : 'order');
  await assertImpartial(db, call.adminEmail, [order.buyerId, order.sellerId]);
  if (openDisputeOf(order)?.id === disputeId) return order.id;
  const message = disputeId
    ? 'This dispute is already closed.'
    : 'This order is now disputed. Open it again.';
  throw new ApiError(422, 'already_resolved', message);
}

function carryOut(
  services: Services,
  tx: Tx,
  order: OrderRecord,
  resolution: Decision['resolution'],
): Promise<OrderRecord> {
  const now = services.clock.now();
  const move = { step: resolution, actor: 'admin' } as const;
  const carryOn = { ...move, changes: { reviewAt: max([order.reviewAt, daysAfter(now, RESUMED_DAYS)]) } };
  switch (resolution) {
    case 'ask_return':
    case 'refund':
      if (unsettledPayout(order)) {
        const message =
          "The seller's payout is still with PayPal. Keep the order on hold, and refund once it has been paid, failed or come back, or you have settled it on this order's page.";
        throw new ApiError(422, 'payout_in_flight', message);
      }
      return (resolution === 'refund' ? undoOrder : takeStep)(services, tx, order, move);
    case 'release':
      return order.handedOffAt ? takeStep(services, tx, order, carryOn) : handOff(services, tx, order, move);
    case 'resume':
      return takeStep(services, tx, order, carryOn);
    case 'close_lost':
      return endLoan(services, tx, order, { ...move, changes: { lostAt: now }, relist: false });
  }
}

export function holdByAdmin(services: Services, call: AdminCall & { orderId: string }): Promise<void> {
  return services.db.$transaction(async (tx) => {
    const order = await lockOrder(tx, call.orderId);
    await assertImpartial(tx, call.adminEmail, [order.buyerId, order.sellerId]);
    await holdOrders(services, tx, [order], { reason: 'admin_hold', actor: 'admin', text: '' });
    await call.record?.(tx);
  });
}

async function newsOf(tx: Tx, order: OrderRecord, resolution: Decision['resolution']): Promise<MarketEvent> {
  if (resolution === 'ask_return') return returnAsked(order, openDisputeOf(order)!.dueAt);
  const onOffer = await tx.listing.count({
    where: { id: order.listingId, status: 'active', pausedFor: { isEmpty: true } },
  });
  return disputeDecided(order, resolution, { onOffer: onOffer > 0, returned: false });
}

/** Decides a dispute, once. An order that has none gets one for the purpose, so that every decision leaves a record. */
export async function resolveDispute(services: Services, decision: Decision): Promise<void> {
  const { resolution } = decision;
  const orderId = await undecidedOrderId(services.db, decision);
  const refunds = resolution === 'refund' || resolution === 'ask_return';
  // On an order that is not held, this could send the very payout that it means to call back.
  if (refunds && 'disputeId' in decision) await advancePayout(services, { orderId, recall: true });

  await services.db.$transaction(async (tx) => {
    const found = await lockOrder(tx, orderId);
    await undecidedOrderId(tx, decision);
    const disputed =
      found.status === 'disputed'
        ? found
        : await takeStep(services, tx, found, { step: 'admin_hold', actor: 'admin' });
    if (!refunds) await acceptClaims(services, tx, disputed, decision.acceptedClaims);
    const order = await carryOut(services, tx, disputed, resolution);
    if (disputed.handedOffAt)
      await services.queue.send(tx, payoutJob, { orderId, retryNow: resolution === 'release' });

    await emit(services, tx, await newsOf(tx, order, resolution));
    await decision.record?.(tx);
  });
}
