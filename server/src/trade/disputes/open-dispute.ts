import type { NewStatement } from '@campus-market/core/disputes';
import {
  type Actor,
  DISPUTE_REASON_LABELS,
  type DisputeReason,
  statusAfter,
} from '@campus-market/core/orders-table';
import { alertAdmins } from '../../notices/alert-admins';
import { emit } from '../../notices/emit';
import type { Tx } from '../../platform/database';
import type { Services } from '../../platform/services';
import { type Grounds, openDisputeOf } from '../orders/dispute-rows';
import { factsOf, lockOrder, type OrderRecord, roleIn } from '../orders/order-record';
import { takeStep } from '../orders/take-step';
import { orderHeld } from './events';
import { sayInDispute, storeStatement } from './statements';

export interface Complaint extends Grounds {
  reason: DisputeReason;
  actor: Actor;
}

export async function holdOrder(
  services: Services,
  tx: Tx,
  order: OrderRecord,
  { actor, reason, ...grounds }: Complaint,
): Promise<void> {
  const held = await takeStep(services, tx, order, { step: reason, actor, grounds });
  await emit(services, tx, orderHeld(held, openDisputeOf(held)!, reason));
  if (actor === 'admin') return;
  const text = `Order ${order.id} (${order.title}) needs a decision.`;
  await alertAdmins(
    services,
    tx,
    `New dispute: ${DISPUTE_REASON_LABELS[reason]}`,
    text,
    `/orders/${order.id}`,
  );
}

/** `added` only adds to a review under way. `flagged` is a scam reported too late to hold anything. */
export async function complain(
  services: Services,
  tx: Tx,
  {
    orderId,
    userId,
    reason,
    ...statement
  }: NewStatement & { orderId: string; userId: string; reason: DisputeReason },
): Promise<'held' | 'added' | 'flagged'> {
  const order = await lockOrder(tx, orderId);
  const author = roleIn(order, userId);
  if (!statusAfter(factsOf(order, services.clock.now()), reason, author)) {
    if (order.status === 'disputed') {
      await sayInDispute(services, tx, order, { ...statement, author });
      return 'added';
    }
    if (reason === 'scam') return 'flagged';
  }
  await holdOrder(services, tx, order, { reason, actor: author, openedById: userId, text: statement.text });
  await storeStatement(services, tx, order, { ...statement, author, complaint: reason });
  return 'held';
}
