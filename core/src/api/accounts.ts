import * as z from 'zod';
import {
  meSchema,
  paypalAddressSchema,
  paypalCodeSchema,
  signedInSchema,
  signOutSchema,
  startSignInSchema,
  updateMeSchema,
  verifySignInSchema,
} from '../accounts';
import { id } from '../common';
import type { Endpoints } from './endpoint';

export const ACCOUNT_ENDPOINTS = {
  'POST /auth/start': {
    summary: 'Mail a sign-in code and link to a college address',
    public: true,
    body: startSignInSchema,
    replies: { 204: null },
    refusals: { campus_not_live: 422, mail_unavailable: 503 },
  },
  'POST /auth/verify': {
    summary: 'Trade a mailed code or link for a token; the first time, this creates the account',
    public: true,
    body: verifySignInSchema,
    replies: { 200: signedInSchema },
    refusals: { campus_not_live: 422, wrong_code: 422, code_expired: 422 },
  },
  'POST /auth/sign-out': {
    summary: 'End this sign-in or, with `others`, every other',
    body: signOutSchema,
    replies: { 204: null },
  },
  'GET /me': {
    summary: 'My account and campus',
    replies: { 200: meSchema },
  },
  'PATCH /me': {
    summary: 'Change my pick-up details, notification settings or push token',
    body: updateMeSchema,
    replies: { 200: meSchema },
  },
  'DELETE /me': {
    summary: 'Delete my account, unless it has open orders',
    replies: { 204: null },
    refusals: {
      open_orders: {
        status: 422,
        details: z.object({
          openOrders: z.array(z.object({ id, title: z.string(), orderId: id.nullable() })),
        }),
      },
    },
  },
  'PUT /me/paypal': {
    summary:
      'Mail a code to the PayPal address that I want to link and, if it replaces one, to my campus address',
    body: paypalAddressSchema,
    replies: { 204: null },
    refusals: { mail_unavailable: 503 },
  },
  'POST /me/paypal/verify': {
    summary: 'Link the PayPal address that this code was mailed to',
    body: paypalCodeSchema,
    replies: { 200: meSchema },
    refusals: { wrong_code: 422, code_expired: 422, campus_code_required: 422 },
  },
} as const satisfies Endpoints;
