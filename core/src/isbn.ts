import isbn3 from 'isbn3';
import { plainDigits } from './digits';

/** An ISBN as printed or pasted, reduced to its digits and check character. */
export function compactIsbn(text: string): string {
  return plainDigits(text)
    .toUpperCase()
    .replace(/^\s*ISBN(?:[-\s]?1[03](?=[:\s]))?:?/, '')
    .replace(/[\s.\u2010-\u2015\u2212-]/g, '');
}

/** The one key of a book, whichever form was typed; null unless the check digit is right. */
export function toIsbn13(text: string): string | null {
  const compact = compactIsbn(text);
  return /^(?:\d{9}[\dX]|97[89]\d{10})$/.test(compact) ? isbn3.asIsbn13(compact) : null;
}
