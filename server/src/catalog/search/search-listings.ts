import { PAGE_SIZE } from '@campus-market/core/common';
import type { FeedPage, FeedQuery } from '@campus-market/core/search';
import type { WrittenJson } from '../../platform/http/written-json';
import type { Services } from '../../platform/services';
import type { Viewer } from '../feed/cards';
import { pageOfCards, readPosition } from '../feed/ordering';
import type { Shopper } from '../feed/visibility';
import { findMatches, type Match, type Search } from './find-matches';
import { isUnknown, type KnownQuestion, lookUp } from './look-up';
import { mendings } from './mending';
import { questionOf } from './question';
import { closeRanking, fullRanking } from './ranking';
import { wordsOf } from './words';

const MAX_TYPOS = 3;
const MENDINGS_TRIED = 3;

interface Answer {
  question: KnownQuestion;
  matches: Match[];
  correctedQuery?: string;
}

async function answer(search: Search, words: string[]): Promise<Answer> {
  const question = await lookUp(search.services, search.shopper.campusId, questionOf(words));
  return { question, matches: await findMatches(search, fullRanking(question)) };
}

/** Tries what a fruitless search may have meant. Failing that, a one-letter mending still guides the close matches. */
async function mend(search: Search, words: string[], typed: Answer): Promise<Answer> {
  const { courses, words: known } = typed.question;
  // PSY 101 is a letter away from PHY 101, and is not a slip for it.
  const mendable = known.filter(
    ({ word }) => !courses.some(({ subjects, isPlain }) => isPlain && subjects[0] === word),
  );
  const options = await mendings(search.services, search.shopper, mendable);
  if (options.size === 0 || options.size > MAX_TYPOS) return typed;

  const choices = [...options.values()];
  const canMatch = known.every((word) => !isUnknown(word) || options.has(word.word));
  const tries = canMatch ? Math.min(MENDINGS_TRIED, Math.max(...choices.map(({ length }) => length))) : 1;
  let nearest = typed;
  for (let choice = 0; choice < tries; choice++) {
    const respelt = words.map(
      (word) => (options.get(word)?.[choice] ?? options.get(word)?.[0])?.word ?? word,
    );
    const mended = await answer(search, respelt);
    if (mended.matches.length > 0) return { ...mended, correctedQuery: respelt.join(' ') };
    if (choice === 0 && choices.every(([likeliest]) => likeliest?.slips === 1)) nearest = mended;
  }
  return nearest;
}

/** A page of the listings that have every word, and one more. */
export async function fullMatches(search: Search, text: string): Promise<Answer> {
  // Later pages keep the first page's mending, whatever has been listed since.
  const correctedQuery = search.after?.correctedQuery;
  const words = wordsOf(correctedQuery ?? text);
  const typed = { ...(await answer(search, words)), correctedQuery };
  return typed.matches.length > 0 || search.after || search.filters.exact
    ? typed
    : mend(search, words, typed);
}

export async function searchListings(
  services: Services,
  viewer: Viewer & Shopper,
  text: string,
  query: FeedQuery = {},
): Promise<WrittenJson<FeedPage>> {
  const sort = query.sort ?? 'relevance';
  const search = { services, shopper: viewer, filters: query };
  const after = readPosition(sort, query.cursor);
  const { question, matches, correctedQuery } = await fullMatches({ ...search, sort, after }, text);
  if (matches.length >= PAGE_SIZE) return pageOfCards(matches, sort, { correctedQuery });

  const ranking = closeRanking(question, matches.length > 0 || after ? fullRanking(question) : null);
  const close = await findMatches({ ...search, sort: 'relevance' }, ranking, PAGE_SIZE - matches.length);
  return pageOfCards(matches, sort, { correctedQuery, close });
}
