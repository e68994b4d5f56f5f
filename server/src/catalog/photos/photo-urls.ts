import type { Photo } from '@campus-market/core/listings';

/** The names of a photo's two files, in the store and under /photos alike. */
export function photoFiles(id: string): { full: string; thumb: string } {
  return { full: `${id}.jpg`, thumb: `${id}.webp` };
}

export function photoOf(id: string): Photo {
  const { full, thumb } = photoFiles(id);
  return { id, url: `/photos/${full}`, thumbUrl: `/photos/${thumb}` };
}

/**
 * A photo as the two sides of an order or a dispute see it, also once the campus no longer can.
 * The record's id, which only they and the admin know, is the key.
 */
export function privatePhotoOf(id: string, recordId: string): Photo {
  const { url, thumbUrl } = photoOf(id);
  return { id, url: `${url}?for=${recordId}`, thumbUrl: `${thumbUrl}?for=${recordId}` };
}
