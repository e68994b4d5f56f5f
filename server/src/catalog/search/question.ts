import { toIsbn13 } from '@campus-market/core/isbn';
import { type CourseMention, courseMentions } from './course-mentions';
import { anyOf, lexeme, wordAt } from './lexemes';
import { isKindWord, labelledFacts, tag, tagsOf } from './tags';
import { formsOf } from './word-forms';
import { inPairs, isAlphabetic, isFiller, keyWords, phraseOf, thingOf } from './words';

const MIN_PREFIX_LENGTH = 3;

/** All that one typed word may stand for. */
export interface Reading {
  word: string;
  /** Itself, its plurals and synonyms, the facts that it names, and what it spells together with a neighbour. */
  forms: string[];
  /** Whether longer words that start with it match too. Never for a number: MATH 151 is not MATH 1510. */
  isPrefix: boolean;
  /** The M of "size M", which a stray letter in a description does not satisfy. */
  isStated: boolean;
  /** Whether it says what is wanted, as a number, a size or "furniture" alone does not. */
  isTelling: boolean;
}

/** A search text, understood. */
export interface Question {
  readings: Reading[];
  courses: CourseMention[];
  isbn: string | undefined;
  phrase: string | null;
  thing: string | undefined;
}

/** "Bed side" also spells bedside, and "like new" a condition. */
function joinedWithNeighbours(words: string[], at: number): string[] {
  return [words.slice(Math.max(0, at - 1), at + 1), words.slice(at, at + 2)]
    .filter((pair) => pair.length === 2 && pair.every((word) => isAlphabetic(word) && !isFiller(word)))
    .map((pair) => pair.join(''));
}

export function questionOf(typed: string[]): Question {
  const words = typed.flatMap(inPairs);
  const facts = labelledFacts(words);
  const isLabel = (at: number): boolean => facts.some(({ labelAt }) => labelAt === at);
  const courses = courseMentions(words).filter(({ numberAt }) => !isLabel(numberAt - 1));

  const readings = keyWords(words.filter((_, at) => !isLabel(at))).map((word): Reading => {
    const at = words.lastIndexOf(word);
    const fact = facts.find(({ valueAt, facet }) => valueAt === at && facet !== 'condition');
    const spellings = [word, ...joinedWithNeighbours(words, at)];
    const tags = [...spellings.flatMap((spelling) => tagsOf(spelling)), ...(fact?.tags ?? [])];
    const codes = courses.flatMap(({ numberAt, keys }) =>
      at > numberAt ? [] : keys.slice(Math.max(0, numberAt - at - 1)),
    );
    const shortest = MIN_PREFIX_LENGTH - (at === words.length - 1 ? 1 : 0);
    return {
      word,
      forms: [...new Set([...spellings.flatMap(formsOf), ...tags, ...codes])],
      isPrefix: isAlphabetic(word) && word.length >= shortest && !fact && !isKindWord(word),
      isStated: fact !== undefined,
      isTelling: tags.length === 0 && /^(?![a-z]$)\p{L}/u.test(word),
    };
  });
  const isMute = (word: string): boolean => readings.some((one) => one.word === word && !one.isTelling);
  return {
    readings,
    courses,
    isbn: words.find((word) => word.length === 13 && toIsbn13(word)),
    phrase: phraseOf(typed),
    thing: thingOf(words.filter((word, at) => !isLabel(at) && !isMute(word))),
  };
}

/**
 * Tsqueries that keep "CS 101" from a CS 350 book with a page 101. A book needs the code in one piece; so
 * does any listing of that subject, where the words need not be a code at all.
 */
export function courseGuards(campusId: string, { courses }: Question): string[] {
  return courses.map(({ subjects: [subject = ''], keys, isPlain }) => {
    const bound = isPlain ? tag('category', 'books') : tag('subject', subject);
    return anyOf([wordAt(campusId, 'anywhere', keys), `!${lexeme(campusId, 'anywhere', bound)}`]);
  });
}
