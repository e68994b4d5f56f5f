import type { Me } from '@campus-market/core/accounts';
import type { UnreadMessages } from '@campus-market/core/chat';
import type { Listing } from '@campus-market/core/listings';
import type { Meetup } from '@campus-market/core/meetups';
import type { Notice } from '@campus-market/core/notices';
import type { Order } from '@campus-market/core/orders';
import type { OwnListing } from '@campus-market/core/selling';

type Upgrade = (record: object) => object;

/** A record is known by a field that only its kind has. It gains those of `added` that it lacks. */
function shape<Record extends object>(
  mark: keyof Record,
  added: (stored: Record) => Partial<Record>,
): Upgrade {
  return (record) => (mark in record ? { ...added(record as Record), ...record } : record);
}

/** The fields that an earlier release did not store, with values that do until the next fetch. */
const UPGRADES = [
  shape<Me>('notifyOrders', (me) => ({
    lifetimePoints: Math.max(0, me.pointsBalance),
    pickup: null,
    pickupAsked: false,
    awayUntil: null,
  })),

  shape<Me['campus']>('meetupSpots', () => ({ areas: [] })),

  shape<OwnListing>('mine', ({ mine }) => (mine ? { saves: 0, offers: 0, pausedFor: [], asked: false } : {})),

  shape<Listing>('sellerTrades', ({ status }) => ({
    floor: null,
    lift: false,
    helpsCarry: false,
    revision: 1,
    available: status === 'active',
    pausedFor: [],
    pickup: null,
  })),

  shape<Notice>('readAt', ({ orderId }) => ({ link: orderId && `/order/${orderId}` })),

  shape<Order>('handoffCode', () => ({ noShow: null, excuse: null, returnChatFrom: null })),
  shape<Meetup>('proposedByMe', () => ({ proposedAt: new Date().toISOString(), noShowFrom: null })),
  shape<UnreadMessages>('byOrder', () => ({ selling: 0 })),
];

/** Reads what this or an earlier release saved of the server's replies. */
export function readStored<Value>(json: string): Value {
  return JSON.parse(json, (_name, value: unknown) =>
    typeof value === 'object' && value !== null
      ? UPGRADES.reduce((record, upgrade) => upgrade(record), value)
      : value,
  );
}
