import type { ReturnOrder } from '@campus-market/core/orders';
import { assertMayTrade } from '../../access/standing';
import { setListingStatus } from '../../catalog/listings/listing-status';
import { pauseListingsOf } from '../../catalog/listings/pausing';
import { emit } from '../../notices/emit';
import type { Tx } from '../../platform/database';
import type { Student } from '../../platform/http/route';
import type { Services } from '../../platform/services';
import { bookReturned } from './events';
import { lockOrder, type OrderRecord, roleIn } from './order-record';
import { type Move, takeStep } from './take-step';

/** Ends a loan, returned or lost. A book that is listed again goes to the top of the feed, and one that is kept is paused. */
export async function endLoan(
  services: Services,
  tx: Tx,
  order: OrderRecord,
  { relist, ...move }: Move & ReturnOrder,
): Promise<OrderRecord> {
  const ended = await takeStep(services, tx, order, {
    ...move,
    changes: { ...move.changes, remindAt: null },
  });
  if (!relist && !ended.lostAt)
    await pauseListingsOf(services, tx, order.sellerId, 'seller', [order.listingId]);
  await setListingStatus(services, tx, order.listingId, ended.lostAt ? 'removed' : 'active', {
    afresh: relist,
  });
  return ended;
}

export function confirmReturn(
  services: Services,
  student: Student,
  orderId: string,
  { relist }: ReturnOrder,
): Promise<OrderRecord> {
  return services.db.$transaction(async (tx) => {
    const found = await lockOrder(tx, orderId);
    const role = roleIn(found, student.id);
    if (found.returnedAt && role === 'seller') return found;
    if (relist) assertMayTrade(student);

    const changes = { returnedAt: services.clock.now() };
    const order = await endLoan(services, tx, found, {
      step: 'confirm_return',
      actor: role,
      changes,
      relist,
    });
    await emit(services, tx, bookReturned(order));
    return order;
  });
}
