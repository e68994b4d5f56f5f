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
import { asOne } from '../orders/hand-off-record';
import { factsOf, lockOrder, type OrderRecord, roleIn } from '../orders/order-record';
import { takeStep } from '../orders/take-step';
import { orderHeld } from './events';
import { sayInDispute, storeStatement } from './statements';

export interface Complaint extends Grounds {
  reason: DisputeReason;
  actor: Actor;
}

/** Orders of one hand-off share a notice, unless only some have changed hands, which changes its advice. */
export async function holdOrders(
  services: Services,
  tx: Tx,
  orders: OrderRecord[],
  { actor, reason, ...grounds }: Complaint,
): Promise<void> {
  const groups = new Map<string, OrderRecord[]>();
  for (const order of orders) {
    const held = await takeStep(services, tx, order, { step: reason, actor, grounds });
    const key = `${order.chatId} ${order.handedOffAt === null}`;
    groups.set(key, [...(groups.get(key) ?? []), held]);
  }
  for (const group of groups.values()) {
    const held = asOne(group);
    await emit(services, tx, orderHeld(held, openDisputeOf(held)!, reason));
    if (actor === 'admin') continue;
    const text = group.map(({ id, title }) => `Order ${id} (${title}) needs a decision.`).join('\n');
    const subject = `New dispute: ${DISPUTE_REASON_LABELS[reason]}`;
    await alertAdmins(services, tx, subject, text, `/orders/${held.id}`);
  }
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
  await holdOrders(services, tx, [order], {
    reason,
    actor: author,
    openedById: userId,
    text: statement.text,
  });
  await storeStatement(services, tx, order, { ...statement, author, complaint: reason });
  return 'held';
}
