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
import { factsOf, lockOrder, type OrderRecord, roleIn } from '../orders/order-record';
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
  const { actor, ...dispute } = complaint;
  const label = DISPUTE_REASON_LABELS[dispute.reason];
  await takeStep(services, tx, order, { step: dispute.reason, actor });
  await tx.dispute.create({ data: { ...dispute, orderId: order.id, createdAt: services.clock.now() } });
  await emit(services, tx, orderHeld(order, dispute.reason));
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
  const stale = await services.query<{ id: string }>(
    `SELECT id FROM orders WHERE review_at <= $1
       AND (status = 'paid' OR (status = 'completed' AND type = 'rent' AND returned_at IS NULL AND lost_at IS NULL))`,
    [services.clock.now()],
  );
  await workThrough(services, stale, reviewStaleOrder);
}
