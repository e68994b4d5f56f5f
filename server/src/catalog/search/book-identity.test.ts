import fc from 'fast-check';
import { expect, it } from 'vitest';
import { headingsOf, headingsToSearch, identityOf, isSameWork } from './book-identity';

const book = fc
  .record({
    title: fc.constantFrom(
      'Calculus',
      'Calculus 8e',
      'Calculus: Early Transcendentals',
      'Calculus (used)',
      'Biology',
    ),
    author: fc.constantFrom(
      null,
      '',
      'J.',
      'Stewart',
      'James Stewart',
      'Stewart, J. & Clegg',
      'Clegg et al.',
    ),
    edition: fc.constantFrom(null, '8'),
    isbn13: fc.constant(null),
    courseCode: fc.constantFrom(null, 'MATH 151', 'MATH 151/152'),
  })
  .map(identityOf);

it('a book is filed where every book of the same work will look for it', () => {
  fc.assert(
    fc.property(book, book, (known, asked) => {
      fc.pre(isSameWork(known, asked));
      expect(headingsToSearch(asked).filter((heading) => headingsOf(known).includes(heading))).not.toEqual(
        [],
      );
    }),
    { seed: 3, numRuns: 500 },
  );
});
