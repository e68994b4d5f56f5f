import type { Tx } from '../../platform/database';
import { lexeme } from './lexemes';
import { spellingKeys } from './spelling';
import { isFiller, phraseOf, withParts, wordsOf } from './words';

type SearchedField = 'title' | 'courseCode' | 'isbn' | 'author' | 'brand' | 'edition' | 'description';
export type SearchedText = Partial<Record<SearchedField, string | null>>;

/** Counted once for every listing, so that its row in the vocabulary holds the campus's size. */
export const EVERY_LISTING = '';

export interface ListingTerms {
  title: Set<string>;
  anywhere: Set<string>;
}

/** A course code and an ISBN name a book as much as its title does, so they rank with it. */
export function termsOf(listing: SearchedText): ListingTerms {
  const names = [listing.title, listing.courseCode, listing.isbn].map((text) => wordsOf(text ?? ''));
  const named = withParts(names.flat());
  const described = [listing.author, listing.brand, listing.edition, listing.description]
    .flatMap((text) => withParts(wordsOf(text ?? '')))
    .filter((word) => !isFiller(word));
  return {
    title: new Set([...named, ...names.slice(0, 2).flatMap((words) => phraseOf(words) ?? [])]),
    anywhere: new Set([...named, ...described]),
  };
}

export function tsvectorOf(campusId: string, terms: ListingTerms): string {
  return [
    ...[...terms.title].map((word) => lexeme(campusId, 'title', word)),
    ...[...terms.anywhere].map((word) => lexeme(campusId, 'anywhere', word)),
  ].join(' ');
}

export interface VocabularyRow {
  word: string;
  in_titles: number;
  in_listings: number;
}

export function vocabularyOf(terms: ListingTerms): VocabularyRow[] {
  return [...new Set([EVERY_LISTING, ...terms.title, ...terms.anywhere])].map((word) => ({
    word,
    in_titles: Number(terms.title.has(word)),
    in_listings: 1,
  }));
}

/** Rows are written in order, so two listings that share words cannot deadlock. */
export async function addToVocabulary(tx: Tx, campusId: string, rows: VocabularyRow[]): Promise<void> {
  const spelt = rows.map((row) => ({ ...row, spellings: spellingKeys(campusId, row.word) }));
  await tx.$executeRaw`
    INSERT INTO search_words AS known (campus_id, word, in_titles, in_listings, spellings)
    SELECT ${campusId}::uuid, word, in_titles, in_listings, spellings
    FROM json_to_recordset(${JSON.stringify(spelt)}::json)
      AS added (word text, in_titles integer, in_listings integer, spellings integer[])
    ORDER BY word COLLATE "C"
    ON CONFLICT (campus_id, word) DO UPDATE
    SET in_titles = known.in_titles + excluded.in_titles, in_listings = known.in_listings + excluded.in_listings`;
}

/** Call it last in a transaction: every listing of a campus waits its turn for the common words' rows. */
export async function indexListing(
  tx: Tx,
  listing: SearchedText & { id: string; campusId: string },
): Promise<void> {
  const terms = termsOf(listing);
  await tx.$executeRaw`
    UPDATE listings SET search = ${tsvectorOf(listing.campusId, terms)}::tsvector WHERE id = ${listing.id}::uuid`;
  await addToVocabulary(tx, listing.campusId, vocabularyOf(terms));
}
