import { PAGE_SIZE } from '@campus-market/core/common';
import { type Resolution, RESOLUTIONS, STUDENT_DISPUTE_REASONS } from '@campus-market/core/orders-table';
import * as z from 'zod';
import { isParty } from '../../access/admin-call';
import { notFound } from '../../platform/http/errors';
import { newestFirst, olderThan, toPage } from '../../platform/paging';
import { resolutionsFor, resolveDispute } from '../../trade/decisions/resolve-dispute';
import { readOrder } from '../../trade/orders/order-record';
import { needsLookUp } from '../../trade/payouts/admin-retry';
import { logged } from './action-log';
import { chatEvidence } from './chat-evidence';
import { formOf, idOf, listQueryOf, noteForm } from './forms';
import type { AdminRoute, Outcome, Screen, Visit } from './page';

const RESOLUTION_TEXTS: Record<Resolution, { label: string; effect: string; done: string }> = {
  refund: {
    label: 'Refund the buyer',
    effect:
      'Cancels the order and returns the card charge and any credit. If the seller has been paid, the platform bears the cost and both sides lose their points.',
    done: 'Refunded the buyer of',
  },
  release: {
    label: 'Release to the seller',
    effect: 'Counts the item as handed over, and pays the seller if that has not happened yet.',
    done: 'Released to the seller of',
  },
  resume: {
    label: 'Resume the order',
    effect: 'Closes the dispute and lets the order carry on from where it stopped.',
    done: 'Resumed the order for',
  },
  close_lost: {
    label: 'Close as lost',
    effect: 'Ends the rental and removes the listing. No money moves for the lost book.',
    done: 'Closed as lost the rental of',
  },
};

const resolutionForm = noteForm.extend({
  resolution: z.enum(RESOLUTIONS, 'Choose how to resolve this dispute.'),
});

const ORDER_SUMMARY = {
  select: { id: true, title: true, itemCents: true, campus: { select: { name: true } } },
};

async function listDisputes({ services, request }: Visit): Promise<Screen> {
  const { cursor, status } = listQueryOf(request);
  const rows = await services.db.dispute.findMany({
    where: { closedAt: status === 'open' ? null : { not: null }, ...olderThan(cursor) },
    include: { order: ORDER_SUMMARY },
    orderBy: newestFirst,
    take: PAGE_SIZE + 1,
  });
  return { view: 'disputes', title: 'Disputes', data: { ...toPage(rows, (row) => row), status } };
}

async function detail(visit: Visit): Promise<Screen> {
  const { services, request } = visit;
  const { db } = services;
  const orderId = idOf(request);
  const order = await readOrder(db, orderId);
  const data = {
    order,
    campus: await db.campus.findUnique({ where: { id: order.campusId } }),
    reports: await db.report.findMany({ where: { orderId }, orderBy: newestFirst, take: PAGE_SIZE }),
    resolutions: resolutionsFor(order, services.clock.now()).map((value) => ({
      value,
      ...RESOLUTION_TEXTS[value],
    })),
    payoutNeedsLookUp: needsLookUp(order),
    chat: await chatEvidence(services, orderId, request),
    ownCase: await isParty(services.db, visit.adminEmail, [order.buyerId, order.sellerId]),
  };
  return { view: 'order', title: order.title, data };
}

async function resolve(visit: Visit): Promise<Outcome> {
  const { services, request } = visit;
  const { resolution, note } = formOf(resolutionForm, request);
  const dispute = await services.db.dispute.findUnique({
    where: { id: idOf(request) },
    include: { order: ORDER_SUMMARY },
  });
  if (!dispute) throw notFound('dispute');
  const { orderId } = dispute;
  const summary = `${RESOLUTION_TEXTS[resolution].done} "${dispute.order.title}"`;
  return logged(visit, { summary, note, path: `/orders/${orderId}` }, ({ adminEmail, record }) =>
    resolveDispute(services, {
      disputeId: dispute.id,
      resolution,
      adminEmail,
      async record(tx) {
        await tx.report.updateMany({
          where: { orderId, reason: { in: [...STUDENT_DISPUTE_REASONS] } },
          data: { status: 'closed' },
        });
        await record(tx);
      },
    }),
  );
}

export const orderRoutes: AdminRoute[] = [
  { method: 'get', path: '/disputes', handle: listDisputes },
  { method: 'post', path: '/disputes/:id', handle: resolve },
  { method: 'get', path: '/orders/:id', handle: detail },
];
