import {
  type BookText,
  headingsOf,
  headingsToSearch,
  type Identity,
  identityOf,
  isSameWork,
} from './book-identity';
import { fileUnder } from './file-under';

const DESCRIPTIONS_COMPARED = 5;

interface Group<Book> {
  books: Book[];
  identities: Identity[];
  edition: string | null;
  hasIsbn: boolean;
}

const detailOf = ({ edition, hasIsbn, identities }: Group<unknown>): number =>
  (edition ? 4 : 0) + (hasIsbn ? 2 : 0) + (identities.some(({ surnames }) => surnames.length > 0) ? 1 : 0);

const textOf = ({ isbn13, title, author, edition, courseCode }: BookText): string =>
  JSON.stringify([isbn13, title, author, edition, courseCode]);

/** Where one copy of an ISBN names its author, that speaks for the copies that do not. */
function groupOf<Book extends BookText>(books: Book[]): Group<Book> {
  const read = new Map<string, Identity>();
  const signed: Identity[] = [];
  let edition: string | null = null;
  for (const book of books) {
    if (edition && signed.length >= DESCRIPTIONS_COMPARED) break;
    const text = textOf(book);
    if (read.has(text)) continue;
    const identity = identityOf(book);
    read.set(text, identity);
    if (identity.surnames.length > 0) signed.push(identity);
    edition ??= identity.edition;
  }
  const identities = (signed.length > 0 ? signed : [...read.values()]).slice(0, DESCRIPTIONS_COMPARED);
  return { books, identities, edition, hasIsbn: books.some(({ isbn13 }) => isbn13 !== null) };
}

function groupByIsbn<Book extends BookText>(books: Book[]): Group<Book>[] {
  const groups = new Map<string, Book[]>();
  for (const book of books) fileUnder(groups, book.isbn13 ?? textOf(book), book);
  return [...groups.values()].map(groupOf);
}

const areOneWork = (a: Group<unknown>, b: Group<unknown>): boolean =>
  a.identities.some((one) => b.identities.some((other) => isSameWork(one, other)));

/**
 * Sorts books into works, and each work into its editions. A book is known by its ISBN, or by its title, author
 * and edition. One with blanks joins another only if no second one fits as well: the shelf does not guess.
 */
export function groupBooks<Book extends BookText>(books: Book[]): Book[][][] {
  const works: Group<Book>[][] = [];
  const index = new Map<string, Group<Book>[][]>();
  for (const group of groupByIsbn(books).sort((a, b) => detailOf(b) - detailOf(a))) {
    const near = new Set(
      group.identities.flatMap(headingsToSearch).flatMap((heading) => index.get(heading) ?? []),
    );
    const related = [...near].filter((editions) => editions.some((known) => areOneWork(known, group)));
    const fitting = related
      .flat()
      .filter((known) =>
        group.edition ? known.edition === group.edition : !(known.hasIsbn && group.hasIsbn),
      );
    const [home, rival] =
      fitting.length > 1 ? fitting.filter((known) => !known.edition && !known.hasIsbn) : fitting;
    if (home && !rival) {
      home.books.push(...group.books);
      home.hasIsbn ||= group.hasIsbn;
      continue;
    }
    const onlyRelated = related.length === 1 ? related[0] : undefined;
    const work = onlyRelated ?? [];
    if (!onlyRelated) works.push(work);
    work.push(group);
    for (const heading of new Set(group.identities.flatMap(headingsOf))) fileUnder(index, heading, work);
  }
  return works.map((editions) => editions.map((edition) => edition.books));
}
