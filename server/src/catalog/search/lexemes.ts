/** Where a word stands in a listing. A title's words are indexed as both. */
export type Place = 'title' | 'anywhere';

/**
 * Each term starts with a few characters of its campus's id, so the one word index holds a separate short
 * list per campus. Two campuses may share them, which is why every query checks the campus as well.
 */
export function scoped(campusId: string, text: string): string {
  return campusId.slice(-5) + text;
}

/** Quoted for a tsvector or a tsquery. Words hold no quote or backslash (see wordsOf). */
export function lexeme(campusId: string, place: Place, word: string): string {
  return `'${scoped(campusId, (place === 'title' ? 't' : 'a') + word)}'`;
}

export interface Alternatives {
  forms: string[];
  prefix: string | null;
}

/** A tsquery that needs one alternative of every word. */
export function matchAll(campusId: string, place: Place, words: Alternatives[]): string {
  return words
    .map(({ forms, prefix }) => {
      const terms = forms
        .filter((form) => prefix === null || !form.startsWith(prefix))
        .map((form) => lexeme(campusId, place, form));
      if (prefix !== null) terms.push(`${lexeme(campusId, place, prefix)}:*`);
      return `(${terms.join('|')})`;
    })
    .join('&');
}
