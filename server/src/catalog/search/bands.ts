import { ROWS_FETCHED } from '../feed/ordering';
import { anyOf } from './lexemes';

/** One way for a listing to have a word, such as in its title. */
export interface Grade {
  tsquery: string;
  points: number;
  /** A guess at the share of the campus's listings that have the word this well or better. */
  share: number;
}

/** How one search scores listings: for each word, the points of the best grade that a listing reaches. */
export interface Ranking {
  /** Each word's grades, worst first. A grade holds all the better ones. */
  words: Grade[][];
  needsEveryWord: boolean;
  /** Finds every result through the word index, and `poolSize` guesses how many those are. */
  pool: string;
  poolSize: number;
  /** Tsqueries that a result meets too, which the word index would be slow to answer. */
  guards: string[];
  campusSize: number;
}

/** The listings that score from `floor` to `ceiling`. */
export interface Band {
  floor: number;
  ceiling: number;
  /** A guess at how many they are. */
  size: number;
}

// Reading this many listings costs less than asking the word index about one more word.
const NOT_WORTH_NARROWING = 10;
const NEGLIGIBLE = 0.01;
/** Up to this many listings, scoring them all in one query beats any cleverness. */
const FEW = 150;

const ABSENT: Grade = { tsquery: '', points: 0, share: 1 };

const outcomesOf = (ranking: Ranking, grades: Grade[]): Grade[] =>
  ranking.needsEveryWord ? grades : [ABSENT, ...grades];

export const topScore = (words: Grade[][]): number =>
  words.reduce((sum, grades) => sum + (grades.at(-1)?.points ?? 0), 0);

/** How many listings would have each score if words fell by chance, best score first. */
function expectedScores(ranking: Ranking): [score: number, size: number][] {
  let sizes = new Map([[0, ranking.campusSize]]);
  for (const grades of ranking.words) {
    const outcomes = outcomesOf(ranking, grades);
    const next = new Map<number, number>();
    for (const [score, size] of sizes) {
      outcomes.forEach(({ points, share }, at) => {
        const expected = size * (share - (outcomes[at + 1]?.share ?? 0));
        if (expected > NEGLIGIBLE) next.set(score + points, expected + (next.get(score + points) ?? 0));
      });
    }
    sizes = next;
  }
  return [...sizes].sort(([a], [b]) => b - a);
}

/** The best scores up to `ceiling` that about `wanted` listings have. A crowded score is a band by itself. */
export function nextBand(ranking: Ranking, ceiling: number, wanted: number): Band {
  if (ranking.words.length > 0 && ranking.poolSize > Math.max(FEW, wanted)) {
    let size = 0;
    for (const [score, crowd] of expectedScores(ranking)) {
      if (score > ceiling) continue;
      if (isCrowd(ranking, crowd)) {
        return score < ceiling ? { floor: score + 1, ceiling, size } : { floor: score, ceiling, size: crowd };
      }
      size += crowd;
      if (size >= wanted) return { floor: score, ceiling, size };
    }
  }
  return { floor: 0, ceiling, size: ranking.poolSize };
}

/** Whether a page of so many is met sooner by walking the feed than by reading them all. */
export function isCrowd({ campusSize }: Ranking, size: number): boolean {
  return size > FEW && (ROWS_FETCHED * campusSize) / size < size;
}

/** A tsquery for the `size` listings' chances of `needed` more points: '' lets all pass, and null none. */
function reaching(
  ranking: Ranking,
  [grades, ...rest]: Grade[][],
  needed: number,
  size: number,
): string | null {
  if (!grades) return needed > 0 ? null : '';
  if (needed > topScore([grades, ...rest])) return null;
  if (size <= NOT_WORTH_NARROWING || (needed <= 0 && !ranking.needsEveryWord)) return '';
  const ways: string[] = [];
  let withWorse: string | null = null;
  for (const { tsquery, points, share } of outcomesOf(ranking, grades)) {
    const others = reaching(ranking, rest, needed - points, size * share);
    if (others !== withWorse) ways.push([tsquery, others].filter(Boolean).join('&'));
    if (others === '') break;
    withWorse = others;
  }
  return anyOf(ways);
}

/** A short tsquery that finds every listing that scores `floor` or more, and few others. */
export function scoringAtLeast(ranking: Ranking, floor: number): string {
  const weightiest = ranking.words.toSorted((a, b) => topScore([b]) - topScore([a]));
  return (floor > 0 && reaching(ranking, weightiest, floor, ranking.campusSize)) || ranking.pool;
}
