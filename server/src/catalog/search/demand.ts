import type { Demand, DemandQuery } from '@campus-market/core/search';
import type { Services } from '../../platform/services';
import type { Viewer } from '../feed/cards';
import { termsOf, tsvectorOf } from './listing-terms';
import { offeredAnchors } from './wanted-terms';

const SHOWN = 3;

const mostWanted = (condition: string): string => `
  SELECT s.label, count(DISTINCT s.user_id)::int AS students
  FROM saved_searches s JOIN users u ON u.id = s.user_id
  WHERE s.campus_id = $1 AND s.user_id <> $2 AND NOT u.deleted AND ${condition}
  GROUP BY s.label ORDER BY students DESC, s.label LIMIT ${SHOWN}`;

/**
 * Who is waiting for what a seller has typed so far, without names. With nothing typed it gives courses
 * only, so that a saved search is no way to show free text to the whole campus.
 */
export async function demandFor(services: Services, viewer: Viewer, draft: DemandQuery): Promise<Demand> {
  const { id, campusId } = viewer;
  const terms = termsOf(draft);
  const [condition, values] =
    terms.anywhere.size === 0
      ? ['s.is_course', []]
      : [
          's.anchors && $3::text[] AND $4::tsvector @@ s.tsquery::tsquery',
          [offeredAnchors(campusId, terms), tsvectorOf(campusId, terms)],
        ];
  return {
    items: await services.query<Demand['items'][number]>(mostWanted(condition), [campusId, id, ...values]),
  };
}
