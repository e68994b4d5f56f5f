import { emit } from '../../notices/emit';
import { ApiError, notFound } from '../../platform/http/errors';
import { onJob } from '../../platform/jobs';
import type { Services } from '../../platform/services';
import type { Viewer } from '../feed/cards';
import { priceDropped } from './events';
import { priceDroppedJob } from './jobs';

const MAX_FAVOURITES = 500;

export async function favouriteIds(services: Services, userId: string): Promise<string[]> {
  const rows = await services.db.favourite.findMany({
    where: { userId, listing: { status: { not: 'removed' } } },
    select: { listingId: true },
  });
  return rows.map((row) => row.listingId);
}

export async function addFavourite(services: Services, viewer: Viewer, listingId: string): Promise<void> {
  if (!(await services.db.listing.count({ where: { id: listingId, campusId: viewer.campusId } }))) {
    throw notFound('listing');
  }
  const others = (await favouriteIds(services, viewer.id)).filter((id) => id !== listingId);
  if (others.length >= MAX_FAVOURITES) {
    throw new ApiError(
      422,
      'too_many_favourites',
      `You can keep ${MAX_FAVOURITES} favourites. Remove one first.`,
    );
  }
  await services.db.favourite.createMany({
    data: { userId: viewer.id, listingId, createdAt: services.clock.now() },
    skipDuplicates: true,
  });
}

export const announcePriceDrop = onJob(priceDroppedJob, async (services, { listingId, fromCents }) => {
  const listing = await services.db.listing.findUnique({
    where: { id: listingId, status: 'active', priceCents: { lt: fromCents } },
    include: { favourites: { where: { user: { deleted: false } } } },
  });
  if (!listing) return;
  const watcherIds = listing.favourites.map(({ userId }) => userId).filter((id) => id !== listing.sellerId);
  await services.db.$transaction((tx) => emit(services, tx, priceDropped(listing, fromCents, watcherIds)));
});
