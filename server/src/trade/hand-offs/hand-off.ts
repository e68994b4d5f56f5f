import { campusDate, LOAN_REVIEW_DAYS, SHORT_RENTAL_DAYS } from '@campus-market/core/rentals';
import { max } from 'date-fns';
import { setListingStatus } from '../../catalog/listings/listing-status';
import type { Tx } from '../../platform/database';
import { daysAfter } from '../../platform/dates';
import type { Services } from '../../platform/services';
import { nextLoanReminder } from '../orders/loan-reminders';
import { isPastDue, type OrderRecord } from '../orders/order-record';
import { type Move, takeStep } from '../orders/take-step';
import { payoutJob } from '../payouts/payout-job';

/** A book that is handed over after its term is lent for the next, so that it never starts out overdue. */
function dueDateFrom(order: OrderRecord, now: Date): Date | null {
  if (!isPastDue(order, now)) return order.rentalDueDate;
  const { timeZone, semesterEndDate } = order.campus;
  return max([semesterEndDate, daysAfter(new Date(campusDate(timeZone, now)), SHORT_RENTAL_DAYS)]);
}

/** The item has changed hands: the listing is done with, and the seller's payout starts. */
export async function handOff(
  services: Services,
  tx: Tx,
  order: OrderRecord,
  move: Move,
  movesBefore: Move[] = [],
): Promise<OrderRecord> {
  const now = services.clock.now();
  await setListingStatus(services, tx, order.listingId, order.type === 'rent' ? 'rented' : 'sold');
  await services.queue.send(tx, payoutJob, { orderId: order.id });
  const rentalDueDate = dueDateFrom(order, now);
  const remindAt = nextLoanReminder({ ...order, rentalDueDate }, now);
  const reviewAt = rentalDueDate ? daysAfter(rentalDueDate, LOAN_REVIEW_DAYS) : undefined;
  return takeStep(services, tx, order, ...movesBefore, {
    ...move,
    changes: { handedOffAt: now, payoutDueAt: now, rentalDueDate, remindAt, reviewAt },
  });
}
