import { sql } from '../platform/sql';

/** Those whom the user aliased `u` has blocked, or is blocked by. */
export const BLOCKED_IDS = sql`ARRAY(SELECT blocked_id FROM blocks WHERE blocker_id = u.id
  UNION ALL SELECT blocker_id FROM blocks WHERE blocked_id = u.id)`;
