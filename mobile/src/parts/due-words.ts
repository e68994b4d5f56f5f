import { counted } from '@/platform/counted';

/** How far off a due date is, given the campus days left. */
export function dueWords(daysLeft: number): string {
  if (daysLeft === 0) return 'Due today';
  const days = counted(Math.abs(daysLeft), 'day');
  return daysLeft < 0 ? `${days} overdue` : `${days} left`;
}
