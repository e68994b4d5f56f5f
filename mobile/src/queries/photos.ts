import type { Reply, Sent } from '@campus-market/core/api/types';
import { api } from '@/platform/api';
import { isApiError } from '@/platform/api-error';
import { photoPart } from '@/platform/photo-part';

const UPLOAD_TIMEOUT_MS = 60_000;

export type UploadedPhoto = Reply<'POST /photos'>;

/** Uploads a file of this device, as `shrinkPhoto` gives it. */
export async function uploadPhoto(
  uri: string,
  query?: Sent<'POST /photos', 'query'>,
): Promise<UploadedPhoto> {
  const form = new FormData();
  form.append('photo', await photoPart(uri));
  return api('POST /photos', { body: form, query, timeout: UPLOAD_TIMEOUT_MS });
}

/** An image that fails to load does not say whether the network or the photo is to blame. */
export function isPhotoGone(id: string): Promise<boolean> {
  return api('GET /photos/:file', { params: { file: `${id}.webp` } }).then(
    () => false,
    (error: unknown) => isApiError(error, 'not_found'),
  );
}
