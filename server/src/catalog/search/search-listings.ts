import { courseSearchedFor } from '@campus-market/core/courses';
import type { FeedPage, FeedQuery } from '@campus-market/core/search';
import type { Services } from '../../platform/services';
import type { Viewer } from '../feed/cards';
import { pageOfCards, readPosition } from '../feed/ordering';
import { findMatches, type Match, type Search } from './find-matches';
import { tiersOf } from './tiers';
import { isUnknown, lookUpWords, mendings } from './vocabulary';
import { readingsOf } from './word-forms';
import { keyWords, phraseOf, wordsOf } from './words';

const MAX_TYPOS = 3;
const MENDINGS_TRIED = 3;

type Request = Omit<Search, 'campusSize'>;

/** A word that the campus has never used settles the answer without reading a listing. */
async function attempt(request: Request, words: string[]): Promise<{ matches: Match[]; unknown: string[] }> {
  if (words.length === 0) return { matches: [], unknown: [] };
  const phrase = phraseOf(words);
  const vocabulary = await lookUpWords(
    request.services,
    request.campusId,
    readingsOf(keyWords(words)),
    phrase,
  );
  const unknown = vocabulary.words.filter(isUnknown).map(({ word }) => word);
  if (unknown.length > 0) return { matches: [], unknown };
  const tiers = tiersOf(request.campusId, vocabulary, phrase);
  return { matches: await findMatches({ ...request, campusSize: vocabulary.campusSize }, tiers), unknown };
}

/** The texts to try in place of one with unknown words, likeliest first. */
async function respellings(request: Request, words: string[], unknown: string[]): Promise<string[][]> {
  if (unknown.length === 0 || unknown.length > MAX_TYPOS) return [];
  const options = await mendings(request.services, request.campusId, unknown);
  const counts = [...options.values()].map((choices) => choices.length);
  if (counts.includes(0)) return [];
  return Array.from({ length: Math.min(MENDINGS_TRIED, Math.max(...counts)) }, (_, choice) =>
    words.map((word) => options.get(word)?.[choice] ?? options.get(word)?.[0] ?? word),
  );
}

export async function searchListings(
  services: Services,
  viewer: Viewer,
  text: string,
  query: FeedQuery = {},
): Promise<FeedPage> {
  const sort = query.sort ?? 'relevance';
  const after = readPosition(sort, query.cursor);
  const request = { services, campusId: viewer.campusId, filters: query, sort, after };
  // Later pages keep the first page's mending, whatever has been listed since.
  const words = wordsOf(after?.correctedQuery ?? text);
  const { matches, unknown } = await attempt(request, words);

  // PSY 101 is a letter away from PHY 101, and is not a slip for it.
  if (!after && !courseSearchedFor(text)) {
    for (const respelt of await respellings(request, words, unknown)) {
      const mended = await attempt(request, respelt);
      if (mended.matches.length > 0) return pageOfCards(mended.matches, viewer, sort, respelt.join(' '));
    }
  }
  return pageOfCards(matches, viewer, sort, after?.correctedQuery);
}
