import { scoped, wordAt } from './lexemes';
import type { ListingTerms } from './listing-terms';
import { courseGuards, questionOf } from './question';

/**
 * What a saved search stores: whole words only, in every form, as the campus may not have used them yet. It
 * is filed under its longest word, so a new listing is held only against the searches that it could match.
 */
export function wantedTerms(
  campusId: string,
  words: string[],
): { tsquery: string | null; anchors: string[] } {
  const question = questionOf(words);
  const [longest] = question.readings.toSorted(
    (a, b) => Number(b.isTelling) - Number(a.isTelling) || b.word.length - a.word.length,
  );
  const needed = question.readings.map(({ forms, isStated }) =>
    wordAt(campusId, isStated ? 'title' : 'anywhere', forms),
  );
  return {
    tsquery: [...needed, ...courseGuards(campusId, question)].join('&') || null,
    anchors: (longest?.forms ?? ['']).map((form) => scoped(campusId, form)),
  };
}

/** Every anchor under which a search for this listing could be filed; a search of filters alone has no word. */
export function offeredAnchors(campusId: string, terms: ListingTerms): string[] {
  return ['', ...terms.anywhere].map((word) => scoped(campusId, word));
}
