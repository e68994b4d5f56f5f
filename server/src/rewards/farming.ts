import { subDays } from 'date-fns';
import type { Services } from '../platform/services';
import { type Sql, sql } from '../platform/sql';

/** A bag of books from one seller is one trade. */
const REPEAT_TRADES = 5;
const REPEAT_WINDOW_DAYS = 30;

export interface Flag {
  /** Stable while the same students are flagged for the same reason. */
  key: string;
  kind: 'repeat_pair' | 'shared_paypal' | 'keeps_cancelling';
  summary: string;
  students: { id: string; username: string }[];
  /** The orders that show it, newest first. */
  orderIds: string[];
}

type Suspects = Pick<Flag, 'students' | 'orderIds'>;

const STUDENTS = sql`json_agg(json_build_object('id', u.id, 'username', u.username) ORDER BY u.id)`;

const repeatPairs = (since: Date): Sql => sql`
  SELECT (SELECT ${STUDENTS} FROM users u WHERE u.id IN (pair.one, pair.other)) AS students, "orderIds"
  FROM (
    SELECT least(buyer_id, seller_id) AS one, greatest(buyer_id, seller_id) AS other,
      json_agg(id ORDER BY completed_at DESC) AS "orderIds"
    FROM orders WHERE status = 'completed' AND completed_at > ${since}
    GROUP BY 1, 2 HAVING count(DISTINCT checkout_id) >= ${REPEAT_TRADES}
  ) pair`;

const SHARED_ADDRESSES = sql`
  SELECT students, (
    SELECT coalesce(json_agg(o.id ORDER BY o.completed_at DESC), '[]') FROM orders o
    WHERE o.buyer_id = ANY (ids) AND o.seller_id = ANY (ids) AND o.status = 'completed'
  ) AS "orderIds"
  FROM (
    SELECT ${STUDENTS} AS students, array_agg(u.id) AS ids FROM users u
    WHERE u.paypal_email IS NOT NULL AND NOT u.deleted
    GROUP BY regexp_replace(u.paypal_email, '\\+[^@]*', '') HAVING count(*) > 1
  ) sharers`;

function flag(kind: Flag['kind'], summary: string, suspects: Suspects): Flag {
  const key = [kind, ...suspects.students.map((student) => student.id)].join(':');
  return { key, kind, summary, ...suspects };
}

/** Patterns that may be points farming, most trades first. They are for an admin to judge, and block nothing. */
export async function farmingFlags(services: Services): Promise<Flag[]> {
  const since = subDays(services.clock.now(), REPEAT_WINDOW_DAYS);
  const pairs = await services.rows<Suspects>(repeatPairs(since));
  const sharers = await services.rows<Suspects>(SHARED_ADDRESSES);
  return [
    ...pairs.map((pair) =>
      flag(
        'repeat_pair',
        `${pair.orderIds.length} trades with each other in ${REPEAT_WINDOW_DAYS} days`,
        pair,
      ),
    ),
    ...sharers.map((group) =>
      flag('shared_paypal', `${group.students.length} accounts share one PayPal address`, group),
    ),
  ].sort((one, other) => other.orderIds.length - one.orderIds.length);
}
