import { LRUCache } from 'lru-cache';
import { atCommit } from '../../platform/at-commit';
import { BUS_RECONNECTED } from '../../platform/bus';
import type { Tx } from '../../platform/database';
import type { Services } from '../../platform/services';
import { sql } from '../../platform/sql';

const HIDING_PHOTOS = 'hiding-photos';
const MINUTE_MS = 60_000;
const REMEMBERED_MS = 10 * MINUTE_MS;

/** The owners of photos lately found public, so that the feed's thumbnails cost no statement. */
const publicOwners = new LRUCache<string, string>({ max: 50_000, ttl: REMEMBERED_MS });
/** Outlasts whatever was remembered before the hiding transaction ended. */
const doubtedOwners = new LRUCache<string, true>({ max: 50_000, ttl: REMEMBERED_MS + MINUTE_MS });

export async function isPublic(services: Services, id: string): Promise<boolean> {
  const remembered = publicOwners.get(id);
  if (remembered && !doubtedOwners.has(remembered)) return true;
  const [photo] = await services.rows<{ ownerId: string }>(
    sql`SELECT owner_id AS "ownerId" FROM photos WHERE id = ${id}::uuid AND NOT hidden`,
  );
  publicOwners.set(id, photo?.ownerId);
  return photo !== undefined;
}

/** Once the transaction has ended, has every process ask the database about these students' photos again. */
export function doubtPhotosOf({ bus }: Services, tx: Tx, ownerIds: string[]): Promise<void> {
  const flush = (ids: string[]): Promise<unknown> =>
    Promise.all([...new Set(ids)].map((id) => bus.publish(HIDING_PHOTOS, id)));
  return atCommit(tx, HIDING_PHOTOS, { stage: 'committed', flush }, ownerIds);
}

export function watchHiddenPhotos({ bus }: Services): () => Promise<void> {
  const subscriptions = [
    bus.subscribe<string>(HIDING_PHOTOS, (ownerId) => doubtedOwners.set(ownerId, true)),
    bus.subscribe(BUS_RECONNECTED, () => publicOwners.clear()),
  ];
  return async () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
