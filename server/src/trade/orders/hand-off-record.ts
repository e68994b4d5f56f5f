import { sumOf, titleOfAll } from '@campus-market/core/purchase';
import { lockRows, type Tx } from '../../platform/database';
import { notFound } from '../../platform/http/errors';
import { type Sql, sql } from '../../platform/sql';
import { type OrderRecord, readOrders } from './order-record';

const sharesChatWith = (orderId: string): Sql =>
  sql`chat_id = (SELECT chat_id FROM orders WHERE id = ${orderId}::uuid)`;

/** An order with the others of its hand-off, sorted as a checkout locks their listings. */
export async function readHandOff(db: Tx, orderId: string): Promise<OrderRecord[]> {
  const orders = await readOrders(db, sharesChatWith(orderId));
  return orders.sort((one, other) => (one.listingId < other.listingId ? -1 : 1));
}

export async function lockHandOff(tx: Tx, orderId: string): Promise<OrderRecord[]> {
  await lockRows(tx, 'orders', sharesChatWith(orderId));
  return readHandOff(tx, orderId);
}

export function orderAmong(orders: OrderRecord[], id: string): OrderRecord {
  const order = orders.find((candidate) => candidate.id === id);
  if (!order) throw notFound('order');
  return order;
}

/** The named orders, each once and in the hand-off's own order. */
export function ordersAmong(orders: OrderRecord[], ids: string[]): OrderRecord[] {
  const named = ids.map((id) => orderAmong(orders, id));
  return orders.filter((order) => named.includes(order));
}

/** Several orders as one, for the words of a notice that tells of them all. */
export function asOne(orders: OrderRecord[]): OrderRecord {
  const inBagOrder = [...orders].sort((one, other) => (one.id < other.id ? -1 : 1));
  return {
    ...inBagOrder[0]!,
    title: titleOfAll(inBagOrder),
    chargedCents: sumOf(orders, 'chargedCents'),
    creditAppliedCents: sumOf(orders, 'creditAppliedCents'),
    payoutCents: sumOf(orders, 'payoutCents'),
  };
}
