import type { Listing } from '../../platform/generated/client';
import type { Student } from '../../platform/http/route';
import { empty, type Sql, sql } from '../../platform/sql';

export type Shopper = Pick<Student, 'campusId' | 'blockedIds'>;

/** Whether anybody at all can see and buy the listing aliased `l`. */
export const ON_OFFER = sql`l.status = 'active' AND l.paused_for = '{}'`;

/** The listings, aliased `l`, that exist for a student at all: their campus's, but for those behind a block. */
export function knownTo({ campusId, blockedIds }: Shopper): Sql {
  const notBlocked = blockedIds.length > 0 ? sql`AND l.seller_id <> ALL (${blockedIds}::uuid[])` : empty;
  // Behind a SELECT the planner cannot see the campus, and so keeps one plan for all.
  return sql`l.campus_id = (SELECT ${campusId}::uuid) ${notBlocked}`;
}

/** The one rule of which listings, aliased `l`, a student can see and buy. Filter by it, or select it as a flag. */
export function visibleTo(shopper: Shopper): Sql {
  return sql`(${knownTo(shopper)} AND ${ON_OFFER})`;
}

/** The same rule for each of many students, aliased `u`. */
export const VISIBLE_TO_USER = sql`(l.campus_id = u.campus_id AND ${ON_OFFER} AND NOT EXISTS (
  SELECT FROM blocks WHERE (blocker_id, blocked_id) IN ((u.id, l.seller_id), (l.seller_id, u.id))))`;

/** Why a listing of the student's campus is not visible. A block reads like a pause, so that nobody is told of it. */
export function whyUnavailable({
  status,
}: Pick<Listing, 'status'>): 'removed' | 'sold' | 'seller_unavailable' {
  if (status === 'active') return 'seller_unavailable';
  return status === 'removed' ? 'removed' : 'sold';
}
