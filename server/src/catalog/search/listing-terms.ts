import { courseKeyOf, coursesNamed } from '@campus-market/core/courses';
import type { CategoryField } from '@campus-market/core/listing-labels';
import type { Tx } from '../../platform/database';
import type { Services } from '../../platform/services';
import { sql } from '../../platform/sql';
import { sizeKeyOf } from '../feed/sizes';
import { bookTerm, editionOf } from './book-identity';
import { courseMentions } from './course-mentions';
import { lexeme, type Place } from './lexemes';
import { labelledFacts, tag } from './tags';
import { learnWords } from './vocabulary';
import { isFiller, mainTitle, phraseOf, thingOf, withParts, wordsOf } from './words';

type SearchedField = CategoryField | 'title' | 'description' | 'category' | 'condition' | 'mode';
export type SearchedText = Partial<Record<SearchedField, string | null>>;

export type ListingTerms = Record<Place, Set<string>>;

function plainCodes(words: string[]): string[] {
  return courseMentions(words).flatMap(({ keys, isPlain }) => (isPlain ? keys.slice(0, 1) : []));
}

/** A code is found as printed, run together, or without its prefix: CAS CS 111 by cascs111 and by cs111. */
function courseTerms(code: string): string[] {
  const words = wordsOf(code);
  const shorter = courseMentions(words).flatMap(({ subjects, keys, numberAt }) => [
    ...keys,
    `${words[0]}${words[numberAt]}`,
    ...subjects,
    ...subjects.map((subject) => tag('subject', subject)),
  ]);
  const key = courseKeyOf(code);
  return [...withParts(words), ...shorter, key, tag('course', key)];
}

/** The size and the edition, from their fields or else from what the seller wrote. */
function detailTags(listing: SearchedText, written: string[]): string[] {
  const { size, category } = listing;
  if (size) return [tag('size', sizeKeyOf(size))];
  const edition = editionOf(listing);
  if (edition) return [tag('edition', edition)];
  const wanted = category === 'books' ? 'edition' : 'size';
  return labelledFacts(written).find(({ facet }) => facet === wanted)?.tags ?? [];
}

/** Its course, ISBN, author, brand, size and edition name an item as its title does, so they rank with it. */
export function termsOf(listing: SearchedText): ListingTerms {
  const wordsIn = (...fields: SearchedField[]): string[] =>
    fields.flatMap((field) => wordsOf(listing[field] ?? ''));
  const meaningful = (words: string[]): string[] => withParts(words).filter((word) => !isFiller(word));
  const [title, description] = [wordsIn('title'), wordsIn('description')];
  const courses = coursesNamed(listing.courseCode ?? '');
  const named = [
    ...withParts(title),
    ...plainCodes(title),
    ...meaningful(wordsIn('isbn', 'author', 'brand', 'size')),
    ...courses.flatMap(courseTerms),
    ...detailTags(listing, [...title, ...description]),
  ];
  const described = [
    ...meaningful([...description, ...wordsIn('edition', 'dimensions')]),
    ...plainCodes(description),
    ...(['category', 'condition', 'mode'] as const).flatMap((facet) =>
      listing[facet] ? tag(facet, listing[facet]) : [],
    ),
  ];
  const wholes = [title, ...courses.map(wordsOf)].flatMap((words) => phraseOf(words) ?? []);
  if (listing.category === 'books') wholes.push(bookTerm(listing.title ?? ''));
  const thing = thingOf(wordsOf(mainTitle(listing.title ?? '')));
  return {
    thing: new Set(withParts(thing ? [thing] : [])),
    title: new Set([...named, ...wholes]),
    anywhere: new Set([...named, ...described]),
  };
}

export function tsvectorOf(campusId: string, terms: ListingTerms): string {
  return (Object.keys(terms) as Place[])
    .flatMap((place) => [...terms[place]].map((word) => lexeme(campusId, place, word)))
    .join(' ');
}

export async function indexListing(
  services: Services,
  tx: Tx,
  listing: SearchedText & { id: string; campusId: string },
): Promise<void> {
  const search = tsvectorOf(listing.campusId, termsOf(listing));
  const indexed = sql`UPDATE listings SET search = ${search}::tsvector WHERE id = ${listing.id}::uuid RETURNING search`;
  await learnWords(services, tx, listing.campusId, indexed);
}

/** For a listing that is back on offer, whose words may have been cleaned away meanwhile. */
export function recallWords(
  services: Services,
  tx: Tx,
  listing: { id: string; campusId: string },
): Promise<void> {
  return learnWords(
    services,
    tx,
    listing.campusId,
    sql`SELECT search FROM listings WHERE id = ${listing.id}::uuid`,
  );
}
