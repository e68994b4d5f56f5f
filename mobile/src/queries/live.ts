import type { LiveEvent, LiveEventType } from '@campus-market/core/api/events';
import { focusManager, onlineManager, type QueryKey } from '@tanstack/react-query';
import { useEffect } from 'react';
import { api } from '@/platform/api';
import { openLastingSocket } from '@/platform/lasting-socket';
import { checkConnection, useOnline } from '@/platform/online';
import { queryClient } from '@/platform/query-client';
import { BAG_KEY, baggedIds } from './bag';
import { CARD_LISTS_KEY, cardListKey, NEW_COUNT_KEY } from './cards';
import { UNREAD_KEY } from './chat';
import { CHECKOUTS_KEY, PAYMENT_KEY } from './checkouts';
import { COURSES_KEY } from './courses';
import { LISTING_KEY, SIMILAR_KEY } from './listings';
import { ME_KEY } from './me';
import { NOTICES_KEY } from './notices';
import { haggledIds, OFFERS_KEY } from './offers';
import { ORDERS_KEY } from './orders';
import { POINTS_KEY } from './points';
import { SHELF_KEY } from './search';
import { RATINGS_KEY, STUDENTS_KEY } from './students';

/** One change sends several events, which should cost one refetch. */
const GATHER_MS = 60;

function listingKeys({ listingId, listingIds = listingId ? [listingId] : undefined }: LiveEvent): QueryKey[] {
  const touches = (ids: string[]): boolean => ids.some((id) => listingIds?.includes(id) ?? true);
  return [
    ...(listingIds?.map((id) => [...LISTING_KEY, id]) ?? [LISTING_KEY]),
    ...(touches(baggedIds()) ? [BAG_KEY] : []),
    ...(touches(haggledIds()) ? [OFFERS_KEY] : []),
  ];
}

/** The queries that each event outdates. The server spreads a campus's news over several seconds. */
const OUTDATED_BY: Record<LiveEventType, (event: LiveEvent) => QueryKey[]> = {
  order: () => [ORDERS_KEY, PAYMENT_KEY, POINTS_KEY, RATINGS_KEY, STUDENTS_KEY],
  message: () => [UNREAD_KEY],
  notice: () => [NOTICES_KEY],
  checkout: () => [CHECKOUTS_KEY, PAYMENT_KEY],
  offer: () => [OFFERS_KEY, BAG_KEY, cardListKey('/me/listings')],
  bag: () => [BAG_KEY],
  wallet: () => [POINTS_KEY, ME_KEY],
  account: () => [ME_KEY],
  listing: (event) => [...listingKeys(event), cardListKey('/me/listings')],
  listings_added: (event) => [...listingKeys(event), NEW_COUNT_KEY, SHELF_KEY, COURSES_KEY],
  listings_changed: (event) => [
    ...listingKeys(event),
    CARD_LISTS_KEY,
    NEW_COUNT_KEY,
    SHELF_KEY,
    COURSES_KEY,
    SIMILAR_KEY,
  ],
};

const gathered = new Set<QueryKey>();

async function outdate(queryKey: QueryKey): Promise<void> {
  // A hidden app waits until it is looked at, but for the notices that it turns into notifications.
  const refetchType = focusManager.isFocused() || queryKey === NOTICES_KEY ? 'active' : 'none';
  // A read that is under way may be from before the change, so another follows it.
  const reading = queryClient.getQueryCache().findAll({ queryKey, fetchStatus: 'fetching' });
  await Promise.allSettled(reading.map((query) => query.promise));
  await queryClient.invalidateQueries({ queryKey, refetchType }, { cancelRefetch: false });
}

function outdateGathered(): void {
  for (const queryKey of gathered) void outdate(queryKey);
  gathered.clear();
}

function hear(event: LiveEvent): void {
  // A newer server may send kinds that this app does not know.
  for (const queryKey of OUTDATED_BY[event.type]?.(event) ?? []) {
    if (gathered.size === 0) setTimeout(outdateGathered, GATHER_MS);
    gathered.add(queryKey);
  }
}

/** Anything may have happened while the socket was down. */
function catchUp(): void {
  let type: LiveEventType;
  for (type in OUTDATED_BY) hear({ type });
}

/** A refused handshake gives no reason. If the sign-in has ended, the 401 that this meets signs the student out. */
async function learnWhyDropped(): Promise<void> {
  await checkConnection();
  if (onlineManager.isOnline()) await api('GET /me').catch(() => undefined);
}

/** Keeps every screen true to the server, with no polling. */
export function useLiveEvents(): void {
  const online = useOnline();
  useEffect(() => {
    if (!online) return undefined;
    return openLastingSocket('/events', { onFrame: hear, onOpen: catchUp, onDrop: learnWhyDropped }).close;
  }, [online]);
}
