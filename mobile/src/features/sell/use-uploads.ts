import { MAX_PHOTOS } from '@campus-market/core/listing-labels';
import type { Photo } from '@campus-market/core/listings';
import * as ImagePicker from 'expo-image-picker';
import { useState } from 'react';
import { messageOf } from '@/platform/api-error';
import { uploadPhoto } from './upload-photo';

const CAMERA_DENIED = 'Camera access is off. Choose from your library, or allow the camera in Settings.';
const UNREADABLE = "That couldn't be opened as a photo. Choose a JPEG, PNG, WebP or HEIC.";

type Asset = ImagePicker.ImagePickerAsset;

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

async function launch(source: 'camera' | 'library', room: number): Promise<Asset[] | { refusal: string }> {
  if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
    return { refusal: CAMERA_DENIED };
  }
  const { assets } = await (source === 'camera'
    ? ImagePicker.launchCameraAsync()
    : ImagePicker.launchImageLibraryAsync({
        allowsMultipleSelection: true,
        orderedSelection: true,
        selectionLimit: room,
      }));
  return assets ?? [];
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
      onUploaded(await uploadPhoto(asset));
      discard(asset);
    } catch (error) {
      mark(asset, messageOf(error));
    }
  }

  async function pick(source: 'camera' | 'library', room: number): Promise<void> {
    const picked = await launch(source, room).catch(() => ({ refusal: UNREADABLE }));
    if ('refusal' in picked) return setNotice(picked.refusal);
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
