import { findContactDetails } from '@campus-market/core/contact-filter';
import { type NewStatement, STATEMENTS_A_SIDE } from '@campus-market/core/disputes';
import type { DisputeReason, OrderRole } from '@campus-market/core/orders-table';
import { holdPhotos } from '../../catalog/photos/photo-use';
import { emit } from '../../notices/emit';
import type { Tx } from '../../platform/database';
import { ApiError } from '../../platform/http/errors';
import type { Services } from '../../platform/services';
import { lockOrder, type OrderRecord, roleIn } from '../orders/order-record';
import { statementAdded } from './events';

interface Said extends NewStatement {
  author: OrderRole | 'admin';
  complaint?: DisputeReason;
}

/** Adds to the order's open dispute. The caller holds the order's lock. */
export async function storeStatement(
  services: Services,
  tx: Tx,
  order: OrderRecord,
  said: Said,
): Promise<void> {
  const { author, text, photos, complaint } = said;
  const dispute = await tx.dispute.findFirst({
    where: { orderId: order.id, closedAt: null },
    select: { id: true, _count: { select: { statements: { where: { author } } } } },
  });
  if (!dispute)
    throw new ApiError(422, 'not_allowed', 'This order is not under review, so nothing was added.');
  const byAdmin = author === 'admin';
  if (!byAdmin && !complaint && dispute._count.statements >= STATEMENTS_A_SIDE) {
    throw new ApiError(422, 'not_allowed', `Each side can add ${STATEMENTS_A_SIDE} statements.`);
  }
  // Contact details may be evidence, so the admin gets them, but they must not get round the chat's filter.
  const shared = byAdmin || !findContactDetails(text);
  await tx.disputeStatement.create({
    data: { ...said, shared, disputeId: dispute.id, createdAt: services.clock.now() },
  });
  if (!byAdmin)
    await holdPhotos(services, tx, { recordId: dispute.id, ownerId: order[`${author}Id`], ids: photos });
}

/** Stores a statement, and tells those who did not write it. The same one sent again adds nothing. */
export async function sayInDispute(
  services: Services,
  tx: Tx,
  order: OrderRecord,
  said: Said,
): Promise<void> {
  const last = await tx.disputeStatement.findFirst({
    where: { dispute: { orderId: order.id, closedAt: null }, author: said.author },
    orderBy: { createdAt: 'desc' },
  });
  if (last?.text === said.text && String(last.photos) === String(said.photos)) return;
  await storeStatement(services, tx, order, said);
  await emit(services, tx, statementAdded(order, said));
}

export function addStatement(
  services: Services,
  userId: string,
  orderId: string,
  statement: NewStatement,
): Promise<void> {
  return services.db.$transaction(async (tx) => {
    const order = await lockOrder(tx, orderId);
    await sayInDispute(services, tx, order, { ...statement, author: roleIn(order, userId) });
  });
}
