import { defineJob } from '../../platform/jobs';

export interface PayoutRun {
  orderId: string;
  /** Skips the hour's wait after a failure. */
  retryNow?: boolean;
  /** Takes back an unclaimed payout, so that the buyer can be refunded. */
  recall?: boolean;
}

export const payoutJob = defineJob<PayoutRun>('advance-payout', 'money');
