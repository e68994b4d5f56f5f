import { daysAfter } from '../platform/dates';
import type { Services } from '../platform/services';
import { sql } from '../platform/sql';
import { DIGEST_THREAD } from './mail/waiting-mail';

const KEPT_DAYS = 180;
const ALERTS_KEPT_DAYS = 30;
const ROWS_AT_ONCE = 5000;

/** Deletes old notices, in steps short enough to hold nothing up. */
export async function pruneNotices({ rows, clock }: Services): Promise<void> {
  const now = clock.now();
  const deletion = sql`
    DELETE FROM notices WHERE id = ANY (ARRAY(
      SELECT id FROM notices WHERE created_at < ${daysAfter(now, -ALERTS_KEPT_DAYS)}
        AND (thread = ${DIGEST_THREAD} OR created_at < ${daysAfter(now, -KEPT_DAYS)})
      LIMIT ${ROWS_AT_ONCE}))
    RETURNING 1`;
  while ((await rows(deletion)).length === ROWS_AT_ONCE);
}
