import { POINTS_PER_TRADE } from './points';

/** A level's number is its place here. It goes by lifetime points, so redeeming never lowers it. */
export const LEVELS = [
  { name: 'Newcomer', points: 0 },
  { name: 'Trader', points: 10 },
  { name: 'Regular', points: 30 },
  { name: 'Pro', points: 100 },
  { name: 'Expert', points: 250 },
  { name: 'Legend', points: 500 },
] as const;

export function levelOf(lifetimePoints: number): number {
  return LEVELS.slice(1).filter(({ points }) => points <= lifetimePoints).length;
}

export function levelName(level: number): string {
  return LEVELS[level]?.name ?? '';
}

/** "Level 2 · Regular". */
export function levelTitle(level: number): string {
  return level > 0 ? `Level ${level} · ${levelName(level)}` : levelName(level);
}

interface NextLevel {
  name: string;
  trades: number;
  /** From 0 to 1, since the level before. */
  fraction: number;
}

/** Null at the top. */
export function nextLevel(lifetimePoints: number): NextLevel | null {
  const [reached, next] = LEVELS.slice(levelOf(lifetimePoints));
  if (!reached || !next) return null;
  return {
    name: next.name,
    trades: Math.ceil((next.points - lifetimePoints) / POINTS_PER_TRADE),
    fraction: (lifetimePoints - reached.points) / (next.points - reached.points),
  };
}
