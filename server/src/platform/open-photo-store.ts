import { join } from 'node:path';
import type { Alarms } from './alarms';
import { withDeadline } from './deadline';
import { ApiError } from './http/errors';
import { createFolderPhotoStore, type PhotoStore } from './photo-store';
import type { Settings } from './settings';

export async function openPhotoStore({ s3, dataDir, outsideTimeoutMs }: Settings): Promise<PhotoStore> {
  if (!s3) return createFolderPhotoStore(join(dataDir, 'photos'));
  return (await import('./photo-store-s3')).createS3PhotoStore(s3, outsideTimeoutMs);
}

/** Gives every call a deadline, and every failure a clear refusal and an alarm. */
export function guardPhotoStore(store: PhotoStore, timeoutMs: number, alarms: Alarms): PhotoStore {
  const guarded = <Result>(call: Promise<Result>): Promise<Result> =>
    withDeadline(call, timeoutMs, 'The photo store').catch((error: unknown) => {
      alarms.raise('photos', error);
      throw new ApiError(
        503,
        'storage_unavailable',
        'We cannot store or read photos just now. Try again later.',
      );
    });
  return {
    put: (key, bytes) => guarded(store.put(key, bytes)),
    get: (key) => guarded(store.get(key)),
    remove: (key) => guarded(store.remove(key)),
  };
}
