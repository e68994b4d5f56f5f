import { coursesNamed, formatCourseCode } from '@campus-market/core/courses';
import { toIsbn13 } from '@campus-market/core/isbn';
import { FIELD_LENGTHS } from '@campus-market/core/listing-labels';
import type { CourseListRow } from './course-list';

export type Cells = Record<'subject' | 'course' | 'title' | 'author' | 'edition' | 'isbn', string>;

const LONGEST_TITLE = 300;
const BLANK = /^(?:|#?n\/?a|none|null|tb[ad]|[-–—?]+)$/i;
const NO_BOOK =
  /^no (?:course )?(?:text|book|material)\w*(?: (?:is |are )?(?:required|needed|assigned).*)?$/i;
const SMALL_WORDS = /(?<=[^:] )(?:A|An|And|At|By|For|In|Of|On|Or|The|To|With)(?= )/g;

const given = (cell: string): string | null => (BLANK.test(cell) ? null : cell);

/** A spreadsheet keeps digits as text behind an apostrophe or as ="…", and may give a number decimals. */
const bare = (cell: string): string =>
  cell
    .normalize('NFKC')
    .replace(/^'|^="(.*)"$/, '$1')
    .replace(/^(\d+)[.,]0{1,2}$/, '$1');

/** Bookstores' systems print in capitals, which a listing should not inherit. */
function unshouted(text: string): string {
  if (text !== text.toUpperCase() || !/\p{L}{5}/u.test(text)) return text;
  return text
    .replace(/\p{L}[\p{L}'’]*/gu, (word) =>
      /^[IVX]+$/.test(word) ? word : word[0] + word.slice(1).toLowerCase(),
    )
    .replace(SMALL_WORDS, (word) => word.toLowerCase());
}

function isbnProblem(cell: string): string {
  return /^\d[.,]?\d*e\+?\d+$/i.test(cell)
    ? `The spreadsheet shortened its ISBN to ${cell}. Format that column as a number without decimals, and save again.`
    : `${cell.slice(0, 40)} is not a valid ISBN.`;
}

/** Gives the book, what is wrong with the row, or null for a course that needs no book. */
export function readCourseRow(cells: Cells): CourseListRow | string | null {
  const [title, author, edition] = [given(cells.title), given(cells.author), given(bare(cells.edition))];
  const isbn = given(bare(cells.isbn));
  if (NO_BOOK.test(cells.title) || (!title && !author && !isbn && cells.course)) return null;

  const number = bare(cells.course);
  const courseCode = formatCourseCode(/^\p{L}?\d/u.test(number) ? `${cells.subject} ${number}` : number);
  if (!/\d/.test(number)) return 'It has no course code, such as MATH 151.';
  if (/^\d+$/.test(courseCode)) return `Course ${courseCode} has no subject.`;
  if (
    coursesNamed(courseCode).some((code) => code.length > FIELD_LENGTHS.courseCode) ||
    courseCode.length > LONGEST_TITLE
  )
    return `A course code can have at most ${FIELD_LENGTHS.courseCode} characters.`;
  if (!title) return 'It has no title.';
  for (const [name, text, most] of [
    ['title', title, LONGEST_TITLE],
    ['author', author, FIELD_LENGTHS.author],
    ['edition', edition, FIELD_LENGTHS.edition],
  ] as const) {
    if (text && text.length > most) return `Its ${name} has more than ${most} characters.`;
  }

  // Stored as a number, an ISBN gains separators and loses its leading zeros; its check digit vouches for the rest.
  const isbn13 =
    isbn && toIsbn13(isbn.replace(/[,']/g, '').replace(/^\d{7,9}$/, (digits) => digits.padStart(10, '0')));
  if (isbn && !isbn13) return isbnProblem(isbn);
  return { courseCode, title: unshouted(title), author: author && unshouted(author), edition, isbn13 };
}
