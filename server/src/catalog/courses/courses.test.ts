import fc from 'fast-check';
import { afterAll, describe, expect, it } from 'vitest';
import { buy } from '../../testing/trade';
import { startWorld } from '../../testing/world';
import { newShop } from '../search/testing';
import { meetupsOf, totalOf, withFewestMeetups } from './book-sets';
import { replaceCourseList } from './course-list';
import { candidatesIn, chooseCourses } from './read-timetable';

const world = await startWorld();
afterAll(world.stop);

describe('reading a timetable', () => {
  const BOTH = ['MATH 151', 'BIOL 110'];
  it.each([
    ['math151 biol110', BOTH],
    ['Math 151, Biol 110', BOTH],
    ['MATH 151; biol-110; math 151', BOTH],
    ['MATH 151\nBiol 110', BOTH],
    ["I'm taking math 151 and biol 110.", BOTH],
    ['ＭＡＴＨ\u00a0１５１\r\nBIOL\u2013110', BOTH],
    [
      'Fall 2027\nMATH 151-002 Calculus 2 MWF 9:00-9:50 AM BLOC 169 3.00\nBIOL 110 LEC 01 TR 2:20pm Baker 101',
      BOTH,
    ],
    [
      'CRN\tSubj\tCrse\tSec\n20411\tMATH\t151\t501\t4.000\t01/19/2027\n18342\tBIOL\t110\t502\t3.000\tJan 19',
      BOTH,
    ],
    ['Subject,Number,Days\n"MATH","151","MWF"\n"BIOL","110","TR"', BOTH],
    [
      'MATH 151 - Calculus I\nClass Nbr 20411\nMoWeFr 9:00AM - 9:50AM\nSmith Hall 120\nBIOL 110 - Biology\nTuTh 1:00PM\nBaker 101',
      BOTH,
    ],
    ['Monday 9:00 MATH 151 Room 204\nTuesday 10 am BIOL 110', BOTH],
    ['COMP SCI 200, COMS W4111, CAS CS 111, CS 61A', ['COMP SCI 200', 'COMS W4111', 'CAS CS 111', 'CS 61A']],
    ['MATH 151/152', ['MATH 151', 'MATH 152']],
    ['math 151, 152 and mar 301', ['MATH 151', 'MATH 152', 'MAR 301']],
    ['6.006, 18.06', ['6.006', '18.06']],
    ['M 408C\nC S 314\nPSYCH-UA 1', ['M 408C', 'C S 314', 'PSYCH-UA 1']],
    ['See you in Room 204 at 9:30', []],
  ])('%j', (text, codes) => {
    const read = (typed) => chooseCourses(candidatesIn(typed), new Map());
    expect(read(text)).toEqual(codes);
    expect(read(codes.join('\n'))).toEqual(codes);
  });
});

it('finds the set with the fewest meet-ups, and of those the cheapest', () => {
  const offer = fc.record({
    sellerId: fc.constantFrom(...'abcde'),
    priceCents: fc.integer({ min: 1, max: 9 }),
  });
  const book = fc
    .array(offer, { minLength: 1, maxLength: 4 })
    .map((offers) => offers.sort((a, b) => a.priceCents - b.priceCents));
  const cost = (set) => 1000 * meetupsOf(set) + totalOf(set);
  fc.assert(
    fc.property(fc.array(book, { maxLength: 5 }), (books) => {
      const everySet = books.reduce(
        (sets, offers) => sets.flatMap((set) => offers.map((one) => [...set, one])),
        [[]],
      );
      const found = withFewestMeetups(books);
      expect(books.map((offers, at) => offers.includes(found[at]))).not.toContain(false);
      expect(cost(found)).toBe(Math.min(...everySet.map(cost)));
    }),
    { seed: 1, numRuns: 300 },
  );
});

