import { crc32 } from 'node:zlib';

// Symmetric deletion: two words are close if deleting letters from each can make them equal. Only the
// first letters take part, which keeps the keys few and forgives any slip further along.
const KEYED_LENGTH = 7;
const MIN_LENGTH = 3;
const TWICE_DELETED_FROM = 6;

export function isSpellable(word: string): boolean {
  return word.length >= MIN_LENGTH && /^[a-z]+$/.test(word);
}

function withOneDeleted(words: string[]): string[] {
  const shorter = words.flatMap((word) => [...word].map((_, at) => word.slice(0, at) + word.slice(at + 1)));
  return [...new Set([...words, ...shorter])];
}

/** A word is stored under these keys, and a typed word is sought by its own: near words share one. */
export function spellingKeys(campusId: string, word: string): number[] {
  if (!isSpellable(word)) return [];
  const once = withOneDeleted([word.slice(0, KEYED_LENGTH)]);
  const seed = crc32(campusId);
  return (word.length >= TWICE_DELETED_FROM ? withOneDeleted(once) : once).map((key) => crc32(key, seed) | 0);
}

export function allowedSlips(word: string): number {
  if (word.length <= 4) return 1;
  return word.length <= 9 ? 2 : 3;
}

/** Edit distance in which swapping two neighbours, the commonest slip of a thumb, counts once. */
export function slipsBetween(typed: string, word: string): number {
  let older: number[] = [];
  let previous = Array.from({ length: word.length + 1 }, (_, column) => column);
  const at = (row: number[], column: number): number => row[column] ?? Infinity;
  for (let i = 1; i <= typed.length; i++) {
    const current = [i];
    for (let j = 1; j <= word.length; j++) {
      const isSwap = i > 1 && j > 1 && typed[i - 1] === word[j - 2] && typed[i - 2] === word[j - 1];
      current[j] = Math.min(
        at(previous, j) + 1,
        at(current, j - 1) + 1,
        at(previous, j - 1) + (typed[i - 1] === word[j - 1] ? 0 : 1),
        isSwap ? at(older, j - 2) + 1 : Infinity,
      );
    }
    [older, previous] = [previous, current];
  }
  return at(previous, word.length);
}
