import type { Tx } from '../../platform/database';
import type { PauseReason } from '../../platform/generated/client';
import type { Services } from '../../platform/services';
import { sql } from '../../platform/sql';

/** Reserved and rented listings are marked too, so that a cancel or a return does not put them on offer. */
export async function pauseListingsOf(
  services: Services,
  tx: Tx,
  sellerId: string,
  reason: PauseReason,
): Promise<void> {
  await services.rows(
    sql`UPDATE listings SET paused_for = paused_for || ${reason}::pause_reason
        WHERE seller_id = ${sellerId}::uuid AND status IN ('active', 'reserved', 'rented')
          AND ${reason}::pause_reason <> ALL (paused_for)`,
    tx,
  );
}

/** A listing is on offer again once no reason is left. */
export async function resumeListingsOf(
  services: Services,
  tx: Tx,
  sellerId: string,
  reason: PauseReason,
): Promise<void> {
  await services.rows(
    sql`UPDATE listings SET paused_for = array_remove(paused_for, ${reason}::pause_reason)
        WHERE seller_id = ${sellerId}::uuid AND ${reason}::pause_reason = ANY (paused_for)`,
    tx,
  );
}
