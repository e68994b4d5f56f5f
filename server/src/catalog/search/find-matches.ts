import type { Sort } from '@campus-market/core/listing-labels';
import type { FeedQuery } from '@campus-market/core/search';
import type { Services } from '../../platform/services';
import { join, type Sql, sql } from '../../platform/sql';
import { cardFor, type CardRow, type Viewer } from '../feed/cards';
import { allOf, refinementsOf, scopeOf, unseen } from '../feed/filters';
import { beyond, ONE_PAGE, orderBy, type Position, ROWS_FETCHED } from '../feed/ordering';
import type { Shopper } from '../feed/visibility';
import { type Band, isCrowd, nextBand, type Ranking, scoringAtLeast, topScore } from './bands';

export type Match = CardRow & { score: number };

export interface Search {
  services: Services;
  shopper: Viewer & Shopper;
  filters: FeedQuery;
  sort: Sort;
  after?: Position;
}

// The sum is padded to a multiple of this, so that few different statements need preparing.
const STEPS_AT_A_TIME = 6;
// Each band that falls short is followed by a wider one, and the last by all that is left.
const WIDENING = 4;
const MOST_BANDS = 5;

function scoreOf({ words }: Ranking): Sql {
  const step = (tsquery: string, points: number): Sql =>
    sql`(l.search @@ ${tsquery}::tsquery)::int * ${points}::int`;
  const steps = words.flatMap((grades) =>
    grades.map(({ tsquery, points }, at) => step(tsquery, points - (grades[at - 1]?.points ?? 0))),
  );
  while (steps.length % STEPS_AT_A_TIME !== 0) steps.push(step('0', 0));
  return steps.length > 0 ? join(steps, ' + ') : sql`0`;
}

const isResult = ({ pool, guards }: Ranking): Sql =>
  sql`l.search @@ ${unseen([pool, ...guards].join('&'), 'tsquery')}`;

/** Reads a band through the word index, then sorts: the cost is the number of listings that score so well. */
function readBand(search: Search, ranking: Ranking, { floor, ceiling }: Band): Promise<Match[]> {
  const { services, shopper, filters, sort, after } = search;
  const inBand = [sql`l.score BETWEEN ${unseen(floor, 'int')} AND ${unseen(ceiling, 'int')}`];
  if (after) inBand.push(sql`(l.score < ${unseen(after.score, 'int')} OR ${allOf(beyond(sort, after))})`);
  // Of two listings that lack the same words, the one that says less besides is the closer.
  const order = ranking.needsEveryWord
    ? sql`l.score DESC, ${orderBy(sort)}`
    : sql`l.score DESC, cardinality(string_to_array(l.title, ' ')), ${orderBy(sort)}`;
  // OFFSET 0 keeps the planner from walking a date index in search of a word, and from scoring a row twice.
  return services.rows<Match>(sql`
    SELECT ${cardFor(shopper)}, l.score FROM (
      SELECT * FROM (
        SELECT l.*, ${scoreOf(ranking)} AS score FROM (
          SELECT * FROM listings
          WHERE status = 'active' AND search @@ ${unseen(scoringAtLeast(ranking, floor), 'tsquery')} OFFSET 0
        ) l WHERE ${allOf(scopeOf(shopper, filters), refinementsOf(shopper, filters), [isResult(ranking)])} OFFSET 0
      ) l WHERE ${allOf(inBand)} ORDER BY ${order} ${ONE_PAGE}
    ) l ORDER BY ${order}`);
}

/** Walks the feed in order for listings of one score. It gives up where the word index would have been cheaper. */
function walkFeed(search: Search, ranking: Ranking, { floor: score, size }: Band): Promise<Match[]> {
  const { services, shopper, filters, sort } = search;
  const after = search.after?.score === score ? search.after : undefined;
  const matches = sql`CASE WHEN ${isResult(ranking)} THEN ${scoreOf(ranking)} = ${unseen(score, 'int')} END`;
  return services.rows<Match>(sql`
    SELECT ${cardFor(shopper)}, ${unseen(score, 'int')} AS score FROM (
      SELECT * FROM listings l WHERE ${allOf(scopeOf(shopper, filters), beyond(sort, after))}
      ORDER BY ${orderBy(sort)} LIMIT ${unseen(Math.ceil(2 * size), 'int')}
    ) l WHERE ${allOf(refinementsOf(shopper, filters), [matches])} ORDER BY ${orderBy(sort)} ${ONE_PAGE}`);
}

/**
 * The best `wanted` listings, exactly: by score, then in the sort's order. Bands of scores are read from the
 * top until there are enough, so a search reads about as many listings on a large campus as on a small one.
 */
export async function findMatches(
  search: Search,
  scored: Ranking | null,
  wanted = ROWS_FETCHED,
): Promise<Match[]> {
  if (!scored) return [];
  const ranking = search.sort === 'relevance' ? scored : { ...scored, words: [] };
  const matches: Match[] = [];
  let ceiling = Math.min(topScore(ranking.words), search.after?.score ?? Infinity);
  for (let round = 0; ceiling >= 0 && matches.length < wanted; round++) {
    const missing = wanted - matches.length;
    const band = nextBand(ranking, ceiling, round < MOST_BANDS ? 2 * missing * WIDENING ** round : Infinity);
    const isWalked = band.floor === band.ceiling && isCrowd(ranking, band.size);
    const walked = isWalked ? await walkFeed(search, ranking, band) : [];
    matches.push(...(walked.length >= missing ? walked : await readBand(search, ranking, band)));
    ceiling = band.floor - 1;
  }
  return matches.slice(0, wanted);
}
