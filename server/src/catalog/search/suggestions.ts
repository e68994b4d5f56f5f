import { formatCourseCode } from '@campus-market/core/courses';
import type { Suggestions } from '@campus-market/core/search';
import type { Services } from '../../platform/services';
import type { Viewer } from '../feed/cards';
import { searchListings } from './search-listings';
import { wordsOf } from './words';

const SHOWN = 8;
const COURSES_SHOWN = 3;

const COURSES = `
  SELECT DISTINCT course_code AS text FROM listings
  WHERE campus_id = $1 AND status = 'active' AND course_code >= $2 AND course_code < $2 || chr(1114111)
  ORDER BY course_code LIMIT ${COURSES_SHOWN}`;

/** Taken from what is for sale on the campus now, so each one leads to a result. */
export async function suggest(services: Services, viewer: Viewer, text: string): Promise<Suggestions> {
  const coursePrefix = formatCourseCode(text).replace(/[\s-]+$/, '');
  if (!coursePrefix) return { items: [] };
  const [courses, page] = await Promise.all([
    services.query<{ text: string }>(COURSES, [viewer.campusId, coursePrefix]),
    searchListings(services, viewer, text),
  ]);
  const titles = new Map(page.items.map(({ title }) => [wordsOf(title).join(' '), title]));
  const items: Suggestions['items'] = [
    ...courses.map((course) => ({ text: course.text, kind: 'course' as const })),
    ...[...titles.values()].map((title) => ({ text: title, kind: 'title' as const })),
  ];
  return { items: items.slice(0, SHOWN) };
}
