import { toIsbn13 } from '@campus-market/core/isbn';

const MAX_WORD_LENGTH = 30;
const MAX_QUERY_WORDS = 20;
const MAX_PHRASE_WORDS = 4;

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
const WORD = /\bc(?:\+\+|#)|\p{L}+|\p{N}+\p{L}*/gu;

/** The words of any text, as they are indexed and looked up: no case, accents or punctuation. */
export function wordsOf(text: string): string[] {
  const plain = text
    .replace(/['‘’ʼ´`]|[™®]/g, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}]/gu, '')
    .replace(/[ßæœøłđı]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\s+/g, ' ')
    .replace(ISBN, (typed, digits: string) => ` ${toIsbn13(digits) ?? typed} `)
    .replace(/\b([a-z]{1,2}) ?(?:&| and ) ?([a-z])\b(?!-)/g, '$1$2')
    .replace(COMPOUND, (parts) => parts.replace(/[ -]/, ''));
  return (plain.match(WORD) ?? []).map((word) =>
    word.length > MAX_WORD_LENGTH ? [...word].slice(0, MAX_WORD_LENGTH).join('') : word,
  );
}

/** A listing is also found by the halves of its compounds: "shelf" finds a bookshelf. */
export function withParts(words: string[]): string[] {
  return words.flatMap((word) => [word, ...(COMPOUND_PARTS.get(word) ?? [])]);
}

export function isFiller(word: string): boolean {
  return FILLER.has(word);
}

/** The words that a match must have. Filler counts only when there is nothing else. */
export function keyWords(words: string[]): string[] {
  const meaningful = words.filter((word) => !isFiller(word));
  return [...new Set(meaningful.length > 0 ? meaningful : words)].slice(0, MAX_QUERY_WORDS);
}

/** One term for a whole short title or course code, so that "desk" ranks "Desk" above "Desk lamp". */
export function phraseOf(words: string[]): string | null {
  const singular = keyWords(words).map((word) => word.replace(/s$/, ''));
  return singular.length > 0 && singular.length <= MAX_PHRASE_WORDS ? `=${singular.sort().join('_')}` : null;
}
