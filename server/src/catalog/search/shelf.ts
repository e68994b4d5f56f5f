import { courseKeyOf, coursesNamed } from '@campus-market/core/courses';
import type { TradeMode } from '@campus-market/core/listing-labels';
import type { Shelf, ShelfQuery } from '@campus-market/core/search';
import type { Services } from '../../platform/services';
import { editionLabel } from '../feed/editions';
import type { Shopper } from '../feed/visibility';
import { photoOf } from '../photos/photo-urls';
import { type BookText, courseKeysOf } from './book-identity';
import { cheapestFirst, isOfferedCopy, readCopies, withLikelyCopies } from './copies';
import { groupBooks } from './group-books';
import { wordAt } from './lexemes';
import { courseGuards, type Question, questionOf } from './question';
import { isKindWord } from './tags';
import { wordsOf } from './words';

const EDITIONS_SHOWN = 12;

type Edition = Shelf['editions'][number];

function shelved(books: BookText[]): Edition[] {
  const copies = books.filter(isOfferedCopy).sort(cheapestFirst);
  const [cheapest] = copies;
  if (!cheapest) return [];
  const known = (field: 'author' | 'edition' | 'isbn13'): string | null =>
    [...copies, ...books].find((book) => book[field])?.[field] ?? null;
  const lowest = (mode: TradeMode): Edition['buy'] => {
    const copy = copies.find((one) => one.mode === mode);
    return copy ? { listingId: copy.id, priceCents: copy.priceCents } : null;
  };
  const edition = known('edition');
  return [
    {
      title: (copies.find(({ isbn13 }) => isbn13) ?? cheapest).title,
      author: known('author'),
      edition: edition && editionLabel(edition),
      isbn: known('isbn13'),
      copies: copies.length,
      thumbUrl: photoOf(cheapest.cover).thumbUrl,
      buy: lowest('sale'),
      rent: lowest('rent'),
    },
  ];
}

/** Every word must name the book: one that is only in a description puts nothing on the shelf. */
function namingQuery(campusId: string, question: Question): string {
  const names = question.readings.map(({ word, forms, isPrefix }) =>
    wordAt(campusId, 'title', forms, isPrefix && question.courses.length === 0 ? word : undefined),
  );
  return [...names, ...courseGuards(campusId, question)].join('&');
}

/** The books that a course, an ISBN or a title names, by edition, with every copy however it was described. */
export async function bookShelf(services: Services, shopper: Shopper, query: ShelfQuery): Promise<Shelf> {
  const { campusId } = shopper;
  const words = wordsOf(query.q).filter((word) => !isKindWord(word));
  if (words.length === 0) return { label: null, editions: [] };
  const question = questionOf(words);
  const courseKey = courseKeyOf(words.join(''));
  const [listed, copies] = await Promise.all([
    services.db.courseBook.findMany({
      where: { campusId, ...(question.isbn ? { isbn13: question.isbn } : { courseKey }) },
    }),
    readCopies(services, shopper, namingQuery(campusId, question), query),
  ]);
  const named = new Set<BookText & { id: string }>([...listed, ...copies]);
  const isNamed = (book: BookText): boolean => (named as Set<BookText>).has(book);
  const editions = groupBooks(await withLikelyCopies(services, shopper, [...named], query))
    .flat()
    .filter((books) => books.some(isNamed))
    .flatMap(shelved)
    .sort((a, b) => b.copies - a.copies)
    .slice(0, EDITIONS_SHOWN);
  if (editions.length === 0) return { label: null, editions };

  const filed = [...named].find((book) => courseKeysOf(book).includes(courseKey));
  const course = coursesNamed(filed?.courseCode ?? '').find((code) => courseKeyOf(code) === courseKey);
  return { label: question.isbn ? `ISBN ${question.isbn}` : (course ?? `“${query.q.trim()}”`), editions };
}
