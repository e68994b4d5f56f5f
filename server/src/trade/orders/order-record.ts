import {
  DISPUTE_REASONS,
  DISPUTE_WINDOW_DAYS,
  HANDOFF_CODE_ATTEMPTS,
  type OrderFacts,
  type OrderRole,
} from '@campus-market/core/orders-table';
import { isOverdue } from '@campus-market/core/rentals';
import { lockRow, type Tx } from '../../platform/database';
import { calendarDate, daysAfter } from '../../platform/dates';
import type { Order, PayoutStatus, Prisma } from '../../platform/generated/client';
import { notFound } from '../../platform/http/errors';
import { openDisputeOf } from './dispute-rows';
import { HOLDING_LISTING, holdsListing } from './listing-claim';

/** An order with all that its rules and its screens need. Disputes and payouts come latest first. */
export const ORDER_RECORD = {
  buyer: { select: { username: true } },
  seller: { select: { username: true, paypalEmail: true, suspended: true } },
  campus: { select: { timeZone: true } },
  meetup: true,
  refund: true,
  payouts: { orderBy: { attempt: 'desc' } },
  disputes: { orderBy: [{ createdAt: 'desc' }, { id: 'desc' }] },
  events: { orderBy: [{ createdAt: 'asc' }, { id: 'asc' }] },
} satisfies Prisma.OrderInclude;

export type OrderRecord = Prisma.OrderGetPayload<{ include: typeof ORDER_RECORD }>;

/** Attempts that may yet pay. While there is one, no other attempt and no refund may start. */
export const UNSETTLED_PAYOUT: PayoutStatus[] = ['sending', 'pending', 'unclaimed', 'review'];

export const PAID_OUT_LOAN: Prisma.OrderWhereInput = {
  status: 'completed',
  type: 'rent',
  ...HOLDING_LISTING,
};

/** Orders that somebody still has to act on or wait for. */
export const UNFINISHED_ORDER: Prisma.OrderWhereInput = {
  OR: [{ status: { in: ['paid', 'handed_off', 'disputed', 'payout_failed'] } }, PAID_OUT_LOAN],
};

export function partyTo(userId: string): Prisma.OrderWhereInput {
  return { OR: [{ buyerId: userId }, { sellerId: userId }] };
}

function complainantsOf({ events }: OrderRecord): OrderFacts['complainants'] {
  return events
    .slice(events.findLastIndex(({ status }) => status !== 'disputed') + 1)
    .filter(({ kind }) => DISPUTE_REASONS.some((reason) => reason === kind))
    .map(({ actor }) => actor);
}

export function factsOf(order: OrderRecord, now: Date): OrderFacts {
  const { handedOffAt, rentalDueDate } = order;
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
    overdue:
      onLoan && rentalDueDate !== null && isOverdue(calendarDate(rentalDueDate), order.campus.timeZone, now),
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

export async function readOrder(db: Tx, id: string): Promise<OrderRecord> {
  const order = await db.order.findUnique({ where: { id }, include: ORDER_RECORD });
  if (!order) throw notFound('order');
  return order;
}

export async function lockOrder(tx: Tx, id: string): Promise<OrderRecord> {
  await lockRow(tx, 'orders', id);
  return readOrder(tx, id);
}
