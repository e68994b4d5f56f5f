import { allowedSteps, type Resolution, RESOLUTIONS } from '@campus-market/core/orders-table';
import { max } from 'date-fns';
import { type AdminCall, assertImpartial } from '../../access/admin-call';
import { emit } from '../../notices/emit';
import type { Tx } from '../../platform/database';
import { daysAfter } from '../../platform/dates';
import { ApiError, notFound } from '../../platform/http/errors';
import type { Services } from '../../platform/services';
import { handOff } from '../hand-offs/hand-off';
import { undoOrder } from '../orders/cancel';
import { factsOf, lockOrder, type OrderRecord } from '../orders/order-record';
import { endLoan } from '../orders/rental-return';
import { takeStep } from '../orders/take-step';
import { advancePayout } from '../payouts/advance-payout';
import { acceptClaims } from '../payouts/pay-anyway';
import { payoutJob } from '../payouts/payout-job';
import { unsettledPayout } from '../payouts/payout-results';
import { disputeDecided } from './events';

type Decision = AdminCall & { disputeId: string; resolution: Resolution; acceptedClaims?: string[] };

/** A resumed order gets at least this long before it is sent for review again. */
const RESUMED_DAYS = 7;

export function resolutionsFor(order: OrderRecord, now: Date): Resolution[] {
  return allowedSteps(factsOf(order, now), RESOLUTIONS, 'admin');
}

async function undecidedOrderId(db: Tx, { disputeId, adminEmail }: Decision): Promise<string> {
  const dispute = await db.dispute.findUnique({ where: { id: disputeId }, include: { order: true } });
  if (!dispute) throw notFound('dispute');
  await assertImpartial(db, adminEmail, [dispute.order.buyerId, dispute.order.sellerId]);
  if (dispute.closedAt) throw new ApiError(422, 'already_resolved', 'This dispute is already closed.');
  return dispute.orderId;
}

function carryOut(
  services: Services,
  tx: Tx,
  order: OrderRecord,
  resolution: Resolution,
): Promise<OrderRecord> {
  const now = services.clock.now();
  const move = { step: resolution, actor: 'admin' } as const;
  const carryOn = { ...move, changes: { reviewAt: max([order.reviewAt, daysAfter(now, RESUMED_DAYS)]) } };
  switch (resolution) {
    case 'refund':
      if (unsettledPayout(order)) {
        const message =
          "The seller's payout is still with PayPal. Refund once it has been paid, failed or come back, or you have settled it on this order's page.";
        throw new ApiError(422, 'payout_in_flight', message);
      }
      return undoOrder(services, tx, order, move);
    case 'release':
      return order.handedOffAt ? takeStep(services, tx, order, carryOn) : handOff(services, tx, order, move);
    case 'resume':
      return takeStep(services, tx, order, carryOn);
    case 'close_lost':
      return endLoan(services, tx, order, { ...move, changes: { lostAt: now }, relist: false });
  }
}

/** Decides a dispute, once. */
export async function resolveDispute(services: Services, decision: Decision): Promise<void> {
  const { resolution } = decision;
  const orderId = await undecidedOrderId(services.db, decision);
  if (resolution === 'refund') await advancePayout(services, { orderId, recall: true });

  await services.db.$transaction(async (tx) => {
    const disputed = await lockOrder(tx, orderId);
    await undecidedOrderId(tx, decision);
    if (resolution !== 'refund') await acceptClaims(services, tx, disputed, decision.acceptedClaims);
    const order = await carryOut(services, tx, disputed, resolution);
    if (disputed.handedOffAt)
      await services.queue.send(tx, payoutJob, { orderId, retryNow: resolution === 'release' });

    await emit(services, tx, disputeDecided(order, resolution));
    await decision.record?.(tx);
  });
}
