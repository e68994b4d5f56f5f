import { daysAfter } from '../../platform/dates';
import type { Services } from '../../platform/services';
import type { Flag } from '../../rewards/farming';
import { CANCEL_LIMIT } from '../../trade/orders/cancel-limit';

const CANCELLERS = `
  SELECT u.id, u.username, json_agg(o.id ORDER BY o.cancelled_at DESC) AS "orderIds"
  FROM orders o JOIN users u ON u.id = o.cancelled_by_id
  WHERE o.status = 'cancelled' AND o.cancelled_at > $1 GROUP BY u.id HAVING count(*) >= $2`;

/** A seller's cancel costs the platform its card fee just as a buyer's does, so both count. */
export async function cancelFlags({ query, clock }: Services): Promise<Flag[]> {
  const { cancels, days } = CANCEL_LIMIT;
  const students = await query<{ id: string; username: string; orderIds: string[] }>(CANCELLERS, [
    daysAfter(clock.now(), -days),
    cancels,
  ]);
  return students.map(({ orderIds, ...student }) => ({
    key: `keeps_cancelling:${student.id}`,
    kind: 'keeps_cancelling',
    summary: `${orderIds.length} orders cancelled in ${days} days`,
    students: [student],
    orderIds,
  }));
}
