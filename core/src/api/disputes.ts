import { disputeCaseSchema, newStatementSchema } from '../disputes';
import type { Endpoints } from './endpoint';
import { PHOTO_GONE } from './listings';

export const DISPUTE_ENDPOINTS = {
  'GET /orders/:id/dispute': {
    summary: "An order's latest dispute, with the statements of both sides and the admin",
    replies: { 200: disputeCaseSchema },
  },
  'POST /orders/:id/dispute/statements': {
    summary: 'Add a statement, with photos, to an open dispute',
    body: newStatementSchema,
    replies: { 201: disputeCaseSchema },
    refusals: { not_allowed: 422, ...PHOTO_GONE },
  },
  'POST /orders/:id/dispute/returned': {
    summary: 'Confirm, as the seller, that the item is back, which refunds the buyer',
    replies: { 200: disputeCaseSchema },
    refusals: { not_allowed: 422 },
  },
} as const satisfies Endpoints;
