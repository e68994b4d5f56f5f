import {
  type Actor,
  DISPUTE_REASON_LABELS,
  type DisputeReason,
  HANDOFF_REVIEW_DAYS,
  statusAfter,
  type StudentDisputeReason,
} from '@campus-market/core/orders-table';
import { LOAN_REVIEW_DAYS } from '@campus-market/core/rentals';
import { alertAdmins } from '../../notices/alert-admins';
import { emit } from '../../notices/emit';
import type { Tx } from '../../platform/database';
import { workThrough } from '../../platform/due-work';
import type { Services } from '../../platform/services';
import { factsOf, lockOrder, type OrderRecord, PAID_OUT_LOAN, roleIn } from '../orders/order-record';
import { takeStep } from '../orders/take-step';
import { orderHeld } from './events';

interface Complaint {
  reason: DisputeReason;
  actor: Actor;
  openedById?: string;
  text: string;
}

export async function holdOrder(
  services: Services,
  tx: Tx,
  order: OrderRecord,
  complaint: Complaint,
): Promise<void> {
  const { actor, reason, ...grounds } = complaint;
  const label = DISPUTE_REASON_LABELS[reason];
  await takeStep(services, tx, order, { step: reason, actor, grounds });
  await emit(services, tx, orderHeld(order, reason));
  await alertAdmins(
    services,
    tx,
    `New dispute: ${label}`,
    `Order ${order.id} (${order.title}) needs a decision.`,
  );
}

/** False when the order is already under review, and the report only adds to it. */
export async function openDispute(
  services: Services,
  tx: Tx,
  report: { orderId: string; userId: string; reason: StudentDisputeReason; text: string },
): Promise<boolean> {
  const { orderId, userId, reason, text } = report;
  const order = await lockOrder(tx, orderId);
  const actor = roleIn(order, userId);
  const allowed = statusAfter(factsOf(order, services.clock.now()), reason, actor);
  if (!allowed && order.status === 'disputed') return false;
  await holdOrder(services, tx, order, { reason, actor, openedById: userId, text });
  return true;
}

const HANDOFF_REVIEW: Complaint = {
  reason: 'no_handoff',
  actor: 'system',
  text: `The hand-off was not confirmed by both sides within ${HANDOFF_REVIEW_DAYS} days.`,
};
const LOAN_REVIEW: Complaint = {
  reason: 'not_returned',
  actor: 'system',
  text: `The lender has neither confirmed the return nor reported it, ${LOAN_REVIEW_DAYS} days after the due date.`,
};

function reviewStaleOrder(services: Services, orderId: string): Promise<void> {
  return services.db.$transaction(async (tx) => {
    const order = await lockOrder(tx, orderId);
    const now = services.clock.now();
    const review = order.handedOffAt ? LOAN_REVIEW : HANDOFF_REVIEW;
    if (order.reviewAt <= now && statusAfter(factsOf(order, now), review.reason, 'system'))
      await holdOrder(services, tx, order, review);
  });
}

/** Time never releases money: it only calls in the admin. */
export async function reviewStaleOrders(services: Services): Promise<void> {
  const stale = await services.db.order.findMany({
    where: { reviewAt: { lte: services.clock.now() }, OR: [{ status: 'paid' }, PAID_OUT_LOAN] },
    select: { id: true },
  });
  await workThrough(services, stale, reviewStaleOrder);
}
