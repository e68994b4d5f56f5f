import * as z from 'zod';
import { checkoutSchema, placeOrderSchema, startCheckoutSchema } from '../checkout';
import { cursorQuery, id, pageOf } from '../common';
import { feesSchema, orderSchema } from '../orders';
import type { Endpoints } from './endpoint';
import { MAY_NOT_TRADE } from './refusals';

const withCheckout = z.object({ checkout: checkoutSchema });

export const NOT_BUYABLE = {
  own_listing: 422,
  seller_unavailable: 422,
  item_just_sold: { status: 409, details: z.object({ orderId: id.optional() }) },
} as const;

export const CHECKOUT_ENDPOINTS = {
  'GET /fees': {
    summary: "Read the fees taken from a seller's payout",
    replies: { 200: feesSchema },
  },
  'POST /checkouts': {
    summary: 'Start paying for a listing, or for several at once',
    body: startCheckoutSchema,
    replies: { 201: checkoutSchema },
    refusals: {
      ...MAY_NOT_TRADE,
      ...NOT_BUYABLE,
      term_ended: 422,
      payment_under_way: { status: 409, details: z.object({ checkoutId: id }) },
      checkout_changed: { status: 412, details: z.object({ itemCents: z.int(), chargedCents: z.int() }) },
      card_checkouts_paused: { status: 429, details: z.object({ until: z.iso.datetime() }) },
      over_card_limit: 429,
      chargeback_open: 422,
      paypal_unavailable: 502,
    },
  },
  'GET /checkouts': {
    summary: 'List my unfinished checkouts',
    query: cursorQuery,
    replies: { 200: pageOf(checkoutSchema) },
  },
  'GET /checkouts/:id': {
    summary: 'Read a checkout',
    replies: { 200: checkoutSchema },
  },
  'DELETE /checkouts/:id': {
    summary: 'Give up a checkout that has not been charged',
    replies: { 200: checkoutSchema },
  },
  'POST /orders': {
    summary:
      'Finish a checkout: 201 with its first order, 200 if that exists, 202 while the payment is pending',
    body: placeOrderSchema,
    replies: { 200: orderSchema, 201: orderSchema, 202: checkoutSchema },
    refusals: {
      payment_declined: { status: 402, details: withCheckout },
      item_just_sold: { status: 409, details: withCheckout },
      checkout_changed: { status: 412, details: withCheckout },
      payment_not_approved: { status: 422, details: withCheckout },
      payment_not_allowed: { status: 422, details: withCheckout },
      checkout_expired: { status: 422, details: withCheckout },
      paypal_unavailable: 502,
    },
  },
} as const satisfies Endpoints;
