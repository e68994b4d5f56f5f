import type { FeedPage } from '@campus-market/core/search';
import { ApiError, notFound } from '../../platform/http/errors';
import type { WrittenJson } from '../../platform/http/written-json';
import type { Services } from '../../platform/services';
import { sql } from '../../platform/sql';
import type { Viewer } from '../feed/cards';
import { readPage } from '../feed/feed';
import { knownTo, ON_OFFER, type Shopper } from '../feed/visibility';

const MAX_FAVOURITES = 500;

export async function favouriteIds(services: Services, userId: string): Promise<string[]> {
  const rows = await services.db.favourite.findMany({
    where: { userId, listing: { status: { not: 'removed' } } },
    select: { listingId: true },
  });
  return rows.map((row) => row.listingId);
}

export async function addFavourite(services: Services, viewer: Viewer, listingId: string): Promise<void> {
  const listing = await services.db.listing.findUnique({
    where: { id: listingId, campusId: viewer.campusId },
    select: { priceCents: true, mode: true },
  });
  if (!listing) throw notFound('listing');
  const others = (await favouriteIds(services, viewer.id)).filter((id) => id !== listingId);
  if (others.length >= MAX_FAVOURITES) {
    throw new ApiError(
      422,
      'too_many_favourites',
      `You can keep ${MAX_FAVOURITES} favourites. Remove one first.`,
    );
  }
  await services.db.favourite.createMany({
    data: {
      userId: viewer.id,
      listingId,
      seenMode: listing.mode,
      seenCents: listing.priceCents,
      toldCents: listing.priceCents,
      createdAt: services.clock.now(),
    },
    skipDuplicates: true,
  });
}

/** Sold listings stay, so that a student sees what became of them. A paused one is back when its seller is. */
export function favouritesOf(
  services: Services,
  student: Viewer & Shopper,
  cursor: string | undefined,
): Promise<WrittenJson<FeedPage>> {
  const conditions = [
    sql`l.id IN (SELECT listing_id FROM favourites WHERE user_id = ${student.id})`,
    knownTo(student),
    sql`(l.status NOT IN ('active', 'removed') OR ${ON_OFFER})`,
  ];
  return readPage(services, student, conditions, { cursor });
}
