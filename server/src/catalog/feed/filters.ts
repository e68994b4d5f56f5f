import type { Filters } from '@campus-market/core/search';
import { sizeKeyOf } from './sizes';
import type { Statement } from './statement';

/** The campus's listings for sale, narrowed as far as an index that is also in sort order can. */
export function scopeOf(sql: Statement, campusId: string, filters: Filters): string[] {
  // Only books are rented, so asking for rentals need not pass every other category's rows.
  const category = filters.mode === 'rent' ? 'books' : filters.category;
  const scope = [`l.campus_id = ${sql.bindUnseen(campusId, 'uuid')}`, `l.status = 'active'`];
  if (category) scope.push(`l.category = ${sql.bindUnseen(category, 'category')}`);
  if (filters.category && filters.category !== category) scope.push('false');
  return scope;
}

/** The filters that `scopeOf` leaves. The planner sees their values, as they decide the best index. */
export function refinementsOf(
  sql: Statement,
  { mode, condition, size, minCents, maxCents }: Filters,
): string[] {
  const conditions: string[] = [];
  if (mode) conditions.push(`l.mode = ${sql.bind(mode)}`);
  if (condition) conditions.push(`l.condition = ANY (${sql.bind(condition.split(','))}::condition[])`);
  if (size) conditions.push(`l.size_key = ${sql.bind(sizeKeyOf(size))}`);
  if (minCents !== undefined) conditions.push(`l.price_cents >= ${sql.bind(minCents)}`);
  if (maxCents !== undefined) conditions.push(`l.price_cents <= ${sql.bind(maxCents)}`);
  return conditions;
}

export function allOf(...conditions: string[][]): string {
  return conditions.flat().join(' AND ');
}
