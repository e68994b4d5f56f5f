import { courseSearchedFor } from '@campus-market/core/courses';
import type { SavedSearch, SavedSearchInput } from '@campus-market/core/search';
import { emit } from '../../notices/emit';
import { lockRow } from '../../platform/database';
import type { SavedSearch as SavedSearchRow } from '../../platform/generated/client';
import { ApiError, invalidField } from '../../platform/http/errors';
import { onJob } from '../../platform/jobs';
import type { Services } from '../../platform/services';
import type { Viewer } from '../feed/cards';
import { sizeKeyOf } from '../feed/sizes';
import { termsOf } from '../search/listing-terms';
import { offeredAnchors, wantedTerms } from '../search/wanted-terms';
import { wordsOf } from '../search/words';
import { searchMatched } from './events';
import { listingSavedJob } from './jobs';

const MAX_SAVED = 50;

const WAITING_STUDENTS = `
  SELECT DISTINCT ON (s.user_id) s.user_id AS "userId", s.q
  FROM saved_searches s JOIN listings l ON l.id = $1 JOIN users u ON u.id = s.user_id
  WHERE s.anchors && $2::text[] AND s.campus_id = l.campus_id AND s.user_id <> l.seller_id AND NOT u.deleted
    AND s.created_at <= l.updated_at
    AND (s.tsquery IS NULL OR l.search @@ s.tsquery::tsquery)
    AND (s.category IS NULL OR s.category = l.category)
    AND (s.mode IS NULL OR s.mode = l.mode)
    AND (s.condition IS NULL OR l.condition::text = ANY (string_to_array(s.condition, ',')))
    AND (s.size_key IS NULL OR s.size_key = l.size_key)
    AND l.price_cents BETWEEN coalesce(s.min_cents, 0) AND coalesce(s.max_cents, l.price_cents)
  ORDER BY s.user_id, s.created_at DESC`;

function viewOf({
  id,
  q,
  category,
  mode,
  condition,
  size,
  minCents,
  maxCents,
  createdAt,
}: SavedSearchRow): SavedSearch {
  return { id, q, category, mode, condition, size, minCents, maxCents, createdAt: createdAt.toISOString() };
}

export async function savedSearchesOf(services: Services, userId: string): Promise<SavedSearch[]> {
  const rows = await services.db.savedSearch.findMany({
    where: { userId },
    orderBy: [{ createdAt: 'desc' }, { id: 'desc' }],
  });
  return rows.map(viewOf);
}

/** Saving the same search again, however it is spelt, gives the first one back. */
export function saveSearch(
  services: Services,
  viewer: Viewer,
  input: SavedSearchInput,
): Promise<SavedSearch> {
  const words = wordsOf(input.q);
  const course = courseSearchedFor(input.q);
  const filters = {
    category: input.category ?? null,
    mode: input.mode ?? null,
    condition: input.condition?.split(',').sort().join(',') ?? null,
    sizeKey: input.size ? sizeKeyOf(input.size) : null,
    minCents: input.minCents ?? null,
    maxCents: input.maxCents ?? null,
  };
  if (words.length === 0 && (input.q !== '' || Object.values(filters).every((value) => value === null))) {
    throw invalidField('q', 'Type a word or choose a filter to be told about.');
  }
  const identity = { userId: viewer.id, label: course ?? words.join(' '), ...filters };

  return services.db.$transaction(async (tx) => {
    await lockRow(tx, 'users', viewer.id);
    const existing = await tx.savedSearch.findFirst({ where: identity });
    if (existing) return viewOf(existing);
    if ((await tx.savedSearch.count({ where: { userId: viewer.id } })) >= MAX_SAVED) {
      throw new ApiError(
        422,
        'too_many_saved_searches',
        `You can keep ${MAX_SAVED} saved searches. Remove one first.`,
      );
    }
    const saved = await tx.savedSearch.create({
      data: {
        ...identity,
        ...wantedTerms(viewer.campusId, words),
        campusId: viewer.campusId,
        q: input.q,
        size: input.size || null,
        isCourse: course !== null,
        createdAt: services.clock.now(),
      },
    });
    return viewOf(saved);
  });
}

/** One notice for a student and a listing, however many of their searches match and however often it is edited. */
export const announceMatches = onJob(listingSavedJob, async (services, { listingId }) => {
  const listing = await services.db.listing.findUnique({ where: { id: listingId, status: 'active' } });
  if (!listing) return;
  const waiting = await services.query<{ userId: string; q: string }>(WAITING_STUDENTS, [
    listingId,
    offeredAnchors(listing.campusId, termsOf(listing)),
  ]);
  if (waiting.length > 0)
    await services.db.$transaction((tx) => emit(services, tx, searchMatched(listing, waiting)));
});
