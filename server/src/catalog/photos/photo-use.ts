import type { Tx } from '../../platform/database';
import { invalidField } from '../../platform/http/errors';
import type { Services } from '../../platform/services';

/** Keeps the photos from the clean-up, and gives the first one's thumbhash. */
export async function claimPhotos(tx: Tx, ownerId: string, ids: string[]): Promise<string> {
  const owned = await tx.photo.updateManyAndReturn({
    where: { id: { in: ids }, ownerId },
    data: { unusedSince: null },
    select: { id: true, thumbhash: true },
  });
  const cover = owned.find((photo) => photo.id === ids[0]);
  if (!cover || owned.length < ids.length) {
    throw invalidField('photos', 'A photo is no longer on the server. Add it again.', 'photo_not_found');
  }
  return cover.thumbhash;
}

/** Hands the photos to the clean-up, which keeps any that another listing or an order still shows. */
export async function releasePhotos(services: Services, tx: Tx, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  await tx.photo.updateMany({ where: { id: { in: ids } }, data: { unusedSince: services.clock.now() } });
}
