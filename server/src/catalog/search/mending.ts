import type { Services } from '../../platform/services';
import { sql } from '../../platform/sql';
import { unseen } from '../feed/filters';
import { type Shopper, visibleTo } from '../feed/visibility';
import { isEnglish } from './english';
import { wordAt } from './lexemes';
import { isUnknown, type KnownWord } from './look-up';
import { allowedSlips, isSpellable, slipsBetween, spellingKeys } from './spelling';
import { SYNONYM_WORDS } from './word-forms';

// A misspelling that more listings share is taken to be still in use, without asking.
const SURELY_IN_USE = 5;

export interface Mending {
  word: string;
  slips: number;
}

/** The words that are neither English nor in any listing on offer. "Heater" is no slip for sweater. */
async function slipsAmong(services: Services, shopper: Shopper, words: KnownWord[]): Promise<string[]> {
  const suspects = words.filter(
    ({ word, whole, longer }) =>
      isSpellable(word) && whole.anywhere + (longer?.anywhere ?? 0) <= SURELY_IN_USE && !isEnglish(word),
  );
  const doubtful = suspects.filter((word) => !isUnknown(word));
  const tsqueries = doubtful.map(({ word, forms }) => wordAt(shopper.campusId, 'anywhere', forms, word));
  const inUse =
    doubtful.length === 0
      ? []
      : await services.rows<{ word: string }>(sql`
          SELECT word FROM unnest((SELECT ${doubtful.map(({ word }) => word)}::text[]), (SELECT ${tsqueries}::tsquery[])) typed (word, query)
          WHERE EXISTS (
            SELECT FROM (SELECT * FROM listings WHERE status = 'active' AND search @@ query ORDER BY revision) l
            WHERE ${visibleTo(shopper)} OFFSET 0)`);
  return suspects.map(({ word }) => word).filter((word) => !inUse.some((row) => row.word === word));
}

/** For each word that looks like a slip, the words that may have been meant, likeliest first. */
export async function mendings(
  services: Services,
  shopper: Shopper,
  words: KnownWord[],
): Promise<Map<string, Mending[]>> {
  const typed = await slipsAmong(services, shopper, words);
  if (typed.length === 0) return new Map();
  const keys = typed.flatMap((word) => spellingKeys(shopper.campusId, word));
  const near = await services.rows<{ word: string; titles: number; listings: number }>(sql`
    SELECT word, in_titles AS titles, greatest(in_listings, 1) AS listings
    FROM (SELECT * FROM search_words WHERE spellings && (SELECT ${keys}::int[]) OFFSET 0) near
    WHERE campus_id = ${unseen(shopper.campusId, 'uuid')}`);
  // "Cuoch" should find the sofas even where nobody has written "couch".
  const candidates = [...near, ...SYNONYM_WORDS.map((word) => ({ word, titles: 0, listings: 0 }))];
  const likeliest = (word: string): Mending[] =>
    candidates
      .filter((row) => Math.abs(row.word.length - word.length) <= allowedSlips(word))
      .filter((row) => row.listings > 0 || row.word[0] === word[0])
      .map((row) => ({ ...row, slips: slipsBetween(word, row.word) }))
      .filter((row) => row.slips > 0 && row.slips <= (row.listings > 0 ? allowedSlips(word) : 1))
      .sort((a, b) => a.slips - b.slips || b.titles - a.titles || b.listings - a.listings)
      .filter((row, at, all) => all.findIndex((other) => other.word === row.word) === at);
  return new Map(
    typed.map((word): [string, Mending[]] => [word, likeliest(word)]).filter(([, found]) => found.length > 0),
  );
}
