import { nextLevel } from '@campus-market/core/levels';
import { formatCents } from '@campus-market/core/money';
import { CENTS_PER_REWARD, formatPoints, progressOf } from '@campus-market/core/points';
import { counted } from '@/platform/counted';

export function signedPoints(points: number): string {
  return `${points > 0 ? '+' : ''}${formatPoints(points)}`;
}

export function signedCents(cents: number): string {
  return `${cents > 0 ? '+' : '−'}${formatCents(Math.abs(cents))}`;
}

export function nextRewardLine(pointsBalance: number): string {
  const { tradesToNext, rewardsReady } = progressOf(pointsBalance);
  const reward = `${rewardsReady > 0 ? 'another' : 'your next'} ${formatCents(CENTS_PER_REWARD)}`;
  return `${counted(tradesToNext, 'trade')} to ${reward}`;
}

export function nextLevelLine(lifetimePoints: number): string {
  const next = nextLevel(lifetimePoints);
  return next ? `${counted(next.trades, 'trade')} to ${next.name}` : 'The top level';
}
