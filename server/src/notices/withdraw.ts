import type { Tx } from '../platform/database';
import type { Services } from '../platform/services';
import { signal } from './live/signals';

/** Takes back notices about a listing that are no longer true, and the mail that waits for them. */
export async function withdrawNotices(
  services: Services,
  tx: Tx,
  students: string[],
  about: { kind: string; listingId: string },
): Promise<void> {
  const { count } = await tx.notice.deleteMany({ where: { ...about, userId: { in: students } } });
  if (count > 0) await signal(services, tx, { frame: { type: 'notice' }, students });
}
