import { MAX_PHOTOS } from '@campus-market/core/listing-labels';
import type { Photo } from '@campus-market/core/listings';
import { useState } from 'react';
import { messageOf } from '@/platform/api-error';
import { PICK_REFUSALS, type PickedPhoto as Asset, pickPhotos } from '@/platform/pick-photos';
import { shrinkPhoto } from '@/platform/shrink-photo';
import { uploadPhoto } from '@/queries/photos';

export interface Upload {
  asset: Asset;
  /** Why it failed. Unset while it is under way. */
  error?: string;
}

export interface Uploads {
  /** Photos that were picked and are not yet on the server. */
  pending: Upload[];
  /** What went wrong with the last pick. */
  notice: string | null;
  pick: (source: 'camera' | 'library', room: number) => Promise<void>;
  retry: (asset: Asset) => Promise<void>;
  discard: (asset: Asset) => void;
}

/** Photos upload as soon as they are picked, so that publishing is quick and a draft can keep them. */
export function useUploads(onUploaded: (photo: Photo) => void): Uploads {
  const [pending, setPending] = useState<Upload[]>([]);
  const [notice, setNotice] = useState<string | null>(null);

  function discard(asset: Asset): void {
    setPending((uploads) => uploads.filter((upload) => upload.asset !== asset));
  }

  function mark(asset: Asset, error?: string): void {
    setPending((uploads) => uploads.map((upload) => (upload.asset === asset ? { asset, error } : upload)));
  }

  async function send(asset: Asset): Promise<void> {
    mark(asset);
    try {
      onUploaded(await uploadPhoto(await shrinkPhoto(asset)));
      discard(asset);
    } catch (error) {
      mark(asset, messageOf(error));
    }
  }

  async function pick(source: 'camera' | 'library', room: number): Promise<void> {
    const picked = await pickPhotos(source, room);
    if (typeof picked === 'string') return setNotice(PICK_REFUSALS[picked]);
    // A browser's picker takes any number.
    const kept = picked.slice(0, room);
    setNotice(
      picked.length > room ? `A listing has at most ${MAX_PHOTOS} photos, so the rest were left out.` : null,
    );
    setPending((uploads) => [...uploads, ...kept.map((asset) => ({ asset }))]);
    // One at a time, so that they keep the order in which they were picked.
    for (const asset of kept) await send(asset);
  }

  return { pending, notice, pick, retry: send, discard };
}
