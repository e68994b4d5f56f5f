import { levelName } from '@campus-market/core/levels';
import type { StudentPage } from '@campus-market/core/students';
import { counted } from '@/platform/counted';

export function recordLine({ level, trades, thumbsUp, thumbsDown }: StudentPage): string {
  const thumbs = thumbsDown > 0 ? `${thumbsUp} of ${thumbsUp + thumbsDown}` : thumbsUp;
  return [
    levelName(level),
    trades > 0 ? counted(trades, 'trade') : 'No trades yet',
    thumbs && `${thumbs} thumbs up`,
  ]
    .filter(Boolean)
    .join(' · ');
}
