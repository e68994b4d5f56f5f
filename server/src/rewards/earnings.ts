import type { Earnings } from '@campus-market/core/wallet';
import type { Services } from '../platform/services';
import { sql } from '../platform/sql';

const MONTHS_SHOWN = 6;

/** Points earned, less those reversed, in each recent month of the campus's calendar, oldest first. */
export async function earningsByMonth(services: Services, userId: string): Promise<Earnings> {
  const months = await services.rows<Earnings['months'][number]>(
    sql`SELECT to_char(month, 'YYYY-MM') AS month, (
       SELECT coalesce(sum(delta), 0)::int FROM points_entries
       WHERE user_id = u.id AND reason <> 'redeem'
         AND created_at >= month AT TIME ZONE c.time_zone
         AND created_at < (month + interval '1 month') AT TIME ZONE c.time_zone
     ) AS points
     FROM users u JOIN campuses c ON c.id = u.campus_id,
       generate_series(0, ${MONTHS_SHOWN}::int - 1) AS ago,
       LATERAL (
         SELECT date_trunc('month', ${services.clock.now()}::timestamptz AT TIME ZONE c.time_zone)
           - make_interval(months => ago) AS month
       ) calendar
     WHERE u.id = ${userId} ORDER BY ago DESC`,
  );
  return { months };
}
