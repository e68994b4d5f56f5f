import type { FeedPage, FeedQuery, Filters } from '@campus-market/core/search';
import type { Services } from '../../platform/services';
import { CARD_COLUMNS, type CardRow, type Viewer } from './cards';
import { allOf, refinementsOf, scopeOf } from './filters';
import { beyond, orderBy, pageOfCards, readPosition, ROWS_FETCHED } from './ordering';
import { Statement } from './statement';

const MOST_COUNTED = 99;

async function readPage(
  services: Services,
  viewer: Viewer,
  sql: Statement,
  conditions: string[],
  { sort = 'newest', cursor }: FeedQuery,
): Promise<FeedPage> {
  const where = allOf(conditions, beyond(sql, sort, readPosition(sort, cursor)));
  const rows = await sql.run<CardRow>(
    services,
    `SELECT ${CARD_COLUMNS} FROM listings l WHERE ${where} ORDER BY ${orderBy(sort)} LIMIT ${ROWS_FETCHED}`,
  );
  return pageOfCards(rows, viewer, sort);
}

export function browse(services: Services, viewer: Viewer, query: FeedQuery): Promise<FeedPage> {
  const sql = new Statement();
  const conditions = [...scopeOf(sql, viewer.campusId, query), ...refinementsOf(sql, query)];
  return readPage(services, viewer, sql, conditions, query);
}

export async function countNewer(
  services: Services,
  campusId: string,
  filters: Filters,
  since: Date,
): Promise<number> {
  const sql = new Statement();
  const where = allOf(scopeOf(sql, campusId, filters), refinementsOf(sql, filters), [
    `l.created_at > ${sql.bind(since)}`,
  ]);
  const [row] = await sql.run<{ count: number }>(
    services,
    `SELECT count(*)::int AS count FROM (SELECT FROM listings l WHERE ${where} LIMIT ${MOST_COUNTED}) newer`,
  );
  return row?.count ?? 0;
}

const PERSONAL_LISTS = {
  selling: (userId: string): string => `l.seller_id = ${userId}`,
  favourites: (userId: string): string =>
    `l.id IN (SELECT listing_id FROM favourites WHERE user_id = ${userId})`,
};

/** Sold listings stay in these, so that a student sees what became of them. */
export function personalList(
  services: Services,
  viewer: Viewer,
  list: keyof typeof PERSONAL_LISTS,
  cursor: string | undefined,
): Promise<FeedPage> {
  const sql = new Statement();
  const conditions = [PERSONAL_LISTS[list](sql.bind(viewer.id)), `l.status <> 'removed'`];
  return readPage(services, viewer, sql, conditions, { cursor });
}
