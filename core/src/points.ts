/** The rates of the points programme. Server and app read them from here only. */
export const POINTS_PER_TRADE = 10;
export const POINTS_PER_REWARD = 500;
export const CENTS_PER_REWARD = 500;

export interface RewardProgress {
  /** Whole rewards that the balance could redeem now. */
  rewardsReady: number;
  pointsToNext: number;
  tradesToNext: number;
  /** From 0 to 1, towards the next reward after those that are ready. */
  fraction: number;
}

export function formatPoints(points: number): string {
  return points.toLocaleString('en-US').replace('-', '−');
}

export function rewardsIn(pointsBalance: number): number {
  return Math.max(0, Math.floor(pointsBalance / POINTS_PER_REWARD));
}

/** The credit that a number of points is worth, rounded down to a cent. */
export function creditFor(points: number): number {
  return Math.floor((points * CENTS_PER_REWARD) / POINTS_PER_REWARD);
}

export function progressOf(pointsBalance: number): RewardProgress {
  const rewardsReady = rewardsIn(pointsBalance);
  const pointsToNext = (rewardsReady + 1) * POINTS_PER_REWARD - pointsBalance;
  return {
    rewardsReady,
    pointsToNext,
    tradesToNext: Math.ceil(pointsToNext / POINTS_PER_TRADE),
    fraction: Math.max(0, 1 - pointsToNext / POINTS_PER_REWARD),
  };
}

/** Why these points cannot be redeemed from this balance, or null when they can. */
export function redeemProblem(pointsBalance: number, points: number): string | null {
  if (points <= 0 || points % POINTS_PER_REWARD !== 0) {
    return `Points are redeemed in multiples of ${POINTS_PER_REWARD}.`;
  }
  if (points > pointsBalance) {
    const missing = formatPoints(points - pointsBalance);
    return `You have ${formatPoints(pointsBalance)} points. You need ${missing} more to redeem ${formatPoints(points)}.`;
  }
  return null;
}
