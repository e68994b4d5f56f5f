import * as z from 'zod';
import type { Refusals } from './endpoint';

/** Refusals that no endpoint lists, by what makes them possible. */
export const GENERAL_REFUSALS = {
  always: {
    bad_request: 400,
    not_found: 404,
    rate_limited: { status: 429, details: z.object({ retryAfterSeconds: z.int().optional() }) },
    server_error: 500,
    database_unavailable: 503,
    storage_unavailable: 503,
  },
  withToken: { unauthorized: 401 },
  withQuery: { invalid_input: 422, invalid_cursor: 422 },
  withBody: { invalid_json: 400, too_large: 413, bad_request: 415, invalid_input: 422 },
  onAdminPages: {
    stale_form: 403,
    already_closed: 422,
    already_resolved: 422,
    domain_taken: 422,
    own_case: 422,
    own_order: 422,
    payment_taken_back: 422,
    payout_in_flight: 422,
  },
} as const satisfies Record<string, Refusals>;

export const MAY_NOT_TRADE = { campus_not_live: 422, account_suspended: 422 } as const;
