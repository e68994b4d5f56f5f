import type { CourseBook as ListedBook } from '../../platform/generated/client';
import type { Services } from '../../platform/services';
import type { Viewer } from '../feed/cards';
import type { Shopper } from '../feed/visibility';
import { type BookText, courseKeysOf } from '../search/book-identity';
import { cheapestFirst, type Copy, isOfferedCopy, readCopies, withLikelyCopies } from '../search/copies';
import { groupBooks } from '../search/group-books';
import { wordAt } from '../search/lexemes';
import { tag } from '../search/tags';

const PURCHASES_READ = 100;

/** One book that a student needs, for one course or several. */
export interface NeededBook {
  courseKeys: Set<string>;
  /** The bookstore's entry, which fixes the edition. */
  listed: ListedBook | undefined;
  /** Other students' copies on offer, cheapest first. */
  copies: Copy[];
  owned: BookText | undefined;
}

/** What the bookstore and the sellers file under these courses. */
export async function filedUnder(
  services: Services,
  shopper: Shopper,
  keys: string[],
): Promise<[ListedBook[], Copy[]]> {
  if (keys.length === 0) return [[], []];
  const { campusId } = shopper;
  return Promise.all([
    services.db.courseBook.findMany({ where: { campusId, courseKey: { in: keys } }, orderBy: { id: 'asc' } }),
    readCopies(
      services,
      shopper,
      wordAt(
        campusId,
        'title',
        keys.map((key) => tag('course', key)),
      ),
    ),
  ]);
}

async function booksInHand(services: Services, buyerId: string): Promise<BookText[]> {
  const orders = await services.db.order.findMany({
    where: { buyerId, status: { not: 'cancelled' }, returnedAt: null, listing: { category: 'books' } },
    select: {
      listing: { select: { title: true, author: true, edition: true, isbn13: true, courseCode: true } },
    },
    orderBy: { createdAt: 'desc' },
    take: PURCHASES_READ,
  });
  return orders.map(({ listing }) => listing);
}

/**
 * A course on the bookstore's list needs just the editions named there. For any other, each work that sellers
 * file under it is needed, in any edition.
 */
export async function booksNeeded(
  services: Services,
  student: Viewer & Shopper,
  keys: string[],
): Promise<NeededBook[]> {
  if (keys.length === 0) return [];
  const [[listed, filed], inHand] = await Promise.all([
    filedUnder(services, student, keys),
    booksInHand(services, student.id),
  ]);
  const unlisted = keys.filter((key) => !listed.some(({ courseKey }) => courseKey === key));
  const works = groupBooks([
    ...(await withLikelyCopies(services, student, [...listed, ...filed])),
    ...inHand,
  ]);

  const need = (books: BookText[], courseKeys: string[], entry?: ListedBook): NeededBook => ({
    courseKeys: new Set(courseKeys),
    listed: entry,
    copies: books
      .filter(isOfferedCopy)
      .filter(({ sellerId }) => sellerId !== student.id)
      .sort(cheapestFirst),
    owned: inHand.find((book) => books.includes(book)),
  });
  return works
    .flatMap((editions) => {
      const filedFor = editions
        .flat()
        .flatMap(courseKeysOf)
        .filter((key) => unlisted.includes(key));
      const required = editions.flatMap((books) => {
        const entries = listed.filter((entry) => books.includes(entry));
        const [entry] = entries;
        if (!entry) return [];
        const fitting = (entry.isbn13 ?? entry.edition) ? books : editions.flat();
        return need(fitting, [...entries.map(({ courseKey }) => courseKey), ...filedFor], entry);
      });
      return required.length > 0 ? required : need(editions.flat(), filedFor);
    })
    .filter(
      ({ courseKeys, listed: entry, copies, owned }) => courseKeys.size > 0 && (entry ?? copies[0] ?? owned),
    );
}
