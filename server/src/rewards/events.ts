import { formatCents } from '@campus-market/core/money';
import { creditFor, formatPoints } from '@campus-market/core/points';
import type { MarketEvent } from '../notices/event';

export const walletChanged = (userId: string): MarketEvent => ({ type: 'wallet', students: [userId] });

/** `ordinal` counts over the account's life, so that a reward lost to a reversal is not announced twice. */
export function rewardReady(userId: string, points: number, ordinal: number): MarketEvent {
  return {
    ...walletChanged(userId),
    notices: [
      {
        to: userId,
        kind: 'reward_ready',
        topic: 'orders',
        title: `You reached ${formatPoints(points)} points`,
        body: `Redeem them in Rewards for ${formatCents(creditFor(points))} of credit.`,
        link: '/rewards',
        mail: 'never',
        dedupeKey: `reward:${ordinal}`,
      },
    ],
  };
}
