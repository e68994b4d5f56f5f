import { readFile } from 'node:fs/promises';
import pLimit from 'p-limit';
import sharp, { type Metadata, type OutputInfo, type Sharp } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';
import { heicAsJpeg } from './decode-heic';
import { refusalOf, type Refused, UNREADABLE } from './photo-limits';
import { readIsbn } from './read-isbn';

const FULL_SIDE = 1600;
const THUMB_SIDE = 400;
const HASHED_SIDE = 32;
const PHONE_PHOTO_PIXELS = 13_000_000;
const TIME_LIMIT_SECONDS = 60;
const JPEG_END = Buffer.from([0xff, 0xd9]);

// Each upload is read once, so a cache would only hold memory and keep deleted files open.
sharp.cache(false);

interface RenderedPhoto {
  full: Uint8Array;
  thumb: Uint8Array;
  thumbhash: string;
  isbn: string | undefined;
}

export interface ReceivedPhoto {
  path: string;
  findIsbn?: boolean;
}

export type Rendering = RenderedPhoto | Refused;

interface Pixels {
  data: Buffer;
  info: OutputInfo;
}

function shrink(input: string | Uint8Array, failOn: 'error' | 'warning' = 'error'): Promise<Pixels> {
  return sharp(input, { failOn, autoOrient: true })
    .timeout({ seconds: TIME_LIMIT_SECONDS })
    .resize(FULL_SIDE, FULL_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
}

async function pixelsOf(path: string, { format, compression, icc }: Metadata): Promise<Pixels> {
  if (compression === 'hevc') return shrink(await heicAsJpeg(path, FULL_SIDE, icc));
  if (format !== 'jpeg') return shrink(path);
  // Some apps leave off a JPEG's closing mark. If no pixel is missing, it reads without a warning once that is back.
  return shrink(path).catch(async () => shrink(Buffer.concat([await readFile(path), JPEG_END]), 'warning'));
}

const oneAtATime = pLimit(1);

async function decode(path: string): Promise<Pixels | Refused> {
  const header = await sharp(path, { limitInputPixels: false, failOn: 'error' }).metadata();
  const { format, isProgressive, width, height } = header;
  const lightUpTo = format === 'jpeg' && !isProgressive ? PHONE_PHOTO_PIXELS : FULL_SIDE ** 2;
  const light = format !== 'heif' && width * height <= lightUpTo;
  return refusalOf(header) ?? (light ? pixelsOf(path, header) : oneAtATime(pixelsOf, path, header));
}

/** Both files are made from bare pixels, so no metadata of the upload can reach them. */
export async function renderPhoto({ path, findIsbn }: ReceivedPhoto): Promise<Rendering> {
  const decoded = await decode(path).catch(() => UNREADABLE);
  if ('refusal' in decoded) return decoded;
  const { data, info } = decoded;
  const pixels = (): Sharp =>
    sharp(data, { raw: { width: info.width, height: info.height, channels: info.channels } });
  const [full, thumb, tiny] = await Promise.all([
    pixels().jpeg({ quality: 80 }).toBuffer(),
    pixels().resize(THUMB_SIDE, THUMB_SIDE).webp({ quality: 70, effort: 2 }).toBuffer(),
    pixels().resize(HASHED_SIDE, HASHED_SIDE).ensureAlpha().raw().toBuffer(),
  ]);
  const thumbhash = Buffer.from(rgbaToThumbHash(HASHED_SIDE, HASHED_SIDE, tiny)).toString('base64');
  const isbn = findIsbn ? await readIsbn(pixels()) : undefined;
  return { full, thumb, thumbhash, isbn };
}
