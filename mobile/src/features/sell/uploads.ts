import { DAY_MS } from '@campus-market/core/day';
import { onlineManager } from '@tanstack/react-query';
import { accountStorage } from '@/platform/account-storage';
import { isApiError, messageOf } from '@/platform/api-error';
import { keptPhotos } from '@/platform/kept-photos';
import { newId } from '@/platform/new-id';
import type { PickedPhoto } from '@/platform/pick-photos';
import { currentSession } from '@/platform/session';
import { shrinkPhoto } from '@/platform/shrink-photo';
import { createStore, useStore } from '@/platform/store';
import { type UploadedPhoto, uploadPhoto } from '@/queries/photos';
import type { FormPhoto } from './form-values';

const NAME = 'sell-uploads';
/** The server keeps a photo that no listing shows for a week. */
const RESEND_AFTER_MS = 6 * DAY_MS;
const GONE = { message: 'It is no longer available. Remove it, and add it again.', canRetry: false };

export interface Upload {
  /** The file on this device. */
  uri?: string;
  photo?: UploadedPhoto;
  sentAt?: number;
  problem?: { message: string; canRetry: boolean };
}

type Uploads = Record<string, Upload>;

const uploads = createStore<Uploads>({});
// Two lines, so that every photo is safe on the device while the first is still on its way.
let keeping: Promise<unknown> = Promise.resolve();
let sending: Promise<unknown> = Promise.resolve();

function update(id: string, changes: Upload): void {
  uploads.set({ ...uploads.get(), [id]: { ...uploads.get()[id], ...changes } });
}

function send(id: string, token = currentSession()?.token): void {
  update(id, { problem: undefined });
  sending = sending.then(async () => {
    const uri = uploads.get()[id]?.uri;
    const stillWanted = (): boolean => id in uploads.get() && currentSession()?.token === token;
    if (!uri || !stillWanted()) return;
    try {
      const photo = await uploadPhoto(uri, { find: 'isbn' });
      if (!stillWanted()) return;
      update(id, { photo, sentAt: Date.now() });
      // If this is not saved, the photo is only sent once more.
      void accountStorage.setItem(NAME, JSON.stringify(uploads.get())).catch(() => {});
    } catch (error) {
      const hopeless = isApiError(error, 'photo_unreadable') || isApiError(error, 'photo_too_large');
      if (stillWanted()) update(id, { problem: { message: messageOf(error), canRetry: !hopeless } });
      if (isApiError(error, 'offline')) whenOnline(() => uploads.get()[id]?.problem && send(id, token));
    }
  });
}

function whenOnline(act: () => unknown): void {
  const stop = onlineManager.subscribe((online) => {
    if (!online) return;
    stop();
    act();
  });
}

/** Photos upload as soon as they are picked, in that order, whichever screen is open. */
export function startUploads(picked: PickedPhoto[]): FormPhoto[] {
  const token = currentSession()?.token;
  return picked.map((asset) => {
    const id = newId();
    update(id, { uri: asset.uri });
    keeping = keeping.then(async () => {
      const uri = await shrinkPhoto(asset);
      if (!(id in uploads.get())) return;
      // On a full device the upload still goes ahead.
      await keptPhotos.keep(id, uri).catch(() => {});
      update(id, { uri });
      send(id, token);
    });
    return { id };
  });
}

/** After a restart: carries on with the photos that the drafts hold, and forgets all others. */
export async function resumeUploads(photos: FormPhoto[]): Promise<void> {
  const sent = await accountStorage
    .getItem(NAME)
    .then((json) => JSON.parse(json ?? '{}') as Uploads)
    .catch((): Uploads => ({}));
  const ids = photos.filter((photo) => !('url' in photo)).map(({ id }) => id);
  uploads.set({});
  for (const id of ids) {
    const uri = await keptPhotos.addressOf(id).catch(() => undefined);
    const { photo, sentAt = 0 } = sent[id] ?? {};
    const resend = uri && Date.now() - sentAt > RESEND_AFTER_MS;
    update(id, resend ? { uri } : { uri, photo, sentAt, problem: photo ? undefined : GONE });
    if (resend) send(id);
  }
  await keptPhotos.eraseAllBut(ids).catch(() => {});
}

export const retryUpload = (photo: FormPhoto): void => send(photo.id);

export const markGone = (photo: FormPhoto): void => update(photo.id, { problem: GONE });

export function cancelUploads(photos: FormPhoto[]): void {
  const kept = Object.entries(uploads.get()).filter(([id]) => !photos.some((photo) => photo.id === id));
  uploads.set(Object.fromEntries(kept));
}

function uploadOf(all: Uploads, photo: FormPhoto): Upload {
  return { ...('url' in photo && { photo }), ...all[photo.id] };
}

export function serverIdOf(photo: FormPhoto): string | undefined {
  return uploadOf(uploads.get(), photo).photo?.id;
}

/** How far each photo has got, in the same order. */
export function useUploads(photos: FormPhoto[]): Upload[] {
  const all = useStore(uploads);
  return photos.map((photo) => uploadOf(all, photo));
}
