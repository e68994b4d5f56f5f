import type { Condition, TradeMode } from '@campus-market/core/listing-labels';
import type { Filters } from '@campus-market/core/search';
import type { Services } from '../../platform/services';
import { sql } from '../../platform/sql';
import { allOf, refinementsOf, scopeOf, unseen } from '../feed/filters';
import type { Shopper } from '../feed/visibility';
import { bookTerm, type BookText } from './book-identity';
import { wordAt } from './lexemes';

const COPIES_READ = 1000;
const TITLES_FOLLOWED = 100;

export interface Copy extends BookText {
  id: string;
  sellerId: string;
  mode: TradeMode;
  condition: Condition;
  priceCents: number;
  cover: string;
  /** Visible and within the filters. Any other copy still tells which ISBN is which book, and for what course. */
  isOffered: boolean;
}

export const isOfferedCopy = (book: BookText): book is Copy => 'isOffered' in book && book.isOffered === true;

export const cheapestFirst = (a: Copy, b: Copy): number =>
  a.priceCents - b.priceCents || a.id.localeCompare(b.id);

export async function readCopies(
  services: Services,
  shopper: Shopper,
  tsquery: string,
  filters: Filters = {},
): Promise<Copy[]> {
  const isOffered = allOf(scopeOf(shopper, filters), refinementsOf(shopper, filters));
  const copies = sql`
    SELECT id, seller_id AS "sellerId", title, author, edition, isbn13, course_code AS "courseCode", mode, condition,
      price_cents AS "priceCents", photos[1] AS cover, (${isOffered}) IS TRUE AS "isOffered"
    FROM (SELECT * FROM listings WHERE status = 'active' AND search @@ ${unseen(tsquery, 'tsquery')} OFFSET 0) l
    WHERE campus_id = ${unseen(shopper.campusId, 'uuid')} AND category = 'books'
    ORDER BY "isOffered" DESC, price_cents, id LIMIT ${unseen(COPIES_READ, 'int')}`;
  // One row of JSON costs the driver less than hundreds of rows.
  const [found] = await services.rows<{ copies: Copy[] }>(
    sql`SELECT to_json(ARRAY(SELECT copy FROM (${copies}) copy)) AS copies`,
  );
  return found?.copies ?? [];
}

/** The books, and every listing that may be another copy of one: it has the same ISBN or the same title. */
export async function withLikelyCopies(
  services: Services,
  shopper: Shopper,
  books: (BookText & { id: string })[],
  filters: Filters = {},
): Promise<BookText[]> {
  const read = async (terms: (string | null)[]): Promise<Copy[]> => {
    const distinct = [...new Set(terms.filter((term) => term !== null))].slice(0, TITLES_FOLLOWED);
    return distinct.length > 0
      ? readCopies(services, shopper, wordAt(shopper.campusId, 'title', distinct), filters)
      : [];
  };
  // Read apart, so that a title as common as "Calculus" cannot crowd out the copies of an ISBN.
  const titles = [...new Set(books.map(({ title }) => title))];
  const others = await Promise.all([read(books.map(({ isbn13 }) => isbn13)), read(titles.map(bookTerm))]);
  return [...new Map([...others.flat(), ...books].map((book) => [book.id, book])).values()];
}
