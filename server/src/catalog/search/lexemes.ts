/** Where a word stands in a listing. What the title names is also in the title, and that is also anywhere. */
export type Place = 'thing' | 'title' | 'anywhere';

export const PLACE_MARKS: Record<Place, string> = { thing: 'h', title: 't', anywhere: 'a' };

/**
 * Each term starts with a few characters of its campus's id, so the one word index holds a separate short
 * list per campus. Two campuses may share them, which is why every query checks the campus as well.
 */
export function scoped(campusId: string, text: string): string {
  return campusId.slice(-5) + text;
}

/** Quoted for a tsvector or a tsquery. */
export function lexeme(campusId: string, place: Place, word: string): string {
  return `'${scoped(campusId, PLACE_MARKS[place] + word.replace(/['\\]/g, ''))}'`;
}

/** A tsquery that needs one of the others. */
export function anyOf(tsqueries: string[]): string {
  return `(${tsqueries.join('|')})`;
}

/** A tsquery for any of some whole words, or for any word that starts with `prefix`. */
export function wordAt(campusId: string, place: Place, forms: string[], prefix?: string): string {
  const whole = forms.filter((form) => !prefix || !form.startsWith(prefix));
  const terms = whole.map((form) => lexeme(campusId, place, form));
  return anyOf(prefix ? [...terms, `${lexeme(campusId, place, prefix)}:*`] : terms);
}
