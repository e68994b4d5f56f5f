import * as z from 'zod';
import type { Endpoints } from './endpoint';

export const SERVICE_ENDPOINTS = {
  'GET /health': {
    summary: 'Answers 200 while the server can reach its database and take jobs',
    public: true,
    replies: { 200: z.object({ status: z.string(), failing: z.array(z.string()).optional() }) },
    refusals: { work_stalled: 503 },
  },
  'GET /openapi.json': {
    summary: 'This description of the API',
    public: true,
    replies: { 200: z.unknown() },
  },
} as const satisfies Endpoints;
