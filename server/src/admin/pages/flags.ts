import { PAGE_SIZE } from '@campus-market/core/common';
import * as z from 'zod';
import { ApiError } from '../../platform/http/errors';
import { decodeCursor, encodeCursor } from '../../platform/paging';
import type { Services } from '../../platform/services';
import { type Flag, farmingFlags } from '../../rewards/farming';
import { logAction } from './action-log';
import { cancelFlags } from './cancel-flags';
import { formOf } from './forms';
import { refuseOwnCase } from './impartiality';
import { listQueryOf } from './lists';
import type { AdminRoute, Outcome, Screen, Visit } from './page';

const ORDERS_SHOWN = 8;

const dismissalForm = z.object({ key: z.string('Say which flag to dismiss.') });

function latestOrderOf(flag: Flag): string | null {
  return flag.orderIds[0] ?? null;
}

export async function openFlags(services: Services): Promise<Flag[]> {
  const flags = [...(await cancelFlags(services)), ...(await farmingFlags(services))];
  const dismissals = await services.db.dismissedFlag.findMany({
    where: { key: { in: flags.map(({ key }) => key) } },
  });
  const dismissedAt = new Map(dismissals.map(({ key, latestOrderId }) => [key, latestOrderId]));
  return flags.filter((flag) => dismissedAt.get(flag.key) !== latestOrderOf(flag));
}

async function list({ services, request }: Visit): Promise<Screen> {
  const { cursor } = listQueryOf(request);
  const start = cursor ? decodeCursor(z.int().min(0), cursor) : 0;
  const all = await openFlags(services);
  const flags = all.slice(start, start + PAGE_SIZE);
  const orders = await services.db.order.findMany({
    where: { id: { in: flags.flatMap((flag) => flag.orderIds.slice(0, ORDERS_SHOWN)) } },
    select: { id: true, title: true, itemCents: true, createdAt: true },
    orderBy: { createdAt: 'desc' },
  });
  const items = flags.map((flag) => ({
    ...flag,
    orders: orders.filter(({ id }) => flag.orderIds.includes(id)),
  }));
  const nextCursor = all.length > start + PAGE_SIZE ? encodeCursor(start + PAGE_SIZE) : null;
  return { view: 'flags', title: 'Flags', data: { items, nextCursor } };
}

async function dismiss(visit: Visit): Promise<Outcome> {
  const { services, request } = visit;
  const { key } = formOf(dismissalForm, request);
  const flag = (await openFlags(services)).find((candidate) => candidate.key === key);
  if (!flag) throw new ApiError(422, 'already_closed', 'This flag is no longer open.');
  await refuseOwnCase(
    visit,
    flag.students.map(({ id }) => id),
  );
  const latestOrderId = latestOrderOf(flag);
  const summary = `Dismissed the flag on ${flag.students.map(({ username }) => username).join(' and ')}`;
  return services.db.$transaction(async (tx) => {
    await tx.dismissedFlag.upsert({
      where: { key },
      create: { key, latestOrderId },
      update: { latestOrderId },
    });
    return logAction(visit, tx, { summary, note: flag.summary, path: '/flags' });
  });
}

export const flagRoutes: AdminRoute[] = [
  { method: 'get', path: '/flags', handle: list },
  { method: 'post', path: '/flags/dismiss', handle: dismiss },
];
