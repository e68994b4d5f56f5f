import type { MarketEvent, Wording } from '../../notices/event';

function accountNews(userId: string, wording: Wording): MarketEvent {
  return {
    type: 'account',
    students: [userId],
    notices: [{ ...wording, to: userId, topic: 'account', mail: 'now' }],
  };
}

export const suspended = (userId: string): MarketEvent =>
  accountNews(userId, {
    kind: 'suspended',
    title: 'Your account is suspended',
    body: 'Your listings were taken down, and you cannot list or buy. You can still finish your open orders.',
  });

export const reinstated = (userId: string): MarketEvent =>
  accountNews(userId, {
    kind: 'reinstated',
    title: 'Your account is active again',
    body: 'You can list and buy as before.',
  });

export const listingTakenDown = (sellerId: string, title: string): MarketEvent =>
  accountNews(sellerId, {
    kind: 'listing_removed',
    title: 'Your listing was removed',
    body: `"${title}" was reported, and an admin took it down.`,
  });
