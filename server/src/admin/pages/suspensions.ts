import { PAGE_SIZE } from '@campus-market/core/common';
import { answeringAccount } from '../../accounts/kept-standing';
import { removeListings } from '../../catalog/listings/remove-listing';
import { emit } from '../../notices/emit';
import type { Tx } from '../../platform/database';
import { ApiError } from '../../platform/http/errors';
import { newestFirst, olderThan, toPage } from '../../platform/paging';
import type { Services } from '../../platform/services';
import { logAction } from './action-log';
import * as news from './events';
import { idOf, listQueryOf } from './forms';
import { refuseOwnCase } from './impartiality';
import type { AdminRoute, Outcome, Screen, Visit } from './page';

/** Gives the student's username. */
async function changeStanding(
  services: Services,
  tx: Tx,
  userId: string,
  kind: 'suspended' | 'reinstated',
): Promise<string> {
  const account = await answeringAccount(tx, userId);
  if (!account) throw new ApiError(422, 'not_allowed', 'This account has been deleted.');
  const suspended = kind === 'suspended';
  if (suspended) await removeListings(services, tx, { sellerId: account.id });
  const [student] = await tx.user.updateManyAndReturn({
    where: { id: account.id, suspended: !suspended },
    data: { suspended },
  });
  if (!student) {
    throw new ApiError(422, 'not_allowed', `This account is already ${suspended ? 'suspended' : 'active'}.`);
  }
  await emit(services, tx, news[kind](account.id));
  return student.username;
}

/** Gives the line for the log. */
export async function suspend(services: Services, tx: Tx, userId: string): Promise<string> {
  return `Suspended ${await changeStanding(services, tx, userId, 'suspended')}`;
}

async function list({ services, request }: Visit): Promise<Screen> {
  const rows = await services.db.user.findMany({
    where: { suspended: true, deleted: false, ...olderThan(listQueryOf(request).cursor) },
    select: { id: true, username: true, createdAt: true, campus: { select: { name: true } } },
    orderBy: newestFirst,
    take: PAGE_SIZE + 1,
  });
  return { view: 'suspensions', title: 'Suspended accounts', data: toPage(rows, (row) => row) };
}

function standingRoute(
  verb: string,
  change: (services: Services, tx: Tx, userId: string) => Promise<string>,
): AdminRoute {
  return {
    method: 'post',
    path: `/students/:id/${verb}`,
    async handle(visit): Promise<Outcome> {
      const userId = idOf(visit.request);
      await refuseOwnCase(visit, [userId]);
      return visit.services.db.$transaction(async (tx) =>
        logAction(visit, tx, { summary: await change(visit.services, tx, userId), path: '/suspensions' }),
      );
    },
  };
}

export const suspensionRoutes: AdminRoute[] = [
  { method: 'get', path: '/suspensions', handle: list },
  standingRoute('suspend', suspend),
  standingRoute(
    'reinstate',
    async (services, tx, userId) => `Reinstated ${await changeStanding(services, tx, userId, 'reinstated')}`,
  ),
];
