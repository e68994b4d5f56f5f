import type { Filters } from '@campus-market/core/search';
import { join, raw, type Sql, sql } from '../../platform/sql';
import { sizeKeyOf } from './sizes';
import { type Shopper, visibleTo } from './visibility';

/**
 * A value that the planner cannot see. PostgreSQL then keeps one plan for the statement instead of
 * planning every call, which would take longer than running it.
 */
export function unseen(value: string | number, type: string): Sql {
  return sql`(SELECT ${value}::${raw(type)})`;
}

/** What a student can buy, narrowed as far as an index that is also in sort order can. */
export function scopeOf(shopper: Shopper, filters: Filters): Sql[] {
  // Only books are rented, so asking for rentals need not pass every other category's rows.
  const category = filters.mode === 'rent' ? 'books' : filters.category;
  const scope = [visibleTo(shopper)];
  if (category) scope.push(sql`l.category = ${unseen(category, 'category')}`);
  if (filters.category && filters.category !== category) scope.push(sql`false`);
  return scope;
}

/** The filters that `scopeOf` leaves. The planner sees their values, as they decide the best index. */
export function refinementsOf(
  { campusId }: Shopper,
  { mode, condition, size, minCents, maxCents, area, seller }: Filters & { seller?: string },
): Sql[] {
  const conditions: Sql[] = [];
  if (mode) conditions.push(sql`l.mode = ${mode}`);
  if (condition) conditions.push(sql`l.condition = ANY (${condition.split(',')}::condition[])`);
  if (size) conditions.push(sql`l.size_key = ${sizeKeyOf(size)}`);
  if (minCents !== undefined) conditions.push(sql`l.price_cents >= ${minCents}`);
  if (maxCents !== undefined) conditions.push(sql`l.price_cents <= ${maxCents}`);
  if (seller) conditions.push(sql`l.seller_id = (SELECT id FROM users WHERE username = ${seller})`);
  if (area) {
    conditions.push(sql`l.seller_id IN (
      SELECT id FROM users WHERE campus_id = ${campusId} AND lower(pickup_area) = lower(${area}))`);
  }
  return conditions;
}

export function allOf(...conditions: Sql[][]): Sql {
  return join(conditions.flat(), ' AND ');
}
