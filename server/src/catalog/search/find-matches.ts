import type { Sort } from '@campus-market/core/listing-labels';
import type { Filters } from '@campus-market/core/search';
import type { Services } from '../../platform/services';
import { CARD_COLUMNS, type CardRow } from '../feed/cards';
import { allOf, refinementsOf, scopeOf } from '../feed/filters';
import { beyond, orderBy, type Position, ROWS_FETCHED } from '../feed/ordering';
import { Statement } from '../feed/statement';
import type { Tier } from './tiers';

export type Match = CardRow & { tier: number };

export interface Search {
  services: Services;
  campusId: string;
  campusSize: number;
  filters: Filters;
  sort: Sort;
  after: Position | undefined;
}

/** Up to this many matches, ranking them all in one query beats a query for each tier. */
const FEW = 150;

/** Reads every match through the word index, then sorts: the cost is the number of matches. */
function readMatches(search: Search, tsquery: string, tiers: Tier[], after?: Position): Promise<Match[]> {
  const { services, campusId, filters, sort } = search;
  const sql = new Statement();
  const better = tiers
    .slice(0, -1)
    .map((tier) => `WHEN l.search @@ ${sql.bindUnseen(tier.tsquery, 'tsquery')} THEN ${tier.rank}`);
  const worst = sql.bindUnseen(tiers.at(-1)?.rank, 'int');
  const tier = better.length > 0 ? `CASE ${better.join(' ')} ELSE ${worst} END` : worst;
  const where = [...scopeOf(sql, campusId, filters), ...refinementsOf(sql, filters)];
  if (after) {
    const rank = sql.bindUnseen(after.tier, 'int');
    where.push(`(l.tier > ${rank} OR (l.tier = ${rank} AND ${allOf(beyond(sql, sort, after))}))`);
  }
  // OFFSET 0 keeps the planner from walking a date index in search of a word that may not be there.
  return sql.run<Match>(
    services,
    `SELECT ${CARD_COLUMNS}, l.tier FROM (
      SELECT * FROM (
        SELECT l.*, ${tier} AS tier FROM listings l
        WHERE l.status = 'active' AND l.search @@ ${sql.bindUnseen(tsquery, 'tsquery')} OFFSET 0
      ) l WHERE ${allOf(where)} ORDER BY l.tier, ${orderBy(sort)} LIMIT ${ROWS_FETCHED}
    ) l ORDER BY l.tier, ${orderBy(sort)}`,
  );
}

/** Walks the feed in order until the page is full: the cost is how far apart the matches lie. */
function walkFeed(search: Search, tsquery: string, tier: Tier, after?: Position): Promise<Match[]> {
  const { services, campusId, filters, sort } = search;
  const sql = new Statement();
  return sql.run<Match>(
    services,
    `SELECT ${CARD_COLUMNS}, ${sql.bindUnseen(tier.rank, 'int')} AS tier FROM (
      SELECT * FROM listings l WHERE ${allOf(scopeOf(sql, campusId, filters), beyond(sql, sort, after))}
      ORDER BY ${orderBy(sort)} LIMIT ${sql.bindUnseen(Math.ceil(tier.size), 'int')}
    ) l WHERE ${allOf(refinementsOf(sql, filters), [`l.search @@ ${sql.bindUnseen(tsquery, 'tsquery')}`])}
    ORDER BY ${orderBy(sort)} LIMIT ${ROWS_FETCHED}`,
  );
}

/** A walk gives up where the word index would have been cheaper, so a wrong guess at most doubles the cost. */
async function readTier(
  search: Search,
  tier: Tier,
  previous: Tier | undefined,
  wanted: number,
): Promise<Match[]> {
  const tsquery = previous ? `${tier.tsquery}&!(${previous.tsquery})` : tier.tsquery;
  const after = search.after?.tier === tier.rank ? search.after : undefined;
  const ownSize = Math.max(1, tier.size - (previous?.size ?? 0));
  const expectedSteps = (ROWS_FETCHED * search.campusSize) / ownSize;
  if (expectedSteps < ownSize) {
    const walked = await walkFeed(search, tsquery, tier, after);
    if (walked.length >= wanted) return walked;
  }
  return readMatches(search, tsquery, [tier], after);
}

/** A page of matches and one more, best tier first and in the sort's order within a tier. */
export async function findMatches(search: Search, ranked: Tier[]): Promise<Match[]> {
  const widest = ranked.at(-1);
  if (!widest) return [];
  const tiers = search.sort === 'relevance' ? ranked : [widest];
  if (widest.size <= FEW) return readMatches(search, widest.tsquery, tiers, search.after);

  const matches: Match[] = [];
  for (const [index, tier] of tiers.entries()) {
    if (tier.rank < (search.after?.tier ?? 0)) continue;
    matches.push(...(await readTier(search, tier, tiers[index - 1], ROWS_FETCHED - matches.length)));
    if (matches.length >= ROWS_FETCHED) break;
  }
  return matches;
}
