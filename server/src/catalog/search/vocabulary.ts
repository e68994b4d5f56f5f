import type { Services } from '../../platform/services';
import { EVERY_LISTING, type VocabularyRow } from './listing-terms';
import { allowedSlips, isSpellable, slipsBetween, spellingKeys } from './spelling';
import { type Reading, SYNONYM_WORDS } from './word-forms';

/** How many listings have ever had a word, in the title and anywhere. */
export interface Tally {
  titles: number;
  listings: number;
}

export interface KnownWord {
  word: string;
  /** Those of its forms that the campus has used. */
  forms: string[];
  whole: Tally;
  /** Counts the longer words that it begins, when it is read as a prefix. */
  longer: Tally;
}

export interface Vocabulary {
  campusSize: number;
  words: KnownWord[];
  phraseTitles: number;
}

// Enough to tell a rare prefix from a common one.
const LONGER_WORDS_COUNTED = 40;
const NONE: Tally = { titles: 0, listings: 0 };

// The subqueries hide the values from the planner, which then plans once and not on every call.
const LOOK_UP = `
  SELECT word, in_titles, in_listings, false AS "isLonger" FROM search_words
  WHERE campus_id = (SELECT $1::uuid) AND word = ANY ((SELECT $2::text[])::text[])
  UNION ALL
  SELECT prefix, sum(in_titles)::int, sum(in_listings)::int, true
  FROM unnest((SELECT $3::text[])) prefix, LATERAL (
    SELECT in_titles, in_listings FROM search_words
    WHERE campus_id = (SELECT $1::uuid) AND word > prefix AND word < prefix || chr(1114111)
    ORDER BY word LIMIT ${LONGER_WORDS_COUNTED}
  ) longer
  GROUP BY prefix`;

const NEAR_WORDS = `
  SELECT word, in_titles, in_listings
  FROM (SELECT * FROM search_words WHERE spellings && (SELECT $2::int[]) OFFSET 0) near
  WHERE campus_id = (SELECT $1::uuid)`;

function total(rows: VocabularyRow[]): Tally {
  return rows.reduce(
    (sum, row) => ({ titles: sum.titles + row.in_titles, listings: sum.listings + row.in_listings }),
    NONE,
  );
}

export async function lookUpWords(
  services: Services,
  campusId: string,
  readings: Reading[],
  phrase: string | null,
): Promise<Vocabulary> {
  const rows = await services.query<VocabularyRow & { isLonger: boolean }>(LOOK_UP, [
    campusId,
    [EVERY_LISTING, phrase, ...readings.flatMap((reading) => reading.forms)],
    readings.filter((reading) => reading.isPrefix).map((reading) => reading.word),
  ]);
  const exactly = (words: (string | null)[]): VocabularyRow[] =>
    rows.filter((row) => !row.isLonger && words.includes(row.word));
  return {
    campusSize: total(exactly([EVERY_LISTING])).listings,
    phraseTitles: total(exactly([phrase])).titles,
    words: readings.map(({ word, forms }) => {
      const used = exactly(forms);
      return {
        word,
        forms: used.map((row) => row.word),
        whole: total(used),
        longer: total(rows.filter((row) => row.isLonger && row.word === word)),
      };
    }),
  };
}

export function isUnknown({ whole, longer }: KnownWord): boolean {
  return whole.listings + longer.listings === 0;
}

/** For each typed word, the words it may be a slip for, likeliest first. */
export async function mendings(
  services: Services,
  campusId: string,
  typed: string[],
): Promise<Map<string, string[]>> {
  const keys = typed.flatMap((word) => spellingKeys(campusId, word));
  const near = keys.length > 0 ? await services.query<VocabularyRow>(NEAR_WORDS, [campusId, keys]) : [];
  // "Cuoch" should find the sofas even where nobody has written "couch".
  const candidates = [...near, ...SYNONYM_WORDS.map((word) => ({ word, in_titles: 0, in_listings: 0 }))];
  const likeliest = (word: string): string[] =>
    candidates
      .filter((row) => Math.abs(row.word.length - word.length) <= allowedSlips(word))
      .filter((row) => row.in_listings > 0 || row.word[0] === word[0])
      .map((row) => ({ ...row, slips: slipsBetween(word, row.word) }))
      .filter((row) => row.slips > 0 && row.slips <= (row.in_listings > 0 ? allowedSlips(word) : 1))
      .sort((a, b) => a.slips - b.slips || b.in_titles - a.in_titles || b.in_listings - a.in_listings)
      .map((row) => row.word);
  return new Map(typed.map((word) => [word, isSpellable(word) ? [...new Set(likeliest(word))] : []]));
}
