import { emit } from '../../notices/emit';
import type { Services } from '../../platform/services';
import { undoOrder } from '../orders/cancel';
import { lockOrder, roleIn } from '../orders/order-record';
import { disputeDecided } from './decision-events';

/** The seller has the item back, so the refund that the admin decided on goes ahead. */
export function confirmTakenBack(services: Services, userId: string, orderId: string): Promise<void> {
  return services.db.$transaction(async (tx) => {
    const found = await lockOrder(tx, orderId);
    const actor = roleIn(found, userId);
    if (actor === 'seller' && found.cancelledAt && found.disputes[0]?.returnAskedAt) return;
    const order = await undoOrder(services, tx, found, { step: 'take_back', actor });
    await emit(services, tx, disputeDecided(order, 'refund', { onOffer: false, returned: true }));
  });
}
