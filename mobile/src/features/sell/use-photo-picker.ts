import { useState } from 'react';
import { PICK_REFUSALS, type PickedPhoto, type PhotoSource, pickPhotos } from '@/platform/pick-photos';

export interface PhotoPicker {
  /** What went wrong with the last pick. */
  notice: string | undefined;
  cameraDenied: boolean;
  pick: (source: PhotoSource, limit: number, pastLimit: string) => Promise<PickedPhoto[]>;
}

export function usePhotoPicker(): PhotoPicker {
  const [notice, setNotice] = useState<string>();

  async function pick(source: PhotoSource, limit: number, pastLimit: string): Promise<PickedPhoto[]> {
    const picked = await pickPhotos(source, limit);
    if (typeof picked === 'string') {
      setNotice(PICK_REFUSALS[picked]);
      return [];
    }
    setNotice(picked.length > limit ? `${pastLimit}, so the rest were left out.` : undefined);
    return picked.slice(0, limit);
  }

  return { notice, cameraDenied: notice === PICK_REFUSALS.camera_denied, pick };
}
