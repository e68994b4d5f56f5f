import type { Photo } from '@campus-market/core/listings';
import { api } from '@/platform/api';
import { photoPart } from '@/platform/photo-part';

const UPLOAD_TIMEOUT_MS = 60_000;

/** Uploads a file of this device, as `shrinkPhoto` gives it. */
export async function uploadPhoto(uri: string): Promise<Photo> {
  const form = new FormData();
  form.append('photo', await photoPart(uri));
  return api('POST /photos', { body: form, timeout: UPLOAD_TIMEOUT_MS });
}
