import {
  type Actor,
  DISPUTE_WINDOW_DAYS,
  type OrderFacts,
  type OrderStatus,
  statusAfter,
  type Step,
} from '@campus-market/core/orders-table';
import { v7 as uuid } from 'uuid';
import { emit } from '../../notices/emit';
import type { Tx } from '../../platform/database';
import type { Order, OrderEvent } from '../../platform/generated/client';
import { ApiError } from '../../platform/http/errors';
import { type JsonRow, jsonRows } from '../../platform/json-rows';
import type { Services } from '../../platform/services';
import { columnOf, raw, type Sql, sql } from '../../platform/sql';
import { type Grounds, keepDisputeInStep } from './dispute-rows';
import { orderEvent } from './order-event';
import { factsOf, type OrderRecord, readOrder } from './order-record';

export interface Move {
  step: Step;
  actor: Actor;
  changes?: Partial<Order>;
  /** For a step that opens a dispute. */
  grounds?: Grounds;
}

const COMPLAINT_RULE = `Only the buyer can report this, until ${DISPUTE_WINDOW_DAYS} days after hand-off, and not once an admin has decided it.`;

const REFUSALS: Partial<Record<Step, string>> = {
  enter_code: "Only the seller enters the buyer's hand-off code.",
  cancel:
    'A hand-off has been confirmed, so this order can no longer be cancelled. Report a problem instead.',
  confirm_return: 'Only the lender can confirm a return, once the book has been handed over.',
  arrange_meetup: 'This order needs no more meet-ups.',
  not_received: COMPLAINT_RULE,
  not_as_described: COMPLAINT_RULE,
  buyer_wont_confirm: 'Only the seller can report this, while the buyer has not confirmed pick-up.',
  not_returned: 'Only the lender can report this, once the book is overdue.',
  take_back: 'Only the seller confirms this, once an admin has asked for the item back.',
  close_lost: 'Only a book that is still on loan can be closed as lost.',
};

function refusal(facts: OrderFacts, step: Step): string {
  if (facts.status === 'cancelled') return 'This order was cancelled.';
  if (facts.status === 'disputed' && step !== 'close_lost')
    return 'This order is on hold while an admin reviews it.';
  return REFUSALS[step] ?? 'This order is past that step.';
}

/** The status that the order table gives for a move. Throws a 422 where it gives none. */
export function assertAllowed(order: OrderRecord, { step, actor }: Move, now: Date): OrderStatus {
  const facts = factsOf(order, now);
  const status = statusAfter(facts, step, actor);
  if (!status) throw new ApiError(422, 'not_allowed', refusal(facts, step));
  return status;
}

function recording(
  { id, orderId, kind, actor, status, createdAt }: OrderEvent,
  changes: Move['changes'],
): Sql {
  const given = Object.entries({ ...changes, status }).filter(([, value]) => value !== undefined);
  const data = Object.fromEntries(given.map(([field, value]) => [columnOf(field), value]));
  const columns = raw(Object.keys(data).join());
  return sql`
    WITH noted AS (
      INSERT INTO order_events (id, order_id, kind, actor, status, created_at)
      VALUES (${id}::uuid, ${orderId}::uuid, ${kind}, ${actor}::order_actor, ${status}::order_status, ${createdAt}))
    UPDATE orders o
    SET (${columns}) = (SELECT ${columns} FROM json_populate_record(NULL::orders, ${JSON.stringify(data)}::json))
    WHERE id = ${orderId}::uuid RETURNING to_json(o)::text AS json`;
}

/** The only writer of an order's status. The caller holds the order's lock. Payouts and the refund are not read again. */
export async function takeStep(
  services: Services,
  tx: Tx,
  order: OrderRecord,
  move: Move,
): Promise<OrderRecord> {
  const { step, actor, changes } = move;
  const now = services.clock.now();
  const status = assertAllowed(order, move, now);

  await keepDisputeInStep(tx, order, { ...move, status, now });
  const event = { id: uuid(), orderId: order.id, kind: step, actor, status, createdAt: now };
  await emit(services, tx, orderEvent(order));
  const [changed] = await jsonRows<JsonRow<Order>>(tx, recording(event, changes));
  const { disputes } = [order.status, status].includes('disputed') ? await readOrder(tx, order.id) : order;
  return { ...order, ...changed, disputes, events: [...order.events, event] };
}
