import iconv from 'iconv-lite';
import { expect, it } from 'vitest';
import { readCourseFile } from './course-csv';

const BOOKS = [
  {
    courseCode: 'MATH 151',
    title: 'Calculus, Volume II',
    author: 'James Stewart',
    edition: '8',
    isbn13: '9781285741550',
  },
  {
    courseCode: 'SPAN 301',
    title: 'A Reader’s Guide to the Novel',
    author: 'García Núñez',
    edition: null,
    isbn13: '9780060883287',
  },
];
const CLEAN = `Course,Title,Author,Edition,ISBN
MATH 151,"Calculus, Volume II",James Stewart,8,9781285741550
SPAN 301,A Reader’s Guide to the Novel,García Núñez,,0060883286
`;
const delimited = (delimiter) => CLEAN.replace(/,(?! )/g, delimiter).replaceAll('\n', '\r\n');
const read = (text) => readCourseFile(Buffer.from(text));

it.each(
  Object.entries({
    'clean UTF-8': CLEAN,
    'a byte order mark': `\ufeff${CLEAN}`,
    "Excel's Windows CSV": iconv.encode(delimited(','), 'windows-1252'),
    "Excel's Unicode text": iconv.encode(delimited('\t'), 'utf-16'),
    'semicolons under a title, with empty rows': `sep=;\nSpring adoptions;;;;\n;;;;\n${delimited(';')};;;;\n`,
    'an ISBN that lost its zeros, and one kept as a formula': CLEAN.replace('0060883286', '60883286').replace(
      '9781285741550',
      '="978-1-285-74155-0"',
    ),
    "a bookstore's own report": `DEPT,COURSE #,SECTION,COURSE TITLE,AUTHOR(S),BOOK TITLE,ED.,ISBN-13
MATH,151,001,CALCULUS I,JAMES STEWART,"CALCULUS, VOLUME II",8.0,'9781285741550
PE,100,001,YOGA,,NO TEXT REQUIRED,,
DEPT,COURSE #,SECTION,COURSE TITLE,AUTHOR(S),BOOK TITLE,ED.,ISBN-13
span , 301 ,002,NOVELS,GARCÍA NÚÑEZ,A READER’S GUIDE TO THE NOVEL,N/A,9780060883287`,
  }),
)('reads the same books from %s', (_, file) => {
  expect(read(file)).toEqual({ books: BOOKS, badRows: [] });
});

it('names each bad row by its number in the spreadsheet, and keeps the others', () => {
  const bad = [
    '',
    'CS 101,C,,,9.78013E+12',
    'CS 102,C,,,9781285741551',
    ',C,,,',
    'CS 104,,Knuth,,',
    'CS 105,C, and C++,Knuth,2,9781285741550',
    '106,C,,,',
  ];
  const { books, badRows } = read(CLEAN + bad.join('\n'));
  expect(books).toEqual(BOOKS);
  expect(badRows.map(({ row, problem }) => `${row}: ${problem}`)).toEqual(
    [
      /^5: .*shortened/,
      /^6: .*not a valid ISBN/,
      /^7: .*no course/,
      /^8: .*no title/,
      /^9: .*more cells/,
      /^10: .*no subject/,
    ].map((pattern) => expect.stringMatching(pattern)),
  );
});

it.each([
  ['', /headings Course and Title/],
  ['PK\u0003\u0004\u0000\u0000', /save the sheet as CSV/],
  [`${CLEAN}CS 101,"The C Book,,,\nCS 102,Java,,,\n`, /Row 4 has a quotation mark/],
  [CLEAN + 'CS 101,C\n'.repeat(20_000), /at most 20,000 rows/],
])('refuses unusable file %# with its cause', (text, cause) => {
  expect(() => read(text)).toThrow(cause);
});
