import {
  DISPUTE_REASONS,
  DISPUTE_WINDOW_DAYS,
  HANDOFF_CODE_ATTEMPTS,
  type OrderFacts,
  type OrderRole,
  type OrderStatus,
} from '@campus-market/core/orders-table';
import { isOverdue } from '@campus-market/core/rentals';
import { lockRow, type Tx } from '../../platform/database';
import { calendarDate, daysAfter } from '../../platform/dates';
import type {
  Campus,
  Chat,
  Dispute,
  Meetup,
  NoShow,
  Order,
  OrderEvent,
  Payout,
  PayoutStatus,
  Prisma,
  Refund,
  User,
} from '../../platform/generated/client';
import { notFound } from '../../platform/http/errors';
import { type JsonRow, nestedRows } from '../../platform/json-rows';
import { raw, sql, type Sql } from '../../platform/sql';
import { openDisputeOf } from './dispute-rows';
import { HOLDING_LISTING, HOLDING_LISTING_SQL, holdsListing } from './listing-claim';

/** An order with all that its rules and its screens need. Disputes and payouts come latest first. */
export interface OrderRecord extends JsonRow<Order> {
  buyer: Pick<User, 'username'>;
  seller: Pick<User, 'username' | 'paypalEmail' | 'suspended'>;
  campus: Pick<Campus, 'timeZone' | 'semesterEndDate'>;
  chat: JsonRow<Chat> | null;
  meetup: JsonRow<Meetup> | null;
  noShow: JsonRow<NoShow> | null;
  refund: JsonRow<Refund> | null;
  payouts: JsonRow<Payout>[];
  disputes: JsonRow<Dispute>[];
  events: JsonRow<OrderEvent>[];
}

const RECORDS = sql`
  SELECT o.*,
    json_build_object('username', b.username) AS buyer,
    json_build_object('username', s.username, 'paypal_email', s.paypal_email, 'suspended', s.suspended) AS seller,
    json_build_object('time_zone', c.time_zone, 'semester_end_date', c.semester_end_date) AS campus,
    (SELECT to_json(x) FROM chats x WHERE id = o.chat_id) AS chat,
    (SELECT to_json(x) FROM meetups x
      WHERE chat_id = o.chat_id AND (purpose = 'handoff') = (o.handed_off_at IS NULL)) AS meetup,
    (SELECT to_json(x) FROM no_shows x WHERE chat_id = o.chat_id ORDER BY starts_at DESC LIMIT 1) AS no_show,
    (SELECT to_json(x) FROM refunds x WHERE order_id = o.id) AS refund,
    ARRAY(SELECT x FROM payouts x WHERE order_id = o.id ORDER BY attempt DESC) AS payouts,
    ARRAY(SELECT x FROM disputes x WHERE order_id = o.id ORDER BY created_at DESC, id DESC) AS disputes,
    ARRAY(SELECT x FROM order_events x WHERE order_id = o.id ORDER BY created_at, id) AS events
  FROM orders o JOIN users b ON b.id = o.buyer_id JOIN users s ON s.id = o.seller_id
    JOIN campuses c ON c.id = o.campus_id`;

/** Attempts that may yet pay. While there is one, no other attempt and no refund may start. */
export const UNSETTLED_PAYOUT: PayoutStatus[] = ['sending', 'pending', 'unclaimed', 'review'];

export const PAID_OUT_LOAN: Prisma.OrderWhereInput = {
  status: 'completed',
  type: 'rent',
  ...HOLDING_LISTING,
};

const OPEN_STATUSES: OrderStatus[] = ['paid', 'handed_off', 'disputed', 'payout_failed'];

/** Orders that somebody still has to act on or wait for. */
export const UNFINISHED_ORDER: Prisma.OrderWhereInput = {
  OR: [{ status: { in: OPEN_STATUSES } }, PAID_OUT_LOAN],
};

/** The same in SQL, of `orders o`. */
export const IS_UNFINISHED = sql`(o.status = ANY ('{${raw(OPEN_STATUSES.join())}}')
  OR o.status = 'completed' AND o.type = 'rent' AND ${HOLDING_LISTING_SQL})`;

export function partyTo(userId: string): Prisma.OrderWhereInput {
  return { OR: [{ buyerId: userId }, { sellerId: userId }] };
}

function complainantsOf({ events }: OrderRecord): OrderFacts['complainants'] {
  return events
    .slice(events.findLastIndex(({ status }) => status !== 'disputed') + 1)
    .filter(({ kind }) => DISPUTE_REASONS.some((reason) => reason === kind))
    .map(({ actor }) => actor);
}

export function isPastDue({ rentalDueDate, campus }: OrderRecord, now: Date): boolean {
  return rentalDueDate !== null && isOverdue(calendarDate(rentalDueDate), campus.timeZone, now);
}

export function factsOf(order: OrderRecord, now: Date): OrderFacts {
  const { handedOffAt } = order;
  const onLoan = order.type === 'rent' && handedOffAt !== null && holdsListing(order);
  const dispute = openDisputeOf(order);
  const complaintRejected = order.disputes.some(
    ({ openedById, resolution }) => openedById === order.buyerId && resolution === 'release',
  );
  return {
    status: order.status,
    sellerConfirmed: order.sellerDroppedAt !== null,
    buyerConfirmed: order.buyerPickedAt !== null,
    handedOff: handedOffAt !== null,
    paidOut: order.completedAt !== null,
    payoutFailed: order.payouts.some(({ status }) => status === 'failed' || status === 'refused'),
    onLoan,
    overdue: onLoan && isPastDue(order, now),
    disputeWindowClosed:
      complaintRejected || (handedOffAt !== null && now > daysAfter(handedOffAt, DISPUTE_WINDOW_DAYS)),
    codeAttemptsLeft: HANDOFF_CODE_ATTEMPTS - order.wrongCodes,
    dispute: dispute?.reason ?? null,
    complainants: complainantsOf(order),
    awaitsReturn: Boolean(dispute?.returnAskedAt),
  };
}

/** Somebody else's order does not exist for this student. */
export function roleIn(order: Order, userId: string): OrderRole {
  if (order.buyerId === userId) return 'buyer';
  if (order.sellerId === userId) return 'seller';
  throw notFound('order');
}

export function otherSide(role: OrderRole): OrderRole {
  return role === 'buyer' ? 'seller' : 'buyer';
}

/** The one reader of orders, in one statement. `where` is about `orders o`. */
export function readOrders(db: Tx, where: Sql): Promise<OrderRecord[]> {
  return nestedRows<OrderRecord>(db, sql`${RECORDS} WHERE ${where}`);
}

export async function readOrder(db: Tx, id: string): Promise<OrderRecord> {
  const [order] = await readOrders(db, sql`o.id = ${id}::uuid`);
  if (!order) throw notFound('order');
  return order;
}

export async function lockOrder(tx: Tx, id: string): Promise<OrderRecord> {
  await lockRow(tx, 'orders', id);
  return readOrder(tx, id);
}
