import { accountNews } from '../../notices/account-news';
import type { MarketEvent } from '../../notices/event';
import type { Listing, Report } from '../../platform/generated/client';

const OUTCOMES = {
  reviewed: 'An admin looked into it, and closed it with no further action.',
  removed: 'An admin removed the listing. Thank you.',
  suspended: 'An admin acted against the account. Thank you.',
};
export type ReportOutcome = keyof typeof OUTCOMES;

export function reportsClosed(reports: Report[], outcome: ReportOutcome): MarketEvent {
  return {
    type: 'notice',
    notices: reports.flatMap(({ reporterId, title }) =>
      reporterId
        ? {
            to: reporterId,
            kind: 'report_closed',
            topic: 'orders',
            title: `Your report on “${title}”`,
            body: OUTCOMES[outcome],
            mail: 'now',
          }
        : [],
    ),
  };
}

export function listingTakenDown({ sellerId, title }: Listing, reason: string, contact: string): MarketEvent {
  return accountNews(sellerId, {
    kind: 'listing_removed',
    title: 'Your listing was removed',
    body: `An admin took down “${title}”. Their reason: “${reason}”. To appeal, write to ${contact}.`,
    item: title,
  });
}
