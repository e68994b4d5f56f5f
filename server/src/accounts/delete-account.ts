import { randomUUID } from 'node:crypto';
import { STANDING_KEPT_DAYS } from '@campus-market/core/accounts';
import { recheckSockets } from '../access/sign-ins';
import { forgetCourses } from '../catalog/courses/my-courses';
import { removeListings } from '../catalog/listings/remove-listing';
import { hidePhotosOf } from '../catalog/photos/photo-use';
import { lockRow } from '../platform/database';
import { daysAfter } from '../platform/dates';
import { ApiError } from '../platform/http/errors';
import type { Services } from '../platform/services';
import { takeOutOfBag } from '../trade/bag/bag';
import { discardCheckoutsOf } from '../trade/checkout/close-checkout';
import { openOrdersOf } from '../trade/orders/open-orders';
import { eraseName } from './erase-name';
import { marksLeftBy } from './kept-standing';

/** Orders, ledgers and chats stay, under a name that says nothing: they are the other side's records too. */
export async function deleteAccount(services: Services, userId: string): Promise<void> {
  await services.db.$transaction(async (tx) => {
    await discardCheckoutsOf(services, tx, userId);
    // Removing first takes the listings' locks, so a sale either shows below or finds its listing gone.
    await removeListings(services, tx, { sellerId: userId });
    await lockRow(tx, 'users', userId);
    const openOrders = await openOrdersOf(tx, userId, services.clock.now());
    if (openOrders.length > 0) {
      throw new ApiError(422, 'open_orders', 'Finish your open orders before deleting your account.', {
        openOrders,
      });
    }
    // An order cancelled since the first pass has put its listing back.
    await removeListings(services, tx, { sellerId: userId });
    await forgetCourses(tx, userId);
    await takeOutOfBag(services, tx, userId);
    await hidePhotosOf(services, tx, userId);

    const user = await tx.user.findUniqueOrThrow({ where: { id: userId } });
    const username = `deleted-${userId.slice(-12)}`;
    await eraseName(services, tx, user, username);
    await tx.user.update({
      where: { id: userId },
      data: {
        deleted: true,
        authId: randomUUID(),
        addressMarks: await marksLeftBy(services, tx, user),
        forgetAt: daysAfter(services.clock.now(), STANDING_KEPT_DAYS),
        email: `${userId}@deleted.invalid`,
        username,
        paypalEmail: null,
        pushToken: null,
        pickupArea: null,
        pickupTimes: [],
        lastDay: null,
        awayUntil: null,
        lastSeenAt: null,
        blocksMade: { deleteMany: {} },
        signIns: { deleteMany: {} },
        notices: { deleteMany: {} },
        favourites: { deleteMany: {} },
        savedSearches: { deleteMany: {} },
      },
    });
    await tx.emailCode.deleteMany({
      where: { owner: { in: [user.email, userId] }, purpose: { not: 'admin' } },
    });
  });
  await recheckSockets(services, userId);
}
