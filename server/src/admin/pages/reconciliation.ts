import { formatCents } from '@campus-market/core/money';
import * as z from 'zod';
import type { Tx } from '../../platform/database';
import type { Discrepancy, Order } from '../../platform/generated/client';
import { ApiError, notFound } from '../../platform/http/errors';
import { toPage } from '../../platform/paging';
import { explainDiscrepancies } from '../../trade/chargebacks/discrepancies';
import { reconciliationState } from '../../trade/records/gap';
import { reconcile, resumeAfterGap } from '../audit/reconcile';
import { logAction } from './action-log';
import { formOf, idOf, noteForm } from './forms';
import { refuseOwnCase } from './impartiality';
import { askedPage, listQueryOf, WITH_STATUS } from './lists';
import { ordersNamed } from './orders-named';
import type { AdminRoute, Outcome, Screen, Visit } from './page';

const PATH = '/reconciliation';

/** Names the gap that the admin saw, so that an old tab cannot close a later one. */
const gapForm = noteForm.extend({ gapEndsAt: z.iso.datetime('Choose "I have checked by hand" first.') });

function ordersOf(db: Tx, discrepancies: Discrepancy[]): Promise<Order[]> {
  return ordersNamed(
    db,
    discrepancies.flatMap(({ captureId }) => captureId ?? []),
    discrepancies.flatMap(({ orderId }) => orderId ?? []),
  );
}

async function list({ services: { db }, request }: Visit): Promise<Screen> {
  const { status } = listQueryOf(request);
  const rows = await db.discrepancy.findMany(askedPage(request, WITH_STATUS[status]));
  const orders = await ordersOf(db, rows);
  const page = toPage(rows, (row) => ({
    ...row,
    orders: orders.filter(({ id, paymentRef }) => id === row.orderId || paymentRef === row.captureId),
  }));
  const data = { ...page, status, state: await reconciliationState(db) };
  return { view: 'reconciliation', title: 'Reconciliation', data };
}

async function compareNow({ services }: Visit): Promise<Outcome> {
  await reconcile(services);
  return { goTo: PATH };
}

function closeGapByHand(visit: Visit): Promise<Outcome> {
  const { services, request } = visit;
  const { gapEndsAt, note } = formOf(gapForm, request);
  return services.db.$transaction(async (tx) => {
    await resumeAfterGap(services, tx, new Date(gapEndsAt));
    return logAction(visit, tx, {
      summary: 'Let older orders move money, after a check by hand',
      note,
      path: PATH,
    });
  });
}

async function explain(visit: Visit): Promise<Outcome> {
  const { db, clock } = visit.services;
  const { note } = formOf(noteForm, visit.request);
  const found = await db.discrepancy.findUnique({ where: { id: idOf(visit.request) } });
  if (!found) throw notFound('difference');
  if (found.closedAt) throw new ApiError(422, 'already_resolved', 'This difference is already explained.');
  await refuseOwnCase(
    visit,
    (await ordersOf(db, [found])).flatMap(({ buyerId, sellerId }) => [buyerId, sellerId]),
  );
  return db.$transaction(async (tx) => {
    await explainDiscrepancies(tx, { id: found.id }, clock.now());
    const summary = `Explained the difference of ${formatCents(found.cents)} on ${found.reference}`;
    return logAction(visit, tx, { summary, note, path: PATH });
  });
}

export const reconciliationRoutes: AdminRoute[] = [
  { method: 'get', path: PATH, handle: list },
  { method: 'post', path: PATH, handle: compareNow },
  { method: 'post', path: `${PATH}/gap`, handle: closeGapByHand },
  { method: 'post', path: `${PATH}/:id`, handle: explain },
];
