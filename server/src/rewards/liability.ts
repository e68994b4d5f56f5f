import { creditFor } from '@campus-market/core/points';
import type { Services } from '../platform/services';
import { sql } from '../platform/sql';

export interface CampusLiability {
  campusId: string;
  campusName: string;
  points: number;
  /** What those points would cost if every one were redeemed. */
  pointsValueCents: number;
  creditCents: number;
}

/** Points and credit that students could still spend. Deleted accounts and negative balances add nothing. */
export async function rewardsLiability(services: Services): Promise<CampusLiability[]> {
  const campuses = await services.rows<Omit<CampusLiability, 'pointsValueCents'>>(
    sql`SELECT c.id AS "campusId", c.name AS "campusName",
       coalesce(sum(greatest(u.points_balance, 0)), 0)::float8 AS points,
       coalesce(sum(u.credit_cents), 0)::float8 AS "creditCents"
     FROM campuses c LEFT JOIN users u ON u.campus_id = c.id AND NOT u.deleted
     GROUP BY c.id ORDER BY c.name`,
  );
  return campuses.map((campus) => ({ ...campus, pointsValueCents: creditFor(campus.points) }));
}
