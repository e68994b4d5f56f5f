import { setTimeout as pause } from 'node:timers/promises';
import type { LiveEvent } from '@campus-market/core/api/events';
import type { Groups } from '../../platform/sockets/groups';
import type { Peer } from '../../platform/sockets/peer';
import type { CampusNews } from '../event';

type ListingNews = CampusNews & { listingId: string };

const GATHER_MS = 2000;
// Each app told may refetch, so a campus is told at 200 sockets a second.
const SOCKETS_PER_STEP = 20;
const STEP_MS = 100;
const MOST_LISTINGS_NAMED = 100;

function framesOf(news: ListingNews[]): LiveEvent[] {
  return (['listings_changed', 'listings_added'] as const).flatMap((type) => {
    const ofType = news.filter(({ added }) => added === (type === 'listings_added'));
    const listingIds = [...new Set(ofType.map(({ listingId }) => listingId))];
    if (listingIds.length === 0) return [];
    return listingIds.length > MOST_LISTINGS_NAMED ? { type } : { type, listingIds };
  });
}

/** Gathers each campus's news, and takes it round the open apps a few at a time. */
export function createCampusCrier(campuses: Groups<Peer>): (news: ListingNews) => void {
  const gathering = new Map<string, ListingNews[]>();

  async function goRound(campusId: string, news: ListingNews[]): Promise<void> {
    const forAll = framesOf(news);
    for (const [told, peer] of [...campuses.of(campusId)].entries()) {
      if (told > 0 && told % SOCKETS_PER_STEP === 0) await pause(STEP_MS, null, { ref: false });
      const { blockedIds } = peer.student;
      const frames =
        blockedIds.length > 0
          ? framesOf(news.filter(({ sellerId }) => !blockedIds.includes(sellerId)))
          : forAll;
      for (const frame of frames) peer.send(frame);
    }
  }

  async function keepTelling(campusId: string, waiting: ListingNews[]): Promise<void> {
    gathering.set(campusId, waiting);
    while (waiting.length > 0) {
      await pause(GATHER_MS, null, { ref: false });
      await goRound(campusId, waiting.splice(0));
    }
    gathering.delete(campusId);
  }

  return (news) => {
    const waiting = gathering.get(news.campusId);
    if (waiting) waiting.push(news);
    else if (campuses.of(news.campusId).size > 0) void keepTelling(news.campusId, [news]);
  };
}
