import type { Tx } from '../../platform/database';
import { ApiError } from '../../platform/http/errors';
import type { Services } from '../../platform/services';
import { sql } from '../../platform/sql';
import { doubtPhotosOf } from './public-photos';

/** Whether a listing shows the photo aliased `p`. */
export const IN_A_LISTING = sql`EXISTS (
  SELECT FROM listings l WHERE l.seller_id = p.owner_id AND l.status <> 'removed' AND p.id = ANY (l.photos))`;

function assertAllFound(ids: string[], found: { id: string }[]): void {
  const photoIds = ids.filter((id) => !found.some((photo) => photo.id === id));
  if (photoIds.length === 0) return;
  const message = 'A photo is no longer on the server. Add it again.';
  throw new ApiError(422, 'photo_not_found', message, { fields: { photos: message }, photoIds });
}

/** The rows must be locked by an earlier statement, so that this one sees a listing that has just claimed them. */
async function hideUnlisted(services: Services, tx: Tx, ids: string[]): Promise<void> {
  const hidden = await services.rows<{ ownerId: string }>(
    sql`UPDATE photos p SET hidden = true WHERE p.id = ANY (${ids}::uuid[]) AND NOT ${IN_A_LISTING}
      RETURNING p.owner_id AS "ownerId"`,
    tx,
  );
  await doubtPhotosOf(
    services,
    tx,
    hidden.map((photo) => photo.ownerId),
  );
}

/** Shows the photos to the campus and keeps them from the clean-up. Gives the first one's thumbhash. */
export async function claimPhotos(tx: Tx, ownerId: string, ids: string[]): Promise<string> {
  const owned = await tx.photo.updateManyAndReturn({
    where: { id: { in: ids }, ownerId },
    data: { unusedSince: null, hidden: false },
    select: { id: true, thumbhash: true },
  });
  assertAllFound(ids, owned);
  return owned.find((photo) => photo.id === ids[0])!.thumbhash;
}

/** Hides the photos that no listing shows any more, and hands them to the clean-up. */
export async function releasePhotos(services: Services, tx: Tx, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  await tx.photo.updateMany({ where: { id: { in: ids } }, data: { unusedSince: services.clock.now() } });
  await hideUnlisted(services, tx, ids);
}

/** For a deleted account: sold listings and drafts lose their photos too. */
export async function hidePhotosOf(services: Services, tx: Tx, ownerId: string): Promise<void> {
  await tx.photo.updateMany({ where: { ownerId, hidden: false }, data: { hidden: true } });
  await doubtPhotosOf(services, tx, [ownerId]);
}

/**
 * Keeps a student's photos for good as the evidence of a dispute or a report, to be shown with
 * `privatePhotoOf(id, recordId)`. Only those that a listing shows stay public.
 */
export async function holdPhotos(
  services: Services,
  tx: Tx,
  { recordId, ownerId, ids }: { recordId: string; ownerId: string; ids: string[] },
): Promise<void> {
  if (ids.length === 0) return;
  const owned = await tx.photo.updateManyAndReturn({
    where: { id: { in: ids }, ownerId },
    data: { heldBy: { push: recordId } },
    select: { id: true },
  });
  assertAllFound(ids, owned);
  await hideUnlisted(services, tx, ids);
}
