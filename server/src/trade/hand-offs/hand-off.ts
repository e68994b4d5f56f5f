import type { ConfirmOrder } from '@campus-market/core/orders';
import { type OrderRole, statusAfter } from '@campus-market/core/orders-table';
import { LOAN_REVIEW_DAYS } from '@campus-market/core/rentals';
import { setListingStatus } from '../../catalog/listings/listing-status';
import { emit } from '../../notices/emit';
import type { Tx } from '../../platform/database';
import { daysAfter } from '../../platform/dates';
import { ApiError } from '../../platform/http/errors';
import type { Services } from '../../platform/services';
import { nextLoanReminder } from '../orders/loan-reminders';
import { factsOf, lockOrder, type OrderRecord, roleIn } from '../orders/order-record';
import { assertAllowed, type Move, takeStep } from '../orders/take-step';
import { payoutJob } from '../payouts/payout-job';
import { handedOff, sideConfirmed } from './events';

/** The item has changed hands: the listing is done with, and the seller's payout starts. */
export async function handOff(
  services: Services,
  tx: Tx,
  order: OrderRecord,
  move: Move,
): Promise<OrderRecord> {
  const now = services.clock.now();
  await tx.meetup.deleteMany({ where: { orderId: order.id } });
  await setListingStatus(services, tx, order.listingId, order.type === 'rent' ? 'rented' : 'sold');
  await services.queue.send(tx, payoutJob, { orderId: order.id });
  const reviewAt = order.rentalDueDate ? daysAfter(order.rentalDueDate, LOAN_REVIEW_DAYS) : undefined;
  return takeStep(services, tx, order, {
    ...move,
    changes: { handedOffAt: now, payoutDueAt: now, remindAt: nextLoanReminder(order, now), reviewAt },
  });
}

async function afterConfirming(
  services: Services,
  tx: Tx,
  order: OrderRecord,
  role: OrderRole,
): Promise<OrderRecord> {
  if (!statusAfter(factsOf(order, services.clock.now()), 'hand_off', 'system')) {
    await emit(services, tx, sideConfirmed(order, role));
    return order;
  }
  await emit(services, tx, handedOff(order, role));
  return handOff(services, tx, order, { step: 'hand_off', actor: 'system' });
}

function codeLocked(): ApiError {
  const message = 'Too many wrong codes. Ask the buyer to press "Confirm pick-up" instead.';
  return new ApiError(422, 'code_locked', message, { attemptsLeft: 0, fields: { code: message } });
}

/** A wrong code is returned, not thrown, so that the transaction still commits the spent attempt. */
async function enterCode(
  services: Services,
  tx: Tx,
  order: OrderRecord,
  { role, code }: { role: OrderRole; code: string },
): Promise<OrderRecord | ApiError> {
  const now = services.clock.now();
  const move = { step: 'enter_code', actor: role } as const;
  const { codeAttemptsLeft } = factsOf(order, now);
  if (role === 'seller' && codeAttemptsLeft === 0) return codeLocked();
  assertAllowed(order, move, now);

  if (code !== order.handoffCode) {
    await tx.order.update({ where: { id: order.id }, data: { wrongCodes: { increment: 1 } } });
    const attemptsLeft = codeAttemptsLeft - 1;
    const message = `That is not the buyer's code. ${attemptsLeft} ${attemptsLeft === 1 ? 'try' : 'tries'} left.`;
    return new ApiError(422, 'wrong_code', message, { attemptsLeft, fields: { code: message } });
  }
  const changes = {
    sellerDroppedAt: order.sellerDroppedAt ?? now,
    buyerPickedAt: order.buyerPickedAt ?? now,
  };
  return afterConfirming(services, tx, await takeStep(services, tx, order, { ...move, changes }), role);
}

export async function confirmOrder(
  services: Services,
  userId: string,
  orderId: string,
  { code }: ConfirmOrder,
): Promise<OrderRecord> {
  const result = await services.db.$transaction(async (tx) => {
    const order = await lockOrder(tx, orderId);
    const role = roleIn(order, userId);
    const [step, field] =
      role === 'buyer'
        ? (['confirm_pickup', 'buyerPickedAt'] as const)
        : (['confirm_dropoff', 'sellerDroppedAt'] as const);
    const isRepeat = order.handedOffAt !== null || (order[field] !== null && code === undefined);
    if (isRepeat && !order.cancelledAt) return order;
    if (code !== undefined) return enterCode(services, tx, order, { role, code });

    const changes = { [field]: services.clock.now() };
    return afterConfirming(
      services,
      tx,
      await takeStep(services, tx, order, { step, actor: role, changes }),
      role,
    );
  });
  if (result instanceof ApiError) throw result;
  return result;
}
