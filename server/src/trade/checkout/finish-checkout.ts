import type { CheckoutEnding } from '@campus-market/core/checkout-endings';
import { emit } from '../../notices/emit';
import type { Tx } from '../../platform/database';
import type { Services } from '../../platform/services';
import { sql } from '../../platform/sql';
import { takeCredit } from '../../rewards/ledger';
import { capture } from './capture';
import { paymentRefusal } from './card-limits';
import { type CheckoutRecord, type Line, readCheckout } from './checkout-record';
import { allEnded, closeCheckout, endingOfAll } from './close-checkout';
import { linesLost } from './events';
import { asItStands, type Finish } from './finish';
import { checkLines } from './obstacles';

type Approval = 'approved' | 'waiting' | 'gone' | 'unknown';

interface Stop {
  lines: Line[];
  refusal?: string;
}

async function approvalOf(
  { paypal, log }: Services,
  { id, paypalOrderId }: CheckoutRecord,
): Promise<Approval> {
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

/** Under the buyer's lock, checks their standing and limits once more, and takes their credit. */
async function claimBuyer(
  services: Services,
  tx: Tx,
  checkout: CheckoutRecord,
  deleted: boolean,
): Promise<Stop | null> {
  const { id: checkoutId, buyerId, chargedCents, creditAppliedCents: cents } = checkout;
  const stop = (ending: CheckoutEnding): Stop => ({ lines: allEnded(checkout, ending) });
  if (deleted) return stop('abandoned');

  const sellerIds = checkout.lines.map(({ sellerId }) => sellerId);
  const refusal = await paymentRefusal(services, { buyerId, sellerIds, chargedCents, checkoutId }, tx);
  if (refusal) return { ...stop('not_allowed'), refusal: refusal.message };
  return (await takeCredit(services, tx, { userId: buyerId, checkoutId, cents }))
    ? null
    : stop('credit_spent');
}

/** The point of no return, unless something is in the way: the credit is taken, and nothing expires any more. */
function beginCapture(services: Services, open: CheckoutRecord, lines: Line[]): Promise<CheckoutRecord> {
  return services.db.$transaction(async (tx) => {
    const now = services.clock.now();
    const [buyer] = await services.rows<{ deleted: boolean }>(
      sql`WITH begun AS (
            UPDATE checkouts SET status = 'capturing', capturing_at = ${now}, next_check_at = ${now}
            WHERE id = ${open.id}::uuid AND status = 'open' RETURNING buyer_id)
          SELECT deleted FROM users WHERE id = (SELECT buyer_id FROM begun) FOR NO KEY UPDATE`,
      tx,
    );
    if (!buyer) return readCheckout(services, open.id, tx);

    const begun: CheckoutRecord = { ...open, status: 'capturing', capturingAt: now, nextCheckAt: now };
    const stop = endingOfAll(lines) ? { lines } : await claimBuyer(services, tx, begun, buyer.deleted);
    if (!stop) return begun;
    const stopped = await closeCheckout(services, begun, { ...stop, capturingAt: null }, tx);
    await emit(services, tx, linesLost(stopped));
    return stopped;
  });
}

async function finishOpen(services: Services, open: CheckoutRecord): Promise<Finish> {
  const approval = open.expiresAt <= services.clock.now() ? 'gone' : await approvalOf(services, open);
  // The listings are read after PayPal's answer, so that the gap before the capture is as short as it can be.
  const lines = approval === 'gone' ? allEnded(open, 'timed_out') : await checkLines(services, open);
  if (approval === 'approved') return finishCheckout(services, await beginCapture(services, open, lines));
  if (endingOfAll(lines)) return asItStands(await closeCheckout(services, open, { lines }));
  return { outcome: approval === 'unknown' ? 'paypal_unavailable' : 'not_approved', checkout: open };
}

/** The one routine that finishes a checkout. It can be repeated, and raced, by any caller at any time. */
export async function finishCheckout(services: Services, checkout: CheckoutRecord): Promise<Finish> {
  if (checkout.status === 'open') return finishOpen(services, checkout);
  return checkout.status === 'capturing' ? capture(services, checkout) : asItStands(checkout);
}
