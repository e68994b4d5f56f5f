import type { Tx } from '../platform/database';
import type { LimitKind } from '../platform/generated/client';
import { type Sql, sql } from '../platform/sql';

export const LIMIT_DAYS = 7;

export const LIMIT_LABELS: Record<LimitKind, string> = {
  card_payments: 'Card payments in a week',
  cancels: 'Cancels in a week',
  payouts: 'Payouts in a week',
  listings: 'Listings',
};

/** Whether the limit is lifted for the student whose id the expression gives. */
export function lifted(kind: LimitKind, userId: Sql): Sql {
  return sql`EXISTS (SELECT FROM limit_lifts WHERE user_id = ${userId} AND kind = ${kind}::limit_kind)`;
}

export async function liftedLimits(db: Tx, userId: string): Promise<LimitKind[]> {
  return (await db.limitLift.findMany({ where: { userId } })).map(({ kind }) => kind);
}

/** Lifts a limit for one student, or puts it back. Payouts that waited for it leave with the next sweep. */
export async function setLimitLifted(
  tx: Tx,
  lift: { userId: string; kind: LimitKind },
  isLifted: boolean,
): Promise<void> {
  if (isLifted) await tx.limitLift.createMany({ data: lift, skipDuplicates: true });
  else await tx.limitLift.deleteMany({ where: lift });
}
