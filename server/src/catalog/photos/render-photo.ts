import sharp, { type OutputInfo, type Sharp } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';
import { decodeHeic } from './decode-heic';

const MAX_MEGAPIXELS = 64;
const FULL_SIDE = 1600;
const THUMB_SIDE = 400;
const HASHED_SIDE = 32;

// Each upload is read once, so a cache would only hold memory and keep deleted files open.
sharp.cache(false);

interface RenderedPhoto {
  full: Uint8Array;
  thumb: Uint8Array;
  thumbhash: string;
}

interface Refused {
  refusal: [status: 413 | 422, code: 'photo_too_large' | 'photo_unreadable', message: string];
}

export type Rendering = RenderedPhoto | Refused;

const UNREADABLE: Refused = {
  refusal: [422, 'photo_unreadable', 'That file is not a whole JPEG, PNG, WebP or HEIC photo.'],
};
const TOO_LARGE: Refused = {
  refusal: [413, 'photo_too_large', `A photo can have at most ${MAX_MEGAPIXELS} megapixels.`],
};

/** Reads only the header before deciding, so an oversized or foreign file costs no memory. */
async function decode(path: string): Promise<{ data: Buffer; info: OutputInfo } | Refused> {
  const image = sharp(path, { limitInputPixels: false, failOn: 'error', autoOrient: true });
  const { format, compression, width, height } = await image.metadata();
  const isHeic = format === 'heif' && compression === 'hevc';
  if (!isHeic && !['jpeg', 'png', 'webp'].includes(format)) return UNREADABLE;
  if (width * height > MAX_MEGAPIXELS * 1_000_000) return TOO_LARGE;

  const heic = isHeic && (await decodeHeic(path));
  return (heic ? sharp(heic.data, { raw: { width: heic.width, height: heic.height, channels: 4 } }) : image)
    .resize(FULL_SIDE, FULL_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
}

/** Both files are made from bare pixels, so no metadata of the upload can reach them. */
export async function renderPhoto(path: string): Promise<Rendering> {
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
  return { full, thumb, thumbhash };
}
