import * as z from 'zod';
import { id } from './common';
import { type Filters, MAX_AREA_FILTER_LENGTH } from './filters';
import { CATEGORIES, CONDITIONS, MAX_SEARCH_LENGTH, SORTS, TRADE_MODES } from './listing-labels';
import { cardPageSchema, listingCardSchema } from './listings';

const CONDITION = `(?:${CONDITIONS.join('|')})`;
const MAX_FILTER_CENTS = 1_000_000_000;

const searchText = z.string().max(MAX_SEARCH_LENGTH, `A search has at most ${MAX_SEARCH_LENGTH} characters.`);

/** A URL spells "no filter" as an empty value as often as it leaves the name out. */
function filter<Value extends z.ZodType>(value: Value): z.ZodPreprocess<z.ZodOptional<Value>> {
  return z.preprocess((given) => (given === '' || given === null ? undefined : given), value.optional());
}

const cents = z.coerce.number('Give a price in whole cents.').int().min(0).max(MAX_FILTER_CENTS);

const filtersSchema = z.object({
  category: filter(z.enum(CATEGORIES)),
  mode: filter(z.enum(TRADE_MODES)),
  condition: filter(
    z
      .string()
      .max(40)
      .regex(
        new RegExp(`^${CONDITION}(?:,${CONDITION})*$`),
        `Give one or more of ${CONDITIONS.join(', ')}, separated by commas.`,
      ),
  ),
  size: filter(z.string().trim().max(20)),
  minCents: filter(cents),
  maxCents: filter(cents),
  area: filter(z.string().trim().max(MAX_AREA_FILTER_LENGTH)),
} satisfies { [Name in keyof Filters]-?: z.ZodType<Filters[Name]> });

export const feedQuerySchema = filtersSchema.extend({
  campus: filter(z.string().max(100)),
  q: searchText.optional(),
  exact: filter(z.literal('true')).describe('Search for the words as typed, with no spelling corrected'),
  seller: filter(z.string().trim().toLowerCase().max(100)).describe('A username'),
  sort: filter(z.enum(SORTS)),
  cursor: filter(z.string().max(2000)),
});

export const feedPageSchema = cardPageSchema.extend({
  correctedQuery: z.string().optional(),
  closeMatches: z
    .array(listingCardSchema)
    .optional()
    .describe('On the last page of a search, if it has room: listings that lack a word, best first'),
});

export const newCountQuerySchema = filtersSchema.extend({ since: z.iso.datetime() });
export const newCountSchema = z.object({ count: z.int() });

export const textQuerySchema = z.object({ q: searchText });

export const suggestionsSchema = z.object({
  items: z.array(z.object({ text: z.string(), kind: z.enum(['course', 'title']) })),
});

export const areasSchema = z.object({ items: z.array(z.string()) });

export const shelfQuerySchema = filtersSchema.extend({ q: searchText });

const offerSchema = z.object({ listingId: id, priceCents: z.int() });

export const shelfSchema = z.object({
  label: z.string().nullable(),
  editions: z.array(
    z.object({
      title: z.string(),
      author: z.string().nullable(),
      edition: z.string().nullable(),
      isbn: z.string().nullable(),
      copies: z.int(),
      thumbUrl: z.string(),
      buy: offerSchema.nullable(),
      rent: offerSchema.nullable(),
    }),
  ),
});

export const savedSearchInputSchema = filtersSchema.extend({ q: searchText.trim().default('') });

export const savedSearchSchema = z.object({
  id,
  q: z.string(),
  category: z.enum(CATEGORIES).nullable(),
  mode: z.enum(TRADE_MODES).nullable(),
  condition: z.string().nullable(),
  size: z.string().nullable(),
  minCents: z.int().nullable(),
  maxCents: z.int().nullable(),
  area: z.string().nullable(),
  createdAt: z.iso.datetime(),
});

export const savedSearchesSchema = z.object({ items: z.array(savedSearchSchema) });

export const demandQuerySchema = z.object({
  title: searchText.optional(),
  courseCode: searchText.optional(),
  isbn: searchText.optional(),
  author: searchText.optional(),
  brand: searchText.optional(),
});

export const demandSchema = z.object({ items: z.array(z.object({ label: z.string(), students: z.int() })) });

export type { Filters };
export type FeedQuery = z.infer<typeof feedQuerySchema>;
export type FeedPage = z.infer<typeof feedPageSchema>;
export type Suggestions = z.infer<typeof suggestionsSchema>;
export type ShelfQuery = z.infer<typeof shelfQuerySchema>;
export type Shelf = z.infer<typeof shelfSchema>;
export type SavedSearchInput = z.infer<typeof savedSearchInputSchema>;
export type SavedSearch = z.infer<typeof savedSearchSchema>;
export type DemandQuery = z.infer<typeof demandQuerySchema>;
export type Demand = z.infer<typeof demandSchema>;
