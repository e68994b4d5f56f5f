import { courseKeyOf, coursesNamed } from '@campus-market/core/courses';
import { editionNumber } from '../feed/editions';
import { labelledFacts } from './tags';
import { keyWords, mainTitle, wordsOf } from './words';

/** A book as a seller or the bookstore describes it. */
export interface BookText {
  title: string;
  author: string | null;
  edition: string | null;
  isbn13: string | null;
  courseCode: string | null;
}

interface Identity {
  name: string;
  fullName: string;
  edition: string | null;
  authorWords: string[];
  surnames: string[];
  courses: string[];
}

const MAX_NAME_LENGTH = 100;
const DESCRIPTIONS_COMPARED = 5;
const NOT_A_NAME = new Set(['et', 'al', 'jr', 'sr', 'dr', 'ii', 'iii', 'phd']);

/** A title's words, and apart from them the edition that it states, as "Calculus 8e" does. */
function readTitle(title: string): { name: string; edition: number | null } {
  const words = wordsOf(title).filter((word) => word !== 'textbook');
  const stated = labelledFacts(words).find(({ facet }) => facet === 'edition');
  const valueAt = stated?.valueAt ?? words.findIndex((word) => /^\d+e$/.test(word));
  const rest = words.filter((_, at) => at !== valueAt && at !== stated?.labelAt);
  const name = [...keyWords(rest).join('_')].slice(0, MAX_NAME_LENGTH).join('');
  return { name, edition: editionNumber(words[valueAt] ?? '') };
}

export function editionOf({
  title,
  edition,
}: {
  title?: string | null;
  edition?: string | null;
}): string | null {
  const number = edition ? editionNumber(edition) : readTitle(title ?? '').edition;
  return number?.toString() ?? (wordsOf(edition ?? '').join('_') || null);
}

/** The indexed term that all copies of a title share, whatever their subtitle and edition. */
export function bookTerm(title: string): string {
  return `=book=${readTitle(mainTitle(title)).name}`;
}

function identityOf(book: BookText): Identity {
  const authors = (book.author ?? '')
    .split(/[,;&/]| and /)
    .map((author) => wordsOf(author).filter((word) => word.length > 1 && !NOT_A_NAME.has(word)));
  return {
    name: readTitle(mainTitle(book.title)).name,
    fullName: readTitle(book.title.replace(/\(.*/s, '')).name,
    edition: editionOf(book),
    authorWords: authors.flat(),
    surnames: authors.flatMap((words) => words.slice(-1)),
    courses: coursesNamed(book.courseCode ?? '').map(courseKeyOf),
  };
}

/** A blank author contradicts nothing. A blank subtitle needs the author or the course to agree. */
function isSameWork(a: Identity, b: Identity): boolean {
  const hasSameName = a.fullName === b.fullName;
  const lacksSubtitle = a.fullName === b.name || b.fullName === a.name;
  if (!hasSameName && !lacksSubtitle) return false;
  const names = (one: Identity, other: Identity): boolean =>
    one.surnames.some((name) => other.authorWords.includes(name));
  const sharesAuthor = names(a, b) || names(b, a);
  if (!sharesAuthor && a.surnames.length > 0 && b.surnames.length > 0) return false;
  return hasSameName || sharesAuthor || a.courses.some((course) => b.courses.includes(course));
}

interface Group<Book> {
  books: Book[];
  identities: Identity[];
  edition: string | null;
  hasIsbn: boolean;
}

const detailOf = ({ edition, hasIsbn, identities }: Group<unknown>): number =>
  (edition ? 4 : 0) + (hasIsbn ? 2 : 0) + (identities.some(({ surnames }) => surnames.length > 0) ? 1 : 0);

/** Where one copy of an ISBN names its author, that speaks for the copies that do not. */
function mostTelling(identities: Identity[]): Identity[] {
  const signed = identities.filter(({ surnames }) => surnames.length > 0);
  return (signed.length > 0 ? signed : identities).slice(0, DESCRIPTIONS_COMPARED);
}

function groupByIsbn<Book extends BookText>(books: Book[]): Group<Book>[] {
  const groups = new Map<string, Group<Book>>();
  const described = new Set<string>();
  for (const book of books) {
    const text = JSON.stringify([book.isbn13, book.title, book.author, book.edition, book.courseCode]);
    const key = book.isbn13 ?? text;
    const group = groups.get(key) ?? {
      books: [],
      identities: [],
      edition: null,
      hasIsbn: book.isbn13 !== null,
    };
    groups.set(key, group);
    group.books.push(book);
    if (!described.has(text)) group.identities.push(identityOf(book));
    described.add(text);
    group.edition ??= group.identities.at(-1)?.edition ?? null;
  }
  return [...groups.values()].map((group) => ({ ...group, identities: mostTelling(group.identities) }));
}

const areOneWork = (a: Group<unknown>, b: Group<unknown>): boolean =>
  a.identities.some((one) => b.identities.some((other) => isSameWork(one, other)));

/**
 * Sorts books into works, and each work into its editions. A book is known by its ISBN, or by its title, author
 * and edition. One with blanks joins another only if no second one fits as well: the shelf does not guess.
 */
export function groupBooks<Book extends BookText>(books: Book[]): Book[][][] {
  const works: Group<Book>[][] = [];
  for (const group of groupByIsbn(books).sort((a, b) => detailOf(b) - detailOf(a))) {
    const related = works.filter((editions) => editions.some((known) => areOneWork(known, group)));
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
    } else if (related.length === 1) related[0]?.push(group);
    else works.push([group]);
  }
  return works.map((editions) => editions.map((edition) => edition.books));
}
