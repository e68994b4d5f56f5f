import { type CategoryField, FIELD_LABELS } from '@campus-market/core/listing-labels';
import { englishDataset, englishRecommendedTransformers, RegExpMatcher } from 'obscenity';
import type { Tx } from '../../platform/database';
import type { Listing } from '../../platform/generated/client';
import { defineJob } from '../../platform/jobs';
import type { Services } from '../../platform/services';

// Names that are on every campus's shelves and rails.
const HARMLESS = ['moby dick', 'moby-dick', 'k. dick', 'dickinson', 'dickies', 'cummings', 'fagles'];
const FIELDS = ['title', 'description', ...(Object.keys(FIELD_LABELS) as CategoryField[])] as const;

const { blacklistedTerms, whitelistedTerms = [] } = englishDataset.build();
const matcher = new RegExpMatcher({
  ...englishRecommendedTransformers,
  blacklistedTerms,
  whitelistedTerms: [...whitelistedTerms, ...HARMLESS],
});

export const offensiveListingJob = defineJob<{ listingId: string; words: string[] }>(
  'offensive-listing',
  'background',
);

/** The listing stays up until an admin has looked, since a word list cannot tell an insult from a book's title. */
export async function flagOffensiveText(services: Services, tx: Tx, listing: Listing): Promise<void> {
  const text = FIELDS.map((field) => listing[field] ?? '').join(' | ');
  const found = matcher
    .getAllMatches(text, true)
    .map((at) => text.slice(at.startIndex, at.endIndex + 1).toLowerCase());
  if (found.length > 0)
    await services.queue.send(tx, offensiveListingJob, { listingId: listing.id, words: [...new Set(found)] });
}
