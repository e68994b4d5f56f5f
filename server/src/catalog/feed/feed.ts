import type { FeedPage, FeedQuery, Filters } from '@campus-market/core/search';
import type { WrittenJson } from '../../platform/http/written-json';
import type { Services } from '../../platform/services';
import { type Sql, sql } from '../../platform/sql';
import { cardFor, type Viewer } from './cards';
import { allOf, refinementsOf, scopeOf } from './filters';
import { beyond, ONE_PAGE, orderBy, pageOfCards, readPosition } from './ordering';
import { type Shopper, visibleTo } from './visibility';

const MOST_COUNTED = 99;
const AREAS_SHOWN = 12;

export async function readPage(
  services: Services,
  viewer: Viewer,
  conditions: Sql[],
  { sort = 'newest', cursor }: FeedQuery,
): Promise<WrittenJson<FeedPage>> {
  const where = allOf(conditions, beyond(sort, readPosition(sort, cursor)));
  const page = sql`SELECT ${cardFor(viewer)} FROM listings l WHERE ${where} ORDER BY ${orderBy(sort)} ${ONE_PAGE}`;
  // One row of lines costs the driver less than a row for each card.
  const [found] = await services.rows<{ lines: string }>(
    sql`SELECT array_to_string(ARRAY(${page}), chr(10)) AS lines`,
  );
  return pageOfCards(found?.lines ? found.lines.split('\n').map((card) => ({ card })) : [], sort);
}

export function browse(
  services: Services,
  viewer: Viewer & Shopper,
  query: FeedQuery,
): Promise<WrittenJson<FeedPage>> {
  return readPage(services, viewer, [...scopeOf(viewer, query), ...refinementsOf(viewer, query)], query);
}

export async function countNewer(
  services: Services,
  shopper: Shopper,
  filters: Filters,
  since: Date,
): Promise<number> {
  const where = allOf(scopeOf(shopper, filters), refinementsOf(shopper, filters), [
    sql`l.created_at > ${since}`,
  ]);
  const [row] = await services.rows<{ count: number }>(
    sql`SELECT count(*)::int AS count FROM (SELECT FROM listings l WHERE ${where} LIMIT ${MOST_COUNTED}) newer`,
  );
  return row?.count ?? 0;
}

/** Where there is something to pick up, the area with the most sellers first. */
export async function areasOnOffer(services: Services, shopper: Shopper): Promise<string[]> {
  const rows = await services.rows<{ area: string }>(sql`
    SELECT mode() WITHIN GROUP (ORDER BY u.pickup_area) AS area FROM users u
    WHERE u.campus_id = ${shopper.campusId} AND u.pickup_area IS NOT NULL
      AND EXISTS (SELECT FROM listings l WHERE l.seller_id = u.id AND ${visibleTo(shopper)} OFFSET 0)
    GROUP BY lower(u.pickup_area) ORDER BY count(*) DESC, area LIMIT ${AREAS_SHOWN}`);
  return rows.map(({ area }) => area);
}
