import type { Tx } from '../../platform/database';
import type { Reconciliation } from '../../platform/generated/client';
import { defineJob } from '../../platform/jobs';
import type { Services } from '../../platform/services';
import { type Sql, sql } from '../../platform/sql';

/**
 * A restored backup looks whole from inside, however much it has lost. But no backup is restored, and no replica
 * takes over, without a change to one of these: the server's start, the database, or the table's file.
 */
const HOME = sql`concat_ws(' ', extract(epoch FROM pg_postmaster_start_time()),
  (SELECT oid FROM pg_database WHERE datname = current_database()), pg_relation_filenode('reconciliation'))`;

export const GAP_REASON =
  "The database was restarted or restored, and PayPal's statement has yet to cover that time";

export const closeGapJob = defineJob<object>('close-record-gap', 'bulk');

export function reconciliationState(db: Tx): Promise<Reconciliation> {
  return db.reconciliation.findFirstOrThrow();
}

/** Whether the records may have lost what became of a payment that began at this time. */
export function beforeGap(createdAt: Sql): Sql {
  return sql`(SELECT home IS DISTINCT FROM ${HOME} OR coalesce(gap_ends_at > ${createdAt}, false) FROM reconciliation)`;
}

/** Marks where a gap ends, if the database is not the one last seen. Until then, every payment counts as older. */
export function noteGap(services: Services): Promise<void> {
  const now = services.clock.now();
  return services.db.$transaction(async (tx) => {
    const [noted] = await services.rows<{ isGap: boolean }>(
      sql`UPDATE reconciliation SET home = ${HOME}, tried_at = coalesce(tried_at, ${now}),
            gap_ends_at = (SELECT ${now}::timestamptz FROM checkouts WHERE created_at < ${now} LIMIT 1)
          WHERE home IS DISTINCT FROM ${HOME} RETURNING gap_ends_at IS NOT NULL AS "isGap"`,
      tx,
    );
    if (noted?.isGap) await services.queue.send(tx, closeGapJob, {});
  });
}

/** True if the gap had ended by that time, and is now closed. */
export async function closeGapEndedBy(tx: Tx, time: Date): Promise<boolean> {
  const where = { gapEndsAt: { lte: time } };
  return (await tx.reconciliation.updateMany({ where, data: { gapEndsAt: null } })).count > 0;
}

export async function noteReconciliation(
  tx: Tx,
  result: { triedAt: Date; problem: string | null; comparedThrough?: Date },
): Promise<void> {
  await tx.reconciliation.updateMany({ data: result });
}
