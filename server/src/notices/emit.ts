import { atCommit } from '../platform/at-commit';
import type { Tx } from '../platform/database';
import type { Services } from '../platform/services';
import type { Sql } from '../platform/sql';
import type { MarketEvent, NewNotice } from './event';
import { signal, type Signal } from './live/signals';
import { type EmittedNotice, storeNotices } from './store-notices';

function partsOf({ students = [], campus, notices = [], ...frame }: MarketEvent): [EmittedNotice[], Signal] {
  const { orderId, listingId } = frame;
  return [notices.map((notice) => ({ ...notice, orderId, listingId })), { frame, students, campus }];
}

/** Records events with the change that they tell of. All of a transaction's are written together, at its end. */
export async function emit(services: Services, tx: Tx, ...events: MarketEvent[]): Promise<void> {
  for (const [notices, live] of events.map(partsOf)) {
    await atCommit(
      tx,
      'notices',
      { stage: 'records', flush: (gathered) => storeNotices(services, tx, gathered) },
      notices,
    );
    await signal(services, tx, live);
  }
}

/** Its mail waits in the notices themselves, so no job has to be committed with them. */
export type JoblessEvent = MarketEvent & { notices: (NewNotice & { mail: 'if-unread' })[] };

/**
 * Writes a change and its event in one statement, which spares a transaction's round trips. `change` is a list of
 * CTEs, and the last is named `changed`. Gives its one row; if it has none, nobody is told.
 */
export async function emitWith<Changed>(
  services: Services,
  change: Sql,
  event: JoblessEvent,
): Promise<Changed | null> {
  const [notices, live] = partsOf(event);
  const changed = await storeNotices<Changed>(services, services.db, notices, change);
  if (changed) await signal(services, services.db, live);
  return changed;
}
