import type { ReturnOrder } from '@campus-market/core/orders';
import { assertMayTrade } from '../../access/standing';
import { listingSavedJob } from '../../catalog/saved/jobs';
import type { Tx } from '../../platform/database';
import type { Student } from '../../platform/http/route';
import type { Services } from '../../platform/services';
import { lockOrder, type OrderRecord, roleIn } from './order-record';
import { type Move, takeStep } from './take-step';
import { tell } from './tell';

/** Ends a loan, returned or lost. A book that is listed again goes to the top of the feed. */
export async function endLoan(
  services: Services,
  tx: Tx,
  order: OrderRecord,
  { relist, ...move }: Move & ReturnOrder,
): Promise<OrderRecord> {
  const now = services.clock.now();
  await tx.meetup.deleteMany({ where: { orderId: order.id } });
  const ended = await takeStep(services, tx, order, {
    ...move,
    changes: { ...move.changes, remindAt: null },
  });
  await tx.listing.update({
    where: { id: order.listingId },
    data: relist
      ? { status: 'active', createdAt: now, updatedAt: now, revision: { increment: 1 } }
      : { status: 'removed', updatedAt: now },
  });
  if (relist) await services.queue.send(tx, listingSavedJob, { listingId: order.listingId });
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
    await tell(services, tx, order, {
      to: 'buyer',
      kind: 'returned',
      title: `Returned: ${order.title}`,
      body: `${order.seller.username} has the book back. Your rental is over.`,
      mail: false,
    });
    return order;
  });
}
