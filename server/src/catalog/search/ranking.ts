import { type Grade, type Ranking, topScore } from './bands';
import { anyOf, lexeme, wordAt } from './lexemes';
import { isUnknown, type KnownQuestion, type KnownWord } from './look-up';
import { courseGuards } from './question';
import { tag } from './tags';

/** What a word earns, by where it stands. The last two are for the thing asked for only. */
const POINTS = { anywhere: 2, startOfTitleWord: 4, title: 6, thing: 7, wholeTitle: 8 };
const THING_WEIGHT = 1.5;
const MUTE_WEIGHT = 0.5;
const MOST_WORDS_SCORED = 6;
// A word that names the item in fewer of its titles than this describes it, like the plum of "rug plum".
const NAMES_A_THING = 0.1;

/** The word that names what is wanted: the last, unless the campus's titles say otherwise. */
function thingAskedFor({ words, thing }: KnownQuestion): KnownWord | undefined {
  const naming = ({ whole }: KnownWord): number => whole.thing / (whole.title + 2);
  const last = words.find(({ word }) => word === thing);
  const likeliest = words.filter(({ isTelling }) => isTelling).sort((a, b) => naming(b) - naming(a))[0];
  return [last, likeliest].find((word) => word && naming(word) >= NAMES_A_THING) ?? last;
}

function gradesOf(question: KnownQuestion, known: KnownWord, weight: number, isThing: boolean): Grade[] {
  const { campusId, campusSize, phrase } = question;
  const { word, forms, whole, longer, isStated } = known;
  const grades: Grade[] = [];
  const add = (grade: keyof typeof POINTS, count: number, ...tsqueries: string[]): number =>
    grades.unshift({
      tsquery: anyOf(tsqueries),
      points: POINTS[grade] * Math.round(weight * (isThing ? THING_WEIGHT : 1)),
      share: Math.min(1, count / campusSize),
    });
  const started = longer ? [wordAt(campusId, 'title', [], word)] : [];

  if (forms.length > 0) {
    const wholeTitle = phrase ? [lexeme(campusId, 'title', phrase)] : [];
    if (isThing && phrase) add('wholeTitle', 0, ...wholeTitle);
    if (isThing) add('thing', whole.thing, wordAt(campusId, 'thing', forms), ...wholeTitle);
    add('title', whole.title, wordAt(campusId, 'title', forms));
  }
  if (longer) add('startOfTitleWord', whole.title + longer.title, wordAt(campusId, 'title', forms, word));
  // In a description, "bed" is not the start of bedroom. Only what is no word by itself is completed there.
  if (forms.length === 0) add('anywhere', longer?.anywhere ?? 0, wordAt(campusId, 'anywhere', [], word));
  else if (!isStated) {
    add('anywhere', whole.anywhere + (longer?.title ?? 0), wordAt(campusId, 'anywhere', forms), ...started);
  }
  return grades;
}

/** Words in one search go together more often than chance, so guess between chance and always. */
function sizeOfAll(shares: number[], campusSize: number): number {
  return campusSize * Math.sqrt(Math.min(...shares) * shares.reduce((all, share) => all * share, 1));
}

/** Listings with every word. All have the rare ones, so rarity counts for nothing and no recount moves a cursor. */
export function fullRanking(question: KnownQuestion): Ranking | null {
  const { campusId, campusSize } = question;
  if (question.words.length === 0 || question.words.some(isUnknown)) return null;
  const thing = thingAskedFor(question);
  const words = question.words.map((word) => gradesOf(question, word, 2, word === thing));
  const worst = words.flatMap((grades) => grades.slice(0, 1));
  return {
    words: words.sort((a, b) => b.length - a.length).slice(0, MOST_WORDS_SCORED),
    needsEveryWord: true,
    pool: worst.map(({ tsquery }) => tsquery).join('&'),
    poolSize: sizeOfAll(
      worst.map(({ share }) => share),
      campusSize,
    ),
    guards: courseGuards(campusId, question),
    campusSize,
  };
}

/** More for a rare word, and for one that sellers put in titles rather than in small talk. */
function weightOf({ whole, longer, forms, isTelling }: KnownWord, campusSize: number): number {
  const { title, anywhere } = forms.length === 0 && longer ? longer : whole;
  const rarity = Math.max(0, Math.log((campusSize + 1) / (anywhere + 0.5)));
  return 2 * (2 + rarity) * (1 + (2 * title) / (anywhere + 2)) * (isTelling ? 1 : MUTE_WEIGHT);
}

/** Listings whose title has at least one word that tells what is wanted. */
export function looseRanking(question: KnownQuestion): Ranking | null {
  const { campusId, campusSize } = question;
  const known = question.words.filter((word) => !isUnknown(word));
  const telling = known.filter(({ isTelling }) => isTelling);
  if (telling.length === 0) return null;
  const thing = thingAskedFor(question);
  const words = known
    .map((word) => gradesOf({ ...question, phrase: null }, word, weightOf(word, campusSize), word === thing))
    .sort((a, b) => topScore([b]) - topScore([a]));
  return {
    words: words.slice(0, MOST_WORDS_SCORED),
    needsEveryWord: false,
    pool: anyOf(
      telling.map(({ word, forms }) => wordAt(campusId, 'title', forms, forms.length > 0 ? undefined : word)),
    ),
    poolSize: telling.reduce((size, { whole, longer }) => size + (whole.title || (longer?.title ?? 0)), 0),
    guards: [],
    campusSize,
  };
}

/** Listings that lack a word. Another book is no use in place of an ISBN's or a course's, so it is never close. */
export function closeRanking(question: KnownQuestion, full: Ranking | null): Ranking | null {
  const { campusId, isbn, courses, taught, words } = question;
  const codes = taught.flatMap(({ keys }) => keys);
  const isOnlyCode = question.readings.every(({ forms }) =>
    taught[0]?.keys.some((key) => forms.includes(key)),
  );
  const loose = words.length > 1 && !isOnlyCode ? looseRanking(question) : null;
  if (!loose) return null;

  const guards = full ? [`!(${[full.pool, ...full.guards].join('&')})`] : [];
  const own = isbn ? [isbn] : codes.map((key) => tag('course', key));
  if (own.length > 0) return { ...loose, pool: wordAt(campusId, 'title', own), poolSize: 0, guards };
  if (courses.some(({ isPlain }) => isPlain))
    guards.push(`!${lexeme(campusId, 'anywhere', tag('category', 'books'))}`);
  return { ...loose, guards };
}
