import { levelOf } from '@campus-market/core/levels';
import type { StudentPage } from '@campus-market/core/students';
import { classmateNamed } from '../access/classmate';
import { daysAfter } from '../platform/dates';
import type { Student } from '../platform/http/route';
import type { Services } from '../platform/services';
import { sql } from '../platform/sql';
import { lifetimePoints } from '../rewards/lifetime-points';
import { meetingRecord } from '../trade/hand-offs/meeting-record';
import { publicRatings } from '../trade/ratings/public-ratings';

/** Each other student counts once, so that two friends cannot inflate it. */
async function countTrades(services: Services, userId: string): Promise<number> {
  const [counted] = await services.rows<{ trades: number }>(sql`
    SELECT count(DISTINCT coalesce(u.earlier_ids[1], u.id))::int AS trades
    FROM (SELECT buyer_id AS id FROM orders WHERE seller_id = ${userId}::uuid AND status = 'completed'
          UNION ALL SELECT seller_id FROM orders WHERE buyer_id = ${userId}::uuid AND status = 'completed') partner
    JOIN users u USING (id)`);
  return counted!.trades;
}

/** Counts only: no id, date or place that could say who the student is. */
export async function studentPage(
  services: Services,
  viewer: Student,
  username: string,
): Promise<StudentPage> {
  const { db, clock } = services;
  const { id, earlierIds, lastSeenAt } = await classmateNamed(db, viewer, username);
  const [points, trades, ratings, meetings] = await Promise.all([
    lifetimePoints(db, id),
    countTrades(services, id),
    publicRatings(services, [id, ...earlierIds]),
    meetingRecord(services, [id, ...earlierIds]),
  ]);
  return {
    username,
    level: levelOf(points),
    trades,
    ...ratings,
    ...meetings,
    activeThisWeek: lastSeenAt !== null && lastSeenAt > daysAfter(clock.now(), -7),
    blocked:
      viewer.blockedIds.includes(id) &&
      (await db.block.count({ where: { blockerId: viewer.id, blockedId: id } })) > 0,
  };
}
