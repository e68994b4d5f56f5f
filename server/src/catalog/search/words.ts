import { toIsbn13 } from '@campus-market/core/isbn';
import { plainMeasures } from '../feed/sizes';

const MAX_WORD_LENGTH = 30;
const MAX_QUERY_WORDS = 20;
const MAX_PHRASE_LENGTH = 40;

const FILLER = new Set(['a', 'an', 'and', 'the', 'of', 'for', 'in', 'on', 'to', 'with', 'by', 'or']);

/** Letters that Unicode does not split into a base letter and an accent. */
const PLAIN_LETTERS: Record<string, string> = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i' };

/** Written as one word, two words or with a hyphen; always read as one. */
const COMPOUNDS = [
  ['t', 'shirt'],
  ['sweat', 'shirt'],
  ['sweat', 'pants'],
  ['rain', 'coat'],
  ['back', 'pack'],
  ['book', 'shelf'],
  ['book', 'shelves'],
  ['book', 'case'],
  ['night', 'stand'],
  ['arm', 'chair'],
  ['love', 'seat'],
  ['bean', 'bag'],
  ['head', 'board'],
  ['bar', 'stool'],
  ['text', 'book'],
] as const;
const COMPOUND = new RegExp(`\\b(?:${COMPOUNDS.map((parts) => parts.join('[ -]')).join('|')})(?=s?\\b)`, 'g');
const COMPOUND_PARTS = new Map(
  COMPOUNDS.flatMap(([first, last]): [string, string[]][] => [
    [first + last, [first, last]],
    [`${first}${last}s`, [first, `${last}s`]],
  ]),
);

const ISBN = /(?:\bisbn(?:[- ]?1[03](?=[: ]))?[: ]*|\b)((?:97[89][ .-]?)?(?:\d[ .-]?){9}[\dx])\b/g;
// Letters end where digits begin, so that "math151" and "MATH 151" are the same two words.
const WORD = /\bc(?:\+\+|#)|\p{L}+|\p{N}+(?:[.x]\p{N}+)*\p{L}*/gu;
/** Scripts that put no space between words. */
const UNSPACED = /(?:(?=\p{L})[\p{scx=Han}\p{scx=Hira}\p{scx=Kana}\p{sc=Hang}\p{sc=Thai}])+/gu;
const ASIDE_WORDS = new Set(['with', 'without', 'for', 'by', 'in', 'on', 'from']);

export const isUnspaced = (word: string): boolean => word >= '\u0e00' && word.search(UNSPACED) === 0;
export const isAlphabetic = (word: string): boolean => /^\p{L}+$/u.test(word) && !isUnspaced(word);
export const isFiller = (word: string): boolean => FILLER.has(word);

/** The words of any text, as they are indexed and looked up: no case, accents or punctuation. */
export function wordsOf(text: string): string[] {
  const plain = text
    .replace(/['‘’ʼ´`]|[™®]/g, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}]/gu, '')
    .normalize('NFC')
    .replace(/[ßæœøłđı]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(UNSPACED, ' $& ')
    .replace(/\s+/g, ' ')
    .replace(ISBN, (typed, digits: string) => ` ${toIsbn13(digits) ?? typed} `)
    .replace(/\b([a-z]{1,2}) ?(?:&| and ) ?([a-z])\b(?!-)/g, '$1$2')
    .replace(COMPOUND, (parts) => parts.replace(/[ -]/, ''));
  return (plainMeasures(plain).match(WORD) ?? []).map((word) =>
    word.length > MAX_WORD_LENGTH && !isUnspaced(word) ? [...word].slice(0, MAX_WORD_LENGTH).join('') : word,
  );
}

/** Unspaced text is indexed and sought by its overlapping pairs of characters. Any other word stays whole. */
export function inPairs(word: string): string[] {
  const letters = isUnspaced(word) ? [...word] : [];
  return letters.length > 2 ? letters.slice(1).map((letter, at) => letters[at] + letter) : [word];
}

/** A listing is also found by the parts of its words: "shelf" finds a bookshelf, and "32" finds 32x30. */
export function withParts(words: string[]): string[] {
  return words.flatMap((word) => {
    if (isUnspaced(word)) return [...inPairs(word), ...word];
    return [word, ...(/\dx\d/.test(word) ? word.split(/x(?=\d)/) : (COMPOUND_PARTS.get(word) ?? []))];
  });
}

/** The words that a match must have. Filler counts only when there is nothing else. */
export function keyWords(words: string[]): string[] {
  const meaningful = words.filter((word) => !isFiller(word));
  return [...new Set(meaningful.length > 0 ? meaningful : words)].slice(0, MAX_QUERY_WORDS);
}

/** One term for a whole short title or course code, so that "desk" ranks "Desk" above "Oak desk". */
export function phraseOf(words: string[]): string | null {
  const singular = keyWords(words).map((word) => word.replace(/s$/, ''));
  const phrase = singular.sort().join('_');
  return phrase && phrase.length <= MAX_PHRASE_LENGTH ? `=${phrase}` : null;
}

/** A title without its subtitle or the remarks that follow it. */
export function mainTitle(title: string): string {
  return title.split(/[,(:]| [-–—] /).find((part) => part.trim()) ?? title;
}

/** What a name is the name of: "oak desk with two drawers" is a desk. */
export function thingOf(words: string[]): string | undefined {
  const aside = words.findIndex((word, at) => at > 0 && ASIDE_WORDS.has(word));
  return (aside < 0 ? words : words.slice(0, aside)).findLast(
    (word) => word.length > 1 && isAlphabetic(word),
  );
}
