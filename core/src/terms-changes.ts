import type { Terms } from './bag';
import { CATEGORY_LABELS, type CategoryField, CONDITION_LABELS, FIELD_LABELS } from './listing-labels';
import { formatCents } from './money';

const TYPE_WORDS = { sale: 'for sale', rent: 'for rent' };

export function change(label: string, before: string | null, after: string | null): string[] {
  return before === after ? [] : [`${label}: was ${before ?? 'not given'}, now ${after ?? 'not given'}`];
}

/** What a buyer who saw one version of an item must be told about another, a line each. */
export function changesBetween(seen: Terms, now: Terms): string[] {
  const photoIds = ({ photos }: Terms): string => photos.map(({ id }) => id).join();
  const carrying = ({ floor, lift, helpsCarry }: Terms): string => [floor, lift, helpsCarry].join();
  const changes = [
    ...change('Price', formatCents(seen.cents), formatCents(now.cents)),
    ...change('Listed', TYPE_WORDS[seen.type], TYPE_WORDS[now.type]),
    ...change('Title', seen.title, now.title),
    ...change('Category', CATEGORY_LABELS[seen.category], CATEGORY_LABELS[now.category]),
    ...change('Condition', CONDITION_LABELS[seen.condition], CONDITION_LABELS[now.condition]),
    ...(Object.keys(FIELD_LABELS) as CategoryField[]).flatMap((field) =>
      change(FIELD_LABELS[field], seen[field], now[field]),
    ),
    ...(seen.description === now.description ? [] : ['The description was rewritten']),
    ...(carrying(seen) === carrying(now) ? [] : ['The floor, the lift or the help with carrying changed']),
    ...(photoIds(seen) === photoIds(now) ? [] : ['The photos are different']),
  ];
  return changes.length === 0 && seen.revision !== now.revision ? ['The seller edited the listing'] : changes;
}

/** The one change that needs no second look. */
export function onlyCheaper(seen: Terms, now: Terms): boolean {
  return now.cents < seen.cents && changesBetween(seen, now).length === 1;
}
