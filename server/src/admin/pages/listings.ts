import { PAGE_SIZE } from '@campus-market/core/common';
import * as z from 'zod';
import { isParty } from '../../access/admin-call';
import { notFound } from '../../platform/http/errors';
import { newestFirst } from '../../platform/paging';
import { removeListing } from '../reports/outcomes';
import { historyOf, logAction } from './action-log';
import { formOf, idOf, reasonText } from './forms';
import { refuseOwnCase } from './impartiality';
import type { AdminRoute, Outcome, Screen, Visit } from './page';

const removalForm = z.object({ reason: reasonText(1) });

async function detail({ services: { db }, request, adminEmail }: Visit): Promise<Screen> {
  const latest = { orderBy: newestFirst, take: PAGE_SIZE };
  const listing = await db.listing.findUnique({
    where: { id: idOf(request) },
    include: { seller: true, campus: true, orders: latest, reports: latest },
  });
  if (!listing) throw notFound('listing');
  // A removed listing's photos are cleaned up in time.
  const stored = await db.photo.findMany({ where: { id: { in: listing.photos } }, select: { id: true } });
  const data = {
    listing: { ...listing, photos: listing.photos.filter((photo) => stored.some(({ id }) => id === photo)) },
    timeZone: listing.campus.timeZone,
    history: await historyOf(db, `/listings/${listing.id}`),
    ownCase: await isParty(db, adminEmail, [listing.sellerId]),
  };
  return { view: 'listing', title: listing.title, data };
}

async function remove(visit: Visit): Promise<Outcome> {
  const { services, request } = visit;
  const { reason } = formOf(removalForm, request);
  const listing = await services.db.listing.findUnique({ where: { id: idOf(request) } });
  if (!listing) throw notFound('listing');
  await refuseOwnCase(visit, [listing.sellerId]);
  return services.db.$transaction(async (tx) => {
    await removeListing(services, tx, listing.id, reason);
    return logAction(visit, tx, {
      summary: `Removed the listing "${listing.title}"`,
      note: reason,
      path: `/listings/${listing.id}`,
    });
  });
}

export const listingRoutes: AdminRoute[] = [
  { method: 'get', path: '/listings/:id', handle: detail },
  { method: 'post', path: '/listings/:id/remove', handle: remove },
];
