import { filedReportSchema, reportSchema } from '../reports';
import type { Endpoints } from './endpoint';

export const REPORT_ENDPOINTS = {
  'POST /reports': {
    summary: 'Report a listing or an order; some reasons open a dispute',
    body: reportSchema,
    replies: { 201: filedReportSchema },
    refusals: { not_allowed: 422 },
  },
} as const satisfies Endpoints;
