import type { Order, Prisma } from '../../platform/generated/client';
import { raw } from '../../platform/sql';

/** An order holds its listing until one of these ends it. The index `orders_one_live_per_listing` says the same. */
const ENDINGS = { cancelledAt: 'cancelled_at', returnedAt: 'returned_at', lostAt: 'lost_at' };
const FIELDS = Object.keys(ENDINGS) as (keyof typeof ENDINGS)[];

export function holdsListing(order: Pick<Order, keyof typeof ENDINGS>): boolean {
  return FIELDS.every((field) => order[field] === null);
}

export const HOLDING_LISTING: Prisma.OrderWhereInput = Object.fromEntries(
  FIELDS.map((field) => [field, null]),
);

/** For the order aliased `o`. */
export const HOLDING_LISTING_SQL = raw(
  Object.values(ENDINGS)
    .map((column) => `o.${column} IS NULL`)
    .join(' AND '),
);
