import { HANDOFF_REVIEW_DAYS, statusAfter } from '@campus-market/core/orders-table';
import { LOAN_REVIEW_DAYS } from '@campus-market/core/rentals';
import { alertAdmins } from '../../notices/alert-admins';
import { workThrough } from '../../platform/due-work';
import type { Services } from '../../platform/services';
import { takeDueReminders } from '../orders/dispute-rows';
import { lockHandOff } from '../orders/hand-off-record';
import { factsOf, PAID_OUT_LOAN } from '../orders/order-record';
import { type Complaint, holdOrders } from './open-dispute';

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

function reviewHandOff(services: Services, orderId: string): Promise<void> {
  return services.db.$transaction(async (tx) => {
    const orders = await lockHandOff(tx, orderId);
    const now = services.clock.now();
    for (const review of [HANDOFF_REVIEW, LOAN_REVIEW]) {
      const stale = orders.filter(
        (order) =>
          review === (order.handedOffAt ? LOAN_REVIEW : HANDOFF_REVIEW) &&
          order.status !== 'disputed' &&
          order.reviewAt <= now &&
          statusAfter(factsOf(order, now), review.reason, 'system'),
      );
      await holdOrders(services, tx, stale, review);
    }
  });
}

/** Time never releases money: it only calls in the admin. */
export async function reviewStaleOrders(services: Services): Promise<void> {
  const stale = await services.db.order.findMany({
    where: { reviewAt: { lte: services.clock.now() }, OR: [{ status: 'paid' }, PAID_OUT_LOAN] },
    select: { id: true },
    distinct: 'chatId',
  });
  await workThrough(services, stale, reviewHandOff);
}

/** From the day before a promised decision, or the day that a return was due, and then daily. */
export function remindAdmins(services: Services): Promise<void> {
  return services.db.$transaction(async (tx) => {
    const lines = (await takeDueReminders(tx, services.clock.now())).map(
      ({ orderId, returnAskedAt }) =>
        `Order ${orderId}: ${returnAskedAt ? 'the seller has not confirmed the return' : 'both sides expect your decision'}.`,
    );
    if (lines.length > 0) await alertAdmins(services, tx, 'Disputes are due', lines.join('\n'), '/disputes');
  });
}
