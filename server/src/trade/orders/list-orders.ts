import { id, type Page, PAGE_SIZE } from '@campus-market/core/common';
import type { Earnings, Order, OrdersBadge, OrdersQuery } from '@campus-market/core/orders';
import type { OrderRole } from '@campus-market/core/orders-table';
import * as z from 'zod';
import { decodeCursor, encodeCursor } from '../../platform/paging';
import type { Services } from '../../platform/services';
import { empty, raw, sql, type Sql } from '../../platform/sql';
import { IS_UNFINISHED, readOrders } from './order-record';
import { orderView } from './order-view';

const [MEETING, WAITING, OTHER] = [2, 1, 0];

/** An order's place in the list: its group, a time and its id. The greatest comes first. */
const placeSchema = z.tuple([z.int(), z.int().min(-Date.UTC(9999, 0)).max(Date.UTC(9999, 0)), id]);
type Place = z.infer<typeof placeSchema>;

function placeOf({ id, createdAt, meetup, needsMe }: Order): Place {
  if (meetup?.state === 'agreed') return [MEETING, -Date.parse(meetup.startsAt), id];
  return [needsMe ? WAITING : OTHER, Date.parse(createdAt), id];
}

function compare(one: Place, other: Place): number {
  return other[0] - one[0] || other[1] - one[1] || Number(other[2] > one[2]) - Number(other[2] < one[2]);
}

export function ordersOf(userId: string, role?: OrdersQuery['role']): Sql {
  const sides = { buying: sql`buyer_id = ${userId}::uuid`, selling: sql`seller_id = ${userId}::uuid` };
  return role ? sides[role] : sql`(${sides.buying} OR ${sides.selling})`;
}

/** The next meet-ups, soonest first; then the orders that need the student, and then the rest, newest first. */
export async function listOrders(
  services: Services,
  userId: string,
  { role, cursor, listingId }: OrdersQuery,
): Promise<Page<Order>> {
  const after = cursor ? decodeCursor(placeSchema, cursor) : undefined;
  const mine = sql`${ordersOf(userId, role)} ${listingId ? sql`AND listing_id = ${listingId}::uuid` : empty}`;
  const older =
    after?.[0] === OTHER
      ? sql`AND (created_at, id) < (${new Date(Math.max(0, after[1])).toISOString()}::timestamptz, ${after[2]}::uuid)`
      : empty;
  // Who must act depends on the clock, so it is worked out here, over the few orders that are unfinished.
  const records = await readOrders(
    services.db,
    sql`o.id = ANY (ARRAY(
      SELECT id FROM orders o WHERE ${mine} AND ${IS_UNFINISHED}
      UNION ALL (SELECT id FROM orders o WHERE ${mine} AND NOT ${IS_UNFINISHED} ${older}
                 ORDER BY created_at DESC, id DESC LIMIT ${raw(String(PAGE_SIZE + 1))})))`,
  );
  const now = services.clock.now();
  const placed = records
    .map((record) => orderView(record, userId, now))
    .map((order) => ({ order, place: placeOf(order) }))
    .filter(({ place }) => !after || compare(after, place) < 0)
    .sort((one, other) => compare(one.place, other.place));
  return {
    items: placed.slice(0, PAGE_SIZE).map(({ order }) => order),
    nextCursor: placed.length > PAGE_SIZE ? encodeCursor(placed[PAGE_SIZE - 1]?.place) : null,
  };
}

export async function ordersBadge(services: Services, userId: string): Promise<OrdersBadge> {
  const unfinished = await readOrders(services.db, sql`${ordersOf(userId)} AND ${IS_UNFINISHED}`);
  const now = services.clock.now();
  const waiting = unfinished.map((record) => orderView(record, userId, now)).filter((order) => order.needsMe);
  const handOffsAs = (role: OrderRole): number =>
    new Set(waiting.filter((order) => order.role === role).map((order) => order.chatId)).size;
  const [buying, selling] = [handOffsAs('buyer'), handOffsAs('seller')];
  return { count: buying + selling, buying, selling };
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
