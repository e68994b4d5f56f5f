import type { Photo } from '@campus-market/core/listings';

/** The names of a photo's two files, in the store and under /photos alike. */
export function photoFiles(id: string): { full: string; thumb: string } {
  return { full: `${id}.jpg`, thumb: `${id}.webp` };
}

export function photoOf(id: string): Photo {
  const { full, thumb } = photoFiles(id);
  return { id, url: `/photos/${full}`, thumbUrl: `/photos/${thumb}` };
}
