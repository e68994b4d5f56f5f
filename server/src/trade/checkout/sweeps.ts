import { min, subMinutes } from 'date-fns';
import { daysAfter } from '../../platform/dates';
import { nextCheck, workThrough } from '../../platform/due-work';
import type { Services } from '../../platform/services';
import { readCheckout } from './checkout-record';
import { finishCheckout } from './finish-checkout';

const KEEP_DEAD_DAYS = 7;

async function finishUnattended(services: Services, id: string): Promise<void> {
  const { checkout } = await finishCheckout(services, await readCheckout(services, id));
  if (checkout.status !== 'open') return;
  // The last look is just before the end, so that no approval in time is missed.
  const nextCheckAt = min([
    nextCheck(checkout.createdAt, services.clock.now()),
    subMinutes(checkout.expiresAt, 2),
  ]);
  await services.db.checkout.updateMany({ where: { id, status: 'open' }, data: { nextCheckAt } });
}

export async function finishDueCheckouts(services: Services): Promise<void> {
  const now = services.clock.now();
  const due = await services.db.checkout.findMany({
    where: {
      nextCheckAt: { lte: now },
      // With nothing to approve on PayPal, only the buyer's own request may spend their credit.
      NOT: { status: 'open', paypalOrderId: null, expiresAt: { gt: now } },
    },
    select: { id: true },
  });
  await workThrough(services, due, finishUnattended);
}

/** A checkout that ever touched a card or credit is part of the books, and stays. */
export async function deleteDeadCheckouts({ db, clock }: Services): Promise<void> {
  await db.checkout.deleteMany({
    where: {
      status: { in: ['lost', 'changed', 'expired'] },
      capturingAt: null,
      expiresAt: { lt: daysAfter(clock.now(), -KEEP_DEAD_DAYS) },
    },
  });
}
