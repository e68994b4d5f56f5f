import { id } from '@campus-market/core/common';
import type { RequestHandler } from 'express';
import multer from 'multer';
import { v7 as uuid } from 'uuid';
import * as z from 'zod';
import { readCourseFile } from '../../catalog/courses/course-csv';
import { type CourseListRow, replaceCourseList } from '../../catalog/courses/course-list';
import { ApiError, invalidField } from '../../platform/http/errors';
import type { Services } from '../../platform/services';
import { logAction } from './action-log';
import { campusOf } from './campuses';
import { formOf, refused } from './forms';
import type { AdminRoute, Outcome, Screen, Visit } from './page';
import { signedInAdmin } from './sessions';

export const COURSE_LIST_PATH = '/campuses/:id/courses';
const MAX_MEGABYTES = 5;
const BOOKS_SHOWN = 20;

const parseUpload = multer({ limits: { fileSize: MAX_MEGABYTES * 1024 * 1024, files: 1, fields: 5 } }).single(
  'file',
);

/** Runs before the check of the form's token, which travels with the file. */
export function receiveCourseFile(services: Services): RequestHandler {
  return async (request, response, next) => {
    if (!(await signedInAdmin(services, request))) return next();
    const message = `Send one CSV file of at most ${MAX_MEGABYTES} MB.`;
    await parseUpload(request, response, (error?: unknown) =>
      next(error && new ApiError(413, 'too_large', message)),
    );
  };
}

async function listScreen(visit: Visit): Promise<Screen> {
  const campus = await campusOf(visit);
  const where = { campusId: campus.id };
  const { courseBook } = visit.services.db;
  const [count, books] = await Promise.all([
    courseBook.count({ where }),
    courseBook.findMany({ where, orderBy: { courseKey: 'asc' }, take: BOOKS_SHOWN }),
  ]);
  return { view: 'course-list', title: `Course list of ${campus.name}`, data: { count, books } };
}

async function preview(visit: Visit): Promise<Outcome> {
  const { services, request } = visit;
  const { id: campusId } = await campusOf(visit);
  try {
    if (!request.file) throw invalidField('file', 'Choose a CSV file.');
    const { books, badRows } = readCourseFile(request.file.buffer);
    const upload = { campusId, id: uuid(), books: books.map((book) => ({ ...book })) };
    await services.db.courseListUpload.upsert({ where: { campusId }, create: upload, update: upload });
    const replaced = await services.db.courseBook.count({ where: { campusId } });
    return {
      view: 'course-preview',
      title: 'Check the course list',
      data: {
        uploadId: upload.id,
        count: books.length,
        books: books.slice(0, BOOKS_SHOWN),
        badRows,
        replaced,
      },
    };
  } catch (error) {
    return refused(await listScreen(visit), request, error);
  }
}

async function confirm(visit: Visit): Promise<Outcome> {
  const campus = await campusOf(visit);
  const { uploadId } = formOf(z.object({ uploadId: id }), visit.request);
  return visit.services.db.$transaction(async (tx) => {
    const upload = await tx.courseListUpload.findUnique({ where: { campusId: campus.id, id: uploadId } });
    if (!upload)
      throw new ApiError(
        403,
        'stale_form',
        'Another file was uploaded after this one, so nothing was changed.',
      );
    const count = await replaceCourseList(tx, campus.id, upload.books as unknown as CourseListRow[]);
    return logAction(visit, tx, {
      summary: `Saved a course list of ${count} ${count === 1 ? 'book' : 'books'} for ${campus.name}`,
      path: `/campuses/${campus.id}/courses`,
    });
  });
}

export const courseListRoutes: AdminRoute[] = [
  { method: 'get', path: COURSE_LIST_PATH, handle: listScreen },
  { method: 'post', path: COURSE_LIST_PATH, handle: preview },
  { method: 'post', path: `${COURSE_LIST_PATH}/confirm`, handle: confirm },
];
