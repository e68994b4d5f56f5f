import type { Category, TradeMode } from './listing-labels';

export const MAX_AREA_FILTER_LENGTH = 100;

/** What narrows a list of listings: in the app's links, in the feed's query and in a saved search. */
export interface Filters {
  category?: Category;
  mode?: TradeMode;
  /** One or more conditions, separated by commas. */
  condition?: string;
  size?: string;
  minCents?: number;
  maxCents?: number;
  /** Where on campus the seller hands things over. */
  area?: string;
}

export const UNFILTERED: Record<keyof Filters, undefined> = {
  category: undefined,
  mode: undefined,
  condition: undefined,
  size: undefined,
  minCents: undefined,
  maxCents: undefined,
  area: undefined,
};

export const FILTER_NAMES = Object.keys(UNFILTERED) as (keyof Filters)[];
