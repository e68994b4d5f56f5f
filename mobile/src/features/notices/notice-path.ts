import type { Notice } from '@campus-market/core/notices';

/** The screen that a notice is about, if it has one. */
export function noticePath({ kind, orderId, listingId }: Notice): string | null {
  if (kind === 'reward_ready') return '/rewards';
  if (orderId) return `/order/${orderId}`;
  return listingId ? `/listing/${listingId}` : null;
}
