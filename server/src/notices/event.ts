import type { StudentEventType } from '@campus-market/core/api/events';

/** Picks the notification setting that can silence a notice. Nothing silences `account`. */
export type Topic = 'orders' | 'messages' | 'alerts' | 'account';

/** Nothing but mail reaches a closed app. */
export type Delivery =
  | {
      /** `digest` gathers a student's unread alerts into at most three mails a day. */
      mail: 'now' | 'digest' | 'never';
      /** A second notice to the same student with this key is dropped. */
      dedupeKey?: string;
      thread?: never;
      urgent?: never;
    }
  | {
      /** After a minute unread. A run makes one mail, and a thread at most one in 15 minutes. */
      mail: 'if-unread';
      /** The id of a chat or an offer. A notice replaces the last one of its kind in its thread. */
      thread: string;
      /** Skips the minute. */
      urgent?: boolean;
      dedupeKey?: never;
    };

export interface Wording {
  kind: string;
  title: string;
  body: string;
  /** The item's title, which a mail's subject always has. */
  item?: string;
  /** The app's path to open. By default, that of the event's order or listing. */
  link?: string;
}

export type NewNotice = Wording & Delivery & { to: string; topic: Topic };

/** A listing's change, for every open app on its campus. */
export interface CampusNews {
  campusId: string;
  sellerId: string;
  /** It has just come on offer. */
  added: boolean;
}

/** One entry of the catalogue, which is each area's `events.ts`: what changed, who is told, and in what words. */
export interface MarketEvent {
  type: StudentEventType;
  orderId?: string;
  listingId?: string;
  /** Whose open apps refresh, whatever they have muted. */
  students?: string[];
  campus?: CampusNews;
  /** Any number, in one statement. */
  notices?: NewNotice[];
}
