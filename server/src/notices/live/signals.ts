import type { LiveEvent } from '@campus-market/core/api/events';
import { atCommit } from '../../platform/at-commit';
import type { Tx } from '../../platform/database';
import type { Services } from '../../platform/services';
import type { CampusNews } from '../event';

export const LIVE_SIGNAL = 'live-signal';

export interface Signal {
  frame: LiveEvent;
  students: string[];
  campus?: CampusNews;
}

// PostgreSQL takes 8,000 bytes in one notification.
const STUDENTS_PER_SIGNAL = 150;

function publish({ bus }: Services, signals: Signal[]): void {
  const distinct = new Map(signals.map((one) => [JSON.stringify(one), one]));
  for (const { frame, students, campus } of distinct.values()) {
    if (campus) void bus.publish(LIVE_SIGNAL, { frame, students: [], campus } satisfies Signal);
    for (let from = 0; from < students.length; from += STUDENTS_PER_SIGNAL) {
      const some = students.slice(from, from + STUDENTS_PER_SIGNAL);
      void bus.publish(LIVE_SIGNAL, { frame, students: some } satisfies Signal);
    }
  }
}

/** Sends a frame to open apps, on whichever process, once the transaction has committed. */
export function signal(services: Services, tx: Tx, one: Signal): Promise<void> {
  return atCommit(tx, 'signals', { stage: 'committed', flush: (all) => publish(services, all) }, [one]);
}
