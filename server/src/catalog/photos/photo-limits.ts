import type { Metadata } from 'sharp';

const LONGEST_SIDE = 16_384;

/**
 * The most megapixels of each kind that keep the decoder under 400 MB. An ordinary JPEG or PNG is read
 * a few rows at a time; every other kind is held whole.
 */
function limitOf(header: Metadata): [kind: string, megapixels: number] | null {
  const deep = header.depth !== 'uchar';
  switch (header.format) {
    case 'jpeg':
      if (!header.isProgressive) return ['A photo', 64];
      return ['A progressive JPEG like this', header.chromaSubsampling === '4:2:0' ? 50 : 25];
    case 'png':
      if (deep) return ['A 16-bit PNG', 12];
      return header.isProgressive ? ['An interlaced PNG', 25] : ['A photo', 64];
    case 'heif':
      if (header.compression === 'av1') return deep ? ['A 10-bit AVIF', 6] : ['An AVIF', 12];
      return deep ? ['A 10-bit HEIC', 12] : ['A HEIC', 25];
    case 'webp':
      return ['A WebP', 50];
    case 'gif':
      return ['A GIF', 25];
    default:
      return null;
  }
}

export interface Refused {
  refusal: [status: 413 | 422, code: 'photo_too_large' | 'photo_unreadable', message: string];
}

export const UNREADABLE: Refused = {
  refusal: [422, 'photo_unreadable', 'That file is not a whole JPEG, PNG, WebP, HEIC, AVIF or GIF photo.'],
};

const tooLarge = (message: string): Refused => ({ refusal: [413, 'photo_too_large', message] });

/** Judges a file by its header, so that an oversized or foreign one costs no memory. */
export function refusalOf(header: Metadata): Refused | null {
  const limit = limitOf(header);
  if (!limit) return UNREADABLE;
  const [kind, megapixels] = limit;
  // Phones round down: a "64 MP" camera writes 9248 × 6944.
  if (Math.floor((header.width * header.height) / 1_000_000) > megapixels)
    return tooLarge(`${kind} can have at most ${megapixels} megapixels.`);
  if (Math.max(header.width, header.height) > LONGEST_SIDE)
    return tooLarge(`A photo can be at most ${LONGEST_SIDE.toLocaleString('en')} pixels long.`);
  return null;
}
