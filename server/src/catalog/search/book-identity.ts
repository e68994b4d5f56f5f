import { courseKeyOf, coursesNamed } from '@campus-market/core/courses';
import { LRUCache } from 'lru-cache';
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

export interface Identity {
  name: string;
  fullName: string;
  edition: string | null;
  authorWords: string[];
  surnames: string[];
  courses: string[];
}

const MAX_NAME_LENGTH = 100;
const NOT_A_NAME = new Set(['et', 'al', 'jr', 'sr', 'dr', 'ii', 'iii', 'phd']);

/** A title's words, and apart from them the edition that it states, as "Calculus 8e" does. */
interface Title {
  name: string;
  edition: number | null;
}

function parseTitle(title: string): Title {
  const words = wordsOf(title).filter((word) => word !== 'textbook');
  const stated = labelledFacts(words).find(({ facet }) => facet === 'edition');
  const valueAt = stated?.valueAt ?? words.findIndex((word) => /^\d+e$/.test(word));
  const rest = words.filter((_, at) => at !== valueAt && at !== stated?.labelAt);
  const name = [...keyWords(rest).join('_')].slice(0, MAX_NAME_LENGTH).join('');
  return { name, edition: editionNumber(words[valueAt] ?? '') };
}

/** Every shelf meets the same titles, authors and courses again, and reading them is most of its work. */
function remembered<Reading extends object>(read: (text: string) => Reading): (text: string) => Reading {
  const readings = new LRUCache<string, Reading>({ max: 5000, memoMethod: read });
  return (text) => readings.memo(text);
}

const readTitle = remembered(parseTitle);

const readAuthors = remembered((text) => {
  const authors = text
    .split(/[,;&/]| and /)
    .map((author) => wordsOf(author).filter((word) => word.length > 1 && !NOT_A_NAME.has(word)));
  return { authorWords: authors.flat(), surnames: authors.flatMap((words) => words.slice(-1)) };
});

const readCourses = remembered((text) => coursesNamed(text).map(courseKeyOf));

export const courseKeysOf = ({ courseCode }: BookText): string[] => readCourses(courseCode ?? '');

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

export function identityOf(book: BookText): Identity {
  return {
    name: readTitle(mainTitle(book.title)).name,
    fullName: readTitle(book.title.replace(/\(.*/s, '')).name,
    edition: editionOf(book),
    ...readAuthors(book.author ?? ''),
    courses: courseKeysOf(book),
  };
}

/** A blank author contradicts nothing. A blank subtitle needs the author or the course to agree. */
export function isSameWork(a: Identity, b: Identity): boolean {
  const hasSameName = a.fullName === b.fullName;
  const lacksSubtitle = a.fullName === b.name || b.fullName === a.name;
  if (!hasSameName && !lacksSubtitle) return false;
  const names = (one: Identity, other: Identity): boolean =>
    one.surnames.some((name) => other.authorWords.includes(name));
  const sharesAuthor = names(a, b) || names(b, a);
  if (!sharesAuthor && a.surnames.length > 0 && b.surnames.length > 0) return false;
  return hasSameName || sharesAuthor || a.courses.some((course) => b.courses.includes(course));
}

const UNSIGNED = '';
const ANY_AUTHOR = '*';

function headings({ name, fullName }: Identity, authors: string[]): string[] {
  const under = (title: string): string[] => authors.map((author) => `${title} ${author}`);
  return name === fullName ? under(name) : [...under(name), ...under(fullName)];
}

/** Where to file a book, so that `headingsToSearch` finds it for any book that may be the same work. */
export function headingsOf(book: Identity): string[] {
  return headings(book, [ANY_AUTHOR, ...(book.authorWords.length > 0 ? book.authorWords : [UNSIGNED])]);
}

export function headingsToSearch(book: Identity): string[] {
  return headings(book, book.authorWords.length > 0 ? [UNSIGNED, ...book.authorWords] : [ANY_AUTHOR]);
}
