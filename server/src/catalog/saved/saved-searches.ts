import { courseSearchedFor } from '@campus-market/core/courses';
import { FILTER_NAMES } from '@campus-market/core/filters';
import { type SavedSearch, type SavedSearchInput, savedSearchSchema } from '@campus-market/core/search';
import { lockRow, type Tx } from '../../platform/database';
import type { SavedSearch as SavedSearchRow } from '../../platform/generated/client';
import { ApiError, invalidField } from '../../platform/http/errors';
import type { Services } from '../../platform/services';
import type { Viewer } from '../feed/cards';
import { sizeKeyOf } from '../feed/sizes';
import { wantedTerms } from '../search/wanted-terms';
import { wordsOf } from '../search/words';

const MAX_SAVED = 50;
const REINDEXED_AT_ONCE = 500;

type Terms = Pick<SavedSearchRow, 'label' | 'isCourse' | 'sizeKey' | 'tsquery' | 'anchors'>;

const labelOf = (q: string): string => courseSearchedFor(q) ?? wordsOf(q).join(' ');

function termsOfSearch(campusId: string, q: string, size: string | null | undefined): Terms {
  return {
    ...wantedTerms(campusId, wordsOf(q)),
    label: labelOf(q),
    isCourse: courseSearchedFor(q) !== null,
    sizeKey: size ? sizeKeyOf(size) : null,
  };
}

function viewOf(row: SavedSearchRow): SavedSearch {
  return savedSearchSchema.parse({ ...row, createdAt: row.createdAt.toISOString() });
}

export async function savedSearchesOf(services: Services, userId: string): Promise<SavedSearch[]> {
  const rows = await services.db.savedSearch.findMany({
    where: { userId },
    orderBy: [{ createdAt: 'desc' }, { id: 'desc' }],
  });
  return rows.map(viewOf);
}

/** Gives the same search if it is already kept, however it was spelt, and null if there is no room. Lock the student first. */
async function keep(
  services: Services,
  tx: Tx,
  { id: userId, campusId }: Viewer,
  input: SavedSearchInput & { forTimetable: boolean },
): Promise<SavedSearchRow | null> {
  const { label, sizeKey, ...terms } = termsOfSearch(campusId, input.q, input.size);
  const identity = {
    userId,
    label,
    sizeKey,
    category: input.category ?? null,
    mode: input.mode ?? null,
    condition: input.condition?.split(',').sort().join(',') ?? null,
    minCents: input.minCents ?? null,
    maxCents: input.maxCents ?? null,
    area: input.area || null,
  };
  const existing = await tx.savedSearch.findFirst({ where: identity });
  if (existing) return existing;
  if ((await tx.savedSearch.count({ where: { userId } })) >= MAX_SAVED) return null;
  const { q, forTimetable } = input;
  return tx.savedSearch.create({
    data: {
      ...identity,
      ...terms,
      campusId,
      q,
      forTimetable,
      size: input.size || null,
      createdAt: services.clock.now(),
    },
  });
}

export function saveSearch(
  services: Services,
  viewer: Viewer,
  input: SavedSearchInput,
): Promise<SavedSearch> {
  const hasFilter = FILTER_NAMES.some((name) => (input[name] ?? '') !== '');
  if (wordsOf(input.q).length === 0 && (input.q !== '' || !hasFilter)) {
    throw invalidField('q', 'Type a word or choose a filter to be told about.');
  }
  return services.db.$transaction(async (tx) => {
    await lockRow(tx, 'users', viewer.id);
    const saved = await keep(services, tx, viewer, { ...input, forTimetable: false });
    if (saved) return viewOf(saved);
    throw new ApiError(
      422,
      'too_many_saved_searches',
      `You can keep ${MAX_SAVED} saved searches. Remove one first.`,
    );
  });
}

/** Watches for what a student's courses lack, in place of what the earlier ones did. Lock the student first. */
export async function watchForTimetable(
  services: Services,
  tx: Tx,
  viewer: Viewer,
  wishes: string[],
): Promise<void> {
  await tx.savedSearch.deleteMany({
    where: { userId: viewer.id, forTimetable: true, label: { notIn: wishes.map(labelOf) } },
  });
  for (const q of wishes.filter(labelOf)) await keep(services, tx, viewer, { q, forTimetable: true });
}

export async function watchedAmong(services: Services, userId: string, wishes: string[]): Promise<string[]> {
  if (wishes.length === 0) return [];
  const saved = await services.db.savedSearch.findMany({ where: { userId }, select: { label: true } });
  return wishes.filter((q) => saved.some(({ label }) => label === labelOf(q)));
}

/** A migration empties the anchors of the searches that must be read again. */
export async function reindexSavedSearches({ db }: Services): Promise<void> {
  for (;;) {
    const stale = await db.savedSearch.findMany({
      where: { anchors: { equals: [] } },
      orderBy: { id: 'asc' },
      take: REINDEXED_AT_ONCE,
    });
    if (stale.length === 0) return;
    await db.$transaction(
      stale.map(({ id, campusId, q, size }) =>
        db.savedSearch.updateMany({ where: { id }, data: termsOfSearch(campusId, q, size) }),
      ),
    );
  }
}
