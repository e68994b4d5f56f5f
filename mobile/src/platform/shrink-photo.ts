import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { PickedPhoto } from './pick-photos';

/** The server keeps nothing larger. */
const LONG_EDGE = 1600;
const QUALITY = 0.85;
const READ_BY_SERVER = /^image\/(jpeg|png|webp|hei[cf]|avif|gif)$/;

/** Gives the address of a file to upload. What this device cannot open, such as a 10-bit HEIC, goes as it is. */
export async function shrinkPhoto({
  uri,
  width,
  height,
  mimeType = 'image/jpeg',
}: PickedPhoto): Promise<string> {
  const longEdge = Math.max(width, height);
  if (longEdge <= LONG_EDGE && READ_BY_SERVER.test(mimeType)) return uri;
  try {
    const resized = await ImageManipulator.manipulate(uri)
      .resize({ [width >= height ? 'width' : 'height']: Math.min(longEdge, LONG_EDGE) })
      .renderAsync();
    // A JPEG would turn a cut-out's clear background black.
    const format = /jpeg|hei/.test(mimeType) ? SaveFormat.JPEG : SaveFormat.PNG;
    return (await resized.saveAsync({ format, compress: QUALITY })).uri;
  } catch {
    return uri;
  }
}
