import { LIMIT_DAYS } from '../../access/limit-lifts';
import { daysAfter } from '../../platform/dates';
import type { Services } from '../../platform/services';
import { sql } from '../../platform/sql';
import type { Flag } from '../../rewards/farming';

/** A seller's cancel costs the platform its card fee just as a buyer's does, so both count. */
export async function cancelFlags({ rows, clock, settings }: Services): Promise<Flag[]> {
  const students = await rows<{ id: string; username: string; orderIds: string[] }>(sql`
    SELECT u.id, u.username, json_agg(o.id ORDER BY o.cancelled_at DESC) AS "orderIds"
    FROM orders o JOIN users u ON u.id = o.cancelled_by_id
    WHERE o.status = 'cancelled' AND NOT o.cancel_excused
      AND o.cancelled_at > ${daysAfter(clock.now(), -LIMIT_DAYS)}
    GROUP BY u.id HAVING count(DISTINCT o.checkout_id) >= ${settings.limits.cancels}`);
  return students.map(({ orderIds, ...student }) => ({
    key: `keeps_cancelling:${student.id}`,
    kind: 'keeps_cancelling',
    summary: `${orderIds.length} orders cancelled in ${LIMIT_DAYS} days`,
    students: [student],
    orderIds,
  }));
}
