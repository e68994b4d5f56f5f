import * as z from 'zod';
import { id, pageOf, typedText } from './common';
import { contactRefusal } from './contact-filter';
import { formatCourseCode } from './courses';
import { compactIsbn, toIsbn13 } from './isbn';
import {
  CATEGORIES,
  CATEGORY_FIELDS,
  type CategoryField,
  CONDITIONS,
  DESCRIPTION_LENGTH,
  FIELD_LABELS,
  FIELD_LENGTHS,
  LISTING_STATUSES,
  MAX_PHOTOS,
  modesOf,
  PAUSE_REASONS,
  TITLE_LENGTH,
  TRADE_MODES,
} from './listing-labels';
import { MAX_PRICE_CENTS, MIN_PRICE_CENTS, PRICE_RANGE_MESSAGE } from './money';
import { pickupSchema } from './pickup';

export const ISBN_MESSAGE = 'That is not a valid ISBN. Check the 10 or 13 digits above the barcode.';
const FLOOR_MESSAGE = 'Enter a floor from 0 to 99.';

/** Listings are public on campus, so they hold no more contact details than the chat does. */
function refuseContactDetails(text: string, context: z.RefinementCtx): void {
  const refusal = contactRefusal(text);
  if (refusal) context.addIssue({ code: 'custom', message: `${refusal} A chat opens once someone buys.` });
}

function publicText(label: string, min: number, max: number): z.ZodType<string, string> {
  return typedText(label, min, max).superRefine(refuseContactDetails);
}

const listingFields = z.object({
  category: z.enum(CATEGORIES, 'Choose clothing, furniture or books.'),
  mode: z.enum(TRADE_MODES, 'Choose sale or rent.'),
  title: publicText('Title', TITLE_LENGTH.min, TITLE_LENGTH.max),
  description: publicText('Description', DESCRIPTION_LENGTH.min, DESCRIPTION_LENGTH.max),
  condition: z.enum(CONDITIONS, 'Choose a condition: new, like new, good or fair.'),
  priceCents: z
    .int('Enter a price in whole cents.')
    .min(MIN_PRICE_CENTS, PRICE_RANGE_MESSAGE)
    .max(MAX_PRICE_CENTS, PRICE_RANGE_MESSAGE),
  photos: z
    .array(id, 'Add at least one photo.')
    .min(1, 'Add at least one photo.')
    .max(MAX_PHOTOS, `A listing has at most ${MAX_PHOTOS} photos.`),
  isbn: typedText(FIELD_LABELS.isbn, 0, FIELD_LENGTHS.isbn).nullish(),
  author: publicText(FIELD_LABELS.author, 0, FIELD_LENGTHS.author).nullish(),
  edition: publicText(FIELD_LABELS.edition, 0, FIELD_LENGTHS.edition).nullish(),
  courseCode: publicText(FIELD_LABELS.courseCode, 0, FIELD_LENGTHS.courseCode).nullish(),
  brand: publicText(FIELD_LABELS.brand, 0, FIELD_LENGTHS.brand).nullish(),
  size: publicText(FIELD_LABELS.size, 0, FIELD_LENGTHS.size).nullish(),
  dimensions: publicText(FIELD_LABELS.dimensions, 0, FIELD_LENGTHS.dimensions).nullish(),
  floor: z.int(FLOOR_MESSAGE).min(0, FLOOR_MESSAGE).max(99, FLOOR_MESSAGE).nullish(),
  lift: z.boolean('Say whether there is an elevator, with true or false.').optional(),
  helpsCarry: z.boolean('Say whether you help carry it, with true or false.').optional(),
});

export const listingInputSchema = listingFields
  .extend({
    mode: listingFields.shape.mode.default('sale'),
    /** Made once per form by the app, so that a retried request publishes nothing twice. */
    draftId: id.optional(),
  })
  .refine(({ category, mode }) => modesOf(category).includes(mode), {
    path: ['mode'],
    message: 'Only books can be rented.',
  })
  .refine(({ category, isbn }) => category !== 'books' || !isbn || toIsbn13(isbn) !== null, {
    path: ['isbn'],
    message: ISBN_MESSAGE,
  })
  .transform((input) => {
    const field = (name: CategoryField, tidy = (text: string): string => text): string | null => {
      const text = input[name];
      return text && CATEGORY_FIELDS[input.category].includes(name) ? tidy(text) : null;
    };
    const isFurniture = input.category === 'furniture';
    return {
      ...input,
      title: input.title.replace(/\s+/g, ' '),
      photos: [...new Set(input.photos)],
      isbn: field('isbn', compactIsbn),
      author: field('author'),
      edition: field('edition'),
      courseCode: field('courseCode', formatCourseCode),
      brand: field('brand'),
      size: field('size'),
      dimensions: field('dimensions'),
      floor: isFurniture ? (input.floor ?? null) : null,
      lift: isFurniture && input.lift === true,
      helpsCarry: isFurniture && input.helpsCarry === true,
    };
  });

/** The server lays these over the stored listing and checks the result as a whole. */
export const listingChangesSchema = listingFields.partial();

export const photoSchema = z.object({ id, url: z.string(), thumbUrl: z.string() });

export const listingCardSchema = z.object({
  id,
  title: z.string(),
  priceCents: z.int(),
  previousPriceCents: z.int().optional().describe('The price before a cut'),
  leavingOn: z.iso.date().optional().describe("On a card: the seller's last day on campus"),
  category: z.enum(CATEGORIES),
  mode: z.enum(TRADE_MODES),
  condition: z.enum(CONDITIONS),
  status: z.enum(LISTING_STATUSES),
  createdAt: z.iso.datetime(),
  mine: z.boolean(),
  detail: z.string().nullable().describe('The course and edition, size or dimensions, ready to show'),
  thumbhash: z.string().describe('A ThumbHash of the first photo, in base64'),
  photos: z.array(photoSchema).describe('A card holds only the first'),
});

export const listingSchema = listingCardSchema.extend({
  sellerId: id,
  campusId: id,
  description: z.string(),
  isbn: z.string().nullable(),
  author: z.string().nullable(),
  edition: z.string().nullable(),
  courseCode: z.string().nullable(),
  brand: z.string().nullable(),
  size: z.string().nullable(),
  dimensions: z.string().nullable(),
  floor: z.int().nullable(),
  lift: z.boolean(),
  helpsCarry: z.boolean(),
  updatedAt: z.iso.datetime(),
  revision: z.int(),
  available: z.boolean().describe('Whether it is on offer to you now'),
  pausedFor: z.array(z.enum(PAUSE_REASONS)).describe('Empty for anyone but its seller'),
  pickup: pickupSchema.nullable(),
  sellerUsername: z.string(),
  sellerTrades: z.int().describe('Completed trades, bought and sold'),
  favourite: z.boolean(),
});

export const cardPageSchema = pageOf(listingCardSchema);

export const similarListingsSchema = z.object({
  copies: z.array(listingCardSchema),
  similar: z.array(listingCardSchema),
});

export const favouriteIdsSchema = z.object({ ids: z.array(id) });

export type ListingInput = z.input<typeof listingInputSchema>;
export type ValidListing = z.output<typeof listingInputSchema>;
export type ListingChanges = z.infer<typeof listingChangesSchema>;
export type Photo = z.infer<typeof photoSchema>;
export type ListingCard = z.infer<typeof listingCardSchema>;
export type Listing = z.infer<typeof listingSchema>;
export type SimilarListings = z.infer<typeof similarListingsSchema>;
export type FavouriteIds = z.infer<typeof favouriteIdsSchema>;
