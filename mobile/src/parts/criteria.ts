import { FILTER_NAMES, type Filters, MAX_AREA_FILTER_LENGTH, UNFILTERED } from '@campus-market/core/filters';
import {
  CATEGORIES,
  type Category,
  CATEGORY_FIELDS,
  type Condition,
  CONDITION_LABELS,
  CONDITIONS,
  MAX_SEARCH_LENGTH,
  modesOf,
  type Sort,
  SORT_LABELS,
  SORTS,
  TRADE_MODES,
  type TradeMode,
} from '@campus-market/core/listing-labels';
import { MAX_PRICE_CENTS } from '@campus-market/core/money';
import type { FeedQuery } from '@campus-market/core/search';
import { shortPrice } from './listing-wording';

export const MAX_SIZE_LENGTH = 20;
export const CREDIT_LABEL = 'Covered by my credit';
export const MODE_FILTER_LABELS: Record<TradeMode, string> = { sale: 'For sale', rent: 'For rent' };

/** What the student is looking for. It lives in the URL. */
export interface Criteria extends Filters {
  q: string;
  /** Takes the words as typed, with no spelling corrected. */
  exact?: 'true';
  /** Only what the student's credit pays for in full. */
  credit: boolean;
  /** Unset for the usual order. */
  sort?: Sort;
}

export interface ActiveFilter {
  label: string;
  /** The change that takes it off. */
  removal: Partial<Criteria>;
}

const { category: _category, ...ALL_BUT_CATEGORY } = UNFILTERED;
export const NO_FILTERS: Partial<Criteria> = { ...ALL_BUT_CATEGORY, credit: false, sort: undefined };

export function conditionsOf({ condition = '' }: Filters): Condition[] {
  return CONDITIONS.filter((known) => condition.split(',').includes(known));
}

/** The change that turns one condition on, or off. */
export function toggledCondition(filters: Filters, toggled: Condition): Filters {
  const chosen = conditionsOf(filters);
  return {
    condition:
      CONDITIONS.filter((known) => chosen.includes(known) !== (known === toggled)).join(',') || undefined,
  };
}

export function usualSort(q: string): Sort {
  return q ? 'relevance' : 'newest';
}

export function hasSizes(category?: Category): boolean {
  return !category || CATEGORY_FIELDS[category].includes('size');
}

export function hasRentals(category?: Category): boolean {
  return !category || modesOf(category).includes('rent');
}

/** Anyone can write a link, so what makes no sense in it, or for its category, is left out. */
export function readCriteria(params: Record<string, unknown>): Criteria {
  const text = (name: string, maxLength?: number): string =>
    String([params[name]].flat()[0] ?? '')
      .trim()
      .slice(0, maxLength)
      .trim();
  const oneOf = <Value>(name: string, values: readonly Value[]): Value | undefined =>
    values.find((value) => value === text(name));
  const cents = (name: string): number | undefined =>
    /^\d+$/.test(text(name)) ? Math.min(Number(text(name)), MAX_PRICE_CENTS) : undefined;

  const q = text('q', MAX_SEARCH_LENGTH);
  const category = oneOf('category', CATEGORIES);
  const sort = oneOf('sort', SORTS);
  return {
    q,
    exact: q ? oneOf('exact', ['true'] as const) : undefined,
    category,
    mode: hasRentals(category) ? oneOf('mode', TRADE_MODES) : undefined,
    condition: conditionsOf({ condition: text('condition') }).join(',') || undefined,
    size: (hasSizes(category) && text('size', MAX_SIZE_LENGTH)) || undefined,
    minCents: cents('minCents'),
    maxCents: cents('maxCents'),
    area: text('area', MAX_AREA_FILTER_LENGTH) || undefined,
    credit: text('credit') === '1',
    sort: sort === usualSort(q) || sort === 'relevance' ? undefined : sort,
  };
}

/** Every name is there, because an undefined one is how the router takes it out of the URL. */
export function writeCriteria(criteria: Criteria): Record<string, string | undefined> {
  return {
    q: criteria.q || undefined,
    exact: criteria.exact,
    ...Object.fromEntries(FILTER_NAMES.map((name) => [name, criteria[name]?.toString()])),
    credit: criteria.credit ? '1' : undefined,
    sort: criteria.sort,
  };
}

export function toFeedQuery({ q, credit, ...same }: Criteria, creditCents: number): FeedQuery {
  return {
    ...same,
    q: q || undefined,
    maxCents: credit ? Math.min(creditCents, same.maxCents ?? creditCents) : same.maxCents,
  };
}

function priceRange({ minCents, maxCents }: Criteria): string | undefined {
  if (minCents === undefined) return maxCents === undefined ? undefined : `Up to ${shortPrice(maxCents)}`;
  return maxCents === undefined
    ? `From ${shortPrice(minCents)}`
    : `${shortPrice(minCents)}–${shortPrice(maxCents)}`;
}

/** What the filter sheet has set, in the order that its chips are shown. */
export function activeFilters(criteria: Criteria): ActiveFilter[] {
  const { sort, mode, size, area, credit } = criteria;
  const all: [string | undefined, Partial<Criteria>][] = [
    [credit ? CREDIT_LABEL : undefined, { credit: false }],
    [sort && SORT_LABELS[sort], { sort: undefined }],
    [priceRange(criteria), { minCents: undefined, maxCents: undefined }],
    [mode && MODE_FILTER_LABELS[mode], { mode: undefined }],
    ...conditionsOf(criteria).map((condition): [string, Partial<Criteria>] => [
      CONDITION_LABELS[condition],
      toggledCondition(criteria, condition),
    ]),
    [size && `Size ${size}`, { size: undefined }],
    [area, { area: undefined }],
  ];
  return all.flatMap(([label, removal]) => (label ? [{ label, removal }] : []));
}

/** Whether anything but the words and the category could be hiding listings. */
export function isFiltered(criteria: Criteria): boolean {
  return activeFilters({ ...criteria, sort: undefined }).length > 0;
}
