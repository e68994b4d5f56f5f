import type { CheckoutEnding } from '@campus-market/core/checkout';
import { isOverdue } from '@campus-market/core/rentals';
import type { Tx } from '../../platform/database';
import { calendarDate } from '../../platform/dates';
import type { Checkout } from '../../platform/generated/client';
import type { Services } from '../../platform/services';
import { takeCredit } from '../../rewards/ledger';
import { capture } from './capture';
import { ended, endIfOpen, listingObstacle, type Offer, OFFER_BY_ID } from './checkout-record';
import { tellBuyerNoOrder } from './tell-buyer';

/** `ordered` goes to the one call that made the order. Whatever else happened is on the checkout's row. */
export type Progress = 'ordered' | 'paypal_unavailable' | 'done';

type Approval = 'approved' | 'waiting' | 'gone' | 'unknown';

async function obstacleTo(
  { db, query, clock }: Services,
  checkout: Checkout,
): Promise<CheckoutEnding | null> {
  const [listing] = (await query<Offer>(OFFER_BY_ID, [checkout.listingId])) as [Offer];
  const obstacle = listingObstacle(checkout, listing);
  if (obstacle || !checkout.rentalDueDate) return obstacle;

  const { semesterEndDate, timeZone } = await db.campus.findUniqueOrThrow({
    where: { id: listing.campusId },
  });
  const dueDate = calendarDate(checkout.rentalDueDate);
  return dueDate !== calendarDate(semesterEndDate) || isOverdue(dueDate, timeZone, clock.now())
    ? 'term_changed'
    : null;
}

async function approvalOf({ paypal, log }: Services, { id, paypalOrderId }: Checkout): Promise<Approval> {
  if (!paypalOrderId) return 'approved';
  const order = await paypal.getOrder(paypalOrderId);
  if (order.kind === 'refused' && order.status === 404) return 'gone';
  if (order.kind !== 'ok') {
    log.warn({ checkoutId: id, outcome: order }, 'PayPal did not say whether a payment is approved');
    return 'unknown';
  }
  if (order.value.status === 'VOIDED') return 'gone';
  return order.value.status === 'APPROVED' || order.value.status === 'COMPLETED' ? 'approved' : 'waiting';
}

/** Takes the credit under the buyer's lock, which an account deletion that raced this checkout holds too. */
async function claimBuyer(services: Services, tx: Tx, checkout: Checkout): Promise<CheckoutEnding | null> {
  const { id: checkoutId, buyerId: userId, creditAppliedCents: cents } = checkout;
  const present =
    await tx.$executeRaw`SELECT FROM users WHERE id = ${userId}::uuid AND NOT deleted FOR NO KEY UPDATE`;
  if (!present) return 'abandoned';
  return (await takeCredit(services, tx, { userId, checkoutId, cents })) ? null : 'credit_spent';
}

/** The point of no return, unless something is in the way: the credit is taken, and nothing expires any more. */
function beginCapture(
  services: Services,
  checkout: Checkout,
  obstacle: CheckoutEnding | null,
): Promise<Checkout> {
  const { id } = checkout;
  return services.db.$transaction(async (tx) => {
    const now = services.clock.now();
    const capturing = { status: 'capturing' as const, capturingAt: now, nextCheckAt: now };
    const { count } = await tx.checkout.updateMany({ where: { id, status: 'open' }, data: capturing });
    if (count === 0) return tx.checkout.findUniqueOrThrow({ where: { id } });

    const ending = obstacle ?? (await claimBuyer(services, tx, checkout));
    if (!ending) return { ...checkout, ...capturing };
    await tellBuyerNoOrder(services, tx, checkout, ending);
    return tx.checkout.update({ where: { id }, data: { ...ended(ending), capturingAt: null } });
  });
}

/** The one routine that finishes a checkout. It can be repeated, and raced, by any caller at any time. */
export async function finishCheckout(services: Services, found: Checkout): Promise<Progress> {
  const { id } = found;
  let checkout = found;
  if (checkout.status === 'open') {
    const approval =
      checkout.expiresAt <= services.clock.now() ? 'gone' : await approvalOf(services, checkout);
    // The listing is read after PayPal's answer, so that the gap before the capture is as short as it can be.
    const obstacle = approval === 'gone' ? 'timed_out' : await obstacleTo(services, checkout);
    if (approval !== 'approved') {
      if (obstacle) await endIfOpen(services.db, { id }, obstacle);
      return approval === 'unknown' ? 'paypal_unavailable' : 'done';
    }
    checkout = await beginCapture(services, checkout, obstacle);
  }
  return checkout.status === 'capturing' && (await capture(services, checkout)) ? 'ordered' : 'done';
}
