import type { Services } from '../../platform/services';
import { raw, type Sql, sql } from '../../platform/sql';

interface MeetingRecord {
  /** By how many different students, leaving out what was contested. */
  noShows: number;
  /** The median wait for their first answer in a hand-off. */
  replyMinutes: number | null;
}

const RECENT_ORDERS = 30;

export async function meetingRecord(services: Services, userIds: string[]): Promise<MeetingRecord> {
  const repliesAs = (role: Sql): Sql => sql`
    (SELECT c.${role}_reply_seconds AS seconds FROM orders o JOIN chats c ON c.id = o.id
     WHERE o.${role}_id = ANY (${userIds}::uuid[]) ORDER BY o.created_at DESC LIMIT ${RECENT_ORDERS})`;
  const [record] = await services.rows<MeetingRecord>(sql`
    SELECT (SELECT count(DISTINCT reporter_id)::int FROM no_shows
            WHERE absent_id = ANY (${userIds}::uuid[]) AND contested_at IS NULL) AS "noShows",
           ceil(percentile_cont(0.5) WITHIN GROUP (ORDER BY seconds) / 60)::int AS "replyMinutes"
    FROM (${repliesAs(raw('buyer'))} UNION ALL ${repliesAs(raw('seller'))}) replies`);
  return record!;
}
