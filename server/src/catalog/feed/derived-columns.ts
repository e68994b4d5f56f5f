import { toIsbn13 } from '@campus-market/core/isbn';
import type { ValidListing } from '@campus-market/core/listings';
import { sizeKeyOf } from './sizes';

const MAX_DETAIL_LENGTH = 40;
const ORDINAL_ENDINGS: Record<string, string> = { one: 'st', two: 'nd', few: 'rd' };
const ordinals = new Intl.PluralRules('en', { type: 'ordinal' });

/** "8", "8th" and "8th Edition" all read "8th ed.". */
export function editionLabel(edition: string): string {
  const number = /^(\d{1,2})\s*(?:st|nd|rd|th)?\s*(?:e|ed\.?|edition)?$/i.exec(edition)?.[1];
  return number ? `${number}${ORDINAL_ENDINGS[ordinals.select(Number(number))] ?? 'th'} ed.` : edition;
}

/** The one line under a card's title. */
function cardDetailOf({ courseCode, edition, author, size, brand, dimensions }: ValidListing): string | null {
  const book = [courseCode, edition && editionLabel(edition)].filter(Boolean).join(' · ');
  const sized = size && (/\bsize\b/i.test(size) ? size : `Size ${size}`);
  const letters = [...(book || (author ?? sized ?? brand ?? dimensions ?? ''))];
  if (letters.length > MAX_DETAIL_LENGTH) letters.splice(MAX_DETAIL_LENGTH - 1, Infinity, '…');
  return letters.join('') || null;
}

export interface DerivedColumns {
  cardDetail: string | null;
  isbn13: string | null;
  sizeKey: string | null;
}

/** Worked out once at each save, so that reading a feed page computes nothing. */
export function derivedColumns(listing: ValidListing): DerivedColumns {
  return {
    cardDetail: cardDetailOf(listing),
    isbn13: listing.isbn && toIsbn13(listing.isbn),
    sizeKey: listing.size && sizeKeyOf(listing.size),
  };
}
