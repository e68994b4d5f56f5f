import { balancesSchema, earningsSchema, redeemSchema, walletPageSchema, walletQuerySchema } from '../wallet';
import type { Endpoints } from './endpoint';

export const REWARD_ENDPOINTS = {
  'GET /points': {
    summary: 'Points, credit and their history, newest first',
    query: walletQuerySchema,
    replies: { 200: walletPageSchema },
  },
  'GET /points/months': {
    summary: 'Points earned in each of the last six months',
    replies: { 200: earningsSchema },
  },
  'POST /points/redeem': {
    summary: 'Turn points into credit. An Idempotency-Key header makes a retry safe',
    body: redeemSchema,
    replies: { 200: balancesSchema },
    refusals: { cannot_redeem: 422, idempotency_key_reused: 422, idempotency_key_too_long: 422 },
  },
} as const satisfies Endpoints;
