import type { Photo } from '@campus-market/core/listings';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { ImagePickerAsset } from 'expo-image-picker';
import { sendPhoto } from '@/queries/photos';
import { photoPart } from './photo-part';

/** The server keeps nothing larger. */
const LONG_EDGE = 1600;
const QUALITY = 0.85;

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
  return sendPhoto(await photoPart(await shrink(asset)));
}
