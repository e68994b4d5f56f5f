import { levelName } from '@campus-market/core/levels';
import type { StudentPage } from '@campus-market/core/students';
import { counted } from '@/platform/counted';

const HOUR = 60;

export function replyWords(minutes: number): string {
  if (minutes <= 15) return 'Usually replies in minutes';
  if (minutes <= HOUR) return 'Usually replies within an hour';
  if (minutes <= 6 * HOUR) return 'Usually replies in a few hours';
  return minutes <= 24 * HOUR ? 'Usually replies within a day' : 'Usually takes days to reply';
}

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
