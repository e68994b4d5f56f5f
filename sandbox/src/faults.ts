import * as z from 'zod';

export const faultsSchema = z
  .strictObject({
    captureDelayMs: z.int().min(0).max(120_000),
    capture: z.enum(['declined', 'pending', 'lost_reply']),
    refund: z.enum(['fail', 'refused', 'pending', 'lost_reply']),
    payout: z.enum(['fail', 'pending', 'unclaimed', 'lost_reply', 'no_funds']),
    paypal: z.enum(['down', 'rate_limited']),
    /** An API that the app has not been given. */
    forbidden: z.enum(['disputes', 'reporting', 'payouts']),
    reportLagMs: z.int().min(0),
    webhooks: z.enum(['drop']),
    smtp: z.enum(['down', 'lost_reply']),
  })
  .partial();

export type Faults = z.infer<typeof faultsSchema>;

/** The faults in force, shared by every part of one sandbox. */
export interface Conditions {
  faults: Faults;
}
