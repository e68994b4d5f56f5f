import sharp, { type Sharp } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';
import { ApiError } from '../platform/http/errors';
import { decodeHeic } from './decode-heic';

const MAX_MEGAPIXELS = 64;
const FULL_SIDE = 1600;
const THUMB_SIDE = 400;
const HASHED_SIDE = 32;

// Each upload is read once, so a cache would only hold memory and keep deleted files open.
sharp.cache(false);

export interface RenderedPhoto {
  full: Buffer;
  thumb: Buffer;
  thumbhash: string;
}

function unreadable(): ApiError {
  return new ApiError(422, 'photo_unreadable', 'That file is not a whole JPEG, PNG, WebP or HEIC photo.');
}

/** Reads only the header before deciding, so an oversized or foreign file costs no memory. */
async function open(path: string): Promise<Sharp> {
  const image = sharp(path, { limitInputPixels: false, failOn: 'error', autoOrient: true });
  const { format, compression, width, height } = await image.metadata();
  const isHeic = format === 'heif' && compression === 'hevc';
  if (!isHeic && !['jpeg', 'png', 'webp'].includes(format)) throw unreadable();
  if (width * height > MAX_MEGAPIXELS * 1_000_000) {
    throw new ApiError(413, 'photo_too_large', `A photo can have at most ${MAX_MEGAPIXELS} megapixels.`);
  }
  if (!isHeic) return image;
  const pixels = await decodeHeic(path);
  return sharp(pixels.data, { raw: { width: pixels.width, height: pixels.height, channels: 4 } });
}

/** Both files are made from bare pixels, so no metadata of the upload can reach them. */
export async function renderPhoto(path: string): Promise<RenderedPhoto> {
  const { data, info } = await open(path)
    .then((image) =>
      image
        .resize(FULL_SIDE, FULL_SIDE, { fit: 'inside', withoutEnlargement: true })
        .flatten({ background: 'white' })
        .toColourspace('srgb')
        .raw()
        .toBuffer({ resolveWithObject: true }),
    )
    .catch((error: unknown) => {
      throw error instanceof ApiError ? error : unreadable();
    });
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
