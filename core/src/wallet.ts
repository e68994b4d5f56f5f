import * as z from 'zod';
import { cursorQuery, id, pageOf } from './common';
import { POINTS_PER_REWARD } from './points';

export const walletQuerySchema = cursorQuery.extend({
  ledger: z.enum(['points', 'credit', 'all']).default('points'),
});
export type WalletLedger = z.infer<typeof walletQuerySchema>['ledger'];

/** One line of the history. A redemption is one line that moves both balances. */
const walletEntrySchema = z.object({
  id,
  reason: z.enum(['buy', 'sell', 'redeem', 'reversal', 'spend', 'refund']),
  delta: z.int(),
  pointsAfter: z.int().nullable(),
  creditDeltaCents: z.int(),
  creditAfterCents: z.int().nullable(),
  orderId: id.nullable(),
  title: z.string().nullable(),
  rental: z.boolean(),
  createdAt: z.iso.datetime(),
});
export type WalletEntry = z.infer<typeof walletEntrySchema>;

export const balancesSchema = z.object({ pointsBalance: z.int(), creditCents: z.int() });
export type Balances = z.infer<typeof balancesSchema>;

export const walletPageSchema = pageOf(walletEntrySchema).extend({
  ...balancesSchema.shape,
  pendingPoints: z.int(),
});
export type WalletPage = z.infer<typeof walletPageSchema>;

export const earningsSchema = z.object({
  months: z.array(z.object({ month: z.string().describe('YYYY-MM, on campus'), points: z.int() })),
});
export type Earnings = z.infer<typeof earningsSchema>;

export const redeemSchema = z
  .object({
    points: z.int(`Points are redeemed in whole multiples of ${POINTS_PER_REWARD}.`).optional(),
  })
  .default({});
