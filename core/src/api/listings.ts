import * as z from 'zod';
import { cursorQuery, id } from '../common';
import {
  cardPageSchema,
  listingChangesSchema,
  listingInputSchema,
  listingSchema,
  photoSchema,
} from '../listings';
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
    query: cursorQuery,
    replies: { 200: cardPageSchema },
  },
  'POST /listings': {
    summary: 'Publish a listing',
    body: listingInputSchema,
    replies: { 201: listingSchema },
    refusals: { ...MAY_NOT_TRADE, paypal_required: 422, ...PHOTO_GONE },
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
    replies: { 201: photoSchema },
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
