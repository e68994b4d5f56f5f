import type { Photo } from '@campus-market/core/listings';
import { api } from '@/platform/api';

const UPLOAD_TIMEOUT_MS = 60_000;

export function sendPhoto(file: Blob): Promise<Photo> {
  const form = new FormData();
  form.append('photo', file);
  return api('POST /photos', { body: form, timeout: UPLOAD_TIMEOUT_MS });
}
