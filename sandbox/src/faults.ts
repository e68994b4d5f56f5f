import * as z from 'zod';

export const faultsSchema = z
  .strictObject({
    captureDelayMs: z.int().min(0).max(120_000),
    capture: z.enum(['declined', 'pending', 'lost_reply']),
    refund: z.enum(['fail', 'refused', 'pending', 'lost_reply']),
    payout: z.enum(['fail', 'pending', 'unclaimed', 'lost_reply']),
    paypal: z.enum(['down']),
    smtp: z.enum(['down', 'lost_reply']),
  })
  .partial();

export type Faults = z.infer<typeof faultsSchema>;

/** The faults in force, shared by every part of one sandbox. */
export interface Conditions {
  faults: Faults;
}
