import * as z from 'zod';
import { cursorQuery, id, pageOf } from './common';
import { CATEGORIES, MAX_SEARCH_LENGTH, MAX_SELECTED, PAUSE_REASONS, TRADE_MODES } from './listing-labels';
import { listingCardSchema } from './listings';

const asked = z.string().max(MAX_SEARCH_LENGTH, `At most ${MAX_SEARCH_LENGTH} characters.`).optional();

export const hintsQuerySchema = z.object({
  isbn: asked,
  title: asked,
  category: z.enum(CATEGORIES).optional(),
  mode: z.enum(TRADE_MODES).optional(),
  except: id.optional().describe('The listing being edited'),
});

const priceRangeSchema = z.object({ count: z.int(), lowCents: z.int(), highCents: z.int() });

const priceGuideSchema = z.object({
  asking: priceRangeSchema.nullable(),
  sold: priceRangeSchema.nullable(),
  suggestedCents: z.int(),
});

export const hintsSchema = z.object({
  title: z.string().nullable(),
  author: z.string().nullable(),
  edition: z.string().nullable(),
  courseCode: z.string().nullable(),
  prices: priceGuideSchema.nullable().describe('Null when there is too little to go on'),
});

export const ownListingsQuerySchema = cursorQuery.extend({
  group: z.enum(['active', 'sold']).optional().describe('Active listings come 200 to a page'),
});

const ownListingSchema = listingCardSchema.extend({
  saves: z.int(),
  offers: z.int().describe('Open offers'),
  pausedFor: z.array(z.enum(PAUSE_REASONS)),
  asked: z.boolean().describe('It pauses unless its seller says that they still have it'),
});

export const ownListingPageSchema = pageOf(ownListingSchema);

const selection = <Item extends z.ZodType>(item: Item): z.ZodArray<Item> =>
  z
    .array(item, 'Select at least one listing.')
    .min(1, 'Select at least one listing.')
    .max(MAX_SELECTED, `Select at most ${MAX_SELECTED} listings.`);

export const bulkActionSchema = z.object({
  action: z.enum(['pause', 'resume', 'keep', 'delete'], 'Choose pause, resume, keep or delete.'),
  ids: selection(id),
});

const PERCENT_MESSAGE = 'Cut by a whole percentage from 1 to 90.';

export const priceCutSchema = z.object({
  percent: z.int(PERCENT_MESSAGE).min(1, PERCENT_MESSAGE).max(90, PERCENT_MESSAGE),
  listings: selection(z.object({ id, priceCents: z.int() })).describe(
    'With the price seen, so that a repeated request cuts nothing twice',
  ),
});

export const bulkResultSchema = z.object({
  skippedIds: z.array(id).describe('Those that are not your active listings, or whose price has changed'),
});

export type HintsQuery = z.infer<typeof hintsQuerySchema>;
export type Hints = z.infer<typeof hintsSchema>;
export type PriceRange = z.infer<typeof priceRangeSchema>;
export type PriceGuide = z.infer<typeof priceGuideSchema>;
export type OwnListingsQuery = z.infer<typeof ownListingsQuerySchema>;
export type OwnListing = z.infer<typeof ownListingSchema>;
export type BulkAction = z.infer<typeof bulkActionSchema>;
export type PriceCut = z.infer<typeof priceCutSchema>;
export type BulkResult = z.infer<typeof bulkResultSchema>;