describe('my courses', () => {
  async function bookshop() {
    const shop = await newShop(world);
    const book = (title, courseCode, dollars, fields = {}, by = shop.seller) =>
      shop.list(title, { category: 'books', courseCode, priceCents: dollars * 100, ...fields }, by);
    return { ...shop, book, take: async (text) => (await shop.buyer.put('/me/courses', { text })).body };
  }
  const titlesBy = ({ courses }) =>
    Object.fromEntries(courses.map(({ code, books }) => [code, books.map(({ title }) => title).sort()]));

  it('prices both sets, counts a shared book once, and leaves out what the student has', async () => {
    const { campus, seller, buyer, book, take, ask } = await bookshop();
    const other = await world.student(campus);
    const calculus = await book('Calculus', 'MATH 151/152', 40, { edition: '8' });
    const rental = await book('Calculus', 'MATH 151', 15, { edition: '9', mode: 'rent' }, other);
    const beloved = await book('Beloved', 'ENGL 210', 7);
    await book('The Great Gatsby', 'ENGL 210', 5);
    await book('The Great Gatsby', 'ENGL 210', 1, {}, buyer);
    await book('Java', 'COMP SCI 200', 30);

    const mine = await take('math151 math152 engl210 compsci200');
    expect(titlesBy(mine)).toEqual({
      'MATH 151': ['Calculus'],
      'MATH 152': ['Calculus'],
      'ENGL 210': ['Beloved', 'The Great Gatsby'],
      'COMP SCI 200': ['Java'],
    });
    expect(mine.courses[0].books[0]).toMatchObject({
      buy: { listingId: calculus.id },
      rent: { listingId: rental.id, edition: '9th ed.' },
    });
    expect(mine).toMatchObject({
      booksNeeded: 4,
      cheapest: { totalCents: 5700, meetups: 2 },
      fewestMeetups: { totalCents: 8200, meetups: 1 },
      bestSeller: { username: seller.username, books: 4 },
    });
    expect(await ask('/me/courses')).toEqual(mine);

    await book('Beloved', 'ENGL 210', 9);
    await buy(buyer, beloved);
    expect(await ask('/me/courses')).toMatchObject({ booksNeeded: 3, cheapest: { totalCents: 5000 } });
  });

  it("keeps to the bookstore's edition, and watches for whatever is not listed until the course is dropped", async () => {
    const { campus, buyer, book, take, ask, alerts } = await bookshop();
    const entry = { courseCode: 'BIOL 110', author: null, edition: null };
    await world.services.db.$transaction((tx) =>
      replaceCourseList(tx, campus.id, [
        { ...entry, title: 'Campbell Biology', edition: '12', isbn13: '9780135188743' },
        { ...entry, title: 'Sapiens', isbn13: '9780062316097' },
      ]),
    );
    await book('Campbell Biology', 'BIOL 110', 10, { edition: '11' });
    const required = await book('Biology text', null, 60, { isbn: '9780135188743' });
    await buyer.post('/saved-searches', { q: 'futon' });

    for (let again = 0; again < 2; again++) {
      expect(await take('BIOL 110, CHEM 101')).toMatchObject({
        courses: [
          { books: [{ edition: '12th ed.', copies: 1 }, { copies: 0 }], watched: true },
          { books: [], watched: true },
        ],
        cheapest: { copies: [{ listingId: required.id }] },
        booksNeeded: 2,
      });
    }
    await book('A history of us', null, 9, { isbn: '9780062316097' });
    await book('Chemistry', 'chem101', 20);
    expect(await alerts()).toHaveLength(2);

    expect((await take('no idea')).error.code).toBe('no_course_found');
    expect((await take(Array.from({ length: 13 }, (_, at) => `ART ${100 + at}`).join())).error.code).toBe(
      'too_many_courses',
    );
    expect((await ask('/me/courses')).courses).toHaveLength(2);
    expect(await take('')).toMatchObject({ courses: [], cheapest: null });
    expect((await ask('/saved-searches')).items).toMatchObject([{ q: 'futon' }]);
  });
});
