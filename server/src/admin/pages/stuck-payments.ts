import { formatCents } from '@campus-market/core/money';
import { daysAfter } from '../../platform/dates';
import { SLOW_AFTER_DAYS } from '../../platform/due-work';
import type { Prisma } from '../../platform/generated/client';
import { ApiError } from '../../platform/http/errors';
import { toPage } from '../../platform/paging';
import type { Services } from '../../platform/services';
import { settleIn } from '../../trade/checkout/settle-checkout';
import { logAction } from './action-log';
import { formOf, idOf, noteForm } from './forms';
import { refuseOwnCase } from './impartiality';
import { askedPage } from './lists';
import type { AdminRoute, Outcome, Screen, Visit } from './page';

export function stuckPayments({ clock }: Services): Prisma.CheckoutWhereInput {
  // Listed before the mail about it is sent.
  return { status: 'capturing', capturingAt: { lt: daysAfter(clock.now(), -SLOW_AFTER_DAYS / 2) } };
}

async function list({ services, request }: Visit): Promise<Screen> {
  const rows = await services.db.checkout.findMany({
    ...askedPage(request, stuckPayments(services)),
    include: { buyer: { select: { username: true } } },
  });
  return { view: 'payments', title: 'Stuck payments', data: toPage(rows, (row) => row) };
}

async function writeOff(visit: Visit): Promise<Outcome> {
  const { services, request } = visit;
  const { note } = formOf(noteForm, request);
  const checkout = await services.db.checkout.findFirst({
    where: { ...stuckPayments(services), id: idOf(request) },
  });
  if (!checkout) throw new ApiError(422, 'already_resolved', 'This payment is no longer stuck.');
  await refuseOwnCase(visit, [checkout.buyerId]);
  const summary = `Marked as not charged the ${formatCents(checkout.chargedCents)} payment for "${checkout.title}"`;
  return services.db.$transaction(async (tx) => {
    await settleIn(services, tx, checkout, 'declined');
    return logAction(visit, tx, { summary, note, path: '/payments' });
  });
}

export const stuckPaymentRoutes: AdminRoute[] = [
  { method: 'get', path: '/payments', handle: list },
  { method: 'post', path: '/payments/:id', handle: writeOff },
];
