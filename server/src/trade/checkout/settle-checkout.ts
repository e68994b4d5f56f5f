import type { CheckoutEnding } from '@campus-market/core/checkout-endings';
import { alertAdmins } from '../../notices/alert-admins';
import { emit } from '../../notices/emit';
import type { Tx } from '../../platform/database';
import { CURRENCY } from '../../platform/paypal/amounts';
import type { Capture } from '../../platform/paypal/payments';
import type { Services } from '../../platform/services';
import { returnCredit } from '../../rewards/ledger';
import { takeOutOfBag } from '../bag/bag';
import { endOffersOnSale } from '../offers/end-offers';
import { createOrders } from '../orders/create-order';
import { reasonOf, refundHold } from '../records/order-doubts';
import { startRefund } from '../refunds/start-refund';
import { type CheckoutRecord, type Line, lockCheckout, readCheckout } from './checkout-record';
import { allEnded, closeCheckout } from './close-checkout';
import { linesLost } from './events';
import { asItStands, type Finish } from './finish';
import { type LockedLine, lockLines } from './obstacles';

/** What PayPal finally said about the charge, or `credit` when there was nothing to charge. */
type Payment = Capture | 'credit' | 'declined';

function faultOf(payment: Payment, checkout: CheckoutRecord): CheckoutEnding | null {
  if (payment === 'credit') return null;
  if (payment === 'declined') return 'card_declined';
  const isExact =
    payment.status === 'COMPLETED' &&
    payment.cents === checkout.chargedCents &&
    payment.currency === CURRENCY &&
    payment.customId === checkout.id;
  return isExact ? null : 'wrong_amount';
}

/** Gives back the credit and the charge of one line, or of the whole checkout. */
async function giveBack(
  services: Services,
  tx: Tx,
  checkout: CheckoutRecord,
  line?: Line,
): Promise<CheckoutRecord['refunds']> {
  const { captureId, capturedCents } = checkout;
  const source = { checkoutId: checkout.id, lineId: line?.id };
  if ((line ?? checkout).creditAppliedCents > 0) await returnCredit(services, tx, source);
  const cents = line ? line.chargedCents : capturedCents;
  if (!captureId || !cents) return [];
  const hold = await refundHold(services, { ...source, lineId: line?.id ?? null }, tx);
  return [await startRefund(services, tx, { ...source, captureId, cents, detail: reasonOf(hold) })];
}

async function undoLostLines(services: Services, tx: Tx, closed: CheckoutRecord): Promise<CheckoutRecord> {
  const lost = closed.lines.filter(({ ending }) => ending);
  if (lost.length === 0) return closed;

  const refunds: CheckoutRecord['refunds'] = [];
  if (closed.ending) refunds.push(...(await giveBack(services, tx, closed)));
  else for (const line of lost) refunds.push(...(await giveBack(services, tx, closed, line)));

  const checkout = { ...closed, refunds };
  await emit(services, tx, linesLost(checkout));
  if (checkout.ending === 'wrong_amount') {
    const text = `Capture ${checkout.captureId} does not match checkout ${checkout.id}, so it is being refunded.`;
    await alertAdmins(services, tx, 'A payment did not match its checkout', text, '/refunds');
  }
  return checkout;
}

async function sell(services: Services, tx: Tx, checkout: CheckoutRecord, won: LockedLine[]): Promise<void> {
  await createOrders(services, tx, checkout, won);
  const ids = won.map(({ listingId }) => listingId);
  if (won.some(({ listing }) => listing.hasOffers))
    await endOffersOnSale(services, tx, ids, checkout.buyerId);
  if (won.some(({ listing }) => listing.inBag)) await takeOutOfBag(services, tx, checkout.buyerId, ids);
}

/** Turns a known payment into an order for each line that can be had, and gives back the rest. */
export async function settleIn(
  services: Services,
  tx: Tx,
  { id }: { id: string },
  payment: Payment,
): Promise<Finish> {
  const found = await lockCheckout(services, id, tx);
  const capture = typeof payment === 'string' ? null : payment;
  // PayPal may refuse one of two racing calls and honour the other. That money must still go back.
  const isLateMoney = capture !== null && found.capturedCents === null;
  if (found.status !== 'capturing' && !isLateMoney) return asItStands(await readCheckout(services, id, tx));

  const ending = found.ending ?? faultOf(payment, found);
  const locked = ending ? [] : await lockLines(services, tx, found);
  const lines = ending ? allEnded(found, ending) : locked;
  const taken = capture && {
    captureId: capture.id,
    capturedCents: capture.cents,
    captureFeeCents: capture.feeCents,
  };
  const closed = await closeCheckout(services, found, { lines, ...taken }, tx);

  const won = locked.filter((line) => !line.ending);
  if (won.length > 0) await sell(services, tx, closed, won);
  return {
    outcome: won.length > 0 ? 'ordered' : 'ended',
    checkout: await undoLostLines(services, tx, closed),
  };
}

export function settleCheckout(
  services: Services,
  checkout: { id: string },
  payment: Payment,
): Promise<Finish> {
  return services.db.$transaction((tx) => settleIn(services, tx, checkout, payment));
}
