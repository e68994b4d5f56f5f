import { detect } from 'chardet';
import { CsvError, parse } from 'csv-parse/sync';
import iconv from 'iconv-lite';
import { invalidField } from '../../platform/http/errors';
import type { CourseListRow } from './course-list';
import { type Cells, readCourseRow } from './course-row';

const MAX_ROWS = 20_000;
const HEADER_WITHIN_ROWS = 30;
const DELIMITERS = [',', ';', '\t', '|'];

/** Headings as bookstores write them, without spaces or punctuation. Earlier ones win. */
const HEADINGS: Record<keyof Cells, string[]> = {
  subject: ['dept', 'department', 'deptcode', 'subject', 'subj', 'subjectcode'],
  course: [
    'coursecode',
    'coursenumber',
    'courseno',
    'coursenum',
    'catalognumber',
    'catalognbr',
    'course',
    'crse',
    'courseid',
    'class',
  ],
  title: ['booktitle', 'textbooktitle', 'itemtitle', 'materialtitle', 'title', 'textbook', 'book'],
  author: ['author', 'authors', 'bookauthor'],
  edition: ['edition', 'ed', 'edn'],
  isbn: ['isbn13', 'isbn', 'ean', 'isbn10'],
};

export interface BadRow {
  /** As the spreadsheet numbers it. */
  row: number;
  text: string;
  problem: string;
}

export interface CourseFile {
  books: CourseListRow[];
  badRows: BadRow[];
}

type Columns = Record<keyof Cells, number>;

function columnsOf(record: string[]): Columns | null {
  const names = record.map((cell) =>
    cell
      .normalize('NFKC')
      .toLowerCase()
      .replace(/[^a-z\d]/g, ''),
  );
  const columns = Object.fromEntries(
    Object.entries(HEADINGS).map(([field, known]) => [
      field,
      names.indexOf(known.find((name) => names.includes(name)) ?? '?'),
    ]),
  ) as Columns;
  return columns.course >= 0 && columns.title >= 0 ? columns : null;
}

function recordsOf(text: string, delimiter: string, to: number, { lenient = false } = {}): string[][] {
  try {
    return parse(text, {
      delimiter,
      to,
      record_delimiter: ['\r\n', '\n', '\r'],
      ltrim: delimiter !== '\t',
      relax_column_count: true,
      relax_quotes: true,
      skip_records_with_error: lenient,
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw invalidField('file', `Row ${Number(error.records) + 1} has a quotation mark that is never closed.`);
  }
}

/** Reads a bookstore's course list as a spreadsheet saves it. A bad row is named and left out. */
export function readCourseFile(bytes: Buffer): CourseFile {
  const encoding = detect(bytes) ?? '';
  const text = iconv.encodingExists(encoding) ? iconv.decode(bytes, encoding) : '';
  const delimiter = DELIMITERS.find((tried) =>
    recordsOf(text, tried, HEADER_WITHIN_ROWS, { lenient: true }).some(columnsOf),
  );
  if (!delimiter) {
    throw invalidField(
      'file',
      'No row has the headings Course and Title. Check them, and save the sheet as CSV.',
    );
  }
  const records = recordsOf(text, delimiter, MAX_ROWS + 1);
  if (records.length > MAX_ROWS)
    throw invalidField('file', `A course list can have at most ${MAX_ROWS.toLocaleString('en')} rows.`);

  const file: CourseFile = { books: [], badRows: [] };
  let header: { columns: Columns; width: number } | undefined;
  for (const [at, record] of records.entries()) {
    const values = record.map((cell) =>
      cell
        .toWellFormed()
        .normalize()
        .replace(/[\s\p{Cc}\u200b]+/gu, ' ')
        .trim(),
    );
    // A printed report repeats its headings on each page.
    const columns = columnsOf(values);
    if (columns) header = { columns, width: values.length };
    if (columns || !header || !values.some(Boolean)) continue;

    const cells = Object.fromEntries(
      Object.entries(header.columns).map(([field, column]) => [field, values[column] ?? '']),
    );
    const read = values.slice(header.width).some(Boolean)
      ? 'It has more cells than there are headings. Put quotation marks round a cell that holds a comma.'
      : readCourseRow(cells as Cells);
    if (typeof read === 'string')
      file.badRows.push({
        row: at + 1,
        text: values.filter(Boolean).join(' · ').slice(0, 200),
        problem: read,
      });
    else if (read) file.books.push(read);
  }
  return file;
}
