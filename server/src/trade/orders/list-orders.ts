import { id, PAGE_SIZE, type Page } from '@campus-market/core/common';
import type { Earnings, Order, OrdersBadge, OrdersQuery } from '@campus-market/core/orders';
import * as z from 'zod';
import type { Prisma } from '../../platform/generated/client';
import { decodeCursor, encodeCursor, newestFirst, olderThan } from '../../platform/paging';
import type { Services } from '../../platform/services';
import { sql } from '../../platform/sql';
import { ORDER_RECORD, partyTo, UNFINISHED_ORDER } from './order-record';
import { orderView } from './order-view';

/** Whether the last order shown needed the student, then its time and id. */
const cursorSchema = z.tuple([z.boolean(), z.int(), id]);

function ordersOf(userId: string, role: OrdersQuery['role']): Prisma.OrderWhereInput {
  if (!role) return partyTo(userId);
  return role === 'buying' ? { buyerId: userId } : { sellerId: userId };
}

async function findOrders(
  services: Services,
  userId: string,
  filters: Prisma.OrderWhereInput[],
  take?: number,
): Promise<Order[]> {
  const rows = await services.db.order.findMany({
    where: { AND: filters },
    include: ORDER_RECORD,
    orderBy: newestFirst,
    take,
  });
  const now = services.clock.now();
  return rows.map((row) => orderView(row, userId, now));
}

/** Newest first, as the database sorts them. */
function byAge(one: Order, other: Order): number {
  return one.createdAt + one.id < other.createdAt + other.id ? 1 : -1;
}

/** The orders that need the student, newest first, and then the rest, newest first. */
export async function listOrders(
  services: Services,
  userId: string,
  { role, cursor }: OrdersQuery,
): Promise<Page<Order>> {
  const [amongWaiting, time, lastId] = cursor ? decodeCursor(cursorSchema, cursor) : [true, Infinity, ''];
  const isPastCursor = ({ createdAt, id }: Order): boolean =>
    Date.parse(createdAt) < time || (Date.parse(createdAt) === time && id < lastId);
  const mine = ordersOf(userId, role);
  const older = amongWaiting ? {} : olderThan(encodeCursor([time, lastId]));
  // Who must act depends on the clock, so it is worked out here, over the few orders that are unfinished.
  const unfinished = await findOrders(services, userId, [mine, UNFINISHED_ORDER]);
  const finished = await findOrders(
    services,
    userId,
    [mine, { NOT: UNFINISHED_ORDER }, older],
    PAGE_SIZE + 1,
  );
  // An order that finished between the two reads is in both.
  const open = unfinished.filter(({ id }) => !finished.some((order) => order.id === id));

  const first = open.filter((order) => order.needsMe && amongWaiting && isPastCursor(order));
  const idle = open.filter((order) => !order.needsMe && (amongWaiting || isPastCursor(order)));
  const orders = [...first, ...[...idle, ...finished].sort(byAge)];
  const last = orders.length > PAGE_SIZE ? orders[PAGE_SIZE - 1] : undefined;
  return {
    items: orders.slice(0, PAGE_SIZE),
    nextCursor: last ? encodeCursor([first.includes(last), Date.parse(last.createdAt), last.id]) : null,
  };
}

export async function ordersBadge(services: Services, userId: string): Promise<OrdersBadge> {
  const unfinished = await findOrders(services, userId, [partyTo(userId), UNFINISHED_ORDER]);
  const waiting = unfinished.filter((order) => order.needsMe);
  const buying = waiting.filter((order) => order.role === 'buyer').length;
  return { count: waiting.length, buying, selling: waiting.length - buying };
}

export async function earningsOf(services: Services, sellerId: string): Promise<Earnings> {
  const [earnings] = await services.rows<Earnings>(
    sql`SELECT coalesce(sum(payout_cents) FILTER (WHERE completed_at IS NOT NULL), 0)::int AS "paidOutCents",
            coalesce(sum(payout_cents) FILTER (WHERE completed_at IS NULL AND cancelled_at IS NULL), 0)::int AS "pendingCents",
            count(completed_at)::int AS "paidOrders"
       FROM orders WHERE seller_id = ${sellerId}::uuid`,
  );
  return earnings!;
}
