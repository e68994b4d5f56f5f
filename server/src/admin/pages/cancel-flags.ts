import { daysAfter } from '../../platform/dates';
import type { Services } from '../../platform/services';
import { sql } from '../../platform/sql';
import type { Flag } from '../../rewards/farming';
import { CANCEL_LIMIT } from '../../trade/orders/cancel-limit';

/** A seller's cancel costs the platform its card fee just as a buyer's does, so both count. */
export async function cancelFlags({ rows, clock }: Services): Promise<Flag[]> {
  const { cancels, days } = CANCEL_LIMIT;
  const students = await rows<{ id: string; username: string; orderIds: string[] }>(sql`
    SELECT u.id, u.username, json_agg(o.id ORDER BY o.cancelled_at DESC) AS "orderIds"
    FROM orders o JOIN users u ON u.id = o.cancelled_by_id
    WHERE o.status = 'cancelled' AND o.cancelled_at > ${daysAfter(clock.now(), -days)}
    GROUP BY u.id HAVING count(*) >= ${cancels}`);
  return students.map(({ orderIds, ...student }) => ({
    key: `keeps_cancelling:${student.id}`,
    kind: 'keeps_cancelling',
    summary: `${orderIds.length} orders cancelled in ${days} days`,
    students: [student],
    orderIds,
  }));
}
