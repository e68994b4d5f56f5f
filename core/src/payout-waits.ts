/** Why a payout that is due has not been sent, as its seller is told. */
export const PAYOUT_WAIT_TEXTS = {
  checking: "We're checking this order with PayPal, and send your payout as soon as that is done.",
  platform: 'The delay is on our side, and there is nothing for you to fix. We send it as soon as we can.',
  suspended: 'Payouts wait while your account is suspended.',
  limit: 'It would pass the weekly limit on payouts, so an admin has to approve it first.',
} as const;

export type PayoutWait = keyof typeof PAYOUT_WAIT_TEXTS;
export const PAYOUT_WAITS = Object.keys(PAYOUT_WAIT_TEXTS) as [PayoutWait, ...PayoutWait[]];
