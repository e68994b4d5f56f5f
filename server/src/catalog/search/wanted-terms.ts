import { matchAll, scoped } from './lexemes';
import type { ListingTerms } from './listing-terms';
import { readingsOf } from './word-forms';
import { keyWords } from './words';

// A saved search is filed under the first letters of its longest word, so a new listing is held only
// against the searches that it could match. A search of filters alone is filed under no letters.
const ANCHOR_LENGTH = 4;

function anchor(campusId: string, word: string, length = ANCHOR_LENGTH): string {
  return scoped(campusId, [...word].slice(0, length).join(''));
}

/** What a saved search stores. It must find words that the campus has not used yet, so it keeps every form. */
export function wantedTerms(
  campusId: string,
  words: string[],
): { tsquery: string | null; anchors: string[] } {
  const readings = readingsOf(keyWords(words));
  const [longest] = [...readings].sort((a, b) => b.word.length - a.word.length);
  if (!longest) return { tsquery: null, anchors: [anchor(campusId, '')] };
  const alternatives = readings.map(({ word, forms, isPrefix }) => ({
    forms,
    prefix: isPrefix ? word : null,
  }));
  return {
    tsquery: matchAll(campusId, 'anywhere', alternatives),
    anchors: [...new Set(longest.forms.map((form) => anchor(campusId, form)))],
  };
}

/** Every anchor under which a search for this listing could be filed. */
export function offeredAnchors(campusId: string, terms: ListingTerms): string[] {
  const lengths = Array.from({ length: ANCHOR_LENGTH + 1 }, (_, length) => length);
  return [
    ...new Set(
      ['', ...terms.anywhere].flatMap((word) => lengths.map((length) => anchor(campusId, word, length))),
    ),
  ];
}
