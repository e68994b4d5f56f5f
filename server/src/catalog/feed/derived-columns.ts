import { toIsbn13 } from '@campus-market/core/isbn';
import type { CategoryField } from '@campus-market/core/listing-labels';
import type { ValidListing } from '@campus-market/core/listings';
import { editionLabel } from './editions';
import { sizeKeyOf } from './sizes';

const MAX_DETAIL_LENGTH = 40;

type Details = Pick<ValidListing, CategoryField>;

/** The one line under a card's title. */
function cardDetailOf({ courseCode, edition, author, size, brand, dimensions }: Details): string | null {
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
export function derivedColumns(listing: Details): DerivedColumns {
  return {
    cardDetail: cardDetailOf(listing),
    isbn13: listing.isbn && toIsbn13(listing.isbn),
    sizeKey: listing.size && sizeKeyOf(listing.size),
  };
}
