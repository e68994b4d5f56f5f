import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

const MINUTE_MS = 60_000;

/** "just now", "5 minutes ago", "3 days ago". */
export function timeAgo(moment: string | number, now: number = Date.now()): string {
  const then = new Date(moment).getTime();
  return now - then < MINUTE_MS ? 'just now' : formatDistanceStrict(then, now, { addSuffix: true });
}
