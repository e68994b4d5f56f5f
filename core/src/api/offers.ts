import * as z from 'zod';
import { amountSchema, listingOffersSchema, makeOfferSchema, offerSchema, offerTermsSchema } from '../offers';
import { NOT_BUYABLE } from './checkout';
import type { Endpoints } from './endpoint';
import { MAY_NOT_TRADE } from './refusals';

const withOffer = z.object({ offer: offerSchema });
const TOO_LATE = {
  offer_changed: { status: 412, details: withOffer },
  offer_closed: { status: 422, details: withOffer },
} as const;
const ANSWER = {
  body: amountSchema,
  replies: { 200: offerSchema },
  refusals: { ...TOO_LATE, ...MAY_NOT_TRADE, not_allowed: 422, seller_unavailable: 422 },
} as const;

export const OFFER_ENDPOINTS = {
  'POST /offers': {
    summary: 'Offer an amount for a listing, in place of my open offer on it',
    body: makeOfferSchema,
    replies: { 201: offerSchema },
    refusals: {
      ...MAY_NOT_TRADE,
      ...NOT_BUYABLE,
      listing_edited: 412,
      price_firm: 422,
      already_agreed: 422,
      too_many_offers: 429,
    },
  },
  'GET /offers': {
    summary: 'My live offers, made and received, those that need me first',
    replies: { 200: z.object({ items: z.array(offerSchema) }) },
  },
  'GET /offers/:id': { summary: 'An offer with its history', replies: { 200: offerSchema } },
  'POST /offers/:id/seen': {
    summary: 'Mark my notices of an offer read, so that they are not mailed',
    replies: { 204: null },
  },
  'POST /offers/:id/accept': { ...ANSWER, summary: "Accept the other side's amount, naming it" },
  'POST /offers/:id/counter': { ...ANSWER, summary: 'Answer with another amount' },
  'POST /offers/:id/decline': {
    summary: "Decline the other side's amount, or withdraw my own",
    body: amountSchema.partial(),
    replies: { 200: offerSchema },
    refusals: TOO_LATE,
  },
  'GET /listings/:id/offers': {
    summary: 'Whether a listing takes offers, and those on it that I may see',
    replies: { 200: listingOffersSchema },
  },
  'PUT /listings/:id/offer-terms': {
    summary: 'Mark my price firm, or set the amount from which offers are accepted at once',
    body: offerTermsSchema,
    replies: { 200: listingOffersSchema },
    refusals: { not_your_listing: 403 },
  },
} as const satisfies Endpoints;
