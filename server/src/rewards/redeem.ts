import {
  creditFor,
  formatPoints,
  POINTS_PER_REWARD,
  redeemProblem,
  rewardsIn,
} from '@campus-market/core/points';
import type { Balances } from '@campus-market/core/wallet';
import { ApiError } from '../platform/http/errors';
import type { Services } from '../platform/services';
import { lockWallet, record } from './wallet';

interface Redemption {
  /** Left out: all that can be redeemed. */
  points?: number;
  /** A repeat with the same key changes nothing and answers with the present balances. */
  requestKey?: string;
}

export function redeemPoints(
  services: Services,
  userId: string,
  { points: asked, requestKey }: Redemption,
): Promise<Balances> {
  return services.db.$transaction(async (tx) => {
    const wallet = await lockWallet(services, tx, userId);
    const earlier = requestKey && (await tx.pointsEntry.findFirst({ where: { userId, requestKey } }));
    if (earlier) {
      if (asked !== undefined && asked !== -earlier.delta) {
        const message = `This Idempotency-Key already redeemed ${formatPoints(-earlier.delta)} points.`;
        throw new ApiError(422, 'idempotency_key_reused', message);
      }
      return { pointsBalance: wallet.pointsBalance, creditCents: wallet.creditCents };
    }

    const points = asked ?? Math.max(1, rewardsIn(wallet.pointsBalance)) * POINTS_PER_REWARD;
    const problem = redeemProblem(wallet.pointsBalance, points);
    if (problem) throw new ApiError(422, 'cannot_redeem', problem, { fields: { points: problem } });
    return record(services, tx, wallet, {
      points: { delta: -points, reason: 'redeem', requestKey },
      credit: { deltaCents: creditFor(points), reason: 'redeem' },
    });
  });
}
