import { subDays } from 'date-fns/subDays';
import { defineJob, onJob } from '../../platform/jobs';
import type { Services } from '../../platform/services';
import { sql } from '../../platform/sql';
import { photoFiles } from './photo-urls';
import { IN_A_LISTING } from './photo-use';

const DAYS_KEPT = 7;
const BATCH = 200;

const deleteFilesJob = defineJob<{ ids: string[] }>('delete-photo-files', 'background');

export const deletePhotoFiles = onJob(deleteFilesJob, async (services, { ids }) => {
  for (const id of ids) {
    await Promise.all(Object.values(photoFiles(id)).map((file) => services.photoStore.remove(file)));
  }
});

/** Gives the number of photos that it looked at. One that a listing is claiming is locked, and skipped. */
function cleanUpBatch(services: Services, cutoff: Date): Promise<number> {
  return services.db.$transaction(async (tx) => {
    const due = await services.rows<{ id: string; shown: boolean }>(
      sql`SELECT p.id, cardinality(p.held_by) > 0 OR ${IN_A_LISTING}
          OR EXISTS (SELECT FROM orders o WHERE o.seller_id = p.owner_id AND p.id = ANY (o.photos)) AS shown
        FROM photos p WHERE p.unused_since < ${cutoff} LIMIT ${BATCH} FOR UPDATE OF p SKIP LOCKED`,
      tx,
    );
    const kept = due.filter((photo) => photo.shown).map((photo) => photo.id);
    const ids = due.filter((photo) => !photo.shown).map((photo) => photo.id);
    if (kept.length > 0)
      await tx.photo.updateMany({ where: { id: { in: kept } }, data: { unusedSince: null } });
    if (ids.length > 0) {
      await tx.photo.deleteMany({ where: { id: { in: ids } } });
      await services.queue.send(tx, deleteFilesJob, { ids });
    }
    return due.length;
  });
}

export async function cleanUpPhotos(services: Services): Promise<void> {
  const cutoff = subDays(services.clock.now(), DAYS_KEPT);
  let looked = BATCH;
  while (looked === BATCH) looked = await cleanUpBatch(services, cutoff);
}
