import * as z from 'zod';
import type { Endpoints } from './endpoint';

const BACK_FROM_PAYPAL = {
  summary: "Forward a buyer from PayPal's page to the app",
  public: true,
  query: z.object({ token: z.string().max(100).default('') }),
  replies: { 303: null },
} as const;

export const PAYPAL_ENDPOINTS = {
  'POST /paypal/webhook': {
    summary: 'Receive an event that PayPal has signed',
    public: true,
    rawBody: true,
    replies: { 204: null },
    refusals: { invalid_signature: 400, paypal_unavailable: 502 },
  },
  'GET /paypal/return': BACK_FROM_PAYPAL,
  'GET /paypal/cancel': BACK_FROM_PAYPAL,
} as const satisfies Endpoints;
