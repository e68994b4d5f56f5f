import { addToBagSchema, bagSchema } from '../bag';
import { NOT_BUYABLE } from './checkout';
import type { Endpoints } from './endpoint';

export const BAG_ENDPOINTS = {
  'GET /bag': { summary: 'My bag, with what has sold or changed', replies: { 200: bagSchema } },
  'POST /bag': {
    summary: 'Put listings in my bag, which holds nothing back from other buyers',
    body: addToBagSchema,
    replies: { 200: bagSchema },
    refusals: { ...NOT_BUYABLE, bag_full: 422 },
  },
  'DELETE /bag/:id': { summary: 'Take a listing out of my bag', replies: { 200: bagSchema } },
} as const satisfies Endpoints;
