import { courseKeyOf, coursesNamed } from '@campus-market/core/courses';
import { lockRow, type Tx } from '../../platform/database';

export interface CourseListRow {
  /** As the bookstore writes it; "MATH 151/152" files the book under both. */
  courseCode: string;
  title: string;
  author: string | null;
  edition: string | null;
  isbn13: string | null;
}

/** Puts the bookstore's list in place of the last one, and gives how many rows it kept. */
export async function replaceCourseList(tx: Tx, campusId: string, rows: CourseListRow[]): Promise<number> {
  const books = rows.flatMap(({ courseCode: field, title, author, edition, isbn13 }) =>
    coursesNamed(field).map((courseCode) => {
      return { campusId, courseKey: courseKeyOf(courseCode), courseCode, title, author, edition, isbn13 };
    }),
  );
  // A bookstore repeats a book for each section of its course.
  const distinct = new Map(
    books.map((book) => [JSON.stringify([book.courseKey, book.isbn13 ?? [book.title, book.edition]]), book]),
  );
  // Two uploads at once would otherwise each delete the old list and both be kept.
  await lockRow(tx, 'campuses', campusId);
  await tx.courseBook.deleteMany({ where: { campusId } });
  return (await tx.courseBook.createMany({ data: [...distinct.values()] })).count;
}
