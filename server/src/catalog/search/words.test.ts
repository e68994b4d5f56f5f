import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { sizeKeyOf } from '../feed/sizes';
import { slipsBetween, spellingKeys } from './spelling';
import { wordsOf } from './words';

const SEEDED = { seed: 3, numRuns: 500 };

describe('words', () => {
  it.each([
    ['Men’s CAFÉ-style T-Shirts', ['mens', 'cafe', 'style', 'tshirts']],
    ['H&M, h & m, H and M', ['hm', 'hm', 'hm']],
    ['Crate & Barrel', ['crate', 'barrel']],
    ['C++ and C#', ['c++', 'and', 'c#']],
    ['Math-151 math151 CS61A', ['math', '151', 'math', '151', 'cs', '61a']],
    ['ISBN-10: 1-285-74155-2 used', ['9781285741550', 'used']],
    ['POÄNG Straße', ['poang', 'strasse']],
    ['% _ * "', []],
  ])('of %s', (text, words) => expect(wordsOf(text)).toEqual(words));

  it('never hold a character that could end a quoted term', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (text) => {
        expect(wordsOf(text).filter((word) => /['\\\s]/.test(word) || !word.isWellFormed())).toEqual([]);
      }),
      SEEDED,
    );
  });
});

describe('spelling', () => {
  it('finds a word from any one slip: a letter dropped, added, changed or swapped', () => {
    const campus = '0193a5c0-0000-7000-8000-000000000001';
    const letter = fc.stringMatching(/^[a-z]$/);
    fc.assert(
      fc.property(fc.stringMatching(/^[a-z]{4,14}$/), fc.nat(), letter, (word, place, other) => {
        const at = place % (word.length - 1);
        const [head, tail] = [word.slice(0, at), word.slice(at)];
        const slips = [
          tail.slice(1),
          other + tail,
          other + tail.slice(1),
          `${tail[1]}${tail[0]}${tail.slice(2)}`,
        ];
        const stored = spellingKeys(campus, word);
        for (const typed of slips.map((slip) => head + slip)) {
          expect(slipsBetween(typed, word)).toBeLessThanOrEqual(1);
          expect(spellingKeys(campus, typed).some((key) => stored.includes(key))).toBe(true);
        }
      }),
      SEEDED,
    );
  });
});

describe('sizes', () => {
  it.each([
    ['m', ['M', 'medium', 'Size M', ' Med ', "Men's M", 'Women’s medium']],
    ['xl', ['XL', 'X-Large', 'extra large']],
    ['xxl', ['2XL', 'XXL']],
    ['32x30', ['32 x 30', '32×30', '32/30', '32W 30L', 'W32 L30', '32W x 30L']],
    ['9.5', ['9 1/2', '9½', 'US 9.5', '9,5']],
    ['10.5', ['10.5', 'size 10.5']],
  ])('reads every spelling of %s', (key, spellings) => {
    expect(new Set(spellings.map(sizeKeyOf))).toEqual(new Set([key]));
  });
});
