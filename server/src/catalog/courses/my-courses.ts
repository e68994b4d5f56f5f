import { courseKeyOf, coursesNamed } from '@campus-market/core/courses';
import type { BookCopy, BookSet, CourseBook, MyCourses } from '@campus-market/core/my-courses';
import { lockRow, type Tx } from '../../platform/database';
import { ApiError } from '../../platform/http/errors';
import type { Services } from '../../platform/services';
import type { Viewer } from '../feed/cards';
import { editionLabel } from '../feed/editions';
import type { Shopper } from '../feed/visibility';
import { photoOf } from '../photos/photo-urls';
import { watchedAmong, watchForTimetable } from '../saved/saved-searches';
import type { Copy } from '../search/copies';
import { meetupsOf, stallsOf, totalOf, withFewestMeetups } from './book-sets';
import { booksNeeded, filedUnder, type NeededBook } from './course-books';
import { candidatesIn, chooseCourses } from './read-timetable';

const MAX_COURSES = 12;
const MAX_CANDIDATES = 200;

type Student = Viewer & Shopper;

function copyOf({ id, priceCents, mode, condition, edition }: Copy): BookCopy {
  return { listingId: id, priceCents, mode, condition, edition: edition && editionLabel(edition) };
}

function bookOf({ listed, copies, owned }: NeededBook, key: number): CourseBook {
  const described = [listed, copies.find(({ isbn13 }) => isbn13), ...copies, owned].filter(
    (book) => book !== undefined,
  );
  const [buy, rent] = ['sale', 'rent'].map((mode) => copies.find((copy) => copy.mode === mode));
  return {
    key,
    title: described[0]?.title ?? '',
    author: described.find(({ author }) => author)?.author ?? null,
    edition: listed?.edition ? editionLabel(listed.edition) : null,
    thumbUrl: copies[0] ? photoOf(copies[0].cover).thumbUrl : null,
    copies: copies.length,
    buy: buy ? copyOf(buy) : null,
    rent: rent ? copyOf(rent) : null,
    owned: owned !== undefined,
  };
}

const booksOf = (code: string, books: NeededBook[]): NeededBook[] =>
  books.filter(({ courseKeys }) => courseKeys.has(courseKeyOf(code)));

/** The searches that would find what a course still lacks. */
function wishesOf(code: string, all: NeededBook[]): string[] {
  const books = booksOf(code, all);
  const missing = books.flatMap(({ listed, copies, owned }) =>
    listed && copies.length === 0 && !owned ? (listed.isbn13 ? `ISBN ${listed.isbn13}` : listed.title) : [],
  );
  return missing.length === books.length ? [code, ...missing] : missing;
}

async function viewOf(
  services: Services,
  student: Student,
  codes: string[],
  books: NeededBook[],
): Promise<MyCourses> {
  const wanted = books.filter(({ owned }) => !owned);
  const onOffer = wanted.filter(({ copies }) => copies.length > 0);
  const offers = onOffer.map(({ copies }) => copies);
  const setOf = (copies: Copy[]): BookSet | null => {
    const keyed = copies.map((copy) => ({
      ...copyOf(copy),
      bookKey: books.findIndex((book) => book.copies.includes(copy)),
    }));
    return copies.length > 0
      ? { copies: keyed, totalCents: totalOf(copies), meetups: meetupsOf(copies) }
      : null;
  };
  const [sellerId, stall] = stallsOf(offers)[0] ?? [];
  const [seller, watched] = await Promise.all([
    sellerId ? services.db.user.findUnique({ where: { id: sellerId }, select: { username: true } }) : null,
    watchedAmong(
      services,
      student.id,
      codes.flatMap((code) => wishesOf(code, books)),
    ),
  ]);
  return {
    courses: codes.map((code) => {
      const wishes = wishesOf(code, books);
      return {
        code,
        books: booksOf(code, books).map((book) => bookOf(book, books.indexOf(book))),
        watched: wishes.length > 0 && wishes.every((wish) => watched.includes(wish)),
      };
    }),
    cheapest: setOf(offers.flatMap((copies) => copies.slice(0, 1))),
    fewestMeetups: setOf(withFewestMeetups(offers)),
    bestSeller: seller && stall ? { username: seller.username, books: stall.size } : null,
    booksNeeded: wanted.length,
  };
}

export async function myCourses(services: Services, student: Student): Promise<MyCourses> {
  const codes = (await services.db.timetable.findUnique({ where: { userId: student.id } }))?.courses ?? [];
  return viewOf(services, student, codes, await booksNeeded(services, student, codes.map(courseKeyOf)));
}

async function coursesIn(services: Services, student: Student, text: string): Promise<string[]> {
  const refusal = (code: 'no_course_found' | 'too_many_courses', message: string): ApiError =>
    new ApiError(422, code, message, { fields: { text: message } });
  const candidates = candidatesIn(text).slice(0, MAX_CANDIDATES);
  const keys = new Set(candidates.flatMap(({ readings }) => readings.map(courseKeyOf)));
  const filed = (await filedUnder(services, student, [...keys])).flat();
  // Reversed, so that the bookstore's spelling wins over a seller's.
  const spellings = filed.flatMap(({ courseCode }) => coursesNamed(courseCode ?? '')).reverse();
  const codes = chooseCourses(candidates, new Map(spellings.map((code) => [courseKeyOf(code), code])));
  if (text && codes.length === 0)
    throw refusal('no_course_found', 'There is no course code here. A code looks like MATH 151.');
  if (codes.length > MAX_COURSES) {
    throw refusal(
      'too_many_courses',
      `This has ${codes.length} course codes, and you can keep ${MAX_COURSES}. Leave only this term’s.`,
    );
  }
  return codes;
}

export async function setMyCourses(services: Services, student: Student, text: string): Promise<MyCourses> {
  const courses = await coursesIn(services, student, text);
  const books = await booksNeeded(services, student, courses.map(courseKeyOf));
  await services.db.$transaction(async (tx) => {
    const userId = student.id;
    await lockRow(tx, 'users', userId);
    await tx.timetable.upsert({ where: { userId }, create: { userId, courses }, update: { courses } });
    await watchForTimetable(
      services,
      tx,
      student,
      courses.flatMap((code) => wishesOf(code, books)),
    );
  });
  return viewOf(services, student, courses, books);
}

export async function forgetCourses(tx: Tx, userId: string): Promise<void> {
  await tx.timetable.deleteMany({ where: { userId } });
}
