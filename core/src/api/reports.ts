import { filedReportSchema, reportSchema } from '../reports';
import type { Endpoints } from './endpoint';
import { PHOTO_GONE } from './listings';

export const REPORT_ENDPOINTS = {
  'POST /reports': {
    summary: 'Report a listing or an order; some reasons open a dispute',
    body: reportSchema,
    replies: { 201: filedReportSchema },
    refusals: { not_allowed: 422, ...PHOTO_GONE },
  },
} as const satisfies Endpoints;
