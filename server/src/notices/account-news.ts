import type { MarketEvent, Wording } from './event';

/** What an admin did to a student's account or listing. It is mailed whatever their settings. */
export function accountNews(userId: string, wording: Wording): MarketEvent {
  return {
    type: 'account',
    students: [userId],
    notices: [{ ...wording, to: userId, topic: 'account', mail: 'now' }],
  };
}
