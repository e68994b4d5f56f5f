import { lexeme, matchAll } from './lexemes';
import type { KnownWord, Vocabulary } from './vocabulary';

/** The listings that match this well or better. Each tier holds all those before it. */
export interface Tier {
  /** Its place in the ranking, which a cursor records. */
  rank: number;
  tsquery: string;
  /** A guess at how many listings it holds. */
  size: number;
}

/** Words in one query go together more often than chance, so guess between chance and always. */
function guessSize(counts: number[], campusSize: number): number {
  const rarest = Math.min(...counts);
  const byChance = counts.reduce((size, count) => size * Math.min(1, count / campusSize), campusSize);
  return Math.sqrt(rarest * byChance);
}

/** Best first: the whole title; whole words in the title; prefixes in the title; anywhere. */
export function tiersOf(campusId: string, vocabulary: Vocabulary, phrase: string | null): Tier[] {
  const { words, campusSize, phraseTitles } = vocabulary;
  const guess = (count: (word: KnownWord) => number): number => guessSize(words.map(count), campusSize);
  const spelt = (isPrefix: (word: KnownWord) => boolean, place: 'title' | 'anywhere' = 'title'): string =>
    matchAll(
      campusId,
      place,
      words.map((word) => ({ forms: word.forms, prefix: isPrefix(word) ? word.word : null })),
    );
  const isPrefix = (word: KnownWord): boolean => word.longer.listings > 0;

  const wholeWords = { rank: 1, tsquery: spelt(() => false), size: guess((word) => word.whole.titles) };
  const prefixes = {
    rank: 2,
    tsquery: spelt(isPrefix),
    size: guess((word) => word.whole.titles + word.longer.titles),
  };
  const tiers = [
    {
      rank: 0,
      tsquery: `${wholeWords.tsquery}&${lexeme(campusId, 'title', phrase ?? '')}`,
      size: wholeWords.size > 0 ? phraseTitles : 0,
    },
    wholeWords,
    ...(prefixes.tsquery === wholeWords.tsquery ? [] : [prefixes]),
    {
      rank: 3,
      tsquery: spelt(isPrefix, 'anywhere'),
      size: guess((word) => word.whole.listings + word.longer.listings),
    },
  ];
  return tiers.filter((tier) => tier.size > 0);
}
