import type { Photo } from '@campus-market/core/listings';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { ImagePickerAsset } from 'expo-image-picker';
import { http } from '@/platform/http';
import { photoPart } from './photo-part';

/** The server keeps nothing larger. */
const LONG_EDGE = 1600;
const QUALITY = 0.85;
const UPLOAD_TIMEOUT_MS = 60_000;

/** A browser gives a HEIC no size, so it goes as it is, and the server reads it. */
async function shrink({ uri, width, height, mimeType }: ImagePickerAsset): Promise<string> {
  if (Math.max(width, height) <= LONG_EDGE) return uri;
  const resized = await ImageManipulator.manipulate(uri)
    .resize(width >= height ? { width: LONG_EDGE } : { height: LONG_EDGE })
    .renderAsync();
  // A JPEG would turn a cut-out's clear background black.
  const format = mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
  return (await resized.saveAsync({ format, compress: QUALITY })).uri;
}

export async function uploadPhoto(asset: ImagePickerAsset): Promise<Photo> {
  const form = new FormData();
  form.append('photo', await photoPart(await shrink(asset)));
  return (await http.postForm<Photo>('/photos', form, { timeout: UPLOAD_TIMEOUT_MS })).data;
}
