import { formatCourseCode } from '@campus-market/core/courses';
import type { Suggestions } from '@campus-market/core/search';
import type { Services } from '../../platform/services';
import { sql } from '../../platform/sql';
import { cardOf, type Viewer } from '../feed/cards';
import { type Shopper, visibleTo } from '../feed/visibility';
import { fullMatches } from './search-listings';
import { wordsOf } from './words';

const SHOWN = 8;
const COURSES_SHOWN = 3;

/** Taken from what the student can buy now, so each one leads to a result. */
export async function suggest(
  services: Services,
  shopper: Viewer & Shopper,
  text: string,
): Promise<Suggestions> {
  const coursePrefix = formatCourseCode(text).replace(/[\s-]+$/, '');
  if (!coursePrefix) return { items: [] };
  const [courses, { matches }] = await Promise.all([
    services.rows<{ text: string }>(sql`
      SELECT DISTINCT course_code AS text FROM listings l
      WHERE ${visibleTo(shopper)} AND course_code >= ${coursePrefix} AND course_code < ${coursePrefix} || chr(1114111)
      ORDER BY course_code LIMIT ${COURSES_SHOWN}`),
    fullMatches({ services, shopper, filters: {}, sort: 'relevance' }, text),
  ]);
  const titles = new Map(matches.map(cardOf).map(({ title }) => [wordsOf(title).join(' '), title]));
  const items: Suggestions['items'] = [
    ...courses.map((course) => ({ text: course.text, kind: 'course' as const })),
    ...[...titles.values()].map((title) => ({ text: title, kind: 'title' as const })),
  ];
  return { items: items.slice(0, SHOWN) };
}
