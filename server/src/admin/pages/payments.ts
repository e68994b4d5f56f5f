import { formatCents } from '@campus-market/core/money';
import * as z from 'zod';
import type { Prisma } from '../../platform/generated/client';
import { notFound } from '../../platform/http/errors';
import { toPage } from '../../platform/paging';
import { describeCase } from '../../trade/chargebacks/cases';
import { retryPayout, settlePayout } from '../../trade/payouts/admin-retry';
import { retryRefund, settleRefund } from '../../trade/refunds/admin-refunds';
import { logged } from './action-log';
import { formOf, idOf, noteForm } from './forms';
import { askedPage } from './lists';
import type { AdminRoute, Outcome, Screen, Visit } from './page';

export const STUCK_PAYOUTS = {
  OR: [{ payoutStuckAt: { not: null } }, { status: 'payout_failed' }],
} satisfies Prisma.OrderWhereInput;
export const REFUNDS_OWED = { status: { in: ['pending', 'review'] } } satisfies Prisma.RefundWhereInput;

const PAYOUT_ACTIONS = { retry: 'Retried', paid: 'Marked as paid', not_paid: 'Marked as not paid' };
const REFUND_ACTIONS = { retry: 'Retried', settle: 'Marked as settled' };

const payoutForm = noteForm.extend({ decision: z.enum(['retry', 'paid', 'not_paid'], 'Choose what to do.') });
const refundForm = noteForm.extend({ decision: z.enum(['retry', 'settle'], 'Choose what to do.') });

async function listPayouts({ services, request }: Visit): Promise<Screen> {
  const rows = await services.db.order.findMany({
    ...askedPage(request, STUCK_PAYOUTS),
    include: { seller: { select: { username: true } }, payouts: { orderBy: { attempt: 'desc' }, take: 1 } },
  });
  return { view: 'payouts', title: 'Stuck payouts', data: toPage(rows, (row) => row) };
}

async function decidePayout(visit: Visit): Promise<Outcome> {
  const { services, request } = visit;
  const orderId = idOf(request);
  const { decision, note } = formOf(payoutForm, request);
  const order = await services.db.order.findUnique({ where: { id: orderId } });
  if (!order) throw notFound('order');
  const summary = `${PAYOUT_ACTIONS[decision]} the ${formatCents(order.payoutCents)} payout for "${order.title}"`;
  return logged(visit, { summary, note, path: `/orders/${orderId}` }, (admin) =>
    decision === 'retry'
      ? retryPayout(services, { orderId, ...admin })
      : settlePayout(services, { orderId, outcome: decision, ...admin }),
  );
}

async function listRefunds({ services, request }: Visit): Promise<Screen> {
  const rows = await services.db.refund.findMany({
    ...askedPage(request, REFUNDS_OWED),
    include: { line: true, checkout: { select: { title: true, buyer: { select: { username: true } } } } },
  });
  const cases = await services.db.chargeback.findMany({
    where: { captureIds: { hasSome: rows.map(({ captureId }) => captureId) } },
  });
  const data = toPage(rows, (row) => ({
    ...row,
    cases: cases.filter(({ captureIds }) => captureIds.includes(row.captureId)).map(describeCase),
  }));
  return { view: 'refunds', title: 'Refunds owed', data };
}

async function decideRefund(visit: Visit): Promise<Outcome> {
  const { services, request } = visit;
  const refundId = idOf(request);
  const { decision, note } = formOf(refundForm, request);
  const refund = await services.db.refund.findUnique({
    where: { id: refundId },
    include: { line: true, checkout: true },
  });
  if (!refund) throw notFound('refund');
  const summary = `${REFUND_ACTIONS[decision]} the ${formatCents(refund.cents)} refund for "${(refund.line ?? refund.checkout).title}"`;
  const operation = decision === 'retry' ? retryRefund : settleRefund;
  return logged(visit, { summary, note, path: '/refunds' }, (admin) =>
    operation(services, { refundId, ...admin }),
  );
}

export const paymentRoutes: AdminRoute[] = [
  { method: 'get', path: '/payouts', handle: listPayouts },
  { method: 'post', path: '/orders/:id/payout', handle: decidePayout },
  { method: 'get', path: '/refunds', handle: listRefunds },
  { method: 'post', path: '/refunds/:id', handle: decideRefund },
];
