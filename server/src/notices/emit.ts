import { atCommit } from '../platform/at-commit';
import type { Tx } from '../platform/database';
import type { Services } from '../platform/services';
import type { MarketEvent } from './event';
import { signal } from './live/signals';
import { storeNotices } from './store-notices';

/** Records events with the change that they tell of. All of a transaction's are written together, at its end. */
export async function emit(services: Services, tx: Tx, ...events: MarketEvent[]): Promise<void> {
  for (const { students = [], campus, notices = [], ...frame } of events) {
    const { orderId, listingId } = frame;
    await atCommit(
      tx,
      'notices',
      { stage: 'records', flush: (gathered) => storeNotices(services, tx, gathered) },
      notices.map((notice) => ({ ...notice, orderId, listingId })),
    );
    await signal(services, tx, { frame, students, campus });
  }
}
