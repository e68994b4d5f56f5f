import { TITLE_LENGTH } from '@campus-market/core/listing-labels';
import type { Hints } from '@campus-market/core/selling';
import type { Services } from '../../platform/services';
import { sql } from '../../platform/sql';
import type { Item, LikeItems } from './like-items';

type Book = Omit<Hints, 'prices'>;

/** What most of the sources say; on a tie, what was said first. */
function commonest(sources: Book[], field: keyof Book): string | null {
  const votes = new Map<string, number>();
  for (const { [field]: value } of sources) if (value) votes.set(value, (votes.get(value) ?? 0) + 1);
  return [...votes].sort(([, a], [, b]) => b - a)[0]?.[0] ?? null;
}

/** A bookstore's title can be longer than a listing's. */
function fitted(title: string): string {
  if (title.length <= TITLE_LENGTH.max) return title;
  const start = title.slice(0, TITLE_LENGTH.max - 1).toWellFormed();
  return `${start.replace(/[\s,:;]+\S*$/, '')}…`;
}

/** The bookstore's word comes first. Where it is silent, each seller who has listed the book has one vote. */
export async function knownBook(
  services: Services,
  campusId: string,
  { isbn13, title, category = 'books' }: Item,
  like: LikeItems,
): Promise<Book> {
  const assigned =
    isbn13 || category === 'books'
      ? await services.rows<Book>(sql`
          SELECT title, author, edition, course_code AS "courseCode" FROM course_books
          WHERE campus_id = ${campusId}::uuid AND ${isbn13 ? sql`isbn13 = ${isbn13}` : sql`lower(title) = lower(${title})`}
          ORDER BY course_key`)
      : [];
  const listed = [...new Map(like[isbn13 ? 'isbn' : 'title'].map((copy) => [copy.sellerId, copy])).values()];
  const known = (field: keyof Book): string | null => commonest(assigned, field) ?? commonest(listed, field);
  const knownTitle = known('title');
  return {
    title: knownTitle && fitted(knownTitle),
    author: known('author'),
    edition: known('edition'),
    courseCode: known('courseCode'),
  };
}
