import { PAGE_SIZE } from '@campus-market/core/common';
import { isParty } from '../../access/admin-call';
import { newestFirst, toPage } from '../../platform/paging';
import { describeCase } from '../../trade/chargebacks/cases';
import { statementsOn } from '../../trade/disputes/dispute-case';
import { readOrder } from '../../trade/orders/order-record';
import { needsLookUp } from '../../trade/payouts/admin-retry';
import { claimsAgainstPayout } from '../../trade/payouts/pay-anyway';
import { historyOf } from './action-log';
import { chatEvidence } from './chat-evidence';
import { idOf } from './forms';
import { askedPage, listQueryOf, WITH_STATUS } from './lists';
import type { AdminRoute, Screen, Visit } from './page';
import { movesOn, rulingChoices } from './rulings';

const ORDER_SUMMARY = {
  select: { id: true, title: true, itemCents: true, campus: { select: { name: true } } },
};

async function listDisputes({ services, request }: Visit): Promise<Screen> {
  const { status } = listQueryOf(request);
  const rows = await services.db.dispute.findMany({
    ...askedPage(request, WITH_STATUS[status]),
    include: { order: ORDER_SUMMARY },
  });
  return { view: 'disputes', title: 'Disputes', data: { ...toPage(rows, (row) => row), status } };
}

async function detail(visit: Visit): Promise<Screen> {
  const { services, request } = visit;
  const { db } = services;
  const orderId = idOf(request);
  const moves = await movesOn(db, orderId);
  const order = await readOrder(db, orderId);
  const data = {
    order,
    campus: await db.campus.findUnique({ where: { id: order.campusId } }),
    reports: await db.report.findMany({ where: { orderId }, orderBy: newestFirst, take: PAGE_SIZE }),
    moves,
    timeZone: order.campus.timeZone,
    rulings: rulingChoices(order, services.clock.now()),
    claims: await claimsAgainstPayout(db, order),
    cases: (await db.chargeback.findMany({ where: { captureIds: { has: order.paymentRef } } })).map(
      (found) => ({ id: found.caseId, text: describeCase(found) }),
    ),
    statements: await statementsOn(services, orderId),
    history: await historyOf(db, `/orders/${orderId}`),
    payoutNeedsLookUp: needsLookUp(order),
    chat: await chatEvidence(services, orderId, request),
    ownCase: await isParty(services.db, visit.adminEmail, [order.buyerId, order.sellerId]),
  };
  return { view: 'order', title: order.title, data };
}

export const orderRoutes: AdminRoute[] = [
  { method: 'get', path: '/disputes', handle: listDisputes },
  { method: 'get', path: '/orders/:id', handle: detail },
];
