import { toPage } from '../../platform/paging';
import { verdictOf } from '../../trade/records/verdict';
import { askedPage, listQueryOf, WITH_STATUS } from './lists';
import { ordersNamed } from './orders-named';
import type { AdminRoute, Screen, Visit } from './page';

async function list({ services: { db }, request }: Visit): Promise<Screen> {
  const { status } = listQueryOf(request);
  const rows = await db.chargeback.findMany(askedPage(request, WITH_STATUS[status]));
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
