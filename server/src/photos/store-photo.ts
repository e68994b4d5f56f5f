import type { Photo } from '@campus-market/core/listings';
import pLimit from 'p-limit';
import type { Services } from '../platform/services';
import { photoFiles, photoOf } from './photo-urls';

// Uploads wait on disk, and only this many are ever in memory as pixels.
const inTurn = pLimit(2);

export async function storePhoto(services: Services, ownerId: string, path: string): Promise<Photo> {
  // Loading sharp takes longer than the rest of the server's start.
  const { renderPhoto } = await import('./render-photo');
  const { full, thumb, thumbhash } = await inTurn(() => renderPhoto(path));
  const now = services.clock.now();
  // The row comes first: if writing a file fails, the clean-up still finds what was left.
  const { id } = await services.db.photo.create({
    data: { ownerId, thumbhash, unusedSince: now, createdAt: now },
  });
  const files = photoFiles(id);
  await Promise.all([services.photoStore.put(files.full, full), services.photoStore.put(files.thumb, thumb)]);
  return photoOf(id);
}
