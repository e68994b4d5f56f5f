import { describe, expect, it } from 'vitest';
import { courseSearchedFor, formatCourseCode } from './courses';
import { toIsbn13 } from './isbn';
import { listingInputSchema } from './listings';

const book = {
  category: 'books',
  title: 'Calculus',
  description: 'A few pencil notes.',
  condition: 'good',
  priceCents: 3000,
  photos: ['0193a5c0-0000-7000-8000-000000000001'],
};
const refusedFields = (changes: object) =>
  listingInputSchema.safeParse({ ...book, ...changes }).error?.issues.map((issue) => issue.path[0]);

describe('ISBNs', () => {
  it.each([
    '1285741552',
    '1-285-74155-2',
    '978 1 285 74155 0',
    'ISBN-13: 978‑1‑285‑74155‑0',
    'isbn 1285741552',
  ])('reads %s as the one book', (typed) => expect(toIsbn13(typed)).toBe('9781285741550'));

  it('takes X as a check digit, in either case', () => {
    expect([toIsbn13('080442957X'), toIsbn13('080442957x')]).toEqual(['9780804429573', '9780804429573']);
  });

  it.each(['1285741553', '9781285741551', '12857415', ''])('refuses "%s"', (typed) => {
    expect(toIsbn13(typed)).toBeNull();
  });
});

describe('course codes', () => {
  it.each([
    ['math151', 'MATH 151'],
    [' Math-151 ', 'MATH 151'],
    ['cs 61a', 'CS 61A'],
    ['psych-ua  1', 'PSYCH-UA 1'],
    ['6.006', '6.006'],
  ])('writes "%s" as %s', (typed, code) => expect(formatCourseCode(typed)).toBe(code));

  it('tells a search for a course from words followed by a number', () => {
    expect(['psy101', 'cs 50', 'size 10', 'fahrenheit 451'].map(courseSearchedFor)).toEqual([
      'PSY 101',
      'CS 50',
      null,
      null,
    ]);
  });
});

describe('a listing', () => {
  it('is tidied, and keeps only the fields of its category', () => {
    const typed = {
      title: ' Calculus,\n 8th ',
      isbn: '1-285-74155-2',
      courseCode: 'math151',
      author: '',
      size: 'M',
    };
    expect(listingInputSchema.parse({ ...book, ...typed })).toMatchObject({
      mode: 'sale',
      title: 'Calculus, 8th',
      isbn: '1285741552',
      courseCode: 'MATH 151',
      author: null,
      size: null,
    });
  });

  it.each([
    ['title', { title: 'ab' }],
    ['title', { title: 'a'.repeat(81) }],
    ['description', { description: '  too short ' }],
    ['description', { description: 'Text me on 555-201-8890' }],
    ['author', { author: 'ann@state.edu' }],
    ['priceCents', { priceCents: 99 }],
    ['priceCents', { priceCents: 200_001 }],
    ['priceCents', { priceCents: 1999.5 }],
    ['photos', { photos: [] }],
    ['isbn', { isbn: '1285741553' }],
    ['mode', { category: 'furniture', mode: 'rent' }],
  ])('is refused at %s for %j', (field, changes) => expect(refusedFields(changes)).toEqual([field]));

  it('may name its ISBN and its measurements in the description', () => {
    expect(
      refusedFields({ description: 'ISBN 978-1-285-74155-0, 120 x 60 x 75 cm, bought in 2024.' }),
    ).toBeUndefined();
  });
});
