import { SIGN_IN_ENDED, type SignInEnded } from '../access/sign-ins';
import { removeListings } from '../catalog/listings/remove-listing';
import { hidePhotosOf } from '../catalog/photos/photo-use';
import { lockRow } from '../platform/database';
import { ApiError } from '../platform/http/errors';
import type { Services } from '../platform/services';
import { openOrdersOf } from '../trade/orders/open-orders';
import { authIdOnceDeleted } from './kept-standing';

/** Orders, ledgers and chats stay, under a name that says nothing: they are the other side's records too. */
export async function deleteAccount(services: Services, userId: string): Promise<void> {
  await services.db.$transaction(async (tx) => {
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
    await hidePhotosOf(services, tx, userId);

    const user = await tx.user.findUniqueOrThrow({ where: { id: userId } });
    await tx.user.update({
      where: { id: userId },
      data: {
        deleted: true,
        authId: await authIdOnceDeleted(services, tx, user),
        email: `${userId}@deleted.invalid`,
        username: `deleted-${userId.slice(-12)}`,
        paypalEmail: null,
        pushToken: null,
        signIns: { deleteMany: {} },
        notices: { deleteMany: {} },
        favourites: { deleteMany: {} },
        savedSearches: { deleteMany: {} },
      },
    });
    await tx.emailCode.deleteMany({
      where: {
        OR: [
          { purpose: 'sign_in', owner: user.email },
          { purpose: 'paypal', owner: userId },
        ],
      },
    });
  });
  await services.bus.publish(SIGN_IN_ENDED, { userId } satisfies SignInEnded);
}
