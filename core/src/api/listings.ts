import * as z from 'zod';
import { id } from '../common';
import { LISTING_STATUSES } from '../listing-labels';
import { listingChangesSchema, listingInputSchema, listingSchema, photoSchema } from '../listings';
import {
  bulkActionSchema,
  bulkResultSchema,
  hintsQuerySchema,
  hintsSchema,
  ownListingPageSchema,
  ownListingsQuerySchema,
  priceCutSchema,
} from '../selling';
import type { Endpoints } from './endpoint';
import { MAY_NOT_TRADE } from './refusals';

export const PHOTO_GONE = {
  photo_not_found: { status: 422, details: z.object({ photoIds: z.array(id) }) },
} as const;

export const LISTING_ENDPOINTS = {
  'GET /listings/:id': {
    summary: 'A listing, whatever its status',
    replies: { 200: listingSchema },
  },
  'GET /me/listings': {
    summary: 'Your listings',
    query: ownListingsQuerySchema,
    replies: { 200: ownListingPageSchema },
  },
  'POST /me/listings/change': {
    summary: 'Pause, resume or delete several of your listings, or say that you still have them',
    body: bulkActionSchema,
    replies: { 200: bulkResultSchema },
    refusals: MAY_NOT_TRADE,
  },
  'POST /me/listings/cut': {
    summary: 'Cut several of your prices by a percentage',
    body: priceCutSchema,
    replies: { 200: bulkResultSchema },
    refusals: MAY_NOT_TRADE,
  },
  'GET /listing-hints': {
    summary: 'What the campus knows of a book, and what like items cost',
    query: hintsQuerySchema,
    replies: { 200: hintsSchema },
  },
  'POST /listings': {
    summary: 'Publish a listing',
    body: listingInputSchema,
    replies: { 201: listingSchema },
    refusals: {
      ...MAY_NOT_TRADE,
      paypal_required: 422,
      ...PHOTO_GONE,
      too_many_listings: 429,
      already_published: {
        status: 409,
        details: z.object({
          listing: z.object({ id, status: z.enum(LISTING_STATUSES), priceCents: z.int() }),
        }),
      },
    },
  },
  'PATCH /listings/:id': {
    summary: 'Edit your active listing',
    body: listingChangesSchema,
    replies: { 200: listingSchema },
    refusals: { ...MAY_NOT_TRADE, not_your_listing: 403, listing_not_active: 422, ...PHOTO_GONE },
  },
  'DELETE /listings/:id': {
    summary: 'Remove your active listing',
    replies: { 204: null },
    refusals: { not_your_listing: 403, listing_not_active: 422 },
  },
  'POST /photos': {
    summary: 'Upload a JPEG, PNG, WebP, HEIC, AVIF or GIF photo in the multipart field "photo"',
    upload: 'photo',
    query: z.object({ find: z.literal('isbn').optional().describe("Also read a book's barcode") }),
    replies: { 201: photoSchema.extend({ isbn: z.string().optional() }) },
    refusals: { photo_too_large: 413, photo_required: 422, photo_unreadable: 422, photo_interrupted: 503 },
  },
  'GET /photos/:file': {
    summary: 'A photo or its thumbnail',
    public: true,
    params: z.object({ file: z.string() }),
    query: z.object({
      for: z.string().optional().describe('The order or dispute that holds a hidden photo'),
    }),
    replies: { 200: 'image/*' },
  },
} as const satisfies Endpoints;
