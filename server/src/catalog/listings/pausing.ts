import { emit } from '../../notices/emit';
import type { Tx } from '../../platform/database';
import type { PauseReason } from '../../platform/generated/client';
import type { Services } from '../../platform/services';
import { empty, type Sql, sql } from '../../platform/sql';
import { ON_OFFER } from '../feed/visibility';
import { listingSavedJob } from '../saved/jobs';
import { listingChanged, listingOffered, type ListingRef } from './events';

type Marked = ListingRef & { active: boolean; onOffer: boolean };

/** Rows are locked in the order of their ids, as a checkout locks them. */
function mark(services: Services, tx: Tx, sellerId: string, changes: Sql, where: Sql): Promise<Marked[]> {
  return services.rows<Marked>(
    sql`UPDATE listings l SET ${changes}
        WHERE id IN (SELECT id FROM listings l WHERE seller_id = ${sellerId}::uuid AND ${where} ORDER BY id FOR NO KEY UPDATE)
        RETURNING id, seller_id AS "sellerId", campus_id AS "campusId", status = 'active' AS active, ${ON_OFFER} AS "onOffer"`,
    tx,
  );
}

const among = (ids?: string[]): Sql => (ids ? sql`AND id = ANY (${ids}::uuid[])` : empty);

/**
 * Pauses all of a seller's listings, or those of `ids`, and gives how many were active. Reserved and rented
 * ones are marked too, so that a cancel or a return does not put them on offer.
 */
export async function pauseListingsOf(
  services: Services,
  tx: Tx,
  sellerId: string,
  reason: PauseReason,
  ids?: string[],
): Promise<number> {
  const marked = await mark(
    services,
    tx,
    sellerId,
    sql`paused_for = paused_for || ${reason}::pause_reason`,
    sql`status IN ('active', 'reserved', 'rented') AND ${reason}::pause_reason <> ALL (paused_for) ${among(ids)}`,
  );
  const paused = marked.filter(({ active }) => active);
  await emit(services, tx, ...paused.map(listingChanged));
  return paused.length;
}

/** A listing is on offer again once no reason is left, and its quiet days start afresh. */
export async function resumeListingsOf(
  services: Services,
  tx: Tx,
  sellerId: string,
  reason: PauseReason,
  ids?: string[],
): Promise<void> {
  const marked = await mark(
    services,
    tx,
    sellerId,
    sql`paused_for = array_remove(paused_for, ${reason}::pause_reason), updated_at = ${services.clock.now()}`,
    sql`${reason}::pause_reason = ANY (paused_for) ${among(ids)}`,
  );
  for (const listing of marked.filter(({ active }) => active)) {
    if (listing.onOffer) await services.queue.send(tx, listingSavedJob, { listingId: listing.id });
    await emit(services, tx, listing.onOffer ? listingOffered(listing) : listingChanged(listing));
  }
}
