import type { Demand, DemandQuery } from '@campus-market/core/search';
import type { Services } from '../../platform/services';
import { sql } from '../../platform/sql';
import type { Viewer } from '../feed/cards';
import { termsOf, tsvectorOf } from './listing-terms';
import { offeredAnchors } from './wanted-terms';

const SHOWN = 3;

/**
 * Who is waiting for what a seller has typed so far, without names. With nothing typed it gives courses
 * only, so that a saved search is no way to show free text to the whole campus.
 */
export async function demandFor(
  services: Services,
  { id, campusId }: Viewer,
  draft: DemandQuery,
): Promise<Demand> {
  const isBook = Boolean(draft.courseCode || draft.isbn || draft.author);
  const terms = termsOf({ ...draft, category: isBook ? 'books' : null });
  const isWanted =
    terms.anywhere.size === 0
      ? sql`s.is_course`
      : sql`s.anchors && ${offeredAnchors(campusId, terms)}::text[]
          AND ${tsvectorOf(campusId, terms)}::tsvector @@ s.tsquery::tsquery`;
  const items = await services.rows<Demand['items'][number]>(sql`
    SELECT s.label, count(DISTINCT s.user_id)::int AS students
    FROM saved_searches s JOIN users u ON u.id = s.user_id
    WHERE s.campus_id = ${campusId} AND s.user_id <> ${id} AND NOT u.deleted AND ${isWanted}
    GROUP BY s.label ORDER BY students DESC, s.label LIMIT ${SHOWN}`);
  return { items };
}
