import { formatCents } from '@campus-market/core/money';
import * as z from 'zod';
import { notFound } from '../../platform/http/errors';
import { toPage } from '../../platform/paging';
import { payAnyway } from '../../trade/payouts/pay-anyway';
import { WAITING_PAYOUTS } from '../../trade/payouts/payout-waits';
import { logged } from './action-log';
import { formOf, idOf, noteForm } from './forms';
import { askedPage } from './lists';
import type { AdminRoute, Outcome, Screen, Visit } from './page';

const sendForm = noteForm.extend({
  wait: z.enum(['checking', 'suspended', 'limit'], 'Choose "Send it anyway" first.'),
});

async function list({ services, request }: Visit): Promise<Screen> {
  const rows = await services.db.order.findMany({
    ...askedPage(request, WAITING_PAYOUTS),
    include: { seller: { select: { username: true } } },
  });
  return { view: 'waiting-payouts', title: 'Waiting payouts', data: toPage(rows, (row) => row) };
}

async function send(visit: Visit): Promise<Outcome> {
  const { services, request } = visit;
  const { wait, note } = formOf(sendForm, request);
  const order = await services.db.order.findUnique({ where: { id: idOf(request) } });
  if (!order) throw notFound('order');
  const summary = `Approved the ${formatCents(order.payoutCents)} payout for "${order.title}"`;
  return logged(visit, { summary, note, path: `/orders/${order.id}` }, (admin) =>
    payAnyway(services, { orderId: order.id, wait, ...admin }),
  );
}

export const waitingPayoutRoutes: AdminRoute[] = [
  { method: 'get', path: '/waiting-payouts', handle: list },
  { method: 'post', path: '/waiting-payouts/:id', handle: send },
];
