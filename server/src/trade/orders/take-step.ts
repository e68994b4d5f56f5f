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
import { inserting, type JsonRow, jsonRows, updating } from '../../platform/json-rows';
import type { Services } from '../../platform/services';
import { join, raw, type Sql, sql } from '../../platform/sql';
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

function changesOf({ changes = {} }: Move): Partial<Order> {
  return Object.fromEntries(Object.entries(changes).filter(([, value]) => value !== undefined));
}

function recording(orderId: string, events: OrderEvent[], changes: Partial<Order>): Sql {
  const noted = events.map(
    (event, at) => sql`${raw(`noted_${at}`)} AS (${inserting('order_events', event)})`,
  );
  return sql`WITH ${join(noted)} ${updating('orders', orderId, changes)} RETURNING to_json(r)::text AS json`;
}

/**
 * The only writer of an order's status. The caller holds the order's lock. Payouts and the refund are not read again.
 * Several moves are written in one statement, and only the last of them may open a dispute.
 */
export async function takeStep(
  services: Services,
  tx: Tx,
  order: OrderRecord,
  ...moves: Move[]
): Promise<OrderRecord> {
  const now = services.clock.now();
  const events: OrderEvent[] = [];
  const changes: Partial<Order> = {};
  for (const move of moves) {
    const status = assertAllowed({ ...order, ...changes }, move, now);
    await keepDisputeInStep(tx, order, { ...move, status, now });
    events.push({
      id: uuid(),
      orderId: order.id,
      kind: move.step,
      actor: move.actor,
      status,
      createdAt: now,
    });
    Object.assign(changes, changesOf(move), { status });
  }
  await emit(services, tx, orderEvent(order));
  const [changed] = await jsonRows<JsonRow<Order>>(tx, recording(order.id, events, changes));
  const touchesDispute = [order, ...events].some(({ status }) => status === 'disputed');
  const { disputes } = touchesDispute ? await readOrder(tx, order.id) : order;
  return { ...order, ...changed, disputes, events: [...order.events, ...events] };
}
