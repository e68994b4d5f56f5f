import { PAGE_SIZE } from '@campus-market/core/common';
import { newestFirst, olderThan, toPage } from '../../platform/paging';
import { verdictOf } from '../../trade/records/verdict';
import { listQueryOf } from './forms';
import { ordersNamed } from './orders-named';
import type { AdminRoute, Screen, Visit } from './page';

async function list({ services: { db }, request }: Visit): Promise<Screen> {
  const { cursor, status } = listQueryOf(request);
  const rows = await db.chargeback.findMany({
    where: { closedAt: status === 'open' ? null : { not: null }, ...olderThan(cursor) },
    orderBy: newestFirst,
    take: PAGE_SIZE + 1,
  });
  const orders = await ordersNamed(
    db,
    rows.flatMap(({ captureIds }) => captureIds),
  );
  const page = toPage(rows, (row) => ({
    ...row,
    verdict: verdictOf(row),
    orders: orders.filter(({ paymentRef }) => row.captureIds.includes(paymentRef)),
  }));
  return { view: 'chargebacks', title: 'Cases at PayPal', data: { ...page, status } };
}

export const chargebackRoutes: AdminRoute[] = [{ method: 'get', path: '/chargebacks', handle: list }];
