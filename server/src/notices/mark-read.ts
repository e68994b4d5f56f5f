import type { Tx } from '../platform/database';
import type { Services } from '../platform/services';
import { signal } from './live/signals';

/** Marks a student's notices read, which also calls off the mail that waits for them. */
export async function markNoticesRead(
  services: Services,
  tx: Tx,
  userId: string,
  { ids, thread, kind }: { ids?: string[]; thread?: string; kind?: string },
): Promise<void> {
  const { count } = await tx.notice.updateMany({
    where: { userId, readAt: null, id: ids && { in: ids }, thread, kind },
    data: { readAt: services.clock.now(), mailDueAt: null },
  });
  if (count > 0) await signal(services, tx, { frame: { type: 'notice' }, students: [userId] });
}
